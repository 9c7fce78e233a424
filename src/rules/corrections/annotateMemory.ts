import { MAX_LENGTH } from '../../constants/limits';
import type { EntryChange } from '../../types/correction';
import type { Memory } from '../../types/memory';
import type { MemoryRecord } from '../../types/record';
import { collapseWhitespace, countCodePoints, truncateText } from '../../utils/text';
import { editFields } from '../memories/editFields';
import { findMentionedTime } from '../reading/findMentionedTime';
import type { Wording } from '../reminders/describeRepeat';
import { appendCorrectionLine } from './correctionLines';

/** A change to one occurrence of a repeat leaves "every Tuesday" true, and a tick changes no date. */
function outdatesText(change: EntryChange): boolean {
  if (change.type === 'moveItem' || change.type === 'cancelRepeat') return true;
  if ('item' in change || change.type === 'tickOccurrence') return false;
  return change.listed.reminder.repeat === null;
}

function removeOldTime(memory: Memory, change: EntryChange, { dates }: Wording): string {
  const context = { now: memory.capturedLocalTime, languageTag: dates.languageTag };
  const mention = findMentionedTime(memory.title, context);
  if (!mention) return memory.title;
  const oldTime =
    'item' in change
      ? { date: change.item.dueDate, time: null }
      : dates.splitInstant(change.listed.occurrence.fireAt);
  const isOldTime = mention.date ? mention.date === oldTime.date : mention.time === oldTime.time;
  const remainingTitle = collapseWhitespace(mention.remainingText).replace(/ ([,.;])/g, '$1');
  return isOldTime && remainingTitle !== '' ? remainingTitle : memory.title;
}

/** The result comes first, because a card shows only the start. A user's summary is never cut. */
function prependResult(memory: Memory, result: string, wording: Wording): string {
  if (memory.summary.startsWith(result)) return memory.summary;
  const summary =
    memory.summary === ''
      ? result
      : wording.t('corrections.updatedSummary', { result, summary: memory.summary });
  const truncatedSummary = truncateText(summary, MAX_LENGTH.summary);
  const losesUserText = truncatedSummary !== summary && memory.editedFields.includes('summary');
  return losesUserText ? memory.summary : truncatedSummary;
}

/** Rewrites the title and summary, so that they do not present the old time as current. */
export function replaceOutdatedText(
  record: MemoryRecord,
  change: EntryChange,
  result: string,
  wording: Wording,
): MemoryRecord {
  if (!outdatesText(change)) return record;
  return editFields(record, {
    title: removeOldTime(record.memory, change, wording),
    summary: prependResult(record.memory, result, wording),
  });
}

/** Adds the user's `sentence` to the original text. Returns null when it does not fit. */
export function appendSentence(
  record: MemoryRecord,
  sentence: string,
  { t, dates }: Wording,
): MemoryRecord | null {
  const line = t('corrections.line', { date: dates.formatDate(dates.today), sentence });
  const rawText = appendCorrectionLine(record.memory.rawText, line);
  return countCodePoints(rawText) > MAX_LENGTH.rawText ? null : editFields(record, { rawText });
}
