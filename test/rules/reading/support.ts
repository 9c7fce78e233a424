import { readNote } from '../../../src/rules/reading/readNote';

/** Thursday 7 January 2027, 10:00. */
export const CONTEXT = { now: '2027-01-07T10:00', languageTag: 'en-GB' };

export function readEnglishNote(text, overrides = {}) {
  const reading = readNote(text, { ...CONTEXT, ...overrides });
  if (!reading) throw new Error(`readNote returned null for ${JSON.stringify(text)}`);
  return reading;
}

export function listFireTimes(text, overrides = {}) {
  return readEnglishNote(text, overrides).reminders.map(({ fireAt }) => fireAt);
}

export function listItemTexts(text, kind) {
  return readEnglishNote(text)
    .items.filter((item) => item.kind === kind)
    .map((item) => item.text);
}
