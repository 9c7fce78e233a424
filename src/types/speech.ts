/** `downloadable` means that on-device recognition needs a language model first. */
export type SpeechSupport = 'onDevice' | 'downloadable' | 'onlineOnly' | 'unavailable';

export type SpeechEvent =
  | { type: 'result'; transcript: string; isFinal: boolean }
  /** `level` is clamped to the range 0 to 1. */
  | { type: 'volume'; level: number }
  /** `code` is a Web Speech API error code, or an Android one such as `client`. */
  | { type: 'error'; code: string }
  | { type: 'end' };

export type DictationProblem = 'permissionDenied' | 'unavailable' | 'network' | 'interrupted';
