import {
  completeOccurrence,
  moveOccurrence,
  restoreOccurrence,
  skipOccurrence,
} from '../../../src/rules/reminders/editOccurrences';
import {
  addReminder,
  cancelReminder,
  getReminderFields,
  resumeReminder,
} from '../../../src/rules/reminders/editReminders';
import { findDisplayedOccurrence } from '../../../src/rules/reminders/occurrences';
import { refreshRecord } from '../../../src/rules/reminders/refreshRecord';
import { buildEditContext } from '../../support/builders';
import {
  BINS_NOTE,
  buildChoreNote,
  buildOrganisedRecord,
  buildRepeat,
  COURSE_NOTE,
  PLUMBER_NOTE,
} from '../../support/reminderBuilders';
import { buildContextAt, getReference, listNextTimes, tickItem } from './recordActions';

const FILTER_NOTE = buildChoreNote(
  'Change the filter',
  '2027-01-20T09:00',
  buildRepeat('FREQ=MONTHLY;INTERVAL=3', { fromCompletion: true }),
);
const context = buildEditContext();

test('skipping one occurrence leaves the others', () => {
  const record = buildOrganisedRecord(BINS_NOTE);

  const skipped = skipOccurrence(record, getReference(record, '2027-01-19T19:00'), context);

  expect(listNextTimes(skipped, 2)).toEqual(['01-12T19:00', '01-26T19:00']);
});

test('a skipped occurrence can be brought back', () => {
  const record = buildOrganisedRecord(BINS_NOTE);
  const reference = getReference(record, '2027-01-12T19:00');

  const restored = restoreOccurrence(
    skipOccurrence(record, reference, context),
    reference,
    context,
  );

  expect(listNextTimes(restored, 1)).toEqual(['01-12T19:00']);
});

test('one occurrence can move past the following one', () => {
  const record = buildOrganisedRecord(BINS_NOTE);
  const reference = getReference(record, '2027-01-12T19:00');

  const moved = moveOccurrence(record, reference, '2027-01-20T08:00:00.000Z', context);

  expect(listNextTimes(moved, 3)).toEqual(['01-19T19:00', '01-20T08:00', '01-26T19:00']);
});

test('a manual change makes the user the author and keeps the proposed time', () => {
  const record = buildOrganisedRecord(PLUMBER_NOTE);
  const proposedAt = '2027-01-07T15:00:00.000Z';

  const moved = moveOccurrence(
    record,
    getReference(record, proposedAt),
    '2027-01-08T09:00:00.000Z',
    context,
  );

  expect(moved.reminders).toMatchObject([
    { origin: 'user', proposedAt, fireAt: '2027-01-08T09:00:00.000Z' },
  ]);
});

test('a cancelled repeat has no occurrences until it is resumed', () => {
  const record = buildOrganisedRecord(BINS_NOTE);
  const { id } = record.reminders[0];

  const cancelled = cancelReminder(record, id);

  expect(listNextTimes(cancelled, 1)).toEqual([]);
  expect(listNextTimes(resumeReminder(cancelled, id, context), 1)).toEqual(['01-12T19:00']);
});

test.each([
  ['a one-off reminder', PLUMBER_NOTE, '01-07T11:00', []],
  ['only the next occurrence', BINS_NOTE, '01-12T17:00', ['01-19T19:00']],
  ['the missed occurrence and not the next', BINS_NOTE, '01-13T07:00', ['01-19T19:00']],
  ['today’s occurrence when last week’s was missed', BINS_NOTE, '01-19T17:00', ['01-26T19:00']],
  ['a late dose and not the next one', COURSE_NOTE, '01-07T16:30', ['01-07T20:00']],
  [
    'the next dose when it is nearer than the missed one',
    COURSE_NOTE,
    '01-08T13:54',
    ['01-08T20:00'],
  ],
  ['the wait since completion, which restarts', FILTER_NOTE, '01-31T12:00', ['04-30T08:00']],
])('a tick answers %s', (_, note, time, expectedNextTimes) => {
  const editContext = buildContextAt(time);

  const ticked = tickItem(buildOrganisedRecord(note), editContext);

  expect(listNextTimes(ticked, 1, editContext)).toEqual(expectedNextTimes);
  expect(ticked.reminders[0].missedAt).toBeNull();
});

test.each([PLUMBER_NOTE, BINS_NOTE, FILTER_NOTE])('unticking "$title" reverts the tick', (note) => {
  const record = buildOrganisedRecord(note);

  const reopened = tickItem(tickItem(record, context), context, false);

  expect(listNextTimes(reopened, 2)).toEqual(listNextTimes(record, 2));
  expect(reopened.log).toEqual([]);
});

test('a tick answers only one of two repeats that share an item', () => {
  const record = buildOrganisedRecord(
    buildChoreNote('Tablet', '2027-01-07T12:00', buildRepeat('FREQ=DAILY')),
  );
  const fields = getReminderFields(record.reminders[0], context.timeZone);
  const withEvening = addReminder(
    record,
    { ...fields, fireAt: '2027-01-07T20:00:00.000Z' },
    context,
  );

  const { reminders } = tickItem(withEvening, context);

  expect(reminders.map(({ fireAt }) => fireAt.slice(5, 16))).toEqual([
    '01-08T12:00',
    '01-07T20:00',
  ]);
});

test.each([
  [BINS_NOTE, '01-12T19:05', '01-18T23:59', '01-19T00:00'],
  [COURSE_NOTE, '01-07T14:05', '01-07T19:59', '01-07T20:00'],
])(
  'a ticked item reopens for its next occurrence (%#)',
  (note, tickTime, lastDoneTime, reopeningTime) => {
    const ticked = tickItem(buildOrganisedRecord(note), buildContextAt(tickTime));

    expect(refreshRecord(ticked, buildContextAt(lastDoneTime)).items[0].done).toBe(true);
    expect(refreshRecord(ticked, buildContextAt(reopeningTime)).items[0].done).toBe(false);
  },
);

test('the overrides of a long-running repeat stay bounded', () => {
  let record = buildOrganisedRecord(BINS_NOTE);

  for (let weekIndex = 0; weekIndex < 100; weekIndex += 1) {
    const editContext = buildEditContext({ now: record.reminders[0].fireAt });
    const { key } = findDisplayedOccurrence(record.reminders[0], editContext);
    record = completeOccurrence(record, getReference(record, key), editContext);
  }

  expect(record.log).toHaveLength(100);
  expect(record.reminders[0].overrides.length).toBeLessThan(50);
});
