import { ValidationError } from '../../types/errors';
import { countCodePoints } from '../../utils/text';

export interface TextConstraints {
  maxLength: number;
  isOptional?: boolean;
}

/** Declares the rules of a text input once, for forms and for services. */
export function findTextError(
  text: string,
  { maxLength, isOptional = false }: TextConstraints,
): 'emptyText' | 'textTooLong' | null {
  if (!isOptional && text.trim() === '') return 'emptyText';
  return countCodePoints(text) > maxLength ? 'textTooLong' : null;
}

/** Returns `text` trimmed, or throws a `ValidationError`. */
export function validateText(text: string, constraints: TextConstraints): string {
  const errorCode = findTextError(text, constraints);
  if (errorCode) throw new ValidationError(errorCode);
  return text.trim();
}
