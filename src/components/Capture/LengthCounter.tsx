import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Typography } from '../UI/Typography';

interface LengthCounterProps {
  length: number;
  maxLength: number;
}

export function LengthCounter({ length, maxLength }: LengthCounterProps) {
  const { t } = useTranslation();
  return (
    <Typography
      role="note"
      aria-label={t('common.characterCount', { length, maxLength })}
      variant="caption"
      tone={length > maxLength ? 'error' : 'muted'}
      style={styles.text}
    >
      {`${length} / ${maxLength}`}
    </Typography>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACE.m },
});
