import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

interface PickerFieldProps {
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A labelled field that opens a picker instead of the keyboard. */
export function PickerField({ label, value, icon, onPress, onClear }: PickerFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.field}>
      <Typography variant="label" aria-hidden>
        {label}
      </Typography>
      <View style={[styles.outline, { borderColor: colors.outline }]}>
        <PressableArea
          aria-label={t('common.labelledValue', { label, value })}
          onPress={() => onPress()}
          style={styles.button}
        >
          <Icon name={icon} size={20} tone="muted" />
          <Typography style={styles.value}>{value}</Typography>
        </PressableArea>
        {onClear && (
          <RoundButton
            icon="close"
            accessibilityLabel={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: 6 },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
