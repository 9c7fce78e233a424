import ICAL from 'ical.js';
import { rrulestr } from 'rrule';
import { buildCalendarFile } from '../../../src/rules/reminders/calendarFile';
import {
  moveOccurrence,
  skipOccurrence,
  snoozeOccurrence,
} from '../../../src/rules/reminders/editOccurrences';
import { listNextOccurrences } from '../../../src/rules/reminders/occurrences';
import { buildEditContext, TEST_TIME } from '../../support/builders';
import {
  BINS_NOTE,
  buildChoreNote,
  buildOrganisedRecord,
  buildRepeat,
  COURSE_NOTE,
  PLUMBER_NOTE,
} from '../../support/reminderBuilders';

const exportContent = (reminder) => buildCalendarFile(reminder, TEST_TIME).content;
const parseEvents = (reminder) =>
  new ICAL.Component(ICAL.parse(exportContent(reminder))).getAllSubcomponents('vevent');

/** Expands the file's finite events with ical.js. */
function listExportedTimes(reminder) {
  const events = parseEvents(reminder).map((component) => new ICAL.Event(component));
  const times = [];
  for (const event of events.filter((candidate) => !candidate.isRecurrenceException())) {
    const iterator = event.iterator();
    for (let time = iterator.next(); time; time = iterator.next()) {
      times.push(event.getOccurrenceDetails(time).startDate.toString().slice(0, 16));
    }
  }
  return times.sort();
}

test('a one-off event has its instant and an alarm for each notice', () => {
  const [reminder] = buildOrganisedRecord(PLUMBER_NOTE).reminders;

  const content = exportContent({ ...reminder, advanceNotices: ['hourBefore', 'eveningBefore'] });

  expect(content.match(/^(DTSTART|TRIGGER).*/gm)).toEqual([
    'DTSTART:20270107T150000Z',
    'TRIGGER:PT0S',
    'TRIGGER:-PT1H',
    'TRIGGER:-PT20H',
  ]);
});

test('a snooze does not move the event', () => {
  const record = buildOrganisedRecord(PLUMBER_NOTE);
  const { id: reminderId, fireAt: occurrenceKey } = record.reminders[0];

  const { reminders } = snoozeOccurrence(
    record,
    { reminderId, occurrenceKey },
    10,
    buildEditContext(),
  );

  expect(exportContent(reminders[0])).toContain('DTSTART:20270107T150000Z');
});

test('a course has the same 21 doses in the file', () => {
  const [reminder] = buildOrganisedRecord(COURSE_NOTE).reminders;

  expect(listExportedTimes(reminder)).toEqual(
    listNextOccurrences(reminder, 21, TEST_TIME).map(({ key }) => key),
  );
});

test('monthly on the 30th includes the end of February in the file', () => {
  const note = buildChoreNote('Rent', '2027-01-30T09:00', buildRepeat('FREQ=MONTHLY;COUNT=3'));
  const ruleLines = exportContent(buildOrganisedRecord(note).reminders[0]).match(
    /^(DTSTART|RRULE).*/gm,
  );

  const dates = rrulestr(ruleLines.join('\n'))
    .all()
    .map((date) => date.toISOString().slice(0, 10));

  expect(dates).toEqual(['2027-01-30', '2027-02-28', '2027-03-30']);
});

test('the file has skipped and moved occurrences and the end date', () => {
  const context = buildEditContext();
  const repeat = buildRepeat('FREQ=WEEKLY;UNTIL=20270202');
  const record = buildOrganisedRecord(buildChoreNote('Swimming', '2027-01-12T19:00', repeat));
  const getReference = (day) => ({
    reminderId: record.reminders[0].id,
    occurrenceKey: `2027-01-${day}T19:00`,
  });

  const skipped = skipOccurrence(record, getReference(19), context);
  const { reminders } = moveOccurrence(
    skipped,
    getReference(26),
    '2027-01-27T18:00:00.000Z',
    context,
  );

  expect(listExportedTimes(reminders[0])).toEqual([
    '2027-01-12T19:00',
    '2027-01-27T18:00',
    '2027-02-02T19:00',
  ]);
});

test('a label stays text in the file and in its name', () => {
  const reminder = {
    ...buildOrganisedRecord(BINS_NOTE).reminders[0],
    label: '../Tea; cake,\r\nEND:VEVENT',
  };

  expect(parseEvents(reminder).map((event) => event.getFirstPropertyValue('summary'))).toEqual([
    '../Tea; cake, END:VEVENT',
  ]);
  expect(buildCalendarFile(reminder, TEST_TIME).name).toBe('Tea-cake-END-VEVENT.ics');
});
