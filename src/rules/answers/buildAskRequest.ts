import type { AskMemory, AskRequest } from '../../types/ai';
import type { MemoryRecord } from '../../types/record';
import { canSendToAi } from '../memories/createRecord';

export const MAX_SENT_MEMORIES = 40;
const MAX_REQUEST_BYTES = 8000;
const SEPARATOR_BYTES = 1;

/** The UTF-8 size that `value` adds to a JSON array. */
function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length + SEPARATOR_BYTES;
}

/**
 * Builds the request from `records`, which are ordered by relevance. It omits memories that may not
 * be sent, and ends at the first memory or item that exceeds the size limit.
 */
export function buildAskRequest(question: string, records: MemoryRecord[]): AskRequest {
  const request: AskRequest = { question, memories: [] };
  let byteCount = countJsonBytes(request);

  const sendableRecords = records.filter((record) => canSendToAi(record.memory));
  for (const { memory, items } of sendableRecords.slice(0, MAX_SENT_MEMORIES)) {
    const { id, title, summary } = memory;
    const askMemory: AskMemory = { id, title, summary, openItems: [] };
    byteCount += countJsonBytes(askMemory);
    if (byteCount > MAX_REQUEST_BYTES) return request;
    request.memories.push(askMemory);

    for (const { text } of items.filter((item) => !item.done)) {
      byteCount += countJsonBytes(text);
      if (byteCount > MAX_REQUEST_BYTES) return request;
      askMemory.openItems.push(text);
    }
  }
  return request;
}
