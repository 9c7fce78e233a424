import { getOpenItemFilter } from '../../rules/answers/listEntries';
import { UPCOMING_DAY_COUNT } from '../../rules/answers/parseQuestion';
import { suggestFactQuestions } from '../../rules/answers/suggestQuestions';
import { countDaysBetween } from '../../rules/time/calendar';
import { getToday, toLocalDate } from '../../rules/time/zones';
import type { SuggestedQuestion } from '../../types/answer';
import type { CurrentTime } from '../../types/time';
import type { Connection } from '../storage/database';
import { selectCondensedRecords } from '../storage/records';
import { selectUpcomingReminders } from '../storage/reminders';
import { hasOpenItem, selectNewestMemoryIds } from '../storage/search';

const RECENT_MEMORY_COUNT = 30;
const MAX_SUGGESTION_COUNT = 6;

/** Lists questions that the stored memories can answer. */
export async function selectSuggestedQuestions(
  connection: Connection,
  time: CurrentTime,
): Promise<SuggestedQuestion[]> {
  const today = getToday(time);
  const questions: SuggestedQuestion[] = [];

  const [next] = await selectUpcomingReminders(connection, time.now, 1);
  const dayCount = next
    ? countDaysBetween(today, toLocalDate(next.reminder.fireAt, time.timeZone))
    : Infinity;
  if (dayCount <= UPCOMING_DAY_COUNT) {
    questions.push({ type: dayCount === 0 ? 'today' : 'comingUp' });
  }

  for (const type of ['toBuy', 'overdue', 'outstanding'] as const) {
    if (await hasOpenItem(connection, getOpenItemFilter({ type }, today))) questions.push({ type });
  }

  const recentIds = await selectNewestMemoryIds(connection, 'all', RECENT_MEMORY_COUNT);
  const recentRecords = await selectCondensedRecords(connection, recentIds);
  return [...questions, ...suggestFactQuestions(recentRecords)].slice(0, MAX_SUGGESTION_COUNT);
}
