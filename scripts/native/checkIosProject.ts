import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../src/types/settings';

const EXPECTED_USAGE_KEYS = [
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
// The app group carries shared text from the share extension to the app.
const EXPECTED_ENTITLEMENTS = ['com.apple.security.application-groups'];

const USAGE_KEY_PATTERN = /NS\w+UsageDescription/g;
const PLIST_KEY_PATTERN = /(?<=<key>)[^<]+/g;
const PLIST_USAGE_TEXT_PATTERN = /(?<=UsageDescription<\/key>\s*<string>)[^<]+/g;
const LOCALISED_USAGE_TEXT_PATTERN = /(?<=UsageDescription = ")[^"]+/g;

function listMatches(text: string, pattern: RegExp): string[] {
  return [...(text.match(pattern) ?? [])].sort();
}

export function checkIosProject(projectDirectory: string): void {
  const readText = (name: string) => readFileSync(path.join(projectDirectory, name), 'utf8');
  const readStrings = (language: string) =>
    readText(`Homewren/Supporting/${language}.lproj/InfoPlist.strings`);
  const infoPlist = readText('Homewren/Info.plist');

  for (const text of [infoPlist, ...LANGUAGES.map(readStrings)]) {
    assert.deepEqual(listMatches(text, USAGE_KEY_PATTERN), EXPECTED_USAGE_KEYS);
  }
  assert.deepEqual(
    listMatches(infoPlist, PLIST_USAGE_TEXT_PATTERN),
    listMatches(readStrings('en'), LOCALISED_USAGE_TEXT_PATTERN),
  );
  console.log(`ios: exactly ${EXPECTED_USAGE_KEYS.length} usage strings, in each language`);

  const entitlements = readText('Homewren/Homewren.entitlements');
  assert.deepEqual(listMatches(entitlements, PLIST_KEY_PATTERN), EXPECTED_ENTITLEMENTS);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes|UIFileSharingEnabled/);
  console.log('ios: no push entitlement, background mode or file sharing');

  assert.match(infoPlist, /NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  const extensionPlist = readText('expo-sharing-extension/Info.plist');
  assert.match(extensionPlist, /NSExtensionActivationSupportsText<\/key>\s*<true\/>/);
  assert.match(extensionPlist, /CFBundleDisplayName<\/key>\s*<string>Homewren</);
  console.log('ios: a home server and shared text are allowed');
}
