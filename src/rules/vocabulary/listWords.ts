// Words around the entries of a list.
import { defineWords } from './lexicon';

export const WITHDRAWALS = defineWords(`
never mind, not, forget, scratch, scrap, skip, we have, weve got, we already have
i have, ive got, we dont need, dont get, dont need, no need for, leave, cancel, we still have
weve still got`);

export const REPEATED_VERBS = defineWords('get, buy, order, grab, need, we need, i need');

export const RESTOCK_WORDS = defineWords('new, a new, some, more, replacement, a replacement');

/** After one of these, "get" is no purchase: "get the keys cut". */
export const CAUSATIVE_PARTICIPLES = defineWords(
  'done, cut, ready, out, back, sent, made, taken, put, off',
);

export const ARTICLES = defineWords(`
some, more, any, the, another, whatever, whichever`);

export const INDEFINITE_ARTICLES = defineWords('a, an');

/** Words that start where, when or why an item is bought. */
export const REMARK_STARTS = defineWords(`
from, at, on, after, before, to, left, during, next time, in the, for when
no rush, but not, instead of, rather than, mine, ours, hers, thats, theyve, online, asap, please
thanks, otherwise, in case, ready for, in town, in time, by the, until, ideally, preferably
apparently, about that, dont care, no idea, just in case, just for, just so, now that, only if
even if`);

export const SHOPPING_LEAD_INS = defineWords(
  'buy, get, add, grab, pick up, need, need to, i need, we need, i need to, we need to',
);

export const DETAIL_HEADS = defineWords('one, ones, kind, sort, type, brand, stuff');

export const LIST_TITLE_HEADS = defineWords('list, stuff, things');

export const COLOURS = defineWords(
  'black, white, red, green, blue, yellow, pink, brown, gold, silver',
);

export const HESITATIONS = defineWords('um, umm, uh, uhh, er, erm, ah, oh, ooh, hmm, yeah');

/** The words around a shop's name. */
export const SOURCE_WORDS = defineWords('from, at, to, the, for');

/** Verbs that are never part of a product's name. */
export const REMARK_VERBS = defineWords(`
is, are, was, were, isnt, arent, has, have, had, will, wont, would, doesnt, dont, didnt, broke, died
went, gone, keeps, likes, loves, hates, wants, needs, said, says, ate, lost, got, take, takes, cost
costs, taste, tastes, smell, smells`);

/** Words that start a comment and never the name of an item. */
export const ASIDE_STARTS = defineWords(`
nothing, none, nobody, everyone, feeling, only, too, very, totally, completely, nearly, almost, enough
hopefully, usually, especially, whoever, love, lol, getting, having, trying, thinking, hoping, all
sigh, argh, grr, yay, haha, typical`);
