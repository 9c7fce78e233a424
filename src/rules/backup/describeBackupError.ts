import type { TFunction } from 'i18next';
import { BackupError } from '../../types/backup';
import { describeError } from '../../utils/describeError';
import { MAX_BACKUP_GIGABYTES } from './format';

/** Returns the message that the user sees for `error`, or null if the user cancelled. */
export function describeBackupError(error: unknown, t: TFunction): string | null {
  if (!(error instanceof BackupError)) return describeError(error, t);
  if (error.code === 'cancelled') return null;
  const values = { ...error.location, maxGigabytes: MAX_BACKUP_GIGABYTES };
  return t(`backup.errors.${error.code}`, values);
}
