import type { i18n as I18n } from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import type { Ports } from '../services/ports';
import { readCachedTheme } from '../services/settings/themeCache';
import { startRuntime } from '../services/startRuntime';
import type { Runtime } from '../services/startRuntime';
import type { ThemePreference } from '../types/settings';
import { ignoreRejection } from '../utils/async';

type RuntimeState =
  | { status: 'starting' }
  | { status: 'running'; runtime: Runtime }
  | { status: 'failed'; error: unknown; theme: ThemePreference };

async function attemptStart(ports: Ports, i18n: I18n): Promise<RuntimeState> {
  try {
    return { status: 'running', runtime: await startRuntime(ports, i18n) };
  } catch (error) {
    return { status: 'failed', error, theme: await readCachedTheme(ports.keyValueStore) };
  }
}

async function stopRuntime(state: RuntimeState): Promise<void> {
  if (state.status === 'running') await state.runtime.stop();
}

/** Starts the runtime on mount and stops it on unmount. */
export function useRuntime(ports: Ports, i18n: I18n) {
  const [state, setState] = useState<RuntimeState>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const attempt = attemptStart(ports, i18n);
    void attempt.then(setState);
    return () => ignoreRejection(attempt.then(stopRuntime));
  }, [attemptCount, i18n, ports]);

  const retryStart = useCallback(() => setAttemptCount((count) => count + 1), []);
  return { state, retryStart };
}
