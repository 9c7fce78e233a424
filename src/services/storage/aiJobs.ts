import { eq } from 'drizzle-orm';
import type { EditContext } from '../../types/record';
import type { Connection } from './database';
import { aiJobs } from './schema';

export async function deleteJob(transaction: Connection, memoryId: string): Promise<void> {
  await transaction.delete(aiJobs).where(eq(aiJobs.memoryId, memoryId));
}

/** Gives the memory a new job that is due at once, replacing any job that it has. */
export async function replaceJob(
  transaction: Connection,
  memoryId: string,
  { now, generateId }: EditContext,
): Promise<void> {
  await deleteJob(transaction, memoryId);
  await transaction
    .insert(aiJobs)
    .values({ id: generateId(), memoryId, kind: 'organise', attempts: 0, nextTryAt: now });
}
