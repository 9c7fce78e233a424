import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { Priority } from '../../types/memory';
import { Typography } from '../UI/Typography';

interface PriorityBadgeProps {
  priority: Priority;
}

export function PriorityBadge({ priority }: PriorityBadgeProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const surfaceStyle = {
    high: { borderColor: colors.primary, backgroundColor: colors.primary },
    medium: { borderColor: colors.outline },
    low: { borderColor: colors.elevation.level0 },
  }[priority];
  return (
    <View style={[styles.badge, surfaceStyle]}>
      <Typography variant="caption" tone={priority === 'high' ? 'onPrimary' : 'muted'}>
        {t(`common.priorities.${priority}`)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.s, borderRadius: RADIUS.tag, borderWidth: 1 },
});
