import type { Draft } from '../../types/draft';
import type { Category, ItemFields, Memory } from '../../types/memory';
import type { NoteReading, ReadReminder } from '../../types/reading';
import type { Instant } from '../../types/time';
import { removeDuplicates } from '../../utils/collections';
import { getMatchKey } from '../merging/textMatching';
import { resolveProposedTime } from '../time/proposedTime';
import type { CaptureTime } from '../time/proposedTime';

/** One part of a reading that the user can add or remove. Further typing keeps its `key`. */
export type Suggestion = { key: string } & (
  | { type: 'reminder'; reminder: ReadReminder; fireAt: Instant }
  | { type: 'item'; item: ItemFields }
  | { type: 'category'; category: Category }
);

function listReminderSuggestions(reminders: ReadReminder[], capture: CaptureTime): Suggestion[] {
  const countsByTime = new Map<string, number>();
  return reminders.flatMap((reminder) => {
    const fireAt = resolveProposedTime(reminder, capture);
    if (!fireAt) return [];
    // The label changes as the user types on, so an ordinal separates reminders at one time.
    const ordinal = countsByTime.get(reminder.fireAt) ?? 0;
    countsByTime.set(reminder.fireAt, ordinal + 1);
    return { key: `reminder/${reminder.fireAt}/${ordinal}`, type: 'reminder', reminder, fireAt };
  });
}

export function listSuggestions(reading: NoteReading, capture: CaptureTime): Suggestion[] {
  const { category, items, reminders } = reading;
  const suggestions = listReminderSuggestions(reminders, capture);
  for (const item of items) {
    suggestions.push({ key: `item/${getMatchKey(item.text)}`, type: 'item', item });
  }
  if (category !== 'general') {
    suggestions.push({ key: `category/${category}`, type: 'category', category });
  }
  return removeDuplicates(suggestions, (suggestion) => suggestion.key);
}

/** Without a choice by the user, only a reminder with a clear time is added. */
export function isSuggestionAdded(
  suggestion: Suggestion,
  choices: Draft['suggestionChoices'],
  isDeviceSortingEnabled: boolean,
): boolean {
  const isClearReminder = suggestion.type === 'reminder' && suggestion.reminder.isClear;
  return choices[suggestion.key] ?? (isDeviceSortingEnabled || isClearReminder);
}

export function isSuggestionRejected(suggestion: Suggestion, memory: Memory): boolean {
  const { category, itemTexts, reminderTimes } = memory.rejectedSuggestions;
  switch (suggestion.type) {
    case 'reminder':
      return reminderTimes.includes(suggestion.fireAt);
    case 'item':
      return itemTexts.includes(suggestion.item.text);
    case 'category':
      return category === suggestion.category || memory.editedFields.includes('category');
  }
}

export function groupSuggestions(suggestions: Suggestion[]) {
  return {
    reminders: suggestions.filter((suggestion) => suggestion.type === 'reminder'),
    items: suggestions.filter((suggestion) => suggestion.type === 'item').map(({ item }) => item),
    category: suggestions.find((suggestion) => suggestion.type === 'category')?.category ?? null,
  };
}
