import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import { Icon } from './Icon';
import { PillButton } from './PillButton';
import type { LabelledAction } from './TextLink';
import { Typography } from './Typography';

interface EmptyMessageProps {
  icon: IconName;
  message: string;
  action?: LabelledAction;
}

export function EmptyMessage({ icon, message, action }: EmptyMessageProps) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={48} tone="faint" />
      <Typography tone="muted" style={styles.message}>
        {message}
      </Typography>
      {action && <PillButton variant="outlined" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.l,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xxl,
  },
  message: { width: '100%', maxWidth: 300, textAlign: 'center' },
});
