import type { Fact, FactType } from '../../types/answer';
import type { MemoryRecord } from '../../types/record';
import type { Concept } from '../../types/search';
import type { CurrentTime, Instant } from '../../types/time';
import { listNamedConcepts, namesSubject } from '../search/conceptMatching';
import { toLocalDate } from '../time/zones';
import { describeMatch, getExcerptText } from './describeMatch';
import {
  findEndedReminder,
  findLastCompletion,
  findNextDue,
  hasMatchingEntry,
  listMatchingOpenItems,
} from './timeFacts';

const PLACE_PATTERNS = [
  /\b(?:in|on|at|by|to|into) (?:the|our|my|his|her|an?|top|\w+['’]s)\b(?! \d)/i,
  /\b(?:is|are|r|was|were|lives?|now|kept) (?:in|on|at|with)\b/i,
  /\b(?:under|behind|inside|above|below|beside|next to|upstairs|downstairs|has (?:the|our|my))\b/i,
  /\b(?:lent|loaned|borrowed)\b|\b(?:gave|left) .+ (?:to|with|at)\b/i,
  /\bin (?:\w+ )?(?:drawer|cupboard|cabinet|closet|box|loft|attic|garage|shed|basement|safe|car)\b/i,
  /\bat (?!Christmas|Easter)[A-Z]/,
  /\b(?:nel\w*|sul\w*|sotto|dietro|sopra)\b|[在里裡に中]/i,
];
/** "take the passports to the post office" names a place where they are not. */
const INTENTION =
  /^(?:(?:i|we) )?(?:need|must|remember to|remind me|don['’]?t forget to|buy|get|order|take|bring|renew|look for)\b/i;

type Quote = Extract<Fact, { type: 'quote' }>;

interface Evidence {
  fact: Fact;
  text: string;
  instant: Instant;
}

/** Quotes the sentences that name the subject. A merely related note answers nothing by itself. */
function listQuotes(records: MemoryRecord[], concepts: Concept[]): Quote[] {
  return records
    .map((record) => describeMatch(record, concepts))
    .map((match): Quote => ({ type: 'quote', text: getExcerptText(match), date: match.savedOn }))
    .filter((quote) => namesSubject(quote.text, concepts));
}

/** The original text still asks for an item that the user has since removed. */
function hasRemovedItem({ memory }: MemoryRecord, concepts: Concept[]): boolean {
  return memory.rejectedSuggestions.itemTexts.some((text) => namesSubject(text, concepts));
}

function listDoneEvidence(records: MemoryRecord[], concepts: Concept[]): Evidence[] {
  const completion = findLastCompletion(records, concepts);
  const evidence = records
    .filter((record) => !hasMatchingEntry(record, concepts) && !hasRemovedItem(record, concepts))
    .flatMap((record) =>
      listQuotes([record], concepts).map((quote): Evidence => ({
        fact: quote,
        text: quote.text,
        instant: record.memory.createdAt,
      })),
    );
  if (completion) {
    evidence.push({ fact: completion, text: completion.label, instant: completion.instant });
  }
  return evidence;
}

function listOpenEvidence(
  records: MemoryRecord[],
  concepts: Concept[],
  { timeZone }: CurrentTime,
): Evidence[] {
  return listMatchingOpenItems(records, concepts).map(({ text, kind, createdAt }) => ({
    fact: {
      type: kind === 'buy' ? 'toBuy' : 'toDo',
      label: text,
      date: toLocalDate(createdAt, timeZone),
    },
    text,
    instant: createdAt,
  }));
}

/** The evidence with more of the question's words wins, and then the later. */
function chooseFact(evidence: Evidence[], concepts: Concept[]): Fact | undefined {
  const [best] = evidence
    .map(({ fact, text, instant }) => ({
      fact,
      score: listNamedConcepts(text, concepts).length,
      timeMs: Date.parse(instant),
    }))
    .sort((first, second) => second.score - first.score || second.timeMs - first.timeMs);
  return best?.fact;
}

function statesLocation({ text }: Quote): boolean {
  return !INTENTION.test(text) && PLACE_PATTERNS.some((pattern) => pattern.test(text));
}

/** `records` are ordered newest first. */
export function findFact(
  type: FactType,
  records: MemoryRecord[],
  concepts: Concept[],
  time: CurrentTime,
): Fact | null {
  if (type === 'location') return listQuotes(records, concepts).find(statesLocation) ?? null;
  if (type === 'nextDue') {
    return (
      findNextDue(records, concepts, time) ??
      findEndedReminder(records, concepts) ??
      findFact('lastDone', records, concepts, time)
    );
  }
  const evidence = [
    ...listDoneEvidence(records, concepts),
    ...(type === 'status' ? listOpenEvidence(records, concepts, time) : []),
  ];
  return chooseFact(evidence, concepts) ?? findEndedReminder(records, concepts);
}
