import { describeStatus } from '../../../src/rules/reminders/describeOccurrence';
import { isEarlyDose } from '../../../src/rules/reminders/history';
import {
  BINS_NOTE,
  buildChoreNote,
  buildRepeat,
  COURSE_NOTE,
} from '../../support/reminderBuilders';
import { startTestApp } from '../../support/testApp';
import { addScheduledMemory, deliverUntil } from './notificationActions';

let app;
beforeEach(async () => {
  app = await startTestApp();
});
afterEach(() => app.kill());

async function listAgenda(date) {
  return (await app.services.reminders.getAgenda(date, 30)).occurrences;
}

function describeStatuses(occurrences) {
  const { i18n, localisation } = app.services;
  const wording = { t: i18n.t, dates: localisation.getDateFormatter() };
  return occurrences.map((listed) => describeStatus(listed, wording));
}

test('a missed dose counts the unanswered doses before it', async () => {
  await addScheduledMemory(app, COURSE_NOTE);
  deliverUntil(app, '01-08T08:30');

  const missed = await app.services.reminders.listMissedOccurrences();

  expect(describeStatuses(missed)).toEqual(['Missed, and 2 earlier']);
});

test('the agenda labels the earlier doses that were not answered', async () => {
  await addScheduledMemory(app, COURSE_NOTE);
  deliverUntil(app, '01-08T08:30');

  expect(describeStatuses(await listAgenda('2027-01-07'))).toEqual([
    'Not marked done',
    'Not marked done',
  ]);
});

test('an occurrence whose answer was pruned is not labelled as unanswered', async () => {
  await addScheduledMemory(
    app,
    buildChoreNote('Stretch', '2027-01-08T00:00', buildRepeat('FREQ=HOURLY;COUNT=48')),
  );
  deliverUntil(app, '01-15T10:00');

  for (const listed of [...(await listAgenda('2027-01-08')), ...(await listAgenda('2027-01-09'))]) {
    await app.services.reminders.completeOccurrence(listed);
  }

  expect(new Set(describeStatuses(await listAgenda('2027-01-08')))).toEqual(
    new Set([null, 'Done']),
  );
});

test.each([
  ['a dose that is hours away', COURSE_NOTE, '2027-01-07', '01-07T10:00', true],
  ['a dose that is nearly due', COURSE_NOTE, '2027-01-07', '01-07T13:30', false],
  ['a chore that is days away', BINS_NOTE, '2027-01-12', '01-07T10:00', false],
])('isEarlyDose classifies %s', async (_, note, date, time, expected) => {
  await addScheduledMemory(app, note);
  const [listed] = await listAgenda(date);

  expect(isEarlyDose(listed, [], `2027-${time}:00.000Z`)).toBe(expected);
});

test('a dose that is nearly due is early directly after another', async () => {
  const { memory } = await addScheduledMemory(app, COURSE_NOTE);
  deliverUntil(app, '01-07T19:50');
  const [missed, next] = await listAgenda('2027-01-07');

  await app.services.reminders.completeOccurrence(missed);

  const { log } = await app.getRecord(memory.id);
  expect(isEarlyDose(next, log, '2027-01-07T19:50:05.000Z')).toBe(true);
});

test('private alerts at the same time have no buttons, and each opens its memory', async () => {
  const records = [
    await addScheduledMemory(app, COURSE_NOTE),
    await addScheduledMemory(app, COURSE_NOTE),
  ];

  const requests = deliverUntil(app, '01-07T14:00');

  expect(requests.map(({ body }) => body).sort()).toEqual([
    '1 of 2 due now. Tap to see which it is.',
    '2 of 2 due now. Tap to see which it is.',
  ]);
  expect(new Set(requests.map(({ payload }) => payload))).toEqual(
    new Set(records.map(({ memory }) => ({ type: 'memory', memoryId: memory.id }))),
  );
});

test('a private alert without buttons still stores its notification id', async () => {
  await addScheduledMemory(app, COURSE_NOTE);
  const { memory } = await addScheduledMemory(app, COURSE_NOTE);

  const [{ id, notificationId }] = (await app.getRecord(memory.id)).reminders;

  expect(notificationId).toBe(`${id}/2027-01-07T14:00`);
});
