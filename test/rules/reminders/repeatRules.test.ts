import { describeRepeat } from '../../../src/rules/reminders/describeRepeat';
import { parseRepeat } from '../../../src/rules/reminders/parseRepeat';
import { formatRepeat } from '../../../src/rules/reminders/repeatPattern';
import { findRepeatError } from '../../../src/rules/reminders/validateRepeat';
import { createI18n, createLocalisationService } from '../../../src/services/localisation';
import { buildRepeat, COURSE_REPEAT } from '../../support/reminderBuilders';
import { createTestDevice } from '../../support/testDevice';

const startLocalTime = '2027-01-12T19:00';

const DESCRIPTIONS = [
  ['Every 8 hours', buildRepeat('FREQ=HOURLY;INTERVAL=8')],
  ['Every day at 08:30 and 20:30', buildRepeat('FREQ=DAILY;BYHOUR=8,20;BYMINUTE=30')],
  ['Every day, until Sun 31 Jan', buildRepeat('FREQ=DAILY;UNTIL=20270131')],
  ['Every Tuesday', buildRepeat('FREQ=WEEKLY')],
  ['Every Monday, 6 times', buildRepeat('FREQ=WEEKLY;BYDAY=MO;COUNT=6')],
  ['Every weekday', buildRepeat('FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR')],
  ['Every 2 weeks on Monday and Friday', buildRepeat('FREQ=WEEKLY;INTERVAL=2;BYDAY=FR,MO')],
  ['Every month on the 1st and the 22nd', buildRepeat('FREQ=MONTHLY;BYMONTHDAY=1,22')],
  ['Every month on the last day', buildRepeat('FREQ=MONTHLY;BYMONTHDAY=-1')],
  ['Every month on the last Friday', buildRepeat('FREQ=MONTHLY;BYDAY=-1FR')],
  ['Every year on 12 January', buildRepeat('FREQ=YEARLY')],
  ['Every year on the second Sunday in May', buildRepeat('FREQ=YEARLY;BYMONTH=5;BYDAY=2SU')],
  ['3 times a day for 7 days', COURSE_REPEAT],
  [
    '3 months after it was last done',
    buildRepeat('FREQ=MONTHLY;INTERVAL=3', { fromCompletion: true }),
  ],
];

function describeInLanguage(repeat, languageTag) {
  const device = createTestDevice({ languageTag });
  const i18n = createI18n(device.systemSettings.getLocale());
  const dates = createLocalisationService({ ...device, i18n }).getDateFormatter();
  return describeRepeat({ ...repeat, startLocalTime }, { t: i18n.t, dates });
}

test.each(DESCRIPTIONS)('a repeat is described as "%s"', (expectedText, repeat) => {
  expect(describeInLanguage(repeat, 'en-GB')).toBe(expectedText);
});

test('the Italian description agrees with the gender of Sunday', () => {
  expect(describeInLanguage(buildRepeat('FREQ=MONTHLY;BYDAY=-1SU'), 'it-IT')).toBe(
    'Ogni mese, l’ultima domenica',
  );
});

test.each(DESCRIPTIONS)('"%s" is unchanged by formatting and parsing', (_, repeat) => {
  const pattern = parseRepeat(repeat);

  expect(parseRepeat(formatRepeat(pattern))).toEqual(pattern);
});

test.each([
  '',
  'every Tuesday',
  'FREQ=SECONDLY',
  'FREQ=FORTNIGHTLY',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;INTERVAL=1.5',
  'FREQ=DAILY;COUNT=1000000',
  'FREQ=DAILY;INTERVAL=7;BYDAY=MO',
  'FREQ=DAILY;UNTIL=20270101',
  'FREQ=HOURLY;INTERVAL=24;BYHOUR=3',
  'FREQ=WEEKLY;BYDAY=XX',
  'FREQ=MONTHLY;BYDAY=6MO',
  'FREQ=MONTHLY;BYDAY=1MO;BYMONTHDAY=20',
  'FREQ=MONTHLY;BYMONTHDAY=28,30',
  'FREQ=MONTHLY;INTERVAL=12;BYMONTH=2',
  'FREQ=YEARLY;BYYEARDAY=366;BYMONTH=1',
])('the rule "%s" is refused', (rule) => {
  expect(findRepeatError({ ...buildRepeat(rule), startLocalTime })).toBe('invalidRepeat');
});

test('an impossible time of day is refused', () => {
  expect(findRepeatError(buildRepeat('FREQ=DAILY', { timesOfDay: ['25:00'] }))).toBe(
    'invalidRepeat',
  );
});
