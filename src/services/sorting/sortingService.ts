import { applyReading } from '../../rules/sorting/applyReading';
import { readMemory } from '../../rules/sorting/readMemory';
import type { RecordTransform } from '../../types/record';
import { yieldToEventLoop } from '../../utils/async';
import { splitIntoBatches } from '../../utils/collections';
import type { ServiceContext } from '../context';
import { transformRecord, writeTransformedRecord } from '../memories/recordEditor';
import type { Connection } from '../storage/database';
import {
  countUnsortedMemories,
  selectNewestUnsortedMemories,
  selectUnsortedMemoryIds,
} from '../storage/memories';
import { selectCompleteRecords } from '../storage/records';

const BACKLOG_BATCH_SIZE = 20;
const BACKLOG_SAMPLE_SIZE = 8;

export function createSortingService({ database, getEditContext, systemSettings }: ServiceContext) {
  const sortRecord: RecordTransform = (record, context) => {
    // An AI result can commit between the tap and this transaction.
    if (record.memory.organisedBy !== null) return record;
    const reading = readMemory(record.memory, systemSettings.getLocale().languageTag);
    return reading ? applyReading(record, reading, context) : record;
  };

  async function sortMemory(memoryId: string): Promise<void> {
    await database.write((transaction) =>
      transformRecord(transaction, { memoryId, transform: sortRecord }, getEditContext()),
    );
  }

  async function sortBatch(transaction: Connection, memoryIds: string[]): Promise<number> {
    let sortedCount = 0;
    const context = getEditContext();
    for (const record of await selectCompleteRecords(transaction, memoryIds)) {
      const { after } = await writeTransformedRecord(transaction, record, sortRecord, context);
      if (after.memory.organisedBy !== null) sortedCount += 1;
    }
    return sortedCount;
  }

  /** Sorts every unsorted memory in batches. Those that are not in English are skipped. */
  async function sortBacklog() {
    const memoryIds = await database.read(selectUnsortedMemoryIds);
    let sortedCount = 0;
    for (const batch of splitIntoBatches(memoryIds, BACKLOG_BATCH_SIZE)) {
      sortedCount += await database.write((transaction) => sortBatch(transaction, batch));
      await yieldToEventLoop();
    }
    return { sortedCount, skippedCount: memoryIds.length - sortedCount };
  }

  function getBacklog() {
    return database.read(async (connection) => ({
      memoryCount: await countUnsortedMemories(connection),
      newestMemories: await selectNewestUnsortedMemories(connection, BACKLOG_SAMPLE_SIZE),
    }));
  }

  return { sortMemory, sortBacklog, getBacklog };
}
