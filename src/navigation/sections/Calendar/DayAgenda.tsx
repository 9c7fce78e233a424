import { useCallback, useState } from 'react';
import { ItemRow } from '../../../components/Items/ItemRow';
import { EmptyMessage } from '../../../components/UI/EmptyMessage';
import { QueryFallback } from '../../../components/UI/QueryFallback';
import { SectionHeading } from '../../../components/UI/SectionHeading';
import { TextLink } from '../../../components/UI/TextLink';
import { PAGE_SIZE } from '../../../constants/limits';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useItemToggle } from '../../../hooks/useItemToggle';
import { useStoredData } from '../../../hooks/useStoredData';
import { useWording } from '../../../hooks/useWording';
import type { ListedItem } from '../../../types/memory';
import type { LocalDate } from '../../../types/time';
import { capitaliseFirstLetter } from '../../../utils/text';
import { DueItemDialog } from './DueItemDialog';
import { OccurrenceList } from '../Reminders/OccurrenceList';

interface DayAgendaProps {
  date: LocalDate;
  onCapture: () => void;
}

function DueItemRow({ item }: { item: ListedItem }) {
  const toggleItem = useItemToggle({ offersUndo: false });
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = useCallback(() => setIsDialogOpen(true), []);
  return (
    <>
      <ItemRow item={item} onToggle={toggleItem} onOpenMemory={openDialog} />
      {isDialogOpen && <DueItemDialog item={item} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

/** The reminders and due items of one day. */
export function DayAgenda({ date, onCapture }: DayAgendaProps) {
  const { t, dates } = useWording();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  // One extra row reveals whether more exist.
  const agenda = useStoredData(
    ['agenda', date, rowCount],
    ({ reminders }) => reminders.getAgenda(date, rowCount + 1),
    { keepsPreviousData: true },
  );
  const { occurrences = [], dueItems = [] } = agenda.data ?? {};
  const longestLength = Math.max(occurrences.length, dueItems.length);
  const title = capitaliseFirstLetter(dates.formatLongDate(date));
  useAnnouncement(title);

  return (
    <>
      <SectionHeading title={title} />
      <QueryFallback query={agenda}>
        <OccurrenceList occurrences={occurrences.slice(0, rowCount)} showsDates={false} />
        {dueItems.slice(0, rowCount).map((item) => (
          <DueItemRow key={item.id} item={item} />
        ))}
        {longestLength > rowCount && (
          <TextLink
            label={t('reminders.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
        {longestLength === 0 && (
          <EmptyMessage
            icon="calendar-clear-outline"
            message={t('calendar.empty')}
            action={{ label: t('home.capture'), onPress: onCapture }}
          />
        )}
      </QueryFallback>
    </>
  );
}
