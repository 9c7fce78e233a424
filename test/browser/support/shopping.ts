import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { getField } from './actions';

/** Types `text` into the composer of To buy and submits it. */
export async function addToList(page: Page, text: string): Promise<void> {
  await getField(page, 'Add something').fill(text);
  await getField(page, 'Add something').press('Enter');
}

export function getCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** Waits until the section headings and checkboxes, from top to bottom, have these names. */
export async function expectListOutline(page: Page, expectedNames: string[]): Promise<void> {
  const elements = page.getByRole('heading', { level: 2 }).or(page.getByRole('checkbox'));
  await expect
    .poll(() =>
      elements.evaluateAll((all) => all.map((element) => element.ariaLabel ?? element.textContent)),
    )
    .toEqual(expectedNames);
}
