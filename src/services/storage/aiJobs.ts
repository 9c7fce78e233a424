import { and, count, desc, eq, getTableColumns, gt, inArray, lte, sql } from 'drizzle-orm';
import type { AiJob } from '../../types/ai';
import type { Memory } from '../../types/memory';
import type { EditContext } from '../../types/record';
import type { Instant } from '../../types/time';
import type { Connection } from './database';
import { aiJobs, memories } from './schema';

/** A job with the error of its last request. */
export interface QueuedJob extends AiJob, Pick<Memory, 'aiError'> {}

const QUEUED_JOB_COLUMNS = { ...getTableColumns(aiJobs), aiError: memories.aiError };
const IS_MEMORY_OF_JOB = eq(memories.id, aiJobs.memoryId);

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

export async function updateJobSchedule(
  transaction: Connection,
  { id, attempts, nextTryAt }: AiJob,
): Promise<void> {
  await transaction.update(aiJobs).set({ attempts, nextTryAt }).where(eq(aiJobs.id, id));
}

export async function selectJobWithMemory(
  connection: Connection,
  jobId: string,
): Promise<{ job: AiJob; memory: Memory } | null> {
  const [row] = await connection
    .select({ job: aiJobs, memory: memories })
    .from(aiJobs)
    .innerJoin(memories, IS_MEMORY_OF_JOB)
    .where(eq(aiJobs.id, jobId));
  return row ?? null;
}

/** Selects the job that became due last, so that a new capture goes ahead of a backlog. */
export async function selectNextDueJob(
  connection: Connection,
  now: Instant,
): Promise<QueuedJob | null> {
  const [job] = await connection
    .select(QUEUED_JOB_COLUMNS)
    .from(aiJobs)
    .innerJoin(memories, IS_MEMORY_OF_JOB)
    .where(lte(aiJobs.nextTryAt, now))
    .orderBy(desc(aiJobs.nextTryAt), desc(sql`aiJobs.rowid`))
    .limit(1);
  return job ?? null;
}

/** Selects the jobs that are waiting for a retry, soonest first. A backlog is never among them. */
export function selectDelayedJobs(connection: Connection, now: Instant): Promise<QueuedJob[]> {
  return connection
    .select(QUEUED_JOB_COLUMNS)
    .from(aiJobs)
    .innerJoin(memories, IS_MEMORY_OF_JOB)
    .where(gt(aiJobs.nextTryAt, now))
    .orderBy(aiJobs.nextTryAt);
}

export async function selectProcessingMemoryIds(connection: Connection): Promise<string[]> {
  const rows = await connection
    .select({ id: memories.id })
    .from(memories)
    .where(eq(memories.aiStatus, 'processing'));
  return rows.map((row) => row.id);
}

/** The queue's progress is not an edit, so this does not move `updatedAt`. */
export async function updateAiStatus(
  transaction: Connection,
  memoryId: string,
  aiStatus: Memory['aiStatus'],
  aiError: Memory['aiError'] = null,
): Promise<void> {
  await transaction.update(memories).set({ aiStatus, aiError }).where(eq(memories.id, memoryId));
}

function buildHasJobCondition(connection: Connection) {
  return inArray(memories.id, connection.select({ id: aiJobs.memoryId }).from(aiJobs));
}

/** Counts the jobs that saving a key can release, which excludes memories sorted on the device. */
export async function countReleasableJobs(connection: Connection): Promise<number> {
  const [row] = await connection
    .select({ jobCount: count() })
    .from(memories)
    .where(and(buildHasJobCondition(connection), sql`${memories.organisedBy} IS NOT 'device'`));
  return row?.jobCount ?? 0;
}

/** Deletes the jobs in `scope`. With `all` the user declined, so their consent is withdrawn too. */
export async function withholdJobs(
  transaction: Connection,
  scope: 'all' | 'sortedOnDevice',
): Promise<void> {
  const isInScope = and(
    buildHasJobCondition(transaction),
    scope === 'sortedOnDevice' ? eq(memories.organisedBy, 'device') : undefined,
  );
  const consent = scope === 'all' ? { hasAiConsent: false } : { isSentOnRequestOnly: true };
  await transaction
    .update(memories)
    .set({ aiStatus: 'off', aiError: null, ...consent })
    .where(isInScope);
  const memoryIds = transaction.select({ id: memories.id }).from(memories).where(isInScope);
  await transaction.delete(aiJobs).where(inArray(aiJobs.memoryId, memoryIds));
}
