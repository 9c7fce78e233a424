import type { TFunction } from 'i18next';
import type { ChecklistItem, Memory } from '../../types/memory';
import type { MemoryRecord } from '../../types/record';
import type { Reminder } from '../../types/reminder';
import { joinDetails } from '../../utils/text';
import type { DateFormatter } from '../time/dateFormatter';
import { formatSharedText } from './formatSharedText';

/** An unsorted memory's title is only the start of its text, so the whole text is shared. */
function getHeader({ title, summary, rawText, organisedBy, editedFields }: Memory) {
  if (organisedBy !== null) return { title, subtitle: summary, body: '' };
  if (editedFields.includes('title')) return { title, subtitle: summary, body: rawText };
  return { title: rawText, subtitle: '', body: summary };
}

export function formatSharedMemory(
  record: MemoryRecord,
  t: TFunction,
  dates: DateFormatter,
): string {
  const { memory, items, reminders } = record;
  const { title, subtitle, body } = getHeader(memory);

  function formatItem({ text, done, dueDate }: ChecklistItem) {
    return joinDetails([
      `${done ? '☑' : '☐'} ${text}`,
      !done && dueDate && t('memory.item.dueOn', { date: dates.formatDate(dueDate) }),
    ]);
  }

  function formatReminder({ label, fireAt }: Reminder) {
    return joinDetails([dates.formatDateTime(fireAt), label]);
  }

  return formatSharedText({
    title,
    subtitle,
    sections: [
      { lines: [body], lineStyle: 'paragraph' },
      { heading: t('recipes.ingredients.title'), lines: memory.ingredients },
      { heading: t('recipes.methodSteps.title'), lines: memory.methodSteps, lineStyle: 'numbered' },
      { heading: t('memory.checklist'), lines: items.map(formatItem), lineStyle: 'paragraph' },
      {
        heading: t('sharing.reminders'),
        lines: reminders.filter(({ state }) => state !== 'cancelled').map(formatReminder),
      },
    ],
  });
}
