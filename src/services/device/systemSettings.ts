import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import appConfig from '../../../app.json';
import type { SystemSettings } from '../ports/system';
import { getLocale } from './locale';
import { isAndroidAtLeast } from './platform';

export const systemSettings: SystemSettings = {
  getLocale,
  openAppSettings: openSettings,
  hasExactAlarmSetting: () => isAndroidAtLeast(12),
  async openExactAlarmSettings() {
    // Without the package URI, Android opens a list of all apps.
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${appConfig.expo.android.package}`,
    });
  },
};
