import { StorageError } from '../../types/errors';
import type { StorageErrorCode } from '../../types/errors';

const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|not a database|unsupported file format/i;

/** Classifies a driver error by SQLite's message; expo-sqlite exposes no result code. */
export function toStorageError(error: unknown, fallbackCode: StorageErrorCode): StorageError {
  if (error instanceof StorageError) return error;
  const message = String(error);
  if (/database or disk is full/i.test(message)) return new StorageError('diskFull', error);
  if (CORRUPTION_PATTERN.test(message)) return new StorageError('corrupted', error);
  return new StorageError(fallbackCode, error);
}
