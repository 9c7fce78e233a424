import type { Page } from '@playwright/test';
import { createI18n } from '../../../../src/services/localisation';
import type { AiServer } from '../../../support/aiServer';
import { getButton, getField } from '../actions';

/** Called once the screen or dialog `viewName` is visible. */
type InspectView = (viewName: string) => Promise<void>;

export interface TourOptions {
  page: Page;
  aiServer: AiServer;
  /** The language tag of the browser. */
  locale: string;
  inspectView?: InspectView;
}

export type TourContext = ReturnType<typeof createTourContext>;

/** Steps that find controls by translation key, so that a tour runs in any language. */
export function createTourContext({ page, aiServer, locale, inspectView }: TourOptions) {
  const { t } = createI18n({ languageTag: locale, uses24HourClock: true, firstWeekday: 1 });
  const pressButton = (key) => getButton(page, t(key)).click();
  const fillField = (key, text: string) => getField(page, t(key)).fill(text);

  /** Presses the first button whose name contains `text`. */
  const pressRow = (text: string) => page.getByRole('button', { name: text }).first().click();

  async function inspectScreen(viewName: string, expectedText: string | RegExp) {
    await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
    await inspectView?.(viewName);
  }

  /** Inspects the dialog named `title`, runs `interact` and closes the dialog with Escape. */
  async function inspectDialog(title: string, interact?: () => Promise<void>) {
    const dialog = page.getByRole('dialog', { name: title });
    await dialog.waitFor();
    await inspectView?.(`dialog: ${title}`);
    await interact?.();
    await dialog.press('Escape');
    await dialog.waitFor({ state: 'hidden' });
  }

  async function fillProviderForm() {
    await fillField('ai.form.address', aiServer.connection.address);
    await fillField('ai.form.model', aiServer.connection.model);
    await fillField('ai.form.key', aiServer.connection.key);
  }

  /** Starts and ends on Home. */
  async function connectProvider() {
    await pressButton('home.settings');
    await pressRow(t('settings.sorting.ai'));
    await fillProviderForm();
    await pressButton('ai.form.save');
    await page.getByText(t('ai.form.saved')).waitFor();
    await pressButton('common.back');
    await pressButton('common.back');
  }

  return {
    page,
    aiServer,
    locale,
    t,
    pressButton,
    pressRow,
    fillField,
    inspectScreen,
    inspectDialog,
    fillProviderForm,
    connectProvider,
  };
}
