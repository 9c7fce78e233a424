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

async function tickBread(getPath: (memoryId: string) => string) {
  let memoryId;
  const device = await prepareDevice(async (app) => {
    await completeFirstRun(app);
    const items = ITEM_TEXTS.map((text) => buildItem(text, { kind: 'buy' }));
    memoryId = (await app.addOrganisedMemory({ items })).memory.id;
  });
  renderApp(device, `homewren://${getPath(memoryId)}`);
  const [checkbox] = await screen.findAllByRole('checkbox', { name: 'Bread' });
  renderCheckbox.mockClear();
  await userEvent.press(checkbox);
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
  ['Tasks', () => 'tasks'],
  ['the briefing', () => 'briefing'],
])('a tick in %s removes its row and renders no other', async (_name, getPath) => {
  await tickBread(getPath);

  await waitFor(() => expect(screen.queryAllByRole('checkbox', { name: 'Bread' }).length).toBe(0));

  expect(listRenderedRows().filter((text) => text !== 'Bread')).toEqual([]);
});
