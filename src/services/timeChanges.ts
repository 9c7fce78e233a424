import { MINUTE_MS } from '../constants/durations';
import type { Unsubscribe } from '../utils/emitter';
import type { Ports } from './ports';

/** Calls `listener` at the start of each minute and whenever the app returns to the foreground. */
export function subscribeToTimeChanges(
  { clock, lifecycle }: Pick<Ports, 'clock' | 'lifecycle'>,
  listener: () => void,
): Unsubscribe {
  function startMinuteTimer(): Unsubscribe {
    const elapsedMs = Date.parse(clock.getCurrentTime().now) % MINUTE_MS;
    return clock.startTimer(() => {
      cancelTimer = startMinuteTimer();
      listener();
    }, MINUTE_MS - elapsedMs);
  }

  let cancelTimer = startMinuteTimer();
  const unsubscribeFromForeground = lifecycle.subscribeToForeground(listener);
  return () => {
    cancelTimer();
    unsubscribeFromForeground();
  };
}
