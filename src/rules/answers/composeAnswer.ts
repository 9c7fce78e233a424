import type { AnswerList, AnswerPlan, DeviceAnswer } from '../../types/answer';
import type { MemoryRecord } from '../../types/record';
import type { CurrentTime } from '../../types/time';
import { describeMatch } from './describeMatch';
import { findFact } from './findFact';
import { listAgendaOccurrences } from './listEntries';

function sortNewestFirst(records: MemoryRecord[]): MemoryRecord[] {
  return [...records].sort(
    (first, second) => Date.parse(second.memory.createdAt) - Date.parse(first.memory.createdAt),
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
  const occurrences =
    request.type === 'agenda' ? listAgendaOccurrences(records, request, time) : [];
  const remindedItemIds = new Set(occurrences.map(({ reminder }) => reminder.itemId));
  return {
    request,
    occurrences,
    items: itemIds
      .filter((id) => !remindedItemIds.has(id))
      .flatMap((id) => itemsById.get(id) ?? []),
    isTruncated,
  };
}

/** The newest note about a place supersedes the others, and old item lists matter least. */
function orderSources(
  { fact, list }: AnswerPlan,
  records: MemoryRecord[],
  factRecords: MemoryRecord[],
) {
  if (fact?.type === 'location') return [...new Set([...factRecords, ...records])];
  return list && list.request.type !== 'agenda' ? sortNewestFirst(records) : records;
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
  return {
    list: list && composeList(list, records, time),
    fact: fact && findFact(fact.type, factRecords, fact.concepts, time),
    sources: orderSources(plan, records, factRecords).map((record) =>
      describeMatch(record, concepts),
    ),
  };
}
