import type { Draft } from '../../types/draft';
import type { ServiceContext } from '../context';
import { selectRecord } from '../storage/records';

const DRAFT_KEY = 'captureDraft';

export type DraftService = ReturnType<typeof createDraftService>;

export function createDraftService({ database, generateId, keyValueStore }: ServiceContext) {
  function createDraft(text = ''): Draft {
    return {
      memoryId: generateId(),
      text,
      source: 'text',
      keptFromAi: false,
      suggestionChoices: {},
    };
  }

  /** Returns the stored draft, or an empty one. */
  async function loadDraft(): Promise<Draft> {
    const json = await keyValueStore.getItem(DRAFT_KEY);
    if (!json) return createDraft();
    const draft = JSON.parse(json) as Draft;
    // A kill between the commit and `clearDraft` leaves a draft that is already a memory.
    const savedRecord = await database.read((connection) =>
      selectRecord(connection, draft.memoryId),
    );
    if (!savedRecord) return draft;
    await clearDraft();
    return createDraft();
  }

  function clearDraft(): Promise<void> {
    return keyValueStore.removeItem(DRAFT_KEY);
  }

  function storeDraft(draft: Draft): Promise<void> {
    if (draft.text.trim() === '') return clearDraft();
    return keyValueStore.setItem(DRAFT_KEY, JSON.stringify(draft));
  }

  return { createDraft, loadDraft, storeDraft, clearDraft };
}
