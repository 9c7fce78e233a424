import { capitaliseFirstLetter } from '../../../utils/text';
import {
  INGREDIENT_HEADINGS,
  METHOD_HEADINGS,
  METHOD_VERBS,
  PREPARATIONS,
} from '../../vocabulary/cooking';
import { CONJUNCTIONS, DANGLING_WORDS, PREPOSITIONS } from '../../vocabulary/grammar';
import { FOODS } from '../../vocabulary/products';
import type { NoteToken } from '../clauses/noteTokens';
import { splitLines, splitSentences } from '../lines';
import { findProducts, isProductPrefix, isQuantity } from '../lists/nounPhrases';
import { isNumeric, joinTokens, tokeniseText, trimEnd, trimStart } from '../tokens';
import type { Token } from '../tokens';
import { isErrand, isRecipe, measureTitle } from './detectRecipe';

interface Recipe {
  name: string;
  /** The introduction above an "Ingredients" heading, and the yield. */
  description: string;
  ingredients: string[];
  methodSteps: string[];
  /** The sentences that are not about cooking, such as "buy eggs", one a line. */
  errandTokens: NoteToken[];
}

const LOOKAHEAD_LENGTH = 3;
const MAX_QUANTITY_LENGTH = 5;

function findMethodStart(sentence: Token[]): number {
  return sentence.findIndex(
    (_, index) =>
      METHOD_VERBS.matchAt(sentence, index) > 0 &&
      FOODS.matchAt(sentence, index) === 0 &&
      FOODS.matchAt(sentence, index - 1) < 2 &&
      !isQuantity(sentence[index - 1]) &&
      sentence[index - 1]?.word !== 'to' &&
      (index === 0 || !PREPARATIONS.has(sentence[index])),
  );
}

function startsIngredient(tokens: Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (token?.text === ',' || token?.text === ';' || CONJUNCTIONS.has(token)) {
    const following = tokens.slice(index + 1, index + 1 + LOOKAHEAD_LENGTH);
    const isPreparation =
      PREPARATIONS.matchAt(following, 0) > 0 && FOODS.matchAt(following, 1) === 0;
    return !isPreparation && !isQuantity(previous) && FOODS.matchAt(tokens, index - 1) < 3;
  }
  // Dictation has no commas, so a quantity after a food starts the next ingredient.
  return isQuantity(token) && FOODS.has(previous) && /^[a-z]/.test(tokens[index + 1]?.word ?? '');
}

function splitIngredients(tokens: Token[]): Token[][] {
  const ingredients: Token[][] = [[]];
  let isInBrackets = false;
  tokens.forEach((token, index) => {
    if (token.text === '(' || token.text === ')') isInBrackets = token.text === '(';
    if (!isInBrackets && startsIngredient(tokens, index)) ingredients.push([]);
    ingredients.at(-1)?.push(token);
  });
  return ingredients;
}

/** Finds "6oz butter" in "melt 6oz butter with the syrup". */
function findMeasuredFoods(step: Token[]): Token[][] {
  return findProducts(step).flatMap(({ startIndex, endIndex }) => {
    let index = startIndex;
    while (index > startIndex - MAX_QUANTITY_LENGTH && isProductPrefix(step[index - 1])) index -= 1;
    return isQuantity(step[index]) && FOODS.matchAt(step, startIndex) > 0
      ? [step.slice(index, endIndex)]
      : [];
  });
}

function describeByFoods(tokens: Token[]): string {
  const names = findProducts(tokens)
    .filter(({ startIndex }) => FOODS.matchAt(tokens, startIndex) > 0)
    .map(({ startIndex, endIndex }) =>
      joinTokens(tokens.slice(startIndex, endIndex)).toLowerCase(),
    );
  return names.length > 0 ? `Recipe with ${[...new Set(names)].slice(0, 2).join(' and ')}` : '';
}

function formatEntries(entries: Token[][]): string[] {
  return entries
    .map((entry) => joinTokens(trimEnd(trimStart(entry, CONJUNCTIONS), CONJUNCTIONS)))
    .filter(Boolean)
    .map(capitaliseFirstLetter);
}

/** Returns null if the note is no recipe. */
export function readRecipe(tokens: NoteToken[]): Recipe | null {
  const lines = splitLines(tokens);
  if (!isRecipe(lines)) return null;
  const [firstLine = [], ...otherLines] = lines;
  const titleLength = measureTitle(firstLine);
  const ingredientRuns: Token[][] = [];
  const steps: Token[][] = [];
  const errandTokens: NoteToken[] = [];
  const remarks: Token[][] = [];
  let isInIntroduction = otherLines.some((line) => INGREDIENT_HEADINGS.matchAt(line, 0) > 0);
  let isInMethod = false;

  for (const fullSentence of [firstLine.slice(titleLength), ...otherLines].flatMap(
    splitSentences,
  )) {
    const headedSentence = trimStart(fullSentence);
    if (METHOD_HEADINGS.has(headedSentence[0])) isInMethod = true;
    if (INGREDIENT_HEADINGS.matchAt(headedSentence, 0) > 0) {
      isInIntroduction = false;
      isInMethod = false;
    }
    const sentence = trimStart(headedSentence, METHOD_HEADINGS, INGREDIENT_HEADINGS);
    if (isErrand(sentence)) {
      errandTokens.push(...sentence, ...tokeniseText('\n'));
      continue;
    }
    if ((isInIntroduction && !isInMethod) || /^(?:serves|makes)$/.test(sentence[0]?.word ?? '')) {
      remarks.push(sentence);
      continue;
    }
    const verbIndex = findMethodStart(sentence);
    const opening = verbIndex < 0 ? sentence : sentence.slice(0, verbIndex);
    const listsIngredients: boolean =
      (!isInMethod || isNumeric(sentence[0])) &&
      (verbIndex < 0 || (FOODS.occursIn(opening) && !PREPOSITIONS.has(opening[0])));
    if (listsIngredients) ingredientRuns.push(opening);
    steps.push(listsIngredients ? sentence.slice(opening.length) : sentence);
    isInMethod ||= verbIndex >= 0 && !listsIngredients;
  }

  const isOnePerLine =
    otherLines.length > 2 && ingredientRuns.filter((run) => run.length > 0).length > 2;
  const ingredients = formatEntries(
    isOnePerLine ? ingredientRuns : ingredientRuns.flatMap(splitIngredients),
  );
  return {
    name:
      joinTokens(trimEnd(firstLine.slice(0, titleLength), DANGLING_WORDS)) ||
      describeByFoods(tokens),
    description: formatEntries(remarks).join('. '),
    ingredients:
      ingredients.length > 0 ? ingredients : formatEntries(steps.flatMap(findMeasuredFoods)),
    methodSteps: formatEntries(steps),
    errandTokens,
  };
}
