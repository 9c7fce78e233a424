import type { Alternative, Concept } from '../../types/search';
import { RELATED_WEIGHT } from './vocabulary';
import { extractTerms } from './words';

/** Returns the strongest first. */
export function listPresentAlternatives(concept: Concept, terms: Set<string>): Alternative[] {
  return concept.alternatives.filter((alternative) =>
    alternative.terms.every((term) => terms.has(term)),
  );
}

/** Lists the concepts that `text` names, in any form or by a synonym. A related word is not enough. */
export function listNamedConcepts(text: string, concepts: Concept[]): Concept[] {
  const terms = extractTerms(text);
  return concepts.filter((concept) =>
    listPresentAlternatives(concept, terms).some(({ weight }) => weight > RELATED_WEIGHT),
  );
}

/** Whether `text` names every concept that decides a match. */
export function namesSubject(text: string, concepts: Concept[]): boolean {
  const subject = concepts.filter((concept) => concept.role !== 'optional');
  return subject.length > 0 && listNamedConcepts(text, subject).length === subject.length;
}
