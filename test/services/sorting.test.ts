import { connectProvider, startAiServer } from '../support/aiServer';
import { buildItem, buildNote } from '../support/builders';
import { startTestApp } from '../support/testApp';
import { waitUntil } from '../support/waitUntil';

const DENTIST_NOTE = 'dentist Tuesday 3pm, buy milk';
const DENTIST_REMINDER_KEY = 'reminder/2027-01-12T15:00/0';
const ITALIAN_NOTE = 'domani devo portare la macchina dal meccanico';

let app;
beforeEach(async () => {
  app = await startTestApp();
});

async function saveAndGetRecord(text, suggestionChoices = {}) {
  return app.getRecord(await app.saveThought(text, { suggestionChoices }));
}

function enableDeviceSorting() {
  return app.services.settings.updateSettings({ isDeviceSortingEnabled: true });
}

describe('at Save', () => {
  test('a plain Save adds no item and no category', async () => {
    const { memory, items } = await saveAndGetRecord('buy milk and eggs');

    expect(memory).toMatchObject({ category: 'general', aiStatus: 'pending', organisedBy: null });
    expect(items).toEqual([]);
  });

  test('a clear time is scheduled with no key and no network', async () => {
    app.device.network.setOnline(false);

    await app.saveThought('oven off in 20 minutes');

    expect(await app.listArmedNotifications()).toMatchObject([
      { fireAt: '2027-01-07T10:20:00.000Z' },
    ]);
  });

  test('a removed reminder is not set, and the text stays', async () => {
    const record = await saveAndGetRecord(DENTIST_NOTE, { [DENTIST_REMINDER_KEY]: false });

    expect(record).toMatchObject({ reminders: [], memory: { rawText: DENTIST_NOTE } });
  });

  test('only the chips that the user added are applied', async () => {
    const choices = { 'item/milk': true, 'category/shopping': true };

    const { memory, items } = await saveAndGetRecord('buy milk and eggs', choices);

    expect(memory.category).toBe('shopping');
    expect(items).toMatchObject([{ text: 'Milk', kind: 'buy' }]);
  });

  test('device sorting applies every suggestion that was not removed', async () => {
    await enableDeviceSorting();

    const { memory, items } = await saveAndGetRecord('buy milk and eggs', { 'item/milk': false });

    expect(memory).toMatchObject({ category: 'shopping', organisedBy: 'device' });
    expect(items).toMatchObject([{ text: 'Eggs' }]);
  });

  test('removing a date also removes it as the due date', async () => {
    await enableDeviceSorting();

    const { items } = await saveAndGetRecord('pay the plumber on Tuesday', {
      'reminder/2027-01-12/0': false,
    });

    expect(items).toMatchObject([{ dueDate: null }]);
  });

  test('device sorting leaves a note in another language unsorted', async () => {
    await enableDeviceSorting();

    const record = await saveAndGetRecord(ITALIAN_NOTE);

    expect(record).toMatchObject({ memory: { organisedBy: null }, items: [], reminders: [] });
  });
});

describe('Apply', () => {
  test('it does not double the reminder that Save set', async () => {
    const memoryId = await app.saveThought(DENTIST_NOTE);

    await app.services.sorting.sortMemory(memoryId);

    expect(await app.getRecord(memoryId)).toMatchObject({
      memory: { organisedBy: 'device' },
      items: [{ text: 'Milk' }],
      reminders: [{ fireAt: '2027-01-12T15:00:00.000Z' }],
    });
  });

  test('a task whose reminder was already marked done is created done', async () => {
    const memoryId = await app.saveThought('pay council tax by 8 Jan');
    const { occurrences } = await app.services.reminders.getAgenda('2027-01-08');
    await app.services.reminders.completeOccurrence(occurrences[0]);

    await app.services.sorting.sortMemory(memoryId);

    expect((await app.getRecord(memoryId)).items).toMatchObject([{ done: true }]);
  });

  test('a backlog is sorted at once, apart from notes in other languages', async () => {
    for (let index = 0; index < 25; index += 1) await app.saveThought('buy bread');
    await app.saveThought(ITALIAN_NOTE);

    expect(await app.services.sorting.sortBacklog()).toEqual({ sortedCount: 25, skippedCount: 1 });

    expect(await app.services.sorting.getBacklog()).toMatchObject({ memoryCount: 1 });
  });
});

describe('editing the original text', () => {
  const rawText = 'dentist Friday 4pm, buy milk and bread';
  const reminders = [{ fireAt: '2027-01-08T16:00:00.000Z' }];

  test('an unsorted memory gets the new title and time', async () => {
    const memoryId = await app.saveThought(DENTIST_NOTE);

    await app.services.memories.updateMemory(memoryId, { rawText });

    expect(await app.getRecord(memoryId)).toMatchObject({
      memory: { title: rawText },
      items: [],
      reminders,
    });
  });

  test('a sorted memory also gets the new items', async () => {
    await enableDeviceSorting();
    const memoryId = await app.saveThought(DENTIST_NOTE);

    await app.services.memories.updateMemory(memoryId, { rawText });

    expect(await app.getRecord(memoryId)).toMatchObject({
      items: [{ text: 'Milk' }, { text: 'Bread' }],
      reminders,
    });
  });
});

describe('a later AI result', () => {
  let server;
  beforeEach(async () => {
    server = await startAiServer();
    server.setReply(DENTIST_NOTE, {
      ...buildNote({ category: 'medical', items: [buildItem('Buy milk')] }),
      reminders: [{ label: 'Dental appointment', fireAt: '2027-01-12T15:00' }],
    });
    await connectProvider(app, server);
    await enableDeviceSorting();
  });
  afterEach(() => server.close());

  async function saveAndWaitForAi(suggestionChoices) {
    const memoryId = await app.saveThought(DENTIST_NOTE, { suggestionChoices });
    await waitUntil(async () => (await app.getRecord(memoryId)).memory.aiStatus === 'done');
    return app.getRecord(memoryId);
  }

  test('it refines the item and the reminder without doubling them', async () => {
    expect(await saveAndWaitForAi({})).toMatchObject({
      items: [{ text: 'Buy milk', kind: 'buy' }],
      reminders: [{ label: 'Dental appointment' }],
    });
  });

  test('it restores no chip that the user removed', async () => {
    const choices = { [DENTIST_REMINDER_KEY]: false, 'item/milk': false };

    expect(await saveAndWaitForAi(choices)).toMatchObject({ items: [], reminders: [] });
  });
});
