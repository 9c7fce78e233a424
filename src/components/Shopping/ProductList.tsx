import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import type { AisleRow, ShoppingList } from '../../rules/shopping/buildList';
import { EmptyMessage } from '../UI/EmptyMessage';
import { screenPadding } from '../UI/ScreenFrame';
import { SectionHeading } from '../UI/SectionHeading';
import { ProductRow } from './ProductRow';

interface ProductListProps {
  list: ShoppingList;
  onToggleRow: (row: AisleRow, done: boolean) => void;
  onOpenRow: (row: AisleRow) => void;
  /** Called when the user touches or scrolls the list. */
  onInteract: () => void;
}

const BASKET_KEY = 'basket';

export function ProductList(props: ProductListProps) {
  const { list, onToggleRow, onOpenRow, onInteract } = props;
  const { t } = useTranslation();
  const sections = [
    ...list.aisles.map(({ aisle, rows }) => ({
      key: aisle,
      title: t(`shopping.aisles.${aisle}`),
      data: rows,
    })),
    { key: BASKET_KEY, title: t('shopping.basket'), data: list.basket },
  ].filter((section) => section.data.length > 0);
  const isAllBought = list.aisles.length === 0 && list.basket.length > 0;

  return (
    <SectionList
      sections={sections}
      keyExtractor={(row) => row.key}
      renderItem={({ item, section }) => (
        <ProductRow
          row={item}
          showsSource={section.key !== BASKET_KEY}
          onToggle={onToggleRow}
          onOpen={onOpenRow}
        />
      )}
      renderSectionHeader={({ section }) => (
        <SectionHeading
          title={section.title}
          detail={section.key === BASKET_KEY ? String(section.data.length) : undefined}
        />
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        isAllBought ? (
          <EmptyMessage icon="bag-check-outline" message={t('shopping.allBought')} />
        ) : null
      }
      ListEmptyComponent={<EmptyMessage icon="cart-outline" message={t('shopping.empty')} />}
      onTouchStart={onInteract}
      onScroll={onInteract}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={screenPadding}
    />
  );
}
