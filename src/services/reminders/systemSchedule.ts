import isDeepEqual from 'fast-deep-equal';
import { DAY_MS } from '../../constants/durations';
import {
  getRequestMemoryId,
  isAwaitingAnswer,
  REFILL_REQUEST_ID,
  TEST_REQUEST_ID,
} from '../../rules/reminders/notificationRequests';
import { addMilliseconds } from '../../rules/time/calendar';
import type { NotificationRequest } from '../../types/notification';
import type { CurrentTime } from '../../types/time';
import type { ServiceContext } from '../context';
import { selectRemindersOfMemories } from '../storage/reminderSchedule';

// An inexact Android alarm can run hours late. One that is later than this was erased.
const MAX_ALARM_DELAY_MS = DAY_MS;

/** Resolves to whether `call` succeeded. One request's failure must not affect the others. */
function attemptCall(call: Promise<unknown>): Promise<boolean> {
  return call.then(
    () => true,
    () => false,
  );
}

/** The system's scheduled and delivered notifications. The caller serialises access. */
export function createSystemSchedule({ database, i18n, notificationDriver }: ServiceContext) {
  // The system's list includes alarms that a force-stop erased, so only these are known to fire.
  let armedRequests = new Map<string, NotificationRequest>();
  let configuredLanguage: string | null = null;

  async function configureDriver() {
    const { language, t } = i18n;
    if (language === configuredLanguage) return;
    await notificationDriver.configure({
      reminderChannel: t('reminders.title'),
      briefingChannel: t('reminders.notification.briefingChannel'),
      doneButton: t('reminders.actions.done'),
      snoozeButton: t('reminders.actions.snooze'),
    });
    configuredLanguage = language;
  }

  /** Removes `unexpected` requests and delivered ones, unless they still await an answer. */
  async function removeObsoleteRequests(unexpected: NotificationRequest[], time: CurrentTime) {
    const presented = await notificationDriver.listPresented().catch(() => []);
    const memoryIds = [...unexpected, ...presented].flatMap(
      (request) => getRequestMemoryId(request) ?? [],
    );
    const reminders = await database.read((connection) =>
      selectRemindersOfMemories(connection, memoryIds),
    );

    function isStillToFire(request: NotificationRequest) {
      const { id, trigger } = request;
      if (
        trigger.type !== 'date' ||
        trigger.fireAt < addMilliseconds(time.now, -MAX_ALARM_DELAY_MS)
      ) {
        return false;
      }
      return (
        id === TEST_REQUEST_ID ||
        (trigger.fireAt <= time.now && isAwaitingAnswer(request, reminders, time))
      );
    }

    for (const request of unexpected) {
      if (!isStillToFire(request)) await attemptCall(notificationDriver.cancel(request.id));
    }
    for (const request of presented) {
      const isObsolete = getRequestMemoryId(request)
        ? !isAwaitingAnswer(request, reminders, time)
        : request.id === REFILL_REQUEST_ID;
      if (isObsolete) await attemptCall(notificationDriver.dismiss(request.id));
    }
  }

  /** Makes the schedule hold `expected`, and returns those of them that are armed. */
  async function applyRequests(
    expected: NotificationRequest[],
    time: CurrentTime,
  ): Promise<NotificationRequest[]> {
    await attemptCall(configureDriver());
    const scheduled = await notificationDriver.listScheduled();
    const scheduledIds = new Set(scheduled.map(({ id }) => id));
    const expectedIds = new Set(expected.map(({ id }) => id));
    // Removing comes first, because iOS drops the oldest request once it holds 64.
    await removeObsoleteRequests(
      scheduled.filter(({ id }) => !expectedIds.has(id)),
      time,
    );

    const armed: NotificationRequest[] = [];
    for (const request of expected) {
      const isArmed =
        scheduledIds.has(request.id) && isDeepEqual(armedRequests.get(request.id), request);
      if (isArmed || (await attemptCall(notificationDriver.schedule(request)))) armed.push(request);
    }
    armedRequests = new Map(armed.map((request) => [request.id, request]));
    return armed;
  }

  /** Cancels and dismisses the matching requests. It rejects if one of them could still fire. */
  async function removeRequests(isMatch: (request: NotificationRequest) => boolean) {
    const scheduled = await notificationDriver.listScheduled();
    for (const { id } of scheduled.filter(isMatch)) await notificationDriver.cancel(id);
    const presented = await notificationDriver.listPresented().catch(() => []);
    for (const { id } of presented.filter(isMatch)) {
      await attemptCall(notificationDriver.dismiss(id));
    }
  }

  return {
    configureDriver,
    applyRequests,
    removeRequests,
    /** Makes the next `applyRequests` schedule every request again. */
    forgetArmedRequests: () => armedRequests.clear(),
  };
}
