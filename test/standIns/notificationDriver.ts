import { addDays, joinDateAndTime } from '../../src/rules/time/calendar';
import { getToday, toInstant } from '../../src/rules/time/zones';
import type { NotificationDriver } from '../../src/services/ports/notifications';
import type { Clock } from '../../src/services/ports/system';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  NotificationTrigger,
} from '../../src/types/notification';
import type { CurrentTime, Instant } from '../../src/types/time';
import { createEmitter } from '../../src/utils/emitter';

const IOS_PENDING_LIMIT = 64;

interface ScheduledEntry {
  request: NotificationRequest;
  fireAt: Instant;
  /** False after a force-stop: the request is still listed but never fires. */
  isArmed: boolean;
}

/** Plain JSON, so that the preview can persist it across reloads as the system does. */
interface NotificationState {
  permission: NotificationPermission;
  scheduled: ScheduledEntry[];
  presented: NotificationRequest[];
  lastResponse: NotificationResponse | null;
}

export function createNotificationState(permission: NotificationPermission): NotificationState {
  return { permission, scheduled: [], presented: [], lastResponse: null };
}

function getNextFireTime(trigger: NotificationTrigger, time: CurrentTime): Instant {
  if (trigger.type === 'date') return trigger.fireAt;
  const today = getToday(time);
  const todayFireAt = toInstant(joinDateAndTime(today, trigger.time), time.timeZone);
  if (todayFireAt > time.now) return todayFireAt;
  return toInstant(joinDateAndTime(addDays(today, 1), trigger.time), time.timeZone);
}

/**
 * Combines the limits of both platforms: it keeps only the last 64 requests, discards past dates,
 * and still lists the requests whose alarms a force-stop erased.
 */
export function createNotificationDriverStandIn(clock: Clock, state: NotificationState) {
  const responses = createEmitter<NotificationResponse>();
  const changes = createEmitter();

  function updateState(update: Partial<NotificationState>) {
    Object.assign(state, update);
    changes.emit();
  }

  function removeScheduled(id: string) {
    updateState({ scheduled: state.scheduled.filter(({ request }) => request.id !== id) });
  }

  function removePresented(id: string) {
    updateState({ presented: state.presented.filter((request) => request.id !== id) });
  }

  function addScheduled(request: NotificationRequest) {
    const currentTime = clock.getCurrentTime();
    const fireAt = getNextFireTime(request.trigger, currentTime);
    removeScheduled(request.id);
    if (fireAt <= currentTime.now) return;
    const entries = [...state.scheduled, { request, fireAt, isArmed: true }];
    // Only Android lists a request after its time, and its limit is far higher.
    const lateEntries = entries.filter((entry) => entry.fireAt <= currentTime.now);
    const futureEntries = entries.filter((entry) => entry.fireAt > currentTime.now);
    updateState({ scheduled: [...lateEntries, ...futureEntries.slice(-IOS_PENDING_LIMIT)] });
  }

  /** Moves a request to the tray, whether or not it is due. */
  function deliverRequest(request: NotificationRequest) {
    if (request.trigger.type === 'daily') addScheduled(request);
    else removeScheduled(request.id);
    removePresented(request.id);
    if (state.permission === 'granted') updateState({ presented: [...state.presented, request] });
  }

  /** Lists the entries that will fire, soonest first. */
  function listArmedEntries(): ScheduledEntry[] {
    return state.scheduled
      .filter((entry) => entry.isArmed)
      .sort((first, second) => first.fireAt.localeCompare(second.fireAt));
  }

  const driver: NotificationDriver = {
    configure: async () => undefined,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') updateState({ permission: 'granted' });
      return state.permission;
    },
    listScheduled: async () => state.scheduled.map((entry) => entry.request),
    schedule: async (request) => addScheduled(request),
    cancel: async (id) => removeScheduled(id),
    listPresented: async () => state.presented,
    dismiss: async (id) => removePresented(id),
    takeLastResponse() {
      const { lastResponse } = state;
      updateState({ lastResponse: null });
      return lastResponse;
    },
    subscribeToResponses: responses.subscribe,
  };

  return {
    ...driver,
    state,
    listArmedEntries,
    deliverRequest,
    subscribeToChanges: changes.subscribe,
    setPermission: (permission: NotificationPermission) => updateState({ permission }),
    /** Delivers and returns the requests whose time has come. */
    deliverDueRequests(): NotificationRequest[] {
      const { now } = clock.getCurrentTime();
      const dueEntries = listArmedEntries().filter((entry) => entry.fireAt <= now);
      const dueRequests = dueEntries.map((entry) => entry.request);
      dueRequests.forEach(deliverRequest);
      return dueRequests;
    },
    sendResponse(response: NotificationResponse) {
      // Android removes a notification on a tap, but not on a button press.
      if (response.action === 'open') removePresented(response.request.id);
      updateState({ lastResponse: response });
      responses.emit(response);
    },
    simulateForceStop: () =>
      updateState({ scheduled: state.scheduled.map((entry) => ({ ...entry, isArmed: false })) }),
  };
}
