import {
  completeOccurrence,
  findTarget,
  snoozeOccurrence,
} from '../../rules/reminders/editOccurrences';
import { getRequestId } from '../../rules/reminders/notificationRequests';
import { isAnswered } from '../../rules/reminders/occurrences';
import type { NotificationResponse } from '../../types/notification';
import type { Undo } from '../../types/record';
import { ignoreRejection } from '../../utils/async';
import type { Unsubscribe } from '../../utils/emitter';
import type { BaseDependencies } from '../baseServices';

interface AppliedButton {
  label: string;
  undo: Undo;
}

export function createNotificationResponses({
  editor,
  notificationDriver,
  settings,
}: BaseDependencies) {
  /** Calls `listener` with the response that launched the app, if any, and with each later one. */
  function subscribe(listener: (response: NotificationResponse) => void): Unsubscribe {
    const unsubscribe = notificationDriver.subscribeToResponses((response) => {
      // The driver also keeps it as the last response, which the next subscriber would receive.
      notificationDriver.takeLastResponse();
      listener(response);
    });
    const launchResponse = notificationDriver.takeLastResponse();
    if (launchResponse) listener(launchResponse);
    return unsubscribe;
  }

  /** Applies Done or Snooze. Resolves to null for a response that is repeated or stale. */
  async function applyButton({
    action,
    request,
  }: NotificationResponse): Promise<AppliedButton | null> {
    const { payload } = request;
    if (action === 'open' || payload.type !== 'reminder') return null;
    const { snoozeMinutes } = await settings.getSettings();

    let label: string | undefined;
    const undo = await editor.editRecord(payload.memoryId, (record, context) => {
      const target = findTarget(record, payload, context);
      if (!target || isAnswered(target.occurrence)) return record;
      if (request.id !== getRequestId(payload.reminderId, target.occurrence)) return record;
      label = target.reminder.label;
      return action === 'done'
        ? completeOccurrence(record, payload, context)
        : snoozeOccurrence(record, payload, snoozeMinutes, context);
    });
    // Android leaves a notification in the tray after a button press.
    ignoreRejection(notificationDriver.dismiss(request.id));
    return label === undefined ? null : { label, undo };
  }

  return { subscribe, applyButton };
}
