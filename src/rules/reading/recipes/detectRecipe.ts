import {
  DISHES,
  INGREDIENT_HEADINGS,
  METHOD_VERBS,
  RECIPE_TERMS,
  SPOON_MEASURES,
  TECHNIQUE_VERBS,
} from '../../vocabulary/cooking';
import { QUESTION_STARTS } from '../../vocabulary/grammar';
import { FOODS, PRODUCTS } from '../../vocabulary/products';
import { LIST_REQUEST, REMINDER_REQUEST } from '../../vocabulary/requests';
import { MEASURES } from '../../vocabulary/shopping';
import { findHeadingEnd, readHeading } from '../clauses/headings';
import { readOpening } from '../clauses/instructions';
import type { NoteToken } from '../clauses/noteTokens';
import { hasDay } from '../dates/timeFields';
import { splitSentences } from '../lines';
import { findPurchases } from '../lists/findPurchases';
import { isQuantity } from '../lists/nounPhrases';
import { findPattern, isNumeric } from '../tokens';

const RECIPE_THRESHOLD = 5;
const MAX_TITLE_LENGTH = 8;

/** Whether `sentence` asks for a reminder or a purchase, and so is no part of a recipe. */
export function isErrand(sentence: NoteToken[]): boolean {
  const { body } = readOpening(sentence);
  // In a method, "get the oil hot" is a step.
  const isStep = findPattern(sentence, /^get (?:the|your) /) !== null;
  const isIngredientList = INGREDIENT_HEADINGS.matchAt(sentence, 0) > 0;
  if (!isStep && !isIngredientList && findPurchases(body)) return true;
  const isTimer = sentence.some(({ word }) => word === 'timer');
  return (
    !isTimer && [REMINDER_REQUEST, LIST_REQUEST].some((request) => findPattern(sentence, request))
  );
}

/** Returns the number of tokens at the start of `firstLine` that name the dish. */
export function measureTitle(firstLine: NoteToken[]): number {
  if (INGREDIENT_HEADINGS.matchAt(firstLine, 0) > 0 || isNumeric(firstLine[0])) return 0;
  const markIndex = findHeadingEnd(firstLine);
  if (markIndex > 0) return markIndex;
  const [sentence = []] = splitSentences(firstLine);
  if (METHOD_VERBS.matchAt(sentence, 0) > 0 && DISHES.matchAt(sentence, 0) === 0) return 0;
  const bodyIndex = sentence.findIndex(
    (token, index) =>
      isNumeric(token) ||
      token.text === ',' ||
      (TECHNIQUE_VERBS.has(token) && index > 0 && index < sentence.length - 2),
  );
  const length = bodyIndex < 0 ? sentence.length : bodyIndex;
  return length <= MAX_TITLE_LENGTH && sentence[length]?.text !== ',' ? length : 0;
}

/** A dish before a colon is strong evidence. On a line of its own it may be one more item to buy. */
function scoreTitle(firstLine: NoteToken[], entryCount: number): number {
  const title = firstLine.slice(0, measureTitle(firstLine));
  if (/^(?:list|run|shop|order)$/.test(title.at(-1)?.word ?? '')) return -Infinity;
  if (title.length === 0 || entryCount < 2 || title[0]?.word === 'for') return 0;
  if (title.some(({ word }) => word === 'recipe')) return RECIPE_THRESHOLD;
  const namesFood = DISHES.occursIn(title) || FOODS.occursIn(title);
  if (findHeadingEnd(firstLine) > 0) {
    return namesFood && entryCount > 2 && !/night|stuff/.test(title.at(-1)?.word ?? '')
      ? RECIPE_THRESHOLD
      : 2;
  }
  return DISHES.occursIn(title) && PRODUCTS.matchAt(title, 0) < title.length
    ? 3
    : Number(!namesFood || DISHES.occursIn(title));
}

function isOvenTemperature(tokens: NoteToken[], index: number): boolean {
  return (
    /^(?:1[4-9]|[2-4]\d)[05]$/.test(tokens[index]?.word ?? '') && !MEASURES.has(tokens[index + 1])
  );
}

function scoreToken(tokens: NoteToken[], index: number): number {
  const token = tokens[index];
  if (!token) return 0;
  if (token.time) {
    return hasDay(token.time.fields) ? -2 : Number(token.time.fields.length?.unit === 'minute');
  }
  if (/^(?:degrees|°|fan)$/.test(token.word) && isOvenTemperature(tokens, index - 1)) return 2;
  if (isOvenTemperature(tokens, index)) return 2;
  const isMeasured = isQuantity(tokens[index - 1]);
  if (
    (isMeasured && SPOON_MEASURES.has(token)) ||
    /^[\d/]+(?:tb?sp|cups?)$|^[1-4]\d\d[cf]$/.test(token.word)
  ) {
    return 2.5;
  }
  if ((isMeasured && MEASURES.has(token)) || /^[\d.]+(?:k?g|ml|oz|lbs?)$/.test(token.word)) {
    return 1;
  }
  if (FOODS.matchAt(tokens, index) > 0 || FOODS.matchAt(tokens, index - 1) > 1) return 0;
  if (TECHNIQUE_VERBS.has(token)) return 2;
  return Number(METHOD_VERBS.matchAt(tokens, index) > 0 || RECIPE_TERMS.matchAt(tokens, index) > 0);
}

/** Weighs measures, techniques and a dish's name, which a shopping list of the same foods lacks. */
export function isRecipe(lines: NoteToken[][]): boolean {
  const [firstLine = []] = lines;
  const tokens = lines.flat();
  const foodCount = FOODS.countMatches(tokens);
  if (foodCount === 0 && !DISHES.occursIn(tokens) && !TECHNIQUE_VERBS.occursIn(tokens)) {
    return false;
  }
  const hasIngredientHeading = lines.some(
    (line) => line[0]?.word === 'ingredients' && line[1]?.word !== 'for',
  );
  const headingScore = hasIngredientHeading ? RECIPE_THRESHOLD : scoreTitle(firstLine, foodCount);
  const score = tokens.reduce((sum, _, index) => sum + scoreToken(tokens, index), headingScore);
  const sentences = lines.flatMap(splitSentences);
  const stepCount = sentences.filter(
    (sentence) => METHOD_VERBS.has(sentence[0]) && FOODS.occursIn(sentence.slice(2)),
  ).length;
  if (score + stepCount < RECIPE_THRESHOLD) return false;
  const [firstSentence = []] = sentences;
  const isQuestion =
    QUESTION_STARTS.matchAt(tokens, 0) > 0 &&
    tokens.length <= firstSentence.length + 1 &&
    findHeadingEnd(firstLine) < 0;
  return !isQuestion && !isErrand(firstSentence) && !readHeading(firstLine, lines.length > 1);
}
