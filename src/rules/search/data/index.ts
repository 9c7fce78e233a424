import type { WordKind } from '../../../types/search';
import { splitWords } from '../../../utils/text';
import { ASSOCIATION_GROUPS } from './associations';
import { FOOD_GROUPS, FOOD_WORDS } from './foodTopics';
import {
  ATTRIBUTE_GROUPS,
  ATTRIBUTE_WORDS,
  MODIFIER_GROUPS,
  MODIFIER_WORDS,
  PERSON_GROUPS,
  PERSON_WORDS,
} from './generalWords';
import { HEALTH_GROUPS, HEALTH_WORDS } from './healthTopics';
import { HOME_GROUPS, HOME_WORDS } from './homeTopics';
import { FAMILY_GROUPS, LIFE_WORDS, MONEY_GROUPS, TRAVEL_GROUPS } from './lifeTopics';

export interface VocabularyLine {
  kind: WordKind;
  /** `synonym, synonym > related word, related word` */
  text: string;
}

function listLines(kind: WordKind, groups: string[], words: string[]): VocabularyLine[] {
  const texts = [
    ...groups.flatMap((group) => group.trim().split('\n')),
    ...words.flatMap(splitWords),
  ];
  return texts.map((text) => ({ kind, text }));
}

/** A word that is listed under several kinds takes the last one. */
export function listVocabularyLines(): VocabularyLine[] {
  return [
    ...listLines(
      'topic',
      [
        HOME_GROUPS,
        HEALTH_GROUPS,
        FOOD_GROUPS,
        MONEY_GROUPS,
        TRAVEL_GROUPS,
        FAMILY_GROUPS,
        ASSOCIATION_GROUPS,
      ],
      [HOME_WORDS, HEALTH_WORDS, FOOD_WORDS, LIFE_WORDS],
    ),
    ...listLines('modifier', [MODIFIER_GROUPS], [MODIFIER_WORDS]),
    ...listLines('attribute', [ATTRIBUTE_GROUPS], [ATTRIBUTE_WORDS]),
    ...listLines('person', [PERSON_GROUPS], [PERSON_WORDS]),
  ];
}
