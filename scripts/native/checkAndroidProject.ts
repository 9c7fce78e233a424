import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { listMergedPermissions, MANIFEST_PATH } from './androidPermissions';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appDirectory = path.join(projectDirectory, 'app');
  const readText = (name: string) => readFileSync(path.join(appDirectory, name), 'utf8');
  const manifest = await readAndroidManifestAsync(path.join(appDirectory, MANIFEST_PATH));
  const attributes = getMainApplicationOrThrow(manifest).$;

  assert.deepEqual(await listMergedPermissions(appDirectory), EXPECTED_PERMISSIONS);
  console.log(`android: exactly the ${EXPECTED_PERMISSIONS.length} expected permissions`);

  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const extractionRules = readText('src/main/res/xml/data_extraction_rules.xml');
  assert.match(extractionRules, /<device-transfer>.*<exclude domain="file" path="\."/);
  console.log('android: backup and device transfer are off');

  const autoInit = getMainApplicationMetaDataValue(
    manifest,
    'firebase_messaging_auto_init_enabled',
  );
  assert.equal(autoInit, 'false');
  assert.doesNotMatch(readText('build.gradle'), /google-services/);
  console.log('android: Firebase does not start');

  assert.match(readText('../gradle.properties'), /^android\.enableMinifyInReleaseBuilds=true$/m);
  assert.match(readText('proguard-rules.pro'), /^-assumenosideeffects class android\.util\.Log /m);
  console.log('android: release builds have the rule that removes debug logging');

  assert.equal(attributes['android:usesCleartextTraffic'], 'true');
  assert.match(readText(MANIFEST_PATH), /action\.SEND"\/>\s*<data android:mimeType="text\/plain"/);
  console.log('android: a home server and shared text are allowed');
}
