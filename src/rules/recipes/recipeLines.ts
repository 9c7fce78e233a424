import { MAX_LENGTH } from '../../constants/limits';
import { collapseWhitespace } from '../../utils/text';
import { parseProduct } from '../shopping/parseProduct';

export type RecipeField = 'ingredients' | 'methodSteps';

// Twice a note's length, so that the separators added by `joinRecipeLines` never block an edit.
export const RECIPE_TEXT_CONSTRAINTS = { maxLength: 2 * MAX_LENGTH.rawText, isOptional: true };

// A bullet or a step number. The space distinguishes "1. Mix" from "1.5 l stock".
const LIST_MARKER = /^(?:[-–•*]|\d{1,2}[.)]) /;

export function joinRecipeLines(field: RecipeField, lines: string[]): string {
  return lines.map(collapseWhitespace).join(field === 'methodSteps' ? '\n\n' : '\n');
}

/** Reads one ingredient or step from each line, without blank lines and list markers. */
export function splitRecipeLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => collapseWhitespace(line).replace(LIST_MARKER, ''))
    .filter((line) => line !== '');
}

/** Whether an ingredient line names a group, such as "For the icing:". */
export function isGroupHeading(ingredient: string): boolean {
  return ingredient.trimEnd().endsWith(':');
}

/** The two parts concatenate to `ingredient`. `amount` is empty unless a quantity comes first. */
export function splitOffAmount(ingredient: string): { amount: string; remainder: string } {
  const { name, quantity } = parseProduct(ingredient);
  if (!quantity || !ingredient.endsWith(name)) return { amount: '', remainder: ingredient };
  return { amount: ingredient.slice(0, ingredient.length - name.length), remainder: name };
}
