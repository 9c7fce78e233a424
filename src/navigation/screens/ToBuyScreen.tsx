import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AisleOrderDialog } from '../../components/Shopping/AisleOrderDialog';
import { ProductDialog } from '../../components/Shopping/ProductDialog';
import { ProductList } from '../../components/Shopping/ProductList';
import { QueryFallback } from '../../components/UI/QueryFallback';
import { RoundButton } from '../../components/UI/RoundButton';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useFeedback } from '../../hooks/useFeedback';
import { useGoBack } from '../../hooks/useGoBack';
import { useOpenMemory } from '../../hooks/useOpenMemory';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useTickableList } from '../../hooks/useTickableList';
import { formatSharedList } from '../../rules/sharing/formatSharedList';
import { resolveAisleOrder } from '../../rules/shopping/aisles';
import type { AisleRow } from '../../rules/shopping/buildList';
import { ShareTextButton } from '../sections/Common/ShareTextButton';
import { ShoppingComposer } from '../sections/Shopping/ShoppingComposer';
import { UnsortedShoppingOffer } from '../sections/Shopping/UnsortedShoppingOffer';

export function ToBuyScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const openMemory = useOpenMemory();
  const { settings, shopping } = useServices();
  const { runAction, offerUndo } = useFeedback();
  const aisleOrder = resolveAisleOrder(useSettings().aisleOrder);
  const { query, list, toggleRow, postponeUnfreeze, unfreezeList } = useTickableList();
  const storedList = query.data;
  const [selectedRow, setSelectedRow] = useState<AisleRow | null>(null);
  const [isOrderingAisles, setIsOrderingAisles] = useState(false);

  async function removeRow(row: AisleRow) {
    const undo = await shopping.deleteRow(row);
    offerUndo(t('memory.item.removed', { text: row.name }), undo);
    await unfreezeList();
  }

  const actions = (
    <>
      <RoundButton
        icon="swap-vertical-outline"
        accessibilityLabel={t('shopping.aisleOrder.title')}
        onPress={() => setIsOrderingAisles(true)}
      />
      {storedList && storedList.aisles.length > 0 && (
        <ShareTextButton getText={() => formatSharedList(storedList, t)} />
      )}
    </>
  );
  // The offer loads after the list. In the footer it moves no row.
  const footer = list && (
    <>
      <UnsortedShoppingOffer onSorted={unfreezeList} />
      <ShoppingComposer list={list} onAdded={unfreezeList} />
    </>
  );

  return (
    <ScreenFrame
      title={t('shopping.title')}
      onBack={goBack}
      actions={actions}
      footer={footer}
      isScrollable={false}
    >
      {list ? (
        <ProductList
          list={list}
          onToggleRow={toggleRow}
          onOpenRow={setSelectedRow}
          onInteract={postponeUnfreeze}
        />
      ) : (
        <QueryFallback query={query} />
      )}
      {selectedRow && (
        <ProductDialog
          row={selectedRow}
          aisleOrder={aisleOrder}
          onOpenMemory={openMemory}
          onSelectAisle={(aisle) =>
            runAction(() => shopping.setAisle(selectedRow.productKey, aisle))
          }
          onRemove={() => runAction(() => removeRow(selectedRow))}
          onClose={() => setSelectedRow(null)}
        />
      )}
      {isOrderingAisles && (
        <AisleOrderDialog
          initialOrder={aisleOrder}
          onSubmit={(order) => settings.updateSettings({ aisleOrder: order })}
          onClose={() => setIsOrderingAisles(false)}
        />
      )}
    </ScreenFrame>
  );
}
