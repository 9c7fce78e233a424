import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { ignoreRejection } from '../../utils/async';
import type { SystemUi } from '../ports/system';
import { isAndroid } from './platform';

/** Must be called before the first render. The splash screen then stays until `hideSplashScreen`. */
export function keepSplashScreenVisible(): void {
  ignoreRejection(SplashScreen.preventAutoHideAsync());
}

export const systemUi: SystemUi = {
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    ignoreRejection(setBackgroundColorAsync(backgroundColor));
  },
  hideSplashScreen: SplashScreen.hide,
  playHaptic() {
    // On Android, `impactAsync` drives the vibrator and ignores the touch feedback setting.
    ignoreRejection(
      isAndroid()
        ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
        : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    );
  },
};
