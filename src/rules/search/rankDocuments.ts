import type { Concept, SearchHit, SearchOptions, WordKind } from '../../types/search';
import type { IndexedDocument, SearchIndex } from './searchIndex';

const MAX_HIT_COUNT = 40;
const MIN_RELEVANCE = 0.35;
const KIND_WEIGHTS: Record<WordKind, number> = {
  topic: 1,
  person: 0.7,
  attribute: 0.5,
  modifier: 0.3,
};
const MATCH_POINTS = 2;
const ROLE_POINTS: Record<Concept['role'], number> = { sufficient: 2, partial: 1, optional: 0 };
/** A document with more distinct words is likely to mention a term only in passing. */
const LONG_DOCUMENT_WORD_COUNT = 80;
const LONG_DOCUMENT_FACTOR = 0.9;

interface ScoredDocument {
  document: IndexedDocument;
  score: number;
}

function findSlots(terms: string[], index: SearchIndex): Iterable<number> {
  const [smallest = [], ...others] = terms
    .map(index.getPostings)
    .sort((first, second) => first.size - second.size);
  if (others.length === 0) return smallest;
  return [...smallest].filter((slot) => others.every((postings) => postings.has(slot)));
}

/** Returns the slots that match `concept`, and by slot a strength from 0 to 1. */
function matchConcept({ alternatives }: Concept, index: SearchIndex) {
  const slots: number[] = [];
  const strengths = new Float32Array(index.countSlots());
  for (const { terms, weight } of alternatives) {
    for (const slot of findSlots(terms, index)) {
      const strength = strengths[slot] ?? 0;
      if (strength === 0) slots.push(slot);
      // Several weak alternatives add up, but never to more than the typed word.
      strengths[slot] = strength + (1 - strength) * weight;
    }
  }
  return { slots, strengths };
}

function scoreDocuments(concepts: Concept[], index: SearchIndex) {
  const slotCount = index.countSlots();
  const scores = new Float32Array(slotCount);
  const points = new Uint8Array(slotCount);
  const matchingSlots: number[] = [];
  for (const concept of concepts) {
    const { slots, strengths } = matchConcept(concept, index);
    const inverseFrequency = Math.log(2 + slotCount / (1 + slots.length));
    const conceptWeight = KIND_WEIGHTS[concept.kind] * inverseFrequency;
    const rolePoints = ROLE_POINTS[concept.role];
    for (const slot of slots) {
      scores[slot] = (scores[slot] ?? 0) + conceptWeight * (strengths[slot] ?? 0);
      const previousPoints = points[slot] ?? 0;
      if (previousPoints >= MATCH_POINTS) continue;
      points[slot] = previousPoints + rolePoints;
      if (previousPoints + rolePoints >= MATCH_POINTS) matchingSlots.push(slot);
    }
  }
  return { matchingSlots, scores };
}

function isRankedAbove(score: number, document: IndexedDocument, other: ScoredDocument): boolean {
  if (score !== other.score) return score > other.score;
  return document.createdAtMs > other.document.createdAtMs;
}

/** Returns the best documents for `concepts`. It keeps a bounded list instead of sorting them all. */
export function rankDocuments(
  concepts: Concept[],
  index: SearchIndex,
  filter?: SearchOptions['filter'],
): SearchHit[] {
  const { matchingSlots, scores } = scoreDocuments(concepts, index);
  const ranking: ScoredDocument[] = [];
  for (const slot of matchingSlots) {
    const document = index.getDocument(slot);
    if (!document || (filter && !filter(document))) continue;
    const isLong = document.words.length > LONG_DOCUMENT_WORD_COUNT;
    const score = (scores[slot] ?? 0) * (isLong ? LONG_DOCUMENT_FACTOR : 1);
    const lowest = ranking[MAX_HIT_COUNT - 1];
    if (lowest && !isRankedAbove(score, document, lowest)) continue;
    if (lowest) ranking.pop();
    const position = ranking.findIndex((other) => isRankedAbove(score, document, other));
    ranking.splice(position === -1 ? ranking.length : position, 0, { document, score });
  }
  const bestScore = ranking[0]?.score ?? 1;
  return ranking
    .map(({ document, score }) => ({ id: document.id, relevance: score / bestScore }))
    .filter((hit) => hit.relevance >= MIN_RELEVANCE);
}
