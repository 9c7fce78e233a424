import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '../contexts/createRequiredContext';
import type { StorageErrorCode } from '../types/errors';
import { useServices } from './useServices';

export type RecoveryCause = StorageErrorCode | 'crash';

/** Holds the function that stops the runtime and replaces the app with the recovery screen. */
export const [RecoveryContext, useOpenRecovery] =
  createRequiredContext<(cause: RecoveryCause) => void>('RecoveryContext');

export function useIsDatabaseCorrupted(): boolean {
  const { database } = useServices();
  return useSyncExternalStore(database.subscribeToCorruption, database.isCorrupted);
}
