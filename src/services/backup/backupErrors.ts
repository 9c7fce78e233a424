import { BackupError } from '../../types/backup';
import type { BackupErrorCode } from '../../types/backup';
import { StorageError } from '../../types/errors';

/** Gives `fallbackCode` to an error from the file system, which has no code of its own. */
export function toCodedError(error: unknown, fallbackCode: BackupErrorCode): Error {
  const hasCode = error instanceof BackupError || error instanceof StorageError;
  return hasCode ? error : new BackupError(fallbackCode);
}
