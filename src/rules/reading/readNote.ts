import { DEFAULT_PRIORITY } from '../../constants/defaults';
import type { ItemFields, Priority } from '../../types/memory';
import type { NoteReading, ReadingContext, ReadReminder } from '../../types/reading';
import { removeDuplicates } from '../../utils/collections';
import { chooseCategory, choosePriority, findStatedPriority, isEventClause } from './classifyNote';
import { tokeniseNote } from './clauses/noteTokens';
import { splitClauses } from './clauses/splitClauses';
import { chooseTitle, formatItemText, formatLabel, writeSummary } from './describeNote';
import { isEnglish } from './isEnglish';
import { unwrapLines } from './lines';
import { readIntents } from './readIntents';
import { readRecipe } from './recipes/readRecipe';
import { scheduleClauses } from './scheduleClauses';
import type { ScheduledClause } from './scheduleClauses';
import { tokeniseText } from './tokens';

function listItems(clause: ScheduledClause, defaultPriority: Priority): ItemFields[] {
  const { kind, entries, schedules, tokens } = clause;
  if (!kind) return [];
  const dueDate = schedules.find(({ isClear }) => isClear)?.date ?? null;
  const priority = findStatedPriority(tokens) ?? defaultPriority;
  return entries.map((entry) => ({ text: formatItemText(entry), kind, dueDate, priority }));
}

function listReminders(clause: ScheduledClause, title: string): ReadReminder[] {
  if (clause.schedules.length === 0) return [];
  const label = formatLabel(clause) || title;
  return clause.schedules.map(({ fireAt, isTimeAssumed, isClear, repeat }) => ({
    label,
    fireAt,
    isTimeAssumed,
    isClear,
    repeat,
  }));
}

/** "Egg" and "eggs" are one item. */
function getItemKey({ text }: ItemFields): string {
  return tokeniseText(text)
    .map(({ singular }) => singular)
    .join(' ');
}

/** Organises a note on the device. Returns null if `text` is clearly not English. */
export function readNote(text: string, context: ReadingContext): NoteReading | null {
  const tokens = tokeniseNote(unwrapLines(text), context.languageTag);
  if (!isEnglish(tokens)) return null;

  const recipe = readRecipe(tokens);
  const clauses = scheduleClauses(
    readIntents(splitClauses(recipe?.errandTokens ?? tokens)),
    context,
  );
  const title = chooseTitle(recipe?.name ?? '', clauses, tokens);
  const priority = choosePriority(tokens, clauses);
  // "Urgent" in one of several instructions says nothing about the others.
  const itemPriority = clauses.filter(({ kind }) => kind).length > 1 ? DEFAULT_PRIORITY : priority;
  const items = clauses
    .flatMap((clause) => listItems(clause, itemPriority))
    .filter((item) => item.text !== '');
  const reminders = clauses.flatMap((clause) => listReminders(clause, title));

  return {
    title,
    summary: recipe && text.trim().includes('\n') ? recipe.description : writeSummary(text, title),
    category: recipe ? 'recipes' : chooseCategory(clauses),
    priority,
    isEvent: clauses.some(isEventClause),
    ingredients: recipe?.ingredients ?? [],
    methodSteps: recipe?.methodSteps ?? [],
    items: removeDuplicates(items, getItemKey),
    reminders: removeDuplicates(reminders, ({ fireAt, label }) => fireAt + label),
  };
}
