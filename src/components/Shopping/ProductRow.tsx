import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AisleRow } from '../../rules/shopping/buildList';
import { formatQuantities } from '../../rules/shopping/quantities';
import { CheckboxRow } from '../UI/CheckboxRow';

interface ProductRowProps {
  row: AisleRow;
  /** It depends on the section and not on `row.done`, so that a tick keeps the row's height. */
  showsSource: boolean;
  onToggle: (row: AisleRow, done: boolean) => void;
  onOpen: (row: AisleRow) => void;
}

/** A product on the shopping list. It renders again only when its own data changes. */
export const ProductRow = memo(function ProductRow(props: ProductRowProps) {
  const { row, showsSource, onToggle, onOpen } = props;
  const { t } = useTranslation();
  const memoryCount = new Set(row.items.map((item) => item.memoryId)).size;
  const source =
    memoryCount > 1 ? t('shopping.fromMemories', { memoryCount }) : row.items[0]?.memoryTitle;
  return (
    <CheckboxRow
      title={row.name}
      subtitle={showsSource && source !== row.name ? source : undefined}
      value={formatQuantities(row.quantities, t('shopping.decimalSeparator'))}
      isChecked={row.done}
      onChange={(done) => onToggle(row, done)}
      onPress={() => onOpen(row)}
    />
  );
}, isDeepEqual);
