import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface TagProps {
  icon: IconName;
  label: string;
  tone?: 'muted' | 'error';
}

export function Tag({ icon, label, tone = 'muted' }: TagProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name={icon} size={14} tone={tone} />
      <Typography variant="caption" tone={tone} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
  },
  label: { flexShrink: 1 },
});
