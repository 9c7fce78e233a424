import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeBackupError } from '../rules/backup/describeBackupError';
import type { ProgressOptions } from '../types/backup';

export type BackupTask = ReturnType<typeof useBackupTask>;

/** Tracks a long operation that reports progress and can be cancelled. Unmounting cancels it. */
export function useBackupTask() {
  const { t } = useTranslation();
  const [percentage, setPercentage] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** A call made while an operation runs is ignored. */
  async function runOperation(operation: (options: ProgressOptions) => Promise<void>) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setErrorMessage(null);
    setPercentage(0);
    try {
      await operation({
        signal: controllerRef.current.signal,
        onProgress: (fraction) => setPercentage(Math.floor(fraction * 100)),
      });
    } catch (error) {
      setErrorMessage(describeBackupError(error, t));
    }
    controllerRef.current = null;
    setPercentage(null);
  }

  return {
    /** Null while no operation runs. */
    percentage,
    errorMessage,
    runOperation,
    cancelOperation: () => controllerRef.current?.abort(),
    dismissError: () => setErrorMessage(null),
  };
}
