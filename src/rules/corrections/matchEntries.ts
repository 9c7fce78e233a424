import type { ScheduleSubject } from '../../types/correction';
import type { ListedItem } from '../../types/memory';
import type { MemoryRecord } from '../../types/record';
import type { ListedOccurrence, ListedReminder, Occurrence, Reminder } from '../../types/reminder';
import type { Concept } from '../../types/search';
import type { CurrentTime } from '../../types/time';
import {
  findMissedOccurrence,
  findNextOccurrence,
  listOccurrences,
} from '../reminders/occurrences';
import { compareFireTimes } from '../reminders/series';
import { listNamedConcepts, namesSubject } from '../search/conceptMatching';
import { getDateRange } from '../time/zones';

/** The search result for one subject of a correction. */
export interface SubjectMatches {
  concepts: Concept[];
  records: MemoryRecord[];
}

/** Keeps the entries that name the subject and the most of its other words, such as a person. */
function selectBestMatches<Entry>(
  entries: Entry[],
  getText: (entry: Entry) => string,
  concepts: Concept[],
): Entry[] {
  const scoredEntries = entries
    .filter((entry) => namesSubject(getText(entry), concepts))
    .map((entry) => ({ entry, score: listNamedConcepts(getText(entry), concepts).length }));
  const bestScore = Math.max(...scoredEntries.map(({ score }) => score));
  return scoredEntries.filter(({ score }) => score === bestScore).map(({ entry }) => entry);
}

export function matchOpenItems({ concepts, records }: SubjectMatches): ListedItem[] {
  const openItems = records.flatMap(({ memory, items }) =>
    items.filter((item) => !item.done).map((item) => ({ ...item, memoryTitle: memory.title })),
  );
  return selectBestMatches(openItems, (item) => item.text, concepts);
}

/** Matches by label. Only when no label matches does the memory's title count as well. */
export function matchReminders({ concepts, records }: SubjectMatches): ListedReminder[] {
  const activeReminders = records
    .flatMap(({ memory, reminders }) => reminders.map((reminder) => ({ memory, reminder })))
    .filter(({ reminder }) => reminder.state === 'scheduled' || reminder.missedAt !== null);
  const labelMatches = activeReminders.filter(({ reminder }) =>
    namesSubject(reminder.label, concepts),
  );
  return selectBestMatches(
    labelMatches.length > 0 ? labelMatches : activeReminders,
    ({ memory, reminder }) => `${reminder.label}\n${memory.title}`,
    concepts,
  );
}

function listOpenOccurrences(
  reminder: Reminder,
  span: ScheduleSubject['span'],
  time: CurrentTime,
): Occurrence[] {
  if (!span) {
    const occurrence = findNextOccurrence(reminder, time) ?? findMissedOccurrence(reminder, time);
    return occurrence ? [occurrence] : [];
  }
  const range = getDateRange(span.firstDate, span.lastDate, time.timeZone);
  return listOccurrences(reminder, range, time).filter(
    ({ status }) => status === 'upcoming' || status === 'missed',
  );
}

/** Lists each matching reminder's occurrences in `span`, or else its next one, soonest first. */
export function matchOccurrences(
  matches: SubjectMatches,
  span: ScheduleSubject['span'],
  time: CurrentTime,
): ListedOccurrence[] {
  return matchReminders(matches)
    .flatMap((listed) =>
      listOpenOccurrences(listed.reminder, span, time).map((occurrence) => ({
        ...listed,
        occurrence,
      })),
    )
    .sort((first, second) => compareFireTimes(first.occurrence, second.occurrence));
}
