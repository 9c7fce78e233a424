import type {
  CancelStatement,
  EntryChange,
  MoveStatement,
  ShiftStatement,
} from '../../types/correction';
import type { CurrentTime } from '../../types/time';
import { groupBy } from '../../utils/collections';
import { matchOccurrences, matchOpenItems, matchReminders } from './matchEntries';
import type { SubjectMatches } from './matchEntries';
import { listNewTimes } from './newTimes';

function listItemMoves({ date }: MoveStatement, matches: SubjectMatches): EntryChange[][] {
  if (!date) return [];
  return matchOpenItems(matches)
    .filter(({ dueDate }) => dueDate !== null && dueDate !== date)
    .map((item) => [{ type: 'moveItem', item, dueDate: date }]);
}

export function listMoveOptions(
  statement: MoveStatement | ShiftStatement,
  matches: SubjectMatches,
  time: CurrentTime,
): EntryChange[][] {
  if (statement.action === 'move' && matchReminders(matches).length === 0) {
    return listItemMoves(statement, matches);
  }
  return matchOccurrences(matches, statement.span, time)
    .flatMap((listed) =>
      listNewTimes(statement, listed.occurrence.fireAt, time.timeZone).map((fireAt) => ({
        listed,
        fireAt,
      })),
    )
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
