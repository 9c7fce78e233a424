import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AisleRow } from '../../rules/shopping/buildList';
import type { Aisle } from '../../rules/vocabulary/products';
import { DialogFrame } from '../UI/DialogFrame';
import { ListRow } from '../UI/ListRow';
import { OptionDialog } from '../UI/OptionDialog';
import { PickerField } from '../UI/PickerField';
import { PillButton } from '../UI/PillButton';
import { Typography } from '../UI/Typography';

interface ProductDialogProps {
  row: AisleRow;
  aisleOrder: Aisle[];
  onOpenMemory: (memoryId: string) => void;
  onSelectAisle: (aisle: Aisle) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** The memories and the aisle of one row. Each action closes the dialog. */
export function ProductDialog(props: ProductDialogProps) {
  const { row, aisleOrder, onOpenMemory, onSelectAisle, onRemove, onClose } = props;
  const { t } = useTranslation();
  const [isPickingAisle, setIsPickingAisle] = useState(false);

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  if (isPickingAisle) {
    return (
      <OptionDialog
        title={t('shopping.aisleFor', { name: row.name })}
        values={aisleOrder}
        selectedValue={row.aisle}
        getLabel={(aisle) => t(`shopping.aisles.${aisle}`)}
        onSelect={onSelectAisle}
        onClose={onClose}
      />
    );
  }
  return (
    <DialogFrame
      title={row.name}
      onDismiss={onClose}
      buttons={<PillButton label={t('common.close')} variant="text" onPress={onClose} />}
    >
      <View>
        <Typography variant="label">{t('shopping.sources')}</Typography>
        {row.items.map((item) => (
          <ListRow
            key={item.id}
            title={item.memoryTitle}
            subtitle={item.text}
            hasChevron
            onPress={() => closeAndRun(() => onOpenMemory(item.memoryId))}
          />
        ))}
      </View>
      <PickerField
        label={t('shopping.aisle')}
        icon="storefront-outline"
        value={t(`shopping.aisles.${row.aisle}`)}
        onPress={() => setIsPickingAisle(true)}
      />
      <PillButton
        label={t('shopping.remove')}
        icon="trash-outline"
        variant="tonal"
        onPress={() => closeAndRun(onRemove)}
      />
    </DialogFrame>
  );
}
