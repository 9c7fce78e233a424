import type { Fact } from '../../types/answer';
import type { MemoryRecord } from '../../types/record';
import type { Concept } from '../../types/search';
import type { CurrentTime } from '../../types/time';
import { findNextOccurrence } from '../reminders/occurrences';
import { listNamedConcepts, namesSubject } from '../search/conceptMatching';

type TimedFact = Extract<Fact, { instant: string }>;

function sortByInstant(facts: TimedFact[]): TimedFact[] {
  return facts.sort((first, second) => Date.parse(first.instant) - Date.parse(second.instant));
}

/** Keeps the items and reminders that name the subject and the most of the question's other words. */
function selectEntries(records: MemoryRecord[], concepts: Concept[]) {
  const scoreText = (text: string) =>
    namesSubject(text, concepts) ? listNamedConcepts(text, concepts).length : 0;
  const scoredItems = records.flatMap(({ items }) =>
    items.map((item) => ({ item, score: scoreText(item.text) })),
  );
  // The title describes a memory's only reminder, whose label may be as vague as "Appointment".
  const scoredReminders = records.flatMap(({ memory, reminders }) =>
    reminders.map((reminder) => ({
      reminder,
      score: scoreText(
        reminders.length === 1 ? `${reminder.label}\n${memory.title}` : reminder.label,
      ),
    })),
  );
  const bestScore = Math.max(1, ...[...scoredItems, ...scoredReminders].map(({ score }) => score));
  return {
    items: scoredItems.filter(({ score }) => score === bestScore).map(({ item }) => item),
    reminders: scoredReminders
      .filter(({ score }) => score === bestScore)
      .map(({ reminder }) => reminder),
    log: records.flatMap((record) => record.log),
  };
}

type Entries = ReturnType<typeof selectEntries>;

export function listMatchingOpenItems(records: MemoryRecord[], concepts: Concept[]) {
  return selectEntries(records, concepts).items.filter((item) => !item.done);
}

export function hasMatchingEntry(record: MemoryRecord, concepts: Concept[]): boolean {
  const { items, reminders } = selectEntries([record], concepts);
  return items.length + reminders.length > 0;
}

function listCompletions({ items, reminders, log }: Entries): TimedFact[] {
  const labelsById = new Map<string | null, string>([
    ...items.map(({ id, text }) => [id, text] as const),
    ...reminders.map(({ id, label }) => [id, label] as const),
  ]);
  const loggedCompletions = log.flatMap(
    ({ action, itemId, reminderId, recordedAt }): TimedFact[] => {
      const label = labelsById.get(itemId) ?? labelsById.get(reminderId);
      return action === 'done' && label ? [{ type: 'done', label, instant: recordedAt }] : [];
    },
  );
  const tickedItems = items.flatMap(({ text, kind, doneAt }): TimedFact[] =>
    doneAt ? [{ type: kind === 'buy' ? 'bought' : 'done', label: text, instant: doneAt }] : [],
  );
  return [...loggedCompletions, ...tickedItems];
}

/** Describes the reminders that will not fire again and were never marked as done. */
function listEndedReminders({ reminders, log }: Entries): TimedFact[] {
  return reminders.flatMap(({ id, label, state, fireAt, repeat }): TimedFact[] => {
    const lastAction = log.find((entry) => entry.reminderId === id)?.action;
    if (state === 'scheduled' || (lastAction === 'done' && !repeat)) return [];
    const isCancelled = state === 'cancelled' || lastAction === 'skipped';
    return [{ type: isCancelled ? 'cancelled' : 'past', label, instant: fireAt }];
  });
}

/** Finds the latest tick or Done. A reminder that merely passed is no evidence of completion. */
export function findLastCompletion(records: MemoryRecord[], concepts: Concept[]): TimedFact | null {
  return sortByInstant(listCompletions(selectEntries(records, concepts))).at(-1) ?? null;
}

export function findEndedReminder(records: MemoryRecord[], concepts: Concept[]): Fact | null {
  return sortByInstant(listEndedReminders(selectEntries(records, concepts))).at(-1) ?? null;
}

export function findNextDue(
  records: MemoryRecord[],
  concepts: Concept[],
  time: CurrentTime,
): Fact | null {
  const { items, reminders } = selectEntries(records, concepts);
  const [nextOccurrence] = sortByInstant(
    reminders.flatMap((reminder): TimedFact[] => {
      const occurrence = findNextOccurrence(reminder, time);
      return occurrence
        ? [{ type: 'next', label: reminder.label, instant: occurrence.fireAt }]
        : [];
    }),
  );
  const [dueItem] = items
    .flatMap(({ text, done, dueDate }) => (dueDate && !done ? { label: text, date: dueDate } : []))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
  return nextOccurrence ?? (dueItem ? { type: 'due', ...dueItem } : null);
}
