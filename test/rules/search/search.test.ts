import { array, assert, constantFrom, property, string, tuple } from 'fast-check';
import { listVocabularyLines } from '../../../src/rules/search/data';
import { buildExcerpt } from '../../../src/rules/search/excerpt';
import { parseQuery } from '../../../src/rules/search/parseQuery';
import { rankDocuments } from '../../../src/rules/search/rankDocuments';
import { createSearchIndex } from '../../../src/rules/search/searchIndex';
import { createVocabulary } from '../../../src/rules/search/vocabulary';

const vocabulary = createVocabulary();
listVocabularyLines().forEach(vocabulary.addLine);

function buildDocument(id, text, createdAtMs = 0) {
  const createdAt = new Date(createdAtMs).toISOString();
  return { id, text, createdAt, category: 'general', isUnsorted: true, hasOpenEntries: false };
}

/** Each text is its own id, and later texts are newer. */
function buildIndex(texts) {
  const index = createSearchIndex();
  texts.forEach((text, position) => index.setDocument(buildDocument(text, text, position)));
  return index;
}

function searchIndex(index, query, isTyping = false) {
  return rankDocuments(parseQuery(query, isTyping, { index, vocabulary }), index).map(
    (hit) => hit.id,
  );
}

function formatExcerpt(text, query) {
  const concepts = parseQuery(query, false, { index: buildIndex([text]), vocabulary });
  return buildExcerpt([text], concepts)
    .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');
}

test.each([
  ['a plural', 'passports', 'my passport is in the desk'],
  ['an irregular plural', 'knife', 'sharpen the knives'],
  ['an irregular verb', 'what did we sell?', 'sold the cot'],
  ['an accent', 'zoe', 'Zoë likes otters'],
  ['a hyphen in the note', 'dehumidifier', 'empty the de-humidifier'],
  ['a hyphen in the query', 'wi-fi', 'wifi is heron77'],
  ['a word in two parts', 'nightlight', 'the night light needs a bulb'],
  ['swapped letters', 'trampolnie', 'trampoline net is torn'],
  ['a missing letter', 'morgage', 'mortgage is with Larchwood'],
  ['a typo in the note', 'passport', 'pasport is in the desk'],
  ['a synonym', 'doctor', 'GP opens at eight'],
  ['a synonym in a question', 'how do I get on the internet?', 'wifi is heron77'],
  ['a US word', 'stroller', 'the pushchair has a flat wheel'],
  ['a category word', 'which fruit?', 'Ida loves mango'],
  ['punctuation', '"(boiler)"*?! -- [\\', 'boiler: reset, then wait'],
  ['Chinese', '蓝色', '护照在蓝色盒子里'],
  ['a Chinese question', '护照在哪里？', '护照在蓝色盒子里'],
  ['one Chinese character', '药', '感冒药在柜子里'],
  ['Japanese', 'パスポートはどこですか', 'パスポートは青い箱の中'],
  ['Italian', 'dove sono i passaporti?', 'il passaporto è nella scatola blu'],
])('finds a note despite %s', (_, query, note) => {
  expect(searchIndex(buildIndex([note, 'return the library books']), query)).toEqual([note]);
});

test.each([
  ['is one letter from another word', 'where is the tent?', ['lent Sam the drill']],
  ['shares only a person', "what size is Ida's helmet?", ['Ida is a size 4']],
  ['shares only an attribute', 'what is the safe code?', ['the gate code is 12']],
  [
    'shares half of a compound',
    'when is the piano insurance due?',
    ['car insurance is due in May'],
  ],
  ['has only stop words', 'what is it?', ['it is what it is']],
])('finds nothing when the question %s', (_, query, notes) => {
  expect(searchIndex(buildIndex(notes), query)).toEqual([]);
});

test('finds a pet by its name', () => {
  const index = buildIndex(['Rolo weighs 9kg', 'took Rolo to the vet', 'Ida weighs 20kg']);
  expect(searchIndex(index, 'how heavy is the dog?')[0]).toBe('Rolo weighs 9kg');
});

test('separate keywords each find their note', () => {
  expect(searchIndex(buildIndex(['milk', 'bread']), 'milk bread')).toHaveLength(2);
});

test('the typed word ranks above its synonym', () => {
  expect(searchIndex(buildIndex(['sofa', 'couch']), 'sofa')).toEqual(['sofa', 'couch']);
});

test('keeps the 40 newest of equal matches', () => {
  const notes = Array.from({ length: 60 }, (_, index) => `meter ${index}`);
  expect(searchIndex(buildIndex(notes), 'meter')).toEqual(notes.slice(20).reverse());
});

test('completes the last word only while it is being typed', () => {
  const index = buildIndex(['trampoline']);
  expect(searchIndex(index, 'where is the tra', true)).toEqual(['trampoline']);
  expect(searchIndex(index, 'where is the tra')).toEqual([]);
});

test('promise 10: the words of a removed document leave the index', () => {
  const index = buildIndex(['zanzibar ferry', 'ferry times']);
  index.removeDocument('zanzibar ferry');
  expect(index.listCompletions('z')).toEqual([]);
  expect(index.countDocumentsWith('zanzibar')).toBe(0);
});

test('after any edits, the index equals one built from the final texts', () => {
  const texts = ['knife', 'knives', 'knife knives', 'kettle knife', 'kettle', null];
  const edits = array(tuple(constantFrom('a', 'b', 'c'), constantFrom(...texts)), {
    maxLength: 20,
  });
  const describeIndex = (index) => [
    index.listCompletions('k').sort(),
    searchIndex(index, 'knife').sort(),
  ];
  assert(
    property(edits, (steps) => {
      const [edited, rebuilt] = [steps, [...new Map(steps)]].map((changes) => {
        const index = createSearchIndex();
        for (const [id, text] of changes) {
          if (text) index.setDocument(buildDocument(id, text));
          else index.removeDocument(id);
        }
        return index;
      });
      expect(describeIndex(edited)).toEqual(describeIndex(rebuilt));
    }),
    { seed: 6 },
  );
});

test('an excerpt of any text is a part of that text', () => {
  assert(
    property(string({ unit: 'grapheme', maxLength: 30 }), (noise) => {
      const text = `${noise} kettle ${noise}`;
      const concepts = parseQuery(text, true, { index: buildIndex([text]), vocabulary });
      const excerpt = buildExcerpt([text], concepts).map((part) => part.text);
      expect(text).toContain(excerpt.join('').replace(/^…|…$/g, ''));
    }),
    { seed: 6 },
  );
});

test.each([
  ['Back at six. Dr. Rao has the knives. Call Sam.', 'knife', 'Dr. Rao has the [knives].'],
  ['Our GP’s line opens at 8', 'doctor', 'Our [GP’s] line opens at 8'],
  ['护照在蓝色盒子里', '蓝色', '护照在[蓝色]盒子里'],
])('marks the match in its sentence: %s', (text, query, expected) => {
  expect(formatExcerpt(text, query)).toBe(expected);
});

test('cuts a long sentence around its match', () => {
  const excerpt = formatExcerpt(`${'word '.repeat(200)}kettle ${'word '.repeat(200)}`, 'kettle');
  expect(excerpt).toMatch(/^…(word ){5,15}\[kettle\] .{50,150}…$/);
});
