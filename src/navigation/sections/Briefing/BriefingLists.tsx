import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { BriefingSection } from '../../../components/Briefing/BriefingSection';
import { ItemRow } from '../../../components/Items/ItemRow';
import { NoticeBanner } from '../../../components/UI/NoticeBanner';
import { TextLink } from '../../../components/UI/TextLink';
import { useItemToggle } from '../../../hooks/useItemToggle';
import { useOpenMemory } from '../../../hooks/useOpenMemory';
import { isAllClear } from '../../../rules/briefing/briefingContent';
import type { Briefing, ItemSelection } from '../../../types/briefing';
import type { ListedItem } from '../../../types/memory';
import { OccurrenceList } from '../Reminders/OccurrenceList';

interface BriefingListsProps {
  briefing: Briefing;
}

export function BriefingLists({ briefing }: BriefingListsProps) {
  const { pendingTasks, otherDueItems, highPriorityReminders, shoppingItems } = briefing;
  const { familyActivities, otherRemindersToday, remindersTomorrow, itemsDueTomorrow } = briefing;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMemory = useOpenMemory();
  const toggleItem = useItemToggle({ offersUndo: true });
  const emptyText = isAllClear(briefing) ? undefined : t('briefing.emptySection');
  // The sections below the first render after the first frame.
  const showsAllSections = useDeferredValue(true, false);

  function renderItems(items: ListedItem[]) {
    return items.map((item) => (
      <ItemRow key={item.id} item={item} onToggle={toggleItem} onOpenMemory={openMemory} />
    ));
  }

  function renderMoreLink({ items, totalCount }: ItemSelection, screen: 'Tasks' | 'ToBuy') {
    const count = totalCount - items.length;
    if (count === 0) return null;
    return (
      <TextLink label={t('briefing.more', { count })} onPress={() => navigation.navigate(screen)} />
    );
  }

  return (
    <>
      <BriefingSection
        title={t('briefing.sections.pendingTasks')}
        entryCount={pendingTasks.totalCount}
        emptyText={emptyText}
      >
        {renderItems(pendingTasks.items)}
        {otherDueItems.length > 0 && (
          <NoticeBanner
            icon="alarm-outline"
            message={t('briefing.alsoDue', {
              items: otherDueItems.map((item) => item.text).join(', '),
            })}
          />
        )}
        {renderMoreLink(pendingTasks, 'Tasks')}
      </BriefingSection>
      {showsAllSections && (
        <>
          <BriefingSection
            title={t('briefing.sections.highPriorityReminders')}
            entryCount={highPriorityReminders.length}
            emptyText={emptyText}
          >
            <OccurrenceList occurrences={highPriorityReminders} />
          </BriefingSection>
          <BriefingSection
            title={t('briefing.sections.shoppingItems')}
            entryCount={shoppingItems.totalCount}
            emptyText={emptyText}
          >
            {renderItems(shoppingItems.items)}
            {renderMoreLink(shoppingItems, 'ToBuy')}
          </BriefingSection>
          <BriefingSection
            title={t('briefing.sections.familyActivities')}
            entryCount={familyActivities.length}
            emptyText={emptyText}
          >
            <OccurrenceList occurrences={familyActivities} />
          </BriefingSection>
          <BriefingSection
            title={t('briefing.sections.otherRemindersToday')}
            entryCount={otherRemindersToday.length}
          >
            <OccurrenceList occurrences={otherRemindersToday} />
          </BriefingSection>
          <BriefingSection
            title={t('briefing.sections.tomorrow')}
            entryCount={remindersTomorrow.length + itemsDueTomorrow.length}
          >
            <OccurrenceList occurrences={remindersTomorrow} showsDates={false} />
            {renderItems(itemsDueTomorrow)}
          </BriefingSection>
        </>
      )}
    </>
  );
}
