import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { runExpoCommand } from './expoCli';

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/**
 * The permissions of Maven artifacts that the libraries depend on. Only Gradle downloads their
 * manifests, so the release checklist in docs/building.md confirms the list on a real build.
 */
const MAVEN_PERMISSIONS: Record<string, string[]> = {
  'androidx.biometric:biometric': [
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ],
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger': [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

export const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

async function queryAutolinking<Result>(command: string): Promise<Result> {
  return JSON.parse(await runExpoCommand('autolinking', [command, '-p', 'android', '--json']));
}

async function listLibraryDirectories(): Promise<string[]> {
  const { modules } = await queryAutolinking<ExpoModules>('resolve');
  const { reactNativePath, dependencies } =
    await queryAutolinking<ReactNativeModules>('react-native-config');
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

async function readPermissionAttributes(moduleDirectory: string) {
  const manifestPath = path.join(moduleDirectory, MANIFEST_PATH);
  if (!existsSync(manifestPath)) return [];
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []]
    .flat()
    .map((element) => element.$);
}

function listMavenPermissions(libraryDirectory: string): string[] {
  const buildFilePath = path.join(libraryDirectory, 'build.gradle');
  if (!existsSync(buildFilePath)) return [];
  const buildFile = readFileSync(buildFilePath, 'utf8');
  return Object.entries(MAVEN_PERMISSIONS)
    .filter(([artifact]) => buildFile.includes(artifact))
    .flatMap(([, permissions]) => permissions);
}

/** Merges the permissions of the app and its autolinked libraries, as Gradle does for a release. */
export async function listMergedPermissions(appDirectory: string): Promise<string[]> {
  const libraryDirectories = await listLibraryDirectories();
  const permissions = new Set(libraryDirectories.flatMap(listMavenPermissions));
  // The app comes last, because its removals override the libraries' declarations.
  for (const directory of [...libraryDirectories, appDirectory]) {
    for (const attributes of await readPermissionAttributes(directory)) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}
