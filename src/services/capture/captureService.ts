import { MAX_LENGTH, MAX_SPLITTABLE_LENGTH } from '../../constants/limits';
import { splitLongText } from '../../rules/capture/splitLongText';
import { createRecord } from '../../rules/memories/createRecord';
import { validateText } from '../../rules/memories/validation';
import { applyCaptureChoices } from '../../rules/sorting/applyReading';
import { readMemory } from '../../rules/sorting/readMemory';
import type { Draft } from '../../types/draft';
import type { EditContext, MemoryRecord } from '../../types/record';
import type { Settings } from '../../types/settings';
import type { ServiceContext } from '../context';
import { replaceJob } from '../storage/aiJobs';
import { insertRecords, selectRecord } from '../storage/records';
import { selectSettings } from '../storage/settings';

export function createCaptureService(serviceContext: ServiceContext) {
  const { database, generateId, getEditContext, systemSettings } = serviceContext;

  function buildRecord(draft: Draft, settings: Settings, context: EditContext): MemoryRecord {
    const { memoryId, text, source, keptFromAi, suggestionChoices } = draft;
    const { aiEnabled, isDeviceSortingEnabled } = settings;
    const record = createRecord(
      { id: memoryId, rawText: text, source, keptFromAi, hasAiConsent: aiEnabled },
      context,
    );
    const reading = readMemory(record.memory, systemSettings.getLocale().languageTag);
    const captureChoices = { choices: suggestionChoices, isDeviceSortingEnabled };
    return reading ? applyCaptureChoices(record, reading, captureChoices, context) : record;
  }

  /** Stores one memory for each of `texts`. The first has the draft's id. */
  function commitDraft(draft: Draft, texts: string[]): Promise<void> {
    return database.write(async (transaction) => {
      if (await selectRecord(transaction, draft.memoryId)) return;
      const context = getEditContext();
      const settings = await selectSettings(transaction);
      const records = texts.map((text, index) => {
        const memoryId = index === 0 ? draft.memoryId : generateId();
        return buildRecord({ ...draft, memoryId, text }, settings, context);
      });
      // Home lists the last insertion first, and the parts should read from the top.
      await insertRecords(transaction, records.reverse());
      for (const { memory } of records) {
        if (memory.aiStatus === 'pending') await replaceJob(transaction, memory.id, context);
      }
    });
  }

  /** Commits the memory and its AI job together. It makes no network request. */
  function saveDraft(draft: Draft): Promise<void> {
    return commitDraft(draft, [draft.text]);
  }

  /** Saves a draft that is too long for one memory as several, all or none. */
  async function saveDraftInParts(draft: Draft): Promise<void> {
    const text = validateText(draft.text, { maxLength: MAX_SPLITTABLE_LENGTH });
    await commitDraft(draft, splitLongText(text, MAX_LENGTH.rawText));
  }

  return { saveDraft, saveDraftInParts };
}
