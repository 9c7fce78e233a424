import type { ProviderInputErrors } from './ai';

/** Fixed codes, so that no provider text or key can reach the database or the screen. */
export const AI_ERROR_CODES = [
  'unreachable',
  'timeout',
  'rateLimited',
  'serverError',
  'invalidKey',
  'noCredit',
  'unknownModel',
  'endpointNotFound',
  'redirected',
  'requestRejected',
  'contextExceeded',
  'invalidReply',
  'unknownCategory',
  'truncatedReply',
  'oversizedReply',
  'refused',
  'replyNotSaved',
] as const;
export type AiErrorCode = (typeof AI_ERROR_CODES)[number];

export interface TestResult {
  /** Null when the test passed. */
  errorCode: AiErrorCode | null;
}

export class AiError extends Error {
  readonly code: AiErrorCode;
  /** The delay from the response's `Retry-After` header. */
  readonly retryAfterMs: number | null;

  constructor(code: AiErrorCode, retryAfterMs: number | null = null) {
    super(`AI request failed with code ${code}`);
    this.name = 'AiError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

/** A provider address, model or key that was refused. The message holds none of the values. */
export class ProviderInputError extends Error {
  readonly fieldErrors: ProviderInputErrors;

  constructor(fieldErrors: ProviderInputErrors) {
    super(`Provider input was refused with codes ${JSON.stringify(fieldErrors)}`);
    this.name = 'ProviderInputError';
    this.fieldErrors = fieldErrors;
  }
}
