import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Typography } from './Typography';

interface SectionHeadingProps {
  title: string;
  /** A count or progress text at the end of the line. */
  detail?: string;
  /** What a screen reader speaks instead of `detail`. */
  detailLabel?: string;
}

export function SectionHeading({ title, detail, detailLabel }: SectionHeadingProps) {
  return (
    <View style={styles.heading}>
      <Typography variant="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Typography>
      {detail ? (
        <Typography variant="caption" tone="muted" role="note" aria-label={detailLabel}>
          {detail}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingTop: SPACE.gutter,
    paddingBottom: SPACE.xs,
  },
  title: { flex: 1 },
});
