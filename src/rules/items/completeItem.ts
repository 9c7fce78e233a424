import type { ChecklistItem } from '../../types/memory';
import type { EditContext, MemoryRecord } from '../../types/record';
import type { Occurrence, OccurrenceReference, Reminder } from '../../types/reminder';
import type { CurrentTime } from '../../types/time';
import { removeDuplicates } from '../../utils/collections';
import {
  completeOccurrence,
  restoreOccurrence,
  setItemDoneAt,
  skipOccurrence,
} from '../reminders/editOccurrences';
import { findMissedOccurrence, findNextOccurrence } from '../reminders/occurrences';
import { compareFireTimes } from '../reminders/series';
import { getTodayRange } from '../time/zones';

/**
 * Chooses the one occurrence of `reminders` that a completion answers: the missed one, unless it
 * is from an earlier day and today's is closer in time.
 */
function findCurrentOccurrence(
  reminders: Reminder[],
  time: CurrentTime,
): OccurrenceReference | undefined {
  function listCandidates(find: (reminder: Reminder, time: CurrentTime) => Occurrence | null) {
    const candidates = reminders.flatMap((reminder) => {
      const occurrence = find(reminder, time);
      if (!occurrence) return [];
      return { reminderId: reminder.id, occurrenceKey: occurrence.key, fireAt: occurrence.fireAt };
    });
    return candidates.sort(compareFireTimes);
  }

  const missed = listCandidates(findMissedOccurrence).at(-1);
  const [next] = listCandidates(findNextOccurrence);
  if (!missed || !next) return missed ?? next;

  const today = getTodayRange(time);
  const nowMs = Date.parse(time.now);
  const isNextCloser = Date.parse(next.fireAt) - nowMs < nowMs - Date.parse(missed.fireAt);
  return missed.fireAt < today.start && next.fireAt < today.end && isNextCloser ? next : missed;
}

// The repeats form one group, so that completing a morning dose never silences the evening's.
function listOccurrencesToSilence(reminders: Reminder[], time: CurrentTime): OccurrenceReference[] {
  const repeats = reminders.filter((reminder) => reminder.repeat);
  const oneOffs = reminders.filter((reminder) => !reminder.repeat);
  const groups = [repeats, ...oneOffs.map((reminder) => [reminder])];
  return groups.flatMap((group) => findCurrentOccurrence(group, time) ?? []);
}

/** Nothing that is linked to a completed item stays missed. */
function skipMissedOccurrences(record: MemoryRecord, itemId: string, context: EditContext) {
  let changed = record;
  for (const reminder of record.reminders) {
    const missed = reminder.itemId === itemId ? findMissedOccurrence(reminder, context) : null;
    if (!missed) continue;
    changed = skipOccurrence(
      changed,
      { reminderId: reminder.id, occurrenceKey: missed.key },
      context,
    );
  }
  return changed;
}

function listSilencedOccurrences(
  { log }: MemoryRecord,
  item: ChecklistItem,
): OccurrenceReference[] {
  const entries = log.filter(
    ({ itemId, action, recordedAt }) =>
      itemId === item.id && action === 'done' && recordedAt === item.doneAt,
  );
  return removeDuplicates(entries, (entry) => entry.reminderId);
}

/** Completes or reopens an item, and silences or restores the current occurrence linked to it. */
export function setItemDone(
  record: MemoryRecord,
  itemId: string,
  done: boolean,
  context: EditContext,
): MemoryRecord {
  const item = record.items.find(({ id }) => id === itemId);
  if (!item || item.done === done) return record;

  let changed = record;
  if (done) {
    const linkedReminders = record.reminders.filter((reminder) => reminder.itemId === itemId);
    for (const reference of listOccurrencesToSilence(linkedReminders, context)) {
      changed = completeOccurrence(changed, reference, context);
    }
    changed = skipMissedOccurrences(changed, itemId, context);
  } else {
    for (const reference of listSilencedOccurrences(record, item)) {
      changed = restoreOccurrence(changed, reference, context);
    }
  }
  return setItemDoneAt(changed, itemId, done ? context.now : null);
}
