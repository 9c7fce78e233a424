import type { CancelStatement, EntryChange, MoveStatement } from '../../types/correction';
import type { CurrentTime, Instant } from '../../types/time';
import { groupBy } from '../../utils/collections';
import { getDatePart, getTimePart, joinDateAndTime } from '../time/calendar';
import { toInstant, toLocalDateTime } from '../time/zones';
import { matchOccurrences, matchOpenItems, matchReminders } from './matchEntries';
import type { SubjectMatches } from './matchEntries';

/** A date alone keeps the clock time of `fireAt`, and a clock time alone keeps its date. */
function resolveNewTime({ date, time }: MoveStatement, fireAt: Instant, timeZone: string): Instant {
  const previous = toLocalDateTime(fireAt, timeZone);
  return toInstant(
    joinDateAndTime(date ?? getDatePart(previous), time ?? getTimePart(previous)),
    timeZone,
  );
}

function listItemMoves({ date }: MoveStatement, matches: SubjectMatches): EntryChange[][] {
  if (!date) return [];
  return matchOpenItems(matches)
    .filter(({ dueDate }) => dueDate !== null && dueDate !== date)
    .map((item) => [{ type: 'moveItem', item, dueDate: date }]);
}

export function listMoveOptions(
  statement: MoveStatement,
  matches: SubjectMatches,
  time: CurrentTime,
): EntryChange[][] {
  if (matchReminders(matches).length === 0) return listItemMoves(statement, matches);
  return matchOccurrences(matches, statement.span, time)
    .map((listed) => ({
      listed,
      fireAt: resolveNewTime(statement, listed.occurrence.fireAt, time.timeZone),
    }))
    .filter(({ listed, fireAt }) => fireAt > time.now && fireAt !== listed.occurrence.fireAt)
    .map((move) => [{ type: 'moveOccurrence', ...move }]);
}

/** Each option cancels one reminder's occurrences: "no swimming next week" may cover several. */
export function listCancelOptions(
  statement: CancelStatement,
  matches: SubjectMatches,
  time: CurrentTime,
): EntryChange[][] {
  const occurrences = matchOccurrences(matches, statement.span, time);
  const groups = groupBy(occurrences, ({ reminder }) => reminder.id);
  return Array.from(groups.values(), (group) =>
    group.map((listed) => ({
      type: statement.isPermanent && listed.reminder.repeat ? 'cancelRepeat' : 'cancelOccurrence',
      listed,
    })),
  );
}
