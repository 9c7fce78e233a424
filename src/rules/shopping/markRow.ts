import type { AisleRow, ShoppingList } from './buildList';

/** Sets `done` on one row without moving it to or from the basket. */
export function markRow(list: ShoppingList, rowKey: string, done: boolean): ShoppingList {
  const markRows = (rows: AisleRow[]) =>
    rows.map((row) => (row.key === rowKey ? { ...row, done } : row));
  return {
    aisles: list.aisles.map(({ aisle, rows }) => ({ aisle, rows: markRows(rows) })),
    basket: markRows(list.basket),
  };
}
