// Column mappings for the query builder. Constraints and indexes are declared in migrations/.
import { customType, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AiJob } from '../../types/ai';
import type { AiErrorCode } from '../../types/aiError';
import { PRIORITIES } from '../../types/memory';
import type { ItemKind, Memory, Origin, Priority } from '../../types/memory';
import type { OccurrenceAction, Reminder } from '../../types/reminder';
import type { Settings } from '../../types/settings';

const defineBoolean = () => integer({ mode: 'boolean' }).notNull();
const defineJson = <Value>() => text({ mode: 'json' }).$type<Value>();

// Stored as an index into PRIORITIES so that a database index can order by it.
const definePriority = customType<{ data: Priority; driverData: 0 | 1 | 2 }>({
  dataType: () => 'integer',
  toDriver: (priority) => PRIORITIES.indexOf(priority) as 0 | 1 | 2,
  fromDriver: (index) => PRIORITIES[index],
});

export const memories = sqliteTable('memories', {
  id: text().primaryKey(),
  rawText: text().notNull(),
  source: text().$type<Memory['source']>().notNull(),
  title: text().notNull(),
  summary: text().notNull(),
  category: text().$type<Memory['category']>().notNull(),
  priority: definePriority().notNull(),
  aiStatus: text().$type<Memory['aiStatus']>().notNull(),
  aiError: text().$type<AiErrorCode>(),
  userEdited: defineBoolean(),
  isEvent: defineBoolean(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  capturedLocalTime: text().notNull(),
  capturedTimeZone: text().notNull(),
  editedFields: defineJson<Memory['editedFields']>().notNull(),
  ingredients: defineJson<string[]>().notNull(),
  methodSteps: defineJson<string[]>().notNull(),
  keptFromAi: defineBoolean(),
  hasAiConsent: defineBoolean(),
  isSentOnRequestOnly: defineBoolean(),
  organisedBy: text().$type<Memory['organisedBy']>(),
  replyNotices: defineJson<Memory['replyNotices']>().notNull(),
  rejectedSuggestions: defineJson<Memory['rejectedSuggestions']>().notNull(),
});

export const items = sqliteTable('items', {
  id: text().primaryKey(),
  memoryId: text().notNull(),
  text: text().notNull(),
  done: defineBoolean(),
  doneAt: text(),
  dueDate: text(),
  priority: definePriority().notNull(),
  position: integer().notNull(),
  kind: text().$type<ItemKind>().notNull(),
  origin: text().$type<Origin>().notNull(),
  createdAt: text().notNull(),
});

export const reminders = sqliteTable('reminders', {
  id: text().primaryKey(),
  memoryId: text().notNull(),
  label: text().notNull(),
  fireAt: text().notNull(),
  notificationId: text(),
  state: text().$type<Reminder['state']>().notNull(),
  origin: text().$type<Origin>().notNull(),
  itemId: text(),
  advanceNotices: defineJson<Reminder['advanceNotices']>().notNull(),
  repeat: defineJson<Reminder['repeat']>(),
  overrides: defineJson<Reminder['overrides']>().notNull(),
  missedAt: text(),
  proposedAt: text(),
});

export const occurrenceLog = sqliteTable('occurrenceLog', {
  id: text().primaryKey(),
  memoryId: text().notNull(),
  reminderId: text().notNull(),
  itemId: text(),
  occurrenceKey: text().notNull(),
  action: text().$type<OccurrenceAction>().notNull(),
  recordedAt: text().notNull(),
});

export const aiJobs = sqliteTable('aiJobs', {
  id: text().primaryKey(),
  memoryId: text().notNull(),
  kind: text().$type<AiJob['kind']>().notNull(),
  attempts: integer().notNull(),
  nextTryAt: text().notNull(),
});

export const aisleOverrides = sqliteTable('aisleOverrides', {
  productKey: text().primaryKey(),
  aisle: text().notNull(),
});

export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  theme: text().$type<Settings['theme']>().notNull(),
  language: text().$type<Settings['language']>().notNull(),
  dictationLanguage: text(),
  isOnlineDictationAllowed: defineBoolean(),
  briefingTime: text(),
  isBriefingIntroEnabled: defineBoolean(),
  aiEnabled: defineBoolean(),
  hasCustomKey: defineBoolean(),
  providerAddress: text().notNull(),
  model: text().notNull(),
  keyStatus: text().$type<Settings['keyStatus']>().notNull(),
  aiPauseReason: text().$type<AiErrorCode>(),
  isDeviceSortingEnabled: defineBoolean(),
  wasDeviceSortingOffered: defineBoolean(),
  snoozeMinutes: integer().notNull(),
  areMedicalDetailsShown: defineBoolean(),
  wereExactAlarmsOffered: defineBoolean(),
  aisleOrder: defineJson<string[]>().notNull(),
  lastExportAt: text(),
  exportPromptDismissedAt: text(),
  isFirstRunComplete: defineBoolean(),
});
