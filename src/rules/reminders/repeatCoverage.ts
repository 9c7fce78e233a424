import { DAY_MS } from '../../constants/durations';
import type { Reminder, ReminderFields, Repeat } from '../../types/reminder';
import type { Instant } from '../../types/time';
import { splitWords } from '../../utils/text';
import { getMatchKey } from '../merging/textMatching';
import { addMilliseconds } from '../time/calendar';
import { anchorRepeat } from './editReminders';
import { parseRepeat } from './parseRepeat';
import { createSeries } from './series';
import { takeFirst } from './takeFirst';

// What distinguishes the parts of one course: "Amoxicillin, morning dose", "Dose 2 of 21".
const PART_WORDS =
  /\b(?:(?:dose|day) \d+(?: of \d+|\/\d+)?|morning|midday|noon|lunchtime|afternoon|evening|night|bedtime|first|second|third|fourth|last|next|dose|take|give)\b/gi;
const COMPARED_OCCURRENCE_COUNT = 3;

export function isSeveralTimesADay(repeat: Repeat | null): boolean {
  const pattern = repeat && parseRepeat(repeat);
  if (!pattern) return false;
  return pattern.unit === 'hour' ? pattern.interval < 24 : pattern.timesOfDay.length > 1;
}

function listSubjectWords(label: string): string[] {
  return splitWords(getMatchKey(label.replace(PART_WORDS, '')));
}

function addsWords(label: string, baseLabel: string): boolean {
  const baseWords = listSubjectWords(baseLabel);
  return listSubjectWords(label).some((word) => !baseWords.includes(word));
}

function hasSameSubject(firstLabel: string, secondLabel: string): boolean {
  return !addsWords(firstLabel, secondLabel) || !addsWords(secondLabel, firstLabel);
}

function listFirstFireTimes({ fireAt, repeat }: ReminderFields, timeZone: string): Instant[] {
  const series = createSeries(repeat && anchorRepeat(repeat, fireAt, timeZone), timeZone);
  if (!series) return [fireAt];
  const slots = series.iterateFrom(addMilliseconds(fireAt, -DAY_MS));
  return takeFirst(slots, COMPARED_OCCURRENCE_COUNT).map((slot) => slot.fireAt);
}

/**
 * Whether `proposal` only restates occurrences of the repeat of `reminder`. Organisers assume
 * different clock times for "3 times a day", so such a repeat covers any time on its days.
 */
export function isPartOfRepeat(
  proposal: ReminderFields,
  reminder: Reminder,
  timeZone: string,
): boolean {
  const series = createSeries(reminder.repeat, timeZone);
  if (!series || !hasSameSubject(proposal.label, reminder.label)) return false;

  // "Collect the amoxicillin" names the same medicine, but is a task and not one of its doses.
  const mayDifferInTime = proposal.repeat !== null || !addsWords(proposal.label, reminder.label);
  const toleranceMs = mayDifferInTime && isSeveralTimesADay(reminder.repeat) ? DAY_MS : 0;
  return listFirstFireTimes(proposal, timeZone).every((fireAt) => {
    const [slot] = series.iterateFrom(addMilliseconds(fireAt, -toleranceMs));
    return slot !== undefined && slot.fireAt <= addMilliseconds(fireAt, toleranceMs);
  });
}
