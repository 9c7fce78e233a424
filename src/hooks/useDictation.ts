import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Animated, Keyboard } from 'react-native';
import type { SpeechRecognition } from '../services/ports/speech';
import type { Memory } from '../types/memory';
import type { DictationProblem } from '../types/speech';
import { useMotionDuration } from './useAppTheme';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

type DictationState =
  | { status: 'idle' | 'listening' | 'downloading' }
  | { status: 'needsOnlineConsent'; canDownloadModel: boolean }
  | { status: 'blocked'; problem: DictationProblem };

export type Dictation = ReturnType<typeof useDictation>;

/** Connects a text field to the recogniser, which appends to `text` while the user speaks. */
export function useDictation(
  text: string,
  onChangeText: (text: string, source: Memory['source']) => void,
) {
  const { dictation, lifecycle, settings, systemSettings } = useServices();
  const { runAction } = useFeedback();
  const [state, setState] = useState<DictationState>({ status: 'idle' });
  const [level] = useState(() => new Animated.Value(0));
  const duration = useMotionDuration();
  const recognitionRef = useRef<SpeechRecognition | null>(null);
  // Incremented by `abort`, so that a start that is waiting for permission can detect it.
  const attemptIdRef = useRef(0);
  const fieldRef = useRef({ text, onChangeText });
  useEffect(() => {
    fieldRef.current = { text, onChangeText };
  });

  const abort = useCallback(() => {
    attemptIdRef.current += 1;
    recognitionRef.current?.abort();
    recognitionRef.current = null;
    setState((current) =>
      current.status === 'blocked' || current.status === 'idle' ? current : { status: 'idle' },
    );
  }, []);

  useFocusEffect(useCallback(() => abort, [abort]));
  // Not `abort`: Android's permission prompt also moves the app to the background.
  useEffect(
    () => lifecycle.subscribeToBackground(() => recognitionRef.current?.stop()),
    [lifecycle],
  );

  async function startListening() {
    abort();
    const attemptId = attemptIdRef.current;
    const readiness = await dictation.prepareDictation();
    if (attemptId !== attemptIdRef.current) return;
    if (readiness.status !== 'ready') return setState(readiness);

    Keyboard.dismiss();
    level.setValue(0);
    recognitionRef.current = dictation.startDictation(readiness.options, fieldRef.current.text, {
      onText: (dictatedText) => fieldRef.current.onChangeText(dictatedText, 'voice'),
      onLevel: (volume) =>
        Animated.timing(level, { toValue: volume, duration, useNativeDriver: true }).start(),
      onEnd: (problem) => setState(problem ? { status: 'blocked', problem } : { status: 'idle' }),
    });
    setState({ status: 'listening' });
  }

  function stopListening() {
    recognitionRef.current?.stop();
    setState({ status: 'idle' });
  }

  const isListening = state.status === 'listening';
  return {
    text,
    state,
    isListening,
    level,
    abort,
    toggle: () => (isListening ? stopListening() : runAction(startListening)),
    /** Typing ends dictation, because a later result would overwrite the typed text. */
    handleTyping(typedText: string) {
      abort();
      onChangeText(typedText, 'text');
    },
    allowOnlineRecognition: () =>
      runAction(async () => {
        await settings.updateSettings({ isOnlineDictationAllowed: true });
        await startListening();
      }),
    downloadModel: () =>
      runAction(async () => {
        setState({ status: 'downloading' });
        await dictation.downloadModel();
      }),
    openSystemSettings: () => runAction(systemSettings.openAppSettings),
  };
}
