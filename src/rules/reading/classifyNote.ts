import { DEFAULT_PRIORITY } from '../../constants/defaults';
import type { Category, Priority } from '../../types/memory';
import {
  ADVICE_REQUESTS,
  COOKING_TOPICS,
  DISHES,
  RECIPE_TERMS,
  TECHNIQUE_VERBS,
} from '../vocabulary/cooking';
import { POSSESSIVES, PREPOSITIONS, QUESTION_STARTS } from '../vocabulary/grammar';
import {
  ADMIN_TERMS,
  EVENT_TERMS,
  FAULT_TERMS,
  HOME_LOOKALIKES,
  HOME_TERMS,
  UPKEEP_TERMS,
} from '../vocabulary/household';
import {
  ATTENDING_VERBS,
  LOCATION_VERBS,
  SEARCH_VERBS,
  SHOPPING_TOPICS,
  VISIT_WORDS,
} from '../vocabulary/noteWords';
import {
  BODY_TERMS,
  MEDICAL_APPOINTMENTS,
  MEDICAL_LOOKALIKES,
  MEDICAL_SUFFIX,
  MEDICAL_TERMS,
  MEDICINES,
} from '../vocabulary/medical';
import { FOODS, PRODUCTS } from '../vocabulary/products';
import { HIGH_PRIORITY_CUES, LOW_PRIORITY_CUES } from '../vocabulary/requests';
import { SHOPS } from '../vocabulary/shopping';
import { CHORE_VERBS } from '../vocabulary/verbs';
import { hasFiniteVerb } from './clauses/tense';
import { getNounPhrase, isNameWord } from './lists/nounPhrases';
import type { ScheduledClause } from './scheduleClauses';
import { trimStart } from './tokens';
import type { Token } from './tokens';

/** Where clauses tie, the earlier category wins. */
const CATEGORY_PRECEDENCE: Category[] = [
  'medical',
  'shopping',
  'recipes',
  'home',
  'tasks',
  'general',
];
const SPECIFIC_WEIGHT = 1.5;
const INACTIVE_WEIGHT = 0.75;
const SENDER_WEIGHT = 2;
const MAX_NAME_LENGTH = 4;

/** True for "my back", and false for "my back door". */
function mentionsBody(words: readonly Token[]): boolean {
  return words.some((token, index) => {
    const isPossessive = POSSESSIVES.has(token) || /['’]s$/.test(token.text);
    return isPossessive && BODY_TERMS.has(words[index + 1]) && !isNameWord(words[index + 2]);
  });
}

function isMedical(words: readonly Token[]): boolean {
  const suffixCount = words.filter(
    ({ word }) => MEDICAL_SUFFIX.test(word) || /^\d+mg$/.test(word),
  ).length;
  const termCount = MEDICAL_TERMS.countMatches(words) + suffixCount;
  return termCount > MEDICAL_LOOKALIKES.countMatches(words) || mentionsBody(words);
}

/** True for "Thai curry with prawns" and "Honey Glazed Carrots". */
function isDishName({ tokens, subject, kind, isRequested }: ScheduledClause): boolean {
  if (kind || isRequested || tokens.some(({ time, text }) => time ?? text === ',')) return false;
  const namesDish =
    DISHES.occursIn(getNounPhrase(subject).slice(-2)) ||
    (RECIPE_TERMS.occursIn(subject) && FOODS.occursIn(subject));
  const otherWords = subject.filter((token) => !RECIPE_TERMS.has(token));
  return namesDish && !hasFiniteVerb(otherWords) && !UPKEEP_TERMS.occursIn(subject);
}

function isAboutCooking({ tokens, subject, kind }: ScheduledClause): boolean {
  const namesFood = FOODS.occursIn(subject) || DISHES.occursIn(subject);
  const isQuestion =
    (!kind && QUESTION_STARTS.matchAt(subject, 0) > 0) || ADVICE_REQUESTS.occursIn(tokens);
  if (isQuestion && (namesFood || COOKING_TOPICS.occursIn(subject))) return true;
  if (subject.some(({ word }) => word.startsWith('recipe'))) return true;
  const [verb] = subject;
  return (
    namesFood &&
    (TECHNIQUE_VERBS.has(verb) ||
      (kind === 'task' && verb?.word === 'bake') ||
      TECHNIQUE_VERBS.countMatches(subject) + RECIPE_TERMS.countMatches(subject) > 1)
  );
}

function isAboutHome({ subject, kind }: ScheduledClause): boolean {
  if (HOME_LOOKALIKES.occursIn(subject)) return false;
  if (ADMIN_TERMS.occursIn(subject) && !UPKEEP_TERMS.occursIn(subject)) return false;
  if (UPKEEP_TERMS.occursIn(subject) || (kind && CHORE_VERBS.matchAt(subject, 0) > 0)) return true;
  return (
    HOME_TERMS.occursIn(subject) &&
    (kind !== null ||
      FAULT_TERMS.occursIn(subject) ||
      !(hasFiniteVerb(subject) || EVENT_TERMS.occursIn(subject)))
  );
}

/** True for "Christmas shopping", "look for boots" and "HDMI splitter", which list nothing to buy. */
function isAboutShopping({ subject, kind, tokens, isRequested }: ScheduledClause): boolean {
  if (hasFiniteVerb(subject) || ADMIN_TERMS.occursIn(subject)) return false;
  const isShopVisit =
    SHOPS.occursIn(subject) && trimStart(subject, SHOPS, VISIT_WORDS).length === 0;
  if (isShopVisit || SHOPPING_TOPICS.occursIn(subject)) return true;
  const isBareName =
    !kind &&
    !isRequested &&
    tokens.length <= MAX_NAME_LENGTH &&
    tokens.every((token) => /^[a-z]/.test(token.word) && !PREPOSITIONS.has(token)) &&
    !EVENT_TERMS.occursIn(tokens);
  return PRODUCTS.occursIn(subject) && (isBareName || SEARCH_VERBS.matchAt(subject, 0) > 0);
}

function classifyClause(clause: ScheduledClause): Category {
  const { kind, subject } = clause;
  if (kind === 'buy') return 'shopping';
  if (isMedical(subject)) return 'medical';
  if (isDishName(clause) || isAboutCooking(clause)) return 'recipes';
  if (SEARCH_VERBS.matchAt(subject, 0) > 0 && isAboutShopping(clause)) return 'shopping';
  if (isAboutHome(clause)) return 'home';
  if (isAboutShopping(clause)) return 'shopping';
  // "The receipt is in the drawer" names paperwork and leaves nothing to do.
  const isFact = !clause.tokens.some(({ time }) => time) && LOCATION_VERBS.occursIn(subject);
  return kind === 'task' || (ADMIN_TERMS.occursIn(subject) && !isFact) ? 'tasks' : 'general';
}

/** Each clause votes. A specific category counts more, and so does a clause that sets something. */
export function chooseCategory(clauses: readonly ScheduledClause[]): Category {
  const weights = new Map(CATEGORY_PRECEDENCE.map((category) => [category, 0]));
  for (const clause of clauses) {
    const category = classifyClause(clause);
    const isActive = clause.kind !== null || clause.schedules.length > 0;
    if (category === 'general' && !isActive) continue;
    const isSpecific = category !== 'tasks' && category !== 'general';
    const namesSender = clause.isInMessage && clause === clauses[0];
    const weight =
      (isSpecific ? SPECIFIC_WEIGHT : 1) *
      (isActive ? 1 : INACTIVE_WEIGHT) *
      (namesSender && isSpecific ? SENDER_WEIGHT : 1);
    weights.set(category, (weights.get(category) ?? 0) + weight);
  }
  const maxWeight = Math.max(...weights.values(), INACTIVE_WEIGHT);
  return CATEGORY_PRECEDENCE.find((category) => weights.get(category) === maxWeight) ?? 'general';
}

export function findStatedPriority(tokens: readonly Token[]): Priority | null {
  if (LOW_PRIORITY_CUES.occursIn(tokens)) return 'low';
  return HIGH_PRIORITY_CUES.occursIn(tokens) ? 'high' : null;
}

export function choosePriority(
  tokens: readonly Token[],
  clauses: readonly ScheduledClause[],
): Priority {
  const hasDose = clauses.some(
    ({ kind, subject, schedules }) =>
      kind !== 'buy' &&
      schedules.some(
        ({ repeat }) =>
          MEDICINES.occursIn(subject) ||
          (isMedical(subject) && /DAILY|HOURLY/.test(repeat?.rule ?? '')),
      ),
  );
  return findStatedPriority(tokens) ?? (hasDose ? 'high' : DEFAULT_PRIORITY);
}

/** Whether `clause` is a dated occasion that someone attends. */
export function isEventClause({ kind, subject, schedules }: ScheduledClause): boolean {
  if (schedules.length === 0 || (kind && !ATTENDING_VERBS.has(subject[0]))) return false;
  const namesSpecialist = subject.some(({ word }) => /(?:ologist|therapy)$/.test(word));
  return namesSpecialist || EVENT_TERMS.occursIn(subject) || MEDICAL_APPOINTMENTS.occursIn(subject);
}
