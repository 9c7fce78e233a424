import type { TFunction } from 'i18next';
import type { ShoppingRow } from '../../types/shopping';
import type { ShoppingList } from '../shopping/buildList';
import { formatQuantities } from '../shopping/quantities';
import { formatSharedText } from './formatSharedText';

/** Holds the open rows only: neither the basket nor the titles of their memories. */
export function formatSharedList(list: ShoppingList, t: TFunction): string {
  function formatRow({ name, quantities }: ShoppingRow) {
    const quantityText = formatQuantities(quantities, t('shopping.decimalSeparator'));
    return quantityText ? `${name} (${quantityText})` : name;
  }

  return formatSharedText({
    title: t('shopping.title'),
    sections: list.aisles.map(({ aisle, rows }) => ({
      heading: t(`shopping.aisles.${aisle}`),
      lines: rows.map(formatRow),
    })),
  });
}
