import { Appearance, AppState, Linking, Platform, processColor } from 'react-native';
import * as native from '../support/nativeSystem';
import { clock } from '../../../src/services/device/clock';
import { keyValueStore } from '../../../src/services/device/keyValueStore';
import { lifecycle } from '../../../src/services/device/lifecycle';
import { network } from '../../../src/services/device/network';
import { secretStore } from '../../../src/services/device/secretStore';
import { systemSettings } from '../../../src/services/device/systemSettings';
import { systemUi } from '../../../src/services/device/systemUi';

describe('network', () => {
  test.each([
    [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, true],
    [{ type: 'UNKNOWN', isConnected: false, isInternetReachable: true }, true],
    [{ type: 'NONE', isConnected: false, isInternetReachable: false }, false],
  ])('reads %j as isOnline %s', async (state, expected) => {
    native.network.getNetworkStateAsync.mockResolvedValue(state);
    expect(await network.isOnline()).toBe(expected);
  });

  test('reports changes until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = network.subscribe(listener);
    native.network.emit('onNetworkStateChanged', { type: 'CELLULAR' });
    unsubscribe();
    native.network.emit('onNetworkStateChanged', { type: 'NONE' });
    expect(listener.mock.calls).toEqual([[true]]);
  });
});

describe('stores', () => {
  test('the secret is kept to this device', async () => {
    await secretStore.writeSecret('secret');
    expect(native.secureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'aiKey', {
      keychainAccessible: native.secureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  });

  test('a locked keychain rejects instead of reporting no secret', async () => {
    const error = new Error('User interaction is not allowed.');
    native.secureStore.getValueWithKeyAsync.mockRejectedValueOnce(error);
    await expect(secretStore.readSecret()).rejects.toBe(error);
  });

  test('a preference is read back', async () => {
    await keyValueStore.setItem('theme', 'dark');
    expect(await keyValueStore.getItem('theme')).toBe('dark');
  });
});

describe('system settings', () => {
  test('counts weekdays from Sunday as 0', () => {
    expect(systemSettings.getLocale()).toEqual({
      languageTag: 'en-GB',
      uses24HourClock: true,
      firstWeekday: 1,
    });
  });

  test('the clock follows a change of time zone', () => {
    expect(clock.getCurrentTime().timeZone).toBe('Europe/London');
    native.localization.getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Tokyo' }]);
    expect(clock.getCurrentTime().timeZone).toBe('Asia/Tokyo');
  });

  test('opens the system settings of the app', async () => {
    await systemSettings.openAppSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the inactive state of a permission prompt is not the background', () => {
    const listener = jest.fn();
    lifecycle.subscribeToBackground(listener);
    const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall;
    ['inactive', 'active', 'background'].forEach(emitStatus);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('system UI', () => {
  test.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('the theme %s sets the colour scheme %s', (preference, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    systemUi.applyTheme(preference, '#000000');
    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  test('the theme colours the root view', () => {
    systemUi.applyTheme('dark', '#000000');
    expect(native.rootView.setBackgroundColorAsync).toHaveBeenCalledWith(processColor('#000000'));
  });

  test('plays the light haptic of the platform', () => {
    systemUi.playHaptic();
    const [nativeFunction, expectedType] = Platform.select({
      ios: [native.haptics.impactAsync, 'light'],
      android: [native.haptics.performHapticsAsync, 'context-click'],
    });
    expect(nativeFunction).toHaveBeenCalledWith(expectedType);
  });
});
