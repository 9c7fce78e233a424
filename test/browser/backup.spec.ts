import { AxeBuilder } from '@axe-core/playwright';
import { readFile } from 'node:fs/promises';
import {
  captureThought,
  getButton,
  getCard,
  getVisibleText,
  goBack,
  openHome,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  getNotificationPermission,
  listScheduledNotifications,
  setDatabaseFault,
  setScreenCrash,
} from './support/preview';

const FIXTURE_PATH = 'test/fixtures/export-v1.json';
const EMPTY_HOME_TEXT = 'Nothing captured yet – tap the mic or type a thought.';

async function downloadExport(page, buttonName = 'Export all') {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

async function pickBackup(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Restore from a file').click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

async function listAccessibilityViolations(page) {
  return (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations;
}

test('a memory returns after Export all, Delete all data and Restore', async ({ page }) => {
  await openHome(page);
  await captureThought(page, 'The stopcock is under the sink');
  await getButton(page, 'Settings').click();
  const text = await downloadExport(page);

  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(getVisibleText(page, EMPTY_HOME_TEXT)).toBeVisible();
  await getButton(page, 'Settings').click();
  await pickBackup(page, text);
  await getButton(page, 'Restore').click();

  await expect(getVisibleText(page, '1 memory restored')).toBeVisible();
  await goBack(page);
  await expect(getCard(page, 'The stopcock is under the sink')).toBeVisible();
});

test('Settings shows when the last export was made', async ({ page }) => {
  await openHome(page);
  await getButton(page, 'Settings').click();
  await expect(getVisibleText(page, /^No export yet/)).toBeVisible();

  await downloadExport(page);

  await expect(getVisibleText(page, /^Last export: Thu 7 Jan, 10:0\d/)).toBeVisible();
});

test('a restore on the first run schedules the reminders that it previewed', async ({ page }) => {
  await page.goto('/');
  await pickBackup(page, await readFile(FIXTURE_PATH));
  await expect(getVisibleText(page.getByRole('dialog'), 'Turn the dough')).toBeVisible();
  await expect.poll(() => listAccessibilityViolations(page)).toEqual([]);

  await getButton(page, 'Restore').click();

  await expect.poll(() => getNotificationPermission(page)).toBe('granted');
  await expect
    .poll(() => listScheduledNotifications(page))
    .toContainEqual(expect.objectContaining({ title: 'Turn the dough' }));
});

test('a cut-off file gets a message that names the cause', async ({ page }) => {
  await page.goto('/');

  await pickBackup(page, (await readFile(FIXTURE_PATH, 'utf8')).slice(0, 2000));

  await expect(page.getByRole('dialog')).toContainText('This file is cut off before its end.');
});

test('Home suggests an export when there is much to lose, until one is made', async ({ page }) => {
  const document = JSON.parse(await readFile(FIXTURE_PATH, 'utf8'));
  const template = { ...document.memories[0], items: [], reminders: [], log: [] };
  const memories = Array.from({ length: 24 }, (_, index) => ({ ...template, id: `copy-${index}` }));
  await openHome(page);
  await captureThought(page, 'The stopcock is under the sink');
  await getButton(page, 'Settings').click();
  await pickBackup(page, JSON.stringify({ ...document, memories }));
  await getButton(page, 'Restore').click();
  await goBack(page);

  const text = await downloadExport(page, 'Export a copy');

  expect(JSON.parse(text).memories).toHaveLength(25);
  await expect(getButton(page, 'Export a copy')).toBeHidden();
});

test('a database that will not open can be exported, reset and restored', async ({ page }) => {
  await openHome(page);
  await captureThought(page, 'The stopcock is under the sink');
  await setDatabaseFault(page, 'unmigratable');
  await page.reload();
  const text = await downloadExport(page, 'Export what can be read');
  await expect.poll(() => listAccessibilityViolations(page)).toEqual([]);

  await getButton(page, 'Start afresh').click();
  await getButton(page, 'Delete and start afresh').click();
  await pickBackup(page, text);
  await getButton(page, 'Restore').click();

  await expect(getVisibleText(page, '1 memory restored')).toBeVisible();
  await getButton(page, 'Skip').click();
  await expect(getCard(page, 'The stopcock is under the sink')).toBeVisible();
});

test('a screen that crashes says so, and Try again brings it back', async ({ page }) => {
  await openHome(page);
  await getButton(page, 'Settings').click();
  await setScreenCrash(page, true);
  await expect(getVisibleText(page, 'This screen ran into a problem')).toBeVisible();

  await setScreenCrash(page, false);
  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Delete all data')).toBeVisible();
});
