import { TEST_PROVIDER } from '../../dev/testProvider';
import { DENTIST_NOTE } from '../support/backupHousehold';
import { executeOnBytes } from '../support/databaseBytes';
import { startTestApp } from '../support/testApp';
import { copyDevice, createOfflineDevice, readStateAfterRestart } from './deviceState';
import { createKillableDevice } from './killableDevice';
import { SCENARIOS } from './scenarios';

// Each test starts the app twice for each kill point.
jest.setTimeout(240_000);

const READ_CALL_PATTERN = /^(execute select|list)/;
const HEALTHY_STATE = { integrity: [['ok']], orphanedNotifications: [] };

function listKillPoints(callNames) {
  return callNames.flatMap((callName, callIndex) => {
    // A read has no effect, so a kill after it equals a kill before it.
    const timings = READ_CALL_PATTERN.test(callName) ? ['before'] : ['before', 'after'];
    return timings.map((timing) => ({ callName, callIndex, timing }));
  });
}

async function prepareScenario(scenario) {
  const app = await startTestApp(createOfflineDevice());
  await app.services.settings.updateSettings({ isFirstRunComplete: true });
  await app.services.provider.saveProvider({ ...TEST_PROVIDER, sendsWaitingNotes: true });
  const { memory } = await app.addOrganisedMemory(DENTIST_NOTE);
  const steps = await scenario.prepareSteps(app, memory.id);
  await app.services.notifications.reconcileSchedule();
  await app.kill();
  return { initialDevice: app.device, steps };
}

/** Runs `steps` on a copy of `initialDevice` until they end or `killPoint` is reached. */
async function runSteps(initialDevice, steps, killPoint = null) {
  const device = copyDevice(initialDevice);
  const { ports, callNames, killed, isKilled, startCounting } = createKillableDevice(
    device,
    killPoint,
  );
  const app = await startTestApp(ports);
  await app.services.notifications.reconcileSchedule();
  let acknowledgedCount = 0;

  async function runAllSteps() {
    startCounting();
    for (const runStep of steps) {
      await runStep(app);
      acknowledgedCount += 1;
      if (isKilled()) return;
    }
    await app.services.notifications.reconcileSchedule();
    await app.kill();
  }

  await Promise.race([runAllSteps(), killed]);
  return { acknowledgedCount, callNames, state: await readStateAfterRestart(device) };
}

test.each(SCENARIOS)(
  'promise 8: a kill at any call while $name leaves each step whole or not begun',
  async (scenario) => {
    const { initialDevice, steps } = await prepareScenario(scenario);
    const statesByStepCount = [];
    for (let stepCount = 0; stepCount <= steps.length; stepCount += 1) {
      statesByStepCount.push((await runSteps(initialDevice, steps.slice(0, stepCount))).state);
    }
    const { callNames, state: finalState } = await runSteps(initialDevice, steps);
    expect(finalState).toMatchObject({ ...HEALTHY_STATE, ...scenario.expectedState });
    expect(callNames).toContain('execute COMMIT');

    for (const killPoint of listKillPoints(callNames)) {
      const { acknowledgedCount, state } = await runSteps(initialDevice, steps, killPoint);

      const allowedResults = statesByStepCount
        .slice(acknowledgedCount, acknowledgedCount + 2)
        .map((allowedState) => ({ killPoint, state: allowedState }));
      expect(allowedResults).toContainEqual({ killPoint, state });
    }
  },
);

async function runMigration(killPoint = null) {
  const device = createOfflineDevice();
  const { ports, callNames, killed, startCounting } = createKillableDevice(device, killPoint);
  startCounting();
  await Promise.race([startTestApp(ports).then((app) => app.kill()), killed]);
  const state = await readStateAfterRestart(device);
  const bytes = device.databaseFile.readBytes();
  const { rows: schema } = await executeOnBytes(bytes, 'SELECT sql FROM sqlite_master');
  return { callNames, result: { ...state, schema } };
}

test('a kill at any call while migrating gives the same database after a restart', async () => {
  const { callNames, result: expectedResult } = await runMigration();
  expect(expectedResult).toMatchObject(HEALTHY_STATE);
  expect(callNames).toContain('execute COMMIT');

  for (const killPoint of listKillPoints(callNames)) {
    const { result } = await runMigration(killPoint);

    expect({ killPoint, result }).toEqual({ killPoint, result: expectedResult });
  }
});
