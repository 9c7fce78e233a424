import { yieldToEventLoop } from '../../../src/utils/async';
import {
  buildChoreNote,
  buildRepeat,
  COURSE_NOTE,
  PLUMBER_NOTE,
} from '../../support/reminderBuilders';
import { startTestApp } from '../../support/testApp';
import { addScheduledMemory, deliverUntil, settleSchedule } from './notificationActions';

let app;
let driver;
beforeEach(async () => {
  app = await startTestApp();
  driver = app.device.notificationDriver;
});
afterEach(() => app.kill());

async function addReminderToThought(text, fields = {}) {
  const memoryId = await app.saveThought(text);
  const defaults = {
    label: text,
    fireAt: '2027-01-12T15:00:00.000Z',
    repeat: null,
    itemId: null,
    advanceNotices: [],
  };
  await app.services.reminders.addReminder(memoryId, { ...defaults, ...fields });
}

function pressButton(action, request) {
  return app.services.notificationResponses.applyButton({ action, request });
}

test('an event warns on the evening before, an hour before and at its time', async () => {
  await addReminderToThought('School play', { advanceNotices: ['hourBefore', 'eveningBefore'] });

  expect(await app.listArmedNotifications()).toMatchObject([
    { fireAt: '2027-01-11T19:00:00.000Z', body: 'Tomorrow at 15:00' },
    { fireAt: '2027-01-12T14:00:00.000Z', body: 'In an hour, at 15:00' },
    { fireAt: '2027-01-12T15:00:00.000Z', title: 'School play' },
  ]);
});

test('snoozing an event that is not due keeps its advance notices', async () => {
  const { reminders } = app.services;
  await addReminderToThought('School play', { advanceNotices: ['hourBefore', 'eveningBefore'] });
  const { occurrences } = await reminders.getAgenda('2027-01-12', 1);

  await reminders.snoozeOccurrence(occurrences[0]);

  expect(await app.listArmedNotifications()).toMatchObject([
    { fireAt: '2027-01-11T19:00:00.000Z', body: 'Tomorrow at 15:00' },
    { fireAt: '2027-01-12T14:00:00.000Z', body: 'In an hour, at 15:00' },
    { fireAt: '2027-01-12T15:10:00.000Z', title: 'School play' },
  ]);
});

test('an invalid repeat is refused and changes nothing', async () => {
  const repeat = buildRepeat('FREQ=MONTHLY;BYDAY=6MO');

  await expect(addReminderToThought('Rent', { repeat })).rejects.toMatchObject({
    code: 'invalidRepeat',
  });

  expect(await app.services.reminders.hasScheduledReminder()).toBe(false);
});

test('Done, pressed twice, completes the item and records one dose', async () => {
  const { memory } = await addScheduledMemory(app, COURSE_NOTE);
  const [request] = deliverUntil(app, '01-07T14:00');

  await Promise.all([pressButton('done', request), pressButton('done', request)]);

  expect(await app.getRecord(memory.id)).toMatchObject({
    items: [{ done: true }],
    log: [{ action: 'done' }],
  });
  expect(await app.listArmedNotifications()).toHaveLength(20);
});

test('Snooze, pressed twice, fires once after the snooze length', async () => {
  await app.services.settings.updateSettings({ snoozeMinutes: 30 });
  await addScheduledMemory(app, PLUMBER_NOTE);
  const [request] = deliverUntil(app, '01-07T15:02');

  await pressButton('snooze', request);
  await pressButton('snooze', request);

  expect(await app.listArmedNotifications()).toMatchObject([
    { fireAt: '2027-01-07T15:32:00.000Z' },
  ]);
});

test('an unanswered reminder is missed, and in the tray, until it is dismissed', async () => {
  const { reminders } = app.services;
  await addScheduledMemory(app, PLUMBER_NOTE);
  deliverUntil(app, '01-09T08:00');
  await settleSchedule(app);
  const missed = await reminders.listMissedOccurrences();
  expect([missed.length, driver.state.presented.length]).toEqual([1, 1]);

  await reminders.skipOccurrences(missed);
  await settleSchedule(app);

  expect(await reminders.listMissedOccurrences()).toEqual([]);
  expect(driver.state.presented).toEqual([]);
});

test.each([
  ['a medical memory', () => app.addOrganisedMemory(COURSE_NOTE)],
  ['an unsorted medicine', () => addReminderToThought('amoxicillin 3 times a day')],
  ['an unsorted appointment', () => addReminderToThought('dentist Tuesday 4pm')],
  [
    'an appointment in another category',
    () => app.addOrganisedMemory(buildChoreNote('Dentist', '2027-01-08')),
  ],
  [
    'a medicine in Italian',
    () => app.addOrganisedMemory(buildChoreNote('Dare lo sciroppo a Leo', '2027-01-08')),
  ],
  [
    'a medicine in another category',
    () => app.addOrganisedMemory(buildChoreNote('Give Leo amoxicillin', '2027-01-08')),
  ],
])('the wording of %s stays off the lock screen', async (_, addMemory) => {
  await addMemory();

  const [notification] = await app.listArmedNotifications();

  expect(notification).toMatchObject({
    title: 'You have a reminder',
    body: 'Open Homewren to see it.',
  });
});

async function getNotificationTitle(label, category) {
  await app.addOrganisedMemory({ ...buildChoreNote(label, '2027-01-08T09:00'), category });
  return (await app.listArmedNotifications())[0].title;
}

test.each([
  ['Psychiatrist for Maya', 'shopping'],
  ['HIV test results', 'tasks'],
  ['IVF scan', 'tasks'],
  ['Chemo', 'tasks'],
  ['HIV test', 'tasks'],
  ['Buy a pregnancy test', 'shopping'],
  ['Pay the psychiatrist', 'tasks'],
  ['Pay the IVF invoice', 'tasks'],
  ['Buy a hat for after chemo', 'shopping'],
  ['Give Leo the tablet', 'tasks'],
  ['Take the tablets', 'tasks'],
])('"%s" in the category %s stays off the lock screen', async (label, category) => {
  expect(await getNotificationTitle(label, category)).toBe('You have a reminder');
});

test.each([
  'Put the bins out',
  'Oven off',
  'Pay rent',
  'Charge the tablet',
  'Pay April rent',
  'Buy dishwasher tablets',
  'Call the tree surgeon',
])('"%s" is readable on the lock screen', async (label) => {
  expect(await getNotificationTitle(label, 'tasks')).toBe(label);
});

test('medical details are shown once the user asks for them', async () => {
  await addScheduledMemory(app, COURSE_NOTE);

  await app.services.settings.updateSettings({ areMedicalDetailsShown: true });

  expect((await app.listArmedNotifications())[7]).toMatchObject({
    title: 'Amoxicillin',
    body: 'Dose 8 of 21',
  });
});

test('a change of language rewrites the notifications and their buttons', async () => {
  await addScheduledMemory(app, COURSE_NOTE);
  const configure = jest.spyOn(driver, 'configure');

  await app.services.settings.updateSettings({ language: 'it' });

  expect((await app.listArmedNotifications())[0].title).toBe('Hai un promemoria');
  expect(configure).toHaveBeenCalledWith(expect.objectContaining({ doneButton: 'Fatto' }));
});

test('the test reminder survives reconciling', async () => {
  await app.services.notifications.sendTestReminder();

  expect(await app.listArmedNotifications()).toMatchObject([{ title: 'Test reminder' }]);
});

test('the briefing notification follows its setting', async () => {
  await app.services.settings.updateSettings({ isFirstRunComplete: true, briefingTime: '08:15' });
  await settleSchedule(app);
  expect(driver.listArmedEntries()).toMatchObject([
    { request: { trigger: { type: 'daily', time: '08:15' } } },
  ]);

  await app.services.settings.updateSettings({ briefingTime: null });
  await settleSchedule(app);

  expect(driver.listArmedEntries()).toEqual([]);
});

test('a stopped runtime no longer reconciles', async () => {
  await addScheduledMemory(app, COURSE_NOTE);
  await app.kill();
  const read = jest.spyOn(app.services.database, 'read');

  deliverUntil(app, '01-09T08:00');
  app.device.lifecycle.enterForeground();
  await yieldToEventLoop();

  expect(read).not.toHaveBeenCalled();
});
