import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../UI/Icon';
import { PressableArea } from '../UI/PressableArea';
import { RoundButton } from '../UI/RoundButton';
import { Typography } from '../UI/Typography';

interface HomeHeaderProps {
  onNavigate: (screen: 'Briefing' | 'Settings' | 'Ask' | 'Tasks' | 'ToBuy' | 'Calendar') => void;
}

const SHORTCUTS = [
  { screen: 'Tasks', icon: 'checkmark-circle-outline', labelKey: 'home.openTasks' },
  { screen: 'ToBuy', icon: 'cart-outline', labelKey: 'home.toBuy' },
  { screen: 'Calendar', icon: 'calendar-outline', labelKey: 'home.calendar' },
] as const;

export function HomeHeader({ onNavigate }: HomeHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Typography variant="screenTitle" role="heading">
          {t('common.appName')}
        </Typography>
        <View style={styles.titleButtons}>
          <RoundButton
            icon="newspaper-outline"
            accessibilityLabel={t('home.briefing')}
            onPress={() => onNavigate('Briefing')}
          />
          <RoundButton
            icon="settings-outline"
            accessibilityLabel={t('home.settings')}
            onPress={() => onNavigate('Settings')}
          />
        </View>
      </View>
      <PressableArea
        onPress={() => onNavigate('Ask')}
        style={[styles.searchBar, { borderColor: colors.outline }]}
      >
        <Icon name="search-outline" size={20} tone="muted" />
        <Typography tone="muted" style={styles.flexible}>
          {t('home.searchPlaceholder')}
        </Typography>
      </PressableArea>
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(({ screen, icon, labelKey }) => (
          <PressableArea
            key={screen}
            aria-label={t(labelKey)}
            onPress={() => onNavigate(screen)}
            style={[styles.shortcut, { backgroundColor: colors.surfaceVariant }]}
          >
            <Icon name={icon} size={18} />
            <Typography variant="bodySmall">{t(labelKey)}</Typography>
          </PressableArea>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.m, paddingTop: SPACE.l },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    marginRight: -SPACE.m,
  },
  titleButtons: { flexDirection: 'row', marginLeft: 'auto' },
  flexible: { flex: 1 },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.button,
  },
});
