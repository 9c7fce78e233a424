import { setItemDone } from '../../rules/items/completeItem';
import { removeItem } from '../../rules/items/editItems';
import { appendBuyItems } from '../../rules/shopping/additions';
import type { Aisle } from '../../rules/vocabulary/products';
import type { ShoppingRow } from '../../types/shopping';
import type { BaseDependencies } from '../baseServices';
import { writeAisleOverride } from '../storage/shopping';

export function createListEditor({ database, editor }: BaseDependencies) {
  return {
    /** Completes or reopens every item of `row` in one transaction. */
    setRowDone: (row: ShoppingRow, done: boolean) =>
      editor.editRecords(
        row.items.map(({ id, memoryId }) => ({
          memoryId,
          transform: (record, context) => setItemDone(record, id, done, context),
        })),
      ),

    deleteRow: (row: ShoppingRow) =>
      editor.editRecords(
        row.items.map(({ id, memoryId }) => ({
          memoryId,
          transform: (record) => removeItem(record, id),
        })),
      ),

    addIngredients: (memoryId: string, itemTexts: string[]) =>
      editor.editRecord(memoryId, (record, context) => appendBuyItems(record, itemTexts, context)),

    setAisle: (productKey: string, aisle: Aisle) =>
      database.write((transaction) => writeAisleOverride(transaction, productKey, aisle)),
  };
}
