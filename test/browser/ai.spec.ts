import { AxeBuilder } from '@axe-core/playwright';
import { maskKey } from '../../src/rules/organising/providerInput';
import { DENTIST_NOTE } from '../standIns/aiProviderReplies';
import { WRONG_KEY } from '../support/aiServer';
import { buildItem, buildNote } from '../support/builders';
import {
  captureThought,
  getButton,
  getCard,
  getField,
  getVisibleText,
  goBack,
  openHome,
  openMemory,
} from './support/actions';
import { expect } from './support/fixtures';
import { setOffline } from './support/preview';
import { connectProvider, fillProviderForm, getKeyField, test } from './support/provider';

test.beforeEach(({ page }) => openHome(page));

test('Test marks a typed key invalid before it is saved', async ({ page, aiServer }) => {
  await captureThought(page, 'ideas for the garden');
  await page.goto('/settings/ai');
  await fillProviderForm(page, { ...aiServer.connection, key: WRONG_KEY });

  await getButton(page, 'Test').click();

  await expect(getVisibleText(page, 'Key invalid')).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
  await goBack(page);
  await expect(getCard(page, 'ideas for the garden')).toBeVisible();
});

test('replacing a key that was refused resumes the queue', async ({ page, aiServer }) => {
  await connectProvider(page, { connection: { ...aiServer.connection, key: WRONG_KEY } });
  await captureThought(page, DENTIST_NOTE);
  await getButton(page, 'Open AI settings').click();
  await expect(getVisibleText(page, 'Key invalid')).toBeVisible();

  await getKeyField(page).fill(aiServer.connection.key);
  await expect(page.getByRole('switch', { name: 'Also send 1 waiting note' })).toBeChecked();
  await getButton(page, 'Save key').click();

  await expect(getVisibleText(page, 'Key valid')).toBeVisible();
  await expect(getKeyField(page)).toHaveAttribute('placeholder', maskKey(aiServer.connection.key));
  await goBack(page);
  await expect(getCard(page, 'Dentist appointment')).toBeVisible();
});

test('promise 11: a saved key is masked and absent from the page', async ({ page, aiServer }) => {
  const { key } = aiServer.connection;
  await page.goto('/settings/ai');
  await fillProviderForm(page, aiServer.connection);

  await getButton(page, 'Save key').click();

  await expect(getKeyField(page)).toHaveAttribute('placeholder', `••••••••${key.slice(-4)}`);
  await expect(getKeyField(page)).toHaveValue('');
  expect(page.url() + (await page.content())).not.toContain(key);
});

test('leaving the AI page asks before an unsaved key is lost', async ({ page, aiServer }) => {
  await page.goto('/settings/ai');
  await fillProviderForm(page, aiServer.connection);

  await goBack(page);
  await getButton(page, 'Discard key').click();

  await expect(getButton(page, 'Capture a thought')).toBeVisible();
});

test('a model can be chosen from the list of the provider', async ({ page, aiServer }) => {
  await page.goto('/settings/ai');
  await fillProviderForm(page, { ...aiServer.connection, model: '' });

  await getButton(page, 'Choose from the provider’s list').click();
  await page.getByRole('radio', { name: 'stand-in-large' }).click();

  await expect(getField(page, 'Model')).toHaveValue('stand-in-large');
});

test('Home shows one message while a 429 holds the queue', async ({ page, aiServer }) => {
  await captureThought(page, 'first note');
  await captureThought(page, 'second note');
  aiServer.setBehaviour('429');

  await connectProvider(page, aiServer);

  await expect(getVisibleText(page, /Your provider asked for a break/)).toHaveCount(1);
  expect(aiServer.requests).toHaveLength(1);
});

test('a waiting card follows the network without a reload', async ({ page, aiServer }) => {
  aiServer.setBehaviour('429');
  await connectProvider(page, aiServer);
  await captureThought(page, 'first note');
  await expect(getVisibleText(page, /Your provider asked for a break/)).toBeVisible();

  await setOffline(page, true);

  await expect(getCard(page, 'first note')).toContainText('AI unavailable');
});

test('a failed memory names the cause and can be retried', async ({ page, aiServer }) => {
  await connectProvider(page, aiServer);
  aiServer.setBehaviour('prose');
  await captureThought(page, DENTIST_NOTE);
  await openMemory(page, DENTIST_NOTE);
  await expect(getVisibleText(page, /The model’s answer couldn’t be read/)).toBeVisible();
  aiServer.setBehaviour('success');

  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, 'Dentist appointment')).toBeVisible();
});

test('Reprocess asks before it replaces an edit', async ({ page, aiServer }) => {
  await connectProvider(page, aiServer);
  await captureThought(page, DENTIST_NOTE);
  await openMemory(page, 'Dentist appointment');
  await getVisibleText(page, 'Dentist appointment').click();
  await getField(page, 'Title').fill('My title');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'My title')).toBeVisible();

  await getButton(page, 'Reprocess with AI').click();
  await getButton(page.getByRole('dialog'), 'Reprocess').click();

  await expect(getVisibleText(page, 'Dentist appointment')).toBeVisible();
  expect(aiServer.listOrganiseRequests()).toHaveLength(2);
});

test('a memory that is kept from the AI has no Reprocess', async ({ page, aiServer }) => {
  await connectProvider(page, aiServer);
  await captureThought(page, DENTIST_NOTE);
  await openMemory(page, 'Dentist appointment');
  await expect(getButton(page, 'Reprocess with AI')).toBeVisible();

  await page.getByRole('switch', { name: 'Keep from AI' }).click();

  await expect(getButton(page, 'Reprocess with AI')).toBeHidden();
});

test('promise 14: markup in a reply is shown as text and loads nothing', async ({
  page,
  aiServer,
}) => {
  const markup = `<img src="${aiServer.address}/a.png"> ![b](${aiServer.address}/b.png)`;
  aiServer.setReply('a note', buildNote({ summary: markup, items: [buildItem(markup)] }));
  await connectProvider(page, aiServer);

  await captureThought(page, 'a note');
  await openMemory(page, markup);

  await expect(getVisibleText(page, markup)).toHaveCount(2);
  expect(aiServer.requests).toHaveLength(1);
});
