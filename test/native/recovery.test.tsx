import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { getLastSharedText } from '../support/backup';
import {
  areBytesEqual,
  buildDatabaseBytes,
  damagePage,
  damagePageWithText,
  executeOnBytes,
} from '../support/databaseBytes';
import { createTestDevice } from '../support/testDevice';

const WAIT_OPTIONS = { timeout: 30_000 };
const DAMAGED_TITLE = 'Homewren’s data file is damaged';

let intactBytes;
beforeAll(async () => {
  intactBytes = await buildDatabaseBytes(2);
});
afterEach(() => jest.restoreAllMocks());

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);
const findButton = (name) => screen.findByRole('button', { name }, WAIT_OPTIONS);
const pressButton = async (name) => fireEventAsync.press(await findButton(name));

function renderApp(databaseBytes, prepareDevice = (_device) => undefined) {
  const device = createTestDevice({ databaseBytes });
  prepareDevice(device);
  render(<App ports={device} />);
  return device;
}

test('a full disk at launch is explained, and Try again works once there is space', async () => {
  const device = renderApp(undefined, ({ databaseFile }) => databaseFile.setDiskFull(true));
  await findText('Your phone is out of storage');

  device.databaseFile.setDiskFull(false);
  await pressButton('Try again');

  expect(await findButton('Skip')).toBeOnTheScreen();
});

test('promise 13: a save on a full disk keeps the text on screen and says why', async () => {
  const device = renderApp(intactBytes);
  const text = 'x'.repeat(5000);
  await pressButton('Capture a thought');
  await fireEventAsync.changeText(await screen.findByLabelText('Thought', {}, WAIT_OPTIONS), text);
  device.databaseFile.setDiskFull(true);

  await pressButton('Save');

  expect(await findText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Thought')).toHaveDisplayValue(text);
});

test('a failed migration is explained', async () => {
  renderApp(undefined, ({ databaseFile }) =>
    databaseFile.setStatementInterceptor((sql) => {
      if (sql.startsWith('CREATE INDEX')) throw new Error('disk I/O error');
    }),
  );

  expect(await findText('The update couldn’t finish')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  renderApp((await executeOnBytes(intactBytes, 'PRAGMA user_version = 99')).bytes);

  expect(await findText('Homewren needs updating')).toBeOnTheScreen();
});

test('promise 13: a database that cannot be opened is neither reset nor shown as empty', async () => {
  const damagedBytes = damagePage(intactBytes, 0);
  const device = renderApp(damagedBytes);

  await pressButton('Try again');

  await findText('Homewren tried again, but the problem is still there.');
  expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
  expect(areBytesEqual(device.databaseFile.readBytes(), damagedBytes)).toBe(true);
});

test('damage that Home finds leads to an export of the readable memories', async () => {
  const device = renderApp(damagePageWithText(await buildDatabaseBytes(40), 'Note 39'));

  await pressButton('Recovery options');
  await pressButton('Export what can be read');

  await findText('The export is incomplete');
  const { memories } = JSON.parse(getLastSharedText(device));
  expect(memories[0].title).toBe('Note 0');
  expect(screen.getByText(String(memories.length))).toBeOnTheScreen();
  expect(screen.getByText('Memories left out')).toBeOnTheScreen();
});

test('cancelling Start afresh keeps the file', async () => {
  const damagedBytes = damagePage(intactBytes, 0);
  const device = renderApp(damagedBytes);

  await pressButton('Start afresh');
  await pressButton('Cancel');

  expect(areBytesEqual(device.databaseFile.readBytes(), damagedBytes)).toBe(true);
});

test('confirming Start afresh leads to the first run, which offers a restore', async () => {
  renderApp(damagePage(intactBytes, 0));

  await pressButton('Start afresh');
  await pressButton('Delete and start afresh');

  expect(await findButton('Restore from a file')).toBeOnTheScreen();
});

test('a failed read can be tried again', async () => {
  const device = renderApp(intactBytes, ({ databaseFile }) =>
    databaseFile.setStatementInterceptor((sql) => {
      if (sql.includes('from "memories" left join')) throw new Error('disk I/O error');
    }),
  );
  await findText(/This couldn’t be loaded/);

  device.databaseFile.setStatementInterceptor(null);
  await pressButton('Try again');

  expect(await findText('Note 1')).toBeOnTheScreen();
});

test('a crash outside any screen opens recovery, and Try again restarts the app', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  renderApp(intactBytes, ({ shareSheet }) => {
    jest.spyOn(shareSheet, 'takeIncomingText').mockImplementationOnce(() => {
      throw new Error('The native module failed');
    });
  });
  await findText('Homewren has stopped');

  await pressButton('Try again');

  expect(await findText('Note 1')).toBeOnTheScreen();
});
