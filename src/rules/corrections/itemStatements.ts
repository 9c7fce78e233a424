import type { CorrectionStatement } from '../../types/correction';
import { parseProduct } from '../shopping/parseProduct';
import * as patterns from './correctionPatterns';
import { hasContent, listMatches } from './matchSentence';

function normaliseVerb(verb: string): string | null {
  const verbClass = patterns.VERB_CLASSES.find(([pattern]) => pattern.test(verb));
  return verbClass ? verbClass[1] : verb;
}

function removeQuantity(subject: string): string {
  const { name, quantity } = parseProduct(subject);
  return quantity && !patterns.UNCERTAIN_SUBJECT.test(subject) ? name : subject;
}

/** A purchase is matched by its product, whatever the quantity. */
function parseSubjectList(text: string, verb: string | null) {
  const subjects = text
    .replace(patterns.EXCEPTION, '')
    .replace(patterns.CIRCUMSTANCE, '')
    .split(patterns.LIST_SEPARATOR)
    .filter(hasContent)
    .map((subject) => (verb === 'buy' ? removeQuantity(subject) : subject));
  return { subjects, verb, hasOtherText: patterns.EXCEPTION.test(text) };
}

export function parseTick(sentence: string): CorrectionStatement[] {
  return listMatches(sentence, patterns.TICK_PATTERNS).map(({ subject = '', verb = '' }) => ({
    action: 'tick',
    sentence,
    ...parseSubjectList(subject, normaliseVerb(verb)),
  }));
}

export function parseRemoval(sentence: string): CorrectionStatement[] {
  if (patterns.PARTIAL_NEED.test(sentence)) return [];
  return listMatches(sentence, patterns.REMOVAL_PATTERNS).map(({ subject = '' }) => ({
    action: 'remove',
    sentence,
    ...parseSubjectList(subject.replace(/ or /gi, ', '), 'buy'),
  }));
}
