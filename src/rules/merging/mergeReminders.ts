import type { ChecklistItem, Memory, Organiser } from '../../types/memory';
import type { ProposedReminder } from '../../types/organisedNote';
import type { EditContext, MemoryRecord } from '../../types/record';
import type { Reminder, ReminderFields } from '../../types/reminder';
import type { Instant } from '../../types/time';
import { removeDuplicates } from '../../utils/collections';
import { completeOccurrence } from '../reminders/editOccurrences';
import { anchorRepeat, createReminder, isSameRepeat } from '../reminders/editReminders';
import { isPartOfRepeat, isSeveralTimesADay } from '../reminders/repeatCoverage';
import { findRepeatError } from '../reminders/validateRepeat';
import { resolveProposedTime } from '../time/proposedTime';
import { toLocalDate } from '../time/zones';
import { pairProposals } from './pairing';
import { getMatchKey, isSimilarText } from './textMatching';

// Only an equal text links: completing "Book the dentist" must not silence "Dentist".
function findLinkedItemId(label: string, items: ChecklistItem[]): string | null {
  const labelKey = getMatchKey(label);
  return items.find((item) => getMatchKey(item.text) === labelKey)?.id ?? null;
}

/** Whether the proposal has a repeat that cannot be expanded. It then becomes a one-off. */
export function hasInvalidRepeat(proposal: ProposedReminder, memory: Memory): boolean {
  const fireAt = resolveProposedTime(proposal, memory);
  if (!proposal.repeat || !fireAt) return false;
  return findRepeatError(anchorRepeat(proposal.repeat, fireAt, memory.capturedTimeZone)) !== null;
}

function resolveProposals(record: MemoryRecord, proposals: ProposedReminder[]): ReminderFields[] {
  const resolvedProposals = proposals.flatMap((proposal) => {
    const fireAt = resolveProposedTime(proposal, record.memory);
    if (!fireAt) return [];
    const { label } = proposal;
    const repeat = hasInvalidRepeat(proposal, record.memory) ? null : proposal.repeat;
    const itemId = findLinkedItemId(label, record.items);
    return { label, fireAt, repeat, itemId, advanceNotices: [] };
  });
  return removeDuplicates(resolvedProposals, ({ fireAt, label }) => fireAt + getMatchKey(label));
}

function pairReminders(record: MemoryRecord, proposals: ReminderFields[]) {
  const { rejectedSuggestions, capturedTimeZone } = record.memory;
  const rejectedReminders = rejectedSuggestions.reminderTimes.map((fireAt) => ({
    label: '',
    fireAt,
    proposedAt: fireAt,
  }));
  const candidates = [...record.reminders, ...rejectedReminders];
  const isSolePair =
    proposals.length === 1 && candidates.filter(({ proposedAt }) => proposedAt).length === 1;

  function isSameDay(first: Instant, second: Instant) {
    return toLocalDate(first, capturedTimeZone) === toLocalDate(second, capturedTimeZone);
  }

  // A reminder that the user created has no `proposedAt`, and matches only by its exact time.
  return pairProposals(candidates, proposals, [
    (reminder, { fireAt, label }) => reminder.proposedAt === fireAt && reminder.label === label,
    (reminder, { fireAt }) => reminder.proposedAt === fireAt || reminder.fireAt === fireAt,
    ({ proposedAt }, { fireAt }) => proposedAt !== null && isSameDay(proposedAt, fireAt),
    ({ proposedAt, label }, proposal) =>
      proposedAt !== null && isSimilarText(label, proposal.label),
    ({ proposedAt }) => proposedAt !== null && isSolePair,
  ]);
}

/** Silences new one-off reminders whose item the user completed before the result arrived. */
function silenceForDoneItems(
  record: MemoryRecord,
  addedReminders: Reminder[],
  context: EditContext,
) {
  let silenced = record;
  for (const { id: reminderId, itemId, repeat, fireAt } of addedReminders) {
    const doneAt = record.items.find((item) => item.id === itemId)?.doneAt;
    if (repeat || !doneAt) continue;
    silenced = completeOccurrence(
      silenced,
      { reminderId, occurrenceKey: fireAt },
      { ...context, now: doneAt },
    );
  }
  return silenced;
}

/** Completes each newly linked item whose one-off reminder the user had already marked done. */
function completeAnsweredItems(record: MemoryRecord, previousReminders: Reminder[]): MemoryRecord {
  const items = record.items.map((item) => {
    const reminder = record.reminders.find(({ itemId, repeat }) => itemId === item.id && !repeat);
    const wasLinked = previousReminders.some(({ itemId }) => itemId === item.id);
    const doneEntry = record.log.find(
      ({ reminderId, action }) => reminderId === reminder?.id && action === 'done',
    );
    return doneEntry && !wasLinked && !item.done
      ? { ...item, done: true, doneAt: doneEntry.recordedAt }
      : item;
  });
  return { ...record, items };
}

/**
 * Replaces the reminders of earlier AI results with `proposals`. The user's reminders are kept as
 * they are. The device's are refined but never removed, because the user saw them being set.
 */
export function mergeReminders(
  record: MemoryRecord,
  proposals: ProposedReminder[],
  organiser: Organiser,
  context: EditContext,
): MemoryRecord {
  const { capturedTimeZone } = record.memory;
  const { pairs, unpairedProposals } = pairReminders(record, resolveProposals(record, proposals));

  /** Whether refining `reminder` with `proposal` would replace a whole repeat with a part of it. */
  function isFragment(proposal: ReminderFields, reminder: Reminder): boolean {
    const isPart = (fields: ReminderFields) => isPartOfRepeat(fields, reminder, capturedTimeZone);
    const losesTimes = isSeveralTimesADay(reminder.repeat) && !isSeveralTimesADay(proposal.repeat);
    return isPart(proposal) && (losesTimes || unpairedProposals.some(isPart));
  }

  function refineReminder(reminder: Reminder, proposal: ReminderFields): Reminder {
    const repeat = proposal.repeat ?? reminder.repeat;
    const itemId = proposal.itemId ?? reminder.itemId;
    if (isFragment(proposal, reminder)) return { ...reminder, itemId };

    const hasSameSchedule =
      reminder.proposedAt === proposal.fireAt && isSameRepeat(reminder.repeat, repeat);
    if (hasSameSchedule) return { ...reminder, label: proposal.label, itemId };
    const fields = { ...proposal, repeat, itemId, advanceNotices: reminder.advanceNotices };
    return { ...createReminder(record.memory, fields, organiser, context), id: reminder.id };
  }

  const keptReminders = record.reminders.flatMap((reminder) => {
    const proposal = pairs.get(reminder);
    const itemId = reminder.itemId ?? proposal?.itemId ?? null;
    if (reminder.origin === 'user') return [{ ...reminder, itemId }];
    if (proposal) return [refineReminder(reminder, proposal)];
    return reminder.origin === 'device' ? [reminder] : [];
  });
  const addedReminders: Reminder[] = [];
  for (const proposal of unpairedProposals) {
    const isCovered = [...keptReminders, ...addedReminders].some((reminder) =>
      isPartOfRepeat(proposal, reminder, capturedTimeZone),
    );
    if (!isCovered) {
      addedReminders.push(createReminder(record.memory, proposal, organiser, context));
    }
  }
  const merged = { ...record, reminders: [...keptReminders, ...addedReminders] };
  return silenceForDoneItems(
    completeAnsweredItems(merged, record.reminders),
    addedReminders,
    context,
  );
}
