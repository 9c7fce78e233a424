import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { SectionHeading } from '../UI/SectionHeading';
import { Typography } from '../UI/Typography';

interface BriefingSectionProps extends PropsWithChildren {
  title: string;
  entryCount: number;
  /** Without it, an empty section is hidden. */
  emptyText?: string;
}

export function BriefingSection({ title, entryCount, emptyText, children }: BriefingSectionProps) {
  const isEmpty = entryCount === 0;
  if (isEmpty && !emptyText) return null;
  return (
    <View role="region" aria-label={title}>
      <SectionHeading title={title} detail={isEmpty ? undefined : String(entryCount)} />
      {isEmpty ? (
        <Typography variant="bodySmall" tone="muted" style={styles.emptyText}>
          {emptyText}
        </Typography>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingVertical: SPACE.xs },
});
