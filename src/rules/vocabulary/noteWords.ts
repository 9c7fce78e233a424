// Words that relate clauses to each other or decide how a whole note is filed.
import { defineWords } from './lexicon';

export const SHOPPING_TOPICS = defineWords(`
shopping, groceries, grocery, coupon, coupons, price of, prices, deals, gift ideas
wish list, wishlist`);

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

export const LOCATION_VERBS = defineWords(
  'is in, are in, is on, are on, is under, are under, lives, is kept, are kept, number is',
);

/** The words around a shop's name in "go to Lidl" and "Lidl run". */
export const VISIT_WORDS = defineWords(
  'go, going, stop, pop, nip, run, trip, visit, do, to, by, at, into, the, a, order',
);

/** Words that are written in capitals, however they were typed or dictated. */
export const UPPER_CASE_WORDS = defineWords(`
i, rsvp, mot, gp, pta, hoa, dmv, dvla, hmrc, irs, nhs, mri, mmr, tv, usb, hdmi, aa, aaa, bbq, diy, pe
hvac, cvs, b&q, m&s`);
