import type { Page } from '@playwright/test';
import { getButton, getField } from './actions';

/** Types a time into the open time picker and confirms it. */
export async function enterTime(page: Page, hours: number, minutes: number): Promise<void> {
  await getField(page, 'Hour').fill(String(hours));
  await getField(page, 'Minute').fill(String(minutes));
  await getButton(page, 'OK').click();
}
