import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as checkboxModule from '../../src/components/UI/RoundCheckbox';
import { buildItem } from '../support/builders';
import { completeFirstRun, prepareDevice, renderApp } from './support/renderApp';

const ITEM_TEXTS = ['Apples', 'Bread', 'Milk', 'Rice'];

// Each row renders one checkbox, which is not memoised.
const renderCheckbox = jest.spyOn(checkboxModule, 'RoundCheckbox');

function listRenderedRows() {
  return renderCheckbox.mock.calls.map(([props]) => props.accessibilityLabel);
}

function listBreadCheckboxes() {
  return screen.queryAllByRole('checkbox', { name: 'Bread' });
}

/** `listCount` is the number of the screen's lists that contain the items. */
async function tickBread(getPath: (memoryId: string) => string, listCount = 1) {
  let memoryId;
  const device = await prepareDevice(async (app) => {
    await completeFirstRun(app);
    const items = ITEM_TEXTS.map((text) => buildItem(text, { kind: 'buy' }));
    memoryId = (await app.addOrganisedMemory({ items })).memory.id;
  });
  renderApp(device, `homewren://${getPath(memoryId)}`);
  await waitFor(() => expect(listBreadCheckboxes().length).toBe(listCount));
  renderCheckbox.mockClear();
  await userEvent.press(listBreadCheckboxes()[0]);
}

test.each([
  ['a memory', (memoryId) => `memory/${memoryId}`],
  ['To buy', () => 'to-buy'],
])('a tick in %s renders only its own row again', async (_name, getPath) => {
  await tickBread(getPath);

  await screen.findByRole('checkbox', { name: 'Bread', checked: true });

  expect(listRenderedRows()).toEqual(['Bread']);
});

test.each([
  ['Tasks', () => 'tasks', 1],
  ['the briefing', () => 'briefing', 2],
])('a tick in %s removes its row and renders no other', async (_name, getPath, listCount) => {
  await tickBread(getPath, listCount);

  await waitFor(() => expect(listBreadCheckboxes().length).toBe(0));

  expect(listRenderedRows().filter((text) => text !== 'Bread')).toEqual([]);
});
