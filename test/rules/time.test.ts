import { createDateFormatter } from '../../src/rules/time/dateFormatter';
import { resolveProposedTime } from '../../src/rules/time/proposedTime';
import { getDateRange, toInstant, toLocalDateTime } from '../../src/rules/time/zones';

describe('zone conversion', () => {
  test('an instant converts to the local time of the given zone', () => {
    expect(toLocalDateTime('2027-01-07T23:30:00.000Z', 'Asia/Kolkata')).toBe('2027-01-08T05:00');
  });

  test.each([
    ['Europe/London', '2027-03-28T01:30', '2027-03-28T01:30:00.000Z'],
    ['Australia/Sydney', '2027-10-03T02:30', '2027-10-02T16:30:00.000Z'],
  ])('a skipped local time in %s moves forward', (timeZone, localTime, expected) => {
    expect(toInstant(localTime, timeZone)).toBe(expected);
  });

  test.each([
    ['Europe/London', '2027-10-31T01:30', '2027-10-31T00:30:00.000Z'],
    ['Australia/Sydney', '2027-04-04T02:30', '2027-04-03T15:30:00.000Z'],
  ])('a repeated local time in %s is its first instance', (timeZone, localTime, expected) => {
    expect(toInstant(localTime, timeZone)).toBe(expected);
  });

  test('the day of the spring clock change is 23 hours long', () => {
    expect(getDateRange('2027-03-28', '2027-03-28', 'Europe/London')).toEqual({
      start: '2027-03-28T00:00:00.000Z',
      end: '2027-03-28T23:00:00.000Z',
    });
  });
});

describe('resolveProposedTime', () => {
  const capture = {
    createdAt: '2027-01-07T15:00:30.000Z',
    capturedLocalTime: '2027-01-07T10:00',
    capturedTimeZone: 'America/New_York',
  };

  test.each([
    ['a local time is in the zone of capture', '2027-01-12T15:00', '2027-01-12T20:00:00.000Z'],
    ['a duration counts from the capture', 'PT20M', '2027-01-07T15:20:30.000Z'],
    ['a bare date is 09:00', '2027-01-12', '2027-01-12T14:00:00.000Z'],
    ['a bare date after 09:00 that day is an hour later', '2027-01-07', '2027-01-07T16:00:30.000Z'],
    ['a stated time that has passed stays past', '2027-01-07T09:00', '2027-01-07T14:00:00.000Z'],
    ['an offset is respected', '2027-01-12T15:00:00+01:00', '2027-01-12T14:00:00.000Z'],
  ])('%s', (_name, fireAt, expected) => {
    expect(resolveProposedTime({ fireAt, isTimeAssumed: false }, capture)).toBe(expected);
  });

  test('a repeat keeps its default time when that has passed', () => {
    const repeat = { rule: 'FREQ=WEEKLY', timesOfDay: [], fromCompletion: false };

    expect(resolveProposedTime({ fireAt: '2027-01-07', repeat }, capture)).toBe(
      '2027-01-07T14:00:00.000Z',
    );
  });

  test.each(['2027-02-30', '2027-02-30T10:00', '2027-01-12T25:00', 'Tuesday', '', 'P99999Y'])(
    '%j is impossible',
    (fireAt) => {
      expect(resolveProposedTime({ fireAt, isTimeAssumed: false }, capture)).toBeNull();
    },
  );
});

describe('createDateFormatter', () => {
  const options = {
    languageTag: 'en-GB',
    uses24HourClock: true,
    timeZone: 'Europe/London',
    today: '2027-01-07',
    dayNames: { yesterday: 'Yesterday', today: 'Today', tomorrow: 'Tomorrow' },
  };

  test.each([
    ['2027-01-08', 'Tomorrow'],
    ['2027-01-13', 'Wed'],
    ['2027-01-14', '14 Jan'],
    ['2028-01-14', '14 Jan 2028'],
  ])('%s reads as %s', (date, expected) => {
    expect(createDateFormatter(options).formatRelativeDate(date)).toBe(expected);
  });

  test('a device with a 12-hour clock gets 12-hour times', () => {
    const dates = createDateFormatter({ ...options, languageTag: 'en-US', uses24HourClock: false });

    expect(dates.formatLocalTime('15:00')).toMatch(/^3:00\sPM$/);
  });
});
