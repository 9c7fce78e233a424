import { getButton, getCard, getField, openHome } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  emitSpeechEvents,
  listSpeechStartOptions,
  setDictationPhrase,
  setSpeechSupport,
} from './support/preview';

test.beforeEach(async ({ page }) => {
  await openHome(page);
  await setDictationPhrase(page, '');
});

function emitInterim(page, transcript) {
  return emitSpeechEvents(page, [{ type: 'result', transcript, isFinal: false }]);
}

test('two taps save a spoken thought that has only partial results', async ({ page }) => {
  await getButton(page, 'Speak a thought').click();
  await emitInterim(page, 'the spare key is with Jo');

  await getButton(page, 'Save').click();

  await expect(getCard(page, 'the spare key is with Jo')).toHaveCount(1);
});

test('the rings follow the volume', async ({ page }) => {
  const getRingWidth = async () =>
    (await page.getByTestId('level-ring').first().boundingBox()).width;
  await getButton(page, 'Speak a thought').click();
  const quietWidth = await getRingWidth();

  await emitSpeechEvents(page, [{ type: 'volume', level: 1 }]);

  await expect.poll(getRingWidth).toBeGreaterThan(quietWidth + 20);
});

test('when the recogniser stops halfway, resuming appends', async ({ page }) => {
  await getButton(page, 'Speak a thought').click();
  await emitInterim(page, 'mix the flour');
  await emitSpeechEvents(page, [{ type: 'end' }]);

  await getButton(page, 'Start dictation').click();
  await emitInterim(page, 'and the eggs');

  await expect(getField(page, 'Thought')).toHaveValue('mix the flour and the eggs');
});

test('typing ends dictation and keeps the edit', async ({ page }) => {
  await getButton(page, 'Speak a thought').click();
  await emitInterim(page, 'by milk');

  await getField(page, 'Thought').fill('buy milk');

  await expect(getButton(page, 'Start dictation')).toBeVisible();
  await expect(getField(page, 'Thought')).toHaveValue('buy milk');
});

test('the online recogniser starts only after consent', async ({ page }) => {
  await setSpeechSupport(page, 'onlineOnly');
  await getButton(page, 'Speak a thought').click();
  await expect(page.getByRole('dialog')).toContainText('Use online dictation?');
  expect(await listSpeechStartOptions(page)).toEqual([]);

  await getButton(page, 'Allow online dictation').click();

  await expect.poll(() => listSpeechStartOptions(page)).toMatchObject([{ isOnDevice: false }]);
});
