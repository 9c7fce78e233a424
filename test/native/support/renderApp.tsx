import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { TEST_PROVIDER } from '../../../dev/testProvider';
import { App } from '../../../src/App';
import { createAiConnector } from '../../../src/services/ai/connector';
import { createAiProviderStandIn } from '../../standIns/aiProvider';
import { startTestApp } from '../../support/testApp';
import type { TestApp } from '../../support/testApp';
import { createTestDevice } from '../../support/testDevice';
import type { TestDevice } from '../../support/testDevice';

/**
 * Returns a device on which `prepare` has run and the app is closed. The AI stand-in is called in
 * process, because `fetch` is a native module under these presets.
 */
export async function prepareDevice(prepare: (app: TestApp) => Promise<unknown>) {
  const device = createTestDevice();
  const { fetch } = createAiProviderStandIn();
  device.aiConnector = createAiConnector({ fetch, clock: device.clock });
  const app = await startTestApp(device);
  await prepare(app);
  await app.kill();
  return device;
}

export function completeFirstRun(app: TestApp) {
  return app.services.settings.updateSettings({ isFirstRunComplete: true });
}

export function saveTestProvider(app: TestApp) {
  return app.services.provider.saveProvider({ ...TEST_PROVIDER, sendsWaitingNotes: true });
}

/** Starts the app cold, from the launcher or from the link `initialUrl`. */
export function renderApp(device: TestDevice, initialUrl: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  render(<App ports={device} />);
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
