import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import {
  captureThought,
  getButton,
  getField,
  getVisibleText,
  goBack,
  openHome,
} from './support/actions';
import { expect } from './support/fixtures';
import { openSampleHousehold, setDictationPhrase, setOffline } from './support/preview';
import { connectProvider, test } from './support/provider';

const FALLBACK_NOTICE = 'AI unavailable – showing keyword matches';

async function openAsk(page: Page) {
  await getButton(page, 'Ask your memories').click();
}

async function askQuestion(page: Page, question: string) {
  await getField(page, 'Question').fill(question);
  await getButton(page, 'Send').click();
  return page.getByTestId('exchange').filter({ hasText: question });
}

test('typing shows the matching words in their sentence, with the date', async ({ page }) => {
  await openSampleHousehold(page);
  await openAsk(page);
  await getField(page, 'Question').pressSequentially('wardr');
  const card = page.getByTestId('source-card');
  await expect(card.getByTestId('matching-word')).toHaveText(['wardrobe']);
  await expect(card).toContainText(/in the blue box on top of the wardrobe.*Saved/);
});

test('with no key, a spoken question finds an unsorted note under the notice', async ({ page }) => {
  await openHome(page);
  await captureThought(page, 'buy milk and eggs');
  await setDictationPhrase(page, 'what groceries do I need');
  await openAsk(page);
  await getButton(page, 'Start dictation').click();
  await expect(getField(page, 'Question')).toHaveValue(/what groceries do I need/i);
  await getButton(page, 'Send').click();
  const exchange = page.getByTestId('exchange');
  await expect(getVisibleText(exchange, FALLBACK_NOTICE)).toBeVisible();
  await expect(getButton(exchange, 'Add a key in Settings')).toBeVisible();
  await expect(exchange.getByTestId('source-card')).toContainText('buy milk and eggs');
});

test('an unsorted note is sorted from the answer, which then lists its items', async ({ page }) => {
  await openHome(page);
  await captureThought(page, 'buy milk and eggs');
  await openAsk(page);
  const exchange = await askQuestion(page, 'what do I need to buy?');
  await getButton(exchange, 'Sort it on this phone').click();
  await expect(exchange.getByRole('checkbox')).toHaveCount(2);
});

test('an item in a suggested question’s answer can be ticked', async ({ page }) => {
  await openSampleHousehold(page);
  await openAsk(page);
  await getButton(page, 'What do I need to buy?').click();
  const checkbox = page.getByRole('checkbox', { name: 'Rice', exact: true });
  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await expect(
    page.getByTestId('source-card').filter({ hasText: 'Weekend groceries' }),
  ).toContainText('2 open');
});

test('the exchange survives opening a source, and ends on leaving Ask', async ({ page }) => {
  await openSampleHousehold(page);
  await openAsk(page);
  const exchange = await askQuestion(page, 'where did we put the passports?');
  await exchange.getByTestId('source-card').getByRole('button').click();
  await expect(getButton(page, 'Original text')).toBeVisible();
  await goBack(page);
  await expect(exchange).toContainText('you noted: “The passports are in the blue box');
  await expect(page).toHaveURL(/\/ask$/);
  await goBack(page);
  await openAsk(page);
  await expect(getVisibleText(page, 'Try asking')).toBeVisible();
  await expect(exchange).toHaveCount(0);
});

test.describe('with a key', () => {
  test.beforeEach(async ({ page, aiServer }) => {
    await openSampleHousehold(page);
    await connectProvider(page, aiServer);
    await openAsk(page);
  });

  test('the answer links its sources and shows what was sent', async ({ page, aiServer }) => {
    const exchange = await askQuestion(page, 'What groceries do I need?');
    await expect(exchange.getByText(/^Still on your list/)).toContainText('Rice');
    const [request] = aiServer.listAskRequests();
    await expect(exchange.getByTestId('source-card')).toHaveCount(request.memories.length);
    const { violations } = await new AxeBuilder({ page })
      .include('[data-testid=exchange]')
      .analyze();
    expect(violations).toEqual([]);

    await getButton(page, `${request.memories.length} memories sent. See what was sent`).click();
    for (const text of request.memories.flatMap((memory) => Object.values(memory).flat())) {
      await expect(page.getByRole('dialog', { name: 'What was sent' })).toContainText(text);
    }
  });

  test('a question about something never saved says so and sends nothing', async ({
    page,
    aiServer,
  }) => {
    const exchange = await askQuestion(page, 'where is the tent?');
    await expect(exchange).toHaveText('where is the tent?No memory matches that.');
    expect(aiServer.listAskRequests()).toEqual([]);
  });

  test('offline, keyword matches show under the notice', async ({ page }) => {
    await setOffline(page, true);
    const exchange = await askQuestion(page, 'passport');
    await expect(getVisibleText(exchange, FALLBACK_NOTICE)).toBeVisible();
    await expect(exchange.getByTestId('source-card')).toContainText('Passports');
  });

  test('an error shows the notice and its cause', async ({ page, aiServer }) => {
    aiServer.setBehaviour('429');
    const exchange = await askQuestion(page, 'passport');
    await expect(getVisibleText(exchange, FALLBACK_NOTICE)).toBeVisible();
    await expect(exchange).toContainText('too many requests');
  });

  for (const buttonName of ['Cancel', 'Back']) {
    test(`${buttonName} aborts a slow request`, async ({ page, aiServer }) => {
      aiServer.holdResponses();
      const exchange = await askQuestion(page, 'when is the dentist?');
      await expect(exchange).toContainText('Dentist for Maya: next on');
      await expect.poll(() => aiServer.listAskRequests().length).toBe(1);
      const failedRequest = page.waitForEvent('requestfailed');
      await getButton(page, buttonName).click();
      expect((await failedRequest).url()).toContain('/chat/completions');
      await expect(page.getByText('Asking the AI…')).toHaveCount(0);
    });
  }

  test('promise 14: the model’s markup is shown as text', async ({ page, aiServer }) => {
    const answer = '<img src="/leak.png"> ![x](/leak.png)';
    aiServer.setReply('passport', { answer, citedIds: [] });
    const exchange = await askQuestion(page, 'passport');
    await expect(getVisibleText(exchange, answer)).toBeVisible();
    await expect(exchange.locator('img')).toHaveCount(0);
  });
});
