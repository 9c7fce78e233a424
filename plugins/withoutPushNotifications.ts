import { AndroidConfig, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

// Firebase registers for a push token unless both flags are false.
const FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS) addMetaDataItemToMainApplication(application, flag, 'false');
    return modConfig;
  });

/**
 * Removes the push support that expo-notifications adds; every notification here is local. Mods run
 * in reverse order, so app.json must list this plugin before expo-notifications.
 */
const withoutPushNotifications: ConfigPlugin = (config) =>
  withoutFirebaseAutoInit(withoutPushEntitlement(config));

export default withoutPushNotifications;
