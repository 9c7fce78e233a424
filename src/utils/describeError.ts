import type { TFunction } from 'i18next';
import { StorageError, ValidationError } from '../types/errors';

/** Returns the message that the user sees for `error`. It never includes the error's own text. */
export function describeError(error: unknown, t: TFunction): string {
  const hasCode = error instanceof StorageError || error instanceof ValidationError;
  return t(`common.errors.${hasCode ? error.code : 'unexpected'}`);
}
