import type { AnswerList, AnswerPlan, DeviceAnswer, Fact, FactType } from '../../types/answer';
import type { MemoryRecord } from '../../types/record';
import type { Concept } from '../../types/search';
import type { CurrentTime } from '../../types/time';
import { namesSubject } from '../search/conceptMatching';
import { describeMatch, getExcerptText } from './describeMatch';
import { listAgendaOccurrences } from './listEntries';
import { findEndedReminder, findLastCompletion, findNextDue } from './timeFacts';

const PLACE_WORD =
  /\b(?:in|on|at|under|behind|inside|above|below|beside|by|near|next to|moved|with|has|nel\w*|sul\w*|sotto|dietro|sopra)\b|[在里裡に中]/i;

type Quote = Extract<Fact, { type: 'quote' }>;

function sortNewestFirst(records: MemoryRecord[]): MemoryRecord[] {
  return [...records].sort(
    (first, second) => Date.parse(second.memory.createdAt) - Date.parse(first.memory.createdAt),
  );
}

/** Quotes the sentences that name the subject. A merely related note answers nothing by itself. */
function listQuotes(records: MemoryRecord[], concepts: Concept[]): Quote[] {
  return records
    .map((record) => describeMatch(record, concepts))
    .map((match): Quote => ({ type: 'quote', text: getExcerptText(match), date: match.savedOn }))
    .filter((quote) => namesSubject(quote.text, concepts));
}

function findLastDone(records: MemoryRecord[], concepts: Concept[]): Fact | null {
  const completion = findLastCompletion(records, concepts);
  const laterNotes = records.filter(
    ({ memory, items, reminders }) =>
      items.length + reminders.length === 0 && memory.createdAt > (completion?.instant ?? ''),
  );
  return listQuotes(laterNotes, concepts)[0] ?? completion ?? findEndedReminder(records, concepts);
}

function findFact(
  type: FactType,
  records: MemoryRecord[],
  concepts: Concept[],
  time: CurrentTime,
): Fact | null {
  if (type === 'lastDone') return findLastDone(records, concepts);
  if (type === 'location') {
    return listQuotes(records, concepts).find((quote) => PLACE_WORD.test(quote.text)) ?? null;
  }
  return (
    findNextDue(records, concepts, time) ??
    findEndedReminder(records, concepts) ??
    findLastDone(records, concepts)
  );
}

function composeList(
  { request, itemIds, isTruncated }: NonNullable<AnswerPlan['list']>,
  records: MemoryRecord[],
  time: CurrentTime,
): AnswerList {
  const itemsById = new Map(
    records.flatMap(({ memory, items }) =>
      items.map((item) => [item.id, { ...item, memoryTitle: memory.title }] as const),
    ),
  );
  return {
    request,
    occurrences: request.type === 'agenda' ? listAgendaOccurrences(records, request, time) : [],
    items: itemIds.flatMap((id) => itemsById.get(id) ?? []),
    isTruncated,
  };
}

/** Builds the answer from the current state of the plan's sources, which `records` holds in order. */
export function composeAnswer(
  plan: AnswerPlan,
  records: MemoryRecord[],
  time: CurrentTime,
): DeviceAnswer {
  const { concepts, fact, list } = plan;
  const factRecords = sortNewestFirst(
    records.filter(({ memory }) => fact?.memoryIds.includes(memory.id)),
  );
  const orderedRecords =
    fact?.type === 'location' ? [...new Set([...factRecords, ...records])] : records;
  return {
    list: list && composeList(list, records, time),
    fact: fact && findFact(fact.type, factRecords, concepts, time),
    sources: orderedRecords.map((record) => describeMatch(record, concepts)),
  };
}
