import { listNextOccurrences } from '../../../src/rules/reminders/occurrences';
import { buildEditContext, TEST_TIME } from '../../support/builders';
import {
  buildChoreNote,
  buildOrganisedRecord,
  buildRepeat,
  COURSE_REPEAT,
} from '../../support/reminderBuilders';

function createRepeatingReminder(start, repeat, time = {}) {
  return buildOrganisedRecord(buildChoreNote('Chore', start, repeat), buildEditContext(time))
    .reminders[0];
}

function listUtcTimes(reminder, count, time = {}) {
  return listNextOccurrences(reminder, count, { ...TEST_TIME, ...time }).map(({ fireAt }) =>
    fireAt.slice(0, 16),
  );
}

test.each([
  ['FREQ=MONTHLY', '2027-01-30', '2027-01-30 2027-02-28 2027-03-30'],
  ['FREQ=MONTHLY', '2027-01-31', '2027-01-31 2027-02-28 2027-03-31'],
  ['FREQ=MONTHLY;BYMONTHDAY=30', '2027-01-08', '2027-01-30 2027-02-28 2027-03-30'],
  ['FREQ=MONTHLY;BYMONTHDAY=15,30', '2027-02-01', '2027-02-15 2027-02-28 2027-03-15'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', '2028-02-01', '2028-02-29 2028-03-31 2028-04-30'],
  ['FREQ=MONTHLY;BYDAY=-1FR', '2027-01-08', '2027-01-29 2027-02-26 2027-03-26'],
  [
    'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
    '2027-01-08',
    '2027-01-29 2027-02-26 2027-03-31',
  ],
  ['FREQ=MONTHLY;INTERVAL=3', '2027-01-31', '2027-01-31 2027-04-30 2027-07-31'],
  ['FREQ=YEARLY', '2028-02-29', '2028-02-29 2029-02-28 2030-02-28'],
  ['FREQ=YEARLY;BYMONTH=3,9', '2027-03-05', '2027-03-05 2027-09-05 2028-03-05'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR', '2027-01-08', '2027-01-08 2027-01-18 2027-01-22'],
  ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', '2027-01-08', '2027-01-08 2027-01-11 2027-01-12'],
  ['FREQ=DAILY;COUNT=2', '2027-01-08', '2027-01-08 2027-01-09'],
  ['FREQ=DAILY;UNTIL=20270109', '2027-01-08', '2027-01-08 2027-01-09'],
  ['FREQ=DAILY;INTERVAL=3', '2017-01-07', '2027-01-09 2027-01-12 2027-01-15'],
  ['FREQ=WEEKLY;INTERVAL=2', '2017-01-03', '2027-01-19 2027-02-02 2027-02-16'],
  ['rrule:freq=weekly; byday=tu;', '2027-01-08', '2027-01-12 2027-01-19 2027-01-26'],
])('%s from %s continues with %s', (rule, startDate, expectedDates) => {
  const reminder = createRepeatingReminder(`${startDate}T12:00`, buildRepeat(rule));

  const dates = listUtcTimes(reminder, 3).map((time) => time.slice(0, 10));

  expect(dates.join(' ')).toBe(expectedDates);
});

test('Tuesdays at 19:00 in London stay at 19:00 across 28 March 2027', () => {
  const reminder = createRepeatingReminder('2027-03-23T19:00', buildRepeat('FREQ=WEEKLY'));

  expect(listUtcTimes(reminder, 2)).toEqual(['2027-03-23T19:00', '2027-03-30T18:00']);
});

test.each([
  ['skipped', 'Europe/London', '2027-03-27T01:30', '03-27T01:30 03-28T01:30 03-29T00:30'],
  ['doubled', 'Europe/London', '2027-10-30T01:30', '10-30T00:30 10-31T00:30 11-01T01:30'],
  ['skipped', 'Australia/Sydney', '2027-10-02T02:30', '10-01T16:30 10-02T16:30 10-03T15:30'],
  ['doubled', 'Australia/Sydney', '2027-04-03T02:30', '04-02T15:30 04-03T15:30 04-04T16:30'],
])('a daily repeat fires once in the %s hour of %s', (_, timeZone, start, expectedTimes) => {
  const reminder = createRepeatingReminder(start, buildRepeat('FREQ=DAILY'), { timeZone });

  const times = listUtcTimes(reminder, 3, { timeZone }).map((time) => time.slice(5));

  expect(times.join(' ')).toBe(expectedTimes);
});

test('daily at 08:00 in London is 08:00 in New York after a flight', () => {
  const reminder = createRepeatingReminder('2027-01-08T08:00', buildRepeat('FREQ=DAILY'));

  expect(listUtcTimes(reminder, 1, { timeZone: 'America/New_York' })).toEqual(['2027-01-08T13:00']);
});

test.each(['Europe/London', 'Asia/Tokyo'])(
  'an hourly repeat keeps elapsed time in %s',
  (timeZone) => {
    const reminder = createRepeatingReminder(
      '2027-03-27T22:00',
      buildRepeat('FREQ=HOURLY;INTERVAL=8'),
    );

    expect(listUtcTimes(reminder, 2, { timeZone })).toEqual([
      '2027-03-27T22:00',
      '2027-03-28T06:00',
    ]);
  },
);

test('3 times a day for 7 days, saved at 16:00, is 21 doses from the next one', () => {
  const time = { ...TEST_TIME, now: '2027-01-07T16:00:00.000Z' };
  const reminder = createRepeatingReminder('2027-01-07T16:00', COURSE_REPEAT, time);

  const doses = listNextOccurrences(reminder, 100, time);

  expect(doses).toHaveLength(21);
  expect(doses[0]).toMatchObject({ key: '2027-01-07T20:00', dose: { number: 1, count: 21 } });
  expect(doses[20]).toMatchObject({ key: '2027-01-14T14:00', dose: { number: 21, count: 21 } });
});
