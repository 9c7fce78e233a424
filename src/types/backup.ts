import type { Reminder } from './reminder';
import type { Instant } from './time';

type BackupErrorCode =
  | 'cancelled'
  | 'unreadableFile'
  | 'emptyFile'
  | 'oversizedFile'
  | 'foreignFile'
  | 'newerFile'
  | 'truncatedFile'
  | 'malformedFile'
  | 'invalidHeader'
  | 'invalidMemory'
  | 'invalidRepeat'
  | 'duplicateId'
  | 'conflictingId'
  | 'unreadableDatabase'
  | 'exportFailed';

interface BackupErrorLocation {
  /** The memory's position in the file, from 1. */
  memoryNumber?: number;
  /** For example `items.0.dueDate`. */
  fieldPath?: string;
}

/** An export or a restore that stopped without changing anything. It holds no file content. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly location: BackupErrorLocation;

  constructor(code: BackupErrorCode, location: BackupErrorLocation = {}) {
    super(`Backup operation failed with code ${code}`);
    this.name = 'BackupError';
    this.code = code;
    this.location = location;
  }
}

export interface ProgressOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting it rejects the operation with the code `cancelled`. */
  signal?: AbortSignal;
}

/** A count of unreadable rows is null when the damage also hides their number. */
export interface ExportReport {
  memoryCount: number;
  unreadableMemoryCount: number | null;
  /** Items, reminders, log entries, aisle overrides and the settings row. */
  unreadableDetailCount: number | null;
  isComplete: boolean;
}

/** What a restore does with the memories in a file. */
export interface MergeCounts {
  addedCount: number;
  replacedCount: number;
  /** The device's copy is at least as new as the file's. */
  keptCount: number;
}

export interface RestorePreview extends MergeCounts {
  exportedAt: Instant;
  memoryCount: number;
  itemCount: number;
  reminderCount: number;
  /** The reminders that the restore would schedule. */
  upcomingReminderCount: number;
  /** The first few of those. `fireAt` is the next occurrence. */
  soonestReminders: Reminder[];
}
