import isDeepEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import type { NotificationRequest } from '../../types/notification';
import type { ListedReminder } from '../../types/reminder';
import { coalesceCalls, ignoreRejection } from '../../utils/async';
import { combineSubscriptions } from '../../utils/emitter';
import type { ServiceContext } from '../context';
import { selectUpcomingReminders } from '../storage/reminders';

const SCHEDULE_WINDOW_SIZE = 60;

function buildRequest({ reminder, memory }: ListedReminder): NotificationRequest {
  const { id: reminderId, fireAt } = reminder;
  return {
    id: `${reminderId}/${fireAt}`,
    title: reminder.label,
    body: memory.title,
    trigger: { type: 'date', fireAt },
    payload: { type: 'reminder', memoryId: memory.id, reminderId, occurrenceKey: fireAt },
  };
}

export type NotificationService = ReturnType<typeof createNotificationService>;

export function createNotificationService(context: ServiceContext) {
  const { clock, database, lifecycle, notificationDriver } = context;
  const runExclusively = pLimit(1);

  async function synchroniseSchedule() {
    const { now } = clock.getCurrentTime();
    const upcomingReminders = await database.read((connection) =>
      selectUpcomingReminders(connection, now, SCHEDULE_WINDOW_SIZE),
    );
    const expectedRequests = upcomingReminders.map(buildRequest);
    const scheduledRequests = await notificationDriver.listScheduled();
    for (const { id } of scheduledRequests) {
      if (!expectedRequests.some((request) => request.id === id)) {
        await notificationDriver.cancel(id);
      }
    }
    for (const request of expectedRequests) {
      if (!scheduledRequests.some((scheduled) => isDeepEqual(scheduled, request))) {
        await notificationDriver.schedule(request);
      }
    }
  }

  /** Brings the system's schedule in line with the database. */
  const reconcileSchedule = coalesceCalls(() => runExclusively(synchroniseSchedule));

  function cancelBeforeCommit<Result>(
    isAffected: (request: NotificationRequest) => boolean,
    commit: () => Promise<Result>,
  ): Promise<Result> {
    return runExclusively(async () => {
      const scheduledRequests = await notificationDriver.listScheduled();
      for (const { id } of scheduledRequests.filter(isAffected))
        await notificationDriver.cancel(id);
      return commit();
    });
  }

  return {
    reconcileSchedule,
    getPermission: notificationDriver.getPermission,
    requestPermission: notificationDriver.requestPermission,
    /** Cancels a memory's notifications and then runs `commit`, with no reconciliation between. */
    cancelBeforeDeletion: <Result>(memoryId: string, commit: () => Promise<Result>) =>
      cancelBeforeCommit(
        ({ payload }) => 'memoryId' in payload && payload.memoryId === memoryId,
        commit,
      ),
    /** Cancels every notification and then runs `commit`, with no reconciliation between. */
    cancelAllBeforeDeletion: <Result>(commit: () => Promise<Result>) =>
      cancelBeforeCommit(() => true, commit),
    startBackgroundWork() {
      const requestReconciliation = () => ignoreRejection(reconcileSchedule());
      requestReconciliation();
      return combineSubscriptions([
        database.subscribeToCommits(requestReconciliation),
        lifecycle.subscribeToForeground(requestReconciliation),
      ]);
    },
  };
}
