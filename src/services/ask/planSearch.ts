import { MAX_SENT_MEMORIES } from '../../rules/answers/buildAskRequest';
import {
  extractLocationSubject,
  findCaptureSpan,
  findFactType,
} from '../../rules/answers/parseQuestion';
import { getDateRange } from '../../rules/time/zones';
import type { AnswerPlan } from '../../types/answer';
import { selectDocumentPage } from '../storage/search';
import type { AskDependencies } from './dependencies';
import { getReadingContext } from '../readingContext';

const MIN_FACT_RELEVANCE = 0.8;

export async function planSearch(
  question: string,
  { search }: AskDependencies,
): Promise<AnswerPlan> {
  const result = await search.rankMemories(question);
  const type = findFactType(question);
  const { concepts, hits } =
    type === 'location' ? await search.rankMemories(extractLocationSubject(question)) : result;
  const memoryIds = hits.filter((hit) => hit.relevance >= MIN_FACT_RELEVANCE).map((hit) => hit.id);
  return {
    sourceIds: result.hits.map((hit) => hit.id),
    concepts: result.concepts,
    list: null,
    fact: type && { type, concepts, memoryIds },
  };
}

/** Returns null unless `question` asks for the memories that were captured on certain days. */
export async function planCaptureSearch(
  question: string,
  dependencies: AskDependencies,
): Promise<AnswerPlan | null> {
  const span = findCaptureSpan(question, getReadingContext(dependencies));
  if (!span) return null;
  const { timeZone } = dependencies.clock.getCurrentTime();
  const { start, end } = getDateRange(span.firstDate, span.lastDate, timeZone);
  const documents = await dependencies.database.read((connection) =>
    selectDocumentPage(connection, { createdAt: end, rowId: 0 }, MAX_SENT_MEMORIES),
  );
  const sourceIds = documents.filter(({ createdAt }) => createdAt >= start).map(({ id }) => id);
  return { sourceIds, concepts: [], list: null, fact: null };
}
