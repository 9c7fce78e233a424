// The schemas of docs/backup-format.md. Export and restore both apply them, and they remove every
// field that they do not list, so no AI credential or device state enters or leaves in a file.
import { z } from 'zod';
import { MAX_LENGTH } from '../../constants/limits';
import { AI_ERROR_CODES } from '../../types/aiError';
import {
  AI_STATUSES,
  CATEGORIES,
  EDITABLE_FIELDS,
  ITEM_KINDS,
  ORIGINS,
  PRIORITIES,
  REPLY_NOTICES,
} from '../../types/memory';
import { ADVANCE_NOTICES, OCCURRENCE_ACTIONS, REMINDER_STATES } from '../../types/reminder';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '../../types/settings';
import { countCodePoints } from '../../utils/text';
import { findRepeatError } from '../reminders/validateRepeat';

export const BACKUP_FORMAT = 'homewren-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_GIGABYTES = 1;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GIGABYTES * 1e9;

const MAX_SNOOZE_MINUTES = 24 * 60;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const id = z.string().regex(/^[\w-]{1,64}$/);
const localDate = z.string().date();
const localTime = z.string().time().length('HH:mm'.length);
// `z.string().datetime()` would compile the same pattern again for each value.
const localDateTime = z
  .string()
  .regex(z.datetimeRegex({ local: true }))
  .length('YYYY-MM-DDTHH:mm'.length);
const instant = z
  .string()
  .regex(z.datetimeRegex({ offset: true }))
  // Instants are compared as strings, so other ISO 8601 spellings are converted.
  .transform((text) => (INSTANT_PATTERN.test(text) ? text : new Date(text).toJSON()))
  .refine((text) => INSTANT_PATTERN.test(text));
const occurrenceKey = localDateTime.or(instant);

function defineText(maxLength: number) {
  return z
    .string()
    .refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength);
}

export const memorySchema = z.object({
  id,
  title: defineText(MAX_LENGTH.title),
  rawText: defineText(MAX_LENGTH.rawText),
  summary: defineText(MAX_LENGTH.summary),
  source: z.enum(['voice', 'text']),
  category: z.enum(CATEGORIES),
  priority: z.enum(PRIORITIES),
  isEvent: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
  capturedLocalTime: localDateTime,
  capturedTimeZone: z.string(),
  ingredients: z.string().array(),
  methodSteps: z.string().array(),
  userEdited: z.boolean(),
  editedFields: z.enum(EDITABLE_FIELDS).array(),
  keptFromAi: z.boolean(),
  hasAiConsent: z.boolean(),
  aiStatus: z.enum(AI_STATUSES),
  aiError: z.enum(AI_ERROR_CODES).nullable(),
  organisedBy: z.enum(ORIGINS).exclude(['user']).nullable(),
  replyNotices: z.enum(REPLY_NOTICES).array(),
  rejectedSuggestions: z.object({
    category: z.enum(CATEGORIES).nullable(),
    itemTexts: z.string().array(),
    reminderTimes: instant.array(),
  }),
});

export const itemSchema = z.object({
  id,
  text: defineText(MAX_LENGTH.itemText),
  kind: z.enum(ITEM_KINDS),
  priority: z.enum(PRIORITIES),
  dueDate: localDate.nullable(),
  done: z.boolean(),
  doneAt: instant.nullable(),
  position: z.number().int().safe(),
  origin: z.enum(ORIGINS),
  createdAt: instant,
});

const repeatSchema = z.object({
  rule: z.string(),
  timesOfDay: localTime.array(),
  fromCompletion: z.boolean(),
  startAt: instant,
  startLocalTime: localDateTime,
});

const overrideSchema = z.object({
  occurrenceKey,
  action: z.enum(OCCURRENCE_ACTIONS),
  fireAt: instant.nullable(),
});

export const reminderSchema = z.object({
  id,
  label: defineText(MAX_LENGTH.reminderLabel),
  fireAt: instant,
  state: z.enum(REMINDER_STATES),
  origin: z.enum(ORIGINS),
  itemId: id.nullable(),
  advanceNotices: z.enum(ADVANCE_NOTICES).array(),
  repeat: repeatSchema.refine((repeat) => findRepeatError(repeat) === null).nullable(),
  overrides: overrideSchema.array(),
  missedAt: instant.nullable(),
  proposedAt: instant.nullable(),
});

export const logEntrySchema = z.object({
  id,
  reminderId: id,
  itemId: id.nullable(),
  occurrenceKey,
  action: z.enum(OCCURRENCE_ACTIONS),
  recordedAt: instant,
});

export const entrySchema = memorySchema.extend({
  items: itemSchema.array(),
  reminders: reminderSchema.array(),
  /** Oldest first. */
  log: logEntrySchema.array(),
});

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  language: z.enum(LANGUAGE_PREFERENCES),
  dictationLanguage: z.string().nullable(),
  briefingTime: localTime.nullable(),
  isBriefingIntroEnabled: z.boolean(),
  isDeviceSortingEnabled: z.boolean(),
  wasDeviceSortingOffered: z.boolean(),
  snoozeMinutes: z.number().int().min(1).max(MAX_SNOOZE_MINUTES),
  areMedicalDetailsShown: z.boolean(),
  aisleOrder: z.string().array(),
});

export const aisleOverrideSchema = z.object({ productKey: z.string(), aisle: z.string() });

export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: instant,
  settings: settingsSchema.nullable(),
  aisleOverrides: aisleOverrideSchema.array(),
});

/** One element of the file's `memories` array. */
export type BackupEntry = z.infer<typeof entrySchema>;
/** Every top-level field of the file except `memories`. */
export type BackupHeader = z.infer<typeof headerSchema>;
