import type { Concept, ExcerptPart } from '../../types/search';
import { countCodePoints, truncateText } from '../../utils/text';
import { ABBREVIATIONS } from '../vocabulary/grammar';
import { createTerm } from '../vocabulary/lexicon';
import { listPresentAlternatives } from './conceptMatching';
import { CJK_RUN, extractDocumentWords, extractTerms, isStopWord, toTerm } from './words';

const MAX_EXCERPT_LENGTH = 180;
const MAX_LEAD_IN_LENGTH = 50;
const OPTIONAL_CONCEPT_FACTOR = 0.3;
const ELLIPSIS = '…';
const SENTENCE_END = /([a-z]{0,7})[.!?] +|[。！？]/gi;
const TOKEN = new RegExp(
  `${CJK_RUN.source}|(?:(?!${CJK_RUN.source})[\\p{L}\\p{M}\\p{N}'’-])+`,
  'gu',
);

function isAbbreviation(word = ''): boolean {
  return word.length === 1 || ABBREVIATIONS.has(createTerm(word));
}

/** Returns each sentence exactly as it is written, with its final punctuation. */
export function extractSentences(text: string): string[] {
  const lines = text
    .replace(SENTENCE_END, (ending, word?: string) =>
      isAbbreviation(word) ? ending : `${ending}\n`,
    )
    .split('\n');
  return lines.map((line) => line.trim()).filter(Boolean);
}

function scoreSentence(sentence: string, concepts: Concept[]) {
  const terms = extractTerms(sentence);
  const matchedTerms = new Set<string>();
  let score = 0;
  for (const concept of concepts) {
    const alternatives = listPresentAlternatives(concept, terms);
    const factor = concept.role === 'optional' ? OPTIONAL_CONCEPT_FACTOR : 1;
    score += factor * (alternatives[0]?.weight ?? 0);
    for (const term of alternatives.flatMap((alternative) => alternative.terms)) {
      matchedTerms.add(term);
    }
  }
  return { sentence, score, matchedTerms };
}

function markToken(token: string, terms: Set<string>): ExcerptPart[] {
  if (!token.match(CJK_RUN)) {
    const words = extractDocumentWords(token).filter((word) => !isStopWord(word));
    return [{ text: token, isMatch: words.some((word) => terms.has(toTerm(word))) }];
  }
  return Array.from(token, (character, index) => {
    const ngrams = [character, token.slice(index, index + 2), token.slice(index - 1, index + 1)];
    return { text: character, isMatch: ngrams.some((ngram) => terms.has(ngram)) };
  });
}

function markSentence(sentence: string, terms: Set<string>): ExcerptPart[] {
  const parts: ExcerptPart[] = [];
  function appendPart(part: ExcerptPart) {
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === part.isMatch) lastPart.text += part.text;
    else if (part.text !== '') parts.push(part);
  }

  let offset = 0;
  for (const match of sentence.matchAll(TOKEN)) {
    appendPart({ text: sentence.slice(offset, match.index), isMatch: false });
    markToken(match[0], terms).forEach(appendPart);
    offset = match.index + match[0].length;
  }
  appendPart({ text: sentence.slice(offset), isMatch: false });
  return parts;
}

/** Cuts a long sentence so that its first match is near the start. */
function shortenSentence(sentence: string, terms: Set<string>): string {
  if (countCodePoints(sentence) <= MAX_EXCERPT_LENGTH) return sentence;
  const [firstPart] = markSentence(sentence, terms);
  const leadIn = firstPart && !firstPart.isMatch ? firstPart.text : '';
  const excess = truncateText(leadIn, Math.max(0, countCodePoints(leadIn) - MAX_LEAD_IN_LENGTH));
  const start = excess.replace(/ \S{0,20}$/, '').length;
  const remainder = sentence.slice(start).trimStart();
  const excerpt = truncateText(remainder, MAX_EXCERPT_LENGTH);
  return `${start > 0 ? ELLIPSIS : ''}${excerpt}${excerpt === remainder ? '' : ELLIPSIS}`;
}

/** Marks the matching words in the best sentence of `texts`. Returns no parts if none matches. */
export function buildExcerpt(texts: string[], concepts: Concept[]): ExcerptPart[] {
  if (concepts.length === 0) return [];
  const [best] = texts
    .flatMap(extractSentences)
    .map((sentence) => scoreSentence(sentence, concepts))
    .sort((first, second) => second.score - first.score);
  if (!best || best.score === 0) return [];
  return markSentence(shortenSentence(best.sentence, best.matchedTerms), best.matchedTerms);
}
