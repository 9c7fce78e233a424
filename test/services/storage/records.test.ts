import { insertRecords, selectCondensedRecords } from '../../../src/services/storage/records';
import { buildRecord } from '../../support/builders';
import { startTestApp } from '../../support/testApp';

test('a condensed record keeps the latest entry of each action on each reminder', async () => {
  const { database } = (await startTestApp()).services;
  const record = buildRecord('Tablets and the yearly check-up');
  const memoryId = record.memory.id;
  const log = [
    ['tablets', 'done', '2027-01-06T08:00:00.000Z'],
    ['tablets', 'skipped', '2027-01-05T08:00:00.000Z'],
    ['tablets', 'done', '2027-01-04T08:00:00.000Z'],
    ['check-up', 'done', '2026-03-01T08:00:00.000Z'],
  ].map(([reminderId, action, recordedAt], index) => ({
    id: `entry-${index}`,
    memoryId,
    reminderId,
    itemId: null,
    occurrenceKey: recordedAt,
    action,
    recordedAt,
  }));
  await database.write((transaction) => insertRecords(transaction, [{ ...record, log }]));

  const [condensed] = await database.read((connection) =>
    selectCondensedRecords(connection, [memoryId]),
  );

  expect(condensed.log.map((entry) => entry.id)).toEqual(['entry-0', 'entry-1', 'entry-3']);
});
