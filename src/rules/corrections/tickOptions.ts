import type { CorrectionProposal, EntryChange } from '../../types/correction';
import type { ItemKind } from '../../types/memory';
import type { ListedOccurrence } from '../../types/reminder';
import type { Concept } from '../../types/search';
import type { CurrentTime } from '../../types/time';
import { getMatchKey } from '../merging/textMatching';
import { findMissedOccurrence, findNextOccurrence } from '../reminders/occurrences';
import { namesSubject } from '../search/conceptMatching';
import { parseProduct } from '../shopping/parseProduct';
import { getToday, toLocalDate } from '../time/zones';
import { UNCERTAIN_SUBJECT } from './correctionPatterns';
import { matchOpenItems, matchReminders } from './matchEntries';
import type { SubjectMatches } from './matchEntries';

const PURCHASE_TASK = /\b(?:buy|get|pick up|collect|order|grab|fetch)\b/i;

interface TickVerb {
  text: string | null;
  concepts: Concept[];
}

interface TickSubject extends SubjectMatches {
  text: string;
}

/** "paid the plumber" completes "Pay the plumber" and not "Call the plumber". */
function fitsVerb(text: string, kind: ItemKind, verb: TickVerb): boolean {
  if (verb.text === null) return true;
  // "finished the milk" says that it has run out, not that it was bought.
  if (verb.text === 'finish') return kind === 'task';
  if (verb.text === 'buy') return kind === 'buy' || PURCHASE_TASK.test(text);
  return namesSubject(text, verb.concepts);
}

/** Lists what can be done now: a missed occurrence, a one-off, or today's occurrence of a repeat. */
function listCurrentOccurrences(subject: TickSubject, time: CurrentTime): ListedOccurrence[] {
  return matchReminders(subject).flatMap((listed) => {
    const { reminder } = listed;
    const next = findNextOccurrence(reminder, time);
    const isNextCurrent =
      next && (!reminder.repeat || toLocalDate(next.fireAt, time.timeZone) === getToday(time));
    const occurrences = [findMissedOccurrence(reminder, time), isNextCurrent ? next : null];
    return occurrences.flatMap((occurrence) => (occurrence ? { ...listed, occurrence } : []));
  });
}

function listSubjectOptions(
  subject: TickSubject,
  verb: TickVerb,
  time: CurrentTime,
): EntryChange[][] {
  if (UNCERTAIN_SUBJECT.test(subject.text)) return [];
  const items = matchOpenItems(subject).filter((item) => fitsVerb(item.text, item.kind, verb));
  // One purchase of "milk" completes it on every list, and leaves "oat milk" open.
  const sameProducts = items.filter(
    (item) =>
      item.kind === 'buy' &&
      getMatchKey(parseProduct(item.text).name) === getMatchKey(subject.text),
  );
  if (sameProducts.length > 0) return [sameProducts.map((item) => ({ type: 'tickItem', item }))];
  if (items.length > 0) return items.map((item) => [{ type: 'tickItem', item }]);
  return listCurrentOccurrences(subject, time)
    .filter(({ reminder }) => fitsVerb(reminder.label, 'task', verb))
    .map((listed) => [{ type: 'tickOccurrence', listed }]);
}

/**
 * Ticks every subject that has one match. The first subject that has several yields an option for
 * each of them. Any remaining subject counts as other text.
 */
export function listTickOptions(
  subjects: TickSubject[],
  verb: TickVerb,
  time: CurrentTime,
): Omit<CorrectionProposal, 'sentence'> {
  const optionsBySubject = subjects.map((subject) => listSubjectOptions(subject, verb, time));
  const unambiguous = optionsBySubject.filter((options) => options.length === 1);
  const choices = optionsBySubject.find((options) => options.length > 1);
  const sharedChanges = unambiguous.flat(2);
  const options = choices?.map((changes) => [...changes, ...sharedChanges]) ?? [sharedChanges];
  return {
    options: options.filter((changes) => changes.length > 0),
    hasOtherText: unambiguous.length + (choices ? 1 : 0) < subjects.length,
  };
}

/** Offers to remove the items to buy that a purchase of `subjects` would tick. */
export function listRemovalOptions(
  subjects: TickSubject[],
  time: CurrentTime,
): Omit<CorrectionProposal, 'sentence'> {
  const { options, hasOtherText } = listTickOptions(subjects, { text: 'buy', concepts: [] }, time);
  const removals = options.map((changes) =>
    changes.flatMap((change): EntryChange[] =>
      'item' in change && change.item.kind === 'buy'
        ? [{ type: 'removeItem', item: change.item }]
        : [],
    ),
  );
  return { options: removals.filter((changes) => changes.length > 0), hasOtherText };
}
