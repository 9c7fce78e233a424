import type { Memory } from '../../types/memory';
import type { NoteReading } from '../../types/reading';
import { joinDetails } from '../../utils/text';
import { describeRepeat } from '../reminders/describeRepeat';
import type { Wording } from '../reminders/describeRepeat';
import { toLocalDateTime } from '../time/zones';
import { groupSuggestions, isSuggestionRejected, listSuggestions } from './suggestions';
import type { Suggestion } from './suggestions';

/** Returns a chip's text. A reminder includes its label only when `suggestions` has several. */
export function describeSuggestion(
  suggestion: Suggestion,
  suggestions: Suggestion[],
  wording: Wording,
): string {
  const { t, dates } = wording;
  if (suggestion.type === 'item') return suggestion.item.text;
  if (suggestion.type === 'category') return t(`common.categories.${suggestion.category}`);

  const { reminder, fireAt } = suggestion;
  const startLocalTime = toLocalDateTime(fireAt, dates.timeZone);
  return joinDetails([
    groupSuggestions(suggestions).reminders.length > 1 && reminder.label,
    dates.formatDateTime(fireAt),
    reminder.repeat && describeRepeat({ ...reminder.repeat, startLocalTime }, wording),
  ]);
}

/** Describes in one line what applying `reading` gives `memory`. */
export function summariseReading(reading: NoteReading, memory: Memory, wording: Wording): string {
  const { t } = wording;
  const suggestions = listSuggestions(reading, memory).filter(
    (suggestion) => !isSuggestionRejected(suggestion, memory),
  );
  const { category, items, reminders } = groupSuggestions(suggestions);
  const ingredientCount = reading.ingredients.length;
  const reminderTexts =
    reminders.length > 1
      ? [t('sorting.reminderCount', { count: reminders.length })]
      : reminders.map((reminder) => describeSuggestion(reminder, suggestions, wording));
  return joinDetails([
    t(`common.categories.${category ?? memory.category}`),
    ...reminderTexts,
    items.map((item) => item.text).join(', '),
    ingredientCount > 0 && t('sorting.ingredientCount', { count: ingredientCount }),
  ]);
}
