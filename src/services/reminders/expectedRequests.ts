import { planAlertWindow } from '../../rules/reminders/alertWindow';
import { hasMedicalWording } from '../../rules/reminders/medicalWording';
import {
  buildAlertRequest,
  buildBriefingRequest,
  buildNoticeRequest,
  REFILL_REQUEST_ID,
} from '../../rules/reminders/notificationRequests';
import type { NotificationRequest } from '../../types/notification';
import type { SchedulableReminder } from '../../types/reminder';
import type { CurrentTime } from '../../types/time';
import type { BaseDependencies } from '../baseServices';

/** Lists every request that the system should hold. The alerts come first, soonest first. */
export async function listExpectedRequests(
  { i18n, localisation, settings }: BaseDependencies,
  rows: SchedulableReminder[],
  time: CurrentTime,
): Promise<NotificationRequest[]> {
  const { areMedicalDetailsShown, briefingTime, isFirstRunComplete } = await settings.getSettings();
  const { t } = i18n;
  const wording = { t, dates: localisation.getDateFormatter() };
  const { alerts, refillAt } = planAlertWindow(rows, time);

  const alertedIds = new Set(alerts.map(({ reminder }) => reminder.id));
  const privateRows = areMedicalDetailsShown
    ? []
    : rows.filter((row) => alertedIds.has(row.reminder.id) && hasMedicalWording(row));
  const privateIds = new Set(privateRows.map(({ reminder }) => reminder.id));

  const requests = alerts.map((alert) =>
    buildAlertRequest(alert, privateIds.has(alert.reminder.id), wording),
  );
  if (refillAt) requests.push(buildNoticeRequest(REFILL_REQUEST_ID, refillAt, t));
  if (briefingTime && isFirstRunComplete) requests.push(buildBriefingRequest(briefingTime, t));
  return requests;
}
