import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { checkAndroidProject } from './native/checkAndroidProject';
import { checkBundle } from './native/checkBundle';
import { checkIosProject } from './native/checkIosProject';
import { PROJECT_ROOT, runExpoCommand, runInTemporaryDirectory } from './native/expoCli';
import { exportPhoneBundles } from './native/exportBundles';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/icons', 'plugins'];

async function generateNativeProjects(directory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  await symlink(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  await runExpoCommand('cli', ['prebuild', '--no-install'], directory);
}

async function checkNative(): Promise<void> {
  await runInTemporaryDirectory(async (directory) => {
    await generateNativeProjects(directory);
    await checkAndroidProject(path.join(directory, 'android'));
    checkIosProject(path.join(directory, 'ios'));
  });
  for (const bundle of await exportPhoneBundles()) checkBundle(bundle);
}

void checkNative();
