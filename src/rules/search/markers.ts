// A marker is an indexed pseudo-word. No query word can equal one, because it starts with a symbol.
import type { SearchDocument } from '../../types/search';
import { foldText } from '../../utils/text';

const PHONE_NUMBER = /\b0\d{2,4} ?\d{3,4} ?\d{3,4}\b|\b\d{3}[-. ]\d{4}\b|\+\d{2}/;
const PRICE = /[£$€] ?\d|\d ?(?:€|quid|bucks|dollars|pounds|euro)|\d (?:a|an|per) (?:hour|month)/i;
const COOKING_WORD =
  /\d ?(?:g|ml|oz|lb|cups?)\b|\b(?:tsp|tbsp|simmer|bake|boil|whisk|stir|fry)\b/gi;
const MIN_COOKING_WORD_COUNT = 2;
// A capitalised word in the middle of a sentence, or at its start as the subject: "Rex needs…".
const PROPER_NAME =
  /[a-z,] \p{Lu}\p{Ll}+|^\p{Lu}\p{Ll}+(?=['’]s| (?:is|was|has|had|needs|gets|got)\b)/gmu;

export function toNameMarker(word: string): string {
  return `@${word}`;
}

export function parseNameMarker(word: string): string | null {
  return word.startsWith('@') ? word.slice(1) : null;
}

/** Lists the markers for a document's category, phone numbers, prices and proper names. */
export function listMarkers({ category, isUnsorted, text }: SearchDocument): string[] {
  const names = text.match(PROPER_NAME) ?? [];
  const markers = names.map((match) => toNameMarker(foldText(match.slice(match.indexOf(' ') + 1))));
  markers.push(`#${category}`);
  if (PHONE_NUMBER.test(text)) markers.push('#phone');
  if (PRICE.test(text)) markers.push('#price');
  const cookingWords = isUnsorted ? (text.match(COOKING_WORD) ?? []) : [];
  if (cookingWords.length >= MIN_COOKING_WORD_COUNT) markers.push('#recipes');
  return markers;
}
