import { loadSampleHousehold } from '../../dev/sampleHousehold';
import { memories } from '../../src/services/storage/schema';
import { CATEGORIES } from '../../src/types/memory';
import { startTestApp } from '../support/testApp';
import { createTestDevice } from '../support/testDevice';

async function listRecords(app) {
  const rows = await app.services.database.read((connection) =>
    connection.select({ id: memories.id }).from(memories),
  );
  return Promise.all(rows.map(({ id }) => app.getRecord(id)));
}

test('the sample household covers every category', async () => {
  const app = await startTestApp();

  await loadSampleHousehold(app.services);

  const categories = (await listRecords(app)).map(({ memory }) => memory.category);
  expect(new Set(categories)).toEqual(new Set(CATEGORIES));
});

test('loading the sample household again replaces it and keeps other memories', async () => {
  const app = await startTestApp();
  await loadSampleHousehold(app.services);
  const sampleCount = (await listRecords(app)).length;
  await app.saveThought('Water the ferns');

  await loadSampleHousehold(app.services);

  expect(await listRecords(app)).toHaveLength(sampleCount + 1);
});

test.each([
  ['2027-01-07T10:00:00.000Z', 'Europe/London'],
  ['2027-03-29T22:30:00.000Z', 'Europe/London'],
  ['2027-06-01T12:30:00.000Z', 'Pacific/Auckland'],
])(
  'every sample reminder is still to come and none is missed at %s in %s',
  async (now, timeZone) => {
    const app = await startTestApp(createTestDevice({ now, timeZone }));

    await loadSampleHousehold(app.services);

    const reminders = (await listRecords(app)).flatMap((record) => record.reminders);
    expect(reminders).toHaveLength(5);
    for (const reminder of reminders) {
      expect(reminder).toMatchObject({ state: 'scheduled', missedAt: null });
      expect(Date.parse(reminder.fireAt)).toBeGreaterThan(Date.parse(now));
    }
  },
);
