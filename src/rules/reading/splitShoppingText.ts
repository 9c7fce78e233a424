import { capitaliseFirstLetter } from '../../utils/text';
import { LEADING_FILLERS } from '../vocabulary/grammar';
import { SHOPPING_LEAD_INS } from '../vocabulary/listWords';
import { splitLines, splitSentences } from './lines';
import type { ListStyle } from './lists/splitDictatedList';
import { splitList } from './lists/splitList';
import { joinTokens, tokeniseText, trimStart } from './tokens';

/** Splits text that is known to be a shopping list into items, each with its quantity. */
export function splitShoppingText(text: string, style: ListStyle = 'dictated'): string[] {
  const lines = splitLines(tokeniseText(text));
  return lines
    .flatMap(splitSentences)
    .flatMap((sentence) => {
      const entries = splitList(
        trimStart(sentence, LEADING_FILLERS, SHOPPING_LEAD_INS),
        lines.length > 1 ? 'delimited' : style,
      );
      return entries.length > 0 ? entries : [sentence];
    })
    .map((entry) => capitaliseFirstLetter(joinTokens(entry)));
}
