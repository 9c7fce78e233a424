import type { ProposedReminder } from '../../types/organisedNote';
import { anchorRepeat } from '../reminders/editReminders';
import { parseRepeat } from '../reminders/parseRepeat';
import { createSeries } from '../reminders/series';
import { getDatePart } from '../time/calendar';
import { resolveProposedTime } from '../time/proposedTime';
import type { CaptureTime } from '../time/proposedTime';

/**
 * Starts a counted daily repeat at its first occurrence after the capture. The model is sent no
 * clock time, so it may start earlier that day, and those doses would count without ringing.
 */
export function adjustCourseStart(
  proposal: ProposedReminder,
  capture: CaptureTime,
): ProposedReminder {
  const { repeat, fireAt } = proposal;
  const { createdAt, capturedLocalTime, capturedTimeZone } = capture;
  if (!repeat || getDatePart(fireAt) !== getDatePart(capturedLocalTime)) return proposal;

  const pattern = parseRepeat(repeat);
  const startAt = resolveProposedTime(proposal, capture);
  const isCourse = pattern?.unit === 'day' && pattern.count !== null;
  if (!isCourse || !startAt || startAt >= createdAt) return proposal;

  const series = createSeries(anchorRepeat(repeat, startAt, capturedTimeZone), capturedTimeZone);
  const [nextSlot] = series?.iterateFrom(createdAt) ?? [];
  return nextSlot ? { ...proposal, fireAt: nextSlot.fireAt } : proposal;
}
