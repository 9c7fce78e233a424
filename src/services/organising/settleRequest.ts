import { AiError } from '../../types/aiError';

export type RequestResult<Reply> = { reply: Reply; error: null } | { error: AiError };

/** Converts the `AiError` of a rejected request into a value. Any other error is rethrown. */
export async function settleRequest<Reply>(request: Promise<Reply>): Promise<RequestResult<Reply>> {
  try {
    return { reply: await request, error: null };
  } catch (error) {
    if (error instanceof AiError) return { error };
    throw error;
  }
}
