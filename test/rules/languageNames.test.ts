import { getLanguageName, sortLanguageTags } from '../../src/rules/dictation/languageNames';

test.each([
  ['it', 'Italiano'],
  ['en-GB', 'English (GB)'],
  ['cmn-Hans-CN', '普通话 (Hans, CN)'],
  ['zu-ZA', 'zu-ZA'],
])('the name of %s is %s', (languageTag, expected) => {
  expect(getLanguageName(languageTag)).toBe(expected);
});

test('language tags are sorted by name and listed once', () => {
  expect(sortLanguageTags(['fi-FI', 'it-IT', 'de-DE', 'it-IT'])).toEqual([
    'de-DE',
    'it-IT',
    'fi-FI',
  ]);
});
