import {
  openSampleHousehold,
  setDatabaseFault,
  setMicrophonePermission,
  setScreenCrash,
  setSpeechSupport,
} from '../preview';
import type { TourContext } from './tourContext';

async function visitEmptyScreens(context: TourContext) {
  const { page, t, pressButton, inspectScreen } = context;
  await page.goto('/');
  for (const slide of ['intro', 'notifications', 'ai']) {
    await inspectScreen(`first run: ${slide}`, t(`firstRun.slides.${slide}.text`));
    await pressButton(slide === 'ai' ? 'firstRun.finish' : 'common.next');
  }
  await inspectScreen('empty home', t('home.empty'));

  const emptyMessageKeys = {
    'home.openTasks': 'tasks.noOpenItems',
    'home.toBuy': 'shopping.empty',
    'home.calendar': 'calendar.empty',
    'home.briefing': 'briefing.allClear',
    'home.searchPlaceholder': 'ask.empty',
  };
  for (const [buttonKey, messageKey] of Object.entries(emptyMessageKeys)) {
    await pressButton(buttonKey);
    await inspectScreen(messageKey, t(messageKey));
    await pressButton('common.back');
  }
}

async function captureFirstThought(context: TourContext) {
  const { page, t, pressButton, fillField, inspectScreen, inspectDialog } = context;
  await pressButton('home.capture');
  await setSpeechSupport(page, 'downloadable');
  await pressButton('dictation.start');
  await inspectDialog(t('dictation.consent.title'));
  await setSpeechSupport(page, 'onDevice');
  await setMicrophonePermission(page, 'denied');
  await pressButton('dictation.start');
  await inspectScreen('capture without a microphone', t('dictation.problems.permissionDenied'));

  await fillField('capture.fieldLabel', 'Dentist for Maya on Tuesday at 3pm, and buy milk');
  await inspectScreen('capture', t('sorting.chipsHint'));
  await fillField('capture.fieldLabel', 'buy milk and eggs');
  await pressButton('common.save');
  await inspectScreen('home with a suggestion', t('sorting.suggested'));
  await pressButton('sorting.apply');
  await inspectScreen('home with a banner', t('sorting.offer'));
}

export async function tourFreshInstall(context: TourContext) {
  await visitEmptyScreens(context);
  await captureFirstThought(context);
}

export async function tourRecovery(context: TourContext) {
  const { page, locale, t, pressButton, inspectScreen, inspectDialog } = context;
  await openSampleHousehold(page);
  await pressButton('home.settings');
  // The crash comes from an invalid English language tag, which another language does not use.
  if (locale.startsWith('en')) {
    await setScreenCrash(page, true);
    await inspectScreen('screen crash', t('recovery.screenCrash.title'));
    await setScreenCrash(page, false);
  }

  await setDatabaseFault(page, 'unmigratable');
  await page.reload();
  await inspectScreen('recovery', t('recovery.causes.migrationFailed.title'));
  await pressButton('recovery.reset.open');
  await inspectDialog(t('recovery.reset.title'));
}
