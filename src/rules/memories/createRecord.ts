import { DEFAULT_PRIORITY } from '../../constants/defaults';
import { MAX_LENGTH } from '../../constants/limits';
import type { Memory } from '../../types/memory';
import type { MemoryRecord } from '../../types/record';
import type { CurrentTime } from '../../types/time';
import { collapseWhitespace, truncateText } from '../../utils/text';
import type { CaptureTime } from '../time/proposedTime';
import { toLocalDateTime } from '../time/zones';
import { validateText } from './validation';

type NewMemory = Pick<Memory, 'id' | 'rawText' | 'source' | 'keptFromAi' | 'hasAiConsent'>;

export function getCaptureTime({ now, timeZone }: CurrentTime): CaptureTime {
  return {
    createdAt: now,
    capturedLocalTime: toLocalDateTime(now, timeZone),
    capturedTimeZone: timeZone,
  };
}

export function getProvisionalTitle(rawText: string): string {
  return truncateText(collapseWhitespace(rawText), MAX_LENGTH.provisionalTitle);
}

/** Creates an unsorted memory. Its status is `pending` only if it may be sent to the AI. */
export function createRecord(fields: NewMemory, time: CurrentTime): MemoryRecord {
  const rawText = validateText(fields.rawText, { maxLength: MAX_LENGTH.rawText });
  const memory: Memory = {
    ...fields,
    rawText,
    title: getProvisionalTitle(rawText),
    summary: '',
    category: 'general',
    priority: DEFAULT_PRIORITY,
    aiStatus: canSendToAi(fields) ? 'pending' : 'off',
    aiError: null,
    userEdited: false,
    isEvent: false,
    ...getCaptureTime(time),
    updatedAt: time.now,
    editedFields: [],
    ingredients: [],
    methodSteps: [],
    isSentOnRequestOnly: false,
    organisedBy: null,
    replyNotices: [],
    rejectedSuggestions: { category: null, itemTexts: [], reminderTimes: [] },
  };
  return { memory, items: [], reminders: [], log: [] };
}

export function canSendToAi(memory: Pick<Memory, 'keptFromAi' | 'hasAiConsent'>): boolean {
  return memory.hasAiConsent && !memory.keptFromAi;
}
