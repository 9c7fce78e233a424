import { openSampleHousehold } from '../preview';
import type { TourContext } from './tourContext';

export async function tourMemory(context: TourContext) {
  const { page, t, pressButton, pressRow, fillField, inspectScreen, inspectDialog } = context;
  await openSampleHousehold(page);
  await pressRow('Dentist for Maya');
  await pressButton('memory.fields.rawText');
  await inspectScreen('memory', t('memory.edit.rawText'));
  for (const key of ['memory.edit.summary', 'memory.fields.category']) {
    await pressRow(t(key));
    await inspectDialog(t(key));
  }

  await pressRow('Find the referral letter');
  await inspectDialog(t('memory.item.editTitle'), async () => {
    await pressRow(t('memory.item.dueDate'));
    await inspectDialog(t('common.datePicker.title'), async () => {
      await pressRow('2027');
      await inspectScreen('month list', '2027');
    });
    await fillField('memory.item.text', 'Find the letter');
  });
  await inspectScreen('discard confirmation', t('common.discard.title'));
  await pressButton('common.discard.confirm');

  await pressButton('memory.item.reorder');
  await inspectScreen('reordering', t('memory.checklist'));
  await pressButton('memory.deletion.open');
  await inspectDialog(t('memory.deletion.title'));
  await pressButton('common.back');

  await pressButton('common.categories.recipes');
  await pressRow('Lemon cake');
  await inspectScreen('recipe', t('recipes.methodSteps.title'));
  await pressButton('recipes.addToList');
  await inspectDialog(t('recipes.chooseMissing'));
  await pressButton('recipes.ingredients.edit');
  await inspectDialog(t('recipes.ingredients.title'));
}

export async function tourReminders(context: TourContext) {
  const { page, t, pressButton, pressRow, fillField, inspectScreen, inspectDialog } = context;
  await openSampleHousehold(page);
  await pressRow('Dentist for Maya');
  await pressButton('reminders.add');
  await pressRow(`${t('reminders.editor.time')}:`);
  await inspectDialog(t('common.timePicker.title'), async () => {
    await fillField('common.timePicker.minute.label', '75');
    await inspectScreen('invalid time', t('common.timePicker.minute.error', { min: 0, max: 59 }));
  });
  await pressButton('reminders.editor.repeatChoices.course');
  await inspectScreen('medicine course', t('reminders.editor.dayCount'));
  await pressButton('reminders.editor.repeatChoices.custom');
  await inspectScreen('custom repeat', t('reminders.editor.fromCompletion'));
  await pressButton('common.cancel');
  await pressButton('common.back');

  await pressButton('home.calendar');
  await inspectScreen('calendar', 'Return library books');
  await pressRow('Return library books');
  await inspectDialog('Return library books');
  await pressRow('Leo’s swimming');
  await inspectDialog('Leo’s swimming');
  await pressRow('Leo’s swimming');
  await pressButton('reminders.actions.move');
  await inspectDialog(t('reminders.move.title', { label: 'Leo’s swimming' }));
}

const LONG_TITLE =
  'Ask Priya about the boiler service, the radiator valves and the loft water tank';
const LONG_URL = 'https://example.com/'.padEnd(200, 'boilerservicebooking');
const CHINESE_TEXT = '星期二下午三点带玛雅去看牙医，别忘了带转诊信和保险卡 🦷👨‍👩‍👧‍👦';

export async function tourLongText(context: TourContext) {
  const { page, aiServer, t, pressButton, pressRow, fillField, inspectScreen } = context;
  aiServer.setReply(LONG_URL, {
    title: LONG_TITLE,
    summary: `${CHINESE_TEXT} ${LONG_URL}`,
    category: 'home',
    priority: 'medium',
    isEvent: false,
    items: [
      { text: LONG_URL, kind: 'buy', dueDate: '2027-01-07', priority: 'high' },
      { text: CHINESE_TEXT, kind: 'task', dueDate: '2027-01-07', priority: 'high' },
    ],
    reminders: [],
  });
  await openSampleHousehold(page);
  await context.connectProvider();
  await pressButton('home.capture');
  await fillField('capture.fieldLabel', LONG_URL);
  await pressButton('common.save');
  await inspectScreen('long text: home', LONG_TITLE);
  for (const buttonText of [LONG_TITLE, t('home.openTasks'), t('home.toBuy')]) {
    await pressRow(buttonText);
    await page.getByRole('checkbox').first().waitFor();
    await inspectScreen(`long text: ${buttonText}`, 'boilerservicebooking');
    await pressButton('common.back');
  }
}
