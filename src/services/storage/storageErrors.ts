import { StorageError } from '../../types/errors';
import type { StorageErrorCode } from '../../types/errors';

/** Classifies a driver error by SQLite's message; expo-sqlite exposes no result code. */
export function toStorageError(error: unknown, fallbackCode: StorageErrorCode): StorageError {
  if (error instanceof StorageError) return error;
  const message = String(error);
  if (/database or disk is full/i.test(message)) return new StorageError('diskFull', error);
  if (/malformed|not a database/i.test(message)) return new StorageError('corrupted', error);
  return new StorageError(fallbackCode, error);
}
