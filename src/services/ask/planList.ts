import { MAX_SENT_MEMORIES } from '../../rules/answers/buildAskRequest';
import { buildDateQuery, getOpenItemFilter, hasListEntry } from '../../rules/answers/listEntries';
import type { ListQuestion } from '../../rules/answers/parseQuestion';
import { applyReading } from '../../rules/sorting/applyReading';
import { readMemory } from '../../rules/sorting/readMemory';
import { getDateRange, getToday } from '../../rules/time/zones';
import type { AnswerPlan, ListRequest } from '../../types/answer';
import type { ListedOccurrence } from '../../types/reminder';
import { yieldToEventLoop } from '../../utils/async';
import { splitIntoBatches } from '../../utils/collections';
import { selectCondensedRecords } from '../storage/records';
import { selectNewestMemoryIds, selectOpenItemReferences } from '../storage/search';
import type { AskDependencies } from './dependencies';

const MAX_ITEM_COUNT = 300;
const UNSORTED_READ_LIMIT = { newest: 25, matching: 10 };
const NOTES_PER_SLICE = 5;

async function listAgenda(
  request: ListRequest,
  { clock, reminders }: AskDependencies,
): Promise<ListedOccurrence[]> {
  if (request.type !== 'agenda') return [];
  const { timeZone } = clock.getCurrentTime();
  return reminders.listOccurrences(getDateRange(request.firstDate, request.lastDate, timeZone));
}

/** An unsorted note has no items or reminders yet, so it is read here, without being changed. */
export async function findUnsortedSourceIds(
  question: string,
  request: ListRequest,
  dependencies: AskDependencies,
): Promise<string[]> {
  const { database, getEditContext, search, systemSettings } = dependencies;
  const query = request.type === 'agenda' ? buildDateQuery(request) : question;
  const { hits } = await search.rankMemories(query, { filter: ({ isUnsorted }) => isUnsorted });
  const matchingIds = hits.slice(0, UNSORTED_READ_LIMIT.matching).map((hit) => hit.id);
  const records = await database.read(async (connection) => {
    const newestIds = await selectNewestMemoryIds(
      connection,
      'unsorted',
      UNSORTED_READ_LIMIT.newest,
    );
    return selectCondensedRecords(connection, [...new Set([...newestIds, ...matchingIds])]);
  });

  const context = getEditContext();
  const { languageTag } = systemSettings.getLocale();
  const sourceIds: string[] = [];
  for (const slice of splitIntoBatches(records, NOTES_PER_SLICE)) {
    for (const record of slice) {
      const reading = readMemory(record.memory, languageTag);
      const sortedRecord = reading && applyReading(record, reading, context);
      if (sortedRecord && hasListEntry(sortedRecord, request, context)) {
        sourceIds.push(record.memory.id);
      }
    }
    await yieldToEventLoop();
  }
  return sourceIds;
}

/** Returns null when the question's subject is in no entry of the list, so a search should answer. */
export async function planList(
  question: string,
  { request, subject, isOpenEnded }: ListQuestion,
  dependencies: AskDependencies,
): Promise<AnswerPlan | null> {
  const { clock, database, search } = dependencies;
  const itemFilter = getOpenItemFilter(request, getToday(clock.getCurrentTime()));
  const items = await database.read((connection) =>
    selectOpenItemReferences(connection, itemFilter, MAX_ITEM_COUNT),
  );
  const occurrences = await listAgenda(request, dependencies);
  const unsortedIds = await findUnsortedSourceIds(question, request, dependencies);
  const listedIds = new Set([
    ...occurrences.filter(({ reminder }) => !reminder.repeat).map(({ memory }) => memory.id),
    ...items.map((item) => item.memoryId),
    ...unsortedIds,
    ...occurrences.map(({ memory }) => memory.id),
  ]);

  const { concepts, hits } = await search.rankMemories(subject, {
    filter: ({ id }) => listedIds.has(id),
  });
  const subjectConcepts = concepts.filter(
    ({ isKnown, alternatives }) => !isOpenEnded || isKnown || alternatives.length > 0,
  );
  const kinds = new Set(subjectConcepts.map((concept) => concept.kind));
  const hasSubject = kinds.has('topic') || kinds.has('attribute');
  if (hasSubject && hits.length === 0) return null;
  // Notes often omit whom an entry is for, so a person who is in none leaves the list whole.
  const isNarrowed = hasSubject || (kinds.has('person') && hits.length > 0);

  const candidateIds = isNarrowed ? hits.map((hit) => hit.id) : [...listedIds];
  const sourceIds = candidateIds.slice(0, MAX_SENT_MEMORIES);
  const itemIds = items.filter((item) => sourceIds.includes(item.memoryId)).map((item) => item.id);
  const isTruncated = items.length === MAX_ITEM_COUNT || candidateIds.length > sourceIds.length;
  return {
    sourceIds,
    concepts: isNarrowed ? concepts : [],
    list: {
      request,
      itemIds,
      unsortedIds: unsortedIds.filter((id) => sourceIds.includes(id)),
      isTruncated,
    },
    fact: null,
  };
}
