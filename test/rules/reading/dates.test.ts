import { listFireTimes, readEnglishNote } from './support';

describe('days', () => {
  test.each([
    ['vet tomorrow', '2027-01-08'],
    ['vet tmrw', '2027-01-08'],
    ['vet the day after tomorrow', '2027-01-09'],
    ['vet on Tuesday', '2027-01-12'],
    ['vet on Thursday', '2027-01-14'],
    ['vet next Friday', '2027-01-15'],
    ['vet a week on Saturday', '2027-01-16'],
    ['vet in a fortnight', '2027-01-21'],
    ['vet on the 3rd', '2027-02-03'],
    ['vet on the twenty second of March', '2027-03-22'],
    ['vet April 18', '2027-04-18'],
    ['vet 2027-02-03', '2027-02-03'],
    ['vet 29 February', '2028-02-29'],
    ['pay the vet by the end of the month', '2027-01-31'],
    ['pay the vet two days before the 20th', '2027-01-18'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(listFireTimes(text)).toEqual([expected]);
  });

  test.each([
    ['en-GB', '2027-08-04'],
    ['en-US', '2027-04-08'],
    ['it-IT', '2027-08-04'],
  ])('orders day and month as %s does', (languageTag, expected) => {
    expect(listFireTimes('vet on 4/8', { languageTag })).toEqual([expected]);
  });

  test('reads the only possible order in any region', () => {
    expect(listFireTimes('vet on 25/3', { languageTag: 'en-US' })).toEqual(['2027-03-25']);
  });
});

describe('clock times', () => {
  test.each([
    ['vet Monday at 3', '15:00'],
    ['vet Monday at 9', '09:00'],
    ['vet Monday at half past three', '15:30'],
    ['vet Monday half ten', '10:30'],
    ['vet Monday at quarter to one', '12:45'],
    ['vet Monday at nine forty five', '09:45'],
    ['vet Monday 4.10', '16:10'],
    ['vet Monday 2-4pm', '14:00'],
    ['vet at 9 a.m. on Monday', '09:00'],
    ['vet Monday at noon', '12:00'],
    ['dinner Monday at 8', '20:00'],
    ['set an alarm for 6 on Monday', '06:00'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(listFireTimes(text)).toEqual([`2027-01-11T${expected}`]);
  });

  test('moves a time that has passed today to tomorrow', () => {
    expect(listFireTimes('ring the school at 8am')).toEqual(['2027-01-08T08:00']);
  });

  test.each([
    ['oven off in 20 minutes', 'PT20M'],
    ['oven off in half an hour', 'PT30M'],
    ['oven off in an hour and a half', 'PT90M'],
  ])('reads "%s" as the duration %s', (text, expected) => {
    expect(listFireTimes(text)).toEqual([expected]);
  });

  test('marks the time of a part of the day as assumed', () => {
    expect(readEnglishNote('ring Jo tomorrow evening').reminders).toMatchObject([
      { fireAt: '2027-01-08T19:00', isTimeAssumed: true, isClear: true },
    ]);
  });

  test('keeps "tonight" on the same day after its default time', () => {
    expect(listFireTimes('lock the shed tonight', { now: '2027-01-07T21:00' })).toEqual([
      '2027-01-07T19:00',
    ]);
  });

  test('joins a day and a time from two sentences', () => {
    expect(listFireTimes('The fair is on Saturday. It starts at 2.')).toEqual(['2027-01-09T14:00']);
  });
});

test.each([
  ['vet Tuesday at 4, no wait, Wednesday', '2027-01-13T16:00'],
  ['vet Tuesday at 4 sorry 5', '2027-01-12T17:00'],
  ['vet Tuesday at 4 with Rex no wait Wednesday', '2027-01-13T16:00'],
  ['vet not Tuesday, Wednesday', '2027-01-13'],
  ['oven off in 20 minutes no make it 30', 'PT30M'],
])('follows the correction in "%s"', (text, expected) => {
  expect(listFireTimes(text)).toEqual([expected]);
});

test.each([
  'ring Jo next week',
  'paint the shed in spring',
  'ring Jo Monday or Tuesday',
  'ring Jo at 3pm EST',
])('leaves "%s" for the user to confirm', (text) => {
  expect(readEnglishNote(text).reminders).toMatchObject([{ isClear: false }]);
});

test.each([
  'changed the filter on Saturday',
  'we may need sun cream',
  'we sat in the sun all afternoon',
  'the sofa came on 3 March 2024',
  'June has a ladder we can borrow',
  'the shelf is 3/4 inch thick',
  'Ola got 8/10 in the test',
  'Pat lives at 14 Mill Lane',
  'the best deals are on Black Friday',
  'the pool is shut on Mondays',
  'lovely weather today',
  'vet on 31 April',
  'read https://example.com/2027-03-01/news',
])('sets no reminder for "%s"', (text) => {
  expect(listFireTimes(text)).toEqual([]);
});

test.each([
  ['inspection on the 19th between 12 and 4', '2027-01-19T12:00'],
  ['dentist moved from tuesday to friday 3pm', '2027-01-08T15:00'],
  ['dentist moved to friday 3pm from tuesday', '2027-01-08T15:00'],
])('"%s" has one time', (text, expected) => {
  expect(listFireTimes(text)).toEqual([expected]);
});
