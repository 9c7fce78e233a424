import type { i18n as I18n } from 'i18next';
import pLimit from 'p-limit';
import { useCallback, useEffect, useState } from 'react';
import type { Ports } from '../services/ports';
import { readCachedTheme } from '../services/settings/themeCache';
import { startRuntime } from '../services/startRuntime';
import type { Runtime } from '../services/startRuntime';
import { StorageError } from '../types/errors';
import type { ThemePreference } from '../types/settings';
import { ignoreRejection } from '../utils/async';
import type { RecoveryCause } from './useRecovery';

type RuntimeRequest = { type: 'start' | 'retry' } | { type: 'recover'; cause: RecoveryCause };

type RuntimeState =
  | { status: 'starting' }
  | { status: 'running'; runtime: Runtime }
  | { status: 'failed'; cause: RecoveryCause; hasRetryFailed: boolean; theme: ThemePreference };

async function handleRequest(
  request: RuntimeRequest,
  ports: Ports,
  i18n: I18n,
): Promise<RuntimeState> {
  async function buildFailedState(cause: RecoveryCause): Promise<RuntimeState> {
    const theme = await readCachedTheme(ports.keyValueStore);
    return { status: 'failed', cause, hasRetryFailed: request.type === 'retry', theme };
  }

  if (request.type === 'recover') return buildFailedState(request.cause);
  try {
    return { status: 'running', runtime: await startRuntime(ports, i18n) };
  } catch (error) {
    return buildFailedState(error instanceof StorageError ? error.code : 'crash');
  }
}

async function stopRuntime(state: RuntimeState): Promise<void> {
  if (state.status === 'running') await state.runtime.stop();
}

/** Starts the runtime on mount, and stops it on unmount and before the recovery screen opens. */
export function useRuntime(ports: Ports, i18n: I18n) {
  const [state, setState] = useState<RuntimeState>({ status: 'starting' });
  const [request, setRequest] = useState<RuntimeRequest>({ type: 'start' });
  // The database must be closed before it is opened again, exported or deleted.
  const [runInOrder] = useState(() => pLimit(1));

  useEffect(() => {
    const nextState = runInOrder(() => handleRequest(request, ports, i18n));
    void nextState.then(setState);
    return () => ignoreRejection(runInOrder(() => nextState.then(stopRuntime)));
  }, [i18n, ports, request, runInOrder]);

  const retryStart = useCallback(() => setRequest({ type: 'retry' }), []);
  const openRecovery = useCallback(
    (cause: RecoveryCause) => setRequest({ type: 'recover', cause }),
    [],
  );
  return { state, retryStart, openRecovery };
}
