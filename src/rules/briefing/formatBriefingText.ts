import type { Briefing, ItemSelection } from '../../types/briefing';
import type { ListedItem } from '../../types/memory';
import type { ListedOccurrence } from '../../types/reminder';
import type { Wording } from '../reminders/describeRepeat';
import { formatSharedText } from '../sharing/formatSharedText';
import { isAllClear } from './briefingContent';

export function formatBriefingText(
  briefing: Briefing,
  intro: string | null,
  { t, dates }: Wording,
): string {
  function formatItems(items: ListedItem[]) {
    return items.map((item) => item.text);
  }

  function formatSelection({ items, totalCount }: ItemSelection) {
    const count = totalCount - items.length;
    return [...formatItems(items), count > 0 ? t('briefing.more', { count }) : ''];
  }

  function formatOccurrences(occurrences: ListedOccurrence[]) {
    return occurrences.map(
      ({ reminder, occurrence }) =>
        `${reminder.label} (${dates.formatRelativeDateTime(occurrence.fireAt)})`,
    );
  }

  const { pendingTasks, otherDueItems, remindersTomorrow, itemsDueTomorrow } = briefing;
  const namedTasks = { ...pendingTasks, items: [...pendingTasks.items, ...otherDueItems] };
  const sections = [
    ['pendingTasks', formatSelection(namedTasks)],
    ['highPriorityReminders', formatOccurrences(briefing.highPriorityReminders)],
    ['shoppingItems', formatSelection(briefing.shoppingItems)],
    ['familyActivities', formatOccurrences(briefing.familyActivities)],
    ['otherRemindersToday', formatOccurrences(briefing.otherRemindersToday)],
    ['tomorrow', [...formatOccurrences(remindersTomorrow), ...formatItems(itemsDueTomorrow)]],
  ] as const;
  const openingLine = isAllClear(briefing) ? t('briefing.allClear') : (intro ?? '');

  return formatSharedText({
    title: t('home.briefing'),
    subtitle: dates.formatLongDate(briefing.date),
    sections: [
      { lines: [openingLine], lineStyle: 'paragraph' },
      ...sections.map(([key, lines]) => ({
        heading: t(`briefing.sections.${key}`),
        lines: [...lines],
      })),
    ],
  });
}
