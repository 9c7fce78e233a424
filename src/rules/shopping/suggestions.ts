import type { Product } from '../../types/shopping';
import { groupBy, removeDuplicates } from '../../utils/collections';
import { foldText } from '../../utils/text';
import { indexOpenRows } from './buildList';
import type { ShoppingList } from './buildList';
import { parseProduct } from './parseProduct';

const MAX_SUGGESTION_COUNT = 10;

export interface Suggestion extends Product {
  /** The text to add: the name, with the quantity that the user has typed. */
  itemText: string;
}

/** Returns each product once, most often bought first. Ties keep the order of `purchases`. */
export function rankPurchases(purchases: Product[]): Product[] {
  return [...groupBy(purchases, (purchase) => purchase.productKey).values()]
    .sort((first, second) => second.length - first.length)
    .flatMap((group) => group.slice(0, 1))
    .map(({ productKey, name }) => ({ productKey, name }));
}

/**
 * Suggests earlier purchases that are not on the list. With a `partialText`, they complete it.
 * Without one, the contents of the basket are omitted, because they were bought a moment ago.
 */
export function suggestProducts(
  purchases: Product[],
  list: ShoppingList,
  partialText: string,
): Suggestion[] {
  const openRows = indexOpenRows(list);
  const basketKeys = new Set(list.basket.map((row) => row.productKey));
  const partialName = parseProduct(partialText).name;
  if (!partialText.endsWith(partialName)) return [];
  const quantityText = partialText.slice(0, partialText.length - partialName.length);

  function isRelevant({ productKey, name }: Product) {
    if (openRows.has(productKey)) return false;
    if (partialName === '') return !basketKeys.has(productKey);
    return ` ${foldText(name)}`.includes(` ${foldText(partialName)}`);
  }

  return removeDuplicates([...purchases, ...list.basket], (product) => product.productKey)
    .filter(isRelevant)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ productKey, name }) => ({ productKey, name, itemText: quantityText + name }));
}
