import { act, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { completeFirstRun, prepareDevice, pressButton, renderApp } from './support/renderApp';

function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(async () => {
  const device = await prepareDevice(async (app) => {
    await completeFirstRun(app);
    await app.addOrganisedMemory({ title: 'Passports' });
  });
  renderApp(device);
  await pressButton(/^Passports/);
  await pressButton('Add an item');
});

test('a button behind a dialog takes neither the screen reader’s nor the keyboard’s focus', () => {
  expect(screen.queryByLabelText('Back')).toBeNull();
  expect(screen.getByLabelText('Back', { includeHiddenElements: true })).toHaveProp(
    'focusable',
    false,
  );
});

test('the back button closes only the top dialog', async () => {
  await pressButton(/^Due date/);

  await pressHardwareBack();

  expect(screen.queryByText('Choose a date')).toBeNull();
  expect(screen.getByText('New item')).toBeOnTheScreen();
});

test('the back button asks before it discards typed text', async () => {
  await userEvent.type(screen.getByLabelText('Item'), 'Renew');

  await pressHardwareBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
