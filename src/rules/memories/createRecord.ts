import { DEFAULT_PRIORITY } from '../../constants/defaults';
import { MAX_LENGTH } from '../../constants/limits';
import type { Memory } from '../../types/memory';
import type { MemoryRecord } from '../../types/record';
import type { CurrentTime } from '../../types/time';
import { collapseWhitespace, truncateText } from '../../utils/text';
import { toLocalDateTime } from '../time/zones';
import { validateText } from './validation';

type NewMemory = Pick<Memory, 'id' | 'rawText' | 'source' | 'keptFromAi' | 'hasAiConsent'>;

/** Creates an unsorted memory. Its status is `pending` only if it may be sent to the AI. */
export function createRecord(fields: NewMemory, { now, timeZone }: CurrentTime): MemoryRecord {
  const rawText = validateText(fields.rawText, { maxLength: MAX_LENGTH.rawText });
  const memory: Memory = {
    ...fields,
    rawText,
    title: truncateText(collapseWhitespace(rawText), MAX_LENGTH.provisionalTitle),
    summary: '',
    category: 'general',
    priority: DEFAULT_PRIORITY,
    aiStatus: canSendToAi(fields) ? 'pending' : 'off',
    aiError: null,
    userEdited: false,
    isEvent: false,
    createdAt: now,
    updatedAt: now,
    capturedLocalTime: toLocalDateTime(now, timeZone),
    capturedTimeZone: timeZone,
    editedFields: [],
    ingredients: [],
    methodSteps: [],
    organisedBy: null,
    replyNotices: [],
    rejectedSuggestions: { category: null, itemTexts: [], reminderTimes: [] },
  };
  return { memory, items: [], reminders: [], log: [] };
}

export function canSendToAi(memory: Pick<Memory, 'keptFromAi' | 'hasAiConsent'>): boolean {
  return memory.hasAiConsent && !memory.keptFromAi;
}
