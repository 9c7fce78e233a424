import { DAY_MS } from '../../constants/durations';
import { getAiAvailability } from '../../rules/organising/availability';
import { FAILURE_POLICIES } from '../../rules/organising/failurePolicy';
import type { AiErrorCode } from '../../types/aiError';
import { coalesceCalls, ignoreRejection } from '../../utils/async';
import { combineSubscriptions } from '../../utils/emitter';
import type { Unsubscribe } from '../../utils/emitter';
import type { ServiceContext } from '../context';
import {
  selectDelayedJobs,
  selectNextDueJob,
  selectProcessingMemoryIds,
  updateAiStatus,
} from '../storage/aiJobs';
import type { QueuedJob } from '../storage/aiJobs';
import { selectSettings } from '../storage/settings';
import { subscribeToTimeChanges } from '../timeChanges';
import type { ConnectionStore } from './connectionStore';
import { createJobRunner } from './jobRunner';

export interface QueueDependencies extends ServiceContext {
  connectionStore: ConnectionStore;
}

/** From this count on, an outage costs one request a minute instead of one for each waiting job. */
const MAX_CONSECUTIVE_RETRIES = 5;

/** A job that is delayed by a 429 response holds the whole queue. */
export function isRateLimited(job: QueuedJob): boolean {
  return job.aiError === 'rateLimited';
}

/** Runs due jobs one at a time. It wakes on each commit, each minute and on regained network. */
export function createQueueWorker(dependencies: QueueDependencies) {
  const { clock, connectionStore, database, network } = dependencies;
  const runJob = createJobRunner(dependencies);
  const shutdown = new AbortController();
  let cancelRetryTimer: Unsubscribe | undefined;
  let mayHaveInterruptedJobs = true;
  let consecutiveRetryCount = 0;
  // The worker's own commits wake it, so these flags prevent a loop. `resumeQueue` clears them.
  let isUnreachable = false;
  let isSuspended = false;

  async function resetInterruptedJobs() {
    const memoryIds = await database.read(selectProcessingMemoryIds);
    if (memoryIds.length > 0) {
      await database.write(async (transaction) => {
        for (const memoryId of await selectProcessingMemoryIds(transaction)) {
          await updateAiStatus(transaction, memoryId, 'pending');
        }
      });
    }
    mayHaveInterruptedJobs = false;
  }

  function scheduleRetryTimer(job: QueuedJob | undefined) {
    cancelRetryTimer?.();
    if (!job || shutdown.signal.aborted) return;
    const delayMs = Date.parse(job.nextTryAt) - Date.parse(clock.getCurrentTime().now);
    // A clock that was set back can give a delay that overflows a timer.
    cancelRetryTimer = clock.startTimer(requestDrain, Math.min(delayMs, DAY_MS));
  }

  async function findRunnableJob(): Promise<QueuedJob | null> {
    const settings = await database.read(selectSettings);
    if (getAiAvailability(settings, true) !== 'ready') return null;

    const { now } = clock.getCurrentTime();
    const delayedJobs = await database.read((connection) => selectDelayedJobs(connection, now));
    scheduleRetryTimer(delayedJobs[0]);
    if (delayedJobs.some(isRateLimited)) return null;

    const job = await database.read((connection) => selectNextDueJob(connection, now));
    // The job that found the provider unreachable blocks the backlog, but not a newer capture.
    if (!job || (isUnreachable && job.aiError === 'unreachable')) return null;
    return (await network.isOnline()) ? job : null;
  }

  function trackOutcome(errorCode: AiErrorCode | null) {
    const isRetry = errorCode !== null && FAILURE_POLICIES[errorCode] === 'retry';
    consecutiveRetryCount = isRetry ? consecutiveRetryCount + 1 : 0;
    isSuspended = consecutiveRetryCount >= MAX_CONSECUTIVE_RETRIES;
    isUnreachable = errorCode === 'unreachable';
  }

  const drainQueue = coalesceCalls(async () => {
    try {
      while (!isSuspended && !shutdown.signal.aborted) {
        if (mayHaveInterruptedJobs) await resetInterruptedJobs();
        const job = await findRunnableJob();
        // A locked secret store rejects. The job stays due for the next wake.
        const saved = job && (await connectionStore.loadConnection().catch(() => null));
        if (!job || !saved) return;
        trackOutcome(await runJob(job.id, saved, shutdown.signal));
      }
    } catch (error) {
      isSuspended = true;
      mayHaveInterruptedJobs = true;
      throw error;
    }
  });

  function requestDrain() {
    ignoreRejection(drainQueue());
  }

  /** Tries the provider again, and resolves when no job can run. */
  function resumeQueue(): Promise<void> {
    isUnreachable = false;
    isSuspended = false;
    return drainQueue();
  }

  function startBackgroundWork(): Unsubscribe {
    requestDrain();
    return combineSubscriptions([
      database.subscribeToCommits(requestDrain),
      subscribeToTimeChanges(dependencies, () => ignoreRejection(resumeQueue())),
      network.subscribe((isOnline) => {
        if (isOnline) ignoreRejection(resumeQueue());
      }),
      () => shutdown.abort(),
      () => cancelRetryTimer?.(),
    ]);
  }

  return { resumeQueue, startBackgroundWork };
}
