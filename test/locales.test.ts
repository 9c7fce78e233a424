import { en } from '../src/locales/en';
import { it as italian } from '../src/locales/it';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

function mapPlaceholders(messages) {
  const entries = flattenMessages(messages);
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]));
}

test('English and Italian have the same keys', () => {
  expect(listKeys(italian)).toEqual(listKeys(en));
});

test('each Italian message has the placeholders of the English one', () => {
  expect(mapPlaceholders(italian)).toEqual(mapPlaceholders(en));
});
