import type { ListedReminder } from '../../types/reminder';
import { createEmitter } from '../../utils/emitter';

/** Tracks whether a reminder was added since launch, or since the last call of `clearFlag`. */
export function createNewReminderFlag() {
  const changes = createEmitter();
  const knownIds = new Set<string>();
  let isInitialised = false;
  let hasNewReminder = false;

  function setFlag(value: boolean) {
    hasNewReminder = value;
    changes.emit();
  }

  /** The first call supplies the reminders that existed at launch. */
  function trackReminders(rows: ListedReminder[]) {
    const added = rows.filter(({ reminder }) => !knownIds.has(reminder.id));
    for (const { reminder } of added) knownIds.add(reminder.id);
    if (isInitialised && added.length > 0) setFlag(true);
    isInitialised = true;
  }

  return {
    trackReminders,
    isSet: () => hasNewReminder,
    clearFlag: () => setFlag(false),
    subscribe: changes.subscribe,
  };
}
