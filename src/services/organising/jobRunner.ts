import { canSendToAi } from '../../rules/memories/createRecord';
import { rescheduleJob } from '../../rules/organising/failurePolicy';
import { applyAiReply } from '../../rules/organising/recordTransforms';
import { buildOrganiseRequest } from '../../rules/organising/requests';
import type { AiJob, OrganiseRequest } from '../../types/ai';
import { AiError } from '../../types/aiError';
import type { AiErrorCode } from '../../types/aiError';
import { StorageError } from '../../types/errors';
import type { OrganisedNote } from '../../types/organisedNote';
import type { RecordTransform } from '../../types/record';
import type { ServiceContext } from '../context';
import { transformRecord } from '../memories/recordEditor';
import {
  deleteJob,
  selectJobWithMemory,
  updateAiStatus,
  updateJobSchedule,
} from '../storage/aiJobs';
import type { Connection } from '../storage/database';
import { selectSettings } from '../storage/settings';
import type { SavedConnection } from './connectionStore';
import { writeProviderStatus } from './providerStatus';
import { settleRequest } from './settleRequest';
import type { RequestResult } from './settleRequest';

interface Attempt {
  jobId: string;
  request: OrganiseRequest;
  saved: SavedConnection;
}

/** Returns a function that takes one job through one request. */
export function createJobRunner(context: ServiceContext) {
  const { aiConnector, clock, database, getEditContext, systemSettings } = context;

  /** Marks the memory as `processing`. Returns null when it may no longer be sent. */
  async function claimJob(transaction: Connection, jobId: string, saved: SavedConnection) {
    const row = await selectJobWithMemory(transaction, jobId);
    const { aiEnabled } = await selectSettings(transaction);
    if (!row || !aiEnabled || !saved.isCurrent()) return null;

    const { memory } = row;
    if (!canSendToAi(memory)) {
      await deleteJob(transaction, memory.id);
      await updateAiStatus(transaction, memory.id, 'off');
      return null;
    }
    await updateAiStatus(transaction, memory.id, 'processing');
    return buildOrganiseRequest(memory);
  }

  async function writeReply(transaction: Connection, { memoryId }: AiJob, reply: OrganisedNote) {
    const { languageTag } = systemSettings.getLocale();
    const transform: RecordTransform = (record, editContext) =>
      applyAiReply(record, reply, languageTag, editContext);
    await transformRecord(transaction, { memoryId, transform }, getEditContext());
    await deleteJob(transaction, memoryId);
  }

  async function writeFailure(transaction: Connection, job: AiJob, error: AiError) {
    const nextJob = rescheduleJob(job, error, clock.getCurrentTime().now);
    if (nextJob) await updateJobSchedule(transaction, nextJob);
    else await deleteJob(transaction, job.memoryId);
    await updateAiStatus(transaction, job.memoryId, nextJob ? 'pending' : 'failed', error.code);
  }

  /** Stores `result` only if, inside the transaction, the attempt still owns its memory. */
  function commitResult({ jobId, request, saved }: Attempt, result: RequestResult<OrganisedNote>) {
    return database.write(async (transaction) => {
      await writeProviderStatus(transaction, { saved, errorCode: result.error?.code ?? null });
      const row = await selectJobWithMemory(transaction, jobId);
      if (!row) return;

      const { job, memory } = row;
      const { aiEnabled } = await selectSettings(transaction);
      const isStale = !aiEnabled || !canSendToAi(memory) || memory.rawText !== request.rawText;
      const isErrorOfReplacedProvider = result.error !== null && !saved.isCurrent();
      if (isStale || isErrorOfReplacedProvider) {
        await updateAiStatus(transaction, memory.id, 'pending');
      } else if (result.error) {
        await writeFailure(transaction, job, result.error);
      } else {
        await writeReply(transaction, job, result.reply);
      }
    });
  }

  /** Resolves to the code of the attempt's error, or null when it had none. */
  return async function runJob(
    jobId: string,
    saved: SavedConnection,
    signal: AbortSignal,
  ): Promise<AiErrorCode | null> {
    const request = await database.write((transaction) => claimJob(transaction, jobId, saved));
    if (!request) return null;

    const client = aiConnector.createClient(saved.connection);
    const result = await settleRequest(client.organise(request, signal));
    if (signal.aborted) return null;

    const attempt = { jobId, request, saved };
    try {
      await commitResult(attempt, result);
      return result.error?.code ?? null;
    } catch (cause) {
      if (result.error) throw cause;
      // Without a recorded failure, the job would repeat a paid request without limit.
      const error = new AiError(cause instanceof StorageError ? 'replyNotSaved' : 'invalidReply');
      await commitResult(attempt, { error });
      return error.code;
    }
  };
}
