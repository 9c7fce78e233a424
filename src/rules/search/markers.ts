// A marker is an indexed pseudo-word. No query word can equal one, because it starts with a symbol.
import type { SearchDocument } from '../../types/search';
import { foldText } from '../../utils/text';

const PHONE_NUMBER = /\b0\d{2,4} ?\d{3,4} ?\d{3,4}\b|\b\d{3}[-. ]\d{4}\b|\+\d{2}/;
const PRICE = /[£$€] ?\d|\d ?(?:€|quid|bucks|dollars|pounds|euro)|\d (?:a|an|per) (?:hour|month)/i;
const MID_SENTENCE_CAPITALISED_WORD = /[a-z,] \p{Lu}\p{Ll}+/gu;

export function toNameMarker(word: string): string {
  return `@${word}`;
}

/** Lists the markers for a document's category, phone numbers, prices and proper names. */
export function listMarkers({ category, text }: SearchDocument): string[] {
  const names = text.match(MID_SENTENCE_CAPITALISED_WORD) ?? [];
  const markers = names.map((match) => toNameMarker(foldText(match.slice(2))));
  markers.push(`#${category}`);
  if (PHONE_NUMBER.test(text)) markers.push('#phone');
  if (PRICE.test(text)) markers.push('#price');
  return markers;
}
