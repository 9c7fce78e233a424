import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../UI/Icon';
import { ScreenFrame } from '../UI/ScreenFrame';
import { Typography } from '../UI/Typography';

interface RecoveryLayoutProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  explanation: string;
  onBack?: () => void;
}

/** Explains a fault on a full screen. `children` are its buttons, which scroll with large text. */
export function RecoveryLayout({
  icon,
  title,
  explanation,
  onBack,
  children,
}: RecoveryLayoutProps) {
  useAnnouncement(title);
  return (
    <ScreenFrame onBack={onBack}>
      <View style={styles.message}>
        <Icon name={icon} size={48} tone="faint" />
        <Typography variant="screenTitle" role="heading">
          {title}
        </Typography>
        <Typography tone="muted">{explanation}</Typography>
      </View>
      <View style={styles.buttons}>{children}</View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: SPACE.l, paddingVertical: SPACE.xl },
  buttons: { gap: SPACE.s },
});
