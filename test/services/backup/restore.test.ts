import { MINUTE_MS } from '../../../src/constants/durations';
import { aiJobs } from '../../../src/services/storage/schema';
import {
  checkText,
  exportText,
  listAllRecords,
  listPortableRecords,
  restoreText,
} from '../../support/backup';
import { addNumberedMemories, COURSE_NOTE, DENTIST_NOTE } from '../../support/backupHousehold';
import { buildItem } from '../../support/builders';
import { startTestApp } from '../../support/testApp';
import { waitUntil } from '../../support/waitUntil';

let source;
let target;
beforeEach(async () => {
  source = await startTestApp();
  target = await startTestApp();
});

async function transferData(options = {}) {
  return restoreText(target, await exportText(source), options);
}

test('export, delete all and restore bring every memory and its notifications back', async () => {
  const { items } = await source.addOrganisedMemory(DENTIST_NOTE);
  await source.addOrganisedMemory(COURSE_NOTE);
  await source.services.items.setItemDone(items[0], true);
  const expectedNotifications = await source.listArmedNotifications();
  const expectedRecords = await listPortableRecords(source);
  const text = await exportText(source);

  await source.services.deletion.deleteAllData();
  await restoreText(source, text);

  expect(await listPortableRecords(source)).toEqual(expectedRecords);
  expect(await source.listArmedNotifications()).toEqual(expectedNotifications);
});

test('a restore in the middle of a course schedules the remaining doses', async () => {
  await source.addOrganisedMemory(COURSE_NOTE);
  target.device.clock.advanceTo('2027-01-13T12:00:00.000Z');

  await transferData();

  expect((await target.listArmedNotifications()).map(({ fireAt }) => fireAt)).toEqual([
    '2027-01-13T14:00:00.000Z',
    '2027-01-13T20:00:00.000Z',
    '2027-01-14T08:00:00.000Z',
  ]);
});

test('the preview counts the rows and lists only the reminders that will still ring', async () => {
  await source.addOrganisedMemory(DENTIST_NOTE);
  await source.addOrganisedMemory(COURSE_NOTE);
  target.device.clock.advanceTo('2027-01-13T12:00:00.000Z');

  const { preview } = await checkText(target, await exportText(source));

  expect(preview).toMatchObject({
    memoryCount: 2,
    itemCount: 1,
    reminderCount: 2,
    addedCount: 2,
    upcomingReminderCount: 1,
    soonestReminders: [{ label: 'Amoxicillin', fireAt: '2027-01-13T14:00:00.000Z' }],
  });
  expect(await listAllRecords(target)).toEqual([]);
});

describe('a memory that is on both phones', () => {
  let record;
  beforeEach(async () => {
    record = await source.addOrganisedMemory(DENTIST_NOTE);
    await transferData();
  });

  async function addItemLater(app, minuteCount, text) {
    app.device.clock.advanceBy(minuteCount * MINUTE_MS);
    await app.services.items.addItem(record.memory.id, buildItem(text));
  }

  async function listItemTexts() {
    return (await target.getRecord(record.memory.id)).items.map((item) => item.text);
  }

  test('is not duplicated by a second restore', async () => {
    expect(await transferData()).toEqual({ addedCount: 0, replacedCount: 0, keptCount: 1 });
    expect(await listAllRecords(target)).toHaveLength(1);
  });

  test('is replaced whole by a newer copy in the file', async () => {
    await addItemLater(target, 1, 'From the phone');
    await addItemLater(source, 2, 'From the file');

    expect(await transferData()).toMatchObject({ replacedCount: 1 });
    expect(await listItemTexts()).toEqual(['Find the referral letter', 'From the file']);
  });

  test('stays whole when the phone has the newer copy', async () => {
    await addItemLater(source, 1, 'From the file');
    await addItemLater(target, 2, 'From the phone');

    await transferData();

    expect(await listItemTexts()).toEqual(['Find the referral letter', 'From the phone']);
  });

  test('does not become the newer copy because its reminder rang', async () => {
    await addItemLater(source, 1, 'From the file');
    target.device.clock.advanceTo('2027-01-13T12:00:00.000Z');
    await target.services.notifications.reconcileSchedule();

    await transferData();

    expect(await listItemTexts()).toContain('From the file');
  });

  test('stops ringing when the newer copy has no reminder', async () => {
    source.device.clock.advanceBy(MINUTE_MS);
    await source.services.reminders.deleteReminder(record.reminders[0]);

    await transferData();

    expect(await target.listArmedNotifications()).toEqual([]);
  });
});

test('a memory that is only on the phone stays', async () => {
  await source.saveThought('from the file');
  await target.saveThought('from the phone');

  await transferData();

  expect(await listAllRecords(target)).toHaveLength(2);
});

test('a restored pending memory has no job', async () => {
  const memoryId = await source.saveThought('buy milk');

  await transferData();

  const { memory } = await target.getRecord(memoryId);
  const jobs = await target.services.database.read((connection) =>
    connection.select().from(aiJobs),
  );
  expect(memory).toMatchObject({ aiStatus: 'off', isSentOnRequestOnly: true });
  expect(jobs).toEqual([]);
});

test('a memory that was captured with AI off is still withheld after a restore', async () => {
  await source.services.settings.updateSettings({ aiEnabled: false });
  const memoryId = await source.saveThought('test results');

  await transferData();

  expect((await target.getRecord(memoryId)).memory.hasAiConsent).toBe(false);
});

test('restoring a future reminder asks for the notification permission', async () => {
  await source.addOrganisedMemory(DENTIST_NOTE);
  const { notificationDriver } = target.device;
  notificationDriver.setPermission('undetermined');

  await transferData();

  await waitUntil(() => notificationDriver.state.permission !== 'undetermined');
  expect(await target.listArmedNotifications()).toHaveLength(1);
});

describe('a restore of several chunks', () => {
  beforeEach(() => addNumberedMemories(source, 200));

  test('reports increasing progress up to 1', async () => {
    const fractions = [];

    await transferData({ onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.length).toBeGreaterThan(1);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });

  test('changes nothing when it is cancelled midway', async () => {
    const controller = new AbortController();

    const result = transferData({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(await listAllRecords(target)).toEqual([]);
  });

  test('changes nothing when the disk is full', async () => {
    target.device.databaseFile.setDiskFull(true);

    await expect(transferData()).rejects.toMatchObject({ code: 'diskFull' });

    expect(await listAllRecords(target)).toEqual([]);
  });
});
