import { createRequiredContext } from '../contexts/createRequiredContext';
import type { Undo } from '../types/record';

export interface FeedbackMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Snackbar feedback. The functions keep their identity across renders. */
export interface Feedback {
  showMessage: (message: FeedbackMessage) => void;
  /** Runs `action` and shows its error, if any. Resolves to whether it succeeded. */
  runAction: (action: () => Promise<unknown>) => Promise<boolean>;
  /** Shows `text` with an Undo button. */
  offerUndo: (text: string, undo: Undo) => void;
}

export const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>('FeedbackContext');
