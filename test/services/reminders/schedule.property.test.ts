import * as fc from 'fast-check';
import { startSimulation } from './scheduleSimulation';

const SEQUENCE_COUNT = Number(process.env.REMINDER_SEQUENCES ?? 25);
const SEED = Number(process.env.REMINDER_SEED ?? 20270107);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 2000;
const DAY_MINUTES = 24 * 60;

const timeZones = fc.constantFrom(
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'Australia/Sydney',
  'Australia/Lord_Howe',
  'Asia/Kolkata',
);
// Shortly before a month end or a clock change in one of the zones.
const startTimes = fc
  .constantFrom('01-29', '03-12', '03-26', '04-02', '09-03', '10-01', '10-29', '11-05')
  .map((day) => `2027-${day}T10:00:00.000Z`);
const jumps = fc.oneof(
  fc.integer({ min: -180, max: 600 }),
  fc.integer({ min: 0, max: 3 * DAY_MINUTES }),
  fc.integer({ min: 0, max: 40 * DAY_MINUTES }),
);

const schedules = fc
  .record({
    kind: fc.constantFrom(
      'once',
      'once',
      'hourly',
      'daily',
      'daily',
      'weekly',
      'monthly',
      'lastFriday',
      'afterDone',
    ),
    interval: fc.integer({ min: 1, max: 4 }),
    count: fc.option(fc.integer({ min: 1, max: 25 }), { freq: 3 }),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    times: fc.subarray(['00:20', '01:30', '02:15', '08:00', '14:00', '23:40'], { maxLength: 3 }),
  })
  .map((schedule) =>
    schedule.kind === 'afterDone' ? { ...schedule, count: null, times: [] } : schedule,
  );

const steps = fc.record({
  action: fc.constantFrom(
    'save',
    'save',
    'save',
    'edit',
    'tick',
    'done',
    'snooze',
    'snooze',
    'removeReminder',
    'deleteMemory',
    'jumpClock',
    'jumpClock',
    'jumpZone',
  ),
  modelIndex: fc.nat(20),
  schedule: schedules,
  startInMinutes: fc.integer({ min: -DAY_MINUTES, max: 3 * DAY_MINUTES }),
  advanceNotices: fc.oneof(fc.constant([]), fc.subarray(['hourBefore', 'eveningBefore'])),
  jumpMinutes: jumps,
  timeZone: timeZones,
  kill: fc.oneof(
    { weight: 7, arbitrary: fc.constant(null) },
    {
      weight: 1,
      arbitrary: fc.record({
        afterCallCount: fc.nat(8),
        isForceStop: fc.boolean(),
        jumpMinutes: jumps,
      }),
    },
  ),
});

function expectPredictedWindow(simulation) {
  const { fireTimes, allowed, hasRefillNotice } = simulation.predictWindow();
  const entries = simulation.listArmedEntries();
  const alerts = entries.filter(({ request }) => 'memoryId' in request.payload);
  const otherTypes = entries
    .filter((entry) => !alerts.includes(entry))
    .map(({ request }) => request.payload.type);
  const unexpectedAlerts = alerts
    .map(({ request, fireAt }) => `${fireAt} ${request.payload.type} ${request.title}`)
    .filter((alert) => !allowed.includes(alert));

  expect(unexpectedAlerts).toEqual([]);
  expect(alerts.map(({ fireAt }) => fireAt)).toEqual(fireTimes);
  expect(otherTypes.sort()).toEqual(hasRefillNotice ? ['briefing', 'notice'] : ['briefing']);
}

test(
  'promise 8: after any sequence of changes, kills and jumps, the right notifications are pending',
  async () => {
    const sequences = fc.array(steps, { minLength: 4, maxLength: 12 });
    const property = fc.asyncProperty(
      startTimes,
      timeZones,
      sequences,
      async (now, timeZone, sequence) => {
        const simulation = await startSimulation(now, timeZone);
        try {
          for (const step of sequence) {
            await simulation.applyStep(step);
            expectPredictedWindow(simulation);
          }
        } finally {
          await simulation.stop();
        }
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
  },
  TIMEOUT_MS,
);
