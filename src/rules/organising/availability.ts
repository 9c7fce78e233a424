import type { AiAvailability } from '../../types/ai';
import type { Settings } from '../../types/settings';

export function getAiAvailability(settings: Settings, isOnline: boolean): AiAvailability {
  if (!settings.aiEnabled) return 'disabled';
  if (!settings.hasCustomKey) return 'notConfigured';
  if (settings.aiPauseReason) return 'paused';
  return isOnline ? 'ready' : 'offline';
}
