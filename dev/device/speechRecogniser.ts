import type { SpeechRecogniser } from '../../src/services/ports/speech';
import type { SpeechEvent } from '../../src/types/speech';
import { createSpeechRecogniserStandIn } from '../../test/standIns/speechRecogniser';
import type { DeviceStore } from './deviceState';

const EVENT_INTERVAL_MS = 110;
const LOUDEST_WORD_LENGTH = 8;

/** Returns a volume event and a growing interim result for each word, and then a final result. */
function buildSpeechEvents(phrase: string): SpeechEvent[] {
  const words = phrase.match(/\S+/g);
  if (!words) return [];
  const interimEvents = words.flatMap((word, index): SpeechEvent[] => [
    { type: 'volume', level: Math.min(word.length / LOUDEST_WORD_LENGTH, 1) },
    { type: 'result', transcript: words.slice(0, index + 1).join(' '), isFinal: false },
  ]);
  return [
    ...interimEvents,
    { type: 'result', transcript: words.join(' '), isFinal: true },
    { type: 'volume', level: 0 },
  ];
}

/** Streams the scripted phrase whenever recognition starts. It never uses the real microphone. */
export function createBrowserSpeechRecogniser(store: DeviceStore) {
  const standIn = createSpeechRecogniserStandIn();
  let playbackTimer: number | undefined;

  function playPhrase() {
    const events = buildSpeechEvents(store.getState().dictationPhrase);
    window.clearInterval(playbackTimer);
    playbackTimer = window.setInterval(() => {
      const event = events.shift();
      if (event) standIn.emitEvent(event);
      else window.clearInterval(playbackTimer);
    }, EVENT_INTERVAL_MS);
  }

  const recogniser: SpeechRecogniser = {
    requestPermission: async () => store.getState().isMicrophonePermitted,
    getSupport: async () => store.getState().speechSupport,
    downloadModel: async () => store.updateState({ speechSupport: 'onDevice' }),
    listLanguageTags: standIn.listLanguageTags,
    start(options, listener) {
      playPhrase();
      return standIn.start(options, listener);
    },
  };
  return {
    ...recogniser,
    emitEvent: standIn.emitEvent,
    isListening: standIn.isListening,
    listStartOptions: () => standIn.state.startedWith,
  };
}
