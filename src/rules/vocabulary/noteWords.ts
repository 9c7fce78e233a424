// Words that relate clauses to each other or decide how a whole note is filed.
import { defineWords } from './lexicon';

export const SHOPPING_TOPICS = defineWords('shopping, groceries, grocery');

export const SEARCH_VERBS = defineWords('look for, find, pick out, choose, compare');

export const ATTENDING_VERBS = defineWords('go, meet, attend, visit, see, take, have');

export const CORRECTION_PREPOSITIONS = defineWords('at, on, the, by, for');

/** With one of these in the note, its time is not plain enough to overrule an AI reply. */
export const TIME_QUALIFIERS = defineWords(
  'actually, instead, not, moved, changed, rescheduled, postponed, before, after, earlier, midnight',
);

/** Openings of a clause that only gives the clock time of the one before. */
export const START_WORDS = defineWords(
  'it, its, starts, start, starting, begins, kick off, kickoff, doors, time, arrive, be there, meet at',
);

/** Words that put a clause on the same day as the one before. */
export const SEQUENCE_WORDS = defineWords(
  'then, leave, leaves, leaving, afterwards, the coach, the bus, return, returning',
);
