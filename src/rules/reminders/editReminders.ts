import { MAX_LENGTH } from '../../constants/limits';
import type { Memory, Origin } from '../../types/memory';
import type { EditContext } from '../../types/record';
import type { Reminder, ReminderFields } from '../../types/reminder';
import type { CurrentTime } from '../../types/time';
import { validateText } from '../memories/validation';
import { toLocalDateTime } from '../time/zones';

/**
 * Creates a reminder for `memory`. One in the past is `dismissed`. It is also missed if an
 * organiser proposed it and it was still in the future at the time of capture.
 */
export function createReminder(
  memory: Memory,
  fields: ReminderFields,
  origin: Origin,
  { now, timeZone, generateId }: EditContext,
): Reminder {
  const { fireAt, repeat } = fields;
  const isPast = fireAt <= now;
  const isProposed = origin !== 'user';
  const anchorTimeZone = isProposed ? memory.capturedTimeZone : timeZone;
  return {
    id: generateId(),
    memoryId: memory.id,
    label: validateText(fields.label, { maxLength: MAX_LENGTH.reminderLabel }),
    fireAt,
    notificationId: null,
    state: isPast ? 'dismissed' : 'scheduled',
    origin,
    itemId: fields.itemId,
    advanceNotices: fields.advanceNotices,
    repeat: repeat && {
      ...repeat,
      startAt: fireAt,
      startLocalTime: toLocalDateTime(fireAt, anchorTimeZone),
    },
    overrides: [],
    missedAt: isProposed && isPast && fireAt > memory.createdAt ? fireAt : null,
    proposedAt: isProposed ? fireAt : null,
  };
}

export function setReminderSilenced(
  reminder: Reminder,
  isSilenced: boolean,
  { now }: CurrentTime,
): Reminder {
  if (reminder.fireAt <= now) return { ...reminder, missedAt: null };
  return { ...reminder, state: isSilenced ? 'cancelled' : 'scheduled' };
}
