import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withFinalizedMod } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const PLIST_PATH = 'expo-sharing-extension/Info.plist';
const DISPLAY_NAME_PATTERN = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/** Gives the iOS share extension the app's name. expo-sharing has no option for it. */
const withShareExtensionName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const plistPath = join(modConfig.modRequest.platformProjectRoot, PLIST_PATH);
      const plist = await readFile(plistPath, 'utf8');
      await writeFile(plistPath, plist.replace(DISPLAY_NAME_PATTERN, config.name));
      return modConfig;
    },
  ]);

export default withShareExtensionName;
