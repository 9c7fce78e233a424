import { useState } from 'react';
import { MonthGrid } from '../../components/Calendar/MonthGrid';
import { MonthHeader } from '../../components/Calendar/MonthHeader';
import { PillButton } from '../../components/UI/PillButton';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useGoBack } from '../../hooks/useGoBack';
import { useStoredData } from '../../hooks/useStoredData';
import { useWording } from '../../hooks/useWording';
import { formatLocalDate, parseLocalDate } from '../../rules/time/calendar';
import type { ScreenProps } from '../routes';
import { DayAgenda } from '../sections/Calendar/DayAgenda';

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>) {
  const { t, dates } = useWording();
  const goBack = useGoBack();
  const [selectedDate, setSelectedDate] = useState(dates.today);
  const month = parseLocalDate(selectedDate).startOf('month');
  const firstDate = formatLocalDate(month);
  const { data: busyDates = [] } = useStoredData(['busyDates', firstDate], ({ reminders }) =>
    reminders.listBusyDates(firstDate, formatLocalDate(month.endOf('month'))),
  );

  function changeMonth(monthCount: number) {
    const nextMonth = month.add(monthCount, 'month');
    const isThisMonth = nextMonth.isSame(parseLocalDate(dates.today), 'month');
    setSelectedDate(isThisMonth ? dates.today : formatLocalDate(nextMonth));
  }

  const todayButton = selectedDate !== dates.today && (
    <PillButton
      label={t('common.days.today')}
      variant="text"
      onPress={() => setSelectedDate(dates.today)}
    />
  );

  return (
    <ScreenFrame title={t('calendar.title')} onBack={goBack} actions={todayButton}>
      <MonthHeader firstDate={firstDate} onChangeMonth={changeMonth} />
      <MonthGrid
        firstDate={firstDate}
        selectedDate={selectedDate}
        busyDates={busyDates}
        onSelect={setSelectedDate}
      />
      <DayAgenda
        key={selectedDate}
        date={selectedDate}
        onCapture={() => navigation.navigate('Capture')}
      />
    </ScreenFrame>
  );
}
