import type { Locator, Page } from '@playwright/test';
import type { ProviderInput } from '../../../src/types/ai';
import { startAiServer } from '../../support/aiServer';
import type { AiServer } from '../../support/aiServer';
import { getButton, getField, goBack } from './actions';
import { test as baseTest, expect } from './fixtures';

/** Adds the `aiServer` fixture: the AI stand-in on loopback HTTP. */
export const test = baseTest.extend<{ aiServer: AiServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
  async aiServer({}, provide) {
    const server = await startAiServer();
    await provide(server);
    server.close();
  },
});

export function getKeyField(page: Page): Locator {
  return getField(page, 'AI key');
}

export async function fillProviderForm(page: Page, input: ProviderInput): Promise<void> {
  await getField(page, 'Provider address').fill(input.address);
  await getField(page, 'Model').fill(input.model);
  await getKeyField(page).fill(input.key);
}

/** Saves `server` on the AI page. It needs the first run to be over, and ends on Home. */
export async function connectProvider(
  page: Page,
  server: Pick<AiServer, 'connection'>,
): Promise<void> {
  await page.goto('/settings/ai');
  await fillProviderForm(page, server.connection);
  await getButton(page, 'Save key').click();
  await expect(getButton(page, 'Remove key')).toBeVisible();
  await goBack(page);
  await expect(getButton(page, 'Capture a thought')).toBeVisible();
}
