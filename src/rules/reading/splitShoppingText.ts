import { capitaliseFirstLetter } from '../../utils/text';
import { LEADING_FILLERS } from '../vocabulary/grammar';
import { defineWords } from '../vocabulary/lexicon';
import { splitLines, splitSentences } from './lines';
import { splitList } from './lists/splitList';
import { joinTokens, tokeniseText, trimStart } from './tokens';

const LEAD_INS = defineWords(
  'buy, get, add, grab, pick up, need, need to, i need, we need, i need to, we need to',
);

/** Splits text that is known to be a shopping list into items, each with its quantity. */
export function splitShoppingText(text: string): string[] {
  const lines = splitLines(tokeniseText(text));
  return lines
    .flatMap(splitSentences)
    .flatMap((sentence) => {
      const entries = splitList(trimStart(sentence, LEADING_FILLERS, LEAD_INS), lines.length > 1);
      return entries.length > 0 ? entries : [sentence];
    })
    .map((entry) => capitaliseFirstLetter(joinTokens(entry)));
}
