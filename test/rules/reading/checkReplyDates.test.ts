import { checkReplyDates } from '../../../src/rules/reading/checkReplyDates';
import { CONTEXT, readEnglishNote } from './support';

function checkReply(text, fireTimes, label = 'Dentist', items = []) {
  const reminders = fireTimes.map((fireAt) => ({
    label,
    fireAt,
    isTimeAssumed: false,
    repeat: null,
  }));
  return checkReplyDates(text, { ...readEnglishNote('Dentist'), reminders, items }, CONTEXT);
}

test.each([
  ['dentist Tuesday 3pm', '2027-01-12T15:00:00Z', '2027-01-12T15:00'],
  ['dentist Tuesday 3pm', '2027-01-13T15:00', '2027-01-12T15:00'],
  ['dentist Tuesday 3pm', '2027-01-12T03:00', '2027-01-12T15:00'],
  ['dentist Tuesday 3pm', '2027-01-12', '2027-01-12T15:00'],
  ['dentist Tuesday', '2027-01-13T08:30', '2027-01-12T08:30'],
  ['dentist in 20 minutes', '2027-01-07T00:20', 'PT20M'],
])('"%s" overrules the reply %s', (text, replyTime, fireAt) => {
  expect(checkReply(text, [replyTime])).toMatchObject({
    wasCorrected: true,
    note: { reminders: [{ fireAt }] },
  });
});

test.each([
  ['it agrees', 'dentist Tuesday 3pm', ['2027-01-12T15:00:00']],
  ['the note gives only a date', 'dentist Tuesday', ['2027-01-12T08:30']],
  ['it adds an advance reminder', 'dentist Tuesday 3pm', ['2027-01-11T19:00', '2027-01-12T15:00']],
  ['the note names a zone', 'dentist Tuesday 3pm EST', ['2027-01-12T20:00']],
  ["the note names a city's time", 'dentist Tuesday 3pm Paris time', ['2027-01-12T14:00']],
  ['the note has an offset', 'remind me an hour before the dentist at 3pm', ['2027-01-07T15:00']],
  ['the note has a correction', 'dentist Tuesday no wait Wednesday', ['2027-01-12']],
  ['the note has two dates', 'dentist Tuesday, vet Friday', ['2027-01-13']],
  ['am or pm is open', 'dentist Tuesday at 7', ['2027-01-12T07:00']],
  ['"next" is open', 'dentist next Saturday', ['2027-01-09']],
  ['the note is not English', 'dentista martedì alle 15:00', ['2027-01-12T15:00']],
  ['the reader may have missed the day', 'dentist on Pancake Day at 3pm', ['2027-02-09T15:00']],
])('keeps a reply when %s', (_, text, fireTimes) => {
  expect(checkReply(text, fireTimes)).toMatchObject({
    wasCorrected: false,
    note: { reminders: fireTimes.map((fireAt) => ({ fireAt })) },
  });
});

test('corrects the main reminder and leaves the advance one', () => {
  const { note } = checkReply('dentist Tuesday 3pm', ['2027-01-11T19:00', '2027-01-13T15:00']);
  expect(note.reminders).toMatchObject([
    { fireAt: '2027-01-11T19:00' },
    { fireAt: '2027-01-12T15:00' },
  ]);
});

test('moves a due date with its reminder', () => {
  const item = {
    text: 'Ring the dentist',
    kind: 'task',
    priority: 'medium',
    dueDate: '2027-01-13',
  };
  const { note } = checkReply('ring the dentist on Tuesday', ['2027-01-13'], item.text, [item]);
  expect(note.items).toMatchObject([{ dueDate: '2027-01-12' }]);
});

test('marks the time as assumed when the note gives only a part of the day', () => {
  expect(checkReply('dentist this morning', ['2027-01-07T09:00'])).toMatchObject({
    wasCorrected: false,
    note: { reminders: [{ isTimeAssumed: true }] },
  });
});
