import { Platform } from 'react-native';

const core = jest.requireMock('expo-modules-core');
// The preset simulates Expo Go, in which this app never runs.
const installedModules = new Map<string, unknown>([['ExpoGo', null]]);

for (const loaderName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const loadPresetModule = core[loaderName];
  core[loaderName] = (name: string) =>
    installedModules.has(name) ? installedModules.get(name) : loadPresetModule(name);
}

interface NativeEmitter {
  emit: (eventName: string, event?: unknown) => void;
  listenerCount: (eventName: string) => number;
  removeAllListeners: (eventName: string) => void;
}

/**
 * Replaces a library's Swift or Kotlin module, so that a test runs the library's real JavaScript.
 * It must be called before the library is imported.
 */
export function installNativeModule<Members extends object>(name: string, members: Members) {
  const nativeModule: Members & NativeEmitter = Object.assign(new core.NativeModule(), members, {
    // Expo sets this on every native module, and its event emitters test for it.
    __expo_module_name__: name,
  });
  installedModules.set(name, nativeModule);
  return nativeModule;
}

export function setAndroidApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
