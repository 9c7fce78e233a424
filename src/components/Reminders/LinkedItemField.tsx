import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { ChecklistItem } from '../../types/memory';
import { OptionDialog } from '../UI/OptionDialog';
import { PickerField } from '../UI/PickerField';
import { Typography } from '../UI/Typography';

interface LinkedItemFieldProps {
  items: ChecklistItem[];
  itemId: string | null;
  onChange: (itemId: string | null) => void;
}

export function LinkedItemField({ items, itemId, onChange }: LinkedItemFieldProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const getItemText = (id: string | null) =>
    items.find((item) => item.id === id)?.text ?? t('reminders.editor.noItem');
  return (
    <View style={styles.field}>
      <PickerField
        label={t('reminders.editor.item')}
        icon="checkmark-circle-outline"
        value={getItemText(itemId)}
        onPress={() => setIsChoosing(true)}
      />
      <Typography variant="caption" tone="muted">
        {t('reminders.editor.itemHint')}
      </Typography>
      {isChoosing && (
        <OptionDialog
          title={t('reminders.editor.item')}
          values={[null, ...items.map((item) => item.id)]}
          selectedValue={itemId}
          getLabel={getItemText}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
