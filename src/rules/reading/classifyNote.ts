import { DEFAULT_PRIORITY } from '../../constants/defaults';
import type { Category, Priority } from '../../types/memory';
import { COOKING_TOPICS, DISHES, TECHNIQUE_VERBS } from '../vocabulary/cooking';
import { QUESTION_STARTS } from '../vocabulary/grammar';
import { ADMIN_TERMS, EVENT_TERMS, HOME_TERMS, UPKEEP_TERMS } from '../vocabulary/household';
import { defineWords } from '../vocabulary/lexicon';
import {
  MEDICAL_APPOINTMENTS,
  MEDICAL_LOOKALIKES,
  MEDICAL_SUFFIX,
  MEDICAL_TERMS,
  MEDICINES,
} from '../vocabulary/medical';
import { FOODS } from '../vocabulary/products';
import { HIGH_PRIORITY_CUES, LOW_PRIORITY_CUES } from '../vocabulary/requests';
import { CHORE_VERBS } from '../vocabulary/verbs';
import { hasFiniteVerb } from './clauses/tense';
import type { ScheduledClause } from './scheduleClauses';
import type { Token } from './tokens';

/** Where clauses tie, the earlier category wins. */
const CATEGORY_PRECEDENCE: Category[] = ['medical', 'shopping', 'recipes', 'home', 'tasks'];
const SHOPPING_TOPICS = defineWords('shopping, groceries, grocery');
const ATTENDING_VERBS = defineWords('go, meet, attend, visit, see, take, have');

function isMedical(words: readonly Token[]): boolean {
  const suffixCount = words.filter(
    ({ word }) => MEDICAL_SUFFIX.test(word) || /^\d+mg$/.test(word),
  ).length;
  return MEDICAL_TERMS.countMatches(words) + suffixCount > MEDICAL_LOOKALIKES.countMatches(words);
}

function isAboutCooking({ subject, kind }: ScheduledClause): boolean {
  const isQuestion =
    QUESTION_STARTS.matchAt(subject, 0) > 0 || subject.some(({ word }) => word === 'how');
  if (
    subject.some(
      ({ singular }) =>
        singular === 'recipe' || (isQuestion && /^(?:ingredient|cook|bake)/.test(singular)),
    )
  )
    return true;
  if (!FOODS.occursIn(subject) && !DISHES.occursIn(subject)) return false;
  const [verb] = subject;
  if (kind === 'task' && (TECHNIQUE_VERBS.has(verb) || verb?.word === 'bake')) return true;
  return (
    (isQuestion && COOKING_TOPICS.occursIn(subject)) ||
    TECHNIQUE_VERBS.countMatches(subject) > 1 ||
    TECHNIQUE_VERBS.has(verb)
  );
}

function isAboutHome({ subject, kind }: ScheduledClause): boolean {
  if (ADMIN_TERMS.occursIn(subject) && !UPKEEP_TERMS.occursIn(subject)) return false;
  if (UPKEEP_TERMS.occursIn(subject) || (kind && CHORE_VERBS.matchAt(subject, 0) > 0)) return true;
  return (
    HOME_TERMS.occursIn(subject) &&
    (kind !== null || !(hasFiniteVerb(subject) || EVENT_TERMS.occursIn(subject)))
  );
}

function classifyClause(clause: ScheduledClause): Category {
  const { kind, subject } = clause;
  if (kind === 'buy') return 'shopping';
  if (isMedical(subject)) return 'medical';
  if (isAboutCooking(clause)) return 'recipes';
  if (isAboutHome(clause)) return 'home';
  if (SHOPPING_TOPICS.occursIn(subject) && !hasFiniteVerb(subject)) return 'shopping';
  return kind === 'task' || ADMIN_TERMS.occursIn(subject) ? 'tasks' : 'general';
}

/** Each clause votes. A specific category outweighs two plain tasks. */
export function chooseCategory(clauses: readonly ScheduledClause[]): Category {
  const votes = clauses.map(classifyClause);
  const weights = CATEGORY_PRECEDENCE.map(
    (category) => votes.filter((vote) => vote === category).length * (category === 'tasks' ? 1 : 2),
  );
  const maxWeight = Math.max(...weights);
  return (maxWeight > 0 && CATEGORY_PRECEDENCE[weights.indexOf(maxWeight)]) || 'general';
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
      kind !== 'buy' && schedules.length > 0 && MEDICINES.occursIn(subject),
  );
  return findStatedPriority(tokens) ?? (hasDose ? 'high' : DEFAULT_PRIORITY);
}

/** Whether `clause` is a dated occasion that someone attends. */
export function isEventClause({ kind, subject, schedules }: ScheduledClause): boolean {
  if (schedules.length === 0 || (kind && !ATTENDING_VERBS.has(subject[0]))) return false;
  const namesSpecialist = subject.some(({ word }) => /(?:ologist|therapy)$/.test(word));
  return namesSpecialist || EVENT_TERMS.occursIn(subject) || MEDICAL_APPOINTMENTS.occursIn(subject);
}
