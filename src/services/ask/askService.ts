import { buildAskRequest } from '../../rules/answers/buildAskRequest';
import { composeAnswer } from '../../rules/answers/composeAnswer';
import { describeMatch } from '../../rules/answers/describeMatch';
import { parseListQuestion, QUESTION_CONSTRAINTS } from '../../rules/answers/parseQuestion';
import { validateText } from '../../rules/memories/validation';
import { extractQueryWords, isStopWord } from '../../rules/search/words';
import type { AskRequest } from '../../types/ai';
import type {
  AiAnswer,
  AnswerPlan,
  DeviceAnswer,
  MemoryMatch,
  PreparedAnswer,
} from '../../types/answer';
import { truncateText } from '../../utils/text';
import { settleRequest } from '../organising/settleRequest';
import { selectCondensedRecords } from '../storage/records';
import type { AskDependencies } from './dependencies';
import { findUnsortedSourceIds, planList } from './planList';
import { planCaptureSearch, planSearch } from './planSearch';
import { getReadingContext } from '../readingContext';
import { selectSuggestedQuestions } from './suggestions';

const MAX_LIVE_MATCH_COUNT = 8;
const SHOPPING_QUERY = 'buy shopping groceries';

export function createAskService(dependencies: AskDependencies) {
  const { clock, database, provider, search } = dependencies;

  function readRecords(memoryIds: string[]) {
    return database.read((connection) => selectCondensedRecords(connection, memoryIds));
  }

  /** Lists the best matches for text that is still being typed. It never waits for a build. */
  async function listLiveMatches(text: string): Promise<MemoryMatch[]> {
    const query = truncateText(text, QUESTION_CONSTRAINTS.maxLength);
    const { concepts, hits } = await search.rankIndexedMemories(query, { isTyping: true });
    const records = await readRecords(hits.slice(0, MAX_LIVE_MATCH_COUNT).map((hit) => hit.id));
    return records.map((record) => describeMatch(record, concepts));
  }

  async function planAnswer(question: string): Promise<AnswerPlan> {
    const capturePlan = await planCaptureSearch(question, dependencies);
    if (capturePlan) return capturePlan;
    const listQuestion = parseListQuestion(question, getReadingContext(dependencies));
    const listPlan = listQuestion && (await planList(question, listQuestion, dependencies));
    // Keywords such as "groceries" still find their notes when the list is empty.
    const isSentence = extractQueryWords(question).some(isStopWord);
    const isAnsweredByList = listPlan && (isSentence || listPlan.sourceIds.length > 0);
    return isAnsweredByList ? listPlan : planSearch(question, dependencies);
  }

  async function prepareAiAnswer(question: string, { sourceIds }: AnswerPlan): Promise<AiAnswer> {
    if (sourceIds.length === 0) return { status: 'noMatch' };
    const availability = await provider.getAvailability();
    if (availability !== 'ready') return { status: 'unavailable', reason: availability };
    const request = buildAskRequest(question, await readRecords(sourceIds));
    return request.memories.length > 0 ? { status: 'waiting', request } : { status: 'withheld' };
  }

  /** Selects the sources and builds the AI request. It sends nothing and stores nothing. */
  async function prepareAnswer(text: string): Promise<PreparedAnswer> {
    const question = validateText(text, QUESTION_CONSTRAINTS);
    const plan = await planAnswer(question);
    return { plan, aiAnswer: await prepareAiAnswer(question, plan) };
  }

  async function loadDeviceAnswer(plan: AnswerPlan): Promise<DeviceAnswer> {
    return composeAnswer(plan, await readRecords(plan.sourceIds), clock.getCurrentTime());
  }

  /** Sends `request`. It drops cited ids that were not sent or are no longer stored. */
  async function requestAiAnswer(request: AskRequest, signal?: AbortSignal): Promise<AiAnswer> {
    const result = await settleRequest(provider.ask(request, signal));
    if (result.error) return { status: 'failed', request, errorCode: result.error.code };
    const sentIds = new Set(request.memories.map((memory) => memory.id));
    const citedRecords = await readRecords(
      [...new Set(result.reply.citedIds)].filter((id) => sentIds.has(id)),
    );
    const citedIds = citedRecords.map((record) => record.memory.id);
    return { status: 'answered', request, reply: { ...result.reply, citedIds } };
  }

  return {
    listLiveMatches,
    prepareAnswer,
    loadDeviceAnswer,
    requestAiAnswer,
    listUnsortedShoppingIds: () =>
      findUnsortedSourceIds(SHOPPING_QUERY, { type: 'toBuy' }, dependencies),
    listSuggestedQuestions: () =>
      database.read((connection) => selectSuggestedQuestions(connection, clock.getCurrentTime())),
  };
}
