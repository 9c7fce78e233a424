// Writes the README's screenshots of the exported preview, with the sample household.
import path from 'node:path';
import { chromium } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import { getButton, getCard, getField, goBack, openMemory } from '../test/browser/support/actions';
import {
  emitSpeechEvents,
  openSampleHousehold,
  setDictationPhrase,
} from '../test/browser/support/preview';
import { TEST_TIME } from '../test/support/builders';
import { findChromium } from '../test/support/chromium';
import { startPreviewServer } from '../test/support/previewServer';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/readme');
const TRANSCRIPT = 'Haircut for Leo on Friday at four, and we need bananas';

async function saveScreenshot(name: string, expectedElement: Locator) {
  const page = expectedElement.page();
  await expectedElement.waitFor();
  // A phone has no pointer, so no control should be in its hover state.
  await page.mouse.move(0, 0);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    style: '.preview-handle { display: none }',
  });
}

async function captureDictation(page: Page) {
  await setDictationPhrase(page, '');
  await getButton(page, 'Speak a thought').click();
  await emitSpeechEvents(page, [{ type: 'result', transcript: TRANSCRIPT, isFinal: false }]);
  await saveScreenshot('capture', getButton(page, 'Bananas'));
  await getButton(page, 'Close').click();
}

async function captureAnswer(page: Page) {
  await getButton(page, 'Ask your memories').click();
  await getField(page, 'Question').fill('Where are the passports?');
  await getButton(page, 'Send').click();
  await page.getByText('you noted').waitFor();
  await saveScreenshot('ask', page.getByText(/^In the blue box/).filter({ visible: true }));
  await goBack(page);
}

async function captureScreens(page: Page) {
  await openSampleHousehold(page);
  await page.evaluate(() => window.preview.connectStandInAi());
  await saveScreenshot('home', getCard(page, 'Passports'));
  await captureDictation(page);
  await captureAnswer(page);

  await openMemory(page, 'Dentist for Maya');
  await saveScreenshot('detail', getButton(page, 'Add a reminder'));
  await goBack(page);

  await getButton(page, 'Briefing').click();
  await saveScreenshot('briefing', page.getByText('A manageable day ahead'));
  await goBack(page);

  await getButton(page, 'To buy').click();
  await saveScreenshot('to-buy', page.getByRole('checkbox', { name: 'Milk' }));
  await goBack(page);

  await getButton(page, 'Calendar').click();
  await saveScreenshot('calendar', page.getByRole('checkbox', { name: 'Return library books' }));

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/');
  await saveScreenshot('home-dark', getCard(page, 'Passports'));
}

async function captureScreenshots() {
  const server = await startPreviewServer();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 1.5,
      locale: 'en-GB',
      timezoneId: TEST_TIME.timeZone,
      reducedMotion: 'reduce',
    });
    await page.clock.install({ time: TEST_TIME.now });
    await captureScreens(page);
  } finally {
    await browser.close();
    server.close();
  }
}

void captureScreenshots();
