import * as fc from 'fast-check';
import { MINUTE_MS } from '../../../src/constants/durations';
import { completeOccurrence } from '../../../src/rules/reminders/editOccurrences';
import { editReminder, getReminderFields } from '../../../src/rules/reminders/editReminders';
import { findDisplayedOccurrence, listOccurrences } from '../../../src/rules/reminders/occurrences';
import {
  changeTimesOfDay,
  createScheduleForm,
  readSchedule,
} from '../../../src/rules/reminders/scheduleForm';
import { addMilliseconds } from '../../../src/rules/time/calendar';
import { buildEditContext } from '../../support/builders';
import {
  buildChoreNote,
  buildOrganisedRecord,
  buildRepeat,
  COURSE_NOTE,
  COURSE_REPEAT,
} from '../../support/reminderBuilders';
import { buildContextAt, getReference, listNextTimes } from './recordActions';

const YEAR_RANGE = { start: '2027-01-01T00:00:00.000Z', end: '2028-01-01T00:00:00.000Z' };

const findPendingDose = ({ reminders }, context) => findDisplayedOccurrence(reminders[0], context);

function completePendingDose(record, context) {
  const pending = findPendingDose(record, context);
  return pending ? completeOccurrence(record, getReference(record, pending.key), context) : record;
}

function buildCourseWithDoses(doseTimes, note = COURSE_NOTE) {
  return doseTimes.map(buildContextAt).reduce(completePendingDose, buildOrganisedRecord(note));
}

function editSchedule(record, changeForm, context) {
  const [reminder] = record.reminders;
  const fields = getReminderFields(reminder, context.timeZone);
  const form = changeForm(createScheduleForm(fields, context.timeZone));
  const schedule = readSchedule(form, fields, context.timeZone);
  return editReminder(record, reminder.id, { ...fields, ...schedule }, context);
}

/** Each of `timeLists` is the times of day after one change in the editor, separated by spaces. */
function applyTimeLists(form, timeLists, context) {
  return timeLists.reduce(
    (changed, times) => changeTimesOfDay(changed, times.split(' '), context),
    form,
  );
}

function editTimes(record, timeLists, context) {
  return editSchedule(record, (form) => applyTimeLists(form, timeLists, context), context);
}

function summariseDoses({ reminders }, context) {
  const doses = listOccurrences(reminders[0], YEAR_RANGE, context, { includesSkipped: true });
  const given = doses.filter(({ status }) => status === 'done');
  const remaining = doses
    .slice(given.at(-1)?.dose.number ?? 0)
    .filter(({ status }) => status === 'missed' || status === 'upcoming');
  return { count: doses.length, given, remaining };
}

function expectSameDoses(previous, edited) {
  const listNumbers = (doses) => doses.map(({ dose }) => dose.number);
  const lastGivenAt = previous.given.at(-1)?.fireAt ?? '';
  expect(edited.count).toBe(previous.count);
  expect(listNumbers(edited.given)).toEqual(listNumbers(previous.given));
  expect(listNumbers(edited.remaining)).toEqual(
    expect.arrayContaining(listNumbers(previous.remaining)),
  );
  expect(edited.remaining.filter(({ fireAt }) => fireAt <= lastGivenAt)).toEqual([]);
}

test('an hourly course keeps its given doses when its time moves across midnight', () => {
  const note = buildChoreNote(
    'Amoxicillin',
    '2027-01-07T15:00',
    buildRepeat('FREQ=HOURLY;INTERVAL=8;COUNT=15'),
  );
  const record = buildCourseWithDoses(['01-07T15:00', '01-07T23:00', '01-08T07:00'], note);
  const context = buildContextAt('01-08T07:10');

  const edited = editSchedule(record, (form) => ({ ...form, start: '2027-01-07T16:00' }), context);

  expect(findPendingDose(edited, context)).toMatchObject({
    fireAt: '2027-01-08T16:00:00.000Z',
    dose: { number: 4 },
  });
});

test.each([
  [['08:00 16:00 20:00', '08:00 16:00 00:00'], '2027-01-07T16:00'],
  [['08:00 09:00 20:00'], '2027-01-07T14:00'],
])('the times %j keep the start of a new course in the future', (timeLists, expectedStart) => {
  const context = buildEditContext();
  const form = createScheduleForm(
    { fireAt: '2027-01-07T14:00:00.000Z', repeat: COURSE_REPEAT },
    context.timeZone,
  );

  expect(applyTimeLists(form, timeLists, context).start).toBe(expectedStart);
});

test.each([
  ['moved earlier', ['08:00 13:00 20:00']],
  ['moved later', ['08:00 15:00 20:00']],
  ['removed and another is added', ['08:00 20:00', '08:00 15:00 20:00']],
])('a given dose is neither repeated nor added when its time is %s', (_, timeLists) => {
  const context = buildContextAt('01-07T14:05');

  const edited = editTimes(buildCourseWithDoses(['01-07T14:00']), timeLists, context);

  expect(findPendingDose(edited, context)).toMatchObject({
    key: '2027-01-07T20:00',
    dose: { number: 2, count: 21 },
  });
});

test('a given dose still counts when one edit removes its time and a second adds another', () => {
  const context = buildContextAt('01-07T14:05');
  const shortened = editTimes(buildCourseWithDoses(['01-07T14:00']), ['08:00 20:00'], context);

  const edited = editTimes(shortened, ['08:00 15:00 20:00'], context);

  expect(listNextTimes(edited, 99, context)).toHaveLength(20);
});

test('moving a dose that was not given to a time that has passed leaves it missed', () => {
  const context = buildContextAt('01-08T13:30');

  const { reminders } = editTimes(buildCourseWithDoses([]), ['08:00 13:00 20:00'], context);

  expect(reminders[0].missedAt).toBe('2027-01-08T13:00:00.000Z');
});

test('moving a given dose to the evening does not give the day a fourth dose', () => {
  const record = buildCourseWithDoses(['01-07T14:00', '01-07T20:00', '01-08T08:00', '01-08T14:00']);
  const context = buildContextAt('01-08T14:05');

  const edited = editTimes(record, ['08:00 20:00 22:00'], context);

  expect(listNextTimes(edited, 2, context)).toEqual(['01-08T22:00', '01-09T08:00']);
});

test('moving a given dose later does not make the dose before it missed again', () => {
  const context = buildContextAt('01-08T08:05');

  const { reminders } = editTimes(
    buildCourseWithDoses(['01-08T08:00']),
    ['10:00 14:00 20:00'],
    context,
  );

  expect(reminders[0].missedAt).toBeNull();
});

test('no replacement of a time of day loses, invents or repeats a dose', () => {
  const steps = fc.record({
    elapsedMinutes: fc.nat(900),
    isDoseGiven: fc.boolean(),
    timeIndex: fc.nat(2),
    newTime: fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:00`),
    removesFirst: fc.boolean(),
  });

  const property = fc.property(
    fc.array(steps, { minLength: 1, maxLength: 25, size: 'max' }),
    (sequence) => {
      let context = buildEditContext();
      let record = buildCourseWithDoses([]);
      for (const { elapsedMinutes, isDoseGiven, timeIndex, newTime, removesFirst } of sequence) {
        context = { ...context, now: addMilliseconds(context.now, elapsedMinutes * MINUTE_MS) };
        const previous = isDoseGiven ? completePendingDose(record, context) : record;
        const keptTimes = previous.reminders[0].repeat.timesOfDay
          .filter((_, index) => index !== timeIndex)
          .join(' ');
        if (keptTimes.includes(newTime)) continue;

        const timeLists = [...(removesFirst ? [keptTimes] : []), `${keptTimes} ${newTime}`];
        record = editTimes(previous, timeLists, context);

        expectSameDoses(summariseDoses(previous, context), summariseDoses(record, context));
      }
    },
  );

  fc.assert(property, { seed: 20270107, numRuns: 60 });
});
