import { DAY_MS, MINUTE_MS } from '../../constants/durations';
import type { AiJob } from '../../types/ai';
import type { AiError, AiErrorCode } from '../../types/aiError';
import type { Settings } from '../../types/settings';
import type { Instant } from '../../types/time';
import { addMilliseconds } from '../time/calendar';

const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];
const MAX_RETRY_AFTER_MS = DAY_MS;

/**
 * - `wait`: the job stays due and spends no attempt.
 * - `pause`: the same, and the queue stops until Test passes or the provider is saved again.
 * - `retry`: the job spends an attempt.
 * - `fail`: the job ends at once.
 */
export const FAILURE_POLICIES: Record<AiErrorCode, 'wait' | 'pause' | 'retry' | 'fail'> = {
  unreachable: 'wait',
  invalidKey: 'pause',
  noCredit: 'pause',
  unknownModel: 'pause',
  endpointNotFound: 'pause',
  redirected: 'pause',
  timeout: 'retry',
  rateLimited: 'retry',
  serverError: 'retry',
  replyNotSaved: 'retry',
  requestRejected: 'fail',
  contextExceeded: 'fail',
  invalidReply: 'fail',
  unknownCategory: 'fail',
  truncatedReply: 'fail',
  oversizedReply: 'fail',
  refused: 'fail',
};

/** Returns `job` as it continues after `error`, or null when it has failed for good. */
export function rescheduleJob(job: AiJob, error: AiError, now: Instant): AiJob | null {
  const policy = FAILURE_POLICIES[error.code];
  if (policy === 'wait' || policy === 'pause') return job;

  const backoffMs = RETRY_DELAYS_MS[job.attempts];
  if (policy === 'fail' || backoffMs === undefined) return null;
  const delayMs = Math.max(backoffMs, Math.min(error.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS));
  return { ...job, attempts: job.attempts + 1, nextTryAt: addMilliseconds(now, delayMs) };
}

export type ProviderStatus = Pick<Settings, 'keyStatus' | 'aiPauseReason'>;

export const UNTESTED_STATUS: ProviderStatus = { keyStatus: 'untested', aiPauseReason: null };

/** Returns the provider's status after a request. A null `errorCode` means that it succeeded. */
export function getNextProviderStatus(
  { keyStatus, aiPauseReason }: ProviderStatus,
  errorCode: AiErrorCode | null,
): ProviderStatus {
  if (errorCode === null) return { keyStatus: 'valid', aiPauseReason: null };
  return {
    keyStatus: errorCode === 'invalidKey' ? 'invalid' : keyStatus,
    aiPauseReason: FAILURE_POLICIES[errorCode] === 'pause' ? errorCode : aiPauseReason,
  };
}
