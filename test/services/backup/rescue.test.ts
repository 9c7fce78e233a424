import { exportReadableData, resetInstallation } from '../../../src/services/backup/recovery';
import { getLastSharedText, listAllRecords, restoreText } from '../../support/backup';
import { DENTIST_NOTE } from '../../support/backupHousehold';
import {
  areBytesEqual,
  buildDatabaseBytes,
  damagePage,
  damagePageWithText,
  executeOnBytes,
  findRootPageOffset,
  garbleText,
  PAGE_BYTES,
} from '../../support/databaseBytes';
import { startTestApp } from '../../support/testApp';
import { createTestDevice } from '../../support/testDevice';

const MEMORY_COUNT = 300;
const MAX_MEMORIES_PER_PAGE = 20;

let intactBytes;
beforeAll(async () => {
  intactBytes = await buildDatabaseBytes(MEMORY_COUNT);
});

async function rescueBytes(databaseBytes) {
  const device = createTestDevice({ databaseBytes });
  const report = await exportReadableData(device);
  const text = getLastSharedText(device);
  return { device, report, text, memories: JSON.parse(text).memories };
}

test.each([
  ['first', 'Note 0'],
  ['middle', 'Note 150'],
  ['last', 'Note 299'],
])('a damaged %s page costs only its own memories, which are counted', async (_name, title) => {
  const { report, memories } = await rescueBytes(damagePageWithText(intactBytes, title));

  expect(memories.map((memory) => memory.title)).not.toContain(title);
  expect(memories.length).toBeGreaterThanOrEqual(MEMORY_COUNT - MAX_MEMORIES_PER_PAGE);
  expect(report).toMatchObject({
    memoryCount: memories.length,
    unreadableMemoryCount: MEMORY_COUNT - memories.length,
    isComplete: false,
  });
});

test('a damaged page of items costs no memory, and its items are counted', async () => {
  const { report, memories } = await rescueBytes(damagePageWithText(intactBytes, 'Item 150'));

  const lostItemCount = memories.filter((memory) => memory.items.length === 0).length;
  expect(lostItemCount).toBeLessThan(40);
  expect(report).toMatchObject({
    memoryCount: MEMORY_COUNT,
    unreadableDetailCount: lostItemCount,
    isComplete: false,
  });
});

test.each(['itemsByMemory', 'memoriesByCreation', 'sqlite_autoindex_memories_1'])(
  'damage to the index %s costs nothing',
  async (indexName) => {
    const indexOffset = await findRootPageOffset(intactBytes, indexName);

    const { report, text } = await rescueBytes(damagePage(intactBytes, indexOffset));

    expect(report.isComplete).toBe(true);
    expect(text).toBe((await rescueBytes(intactBytes)).text);
  },
);

test.each([
  ['category', 'Note 150general'],
  ['JSON column', '{"category":null'],
])('a garbled %s costs one memory', async (_name, text) => {
  const { report } = await rescueBytes(garbleText(intactBytes, text));

  expect(report).toMatchObject({ memoryCount: MEMORY_COUNT - 1, unreadableMemoryCount: 1 });
});

test('an item that a garbled index hides is reported although no query fails', async () => {
  const bytes = await buildDatabaseBytes(1);
  const [{ id }] = (await rescueBytes(bytes)).memories;
  const indexOffset = await findRootPageOffset(bytes, 'itemsByMemory');

  const { report } = await rescueBytes(garbleText(bytes, id, indexOffset));

  expect(report).toMatchObject({ unreadableDetailCount: 1, isComplete: false });
});

test('a file that is cut short gives the memories before the cut', async () => {
  const { report } = await rescueBytes(intactBytes.slice(0, 40 * PAGE_BYTES));

  expect(report.memoryCount).toBeGreaterThan(50);
  expect(report.isComplete).toBe(false);
});

test('a file whose first page is lost shares no empty export', async () => {
  const device = createTestDevice({ databaseBytes: damagePage(intactBytes, 0) });

  await expect(exportReadableData(device)).rejects.toMatchObject({ code: 'unreadableDatabase' });

  expect(device.shareSheet.state.sharedFiles).toEqual([]);
});

test('a newer database with an extra column is exported whole', async () => {
  const upgrade = 'ALTER TABLE memories ADD COLUMN colour TEXT; PRAGMA user_version = 99';

  const { report } = await rescueBytes((await executeOnBytes(intactBytes, upgrade)).bytes);

  expect(report).toMatchObject({ memoryCount: MEMORY_COUNT, isComplete: true });
});

test('a rescued export restores like any other', async () => {
  const { report, text } = await rescueBytes(damagePageWithText(intactBytes, 'Note 150'));
  const app = await startTestApp();

  await restoreText(app, text);

  expect(await listAllRecords(app)).toHaveLength(report.memoryCount);
});

test('a rescue does not write to the damaged file', async () => {
  const damagedBytes = damagePageWithText(intactBytes, 'Note 150');

  const { device } = await rescueBytes(damagedBytes);

  expect(areBytesEqual(device.databaseFile.readBytes(), damagedBytes)).toBe(true);
});

test('Export all reports damage in an open database and does not write to it', async () => {
  const databaseBytes = damagePageWithText(intactBytes, 'Note 150');
  const app = await startTestApp(createTestDevice({ databaseBytes }));

  const report = await app.services.backup.exportAll();

  expect(report).toEqual((await rescueBytes(databaseBytes)).report);
  expect(areBytesEqual(app.device.databaseFile.readBytes(), databaseBytes)).toBe(true);
});

test('starting afresh removes the memories, the key and the notifications', async () => {
  const app = await startTestApp();
  await app.addOrganisedMemory(DENTIST_NOTE);
  await app.services.notifications.reconcileSchedule();
  await app.kill();
  await app.device.secretStore.writeSecret('key-4c1f');

  await resetInstallation(app.device);

  expect(app.device.databaseFile.readBytes()).toHaveLength(0);
  expect(app.device.secretStore.state.secret).toBeNull();
  expect(app.device.notificationDriver.listArmedEntries()).toEqual([]);
});
