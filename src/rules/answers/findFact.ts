import type { Fact, FactType } from '../../types/answer';
import type { MemoryRecord } from '../../types/record';
import type { Concept } from '../../types/search';
import type { CurrentTime, Instant } from '../../types/time';
import { listNamedConcepts, namesSubject } from '../search/conceptMatching';
import { describeMatch, getExcerptText } from './describeMatch';
import { findEndedReminder, findLastCompletion, findNextDue, hasMatchingEntry } from './timeFacts';

const PLACE_PATTERNS = [
  /\b(?:in|on|at|by|to|into) (?:the|our|my|his|her|an?|top|\w+['’]s)\b(?! \d)/i,
  /\b(?:is|are|was|were|lives?|now|kept) (?:in|on|at|with)\b/i,
  /\b(?:under|behind|inside|above|below|beside|next to|upstairs|downstairs|has (?:the|our|my))\b/i,
  /\b(?:nel\w*|sul\w*|sotto|dietro|sopra)\b|[在里裡に中]/i,
];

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

/** Of a tick and a plain note, the one with more of the question's words wins, and then the later. */
function findLastDone(records: MemoryRecord[], concepts: Concept[]): Fact | null {
  const completion = findLastCompletion(records, concepts);
  const evidence = records
    .filter((record) => !hasMatchingEntry(record, concepts))
    .flatMap((record) =>
      listQuotes([record], concepts).map((quote): Evidence => ({
        fact: quote,
        text: quote.text,
        instant: record.memory.createdAt,
      })),
    );
  if (completion)
    evidence.push({ fact: completion, text: completion.label, instant: completion.instant });

  const [best] = evidence
    .map(({ fact, text, instant }) => ({
      fact,
      score: listNamedConcepts(text, concepts).length,
      timeMs: Date.parse(instant),
    }))
    .sort((first, second) => second.score - first.score || second.timeMs - first.timeMs);
  return best?.fact ?? findEndedReminder(records, concepts);
}

/** `records` are ordered newest first. */
export function findFact(
  type: FactType,
  records: MemoryRecord[],
  concepts: Concept[],
  time: CurrentTime,
): Fact | null {
  if (type === 'lastDone') return findLastDone(records, concepts);
  if (type === 'location') {
    return (
      listQuotes(records, concepts).find((quote) =>
        PLACE_PATTERNS.some((pattern) => pattern.test(quote.text)),
      ) ?? null
    );
  }
  return (
    findNextDue(records, concepts, time) ??
    findEndedReminder(records, concepts) ??
    findLastDone(records, concepts)
  );
}
