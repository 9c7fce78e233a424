import { createRecord } from '../../rules/memories/createRecord';
import type { Draft } from '../../types/draft';
import type { ServiceContext } from '../context';
import { replaceJob } from '../storage/aiJobs';
import type { Connection } from '../storage/database';
import { insertRecords, selectRecord } from '../storage/records';
import { selectSettings } from '../storage/settings';

export type CaptureService = ReturnType<typeof createCaptureService>;

export function createCaptureService({ database, getEditContext }: ServiceContext) {
  async function insertDraft(transaction: Connection, draft: Draft) {
    const { memoryId, text, source, keptFromAi } = draft;
    if (await selectRecord(transaction, memoryId)) return;

    const context = getEditContext();
    const settings = await selectSettings(transaction);
    const record = createRecord(
      { id: memoryId, rawText: text, source, keptFromAi, hasAiConsent: settings.aiEnabled },
      context,
    );
    await insertRecords(transaction, [record]);
    if (record.memory.aiStatus === 'pending') await replaceJob(transaction, memoryId, context);
  }

  /** Commits the memory and its AI job together. It makes no network request. */
  function saveDraft(draft: Draft): Promise<void> {
    return database.write((transaction) => insertDraft(transaction, draft));
  }

  return { saveDraft };
}
