import {
  createTimeForm,
  fromPickerTime,
  getFirstDateOfMonth,
  getTimeOfForm,
  listInvalidParts,
  stepTime,
} from '../../src/rules/time/pickerValues';

test.each([true, false])(
  'every hour survives the form when uses24HourClock is %s',
  (uses24HourClock) => {
    const times = Array.from({ length: 24 }, (_, hours) => fromPickerTime({ hours, minutes: 7 }));
    expect(times.map((time) => getTimeOfForm(createTimeForm(time, uses24HourClock)))).toEqual(
      times,
    );
  },
);

test.each([
  ['7', '5', null, []],
  ['24', '00', null, ['hour']],
  ['', '60', null, ['hour', 'minute']],
  ['-1', '1.', null, ['hour', 'minute']],
  ['0', '30', 'am', ['hour']],
  ['13', '30', 'pm', ['hour']],
])(
  'hour "%s", minute "%s" and period %s have the invalid parts %j',
  (hour, minute, period, expected) => {
    expect(listInvalidParts({ hour, minute, period })).toEqual(expected);
  },
);

test.each([
  ['23:30', 'hour', 1, '00:30'],
  ['07:32', 'minute', 1, '07:35'],
  ['07:32', 'minute', -1, '07:30'],
  ['00:00', 'minute', -1, '23:55'],
])('stepping %s by one %s step in direction %d gives %s', (time, part, direction, expected) => {
  expect(stepTime(time, part, direction)).toBe(expected);
});

test('the month after 31 January is February', () => {
  expect(getFirstDateOfMonth('2027-01-31', 1)).toBe('2027-02-01');
});
