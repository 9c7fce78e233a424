import { canSendToAi } from '../../rules/memories/createRecord';
import { prepareReprocessing, setKeptFromAi } from '../../rules/organising/recordTransforms';
import { ValidationError } from '../../types/errors';
import type { RecordTransform } from '../../types/record';
import type { Instant } from '../../types/time';
import { ignoreRejection } from '../../utils/async';
import { transformRecord } from '../memories/recordEditor';
import {
  deleteJob,
  replaceJob,
  selectDelayedJobs,
  updateAiStatus,
  updateJobSchedule,
} from '../storage/aiJobs';
import type { QueuedJob } from '../storage/aiJobs';
import type { Connection } from '../storage/database';
import { selectRecord } from '../storage/records';
import { createQueueWorker, isRateLimited } from './queueWorker';
import type { QueueDependencies } from './queueWorker';

const MAX_REFRESH_WAIT_MS = 3000;

export type AiQueue = ReturnType<typeof createAiQueue>;

/** The actions with which the user starts, repeats and withdraws AI jobs. */
export function createAiQueue(dependencies: QueueDependencies) {
  const { clock, database, getEditContext } = dependencies;
  const worker = createQueueWorker(dependencies);

  function listDelayedJobs(connection: Connection) {
    return selectDelayedJobs(connection, clock.getCurrentTime().now);
  }

  async function clearDelays(transaction: Connection, isAffected: (job: QueuedJob) => boolean) {
    const { now } = clock.getCurrentTime();
    for (const job of (await listDelayedJobs(transaction)).filter(isAffected)) {
      await updateJobSchedule(transaction, { ...job, nextTryAt: now });
    }
  }

  async function requireMemory(transaction: Connection, memoryId: string) {
    const record = await selectRecord(transaction, memoryId);
    if (!record) throw new ValidationError('memoryNotFound');
    return record.memory;
  }

  /** Skips every retry delay. Resolves when the queue is idle, or after `MAX_REFRESH_WAIT_MS`. */
  async function runPendingJobsNow(): Promise<void> {
    const delayedJobs = await database.read(listDelayedJobs);
    if (delayedJobs.length > 0) {
      await database.write((transaction) => clearDelays(transaction, () => true));
    }
    await new Promise<void>((resolve, reject) => {
      const cancelTimer = clock.startTimer(resolve, MAX_REFRESH_WAIT_MS);
      worker.resumeQueue().finally(cancelTimer).then(resolve, reject);
    });
  }

  /** Restarts a failed job, or skips the delay of a pending one. The user's edits still win. */
  async function retryMemory(memoryId: string): Promise<void> {
    await database.write(async (transaction) => {
      const memory = await requireMemory(transaction, memoryId);
      await clearDelays(transaction, (job) => job.memoryId === memoryId || isRateLimited(job));
      if (memory.aiStatus === 'failed' && canSendToAi(memory)) {
        await updateAiStatus(transaction, memoryId, 'pending');
        await replaceJob(transaction, memoryId, getEditContext());
      }
    });
    ignoreRejection(worker.resumeQueue());
  }

  /** Queues a new job, which makes any reply to the previous one stale. */
  async function reprocessMemory(memoryId: string): Promise<void> {
    await database.write(async (transaction) => {
      if ((await requireMemory(transaction, memoryId)).keptFromAi) return;
      await clearDelays(transaction, isRateLimited);
      const context = getEditContext();
      await transformRecord(transaction, { memoryId, transform: prepareReprocessing }, context);
      await replaceJob(transaction, memoryId, context);
    });
    ignoreRejection(worker.resumeQueue());
  }

  function setMemoryKeptFromAi(memoryId: string, keptFromAi: boolean): Promise<void> {
    const transform: RecordTransform = (record) => setKeptFromAi(record, keptFromAi);
    return database.write(async (transaction) => {
      await transformRecord(transaction, { memoryId, transform }, getEditContext());
      if (keptFromAi) await deleteJob(transaction, memoryId);
    });
  }

  /** Returns the end of the wait that a 429 response imposed on the queue, or null. */
  async function getRateLimitEnd(): Promise<Instant | null> {
    const delayedJobs = await database.read(listDelayedJobs);
    return delayedJobs.filter(isRateLimited).pop()?.nextTryAt ?? null;
  }

  return {
    runPendingJobsNow,
    retryMemory,
    reprocessMemory,
    setMemoryKeptFromAi,
    getRateLimitEnd,
    startBackgroundWork: worker.startBackgroundWork,
  };
}
