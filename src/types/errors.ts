export type StorageErrorCode =
  'diskFull' | 'corrupted' | 'migrationFailed' | 'newerVersion' | 'queryFailed';

/** A database failure. The message holds no SQL parameters, because they are user text. */
export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, cause?: unknown) {
    super(`Database operation failed with code ${code}`, { cause });
    this.name = 'StorageError';
    this.code = code;
  }
}

type ValidationErrorCode = 'emptyText' | 'textTooLong' | 'invalidRepeat' | 'memoryNotFound';

/** Input that a service refused. Nothing was written. */
export class ValidationError extends Error {
  readonly code: ValidationErrorCode;

  constructor(code: ValidationErrorCode) {
    super(`Input was refused with code ${code}`);
    this.name = 'ValidationError';
    this.code = code;
  }
}
