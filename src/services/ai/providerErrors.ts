import { z } from 'zod';
import { AiError } from '../../types/aiError';
import type { AiErrorCode } from '../../types/aiError';
import type { Instant } from '../../types/time';
import { parseJson } from '../../utils/parseJson';
import type { HttpResponse } from './http';

interface ProviderFailure {
  status: number;
  /** The provider's own words. They are only matched, never stored or displayed. */
  description: string;
  retryAfter: string | null;
}

// Other fields can echo the note, whose words must not decide how an error is classified.
const DESCRIPTION_FIELDS = ['error', 'type', 'code', 'param', 'loc', 'message', 'msg', 'detail'];
const MAX_DESCRIPTION_DEPTH = 6;
const MAX_DESCRIPTION_LENGTH = 2000;

// A passing rate limit also mentions "quota" and "billing", so neither word alone is matched.
const NO_CREDIT = /insufficient_quota|insufficient.(?:balance|credit|funds)|credit.balance/i;
const INVALID_KEY = /api.?key|unauthenticated|unauthori[sz]ed|authentication|authorization header/i;
const CONTEXT_EXCEEDED = /context.(?:length|size|window)|too many tokens|prompt is too long/i;
const UNKNOWN_MODEL =
  /(?:invalid|unknown|no such|not a valid).model|model.{0,200}(?:not.found|not exist|decommissioned)/i;
const CONTENT_REFUSED = /moderation|content.(?:filter|policy)/i;
const FORMAT_REJECTED = /response.?format|schema|json.(?:object|mode)|structured.output|grammar/i;

const embeddedErrorSchema = z.object({
  error: z.union([z.string().min(1), z.object({ code: z.coerce.number().catch(0) })]),
});

function collectDescriptions(value: unknown, depth: number): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null || depth > MAX_DESCRIPTION_DEPTH) return [];
  return Object.entries(value)
    .filter(([field]) => Array.isArray(value) || DESCRIPTION_FIELDS.includes(field))
    .flatMap(([, child]) => collectDescriptions(child, depth + 1));
}

/** Returns the status of an error that arrived inside a 2xx response, or null if there is none. */
function findEmbeddedStatus(body: unknown, responseStatus: number): number | null {
  const error = embeddedErrorSchema.safeParse(Array.isArray(body) ? body[0] : body).data?.error;
  if (!error) return null;
  return typeof error === 'object' && error.code >= 400 ? error.code : responseStatus;
}

/** Returns the failure that `response` reports, or null for a success. */
export function findFailure(response: HttpResponse): ProviderFailure | null {
  const body = parseJson(response.text);
  const status =
    response.status >= 400 ? response.status : findEmbeddedStatus(body, response.status);
  if (status === null) return null;
  const description = collectDescriptions(body ?? response.text, 0)
    .join(' ')
    .slice(0, MAX_DESCRIPTION_LENGTH);
  return { status, description, retryAfter: response.retryAfter };
}

function classifyFailure({ status, description }: ProviderFailure): AiErrorCode {
  if (status >= 500) return 'serverError';
  if (status === 401) return 'invalidKey';
  // Some providers answer 403 to one moderated note, which says nothing about the key.
  if (CONTENT_REFUSED.test(description)) return 'refused';
  if (status === 403) return 'invalidKey';
  if (status === 402 || NO_CREDIT.test(description)) return 'noCredit';
  if (status === 429) return 'rateLimited';
  if (status === 408) return 'timeout';
  if (status === 413 || CONTEXT_EXCEEDED.test(description)) return 'contextExceeded';
  if (UNKNOWN_MODEL.test(description)) return 'unknownModel';
  if (status === 404 && /model/i.test(description)) return 'unknownModel';
  if (status === 404 || status === 405) return 'endpointNotFound';
  if (INVALID_KEY.test(description)) return 'invalidKey';
  return status >= 400 ? 'requestRejected' : 'serverError';
}

export function isFormatRejection(failure: ProviderFailure): boolean {
  return (
    classifyFailure(failure) === 'requestRejected' && FORMAT_REJECTED.test(failure.description)
  );
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function parseRetryAfter(header: string | null, now: Instant): number | null {
  if (!header) return null;
  const seconds = Number(header);
  const delayMs = Number.isNaN(seconds) ? Date.parse(header) - Date.parse(now) : seconds * 1000;
  return delayMs > 0 ? delayMs : null;
}

export function toAiError(failure: ProviderFailure, now: Instant): AiError {
  return new AiError(classifyFailure(failure), parseRetryAfter(failure.retryAfter, now));
}
