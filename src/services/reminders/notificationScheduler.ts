import pLimit from 'p-limit';
import {
  buildNoticeRequest,
  getRequestMemoryId,
  TEST_REQUEST_ID,
} from '../../rules/reminders/notificationRequests';
import { addMilliseconds } from '../../rules/time/calendar';
import { getTodayRange } from '../../rules/time/zones';
import type { NotificationPermission, NotificationRequest } from '../../types/notification';
import type { CurrentTime, Instant } from '../../types/time';
import { coalesceCalls, ignoreRejection } from '../../utils/async';
import { combineSubscriptions, createEmitter } from '../../utils/emitter';
import type { Unsubscribe } from '../../utils/emitter';
import type { BaseDependencies } from '../baseServices';
import { createNewReminderFlag } from './newReminderFlag';
import { createRequestPlanner } from './requestPlanner';
import {
  readSchedulableReminders,
  refreshOutdatedRecords,
  storeNotificationIds,
} from './reminderBookkeeping';
import { createSystemSchedule } from './systemSchedule';

const TEST_REMINDER_DELAY_MS = 5000;

/** The next moment at which the clock changes a record: an alert, or midnight for a chore. */
function getNextDueTime([soonest]: NotificationRequest[], time: CurrentTime): Instant {
  const midnight = getTodayRange(time).end;
  const trigger = soonest?.trigger;
  return trigger?.type === 'date' && trigger.fireAt < midnight ? trigger.fireAt : midnight;
}

export type NotificationScheduler = ReturnType<typeof createNotificationScheduler>;

export function createNotificationScheduler(dependencies: BaseDependencies) {
  const { clock, database, i18n, lifecycle, notificationDriver } = dependencies;
  const requestPlanner = createRequestPlanner(dependencies);
  const systemSchedule = createSystemSchedule(dependencies);
  const { trackReminders, ...newReminderFlag } = createNewReminderFlag();
  const runExclusively = pLimit(1);
  const dueTimes = createEmitter<Instant>();
  const permissionAnswers = createEmitter<NotificationPermission>();
  let previousTime: CurrentTime | null = null;
  let previousReminderCount: number | null = null;
  let needsRearming = false;

  async function synchroniseSchedule() {
    const time = clock.getCurrentTime();
    const hasClockChanged = previousTime?.timeZone !== time.timeZone || previousTime.now > time.now;
    if (needsRearming || hasClockChanged) systemSchedule.forgetArmedRequests();
    needsRearming = false;

    const rows = await readSchedulableReminders(database, time, hasClockChanged);
    if (previousReminderCount === 0 && rows.length > 0) ignoreRejection(requestMissingPermission());
    previousReminderCount = rows.length;
    trackReminders(rows);

    const expectedRequests = await requestPlanner.listExpectedRequests(rows, time);
    dueTimes.emit(getNextDueTime(expectedRequests, time));
    // Scheduling precedes the writes, so that reminders still fire when the disk is full.
    try {
      const armedRequests = await systemSchedule.applyRequests(expectedRequests, time);
      await storeNotificationIds(database, rows, armedRequests);
    } finally {
      await refreshOutdatedRecords(dependencies, rows);
    }
    previousTime = time;
  }

  /** Brings the system's schedule in line with the database, and the database with the clock. */
  const reconcileSchedule = coalesceCalls(() => runExclusively(synchroniseSchedule));

  function requestReconciliation() {
    ignoreRejection(reconcileSchedule());
  }

  /** A permission or exact alarms granted later apply only to requests that are scheduled anew. */
  function requestRearming() {
    needsRearming = true;
    requestReconciliation();
  }

  async function cancelBeforeCommit<Result>(
    isAffected: (request: NotificationRequest) => boolean,
    commit: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await runExclusively(async () => {
        await systemSchedule.removeRequests(isAffected);
        return commit();
      });
    } catch (error) {
      requestReconciliation();
      throw error;
    }
  }

  async function requestPermission(): Promise<NotificationPermission> {
    await runExclusively(systemSchedule.configureDriver);
    const permission = await notificationDriver.requestPermission();
    requestRearming();
    permissionAnswers.emit(permission);
    return permission;
  }

  /** A user who skipped the first run has not been asked yet, and no reminder would be shown. */
  async function requestMissingPermission() {
    if ((await notificationDriver.getPermission()) === 'undetermined') await requestPermission();
  }

  /** Resolves to false, and schedules nothing, if notifications are not permitted. */
  async function sendTestReminder(): Promise<boolean> {
    if ((await requestPermission()) !== 'granted') return false;
    const fireAt = addMilliseconds(clock.getCurrentTime().now, TEST_REMINDER_DELAY_MS);
    await notificationDriver.schedule(buildNoticeRequest(TEST_REQUEST_ID, fireAt, i18n.t));
    return true;
  }

  function startBackgroundWork(): Unsubscribe {
    let cancelTimer: Unsubscribe | undefined;
    function restartTimer(dueAt: Instant) {
      cancelTimer?.();
      const delayMs = Date.parse(dueAt) - Date.parse(clock.getCurrentTime().now);
      cancelTimer = clock.startTimer(requestReconciliation, Math.max(0, delayMs));
    }

    i18n.on('languageChanged', requestReconciliation);
    requestRearming();
    return combineSubscriptions([
      dueTimes.subscribe(restartTimer),
      database.subscribeToCommits(requestReconciliation),
      lifecycle.subscribeToForeground(requestRearming),
      // The time zone can change while the app is open, and no event reports it.
      lifecycle.subscribeToBackground(requestReconciliation),
      () => i18n.off('languageChanged', requestReconciliation),
      () => cancelTimer?.(),
    ]);
  }

  return {
    reconcileSchedule,
    getPermission: () => notificationDriver.getPermission(),
    requestPermission,
    requestMissingPermission,
    subscribeToPermissionAnswers: permissionAnswers.subscribe,
    sendTestReminder,
    newReminderFlag,
    startBackgroundWork,
    /** Cancels a memory's notifications and then runs `commit`, with no reconciliation between. */
    cancelBeforeDeletion: <Result>(memoryId: string, commit: () => Promise<Result>) =>
      cancelBeforeCommit((request) => getRequestMemoryId(request) === memoryId, commit),
    /** Cancels every notification and then runs `commit`, with no reconciliation between. */
    cancelAllBeforeDeletion: <Result>(commit: () => Promise<Result>) =>
      cancelBeforeCommit(() => true, commit),
  };
}
