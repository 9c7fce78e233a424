import type { SpeechOptions, SpeechRecogniser } from '../../src/services/ports/speech';
import type { SpeechEvent, SpeechSupport } from '../../src/types/speech';

/** A recogniser whose events a test emits. Stopping behaves as on Android: `client`, no final. */
export function createSpeechRecogniserStandIn() {
  const state = {
    isPermitted: true,
    support: 'onDevice' as SpeechSupport,
    startedWith: [] as SpeechOptions[],
  };
  let activeListener: ((event: SpeechEvent) => void) | null = null;

  function emitEvent(event: SpeechEvent) {
    const listener = activeListener;
    if (event.type === 'end') activeListener = null;
    listener?.(event);
  }

  const recogniser: SpeechRecogniser = {
    requestPermission: async () => state.isPermitted,
    getSupport: async () => state.support,
    async downloadModel() {
      state.support = 'onDevice';
    },
    listLanguageTags: async () => ['en-GB', 'en-US', 'it-IT'],
    start(options, listener) {
      state.startedWith.push(options);
      activeListener = listener;
      return {
        stop() {
          emitEvent({ type: 'error', code: 'client' });
          emitEvent({ type: 'end' });
        },
        abort() {
          if (activeListener === listener) activeListener = null;
        },
      };
    },
  };
  return { ...recogniser, state, emitEvent, isListening: () => activeListener !== null };
}
