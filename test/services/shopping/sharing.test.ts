import { formatSharedList } from '../../../src/rules/sharing/formatSharedList';
import { formatSharedMemory } from '../../../src/rules/sharing/formatSharedMemory';
import { buildItem, buildProposedReminder } from '../../support/builders';
import { buildShoppingList } from '../../support/shopping';
import { startTestApp } from '../../support/testApp';

const LONG_TEXT =
  'The spare key is with the neighbour at number twelve, who is away.\n\nAsk her son.';

let app;

beforeEach(async () => {
  app = await startTestApp();
});
afterEach(() => app.kill());

async function shareMemory(memoryId) {
  const { i18n, localisation } = app.services;
  const wording = { t: i18n.t, dates: localisation.getDateFormatter() };
  return formatSharedMemory(await app.getRecord(memoryId), wording);
}

test('the shared list is plain text of the open items, and nothing else', () => {
  const list = buildShoppingList(['1 l milk', '2 l milk', 'apples'], ['bread']);
  expect(formatSharedList(list, app.services.i18n.t)).toBe(
    'To buy\n\nFruit & vegetables\n• Apples\n\nDairy & eggs\n• Milk (3 l)',
  );
});

test('a sorted memory is shared without its original text', async () => {
  const { memory, items } = await app.addOrganisedMemory({
    rawText: 'dentist tuesday, she is dreading it',
    title: 'Dentist for Maya',
    summary: 'A check-up.',
    items: [buildItem('Find the letter', { dueDate: '2027-01-11' }), buildItem('Tell the school')],
    reminders: [buildProposedReminder('Dentist', '2027-01-12T15:00')],
  });
  await app.services.items.setItemDone(items[1], true);
  expect((await shareMemory(memory.id)).split('\n\n')).toEqual([
    'Dentist for Maya\nA check-up.',
    'Checklist\n☐ Find the letter · Due Mon 11 Jan\n☑ Tell the school',
    'Reminders\n• Tue 12 Jan, 15:00 · Dentist',
  ]);
});

test('a shared reminder says how it repeats', async () => {
  const repeat = { rule: 'FREQ=WEEKLY;BYDAY=TU', timesOfDay: [], fromCompletion: false };
  const { memory } = await app.addOrganisedMemory({
    reminders: [buildProposedReminder('Bins out', '2027-01-12T19:00', { repeat })],
  });
  expect(await shareMemory(memory.id)).toContain('• Tue 12 Jan, 19:00 · Bins out · Every Tuesday');
});

test('a recipe is shared with its ingredients and a numbered method', async () => {
  const { memory } = await app.addOrganisedMemory({
    title: 'Omelette',
    category: 'recipes',
    ingredients: ['3 eggs', 'butter'],
    methodSteps: ['Beat the eggs.', 'Fry.'],
  });
  expect(await shareMemory(memory.id)).toBe(
    'Omelette\n\nIngredients\n• 3 eggs\n• butter\n\nMethod\n1. Beat the eggs.\n2. Fry.',
  );
});

test('an unsorted memory is shared whole, not as its cut-off title', async () => {
  expect(await shareMemory(await app.saveThought(LONG_TEXT))).toBe(LONG_TEXT);
});

test('a memory in which the phone found nothing is shared whole', async () => {
  const memoryId = await app.saveThought(LONG_TEXT);
  await app.services.editor.editRecord(memoryId, (record) => ({
    ...record,
    memory: { ...record.memory, organisedBy: 'device' },
  }));
  expect(await shareMemory(memoryId)).toBe(LONG_TEXT);
});

test('an unsorted memory with an edited title is shared under that title', async () => {
  const memoryId = await app.saveThought(LONG_TEXT);
  await app.services.memories.updateMemory(memoryId, { title: 'Spare key' });
  expect(await shareMemory(memoryId)).toBe(`Spare key\n\n${LONG_TEXT}`);
});

test('a recipe that was sorted on the phone is shared once, not also as its summary', async () => {
  const memoryId = await app.saveThought(
    'Omelette\nIngredients\n3 eggs\n20g butter\nMethod\nBeat the eggs.\nFry.',
  );
  await app.services.sorting.sortMemory(memoryId);
  expect(await shareMemory(memoryId)).toMatch(/^Omelette\n\nIngredients\n/);
});
