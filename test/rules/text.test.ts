import * as fc from 'fast-check';
import { countCodePoints, foldText, truncateText } from '../../src/utils/text';

test.each([
  ['a surrogate pair', 'ab🥛c', 3, 'ab🥛'],
  ['a joined emoji', 'ab👨‍👩‍👧', 5, 'ab'],
  ['a flag', 'ab🇮🇹', 3, 'ab'],
  ['a skin tone', 'ab👍🏽', 3, 'ab'],
  ['a combining accent', 'cafe\u0301', 4, 'caf'],
])('truncateText does not split %s', (_name, text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});

test('truncateText returns a prefix within the limit for any text', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), fc.nat(12), (text, maxLength) => {
    const truncated = truncateText(text, maxLength);
    expect(text.startsWith(truncated)).toBe(true);
    expect(countCodePoints(truncated)).toBeLessThanOrEqual(maxLength);
  });
  fc.assert(property, { seed: 1 });
});

test('foldText removes case, accents and apostrophes', () => {
  expect(foldText('Chloé’s CAFÉ')).toBe('chloes cafe');
});
