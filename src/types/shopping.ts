import type { ListedItem } from './memory';

export interface Quantity {
  minimum: number;
  /** Equal to `minimum` unless the quantity is a range. */
  maximum: number;
  /** A key of `UNITS`, or null for a count. */
  unit: string | null;
  /** The content of each counted pack: the 400 g of "2 x 400g tomatoes". */
  packSize: Quantity | null;
}

export interface Product {
  /** Names that differ only in case, accents or plurals share a key. */
  productKey: string;
  name: string;
}

export interface ParsedProduct extends Product {
  quantity: Quantity | null;
}

/** The columns of a `buy` item that the shopping list reads. */
export type ShoppingItem = Pick<ListedItem, 'id' | 'memoryId' | 'memoryTitle' | 'text' | 'doneAt'>;

/** The items for one product that a single tick completes or reopens. */
export interface ShoppingRow extends Product {
  /** Unique within a list. A product can be open and in the basket at once. */
  key: string;
  quantities: Quantity[];
  items: ShoppingItem[];
  done: boolean;
}
