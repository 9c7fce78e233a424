import { test as baseTest, expect } from '@playwright/test';
import { TEST_TIME } from '../../support/builders';
import { startPreviewServer } from '../../support/previewServer';

/** Each test has a fresh install whose clock starts at `TEST_TIME`. An uncaught error fails it. */
export const test = baseTest.extend<object, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  async page({ page }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.clock.install({ time: TEST_TIME.now });
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
