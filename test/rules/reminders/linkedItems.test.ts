import {
  moveOccurrence,
  restoreOccurrence,
  skipOccurrence,
} from '../../../src/rules/reminders/editOccurrences';
import { buildEditContext, buildItem } from '../../support/builders';
import {
  BINS_NOTE,
  buildChoreNote,
  buildOrganisedRecord,
  buildRepeat,
  PLUMBER_NOTE,
} from '../../support/reminderBuilders';
import { buildContextAt, getReference, listNextTimes, tickItem } from './recordActions';

const RENT_NOTE = buildChoreNote('Pay rent', '2027-01-08T09:00', buildRepeat('FREQ=MONTHLY'));
const BINS_KEY = '2027-01-12T19:00';
const PLUMBER_KEY = '2027-01-07T15:00:00.000Z';
const context = buildEditContext();

function buildDueRecord(note, dueDate) {
  return buildOrganisedRecord({ ...note, items: [buildItem(note.title, { dueDate })] });
}

test.each([
  ['the dismissed occurrence on its day', '01-08T12:00', '02-08T09:00'],
  ['the next occurrence once that is nearer than the dismissed one', '02-06T12:00', '03-08T09:00'],
])('a tick answers %s', (_, tickTime, expectedNextTime) => {
  const record = buildDueRecord(RENT_NOTE, '2027-01-08');
  const reference = getReference(record, '2027-01-08T09:00');
  const dismissed = skipOccurrence(record, reference, buildContextAt('01-08T11:00'));
  const tickContext = buildContextAt(tickTime);

  const ticked = tickItem(dismissed, tickContext);

  expect(listNextTimes(ticked, 1, tickContext)).toEqual([expectedNextTime]);
});

test.each([
  ['the current occurrence moves the due date to the next', BINS_KEY, '2027-01-19'],
  ['a later occurrence keeps the due date', '2027-01-19T19:00', '2027-01-12'],
])('skipping %s', (_, key, expectedDueDate) => {
  const record = buildDueRecord(BINS_NOTE, '2027-01-12');

  const { items } = skipOccurrence(record, getReference(record, key), context);

  expect(items[0].dueDate).toBe(expectedDueDate);
});

test('restoring a skipped occurrence restores the due date', () => {
  const record = buildDueRecord(BINS_NOTE, '2027-01-12');
  const reference = getReference(record, BINS_KEY);

  const { items } = restoreOccurrence(
    skipOccurrence(record, reference, context),
    reference,
    context,
  );

  expect(items[0].dueDate).toBe('2027-01-12');
});

test.each([
  ['a repeat’s occurrence moves the due date', BINS_NOTE, BINS_KEY, '2027-01-12', '2027-01-14'],
  ['a one-off reminder moves the due date', PLUMBER_NOTE, PLUMBER_KEY, '2027-01-07', '2027-01-14'],
  ['a reminder keeps a later deadline', PLUMBER_NOTE, PLUMBER_KEY, '2027-01-31', '2027-01-31'],
])('moving %s', (_, note, key, dueDate, expectedDueDate) => {
  const record = buildDueRecord(note, dueDate);

  const { items } = moveOccurrence(
    record,
    getReference(record, key),
    '2027-01-14T09:00:00.000Z',
    context,
  );

  expect(items[0].dueDate).toBe(expectedDueDate);
});
