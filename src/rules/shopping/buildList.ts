import type { ParsedProduct, ShoppingItem, ShoppingRow } from '../../types/shopping';
import { groupBy } from '../../utils/collections';
import { capitaliseFirstLetter } from '../../utils/text';
import { findProductAisle } from '../vocabulary/products';
import type { Aisle } from '../vocabulary/products';
import { isAisle, resolveAisleOrder } from './aisles';
import { findItalianProductAisle } from './italianProducts';
import { parseProduct } from './parseProduct';
import { mergeQuantities } from './quantities';

export interface ClassifiedProduct extends ParsedProduct {
  defaultAisle: Aisle;
}

interface ClassifiedItem {
  item: ShoppingItem;
  product: ClassifiedProduct;
}

export interface AisleRow extends ShoppingRow {
  aisle: Aisle;
}

export interface ShoppingList {
  /** The open rows. Aisles without rows are omitted. */
  aisles: { aisle: Aisle; rows: AisleRow[] }[];
  basket: AisleRow[];
}

interface AislePreferences {
  aisleOrder: string[];
  /** Aisle ids by product key. */
  aisleOverrides: Map<string, string>;
}

/** The slow step of building a list. It depends only on `itemText`, so callers can cache it. */
export function classifyProduct(itemText: string): ClassifiedProduct {
  const product = parseProduct(itemText);
  const name = capitaliseFirstLetter(product.name);
  const aisle = findProductAisle(name) ?? findItalianProductAisle(product.productKey);
  return { ...product, name, defaultAisle: aisle ?? 'other' };
}

/** Items completed by one tick have the same `doneAt`, so each tick is one row of the basket. */
function mergeIntoRows(items: ClassifiedItem[], aisleOverrides: Map<string, string>): AisleRow[] {
  const rowsByKey = new Map<string, AisleRow>();
  for (const { item, product } of items) {
    const { productKey, name, quantity, defaultAisle } = product;
    const done = item.doneAt !== null;
    const key = done ? `${item.doneAt} ${productKey}` : productKey;
    let row = rowsByKey.get(key);
    if (!row) {
      const override = aisleOverrides.get(productKey);
      const aisle = override && isAisle(override) ? override : defaultAisle;
      row = { key, productKey, name, aisle, done, quantities: [], items: [] };
      rowsByKey.set(key, row);
    }
    row.items.push(item);
    // In English the longer spelling is the plural, which suits a total.
    if (name.length > row.name.length) row.name = name;
    if (quantity) row.quantities = mergeQuantities([...row.quantities, quantity]);
  }
  return [...rowsByKey.values()];
}

function compareByProduct(first: AisleRow, second: AisleRow): number {
  return first.productKey < second.productKey ? -1 : 1;
}

/** Open rows are alphabetical within their aisle. The basket reverses the order of `items`. */
export function buildList(items: ClassifiedItem[], preferences: AislePreferences): ShoppingList {
  const rows = mergeIntoRows(items, preferences.aisleOverrides);
  const groups = groupBy(rows, (row) => (row.done ? 'basket' : row.aisle));
  const aisles = resolveAisleOrder(preferences.aisleOrder)
    .map((aisle) => ({ aisle, rows: (groups.get(aisle) ?? []).sort(compareByProduct) }))
    .filter((section) => section.rows.length > 0);
  return { aisles, basket: (groups.get('basket') ?? []).reverse() };
}

export function indexOpenRows(list: ShoppingList): Map<string, AisleRow> {
  return new Map(list.aisles.flatMap(({ rows }) => rows).map((row) => [row.productKey, row]));
}
