import { Platform } from 'react-native';

const ANDROID_API_LEVELS = { 12: 31, 13: 33 };

export function isAndroid(): boolean {
  return Platform.OS === 'android';
}

export function isAndroidAtLeast(version: keyof typeof ANDROID_API_LEVELS): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_API_LEVELS[version];
}
