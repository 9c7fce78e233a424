import * as fc from 'fast-check';
import { appendIncomingText } from '../../src/rules/capture/incomingText';
import { splitLongText } from '../../src/rules/capture/splitLongText';
import { countCodePoints } from '../../src/utils/text';

describe('splitLongText', () => {
  test('it splits at paragraphs and fills each part', () => {
    expect(splitLongText('one\n\ntwo\r\n\r\nthree four', 14)).toEqual(['one\n\ntwo', 'three four']);
  });

  test('a paragraph over the limit splits at sentences', () => {
    expect(splitLongText('One two. Three four.', 15)).toEqual(['One two.', 'Three four.']);
  });

  test('parts stay within the limit and lose only white space', () => {
    const unit = fc.constantFrom('a', 'word', ' ', '\n', '\n\n', '. ', '🥛', '👨‍👩‍👧', '\u0301', '蓝');
    const text = fc.string({ unit, maxLength: 80, size: 'max' });
    const removeWhitespace = (value) => value.replace(/\s/g, '');
    const property = fc.property(text, fc.integer({ min: 1, max: 30 }), (value, maxLength) => {
      const parts = splitLongText(value, maxLength);
      expect(removeWhitespace(parts.join(''))).toBe(removeWhitespace(value));
      expect(parts.filter((part) => countCodePoints(part) > maxLength)).toEqual([]);
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});

describe('appendIncomingText', () => {
  test('incoming text goes below a draft', () => {
    expect(appendIncomingText('my draft', 'shared')).toBe('my draft\n\nshared');
  });

  test('the same text is not added twice', () => {
    expect(appendIncomingText('my draft\n\nshared', 'shared')).toBe('my draft\n\nshared');
  });

  test('text that only ends a sentence of the draft is still added', () => {
    expect(appendIncomingText('no oat milk', 'milk')).toBe('no oat milk\n\nmilk');
  });
});
