import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useWording } from '../../hooks/useWording';
import { describeRepeat } from '../../rules/reminders/describeRepeat';
import type { Repeat } from '../../types/reminder';
import type { Instant, LocalDateTime } from '../../types/time';
import { NoticeBanner } from '../UI/NoticeBanner';
import { Typography } from '../UI/Typography';

interface SchedulePreviewProps {
  repeat: Repeat | null;
  start: LocalDateTime;
  /** Null if the repeat is invalid. */
  nextTimes: Instant[] | null;
}

/** Says the repeat in plain words with its next times, or why the reminder would not fire. */
export function SchedulePreview({ repeat, start, nextTimes }: SchedulePreviewProps) {
  const wording = useWording();
  const { t, dates } = wording;
  const { colors } = useAppTheme();
  if (!nextTimes) {
    return <NoticeBanner variant="error" message={t('reminders.editor.invalidRepeat')} />;
  }
  if (nextTimes.length === 0) return <NoticeBanner message={t('reminders.editor.neverRings')} />;
  if (!repeat) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}
    >
      <Typography variant="label">
        {describeRepeat({ ...repeat, startLocalTime: start }, wording)}
      </Typography>
      {nextTimes.map((fireAt, index) => (
        <Typography key={index} variant="bodySmall">
          {t(index === 0 ? 'reminders.editor.next' : 'reminders.editor.then', {
            time: dates.formatDateTime(fireAt),
          })}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs, padding: SPACE.l, borderRadius: RADIUS.card },
});
