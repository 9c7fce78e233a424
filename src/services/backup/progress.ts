import { BackupError } from '../../types/backup';
import type { ProgressOptions } from '../../types/backup';
import { yieldToEventLoop } from '../../utils/async';

/** Reports progress, lets the screen draw it, and throws if the user has cancelled. */
export async function reportProgress(options: ProgressOptions, fraction: number): Promise<void> {
  options.onProgress?.(Math.min(fraction, 1));
  await yieldToEventLoop();
  if (options.signal?.aborted) throw new BackupError('cancelled');
}
