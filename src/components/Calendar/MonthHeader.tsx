import { useWording } from '../../hooks/useWording';
import type { LocalDate } from '../../types/time';
import { capitaliseFirstLetter } from '../../utils/text';
import { PeriodStepper } from '../Pickers/PeriodStepper';

interface MonthHeaderProps {
  firstDate: LocalDate;
  onChangeMonth: (monthCount: number) => void;
}

export function MonthHeader({ firstDate, onChangeMonth }: MonthHeaderProps) {
  const { t, dates } = useWording();
  return (
    <PeriodStepper
      title={capitaliseFirstLetter(dates.formatMonth(firstDate))}
      previousLabel={t('calendar.previousMonth')}
      nextLabel={t('calendar.nextMonth')}
      onStep={onChangeMonth}
    />
  );
}
