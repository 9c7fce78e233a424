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
  'refused',
] as const;
export type AiErrorCode = (typeof AI_ERROR_CODES)[number];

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
