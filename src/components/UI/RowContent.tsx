import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { Icon } from './Icon';
import { Typography } from './Typography';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Short text at the end of the row, such as a time or a quantity. */
  value?: string;
  valueTone?: 'muted' | 'error';
  icon?: IconName;
  tone?: 'default' | 'muted' | 'error';
  isStruckThrough?: boolean;
  /** Content at the end of the row, inside its touch target. */
  children?: ReactNode;
}

export function RowContent(props: RowContentProps) {
  const { title, subtitle, value, valueTone = 'muted', icon, tone, isStruckThrough } = props;
  return (
    <View style={styles.content}>
      {icon && <Icon name={icon} tone={tone} />}
      <View style={styles.texts}>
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
      </View>
      {value ? (
        <Typography variant="caption" tone={valueTone} style={styles.value}>
          {value}
        </Typography>
      ) : null}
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
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  value: { maxWidth: '40%', textAlign: 'right' },
});
