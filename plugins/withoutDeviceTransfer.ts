import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, `${RESOURCE_NAME}.xml`), RULES);
      return modConfig;
    },
  ]);

/** Since Android 12, `allowBackup: false` no longer prevents a device-to-device transfer. */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

export default withoutDeviceTransfer;
