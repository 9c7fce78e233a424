import { MAX_LENGTH } from '../../constants/limits';
import type { ItemFields, Memory } from '../../types/memory';
import type { EditContext, MemoryRecord } from '../../types/record';
import { countCodePoints } from '../../utils/text';
import { appendItems } from '../items/editItems';
import { createRecord } from '../memories/createRecord';

/** One submission of the composer on To buy. */
export interface Addition extends Pick<Memory, 'rawText' | 'source'> {
  itemTexts: string[];
}

/** The items have the origin `user`, so Reprocess keeps them. */
export function appendBuyItems(
  record: MemoryRecord,
  itemTexts: string[],
  context: EditContext,
): MemoryRecord {
  const { priority } = record.memory;
  const items = itemTexts.map((text): ItemFields => ({
    text,
    dueDate: null,
    priority,
    kind: 'buy',
  }));
  return appendItems(record, items, 'user', context);
}

/** Creates the memory that collects one day's additions. It is already sorted and needs no job. */
export function createDailyRecord(
  { rawText, source, itemTexts }: Addition,
  { title, hasAiConsent }: Pick<Memory, 'title' | 'hasAiConsent'>,
  context: EditContext,
): MemoryRecord {
  const id = context.generateId();
  const record = createRecord({ id, rawText, source, keptFromAi: false, hasAiConsent }, context);
  const memory: Memory = {
    ...record.memory,
    title,
    category: 'shopping',
    aiStatus: 'off',
    organisedBy: 'device',
  };
  return appendBuyItems({ ...record, memory }, itemTexts, context);
}

function joinRawTexts(storedText: string, addition: Addition): string {
  return `${storedText}\n${addition.rawText.trim()}`;
}

export function canAppendAddition(storedText: string, addition: Addition): boolean {
  return countCodePoints(joinRawTexts(storedText, addition)) <= MAX_LENGTH.rawText;
}

export function appendAddition(
  record: MemoryRecord,
  addition: Addition,
  context: EditContext,
): MemoryRecord {
  const memory = { ...record.memory, rawText: joinRawTexts(record.memory.rawText, addition) };
  return appendBuyItems({ ...record, memory }, addition.itemTexts, context);
}
