import { planAlertWindow } from '../../rules/reminders/alertWindow';
import { hasMedicalWording } from '../../rules/reminders/medicalWording';
import {
  buildAlertRequests,
  buildBriefingRequest,
  buildNoticeRequest,
  REFILL_REQUEST_ID,
} from '../../rules/reminders/notificationRequests';
import type { NotificationRequest } from '../../types/notification';
import type { SchedulableReminder } from '../../types/reminder';
import type { CurrentTime } from '../../types/time';
import type { BaseDependencies } from '../baseServices';
import { getReadingContext } from '../readingContext';

export function createRequestPlanner(dependencies: BaseDependencies) {
  const { i18n, localisation, settings } = dependencies;
  // Reading a note is too slow to repeat after every commit. Only the latest results are kept, so
  // that the text of a deleted memory is released.
  let medicalResults = new Map<string, boolean>();

  function findMedicalReminderIds(rows: SchedulableReminder[]): Set<string> {
    const context = getReadingContext(dependencies);
    const previousResults = medicalResults;
    medicalResults = new Map();
    const reminderIds = new Set<string>();
    for (const row of rows) {
      const { reminder, memory, unsortedText } = row;
      const key = JSON.stringify([reminder.label, reminder.repeat, memory, unsortedText]);
      const isMedical = previousResults.get(key) ?? hasMedicalWording(row, context);
      medicalResults.set(key, isMedical);
      if (isMedical) reminderIds.add(reminder.id);
    }
    return reminderIds;
  }

  /** Lists every request that the system should hold. The alerts come first, soonest first. */
  async function listExpectedRequests(
    rows: SchedulableReminder[],
    time: CurrentTime,
  ): Promise<NotificationRequest[]> {
    const { areMedicalDetailsShown, briefingTime, isFirstRunComplete } =
      await settings.getSettings();
    const { t } = i18n;
    const wording = { t, dates: localisation.getDateFormatter() };
    const { alerts, refillAt } = planAlertWindow(rows, time);

    const alertedIds = new Set(alerts.map(({ reminder }) => reminder.id));
    const alertedRows = rows.filter(({ reminder }) => alertedIds.has(reminder.id));
    const privateIds = findMedicalReminderIds(areMedicalDetailsShown ? [] : alertedRows);

    const requests = buildAlertRequests(alerts, privateIds, wording);
    if (refillAt) requests.push(buildNoticeRequest(REFILL_REQUEST_ID, refillAt, t));
    if (briefingTime && isFirstRunComplete) requests.push(buildBriefingRequest(briefingTime, t));
    return requests;
  }

  return { listExpectedRequests };
}
