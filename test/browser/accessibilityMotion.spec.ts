import type { Page } from '@playwright/test';
import { getButton, openMemory } from './support/actions';
import { expect, test } from './support/fixtures';
import { openSampleHousehold } from './support/preview';

/** Opens a dialog and a snackbar, and counts the frames in which either was partly transparent. */
async function countFadeFrames(page: Page): Promise<number> {
  await openSampleHousehold(page);
  await openMemory(page, 'Weekend groceries');
  const opacities = await page.evaluateHandle(() => {
    const values: number[] = [];
    new MutationObserver((mutations) => {
      for (const { target } of mutations) {
        const element = target as HTMLElement;
        if (element.style.opacity) values.push(Number(element.style.opacity));
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return values;
  });

  await page.getByRole('button', { name: 'Rice To buy' }).click();
  await page.clock.runFor(300);
  await getButton(page, 'Remove item').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await page.clock.runFor(300);
  return (await opacities.jsonValue()).filter((opacity) => opacity > 0 && opacity < 1).length;
}

test('dialogs and snackbars fade in', async ({ page }) => {
  expect(await countFadeFrames(page)).toBeGreaterThan(0);
});

test('nothing fades under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await countFadeFrames(page)).toBe(0);
});
