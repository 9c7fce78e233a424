import type { Clock } from '../../src/services/ports/system';
import type { CurrentTime, Instant } from '../../src/types/time';

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** A clock that moves only when a test moves it. */
export function createClockStandIn(initialTime: CurrentTime) {
  let nowMs = Date.parse(initialTime.now);
  let { timeZone } = initialTime;
  const timers = new Set<Timer>();

  function advanceBy(milliseconds: number) {
    nowMs += milliseconds;
    const dueTimers = [...timers].filter((timer) => timer.dueAtMs <= nowMs);
    for (const timer of dueTimers.sort((first, second) => first.dueAtMs - second.dueAtMs)) {
      if (timers.delete(timer)) timer.callback();
    }
  }

  const clock: Clock = {
    getCurrentTime: () => ({ now: new Date(nowMs).toISOString(), timeZone }),
    startTimer(callback, delayMs) {
      const timer = { dueAtMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };

  return {
    ...clock,
    advanceBy,
    advanceTo: (instant: Instant) => advanceBy(Date.parse(instant) - nowMs),
    setTimeZone(nextTimeZone: string) {
      timeZone = nextTimeZone;
    },
  };
}
