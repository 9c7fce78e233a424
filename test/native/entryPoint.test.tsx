import { render, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppRegistry } from 'react-native';
import { installNativeModule } from './support/nativeModules';
import { permissions, presenter } from './support/nativeNotifications';
import './support/nativeSpeech';
import { nativeDatabaseFile } from './support/nativeSqlite';
import { splashScreen } from './support/nativeSystem';
import { pressButton } from './support/renderApp';

installNativeModule('ExpoCrypto', { randomUUID });
permissions.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
presenter.getPresentedNotificationsAsync.mockResolvedValue([]);
process.env.EXPO_PUBLIC_AI_ADDRESS = 'https://provider.invalid/v1';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [, getRootComponent] = registerComponent.mock.lastCall;
const RootComponent = getRootComponent();
const wasAutoHidePrevented = splashScreen.preventAutoHideAsync.mock.calls.length > 0;

beforeEach(() => nativeDatabaseFile.writeBytes(new Uint8Array()));

test('keeps the splash screen until the first screen is ready', async () => {
  render(<RootComponent />);
  expect(wasAutoHidePrevented).toBe(true);
  expect(splashScreen.hide).not.toHaveBeenCalled();
  await pressButton('Skip');
  await screen.findByRole('button', { name: 'Capture a thought' });
  expect(splashScreen.hide).toHaveBeenCalled();
});

test('saves a thought through the phone adapters', async () => {
  render(<RootComponent />);
  await pressButton('Skip');
  await pressButton('Capture a thought');
  await userEvent.paste(await screen.findByLabelText('Thought'), 'the spare key is in the shed');
  await pressButton('Save');
  expect(await screen.findByText('AI unavailable')).toBeOnTheScreen();
});

test('pre-fills the provider address from the environment of the build', async () => {
  render(<RootComponent />);
  await pressButton('Skip');
  await pressButton('Settings');
  await pressButton(/^AI/);
  expect(await screen.findByDisplayValue('https://provider.invalid/v1')).toBeOnTheScreen();
});
