import { setItemDone } from '../../../src/rules/items/completeItem';
import { mergeOrganisedNote } from '../../../src/rules/merging/mergeOrganisedNote';
import { removeReminder } from '../../../src/rules/reminders/editReminders';
import {
  buildEditContext,
  buildNote,
  buildProposedReminder,
  buildRecord,
} from '../../support/builders';
import {
  BINS_NOTE,
  buildChoreNote,
  buildOrganisedRecord,
  buildRepeat,
  COURSE_NOTE,
  COURSE_REPEAT,
  PLUMBER_NOTE,
} from '../../support/reminderBuilders';

const context = buildEditContext();
const sortOnDevice = (note) => mergeOrganisedNote(buildRecord(note.title), note, 'device', context);
const mergeProposals = (record, reminders) =>
  mergeOrganisedNote(record, buildNote({ reminders }), 'ai', context);

test('an organiser’s invalid repeat leaves its first occurrence as a one-off', () => {
  const note = buildChoreNote('Rent', '2027-02-01T09:00', buildRepeat('FREQ=SECONDLY'));

  expect(buildOrganisedRecord(note).reminders).toMatchObject([
    { fireAt: '2027-02-01T09:00:00.000Z', repeat: null, state: 'scheduled' },
  ]);
});

test.each([
  ['three daily repeats', buildRepeat('FREQ=DAILY;COUNT=7')],
  ['three one-off reminders', null],
])('a course stays one reminder when the AI returns it as %s', (_, repeat) => {
  const { reminders } = mergeProposals(sortOnDevice(COURSE_NOTE), [
    buildProposedReminder('Take amoxicillin (afternoon dose)', '2027-01-07T15:00', { repeat }),
    buildProposedReminder('Take amoxicillin (evening dose)', '2027-01-07T21:00', { repeat }),
    buildProposedReminder('Take amoxicillin (morning dose)', '2027-01-08T09:00', { repeat }),
  ]);

  expect(reminders).toMatchObject([{ label: 'Amoxicillin', repeat: COURSE_REPEAT }]);
});

test('a course keeps its times when the AI returns it as one daily repeat', () => {
  const repeat = buildRepeat('FREQ=DAILY;COUNT=7');

  const { reminders } = mergeProposals(sortOnDevice(COURSE_NOTE), [
    buildProposedReminder('Amoxicillin', '2027-01-08T09:00', { repeat }),
  ]);

  expect(reminders).toMatchObject([{ fireAt: '2027-01-07T14:00:00.000Z', repeat: COURSE_REPEAT }]);
});

test('later occurrences of a kept weekly repeat are not added beside it', () => {
  const proposals = ['12', '19', '26'].map((day) =>
    buildProposedReminder('Put the bins out', `2027-01-${day}T19:00`),
  );

  expect(mergeProposals(sortOnDevice(BINS_NOTE), proposals).reminders).toHaveLength(1);
});

test('another task during a course is added', () => {
  const errand = buildProposedReminder('Collect more amoxicillin', '2027-01-11T10:00');

  const { reminders } = mergeProposals(sortOnDevice(COURSE_NOTE), [
    ...COURSE_NOTE.reminders,
    errand,
  ]);

  expect(reminders.map(({ label }) => label)).toEqual(['Amoxicillin', errand.label]);
});

test('a removed device reminder is not restored by the AI', () => {
  const record = sortOnDevice(BINS_NOTE);

  const removed = removeReminder(record, record.reminders[0].id);

  expect(mergeProposals(removed, BINS_NOTE.reminders).reminders).toEqual([]);
});

test('a reminder that passed before a late job finished is dismissed and missed', () => {
  const lateContext = buildEditContext({ now: '2027-01-08T10:00:00.000Z' });

  const { reminders } = mergeOrganisedNote(buildRecord('plumber'), PLUMBER_NOTE, 'ai', lateContext);

  expect(reminders).toMatchObject([{ state: 'dismissed', missedAt: '2027-01-07T15:00:00.000Z' }]);
});

test('a repeat that started before the capture has missed nothing', () => {
  const note = buildChoreNote('Birthday', '2019-01-03T09:00', buildRepeat('FREQ=YEARLY'));

  expect(buildOrganisedRecord(note).reminders).toMatchObject([
    { fireAt: '2028-01-03T09:00:00.000Z', missedAt: null },
  ]);
});

test('a new reminder for an item that is already ticked does not fire', () => {
  const record = sortOnDevice({ ...PLUMBER_NOTE, reminders: [] });
  const ticked = setItemDone(record, record.items[0].id, true, context);

  const { reminders } = mergeOrganisedNote(ticked, PLUMBER_NOTE, 'ai', context);

  expect(reminders).toMatchObject([{ state: 'cancelled' }]);
});
