import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS } from '../../constants/icons';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { MemoryChanges } from '../../rules/memories/editFields';
import type { SortingStatus } from '../../rules/memories/sortingStatus';
import { CATEGORIES, PRIORITIES } from '../../types/memory';
import type { Memory } from '../../types/memory';
import { ChoiceChip } from '../UI/ChoiceChip';
import { Icon } from '../UI/Icon';
import { OptionDialog } from '../UI/OptionDialog';
import { PressableArea } from '../UI/PressableArea';
import { Typography } from '../UI/Typography';
import { WrappingRow } from '../UI/WrappingRow';
import type { MemoryTextField } from './MemoryTextDialog';
import { SortingStatusTag } from './SortingStatusTag';

interface MemoryHeaderProps {
  memory: Memory;
  status: SortingStatus | null;
  onEditText: (field: MemoryTextField) => void;
  onChange: (changes: MemoryChanges) => void;
}

export function MemoryHeader({ memory, status, onEditText, onChange }: MemoryHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [openDialog, setOpenDialog] = useState<'category' | 'priority' | null>(null);
  const categoryLabel = t(`common.categories.${memory.category}`);
  const priorityLabel = t(`common.priorities.${memory.priority}`);
  const summaryText = memory.summary || t('memory.addSummary');

  function describeControl(label: string, value: string) {
    return t('common.labelledValue', { label, value });
  }

  return (
    <View style={styles.header}>
      <PressableArea
        aria-label={describeControl(t('memory.edit.title'), memory.title)}
        onPress={() => onEditText('title')}
        style={styles.titleButton}
      >
        <Typography variant="screenTitle" role="heading" style={styles.title}>
          {memory.title}
        </Typography>
        <View style={[styles.editIcon, { backgroundColor: colors.surfaceVariant }]}>
          <Icon name="create-outline" size={18} />
        </View>
      </PressableArea>
      <PressableArea
        aria-label={describeControl(t('memory.edit.summary'), summaryText)}
        onPress={() => onEditText('summary')}
        style={styles.summaryButton}
      >
        <Typography tone="muted">{summaryText}</Typography>
      </PressableArea>
      <WrappingRow>
        <ChoiceChip
          icon={CATEGORY_ICONS[memory.category]}
          label={categoryLabel}
          accessibilityLabel={describeControl(t('memory.fields.category'), categoryLabel)}
          onPress={() => setOpenDialog('category')}
        />
        <ChoiceChip
          icon="flag-outline"
          label={priorityLabel}
          accessibilityLabel={describeControl(t('memory.fields.priority'), priorityLabel)}
          onPress={() => setOpenDialog('priority')}
        />
        <ChoiceChip
          icon="people-outline"
          label={t('memory.fields.isEvent')}
          isSelected={memory.isEvent}
          onPress={() => onChange({ isEvent: !memory.isEvent })}
        />
        {status && <SortingStatusTag status={status} />}
      </WrappingRow>
      {openDialog === 'category' && (
        <OptionDialog
          title={t('memory.fields.category')}
          values={CATEGORIES}
          selectedValue={memory.category}
          getLabel={(category) => t(`common.categories.${category}`)}
          getIcon={(category) => CATEGORY_ICONS[category]}
          onSelect={(category) => onChange({ category })}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'priority' && (
        <OptionDialog
          title={t('memory.fields.priority')}
          values={PRIORITIES}
          selectedValue={memory.priority}
          getLabel={(priority) => t(`common.priorities.${priority}`)}
          onSelect={(priority) => onChange({ priority })}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.s },
  titleButton: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-start',
    gap: SPACE.m,
    paddingBottom: SPACE.s,
  },
  editIcon: { padding: SPACE.s, borderRadius: RADIUS.pill },
  title: { flexShrink: 1 },
  summaryButton: { paddingBottom: SPACE.s },
});
