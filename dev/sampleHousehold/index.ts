import { HOUR_MS } from '../../src/constants/durations';
import { setItemDone } from '../../src/rules/items/completeItem';
import { createRecord } from '../../src/rules/memories/createRecord';
import { mergeOrganisedNote } from '../../src/rules/merging/mergeOrganisedNote';
import { completeOccurrence } from '../../src/rules/reminders/editOccurrences';
import { listOccurrences } from '../../src/rules/reminders/occurrences';
import { addMilliseconds } from '../../src/rules/time/calendar';
import { getToday } from '../../src/rules/time/zones';
import type { Services } from '../../src/services/createServices';
import { deleteRecords, insertRecords } from '../../src/services/storage/records';
import type { EditContext, MemoryRecord } from '../../src/types/record';
import { buildNote } from '../../test/support/builders';
import { listSampleNotes } from './sampleNotes';
import type { SampleNote } from './sampleNotes';

/** The ids are fixed, so loading the household again replaces it. */
function getSampleId(index: number): string {
  return `5a3b1e00-0000-4000-8000-${String(index + 1).padStart(12, '0')}`;
}

/** Marks each past occurrence as done on time, which gives a course its history. */
function completePastOccurrences(record: MemoryRecord, context: EditContext): MemoryRecord {
  const range = { start: record.memory.createdAt, end: context.now };
  let completed = record;
  for (const reminder of record.reminders) {
    for (const { key, fireAt } of listOccurrences(reminder, range, context)) {
      const reference = {
        memoryId: reminder.memoryId,
        reminderId: reminder.id,
        occurrenceKey: key,
      };
      completed = completeOccurrence(completed, reference, { ...context, now: fireAt });
    }
  }
  return completed;
}

function buildSampleRecord(id: string, sample: SampleNote, context: EditContext): MemoryRecord {
  const { rawText, ageInHours, doneItemTexts = [], ...noteFields } = sample;
  const captureContext = { ...context, now: addMilliseconds(context.now, -ageInHours * HOUR_MS) };
  const captured = createRecord(
    { id, rawText, source: 'text', keptFromAi: false, hasAiConsent: true },
    captureContext,
  );
  const organised = mergeOrganisedNote(captured, buildNote(noteFields), 'ai', captureContext);
  const record = organised.items
    .filter((item) => doneItemTexts.includes(item.text))
    .reduce((current, item) => setItemDone(current, item.id, true, context), organised);
  return completePastOccurrences(
    { ...record, memory: { ...record.memory, aiStatus: 'done' } },
    context,
  );
}

/** Adds the sample memories beside any others, and completes the first run. */
export async function loadSampleHousehold(services: Services): Promise<void> {
  const context = services.getEditContext();
  const records = listSampleNotes(getToday(context)).map((sample, index) =>
    buildSampleRecord(getSampleId(index), sample, context),
  );
  const memoryIds = records.map((record) => record.memory.id);

  await services.notifications.requestPermission();
  await services.database.write(async (transaction) => {
    await deleteRecords(transaction, memoryIds);
    await insertRecords(transaction, records);
  });
  await services.settings.updateSettings({ isFirstRunComplete: true });
  await services.notifications.reconcileSchedule();
}
