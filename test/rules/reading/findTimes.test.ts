import { findDateSpan } from '../../../src/rules/reading/findDateSpan';
import { findMentionedTime } from '../../../src/rules/reading/findMentionedTime';
import { CONTEXT } from './support';

describe('findDateSpan', () => {
  test.each([
    ["what's on next week", '2027-01-11', '2027-01-17'],
    ['anything this weekend?', '2027-01-09', '2027-01-10'],
    ['what is due in March', '2027-03-01', '2027-03-31'],
    ['what is due by Monday', '2027-01-07', '2027-01-11'],
    ['plans for the next 3 days', '2027-01-07', '2027-01-10'],
    ['what did I save on Tuesday', '2027-01-05', '2027-01-05'],
    ['notes from last month', '2026-12-01', '2026-12-31'],
  ])('reads "%s"', (text, firstDate, lastDate) => {
    expect(findDateSpan(text, CONTEXT)).toMatchObject({ firstDate, lastDate });
  });

  test('returns the text without its date', () => {
    expect(findDateSpan('swimming on Tuesday with Ola', CONTEXT).remainingText).toBe(
      'swimming with Ola',
    );
  });

  test('returns null for a text with no date', () => {
    expect(findDateSpan('where may the sun cream be', CONTEXT)).toBeNull();
  });
});

describe('findMentionedTime', () => {
  test.each([
    ['dentist moved to Friday', '2027-01-08', null],
    ['dentist is now at 4', null, '16:00'],
    ['dentist moved to 4', null, '16:00'],
    ['dentist moved from Monday to Wednesday at 9', '2027-01-13', '09:00'],
    ["Tuesday's dentist has moved to Friday", '2027-01-08', null],
  ])('reads "%s"', (text, date, time) => {
    expect(findMentionedTime(text, CONTEXT)).toMatchObject({ date, time });
  });

  test('returns null for a text with no time', () => {
    expect(findMentionedTime('got the milk', CONTEXT)).toBeNull();
  });
});
