import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { listDatesOfWeek } from '../../rules/reminders/describeRepeat';
import { Typography } from '../UI/Typography';

export function WeekdayInitials() {
  const { dates, firstWeekday } = useLocale();
  return (
    <View style={styles.row} aria-hidden>
      {listDatesOfWeek(firstWeekday).map((date) => (
        <Typography key={date} variant="caption" tone="muted" style={styles.initial}>
          {dates.formatShortWeekday(date).charAt(0).toUpperCase()}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginVertical: SPACE.xs },
  initial: { flex: 1, textAlign: 'center' },
});
