import { buildList, classifyProduct } from '../../src/rules/shopping/buildList';
import type { ShoppingList } from '../../src/rules/shopping/buildList';
import { formatQuantities } from '../../src/rules/shopping/quantities';
import type { ShoppingRow } from '../../src/types/shopping';
import { joinDetails } from '../../src/utils/text';
import { TEST_TIME } from './builders';

/** Builds a list in which each text is an item of its own memory. */
export function buildShoppingList(openTexts: string[], basketTexts: string[] = []): ShoppingList {
  const items = [...openTexts, ...basketTexts].map((text, index) => ({
    item: {
      id: `item-${index}`,
      memoryId: `memory-${index}`,
      memoryTitle: 'Groceries',
      text,
      doneAt: index < openTexts.length ? null : TEST_TIME.now,
    },
    product: classifyProduct(text),
  }));
  return buildList(items, { aisleOrder: [], aisleOverrides: new Map() });
}

export function listOpenRows(list: ShoppingList) {
  return list.aisles.flatMap(({ rows }) => rows);
}

/** "Milk · 2 l" */
export function describeRow({ name, quantities }: ShoppingRow): string {
  return joinDetails([name, formatQuantities(quantities, '.')]);
}
