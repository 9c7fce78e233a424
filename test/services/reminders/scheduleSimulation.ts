// Applies each step of a sequence both to the real app and to the oracle's model.
import { yieldToEventLoop } from '../../../src/utils/async';
import { buildItem } from '../../support/builders';
import { startTestApp } from '../../support/testApp';
import { createTestDevice } from '../../support/testDevice';
import {
  formatInstant,
  formatLocal,
  listOpenOccurrences,
  parseKey,
  predictWindow,
} from './scheduleOracle';
import type { Schedule } from './scheduleOracle';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const SNOOZE_MS = 10 * MINUTE_MS;
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

function buildRepeat({ kind, interval, count, weekdays, times }: Schedule) {
  if (kind === 'once') return null;
  const rule = {
    hourly: `FREQ=HOURLY;INTERVAL=${interval}`,
    daily: `FREQ=DAILY;INTERVAL=${interval}`,
    weekly: `FREQ=WEEKLY;INTERVAL=${interval};BYDAY=${weekdays.map((day) => WEEKDAY_CODES[day])}`,
    monthly: 'FREQ=MONTHLY',
    lastFriday: 'FREQ=MONTHLY;BYDAY=-1FR',
    afterDone: `FREQ=DAILY;INTERVAL=${interval}`,
  }[kind];
  return {
    rule: count ? `${rule};COUNT=${count}` : rule,
    timesOfDay: times,
    fromCompletion: kind === 'afterDone',
  };
}

/** Returns a setter for how many more schedule and cancel calls take effect before a kill. */
function limitDriverCalls({ notificationDriver }) {
  let remainingCallCount = Infinity;
  for (const name of ['schedule', 'cancel']) {
    const callDriver = notificationDriver[name];
    notificationDriver[name] = async (parameter) => {
      remainingCallCount -= 1;
      if (remainingCallCount < 0) throw new Error('The process was killed');
      await callDriver(parameter);
    };
  }
  return (callCount: number) => (remainingCallCount = callCount);
}

export async function startSimulation(now: string, timeZone: string) {
  const device = createTestDevice({ now, timeZone });
  const { clock, lifecycle, notificationDriver } = device;
  const setCallLimit = limitDriverCalls(device);
  const app = await startTestApp(device);
  await app.services.settings.updateSettings({ isFirstRunComplete: true });
  let models = [];
  let labelCount = 0;

  const getNowMs = () => Date.parse(clock.getCurrentTime().now);
  const getZone = () => clock.getCurrentTime().timeZone;
  const getDate = (ms: number) => formatLocal(ms, getZone()).slice(0, 10);
  const listOpen = (model) => listOpenOccurrences(model, getNowMs(), getZone());

  function assignSchedule(model, { schedule, startInMinutes, advanceNotices }) {
    const startMs = getNowMs() + startInMinutes * MINUTE_MS;
    const startLocal = formatLocal(startMs, getZone());
    const label = `Chore ${(labelCount += 1)}`;
    Object.assign(model, schedule, {
      label,
      startMs,
      startLocal,
      advanceNotices,
      changes: new Map(),
      skips: new Map(),
    });
    if (schedule.kind !== 'afterDone') {
      for (const { key } of listOpen(model).missed) skipInModel(model, key);
    }
    return {
      label,
      fireAt: formatInstant(startMs),
      repeat: buildRepeat(schedule),
      itemId: model.itemId,
      advanceNotices,
    };
  }

  /** `skips` maps a key to its snoozed time, or to undefined if it has its regular time. */
  function skipInModel(model, key: string) {
    if (model.kind !== 'once') model.skips.set(key, model.changes.get(key));
    model.changes.set(key, null);
  }

  function chooseTickedOccurrence(model) {
    const { latestPastMs, missed, upcoming } = listOpen(model);
    const nowMs = getNowMs();
    const next = upcoming.slice(0, 1);
    const earliestMs = Number.isFinite(latestPastMs) ? latestPastMs : nowMs;
    const skipped = [...model.skips]
      .map(([key, ms]) => ({ key, ms: ms ?? parseKey(key, getZone()) }))
      .filter(({ ms }) => ms >= earliestMs && ms <= (next[0]?.ms ?? Infinity))
      .sort((first, second) => first.ms - second.ms);
    const imminent = next.filter(
      ({ ms }) => getDate(ms) === getDate(nowMs) || ms - nowMs <= HOUR_MS,
    );
    const candidates = missed.length > 0 ? [missed.at(-1), ...imminent] : [...skipped, ...next];
    const getDistance = ({ ms }) => Math.abs(ms - nowMs);
    return candidates.sort((first, second) => getDistance(first) - getDistance(second))[0];
  }

  function completeInModel(model, key: string) {
    model.skips.delete(key);
    if (model.kind !== 'afterDone') return model.changes.set(key, null);
    const nextDate = formatInstant(Date.parse(getDate(getNowMs())) + model.interval * DAY_MS).slice(
      0,
      10,
    );
    Object.assign(model, { startLocal: nextDate + model.startLocal.slice(10), changes: new Map() });
  }

  function chooseOccurrence(model) {
    const { missed, upcoming } = listOpen(model);
    const occurrence = missed.at(-1) ?? upcoming[0];
    return occurrence && { reminder: model, occurrence };
  }

  const actions = {
    async save(_, step) {
      const { memory, items } = await app.addOrganisedMemory({
        category: 'home',
        items: [buildItem('Chore')],
      });
      const model = { id: '', memoryId: memory.id, itemId: items[0].id };
      await app.services.reminders.addReminder(memory.id, assignSchedule(model, step));
      model.id = (await app.getRecord(memory.id)).reminders[0].id;
      models.push(model);
    },
    // Turns a one-off reminder into a repeat or the reverse, which carries no answers over.
    async edit(model, step) {
      if (model.kind === 'once' && step.schedule.kind === 'once') return;
      const schedule = model.kind === 'once' ? step.schedule : { ...step.schedule, kind: 'once' };
      await app.services.reminders.updateReminder(
        model,
        assignSchedule(model, { ...step, schedule }),
      );
    },
    async tick(model) {
      const [item] = (await app.getRecord(model.memoryId)).items;
      if (item.done) return;
      await app.services.items.setItemDone(item, true);
      const ticked = chooseTickedOccurrence(model);
      if (ticked) completeInModel(model, ticked.key);
      const stillMissed = listOpen(model).missed.at(-1);
      if (stillMissed) skipInModel(model, stillMissed.key);
    },
    async done(model) {
      const listed = chooseOccurrence(model);
      if (!listed) return;
      await app.services.reminders.completeOccurrence(listed);
      completeInModel(model, listed.occurrence.key);
    },
    async snooze(model) {
      const listed = chooseOccurrence(model);
      if (!listed) return;
      await app.services.reminders.snoozeOccurrence(listed);
      const { key, ms } = listed.occurrence;
      model.changes.set(key, Math.max(ms, getNowMs()) + SNOOZE_MS);
    },
    async removeReminder(model) {
      await app.services.reminders.deleteReminder(model);
      models = models.filter((other) => other !== model);
    },
    async deleteMemory(model) {
      // A kill during the cancellation leaves the memory stored.
      const wasDeleted = await app.services.memories.deleteMemory(model.memoryId).catch(() => null);
      if (wasDeleted) models = models.filter((other) => other !== model);
    },
    async jumpClock(_, { jumpMinutes }) {
      clock.advanceBy(jumpMinutes * MINUTE_MS);
      notificationDriver.deliverDueRequests();
    },
    async jumpZone(_, step) {
      clock.setTimeZone(step.timeZone);
      lifecycle.enterForeground();
    },
  };

  async function applyStep(step) {
    const { action, kill } = step;
    const model = models[step.modelIndex % models.length];
    if (kill) setCallLimit(kill.afterCallCount);
    await actions[model || action.startsWith('jump') ? action : 'save'](model, step);
    await app.services.notifications.reconcileSchedule();
    if (!kill) return;
    await app.kill();
    if (kill.isForceStop) notificationDriver.simulateForceStop();
    await actions.jumpClock(null, kill);
    setCallLimit(Infinity);
    await app.restart();
    await app.services.notifications.reconcileSchedule();
  }

  async function stop() {
    await app.kill();
    // A sequence runs only microtasks, so work that waits on a timer would accumulate until the end.
    await yieldToEventLoop();
  }

  return {
    applyStep,
    stop,
    listArmedEntries: notificationDriver.listArmedEntries,
    predictWindow: () => predictWindow(models, getNowMs(), getZone()),
  };
}
