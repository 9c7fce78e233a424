import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const OFFLINE_ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs one of the expo package's executables without network access, and returns its stdout. */
export async function runExpoCommand(
  executable: 'cli' | 'autolinking',
  commandArguments: string[],
  cwd = PROJECT_ROOT,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve(`expo/bin/${executable}`), ...commandArguments],
    { cwd, env: OFFLINE_ENVIRONMENT },
  );
  return stdout;
}

export async function runInTemporaryDirectory<Result>(
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'homewren-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
