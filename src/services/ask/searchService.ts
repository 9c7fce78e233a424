import { listVocabularyLines } from '../../rules/search/data';
import { parseQuery } from '../../rules/search/parseQuery';
import { rankDocuments } from '../../rules/search/rankDocuments';
import { createVocabulary } from '../../rules/search/vocabulary';
import type { SearchOptions, SearchResult } from '../../types/search';
import { coalesceCalls, ignoreRejection, yieldToEventLoop } from '../../utils/async';
import { combineSubscriptions } from '../../utils/emitter';
import type { ServiceContext } from '../context';
import type { Commit } from '../storage/database';
import { createIndexBuild } from './indexBuild';
import type { SliceRunner } from './indexBuild';

const START_DELAY_MS = 1000;
/** How long indexing may hold the thread. A submitted question trades smoothness for speed. */
const SLICE_DURATION_MS = { background: 4, awaited: 40 };
/** After a larger commit, such as a restore or Delete all, the index is dropped and built again. */
const MAX_INCREMENTAL_CHANGE_COUNT = 1000;

export type SearchService = ReturnType<typeof createSearchService>;

/** Owns the in-memory search index and keeps it in line with the database. */
export function createSearchService({ clock, database }: ServiceContext) {
  const vocabulary = createVocabulary();
  let vocabularyLoad: Promise<void> | undefined;
  let waitingQueryCount = 0;
  let isStopped = false;
  let sliceStartMs = 0;

  const runInSlices: SliceRunner = async (values, action) => {
    for (const value of values) {
      const durationMs = SLICE_DURATION_MS[waitingQueryCount > 0 ? 'awaited' : 'background'];
      if (performance.now() - sliceStartMs >= durationMs) {
        await yieldToEventLoop();
        sliceStartMs = performance.now();
      }
      if (isStopped) return;
      action(value);
    }
  };
  let build = createIndexBuild(database, runInSlices);

  /** Resolves when the index reflects every commit made before the call. */
  const waitForIndex = coalesceCalls(async () => {
    vocabularyLoad ??= runInSlices(listVocabularyLines(), vocabulary.addLine);
    await vocabularyLoad;
    while (!isStopped && !build.isCurrent()) await build.indexNextBatch();
  });

  function queryIndex(text: string, { isTyping = false, filter }: SearchOptions): SearchResult {
    const { index } = build;
    const concepts = parseQuery(text, isTyping, { index, vocabulary });
    return { concepts, hits: rankDocuments(concepts, index, filter) };
  }

  /** Ranks all memories. It waits for the complete index. */
  async function rankMemories(text: string, options: SearchOptions = {}): Promise<SearchResult> {
    waitingQueryCount += 1;
    try {
      await waitForIndex();
    } finally {
      waitingQueryCount -= 1;
    }
    return queryIndex(text, options);
  }

  /** Ranks the memories that are indexed so far, which during a build are the newest. */
  async function rankIndexedMemories(text: string, options: SearchOptions): Promise<SearchResult> {
    if (build.isScanned()) await waitForIndex();
    return queryIndex(text, options);
  }

  function handleCommit({ memoryIds }: Commit) {
    if (!vocabularyLoad || memoryIds.length === 0) return;
    if (memoryIds.length <= MAX_INCREMENTAL_CHANGE_COUNT) build.queueChanges(memoryIds);
    else build = createIndexBuild(database, runInSlices);
    ignoreRejection(waitForIndex());
  }

  function stopIndexing() {
    isStopped = true;
  }

  return {
    waitForIndex,
    rankMemories,
    rankIndexedMemories,
    startBackgroundWork: () =>
      combineSubscriptions([
        database.subscribeToCommits(handleCommit),
        clock.startTimer(() => ignoreRejection(waitForIndex()), START_DELAY_MS),
        stopIndexing,
      ]),
  };
}
