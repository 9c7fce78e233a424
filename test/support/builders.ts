import { createRecord } from '../../src/rules/memories/createRecord';
import type { ItemFields } from '../../src/types/memory';
import type { OrganisedNote, ProposedReminder } from '../../src/types/organisedNote';
import type { EditContext, MemoryRecord } from '../../src/types/record';
import type { CurrentTime } from '../../src/types/time';

/** Thursday 7 January 2027, 10:00 in London, where local time equals UTC in winter. */
export const TEST_TIME: CurrentTime = {
  now: '2027-01-07T10:00:00.000Z',
  timeZone: 'Europe/London',
};

let generatorCount = 0;

/** Returns a generator of deterministic UUIDs that no other generator repeats. */
export function createIdGenerator(): () => string {
  generatorCount += 1;
  const prefix = generatorCount.toString(16).padStart(8, '0');
  let idCount = 0;
  return () => {
    idCount += 1;
    return `${prefix}-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
  };
}

export function buildEditContext(time: Partial<CurrentTime> = {}): EditContext {
  return { ...TEST_TIME, ...time, generateId: createIdGenerator() };
}

export function buildRecord(rawText: string, context = buildEditContext()): MemoryRecord {
  const id = context.generateId();
  return createRecord(
    { id, rawText, source: 'text', keptFromAi: false, hasAiConsent: true },
    context,
  );
}

export function buildItem(text: string, fields: Partial<ItemFields> = {}): ItemFields {
  return { text, dueDate: null, priority: 'medium', kind: 'task', ...fields };
}

export function buildProposedReminder(
  label: string,
  fireAt: string,
  fields: Partial<ProposedReminder> = {},
): ProposedReminder {
  return { label, fireAt, isTimeAssumed: false, repeat: null, ...fields };
}

export function buildNote(fields: Partial<OrganisedNote> = {}): OrganisedNote {
  return {
    title: 'Note',
    summary: '',
    category: 'general',
    priority: 'medium',
    isEvent: false,
    items: [],
    reminders: [],
    ingredients: [],
    methodSteps: [],
    ...fields,
  };
}
