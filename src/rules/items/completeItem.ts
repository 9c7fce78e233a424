import type { ChecklistItem } from '../../types/memory';
import type { EditContext, MemoryRecord } from '../../types/record';
import type { Occurrence, OccurrenceReference, Reminder } from '../../types/reminder';
import type { CurrentTime, Instant } from '../../types/time';
import { removeDuplicates } from '../../utils/collections';
import {
  completeOccurrence,
  restoreOccurrence,
  setItemDoneAt,
  skipOccurrence,
} from '../reminders/editOccurrences';
import {
  findMissedOccurrence,
  findNextOccurrence,
  isNearlyDue,
  listRecentSkips,
} from '../reminders/occurrences';
import { compareFireTimes } from '../reminders/series';
import { getTodayRange } from '../time/zones';

type Candidate = OccurrenceReference & Pick<Occurrence, 'fireAt' | 'status'>;

function listCandidates(
  reminders: Reminder[],
  findOccurrences: (reminder: Reminder, time: CurrentTime) => Occurrence[] | Occurrence | null,
  time: CurrentTime,
): Candidate[] {
  const candidates = reminders.flatMap((reminder) =>
    [findOccurrences(reminder, time) ?? []].flat().map(({ key, fireAt, status }) => ({
      reminderId: reminder.id,
      occurrenceKey: key,
      fireAt,
      status,
    })),
  );
  return candidates.sort(compareFireTimes);
}

/** Of two that are equally near to `now`, it returns the first. */
function findNearest(candidates: Candidate[], now: Instant): Candidate | undefined {
  const getDistance = ({ fireAt }: Candidate) => Math.abs(Date.parse(fireAt) - Date.parse(now));
  return [...candidates].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/**
 * Chooses the one occurrence of `reminders` that a completion answers: the nearest of the missed,
 * the skipped and the next one. A missed one yields only to one that is today's or nearly due.
 */
function findCurrentOccurrence(reminders: Reminder[], time: CurrentTime): Candidate | undefined {
  const missed = listCandidates(reminders, findMissedOccurrence, time).at(-1);
  const upcoming = listCandidates(reminders, findNextOccurrence, time);
  if (!missed) {
    const skipped = listCandidates(reminders, listRecentSkips, time);
    return findNearest([...skipped, ...upcoming], time.now);
  }
  const imminent = upcoming.filter(
    ({ fireAt }) => fireAt < getTodayRange(time).end || isNearlyDue(fireAt, time.now),
  );
  return findNearest([missed, ...imminent], time.now);
}

// The repeats form one group, so that completing a morning dose never silences the evening's.
function listOccurrencesToSilence(reminders: Reminder[], time: CurrentTime): Candidate[] {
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
    for (const candidate of listOccurrencesToSilence(linkedReminders, context)) {
      if (candidate.status === 'skipped') changed = restoreOccurrence(changed, candidate, context);
      changed = completeOccurrence(changed, candidate, context);
    }
    changed = skipMissedOccurrences(changed, itemId, context);
  } else {
    for (const reference of listSilencedOccurrences(record, item)) {
      changed = restoreOccurrence(changed, reference, context);
    }
  }
  return setItemDoneAt(changed, itemId, done ? context.now : null);
}
