import { DAY_MS } from '../../constants/durations';
import type { Settings } from '../../types/settings';
import type { Instant } from '../../types/time';
import { addMilliseconds } from '../time/calendar';

/** Home suggests an export once this many memories are newer than the last one. */
export const EXPORT_PROMPT_MEMORY_COUNT = 25;
const PROMPT_INTERVAL_MS = 30 * DAY_MS;

/** An export or a dismissal suppresses the prompt for 30 days. */
export function isExportPromptSuppressed(settings: Settings, now: Instant): boolean {
  const cutoff = addMilliseconds(now, -PROMPT_INTERVAL_MS);
  return [settings.lastExportAt, settings.exportPromptDismissedAt].some(
    (instant) => instant !== null && instant > cutoff,
  );
}
