import isDeepEqual from 'fast-deep-equal';
import type { MemoryRecord } from '../../types/record';

export interface RecordChange {
  before: MemoryRecord;
  after: MemoryRecord;
}

function revertFields<Row extends object>(current: Row, before: Row, after: Row): Row {
  const reverted = { ...current };
  for (const field in before) {
    if (!isDeepEqual(before[field], after[field])) reverted[field] = before[field];
  }
  return reverted;
}

function revertRows<Row extends { id: string }>(current: Row[], before: Row[], after: Row[]) {
  const rowsById = new Map(current.map((row) => [row.id, row]));
  const afterById = new Map(after.map((row) => [row.id, row]));
  const beforeIds = new Set(before.map((row) => row.id));

  for (const afterRow of after) {
    if (!beforeIds.has(afterRow.id)) rowsById.delete(afterRow.id);
  }
  for (const beforeRow of before) {
    const afterRow = afterById.get(beforeRow.id);
    const currentRow = rowsById.get(beforeRow.id);
    if (!afterRow) rowsById.set(beforeRow.id, beforeRow);
    else if (currentRow) rowsById.set(beforeRow.id, revertFields(currentRow, beforeRow, afterRow));
  }
  return [...rowsById.values()];
}

/** Reverts one earlier change and keeps every unrelated change made since. */
export function revertChange(current: MemoryRecord, { before, after }: RecordChange): MemoryRecord {
  return {
    memory: revertFields(current.memory, before.memory, after.memory),
    items: revertRows(current.items, before.items, after.items),
    reminders: revertRows(current.reminders, before.reminders, after.reminders),
    log: revertRows(current.log, before.log, after.log),
  };
}
