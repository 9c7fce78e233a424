import { openSampleHousehold, setNotificationPermission, simulateAppSwitch } from '../preview';
import type { TourContext } from './tourContext';

export async function tourLists(context: TourContext) {
  const { page, t, pressButton, pressRow, fillField, inspectScreen, inspectDialog } = context;
  await openSampleHousehold(page);
  await inspectScreen('home', 'Weekend groceries');

  await pressButton('home.capture');
  await fillField('capture.fieldLabel', 'dentist moved to Monday 4pm');
  await inspectScreen('correction', t('corrections.heading', { count: 1 }));
  await pressButton('common.close');

  await pressButton('home.toBuy');
  await inspectScreen('to buy', t('shopping.aisles.produce'));
  await pressRow('Nappies');
  await inspectDialog('Nappies');
  await pressButton('shopping.aisleOrder.title');
  await inspectDialog(t('shopping.aisleOrder.title'));
  await pressButton('common.back');

  await pressButton('home.openTasks');
  await page.getByRole('checkbox', { name: 'Find the referral letter' }).click();
  await inspectScreen('tasks with a snackbar', t('common.undo'));
  await page.getByRole('switch', { name: t('tasks.showCompleted') }).click();
  await inspectScreen('completed tasks', 'Tell the school');
}

export async function tourAnswers(context: TourContext) {
  const { page, aiServer, t, pressButton, pressRow, fillField, inspectScreen } = context;

  async function askQuestion(question: string) {
    await fillField('ask.question', question);
    await pressButton('ask.send');
  }

  await openSampleHousehold(page);
  await context.connectProvider();
  await pressButton('home.briefing');
  await inspectScreen('briefing', 'Pay for the school trip');
  await pressButton('common.back');

  await pressButton('home.searchPlaceholder');
  await inspectScreen('suggested questions', t('ask.tryAsking'));
  const releaseResponses = aiServer.holdResponses();
  await askQuestion('Where are the passports?');
  await inspectScreen('waiting for an answer', t('ask.waiting'));
  releaseResponses();
  await inspectScreen('answer', /^In the blue box/);
  await pressRow(t('ask.sent.link', { count: aiServer.listAskRequests().at(-1).memories.length }));
  await context.inspectDialog(t('ask.sent.title'));

  aiServer.setBehaviour(401);
  await askQuestion('What groceries do I need?');
  await inspectScreen('keyword matches', t('ask.fallback'));

  await pressButton('common.back');
  // Otherwise the preview's notification banner would fade in over Home.
  await setNotificationPermission(page, 'denied');
  await page.clock.setSystemTime('2027-01-07T18:00:00Z');
  await simulateAppSwitch(page);
  await inspectScreen('home with missed reminders', t('reminders.missed.title'));
}
