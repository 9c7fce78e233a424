// What people say about an item in a list, as opposed to its name.
import { REFERENCES } from '../../vocabulary/clauseWords';
import {
  DEFINITE_DETERMINERS,
  IRREGULAR_PAST_VERBS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../vocabulary/grammar';
import { FAULT_TERMS } from '../../vocabulary/household';
import {
  ASIDE_STARTS,
  DETAIL_HEADS,
  REMARK_STARTS,
  REMARK_VERBS,
} from '../../vocabulary/listWords';
import { FOODS, PRODUCTS } from '../../vocabulary/products';
import { CONTAINERS } from '../../vocabulary/shopping';
import { hasFiniteVerb } from '../clauses/tense';
import { splitTokens } from '../tokens';
import type { Token } from '../tokens';
import { getNounPhrase, isNameWord, isPersonName, isProductPrefix } from './nounPhrases';

const MAX_DETAIL_LENGTH = 8;

/** After a comma, "free range" and "the blue one" describe the entry before them. */
export function isDetail(part: readonly Token[]): boolean {
  const last = part.at(-1);
  if (!last) return false;
  if (part[0]?.word === 'the' && DETAIL_HEADS.has(last)) return true;
  const isVariant = part[0]?.word === 'the' && part.length > 2 && CONTAINERS.has(last);
  return (
    (isVariant || !PRODUCTS.occursIn(part)) &&
    (part.every((token) => isProductPrefix(token) || (token.word === 'not' && token !== part[0])) ||
      DETAIL_HEADS.has(last))
  );
}

/** Whether a remark starts at `index`: "on the way home", "I think", "the old one leaks". */
function startsRemark(entry: readonly Token[], index: number): boolean {
  const [previous, token] = [entry[index - 1], entry[index]];
  if (REMARK_STARTS.matchAt(entry, index) > 0 || SUBJECT_PRONOUNS.has(token)) return true;
  if (!previous || !token) return false;
  const next = entry.slice(index + 1, index + 2);
  if (isPersonName(token) && (REMARK_VERBS.occursIn(next) || IRREGULAR_PAST_VERBS.occursIn(next))) {
    return true;
  }
  if (DEFINITE_DETERMINERS.has(token) && (isNameWord(previous) || PRODUCTS.has(previous))) {
    const following = entry.slice(index + 1, index + MAX_DETAIL_LENGTH);
    // With nothing after it, "the purple ones" is a detail that the shopper needs.
    if (DETAIL_HEADS.occursIn(following.slice(0, -1)) || REMARK_VERBS.occursIn(following)) {
      return true;
    }
  }
  return SUBORDINATORS.has(token) || (token.word.endsWith('ing') && FOODS.has(previous));
}

/** Cuts off where, when or why: "milk on the way home" is "milk". */
export function removeRemark(entry: Token[]): Token[] {
  for (let index = 0; index < entry.length && entry[index]?.text !== '(';) {
    const productLength = PRODUCTS.matchAt(entry, index);
    if (productLength === 0 && startsRemark(entry, index)) return entry.slice(0, index);
    index += productLength || 1;
  }
  return entry;
}

/** Whether `entry` is a comment on the entry before it, such as "the old one is broken". */
export function isAside(entry: Token[]): boolean {
  const [words = []] = splitTokens(entry, ({ text }) => text === '(');
  const refersBack =
    DEFINITE_DETERMINERS.has(words[0]) && DETAIL_HEADS.occursIn(getNounPhrase(words).slice(0, -1));
  if (
    refersBack ||
    (PREPOSITIONS.has(words[0]) && !PRODUCTS.occursIn(words)) ||
    REMARK_VERBS.occursIn(words)
  ) {
    return true;
  }
  if (PRODUCTS.occursIn(words)) {
    return FAULT_TERMS.has(words.at(-1)) && hasFiniteVerb(words.slice(-1));
  }
  // In "fermented kombu", the past form is an adjective.
  const isSentence = hasFiniteVerb(words[0]?.word.endsWith('ed') ? words.slice(1) : words);
  return isSentence || ASIDE_STARTS.has(words[0]) || REFERENCES.has(getNounPhrase(words).at(-1));
}
