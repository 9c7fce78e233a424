import { inArray } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ZodType } from 'zod';
import {
  aisleOverrideSchema,
  itemSchema,
  logEntrySchema,
  memorySchema,
  reminderSchema,
  settingsSchema,
} from '../../rules/backup/format';
import type { BackupEntry } from '../../rules/backup/format';
import type { ExportReport } from '../../types/backup';
import { groupBy } from '../../utils/collections';
import type { Connection } from './database';
import { aisleOverrides, items, memories, occurrenceLog, reminders, settings } from './schema';
import { countRows, scanTable, selectRows } from './tableScan';
import type { ScannedRow } from './tableScan';

const CHILD_TABLES = [items, reminders, occurrenceLog];

type ChildTable = (typeof CHILD_TABLES)[number];
type RowKind = 'memory' | 'detail';

function groupByMemory(rows: ScannedRow[]) {
  return groupBy(rows, (row) => row.memoryId);
}

/** Reads the content of one export. It omits and counts each row that is unreadable or invalid. */
export function createExportReader(connection: Connection) {
  const unreadableCounts: Record<RowKind, number | null> = { memory: 0, detail: 0 };
  const scannedTables = new Map<ChildTable, Map<unknown, ScannedRow[]>>();
  let memoryCount = 0;
  let attachedRowCount = 0;

  function addUnreadableRows(kind: RowKind, rowCount: number | null) {
    const previousCount = unreadableCounts[kind];
    const isKnown = previousCount !== null && rowCount !== null;
    unreadableCounts[kind] = isKnown ? previousCount + rowCount : null;
  }

  // SQLite has no checksums, and one garbled value would make Restore refuse the whole file.
  function validateRows<Row>(kind: RowKind, schema: ZodType<Row>, rows: ScannedRow[]): Row[] {
    const validRows = rows.flatMap((row) => schema.safeParse(row).data ?? []);
    addUnreadableRows(kind, rows.length - validRows.length);
    return validRows;
  }

  async function readWholeTable(table: SQLiteTable): Promise<ScannedRow[]> {
    const rows: ScannedRow[] = [];
    addUnreadableRows('detail', await scanTable(connection, table, (batch) => rows.push(...batch)));
    return rows;
  }

  /** Uses the table's index until a query fails, and from then on one scan of the whole table. */
  async function readChildRows(table: ChildTable, memoryIds: string[]) {
    const scannedRows = scannedTables.get(table);
    if (scannedRows) return scannedRows;
    const indexedRows = await selectRows(connection, table, inArray(table.memoryId, memoryIds));
    if (indexedRows) return groupByMemory(indexedRows);
    const allRows = groupByMemory(await readWholeTable(table));
    scannedTables.set(table, allRows);
    return allRows;
  }

  function attachRows<Row>(schema: ZodType<Row>, rows: ScannedRow[] = []): Row[] {
    attachedRowCount += rows.length;
    return validateRows('detail', schema, rows);
  }

  async function buildEntries(memoryRows: ScannedRow[]): Promise<BackupEntry[]> {
    const validMemories = validateRows('memory', memorySchema, memoryRows);
    const memoryIds = validMemories.map((memory) => memory.id);
    const itemRows = await readChildRows(items, memoryIds);
    const reminderRows = await readChildRows(reminders, memoryIds);
    const logRows = await readChildRows(occurrenceLog, memoryIds);
    return validMemories.map((memory) => ({
      ...memory,
      items: attachRows(itemSchema, itemRows.get(memory.id)),
      reminders: attachRows(reminderSchema, reminderRows.get(memory.id)),
      log: attachRows(logEntrySchema, logRows.get(memory.id)),
    }));
  }

  async function countChildRows(table: ChildTable): Promise<number> {
    const scannedRows = scannedTables.get(table);
    if (scannedRows) return [...scannedRows.values()].flat().length;
    return (await countRows(connection, table)) ?? (await readWholeTable(table)).length;
  }

  /** Counts the rows whose memory is lost, or which a garbled key hid without any error. */
  async function countUnattachedRows(): Promise<number> {
    let childRowCount = 0;
    for (const table of CHILD_TABLES) childRowCount += await countChildRows(table);
    return Math.max(0, childRowCount - attachedRowCount);
  }

  async function readPreferences() {
    const settingsRows = await readWholeTable(settings);
    const overrideRows = await readWholeTable(aisleOverrides);
    return {
      settings: validateRows('detail', settingsSchema, settingsRows)[0] ?? null,
      aisleOverrides: validateRows('detail', aisleOverrideSchema, overrideRows),
    };
  }

  /** Passes the memories to `handleEntries` in batches, with the fraction read so far. */
  async function readEntries(
    handleEntries: (entries: BackupEntry[], fraction: number) => Promise<void>,
  ): Promise<void> {
    const totalCount = (await countRows(connection, memories)) || Infinity;
    const unreadableCount = await scanTable(connection, memories, async (rows) => {
      const entries = await buildEntries(rows);
      memoryCount += entries.length;
      await handleEntries(entries, memoryCount / totalCount);
    });
    addUnreadableRows('memory', unreadableCount);
    addUnreadableRows('detail', await countUnattachedRows());
  }

  function getReport(): ExportReport {
    return {
      memoryCount,
      unreadableMemoryCount: unreadableCounts.memory,
      unreadableDetailCount: unreadableCounts.detail,
      isComplete: unreadableCounts.memory === 0 && unreadableCounts.detail === 0,
    };
  }

  return { readPreferences, readEntries, getReport };
}
