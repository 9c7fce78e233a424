// Words by which a sentence is divided into clauses, and a clause into its parts.
import { defineWords } from './lexicon';

export const HEADING_FILLERS = defineWords(
  'from, at, for, the, my, our, food, weekly, things, stuff, list, run, order, trip, to buy, to get',
);

export const SHOPPING_VERBS = defineWords(`
buy, get, order, pick up, grab, from, for, at, top up, stock up, restock, shop`);

/** A word that is spelt like a verb is a noun if one of these follows soon after it. */
export const LINKING_VERBS = defineWords(
  'is, are, was, were, has, due, closes, opens, expires, renews, starts, ends, coming, needs, keeps, will',
);

/** Lead-ins after which even an unknown word is a verb. */
export const OBLIGATIONS = defineWords(
  'need to, have to, got to, gotta, remember to, forget to, sure to',
);

export const ADVERBIAL_STARTS = defineWords(`
for, at, on, from, after, before, when, while, if, next, since, as, once, whenever, whilst`);

export const REFERENCES = defineWords('it, that, them, those, these, this, some, more, one');

export const STATEMENT_LEAD_INS = defineWords(
  'i have, we have, ive got, weve got, there is, theres, note that, dont forget, remember, that, a, an',
);

export const CONNECTORS = defineWords('and, &, then, also, so, but, plus');

/** An infinitive after one of these is in the past too: "went to see". */
export const PAST_INFINITIVE_VERBS = defineWords('used, went, came, had, managed, tried');

export const BOOKINGS = defineWords('reservation, reservations, booking, slot, plans');

/** A second verb after one of these belongs to the same clause: "help Dad clear the shed". */
export const BARE_INFINITIVE_VERBS = defineWords('help, let, make, have, watch, see');

export const NOUN_LIKE_VERBS = defineWords(`
phone, service, repair, bath, watch`);

/** After a verb, these make a heading and not an instruction: "buy for the party". */
export const HEADING_WORDS = defineWords('for, things, stuff, list, these');

export const FIRST_OCCURRENCE_WORDS = defineWords('due, next, one, starts, start, begins');

/** Words that cannot follow a possessive, so that "'s" before them is "is". */
export const PREDICATE_STARTS = defineWords(`
in, a, an, the, not, still, now, too, so, very, always, under, sick, ill, poorly, off, nearly
almost, being, really, broken, dead, bust, worn, torn, stuck`);

export const RESCHEDULING_VERBS = defineWords(
  'moved, changed, pushed, switched, shifted, bumped, brought, swapped, extended, delayed',
);

/** A past form after the object of one of these is a participle. */
export const CAUSATIVE_VERBS = defineWords('want, wants, need, needs');

/** Verbs that are spelt the same in the past, which only an adverb then shows. */
export const UNINFLECTED_VERBS = defineWords('put, cut, set, read, shut, let, reset');

export const PAST_ADVERBS = defineWords('already, ago');

export const INFINITIVE_MARKERS = defineWords('to, id, wed, hed, shed, theyd');

/** These start a clause with no punctuation before it if an item to buy follows. */
export const PURCHASE_VERBS = defineWords(`
get, grab, need, pick, order`);

export const OPENER_SUBJECTS = defineWords('i, im, ive, we, were, weve, you');

export const DOUBTS = defineWords('dont think, not think, not sure, doubt');

export const TEMPORAL_SUBORDINATORS = defineWords('before, after, until, till, once');
