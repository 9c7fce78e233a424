import type { SpeechEvent, SpeechSupport } from '../../types/speech';

export interface SpeechOptions {
  languageTag: string;
  isOnDevice: boolean;
}

export interface SpeechRecognition {
  /** Stops recording. A final result, an error or `end` may still follow. */
  stop: () => void;
  /** Stops recording and removes the listener. It is safe to call after `end`. */
  abort: () => void;
}

export interface SpeechRecogniser {
  /** Resolves to whether microphone and speech recognition access is granted. */
  requestPermission: () => Promise<boolean>;
  getSupport: (languageTag: string) => Promise<SpeechSupport>;
  downloadModel: (languageTag: string) => Promise<void>;
  listLanguageTags: () => Promise<string[]>;
  start: (options: SpeechOptions, listener: (event: SpeechEvent) => void) => SpeechRecognition;
}
