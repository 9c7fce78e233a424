export const AI_BEHAVIOURS = [
  'success',
  'malformed',
  'timeout',
  '401',
  '429',
  '500',
  'noCredit',
  'prose',
  'unreachable',
] as const;
export type AiBehaviour = (typeof AI_BEHAVIOURS)[number];

export function buildJsonResponse(body: unknown, status = 200, headers = {}): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

export function buildErrorResponse(status: number, message: string, type = 'error'): Response {
  return buildJsonResponse({ error: { message, type } }, status);
}

/** A string `reply` is the message content as it is. Any other value is sent as JSON. */
export function buildCompletionResponse(reply: unknown, finishReason = 'stop'): Response {
  const content = typeof reply === 'string' ? reply : JSON.stringify(reply);
  return buildJsonResponse({
    object: 'chat.completion',
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  });
}

/** The response to a completion request under each behaviour other than `success`. */
export const FAILURE_RESPONSES: Record<
  Exclude<AiBehaviour, 'success'>,
  () => Response | Promise<Response>
> = {
  malformed: () => buildCompletionResponse('{"title": "Unfinished'),
  timeout: () => new Promise(() => undefined),
  401: () => buildErrorResponse(401, 'Incorrect API key provided.', 'authentication_error'),
  429: () => buildErrorResponse(429, 'Rate limit reached.', 'rate_limit_exceeded'),
  500: () => buildErrorResponse(500, 'Internal server error.', 'server_error'),
  noCredit: () => buildErrorResponse(429, 'Check your billing details.', 'insufficient_quota'),
  prose: () => buildCompletionResponse('Certainly! This note is about your household.'),
  unreachable: () => Promise.reject(new TypeError('Network request failed')),
};
