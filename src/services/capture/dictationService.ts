import { appendSegment, classifySpeechError } from '../../rules/dictation/transcript';
import type { DictationProblem, SpeechEvent } from '../../types/speech';
import type { ServiceContext } from '../context';
import type { SpeechOptions, SpeechRecognition } from '../ports/speech';
import type { SettingsService } from '../settings/settingsService';

interface Dependencies extends ServiceContext {
  settings: SettingsService;
}

type DictationReadiness =
  | { status: 'ready'; options: SpeechOptions }
  | { status: 'needsOnlineConsent'; canDownloadModel: boolean }
  | { status: 'blocked'; problem: DictationProblem };

interface DictationListener {
  /** Receives the initial text followed by all that was recognised, interim results included. */
  onText: (text: string) => void;
  onLevel: (level: number) => void;
  /** Called once, unless the caller aborts first. */
  onEnd: (problem: DictationProblem | null) => void;
}

export function createDictationService(dependencies: Dependencies) {
  const { settings, speechRecogniser, systemSettings } = dependencies;

  async function getLanguageTag(): Promise<string> {
    const { dictationLanguage } = await settings.getSettings();
    return dictationLanguage ?? systemSettings.getLocale().languageTag;
  }

  /** Requests permission and chooses a recogniser. The online one requires the user's consent. */
  async function prepareDictation(): Promise<DictationReadiness> {
    const isPermitted = await speechRecogniser.requestPermission();
    if (!isPermitted) return { status: 'blocked', problem: 'permissionDenied' };

    const languageTag = await getLanguageTag();
    const support = await speechRecogniser.getSupport(languageTag);
    if (support === 'unavailable') return { status: 'blocked', problem: 'unavailable' };

    const isOnDevice = support === 'onDevice';
    const { isOnlineDictationAllowed } = await settings.getSettings();
    return isOnDevice || isOnlineDictationAllowed
      ? { status: 'ready', options: { languageTag, isOnDevice } }
      : { status: 'needsOnlineConsent', canDownloadModel: support === 'downloadable' };
  }

  function startDictation(
    options: SpeechOptions,
    initialText: string,
    listener: DictationListener,
  ): SpeechRecognition {
    let committedText = initialText;
    let interimText = '';
    let phase: 'listening' | 'stopping' | 'ended' = 'listening';

    function handleResult(transcript: string, isFinal: boolean) {
      // iOS can send an empty final result, which must not erase the interim text.
      if (transcript.trim() !== '') interimText = transcript;
      const text = appendSegment(committedText, interimText);
      if (isFinal) {
        committedText = text;
        interimText = '';
      }
      listener.onText(text);
    }

    function handleEnd(problem: DictationProblem | null) {
      phase = 'ended';
      listener.onEnd(problem);
    }

    function handleEvent(event: SpeechEvent) {
      if (phase === 'ended') return;
      switch (event.type) {
        case 'result':
          return handleResult(event.transcript, event.isFinal);
        case 'volume':
          return listener.onLevel(event.level);
        case 'error':
          return handleEnd(classifySpeechError(event.code, phase === 'stopping'));
        case 'end':
          return handleEnd(null);
      }
    }

    const recognition = speechRecogniser.start(options, handleEvent);
    return {
      stop() {
        if (phase !== 'listening') return;
        phase = 'stopping';
        recognition.stop();
      },
      abort() {
        phase = 'ended';
        recognition.abort();
      },
    };
  }

  return {
    prepareDictation,
    startDictation,
    downloadModel: async () => speechRecogniser.downloadModel(await getLanguageTag()),
    listLanguageTags: speechRecogniser.listLanguageTags,
  };
}
