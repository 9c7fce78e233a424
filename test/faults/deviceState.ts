import { sql } from 'drizzle-orm';
import { aiJobs } from '../../src/services/storage/schema';
import { listAllRecords } from '../support/backup';
import { startTestApp } from '../support/testApp';
import { createTestDevice } from '../support/testDevice';
import type { TestDevice } from '../support/testDevice';
import { AI_REPLY } from './scenarios';

/** Creates an offline device whose AI client always replies with `AI_REPLY`. */
export function createOfflineDevice(): TestDevice {
  const device = createTestDevice();
  const { createClient } = device.aiConnector;
  device.aiConnector.createClient = (connection) => ({
    ...createClient(connection),
    organise: async () => AI_REPLY,
  });
  device.network.setOnline(false);
  return device;
}

/** Copies everything that outlives the app's process. */
export function copyDevice(original: TestDevice): TestDevice {
  const copy = createOfflineDevice();
  copy.databaseFile.writeBytes(original.databaseFile.readBytes());
  original.keyValueStore.values.forEach((value, key) => copy.keyValueStore.values.set(key, value));
  Object.assign(copy.notificationDriver.state, original.notificationDriver.state);
  Object.assign(copy.secretStore.state, original.secretStore.state);
  return copy;
}

function listReminderEntries(device: TestDevice) {
  return device.notificationDriver
    .listArmedEntries()
    .flatMap(({ request: { payload }, fireAt }) =>
      payload.type === 'reminder' ? { memoryId: payload.memoryId, fireAt } : [],
    );
}

/** Starts the app offline, so that no job runs, and describes its state without generated ids. */
export async function readStateAfterRestart(device: TestDevice) {
  const entriesAtKill = listReminderEntries(device);
  device.network.setOnline(false);
  const app = await startTestApp(device);
  const { aiQueue, database, drafts, notifications, provider, settings } = app.services;
  await aiQueue.runPendingJobsNow();
  await notifications.reconcileSchedule();

  const records = await listAllRecords(app);
  const memoryIds = records.map(({ memory }) => memory.id);
  const state = {
    memories: records.map(({ memory, items, reminders }) => ({
      title: memory.title,
      aiStatus: memory.aiStatus,
      items: items.map(({ text, done }) => ({ text, done })),
      reminders: reminders.map(({ label, fireAt, state }) => ({ label, fireAt, state })),
    })),
    jobCount: await database.read((connection) => connection.$count(aiJobs)),
    settings: await settings.getSettings(),
    maskedKey: await provider.getMaskedKey(),
    secret: device.secretStore.state.secret,
    draftText: (await drafts.loadDraft()).text,
    notificationTimes: listReminderEntries(device).map((entry) => entry.fireAt),
    // These would have rung for a deleted memory had the app never been opened again.
    orphanedNotifications: entriesAtKill.filter((entry) => !memoryIds.includes(entry.memoryId)),
    integrity: await database.read((connection) => connection.values(sql`PRAGMA integrity_check`)),
  };
  await app.kill();
  return state;
}
