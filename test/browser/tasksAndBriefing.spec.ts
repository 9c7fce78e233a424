import { captureThought, getButton, getCard, getVisibleText, openHome } from './support/actions';
import { expect } from './support/fixtures';
import { listSharedTexts } from './support/preview';
import { connectProvider, test } from './support/provider';

test.beforeEach(({ page }) => openHome(page));

async function captureAndApply(page, text) {
  await captureThought(page, text);
  await getButton(page, 'Apply').click();
  await expect(getButton(page, 'Apply')).toBeHidden();
}

test('a tick in Tasks removes the row, and Undo brings it back', async ({ page }) => {
  await captureAndApply(page, 'fix the gate');
  await getButton(page, 'Open tasks').click();
  await page.getByRole('checkbox', { name: 'Fix the gate' }).click();
  await expect(getVisibleText(page, 'Nothing left to do.')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(page.getByRole('checkbox', { name: 'Fix the gate' })).not.toBeChecked();
});

test('a task is marked overdue once its day has passed', async ({ page }) => {
  await captureAndApply(page, 'pay the plumber today');
  await getButton(page, 'Open tasks').click();
  await expect(getVisibleText(page, 'Today')).toBeVisible();

  await page.clock.fastForward('15:00:00');

  await expect(getVisibleText(page, 'Overdue')).toBeVisible();
});

test('a row in Tasks leads to its memory', async ({ page }) => {
  await captureAndApply(page, 'fix the gate');
  await getButton(page, 'Open tasks').click();

  await page.getByRole('button', { name: 'Fix the gate' }).click();

  await expect(getButton(page, 'Original text')).toBeVisible();
});

test('an empty briefing is all clear, and mentions an unsorted note', async ({ page }) => {
  await captureThought(page, 'fix the gate');

  await getButton(page, 'Briefing').click();

  await expect(getVisibleText(page, 'All clear for today.')).toBeVisible();
  await expect(getVisibleText(page, /^1 note is still unsorted/)).toBeVisible();
});

test('an open briefing moves to the next day at midnight', async ({ page }) => {
  await captureAndApply(page, 'pay the plumber tomorrow');
  await getButton(page, 'Briefing').click();
  await expect(getVisibleText(page, 'All clear for today.')).toBeVisible();

  await page.clock.fastForward('14:01:00');

  await expect(getVisibleText(page, /^Friday,? 8 January$/)).toBeVisible();
  await expect(page.getByRole('region', { name: 'Pending tasks' })).toContainText(
    'Pay the plumber',
  );
});

test('the lists show while the intro is still awaited', async ({ page, aiServer }) => {
  await connectProvider(page, aiServer);
  await captureThought(page, 'fix the gate');
  await expect(getCard(page, '0/1')).toBeVisible();
  const releaseResponses = aiServer.holdResponses();

  await getButton(page, 'Briefing').click();

  await expect(page.getByRole('checkbox', { name: 'Fix the gate' })).toBeVisible();
  releaseResponses();
  await expect(getVisibleText(page, /^A manageable day ahead/)).toBeVisible();
});

test('the briefing is shared as plain text', async ({ page }) => {
  await captureAndApply(page, 'fix the gate');
  await getButton(page, 'Briefing').click();

  await getButton(page, 'Share').click();

  await expect
    .poll(() => listSharedTexts(page))
    .toEqual([expect.stringContaining('Pending tasks\n• Fix the gate')]);
});
