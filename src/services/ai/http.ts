import { AiError } from '../../types/aiError';
import type { Clock } from '../ports/system';

const REQUEST_TIMEOUT_MS = 30_000;

interface HttpRequest {
  url: string;
  key: string | null;
  /** Sent as JSON with POST. Without it the request is a GET. */
  body?: object;
  maxResponseBytes: number;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  retryAfter: string | null;
  text: string;
}

/**
 * Rejects at the timeout or when `callerSignal` aborts, whether or not `operation` reacts to its
 * signal: Expo's `fetch` has no timeout, and a broken response body can hang.
 */
export function runWithTimeout<Result>(
  clock: Clock,
  operation: (signal: AbortSignal) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  if (callerSignal?.aborted) return Promise.reject(new AiError('unreachable'));

  const controller = new AbortController();
  const interruption = new Promise<never>((_resolve, reject) => {
    const rejectAsAborted = () => reject(new AiError('unreachable'));
    const cancelTimer = clock.startTimer(() => reject(new AiError('timeout')), REQUEST_TIMEOUT_MS);
    callerSignal?.addEventListener('abort', rejectAsAborted);
    controller.signal.addEventListener('abort', () => {
      cancelTimer();
      callerSignal?.removeEventListener('abort', rejectAsAborted);
    });
  });
  return Promise.race([operation(controller.signal), interruption]).finally(() =>
    controller.abort(),
  );
}

async function readBody(response: Response, maxBytes: number): Promise<string> {
  if (!response.body) return '';
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (;;) {
    const { done, value } = await reader.read().catch(() => {
      throw new AiError('serverError');
    });
    if (done) return text + decoder.decode();
    byteCount += value.byteLength;
    if (byteCount > maxBytes) throw new AiError('oversizedReply');
    text += decoder.decode(value, { stream: true });
  }
}

/** Sends one request. The cause of a network error is dropped, because it may quote the key. */
export async function sendRequest(
  fetch: typeof globalThis.fetch,
  { url, key, body, maxResponseBytes, signal }: HttpRequest,
): Promise<HttpResponse> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(key && { Authorization: `Bearer ${key}` }),
    },
    body: body && JSON.stringify(body),
    redirect: 'manual',
    credentials: 'omit',
    signal,
  }).catch(() => {
    throw new AiError('unreachable');
  });

  const { status, type, headers } = response;
  if (type === 'opaqueredirect' || (status >= 300 && status < 400)) throw new AiError('redirected');
  const text = await readBody(response, maxResponseBytes);
  return { status, retryAfter: headers.get('Retry-After'), text };
}
