import {
  BINS_NOTE,
  buildChoreNote,
  COURSE_NOTE,
  PLUMBER_NOTE,
} from '../../support/reminderBuilders';
import { waitUntil } from '../../support/waitUntil';
import { startTestApp } from '../../support/testApp';
import { addScheduledMemory, deliverUntil, settleSchedule } from './notificationActions';

let app;
let driver;
beforeEach(async () => {
  app = await startTestApp();
  driver = app.device.notificationDriver;
});
afterEach(() => app.kill());

test('a scheduled reminder stores the id of its notification', async () => {
  const { memory } = await addScheduledMemory(app, PLUMBER_NOTE);

  const [{ id }] = await app.listArmedNotifications();

  expect((await app.getRecord(memory.id)).reminders).toMatchObject([{ notificationId: id }]);
});

test('the timer marks a reminder as fired and missed without editing its memory', async () => {
  const { memory } = await addScheduledMemory(app, PLUMBER_NOTE);

  deliverUntil(app, '01-07T15:00');
  await waitUntil(async () => (await app.getRecord(memory.id)).reminders[0].state === 'fired');

  expect(await app.getRecord(memory.id)).toMatchObject({
    memory,
    reminders: [{ missedAt: '2027-01-07T15:00:00.000Z', notificationId: null }],
  });
});

test('the timer reopens the item of a repeating chore', async () => {
  const { memory, items } = await addScheduledMemory(app, BINS_NOTE);
  await app.services.items.setItemDone(items[0], true);
  await settleSchedule(app);

  deliverUntil(app, '01-19T00:00');
  await waitUntil(async () => !(await app.getRecord(memory.id)).items[0].done);

  expect((await app.getRecord(memory.id)).log).toMatchObject([{ action: 'done' }]);
});

test('relaunching three times after an alert gives one alert a dose', async () => {
  await addScheduledMemory(app, COURSE_NOTE);
  const delivered = deliverUntil(app, '01-07T14:00');

  for (let launchCount = 0; launchCount < 3; launchCount += 1) {
    await app.restart();
    await settleSchedule(app);
  }
  delivered.push(...deliverUntil(app, '02-01T00:00'));

  expect(delivered).toHaveLength(21);
  expect(new Set(delivered.map(({ id }) => id)).size).toBe(21);
});

test('with three courses, the bins and the briefing, the soonest fire and the rest follow', async () => {
  await app.services.settings.updateSettings({ isFirstRunComplete: true });
  for (const note of [COURSE_NOTE, COURSE_NOTE, COURSE_NOTE, BINS_NOTE]) {
    await addScheduledMemory(app, note);
  }
  expect(driver.listArmedEntries()).toHaveLength(62);
  expect(driver.listArmedEntries().at(-1).request.payload).toEqual({ type: 'notice' });

  const delivered = deliverUntil(app, '01-10T00:00');
  await settleSchedule(app);
  delivered.push(...deliverUntil(app, '01-16T00:00'));

  expect(delivered.filter(({ payload }) => 'memoryId' in payload)).toHaveLength(3 * 21 + 1);
});

test('promise 8: the alarms that a force-stop erased are armed again at launch', async () => {
  await addScheduledMemory(app, COURSE_NOTE);
  driver.simulateForceStop();

  await app.restart();

  expect(await app.listArmedNotifications()).toHaveLength(21);
});

test('promise 8: a request that fails affects no other, and the next run schedules it', async () => {
  await addScheduledMemory(app, COURSE_NOTE);
  const { schedule } = driver;
  const failingId = driver.listArmedEntries()[1].request.id;
  driver.schedule = (request) =>
    request.id === failingId ? Promise.reject(new Error('Refused')) : schedule(request);
  driver.simulateForceStop();
  await app.restart();
  expect(await app.listArmedNotifications()).toHaveLength(20);

  driver.schedule = schedule;

  expect(await app.listArmedNotifications()).toHaveLength(21);
});

test('an alarm that is running late is not cancelled', async () => {
  await addScheduledMemory(app, PLUMBER_NOTE);

  app.device.clock.advanceTo('2027-01-07T15:20:00.000Z');

  expect(await app.listArmedNotifications()).toMatchObject([{ title: 'Call the plumber' }]);
});

test.each([
  ['returning to the foreground', () => app.device.lifecycle.enterForeground()],
  ['granting the permission', () => app.services.notifications.requestPermission()],
])('%s schedules every request anew', async (_, trigger) => {
  await addScheduledMemory(app, COURSE_NOTE);
  const schedule = jest.spyOn(driver, 'schedule');

  await trigger();
  await settleSchedule(app);

  expect(schedule).toHaveBeenCalledTimes(21);
});

test('with nothing to change, reconciling neither writes nor schedules', async () => {
  await addScheduledMemory(app, BINS_NOTE);
  const schedule = jest.spyOn(driver, 'schedule');
  const handleCommit = jest.fn();
  app.services.database.subscribeToCommits(handleCommit);

  await settleSchedule(app);

  expect(schedule).not.toHaveBeenCalled();
  expect(handleCommit).not.toHaveBeenCalled();
});

test('reconciling scans no table that grows with the memories', async () => {
  await addScheduledMemory(app, BINS_NOTE);
  const statements = [];
  app.device.databaseFile.setStatementInterceptor(
    (...statement) => void statements.push(statement),
  );
  app.device.clock.setTimeZone('Europe/Dublin');
  await settleSchedule(app);
  app.device.databaseFile.setStatementInterceptor(null);

  const connection = await app.device.databaseFile.open();
  const plans = await Promise.all(
    statements.map(([sql, parameters]) =>
      connection.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );

  expect(String(plans)).toMatch(/SEARCH reminders/);
  expect(String(plans)).not.toMatch(/SCAN (reminders|memories|items)/);
});

test('the window is refilled while the disk is full', async () => {
  await addScheduledMemory(app, BINS_NOTE);
  app.device.databaseFile.setStatementInterceptor((sql) => {
    if (/^update/i.test(sql)) throw new Error('database or disk is full');
  });

  deliverUntil(app, '02-01T00:00');
  await expect(settleSchedule(app)).rejects.toMatchObject({ code: 'diskFull' });

  expect(driver.listArmedEntries()).toHaveLength(61);
});

test('promise 9: a deleted memory has no notification left when its deletion commits', async () => {
  const { memory } = await addScheduledMemory(app, COURSE_NOTE);
  deliverUntil(app, '01-07T14:00');
  await settleSchedule(app);
  let stateAtCommit;
  app.device.databaseFile.setStatementInterceptor((sql) => {
    if (sql === 'COMMIT') stateAtCommit ??= { ...driver.state };
  });

  await app.services.memories.deleteMemory(memory.id);

  expect(stateAtCommit).toMatchObject({ scheduled: [], presented: [] });
});

test('promise 9: Undo schedules the reminders of a deleted memory again', async () => {
  const { memory } = await addScheduledMemory(app, COURSE_NOTE);
  const undo = await app.services.memories.deleteMemory(memory.id);

  await undo();

  expect(await app.listArmedNotifications()).toHaveLength(21);
});

test('promise 9: a deletion that fails to commit leaves its reminder armed', async () => {
  const { memory } = await addScheduledMemory(app, PLUMBER_NOTE);
  const failCommit = () => Promise.reject(new Error('Commit failed'));

  await expect(
    app.services.notifications.cancelBeforeDeletion(memory.id, failCommit),
  ).rejects.toThrow();
  await waitUntil(() => driver.listArmedEntries().length > 0);

  expect(driver.listArmedEntries()).toHaveLength(1);
});

test('a reminder that is saved in the past is neither scheduled nor missed', async () => {
  await addScheduledMemory(app, buildChoreNote('Changed the filter', '2027-01-02T09:00'));

  expect(await app.listArmedNotifications()).toEqual([]);
  expect(await app.services.reminders.listMissedOccurrences()).toEqual([]);
});

test('an unanswered last dose follows its clock time after a flight west', async () => {
  await addScheduledMemory(app, COURSE_NOTE);
  deliverUntil(app, '01-14T10:00');
  await settleSchedule(app);

  app.device.clock.setTimeZone('America/New_York');

  expect(await app.listArmedNotifications()).toMatchObject([
    { fireAt: '2027-01-14T13:00:00.000Z' },
  ]);
});
