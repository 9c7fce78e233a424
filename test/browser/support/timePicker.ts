import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { getButton } from './actions';

/** Types a time into the open time picker and confirms it. */
export async function enterTime(page: Page, hours: number, minutes: number): Promise<void> {
  await page.getByRole('button', { name: 'toggle keyboard' }).click();
  const fields = page.getByRole('dialog').last().getByRole('textbox');
  for (const [index, value] of [hours, minutes].entries()) {
    // A field drops its leading zero on focus, which would cancel the selection that `fill` makes.
    await fields.nth(index).focus();
    await expect(fields.nth(index)).not.toHaveValue(/^0\d/);
    await fields.nth(index).fill(String(value));
  }
  await getButton(page, 'OK').click();
}
