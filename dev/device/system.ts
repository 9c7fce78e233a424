import { lifecycle } from '../../src/services/device/lifecycle';
import type { AppLifecycle, SystemSettings } from '../../src/services/ports/system';
import type { DeviceLocale } from '../../src/types/settings';
import { combineSubscriptions } from '../../src/utils/emitter';
import { createLifecycleStandIn } from '../../test/standIns/system';
import type { DeviceStore, SystemPage } from './deviceState';

/** Firefox lacks `getWeekInfo`. Its `firstDay` is 1 for Monday and 7 for Sunday. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

const MONDAY = 1;
const INVALID_LANGUAGE_TAG = 'en-?';

/** In a browser, expo-localization reports neither the clock format nor the first weekday. */
function getBrowserLocale(): DeviceLocale {
  const languageTag = navigator.language;
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  const firstDay = locale.getWeekInfo?.().firstDay ?? MONDAY;
  return { languageTag, uses24HourClock: !hour12, firstWeekday: firstDay % 7 };
}

export function createBrowserSystemSettings(store: DeviceStore): SystemSettings {
  const locale = getBrowserLocale();

  async function recordOpenedPage(page: SystemPage) {
    store.updateState({ openedSystemPages: [...store.getState().openedSystemPages, page] });
  }

  return {
    getLocale: () =>
      store.getState().hasInvalidLocale ? { ...locale, languageTag: INVALID_LANGUAGE_TAG } : locale,
    hasExactAlarmSetting: () => store.getState().hasExactAlarmSetting,
    openAppSettings: () => recordOpenedPage('app'),
    openExactAlarmSettings: () => recordOpenedPage('exactAlarms'),
  };
}

/** Follows the tab's visibility, and can also simulate a visit to another app. */
export function createBrowserLifecycle() {
  const standIn = createLifecycleStandIn();
  const sources = [lifecycle, standIn];
  const combinedLifecycle: AppLifecycle = {
    subscribeToForeground: (listener) =>
      combineSubscriptions(sources.map((source) => source.subscribeToForeground(listener))),
    subscribeToBackground: (listener) =>
      combineSubscriptions(sources.map((source) => source.subscribeToBackground(listener))),
  };
  return {
    ...combinedLifecycle,
    simulateAppSwitch() {
      standIn.enterBackground();
      standIn.enterForeground();
    },
  };
}
