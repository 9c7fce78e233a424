import type { Memory } from './memory';

/** An unsaved capture. */
export interface Draft {
  /** The id that the memory will have, so saving the same draft twice stores one memory. */
  memoryId: string;
  text: string;
  source: Memory['source'];
  keptFromAi: boolean;
  /** The suggestions that the user added (true) or removed (false), by suggestion key. */
  suggestionChoices: Record<string, boolean>;
}
