import { screen } from '@testing-library/react-native';
import { buildItem, buildProposedReminder } from '../support/builders';
import { createTestDevice } from '../support/testDevice';
import { completeFirstRun, pressButton, prepareDevice, renderApp } from './support/renderApp';
import { listWebOnlyMarkup } from './support/webOnlyMarkup';

/** Opens the link `path` on a device with one memory, whose id replaces `:id`. */
async function openLink(path: string) {
  let memoryId = '';
  const device = await prepareDevice(async (app) => {
    await completeFirstRun(app);
    const { memory } = await app.addOrganisedMemory({
      title: 'Dentist for Maya',
      priority: 'high',
      isEvent: true,
      items: [buildItem('Find the referral'), buildItem('Toothpaste', { kind: 'buy' })],
      reminders: [buildProposedReminder('Leave for the dentist', '2027-01-07T15:00')],
    });
    memoryId = memory.id;
  });
  renderApp(device, `homewren://${path.replace(':id', memoryId)}`);
}

async function expectNativeScreen(expectedText: string | RegExp) {
  await screen.findAllByText(expectedText);
  expect(listWebOnlyMarkup()).toEqual([]);
}

test.each([
  ['', 'Dentist for Maya'],
  ['capture', 'Tap to speak'],
  ['memory/:id', 'Leave for the dentist'],
  ['tasks', 'Find the referral'],
  ['ask', 'Ask'],
  ['briefing', 'Toothpaste'],
  ['to-buy', 'Toothpaste'],
  ['calendar', 'Leave for the dentist'],
  ['settings', 'Appearance'],
  ['settings/ai', 'Use AI'],
  ['settings/about', 'What leaves your phone'],
])('homewren://%s shows "%s"', async (path, expectedText) => {
  await openLink(path);
  await expectNativeScreen(new RegExp(expectedText));
});

test('each slide of the first run renders', async () => {
  renderApp(createTestDevice());
  await expectNativeScreen('Restore from a file');
  await pressButton('Next');
  await expectNativeScreen('Next');
  await pressButton('Next');
  await expectNativeScreen('Sort on this phone');
});

test('a dialog and its date picker render', async () => {
  await openLink('memory/:id');
  await pressButton('Add an item');
  await pressButton(/^Due date/);
  await expectNativeScreen('OK');
});

test('a damaged database renders the recovery screen', async () => {
  renderApp(createTestDevice({ databaseBytes: new Uint8Array(4096).fill(7) }));
  await expectNativeScreen('Start afresh');
});

test('text shared from another app opens Capture from a cold start', async () => {
  const device = await prepareDevice(completeFirstRun);
  device.shareSheet.state.incomingText = 'Parents’ evening is on Friday';
  // expo-sharing starts the app with this link on both platforms.
  renderApp(device, 'homewren://expo-sharing');
  expect(await screen.findByDisplayValue('Parents’ evening is on Friday')).toBeOnTheScreen();
});
