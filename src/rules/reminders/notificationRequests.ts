import type { TFunction } from 'i18next';
import { MINUTE_MS } from '../../constants/durations';
import type { NotificationRequest } from '../../types/notification';
import { ADVANCE_NOTICES } from '../../types/reminder';
import type { AdvanceNotice, Occurrence, Reminder } from '../../types/reminder';
import type { CurrentTime, Instant, LocalTime } from '../../types/time';
import { groupBy } from '../../utils/collections';
import { joinDetails } from '../../utils/text';
import { getEventTime } from './alertWindow';
import type { Alert } from './alertWindow';
import { describeDose } from './describeOccurrence';
import type { Wording } from './describeRepeat';
import { findOccurrence } from './occurrences';

export const REFILL_REQUEST_ID = 'refill';
export const TEST_REQUEST_ID = 'test';
const ID_SEPARATOR = '/';

/** A snooze or a move changes the id, which makes a response to the earlier request stale. */
export function getRequestId(
  reminderId: string,
  { key, fireAt, rescheduledBy }: Occurrence,
  advanceNotice: AdvanceNotice | null = null,
): string {
  return [reminderId, key, rescheduledBy && fireAt, advanceNotice]
    .filter(Boolean)
    .join(ID_SEPARATOR);
}

export function getRequestMemoryId({ payload }: NotificationRequest): string | null {
  return 'memoryId' in payload ? payload.memoryId : null;
}

/** Returns the id of the reminder that is due when `request` fires, or null for any notice. */
export function getDueReminderId(request: NotificationRequest): string | null {
  const [reminderId = null, ...otherParts] = request.id.split(ID_SEPARATOR);
  const isAdvanceNotice = ADVANCE_NOTICES.some((notice) => otherParts.includes(notice));
  return getRequestMemoryId(request) && !isAdvanceNotice ? reminderId : null;
}

/** Whether `request` stands for an occurrence of `reminders` that still awaits an answer. */
export function isAwaitingAnswer(
  request: NotificationRequest,
  reminders: Reminder[],
  time: CurrentTime,
): boolean {
  const [reminderId, key = ''] = request.id.split(ID_SEPARATOR);
  const reminder = reminders.find(({ id }) => id === reminderId);
  const occurrence = reminder && findOccurrence(reminder, key, time);
  if (!occurrence) return false;
  if (occurrence.status === 'missed') return request.id === getRequestId(reminder.id, occurrence);
  return (
    occurrence.status === 'upcoming' &&
    [null, ...reminder.advanceNotices].some(
      (advanceNotice) => request.id === getRequestId(reminder.id, occurrence, advanceNotice),
    )
  );
}

function describeAlert(alert: Alert, isPrivate: boolean, wording: Wording): string {
  const { t, dates } = wording;
  const { reminder, memory, occurrence, advanceNotice } = alert;
  if (advanceNotice) {
    return t(`reminders.notification.${advanceNotice}`, {
      time: dates.formatTime(getEventTime(occurrence, dates.timeZone)),
    });
  }
  if (isPrivate) return t('reminders.notification.privateBody');
  return joinDetails([
    memory.title !== reminder.label && memory.title,
    describeDose(alert, wording),
  ]);
}

/** With `isPrivate`, the request holds none of the user's text. */
function buildAlertRequest(
  alert: Alert,
  isPrivate: boolean,
  wording: Wording,
): NotificationRequest {
  const { occurrence, advanceNotice, fireAt } = alert;
  const { id: reminderId, memoryId, label } = alert.reminder;
  return {
    id: getRequestId(reminderId, occurrence, advanceNotice),
    title: isPrivate ? wording.t('reminders.notification.privateTitle') : label,
    body: describeAlert(alert, isPrivate, wording),
    trigger: { type: 'date', fireAt },
    payload: advanceNotice
      ? { type: 'memory', memoryId }
      : { type: 'reminder', memoryId, reminderId, occurrenceKey: occurrence.key },
  };
}

/**
 * Builds a request for each alert. Private alerts in the same minute cannot be told apart, so they
 * get the payload that has no Done or Snooze button and only opens its memory.
 */
export function buildAlertRequests(
  alerts: Alert[],
  privateReminderIds: Set<string>,
  wording: Wording,
): NotificationRequest[] {
  const isPrivate = ({ reminder }: Alert) => privateReminderIds.has(reminder.id);
  const getMinute = ({ fireAt }: Alert) => Math.floor(Date.parse(fireAt) / MINUTE_MS);
  const privateAlertsByMinute = groupBy(
    alerts.filter((alert) => isPrivate(alert) && !alert.advanceNotice),
    getMinute,
  );
  return alerts.map((alert) => {
    const request = buildAlertRequest(alert, isPrivate(alert), wording);
    const simultaneous = privateAlertsByMinute.get(getMinute(alert)) ?? [];
    if (simultaneous.length < 2 || !simultaneous.includes(alert)) return request;
    const body = wording.t('reminders.notification.simultaneousBody', {
      number: simultaneous.indexOf(alert) + 1,
      total: simultaneous.length,
    });
    return { ...request, body, payload: { type: 'memory', memoryId: alert.memory.id } };
  });
}

export function buildBriefingRequest(time: LocalTime, t: TFunction): NotificationRequest {
  return {
    id: 'briefing',
    title: t('reminders.notification.briefingTitle'),
    body: t('reminders.notification.briefingBody'),
    trigger: { type: 'daily', time },
    payload: { type: 'briefing' },
  };
}

export function buildNoticeRequest(
  id: typeof REFILL_REQUEST_ID | typeof TEST_REQUEST_ID,
  fireAt: Instant,
  t: TFunction,
): NotificationRequest {
  return {
    id,
    title: t(`reminders.notification.${id}Title`),
    body: t(`reminders.notification.${id}Body`),
    trigger: { type: 'date', fireAt },
    payload: { type: 'notice' },
  };
}
