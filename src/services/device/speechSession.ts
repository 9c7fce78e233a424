import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import type { SpeechEvent } from '../../types/speech';
import { isAndroid } from './platform';

// The range of iOS. Android's values are similar, but have no bounds.
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;

function normaliseVolume(volume: number): number {
  return Math.min(1, Math.max(0, (volume - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME)));
}

/** Lets other apps resume their audio. The library leaves the iOS audio session active. */
function deactivateAudioSession(): void {
  if (isAndroid()) return;
  try {
    recogniser.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS refuses while the session is busy, for example during a call.
  }
}

/**
 * One recognition. Native events carry no session id, so sessions must run one at a time. On both
 * platforms a start emits either `audiostart` and later `end`, or an `error` that may lack an `end`.
 */
export function createSpeechSession(
  options: ExpoSpeechRecognitionOptions,
  listener: (event: SpeechEvent) => void,
) {
  let requestedEnd: 'stop' | 'abort' | null = null;
  let isRecording = false;

  function emitEvent(event: SpeechEvent) {
    if (requestedEnd !== 'abort') listener(event);
  }

  // iOS starts asynchronously: a command sent before `audiostart` can leave the microphone on.
  function applyRequestedEnd() {
    if (isRecording && requestedEnd) recogniser[requestedEnd]();
  }

  function requestEnd(command: 'stop' | 'abort') {
    if (requestedEnd === 'abort') return;
    requestedEnd = command;
    applyRequestedEnd();
  }

  function startRecording(onFinished: () => void) {
    function finishRecording() {
      isRecording = false;
      subscriptions.forEach((subscription) => subscription.remove());
      deactivateAudioSession();
      onFinished();
    }

    const subscriptions = [
      recogniser.addListener('audiostart', () => {
        isRecording = true;
        applyRequestedEnd();
      }),
      recogniser.addListener('result', ({ results, isFinal }) => {
        emitEvent({ type: 'result', transcript: results[0]?.transcript ?? '', isFinal });
      }),
      recogniser.addListener('volumechange', ({ value }) => {
        emitEvent({ type: 'volume', level: normaliseVolume(value) });
      }),
      recogniser.addListener('error', ({ error }) => {
        emitEvent({ type: 'error', code: error });
        if (!isRecording) finishRecording();
      }),
      recogniser.addListener('end', () => {
        // Before `audiostart`, this is a repeated `end` of the previous session.
        if (isRecording) finishRecording();
      }),
    ];
    recogniser.start(options);
  }

  return {
    /** Resolves once the native recogniser is free for the next session. */
    async run(): Promise<void> {
      if (!requestedEnd) await new Promise<void>(startRecording);
      emitEvent({ type: 'end' });
    },
    stop: () => requestEnd('stop'),
    abort: () => requestEnd('abort'),
  };
}
