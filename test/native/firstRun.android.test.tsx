import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { createTestDevice } from '../support/testDevice';
import { pressButton, renderApp } from './support/renderApp';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);

function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('the back button returns to the previous slide', async () => {
  renderApp(createTestDevice());
  await pressButton('Next');
  await screen.findByLabelText('Step 2 of 3');

  await pressHardwareBack();

  expect(await screen.findByLabelText('Step 1 of 3')).toBeOnTheScreen();
  expect(exitApp).not.toHaveBeenCalled();
});

test('the back button leaves the app from the first slide', async () => {
  renderApp(createTestDevice());
  await screen.findByLabelText('Step 1 of 3');

  await pressHardwareBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
