import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { listDatesOfWeek } from '../../rules/reminders/describeRepeat';
import type { LocalDate } from '../../types/time';
import { capitaliseFirstLetter } from '../../utils/text';
import { RoundButton } from '../UI/RoundButton';
import { Typography } from '../UI/Typography';

interface MonthHeaderProps {
  firstDate: LocalDate;
  onChangeMonth: (monthCount: number) => void;
}

export function MonthHeader({ firstDate, onChangeMonth }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { dates, firstWeekday } = useLocale();
  return (
    <View>
      <View style={styles.row}>
        <RoundButton
          icon="chevron-back"
          accessibilityLabel={t('calendar.previousMonth')}
          onPress={() => onChangeMonth(-1)}
        />
        <Typography variant="dialogTitle" role="heading" aria-level={2} style={styles.centred}>
          {capitaliseFirstLetter(dates.formatMonth(firstDate))}
        </Typography>
        <RoundButton
          icon="chevron-forward"
          accessibilityLabel={t('calendar.nextMonth')}
          onPress={() => onChangeMonth(1)}
        />
      </View>
      <View style={styles.row} aria-hidden>
        {listDatesOfWeek(firstWeekday).map((date) => (
          <Typography key={date} variant="caption" tone="muted" style={styles.centred}>
            {dates.formatShortWeekday(date).charAt(0).toUpperCase()}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: SPACE.xs },
  centred: { flex: 1, textAlign: 'center' },
});
