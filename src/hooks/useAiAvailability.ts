import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getAiAvailability } from '../rules/organising/availability';
import type { AiAvailability } from '../types/ai';
import { useServices } from './useServices';
import { useSettings } from './useSettings';
import { STORED_DATA_KEY, useStoredData } from './useStoredData';

const IS_ONLINE_KEY = 'isOnline';

/** Follows the settings and the network as they change. */
export function useAiAvailability(): AiAvailability {
  const { network } = useServices();
  const queryClient = useQueryClient();
  const { data: isOnline = true } = useStoredData([IS_ONLINE_KEY], () => network.isOnline());

  useEffect(
    () =>
      network.subscribe((value) =>
        queryClient.setQueryData([STORED_DATA_KEY, IS_ONLINE_KEY], value),
      ),
    [network, queryClient],
  );

  return getAiAvailability(useSettings(), isOnline);
}
