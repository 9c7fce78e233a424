import { mergeOrganisedNote } from '../../src/rules/merging/mergeOrganisedNote';
import { createI18n } from '../../src/services/localisation';
import { startRuntime } from '../../src/services/startRuntime';
import { insertRecords } from '../../src/services/storage/records';
import type { Draft } from '../../src/types/draft';
import type { OrganisedNote } from '../../src/types/organisedNote';
import type { MemoryRecord } from '../../src/types/record';
import { buildNote, buildRecord } from './builders';
import { createTestDevice } from './testDevice';

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** Starts the real services, with their background work, on a test device. */
export async function startTestApp(device = createTestDevice()) {
  const launchRuntime = () => startRuntime(device, createI18n(device.systemSettings.getLocale()));
  let runtime = await launchRuntime();

  /** Ends the app as a kill does, without letting a transaction finish. */
  async function kill() {
    device.databaseFile.disconnect();
    await runtime.stop();
  }

  return {
    device,
    kill,

    get services() {
      return runtime.services;
    },

    async restart() {
      await kill();
      runtime = await launchRuntime();
    },

    /** Saves `text` as Capture does and returns the memory's id. */
    async saveThought(text: string, fields: Partial<Draft> = {}): Promise<string> {
      const draft = { ...runtime.services.drafts.createDraft(text), ...fields };
      await runtime.services.capture.saveDraft(draft);
      return draft.memoryId;
    },

    /** Stores a memory as if the AI had organised it into `fields`. */
    async addOrganisedMemory(
      fields: Partial<OrganisedNote> & { rawText?: string },
    ): Promise<MemoryRecord> {
      const { database, getEditContext } = runtime.services;
      const context = getEditContext();
      const note = buildNote(fields);
      const unsorted = buildRecord(fields.rawText ?? note.title, context);
      const merged = mergeOrganisedNote(unsorted, note, 'ai', context);
      const record: MemoryRecord = { ...merged, memory: { ...merged.memory, aiStatus: 'done' } };
      await database.write((transaction) => insertRecords(transaction, [record]));
      return record;
    },

    async getRecord(memoryId: string): Promise<MemoryRecord> {
      const record = await runtime.services.memories.getRecord(memoryId);
      if (!record) throw new Error(`No memory has id ${memoryId}`);
      return record;
    },

    /** Reconciles, then lists the notifications that will fire, without the daily briefing. */
    async listArmedNotifications() {
      await runtime.services.notifications.reconcileSchedule();
      return device.notificationDriver
        .listArmedEntries()
        .filter(({ request }) => request.payload.type !== 'briefing')
        .map(({ request, fireAt }) => ({ ...request, fireAt }));
    },
  };
}
