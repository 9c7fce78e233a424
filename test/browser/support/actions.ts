import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Screens below the current one stay mounted, so text is matched among visible elements only. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getCard(page: Page, text: string): Locator {
  return page.getByTestId('memory-card').filter({ hasText: text });
}

/** Opens a fresh install and skips the first run. */
export async function openHome(page: Page): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Skip').click();
  await expect(getButton(page, 'Capture a thought')).toBeVisible();
}

/** Starts and ends on Home. */
export async function captureThought(page: Page, text: string): Promise<void> {
  await getButton(page, 'Capture a thought').click();
  await getField(page, 'Thought').fill(text);
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Thought')).toBeHidden();
}

export async function openMemory(page: Page, cardText: string): Promise<void> {
  await getCard(page, cardText).getByRole('button').first().click();
  await expect(getButton(page, 'Original text')).toBeVisible();
}

export async function goBack(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
}
