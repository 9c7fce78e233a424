import { captureThought, getButton, goBack, openHome, openMemory } from '../support/actions';
import { expect, test } from '../support/fixtures';

const HOME_BUTTONS = ['Briefing', 'Ask your memories', 'Open tasks', 'To buy', 'Calendar'];

/** Reads the colour that is painted in the left gutter, near the top of the screen. */
function readBackgroundColour(page) {
  return page.evaluate(() =>
    document
      .elementsFromPoint(2, 100)
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((colour) => colour !== 'rgba(0, 0, 0, 0)'),
  );
}

function expectDarkScreen(page) {
  return expect.poll(() => readBackgroundColour(page)).toBe('rgb(0, 0, 0)');
}

test('acceptance 11: Dark applies to every screen at once and after a restart', async ({
  page,
}) => {
  await openHome(page);
  await captureThought(page, 'buy milk');
  await getButton(page, 'Settings').click();
  expect(await readBackgroundColour(page)).toBe('rgb(255, 255, 255)');

  await page.getByRole('radio', { name: 'Dark' }).click();

  await expectDarkScreen(page);
  for (const name of [...HOME_BUTTONS, 'Add a key in Settings']) {
    await goBack(page);
    await getButton(page, name).click();
    await expectDarkScreen(page);
  }
  await goBack(page);
  await openMemory(page, 'buy milk');
  await expectDarkScreen(page);
  await goBack(page);
  await getButton(page, 'Capture a thought').click();
  await expectDarkScreen(page);

  await page.goto('/');

  await expect(getButton(page, 'Settings')).toBeVisible();
  await expectDarkScreen(page);
});
