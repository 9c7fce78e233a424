// Words around the entries of a list.
import { defineWords } from './lexicon';

export const WITHDRAWALS = defineWords(`
never mind, not, forget, scratch, scrap, skip, we have, weve got, we already have
i have, ive got, we dont need`);

export const REPEATED_VERBS = defineWords('get, buy, order, grab, need, we need, i need');

export const RESTOCK_WORDS = defineWords('new, a new, some, more, replacement, a replacement');

/** After one of these, "get" is no purchase: "get the keys cut". */
export const CAUSATIVE_PARTICIPLES = defineWords(
  'done, cut, ready, out, back, sent, made, taken, put, off',
);

export const ARTICLES = defineWords('some, more, any, the, another');

export const INDEFINITE_ARTICLES = defineWords('a, an');

/** Words that start where, when or why a thing is bought. */
export const REMARK_STARTS = defineWords(
  'from, at, on, after, before, to, left, during, next time, in the, for when',
);

export const SHOPPING_LEAD_INS = defineWords(
  'buy, get, add, grab, pick up, need, need to, i need, we need, i need to, we need to',
);

export const DETAIL_HEADS = defineWords('one, ones, kind, sort, type, brand, stuff');

export const LIST_TITLE_HEADS = defineWords('list, stuff, things');

export const COLOURS = defineWords(
  'black, white, red, green, blue, yellow, pink, brown, gold, silver',
);
