import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { TextLink } from './TextLink';
import type { LabelledAction } from './TextLink';
import { Typography } from './Typography';

interface NoticeBannerProps {
  message: string;
  variant?: 'info' | 'error';
  icon?: IconName;
  action?: LabelledAction;
  onDismiss?: () => void;
}

export function NoticeBanner({ message, variant, icon, action, onDismiss }: NoticeBannerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isError = variant === 'error';
  const tone = isError ? 'onErrorContainer' : 'default';
  const backgroundColor = isError ? colors.errorContainer : colors.elevation.level2;
  const defaultIcon = isError ? 'alert-circle-outline' : 'information-circle-outline';
  useAnnouncement(isError ? message : null);

  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.banner, { backgroundColor }]}>
      <View style={styles.content}>
        <Icon name={icon ?? defaultIcon} size={20} tone={isError ? tone : 'muted'} />
        <View style={styles.body}>
          <Typography variant="bodySmall" tone={tone}>
            {message}
          </Typography>
          {action && (
            <View style={styles.action}>
              <TextLink {...action} />
            </View>
          )}
        </View>
      </View>
      {onDismiss && (
        <RoundButton icon="close" accessibilityLabel={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: RADIUS.card, marginVertical: SPACE.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.m,
    paddingHorizontal: 14,
    paddingVertical: SPACE.m,
  },
  body: { flex: 1 },
  // The link's touch target overlaps the surrounding padding.
  action: { marginVertical: -SPACE.m },
});
