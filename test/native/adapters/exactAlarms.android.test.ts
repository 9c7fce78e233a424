import { setAndroidApiLevel } from '../support/nativeModules';
import { intentLauncher } from '../support/nativeSystem';
import { systemSettings } from '../../../src/services/device/systemSettings';

test.each([
  [30, false],
  [31, true],
])('at API level %d, hasExactAlarmSetting is %s', (apiLevel, expected) => {
  setAndroidApiLevel(apiLevel);
  expect(systemSettings.hasExactAlarmSetting()).toBe(expected);
});

test('opens the exact alarm setting of this app', async () => {
  await systemSettings.openExactAlarmSettings();
  expect(intentLauncher.startActivity).toHaveBeenCalledWith(
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    { data: 'package:app.homewren.mobile' },
  );
});
