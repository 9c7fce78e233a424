import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from './support/fixtures';
import { test } from './support/provider';
import { TOURS } from './support/tour';

const TEXT_COLOURS = { light: 'rgb(0, 0, 0)', dark: 'rgb(242, 242, 247)' };

// axe would measure the contrast of a fade that is still running.
test.use({ reducedMotion: 'reduce' });
test.slow();

/** Chromium drops the change event if a render reads the media query first, so this retries. */
async function setTheme(page: Page, colorScheme: 'light' | 'dark') {
  const heading = page.locator('h1').first();
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(heading).toHaveCSS('color', TEXT_COLOURS[colorScheme], { timeout: 3000 });
  }).toPass();
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // The app has no frames, and legacy mode saves opening a second page to merge their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const { tourName, runTour } of TOURS) {
  test(`axe finds nothing serious in ${tourName}`, async ({ page, aiServer, locale }) => {
    async function inspectView(viewName: string) {
      for (const theme of ['dark', 'light'] as const) {
        await setTheme(page, theme);
        expect.soft(await listSeriousViolations(page), `${viewName}, ${theme}`).toEqual([]);
      }
    }

    await runTour({ page, aiServer, locale, inspectView });
  });
}
