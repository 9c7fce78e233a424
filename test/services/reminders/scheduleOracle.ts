// Predicts the pending notifications by brute force. It shares no code with src, and uses neither
// rrule nor Luxon.
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WINDOW_SIZE = 60;
// More than the window plus all the answers that one sequence can give.
const FUTURE_SLOT_COUNT = 110;

export interface Schedule {
  kind: 'once' | 'hourly' | 'daily' | 'weekly' | 'monthly' | 'lastFriday' | 'afterDone';
  interval: number;
  count: number | null;
  /** 0 is Sunday. */
  weekdays: number[];
  times: string[];
}

interface ModelReminder extends Schedule {
  label: string;
  startMs: number;
  startLocal: string;
  advanceNotices: string[];
  /** By occurrence key: null once it is answered, or its new time. */
  changes: Map<string, number | null>;
}

const offsetFormats = new Map<string, Intl.DateTimeFormat>();
const offsetCache = new Map<string, number>();

function getOffsetMs(ms: number, timeZone: string): number {
  const cacheKey = timeZone + Math.floor(ms / (30 * MINUTE_MS));
  if (!offsetCache.has(cacheKey)) {
    if (!offsetFormats.has(timeZone)) {
      offsetFormats.set(
        timeZone,
        new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
      );
    }
    const offset = offsetFormats.get(timeZone).format(ms).split('GMT')[1] || 'Z';
    offsetCache.set(cacheKey, -Date.parse(`1970-01-01T00:00${offset}`));
  }
  return offsetCache.get(cacheKey);
}

export const formatInstant = (ms: number) => new Date(ms).toISOString();

export function formatLocal(ms: number, timeZone: string): string {
  return formatInstant(ms + getOffsetMs(ms, timeZone)).slice(0, 16);
}

/** A doubled time is its first instance, and a skipped one uses the offset before the change. */
function parseLocal(local: string, timeZone: string): number {
  const wallMs = Date.parse(`${local}Z`);
  const candidates = [-DAY_MS, DAY_MS].map(
    (shift) => wallMs - getOffsetMs(wallMs + shift, timeZone),
  );
  return candidates.find((ms) => ms + getOffsetMs(ms, timeZone) === wallMs) ?? candidates[0];
}

export function parseKey(key: string, timeZone: string): number {
  return key.endsWith('Z') ? Date.parse(key) : parseLocal(key, timeZone);
}

function isSelectedDay({ kind, interval, weekdays }: Schedule, first: Date, dayIndex: number) {
  const day = new Date(first.getTime() + dayIndex * DAY_MS);
  if (kind === 'daily') return dayIndex % interval === 0;
  if (kind === 'weekly') {
    const weekIndex = Math.floor((dayIndex + ((first.getUTCDay() + 6) % 7)) / 7);
    return weekIndex % interval === 0 && weekdays.includes(day.getUTCDay());
  }
  const monthLength = new Date(
    Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 1, 0),
  ).getUTCDate();
  if (kind === 'lastFriday') return day.getUTCDay() === 5 && day.getUTCDate() + 7 > monthLength;
  return day.getUTCDate() === Math.min(first.getUTCDate(), monthLength);
}

function* generateKeys(model: ModelReminder): Generator<string> {
  const { kind, interval, startMs, startLocal } = model;
  const first = new Date(startLocal.slice(0, 10));
  const times = model.times.length > 0 ? model.times : [startLocal.slice(11)];
  for (let index = 0; ; index += 1) {
    if (kind === 'once' || kind === 'hourly') {
      yield formatInstant(startMs + index * interval * HOUR_MS);
    } else if (isSelectedDay(model, first, index)) {
      const date = formatInstant(first.getTime() + index * DAY_MS).slice(0, 10);
      yield* times.map((time) => `${date}T${time}`).filter((key) => key >= startLocal);
    }
  }
}

const keyCaches = new WeakMap<object, { keys: string[]; generator: Generator<string> }>();

/** A new schedule has a new `changes` map, which therefore identifies its cached keys. */
function getKey(model: ModelReminder, index: number): string {
  if (!keyCaches.has(model.changes)) {
    keyCaches.set(model.changes, { keys: [], generator: generateKeys(model) });
  }
  const { keys, generator } = keyCaches.get(model.changes);
  return (keys[index] ??= generator.next().value);
}

/** Returns the unanswered occurrences that are missed and that are upcoming, soonest first. */
export function listOpenOccurrences(model: ModelReminder, nowMs: number, timeZone: string) {
  const slotCount = ['once', 'afterDone'].includes(model.kind) ? 1 : (model.count ?? Infinity);
  const open: { key: string; ms: number }[] = [];
  let latestPastMs = -Infinity;
  let futureCount = 0;
  for (let index = 0; index < slotCount && futureCount < FUTURE_SLOT_COUNT; index += 1) {
    const key = getKey(model, index);
    const ms = parseKey(key, timeZone);
    if (ms <= nowMs) latestPastMs = Math.max(latestPastMs, ms);
    else futureCount += 1;
    if (!model.changes.has(key)) open.push({ key, ms });
  }
  for (const [key, ms] of model.changes) if (ms !== null) open.push({ key, ms });
  open.sort((first, second) => first.ms - second.ms);
  return {
    latestPastMs,
    missed: open.filter(({ ms }) => ms >= latestPastMs && ms <= nowMs),
    upcoming: open.filter(({ ms }) => ms > nowMs),
  };
}

function listAlerts(model: ModelReminder, nowMs: number, timeZone: string) {
  const { upcoming } = listOpenOccurrences(model, nowMs, timeZone);
  const noticeTimes = upcoming
    .map(({ key, ms }) => Math.min(ms, parseKey(key, timeZone)))
    .flatMap((ms) =>
      model.advanceNotices.map((notice) => {
        if (notice === 'hourBefore') return ms - HOUR_MS;
        const previousDayMs = Date.parse(formatLocal(ms, timeZone).slice(0, 10)) - DAY_MS;
        return parseLocal(`${formatInstant(previousDayMs).slice(0, 10)}T19:00`, timeZone);
      }),
    )
    .filter((ms) => ms > nowMs);
  return [
    ...upcoming.map(({ ms }) => ({ ms, type: 'reminder', label: model.label })),
    ...[...new Set(noticeTimes)].map((ms) => ({ ms, type: 'memory', label: model.label })),
  ];
}

/** `allowed` is longer than `fireTimes` where several alerts share the window's last instant. */
export function predictWindow(models: ModelReminder[], nowMs: number, timeZone: string) {
  const alerts = models
    .flatMap((model) => listAlerts(model, nowMs, timeZone))
    .sort((first, second) => first.ms - second.ms);
  const lastMs = alerts[WINDOW_SIZE - 1]?.ms ?? Infinity;
  return {
    fireTimes: alerts.slice(0, WINDOW_SIZE).map(({ ms }) => formatInstant(ms)),
    allowed: alerts
      .filter(({ ms }) => ms <= lastMs)
      .map(({ ms, type, label }) => `${formatInstant(ms)} ${type} ${label}`),
    hasRefillNotice: alerts.length > WINDOW_SIZE,
  };
}
