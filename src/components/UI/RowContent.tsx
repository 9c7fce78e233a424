import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
import { Typography } from './Typography';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Short text at the end of the row, such as a time or a quantity. */
  value?: string;
  /** What a screen reader speaks instead of `value`. */
  valueLabel?: string;
  valueTone?: 'muted' | 'error';
  icon?: IconName;
  tone?: 'default' | 'muted' | 'error';
  isStruckThrough?: boolean;
  /** Content at the end of the row, inside its touch target. */
  children?: ReactNode;
}

export function RowContent(props: RowContentProps) {
  const { title, subtitle, value, valueTone = 'muted', icon, tone, isStruckThrough } = props;
  const valueText = value ? (
    <Typography
      variant="caption"
      tone={valueTone}
      aria-label={props.valueLabel}
      style={styles.value}
    >
      {value}
    </Typography>
  ) : null;
  return (
    <View style={styles.content}>
      {icon && <Icon name={icon} tone={tone} />}
      <SplitRow trailing={valueText} style={styles.texts}>
        <Typography
          tone={isStruckThrough ? 'muted' : tone}
          style={isStruckThrough && styles.struckThrough}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" tone="muted">
            {subtitle}
          </Typography>
        ) : null}
      </SplitRow>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 13,
    paddingVertical: 7,
  },
  texts: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  value: { maxWidth: '100%' },
});
