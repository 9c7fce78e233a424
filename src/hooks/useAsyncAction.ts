import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../utils/describeError';

/** Tracks an action whose error is displayed in place. Calls made while it runs are ignored. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Two taps can arrive before React renders the disabled button.
  const isRunningRef = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(...parameters);
    } catch (error) {
      setErrorMessage(describeError(error, t));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run, isRunning, errorMessage };
}
