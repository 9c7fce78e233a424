import { readEnglishNote } from './support';

const REPEATS = [
  ['choir every Tuesday at 7pm', '2027-01-12T19:00', 'FREQ=WEEKLY;BYDAY=TU'],
  ['judo Mondays and Fridays at 5', '2027-01-08T17:00', 'FREQ=WEEKLY;BYDAY=MO,FR'],
  ['bus every weekday at 8:10', '2027-01-08T08:10', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
  ['recycling every other Monday', '2027-01-11', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO'],
  ['recycling fortnightly from this Thursday', '2027-01-21', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TH'],
  ['pay the rent monthly on the 30th', '2027-01-30', 'FREQ=MONTHLY'],
  ['read the meter on the last day of every month', '2027-01-31', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
  ['quiz on the second Friday of the month', '2027-01-08', 'FREQ=MONTHLY;BYDAY=2FR'],
  ["Ola's birthday is 12 March", '2027-03-12', 'FREQ=YEARLY'],
  ['eye drops every 8 hours for 2 days', 'PT480M', 'FREQ=HOURLY;INTERVAL=8;COUNT=6'],
  ['eye drops every 4 hours from 8am', '2027-01-07T12:00', 'FREQ=HOURLY;INTERVAL=4'],
  ['eye drops at 8am and 8pm for 5 days', '2027-01-07T20:00', 'FREQ=DAILY;COUNT=10'],
  ['feed the hens daily at 5pm until 20 January', '2027-01-07T17:00', 'FREQ=DAILY;UNTIL=20270120'],
];

test.each(REPEATS)('reads "%s" as one repeat', (text, fireAt, rule) => {
  expect(readEnglishNote(text).reminders).toMatchObject([{ fireAt, repeat: { rule } }]);
});

test('starts a course of 21 doses with the next one', () => {
  const reading = readEnglishNote('antibiotics 3 times a day for 7 days', {
    now: '2027-01-07T16:00',
  });
  expect(reading.reminders).toMatchObject([
    {
      fireAt: '2027-01-07T20:00',
      repeat: { rule: 'FREQ=DAILY;COUNT=21', timesOfDay: ['08:00', '14:00', '20:00'] },
    },
  ]);
});

test('leaves optional doses for the user to confirm', () => {
  expect(readEnglishNote('paracetamol up to 4 times a day').reminders).toMatchObject([
    { isClear: false },
  ]);
});

test('starts a repeat on the 30th on a 30th when February comes first', () => {
  const reading = readEnglishNote('pay the rent monthly on the 30th', { now: '2027-02-10T10:00' });
  expect(reading.reminders).toMatchObject([{ fireAt: '2027-03-30' }]);
});

test('counts from completion', () => {
  expect(
    readEnglishNote('descale the iron three months after I last did it').reminders,
  ).toMatchObject([
    { fireAt: '2027-04-07', repeat: { rule: 'FREQ=MONTHLY;INTERVAL=3', fromCompletion: true } },
  ]);
});

test.each(["Ola's birthday party on 12 March", 'send the monthly report on Friday'])(
  'does not repeat "%s"',
  (text) => {
    expect(readEnglishNote(text).reminders).toMatchObject([{ repeat: null }]);
  },
);
