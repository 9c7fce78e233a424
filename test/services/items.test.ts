import { MINUTE_MS } from '../../src/constants/durations';
import { PAGE_SIZE } from '../../src/constants/limits';
import { buildItem } from '../support/builders';
import { startTestApp } from '../support/testApp';

let app;
beforeEach(async () => {
  app = await startTestApp();
});

test('progress is the number of done items out of all items', async () => {
  const { items } = await app.addOrganisedMemory({
    items: [buildItem('Milk'), buildItem('Eggs'), buildItem('Bread')],
  });

  await app.services.items.setItemDone(items[0], true);

  const { rows } = await app.services.memories.listOverviews(null);
  expect(rows).toMatchObject([{ doneItemCount: 1, itemCount: 3 }]);
});

test('open items are ordered by priority, then by due date, with undated ones last', async () => {
  await app.addOrganisedMemory({
    items: [
      buildItem('Gate', { priority: 'low', dueDate: '2027-01-01' }),
      buildItem('Books'),
      buildItem('Boiler', { dueDate: '2027-02-01' }),
      buildItem('Rent', { dueDate: '2027-01-10' }),
      buildItem('Trip', { priority: 'high' }),
    ],
  });

  const { rows } = await app.services.items.listOpenItems();

  expect(rows.map((item) => item.text)).toEqual(['Trip', 'Rent', 'Boiler', 'Books', 'Gate']);
});

test('pages of open items hold each item once', async () => {
  const texts = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => `Item ${index}`);
  await app.addOrganisedMemory({ items: texts.map((text) => buildItem(text)) });

  const firstPage = await app.services.items.listOpenItems();
  const lastPage = await app.services.items.listOpenItems(firstPage.nextOffset);

  expect([...firstPage.rows, ...lastPage.rows].map((item) => item.text)).toEqual(texts);
  expect(lastPage.nextOffset).toBeNull();
});

test('a change to an item marks its memory as edited and moves updatedAt', async () => {
  const { memory, items } = await app.addOrganisedMemory({ items: [buildItem('Milk')] });
  app.device.clock.advanceBy(MINUTE_MS);

  await app.services.items.updateItem(items[0], buildItem('Oat milk'));

  expect((await app.getRecord(memory.id)).memory).toMatchObject({
    userEdited: true,
    updatedAt: '2027-01-07T10:01:00.000Z',
  });
});

test('Undo reverts its own change and keeps a later one', async () => {
  const { memory, items } = await app.addOrganisedMemory({
    items: [buildItem('Milk'), buildItem('Eggs')],
  });
  const undo = await app.services.items.deleteItem(items[0]);
  await app.services.items.setItemDone(items[1], true);

  await undo();

  expect((await app.getRecord(memory.id)).items).toMatchObject([
    { text: 'Milk', done: false },
    { text: 'Eggs', done: true },
  ]);
});

test('SQL and markup in an item are stored as text', async () => {
  const text = `'); DROP TABLE items; -- <b>{{x}}</b>`;
  const { memory } = await app.addOrganisedMemory({});

  await app.services.items.addItem(memory.id, buildItem(text));

  expect((await app.getRecord(memory.id)).items).toMatchObject([{ text }]);
});
