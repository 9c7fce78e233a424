import { CORRECTION_FILLERS, CORRECTION_MARKERS } from '../../vocabulary/grammar';
import { REPEATED_VERBS, WITHDRAWALS } from '../../vocabulary/listWords';
import { skipFillers, trimEnd, trimStart } from '../tokens';
import type { Token } from '../tokens';
import { isQuantity } from './nounPhrases';

const MAX_HESITATION_LENGTH = 6;

/** A correction starts with a marker, a hesitant "no", or any hesitation before a withdrawal. */
function startsCorrection(tokens: readonly Token[], index: number): boolean {
  if (CORRECTION_MARKERS.matchAt(tokens, index) > 0) return true;
  if (CORRECTION_FILLERS.matchAt(tokens, index) === 0) return false;
  const following = tokens.slice(index, index + MAX_HESITATION_LENGTH);
  const hesitation = following.slice(0, skipFillers(following, 0, CORRECTION_FILLERS));
  if (WITHDRAWALS.matchAt(tokens, index + hesitation.length) > 0) return true;
  const isBetweenQuantities = isQuantity(tokens[index - 1]) && isQuantity(tokens[index + 1]);
  return (
    hesitation.some(({ word }) => word === 'no') && (hesitation.length > 1 || isBetweenQuantities)
  );
}

function splitAtCorrections(tokens: readonly Token[]): Token[][] {
  const runs: Token[][] = [];
  let startIndex = 0;
  for (let index = 0; index < tokens.length; index += 1) {
    if (index < startIndex || !startsCorrection(tokens, index)) continue;
    runs.push(trimEnd(tokens.slice(startIndex, index), CORRECTION_FILLERS));
    const wordingIndex = skipFillers(tokens, index, CORRECTION_FILLERS);
    const isWithdrawal =
      WITHDRAWALS.matchAt(tokens, wordingIndex) > 0 && tokens[wordingIndex + 1]?.word !== 'that';
    startIndex = isWithdrawal
      ? wordingIndex
      : skipFillers(tokens, index, CORRECTION_MARKERS, CORRECTION_FILLERS);
  }
  return [...runs, tokens.slice(startIndex)];
}

/**
 * Lists the entries that stand after self-corrections. "No wait, pears" replaces the entry before
 * it, and "no wait, not apples" withdraws the one that it names.
 */
export function applyListCorrections(
  tokens: readonly Token[],
  splitRun: (run: Token[]) => Token[][],
): Token[][] {
  const [firstRun = [], ...corrections] = splitAtCorrections(tokens);
  const entries = splitRun(firstRun);
  for (const run of corrections) {
    const [first, ...others] = splitRun(trimStart(run, WITHDRAWALS, REPEATED_VERBS));
    if (!first) continue;
    if (WITHDRAWALS.matchAt(run, 0) > 0) {
      entries.splice(
        entries.findIndex((entry) => entry.at(-1)?.word === first.at(-1)?.word),
        1,
      );
    } else {
      // "Two lemons, make that four" keeps the product.
      const replacedEntry = entries.pop() ?? [];
      const keptWords = first.every(isQuantity)
        ? replacedEntry.filter((token) => !isQuantity(token))
        : [];
      entries.push([...first, ...keptWords]);
    }
    entries.push(...others);
  }
  return entries;
}
