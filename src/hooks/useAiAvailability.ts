import { getAiAvailability } from '../rules/organising/availability';
import type { AiAvailability } from '../types/ai';
import { useSettings } from './useSettings';
import { useStoredData } from './useStoredData';

export function useAiAvailability(): AiAvailability {
  const { data: isOnline = true } = useStoredData(['isOnline'], ({ network }) =>
    network.isOnline(),
  );
  return getAiAvailability(useSettings(), isOnline);
}
