import { useRef, useState } from 'react';
import type { Draft } from '../types/draft';
import { ignoreRejection } from '../utils/async';
import { useAsyncAction } from './useAsyncAction';
import { useFeedback } from './useFeedback';
import { useGoBack } from './useGoBack';
import { useServices } from './useServices';

export type SaveMode = 'whole' | 'inParts';

/** Holds the draft being edited and stores every change, so that it survives a kill. */
export function useCaptureDraft(initialDraft: Draft) {
  const { capture, drafts, systemUi } = useServices();
  const { runAction } = useFeedback();
  const goBack = useGoBack();
  const [draft, setDraft] = useState(initialDraft);
  // Recogniser events can arrive faster than React renders.
  const draftRef = useRef(initialDraft);

  function updateDraft(changes: Partial<Draft>) {
    // The choices belong to the cleared text, and must not switch off a later reminder.
    const reset = changes.text === '' && { suggestionChoices: {} };
    draftRef.current = { ...draftRef.current, ...changes, ...reset };
    setDraft(draftRef.current);
    void runAction(() => drafts.storeDraft(draftRef.current));
  }

  function closeCapture() {
    ignoreRejection(drafts.clearDraft());
    goBack();
  }

  const saving = useAsyncAction(async (mode: SaveMode) => {
    const saveDraft = mode === 'inParts' ? capture.saveDraftInParts : capture.saveDraft;
    await saveDraft(draftRef.current);
    systemUi.playHaptic();
    closeCapture();
  });

  return { draft, updateDraft, saving, closeCapture };
}
