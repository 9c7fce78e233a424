import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { moveAisle } from '../../rules/shopping/aisles';
import type { Aisle } from '../../rules/vocabulary/products';
import { ReorderRow } from '../Items/ReorderRow';
import { FormDialog } from '../UI/FormDialog';
import { Typography } from '../UI/Typography';

interface AisleOrderDialogProps {
  initialOrder: Aisle[];
  onSubmit: (order: Aisle[]) => Promise<unknown>;
  onClose: () => void;
}

export function AisleOrderDialog({ initialOrder, onSubmit, onClose }: AisleOrderDialogProps) {
  const { t } = useTranslation();
  const [order, setOrder] = useState(initialOrder);
  return (
    <FormDialog
      title={t('shopping.aisleOrder.title')}
      hasChanges={!isDeepEqual(order, initialOrder)}
      onSubmit={() => onSubmit(order)}
      onClose={onClose}
    >
      <Typography tone="muted">{t('shopping.aisleOrder.hint')}</Typography>
      <View>
        {order.map((aisle, index) => (
          <ReorderRow
            key={aisle}
            text={t(`shopping.aisles.${aisle}`)}
            isFirst={index === 0}
            isLast={index === order.length - 1}
            onMove={(direction) => setOrder(moveAisle(order, aisle, direction))}
          />
        ))}
      </View>
    </FormDialog>
  );
}
