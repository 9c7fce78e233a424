import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { TestDevice } from '../support/testDevice';
import { pressButton, prepareDevice, renderApp, saveTestProvider } from './support/renderApp';

const THOUGHT = 'dentist Tuesday 3pm, buy milk';
const NEXT_TUESDAY_AT_THREE = '2027-01-12T15:00:00.000Z';

async function openHome() {
  const device = await prepareDevice(saveTestProvider);
  renderApp(device);
  await pressButton('Skip');
  return device;
}

async function saveTypedThought() {
  await pressButton('Capture a thought');
  await userEvent.paste(await screen.findByLabelText('Thought'), THOUGHT);
  await pressButton('Save');
}

function waitForReminderRequest({ notificationDriver }: TestDevice) {
  return waitFor(async () => {
    const requests = await notificationDriver.listScheduled();
    const request = requests.find(({ payload }) => payload.type === 'reminder');
    expect(request).toBeDefined();
    return request;
  });
}

test('a typed thought is organised and its reminder is scheduled', async () => {
  const device = await openHome();
  await saveTypedThought();

  expect(await screen.findByText('0/1')).toBeOnTheScreen();
  const { trigger } = await waitForReminderRequest(device);
  expect(trigger).toEqual({ type: 'date', fireAt: NEXT_TUESDAY_AT_THREE });
});

test('a spoken thought is saved in two taps', async () => {
  const { speechRecogniser } = await openHome();
  await pressButton('Speak a thought');
  await screen.findByText('Listening…');
  act(() => speechRecogniser.emitEvent({ type: 'result', transcript: THOUGHT, isFinal: false }));
  await pressButton('Save');

  expect(await screen.findByText('0/1')).toBeOnTheScreen();
});

test('pull to refresh runs a pending job when no network event arrived', async () => {
  const { network } = await openHome();
  const isOnline = jest.spyOn(network, 'isOnline').mockResolvedValue(false);
  await saveTypedThought();
  const cardText = await screen.findByText('Suggested on this phone');
  isOnline.mockResolvedValue(true);

  fireEvent(cardText, 'refresh');

  expect(await screen.findByText('0/1')).toBeOnTheScreen();
});

test('tapping a notification opens its memory', async () => {
  const device = await openHome();
  await saveTypedThought();
  const request = await waitForReminderRequest(device);

  act(() => device.notificationDriver.sendResponse({ action: 'open', request }));

  expect(await screen.findByRole('checkbox', { name: /milk/i })).toBeOnTheScreen();
});

test('tapping a notification opens its memory from a cold start', async () => {
  const device = await openHome();
  await saveTypedThought();
  const request = await waitForReminderRequest(device);
  await screen.unmountAsync();

  device.notificationDriver.sendResponse({ action: 'open', request });
  renderApp(device);

  expect(await screen.findByRole('checkbox', { name: /milk/i })).toBeOnTheScreen();
});
