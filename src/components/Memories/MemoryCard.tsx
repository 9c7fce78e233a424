import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLocale } from '../../hooks/useLocale';
import type { SortingStatus } from '../../rules/memories/sortingStatus';
import type { MemoryOverview } from '../../types/memory';
import { OutlinedCard } from '../UI/OutlinedCard';
import { PressableArea } from '../UI/PressableArea';
import { Tag } from '../UI/Tag';
import { SplitRow } from '../UI/SplitRow';
import { Typography } from '../UI/Typography';
import { WrappingRow } from '../UI/WrappingRow';
import { PriorityBadge } from './PriorityBadge';
import { SortingStatusTag } from './SortingStatusTag';

interface MemoryCardProps extends PropsWithChildren {
  overview: MemoryOverview;
  status: SortingStatus | null;
  onPress: () => void;
}

/** `children` are the card's own controls, which lie outside its main touch target. */
export function MemoryCard({ overview, status, onPress, children }: MemoryCardProps) {
  const { memory, itemCount, doneItemCount, nextReminder } = overview;
  const { t } = useTranslation();
  const { dates } = useLocale();
  const { colors } = useAppTheme();
  const stripeColour = {
    high: colors.primary,
    medium: colors.outline,
    low: colors.elevation.level0,
  }[memory.priority];
  const categoryName = t(`common.categories.${memory.category}`);
  // The badge and the tags rely on their position and icons, so the name spells them out.
  const accessibleName = [
    memory.title,
    t('common.labelledValue', {
      label: t('memory.fields.priority'),
      value: t(`common.priorities.${memory.priority}`),
    }),
    categoryName,
    itemCount > 0 && t('common.checklistProgress', { doneCount: doneItemCount, itemCount }),
    nextReminder && t('common.nextReminder', { time: dates.formatDateTime(nextReminder.fireAt) }),
    status && t(`memory.status.${status}`),
    memory.summary,
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <OutlinedCard testID="memory-card" style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: stripeColour }]} />
      <PressableArea aria-label={accessibleName} onPress={() => onPress()} style={styles.body}>
        <SplitRow trailing={<PriorityBadge priority={memory.priority} />} style={styles.header}>
          <Typography variant="cardTitle" numberOfLines={2}>
            {memory.title}
          </Typography>
        </SplitRow>
        {memory.summary !== '' && (
          <Typography variant="bodySmall" tone="muted" numberOfLines={2}>
            {memory.summary}
          </Typography>
        )}
        <View style={styles.tags}>
          <WrappingRow rowGap={6}>
            <Tag icon={CATEGORY_ICONS[memory.category]} label={categoryName} />
            {itemCount > 0 && (
              <Tag icon="checkbox-outline" label={`${doneItemCount}/${itemCount}`} />
            )}
            {nextReminder && (
              <Tag
                icon={nextReminder.isRepeating ? 'repeat-outline' : 'notifications-outline'}
                label={dates.formatRelativeDateTime(nextReminder.fireAt)}
              />
            )}
            {status && <SortingStatusTag status={status} />}
          </WrappingRow>
        </View>
      </PressableArea>
      {children}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 6 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  body: { gap: SPACE.xs, padding: SPACE.l },
  header: { alignItems: 'flex-start' },
  tags: { marginTop: SPACE.xs },
});
