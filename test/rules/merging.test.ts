import { setItemDone } from '../../src/rules/items/completeItem';
import { appendItems, editItem, removeItem } from '../../src/rules/items/editItems';
import { editFields } from '../../src/rules/memories/editFields';
import { mergeOrganisedNote } from '../../src/rules/merging/mergeOrganisedNote';
import {
  buildEditContext,
  buildItem,
  buildNote,
  buildProposedReminder,
  buildRecord,
} from '../support/builders';

const context = buildEditContext();
const unsortedRecord = buildRecord('a note', context);

function mergeNote(record, fields, organiser = 'ai') {
  return mergeOrganisedNote(record, buildNote(fields), organiser, context);
}

function mergeItemTexts(record, texts, organiser = 'ai') {
  return mergeNote(record, { items: texts.map((text) => buildItem(text)) }, organiser);
}

function listItemTexts(record) {
  return record.items.map((item) => item.text);
}

test('a result fills only the fields that the user has not edited', () => {
  const edited = editFields(unsortedRecord, { title: 'Mine' });

  const { memory } = mergeNote(edited, { title: 'Theirs', category: 'medical' });

  expect(memory).toMatchObject({ title: 'Mine', category: 'medical' });
});

test('over-long text is clamped', () => {
  const text = 'x'.repeat(400);

  const record = mergeNote(unsortedRecord, {
    title: text,
    summary: text,
    items: [buildItem(text)],
  });

  expect(record.memory.title).toHaveLength(80);
  expect(record.memory.summary).toHaveLength(300);
  expect(record.items[0].text).toHaveLength(200);
});

test('an impossible date drops that reminder and leaves a notice', () => {
  const record = mergeNote(unsortedRecord, {
    reminders: [
      buildProposedReminder('Impossible', '2027-02-30T10:00'),
      buildProposedReminder('Possible', '2027-02-28T10:00'),
    ],
  });

  expect(record.reminders).toMatchObject([{ label: 'Possible' }]);
  expect(record.memory.replyNotices).toEqual(['reminderDropped']);
});

test('an invalid repeat leaves a one-off reminder and a notice', () => {
  const repeat = { rule: 'FREQ=SECONDLY', timesOfDay: [], fromCompletion: false };

  const record = mergeNote(unsortedRecord, {
    reminders: [buildProposedReminder('Bins', '2027-01-12T19:00', { repeat })],
  });

  expect(record.reminders).toMatchObject([{ label: 'Bins', repeat: null }]);
  expect(record.memory.replyNotices).toEqual(['repeatDropped']);
});

test('merging the same result twice changes nothing', () => {
  const fields = {
    items: [buildItem('Milk')],
    reminders: [buildProposedReminder('Dentist', '2027-01-12T15:00')],
  };
  const merged = mergeNote(unsortedRecord, fields);

  expect(mergeNote(merged, fields)).toEqual(merged);
});

test('a reworded item keeps its tick and its time of completion', () => {
  const merged = mergeItemTexts(unsortedRecord, ['Milk']);
  const ticked = setItemDone(merged, merged.items[0].id, true, context);

  const { items } = mergeItemTexts(ticked, ['Buy some milk']);

  expect(items).toMatchObject([{ text: 'Buy some milk', done: true, doneAt: context.now }]);
});

test('a later result replaces the earlier items and keeps those that the user added', () => {
  const merged = mergeItemTexts(unsortedRecord, ['Milk']);
  const extended = appendItems(merged, [buildItem('Candles')], 'user', context);

  expect(listItemTexts(mergeItemTexts(extended, ['Eggs']))).toEqual(['Candles', 'Eggs']);
});

test('similar items each keep their own identity', () => {
  const merged = mergeItemTexts(unsortedRecord, ['Milk', 'Oat milk'], 'device');

  const refined = mergeItemTexts(merged, ['oat milk', 'milk']);

  expect(listItemTexts(refined)).toEqual(['milk', 'oat milk']);
});

test('the AI does not restore a device item that the user removed', () => {
  const merged = mergeItemTexts(unsortedRecord, ['Milk', 'Eggs'], 'device');
  const withoutEggs = removeItem(merged, merged.items[1].id);

  expect(listItemTexts(mergeItemTexts(withoutEggs, ['Milk', 'Buy eggs']))).toEqual(['Milk']);
});

test('a proposal that combines several items neither ticks nor removes any of them', () => {
  const merged = mergeItemTexts(unsortedRecord, ['Milk', 'Eggs'], 'device');
  const ticked = setItemDone(merged, merged.items[0].id, true, context);

  expect(mergeItemTexts(ticked, ['Buy milk and eggs']).items).toMatchObject([
    { text: 'Milk', done: true },
    { text: 'Eggs', done: false },
  ]);
});

test.each([
  ['Oat milk', 2],
  ['2 pints of milk', 1],
  ['A bottle of milk', 1],
  ['Milk for the weekend', 1],
])('after a ticked "Milk", the proposal "%s" leaves %i item(s)', (text, expectedCount) => {
  const merged = mergeNote(unsortedRecord, { items: [buildItem('Milk', { kind: 'buy' })] });
  const ticked = setItemDone(merged, merged.items[0].id, true, context);

  expect(mergeItemTexts(ticked, [text]).items).toHaveLength(expectedCount);
});

test('a synonym of the verb does not double a task', () => {
  const record = appendItems(unsortedRecord, [buildItem('Ring the plumber')], 'user', context);

  expect(listItemTexts(mergeItemTexts(record, ['Call the plumber']))).toEqual(['Ring the plumber']);
});

test('an item that the user reworded does not return in its old wording', () => {
  const merged = mergeItemTexts(unsortedRecord, ['Nappies']);
  const reworded = editItem(merged, merged.items[0].id, buildItem('Pampers size 4'));

  expect(listItemTexts(mergeItemTexts(reworded, ['Nappies']))).toEqual(['Pampers size 4']);
});
