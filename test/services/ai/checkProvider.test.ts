import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { WRONG_KEY } from '../../support/aiServer';
import { startServer } from './fixture';

function runCheck({ address, model, key }) {
  const env = { ...process.env, AI_ADDRESS: address, AI_MODEL: model, AI_KEY: key };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/checkProvider.ts'], {
    env,
  });
}

test('check:provider exits 0 for a working provider', async () => {
  const server = await startServer();

  const { stdout } = await runCheck(server.connection);

  expect(stdout).toMatch(/organise passed.*ask passed/s);
});

test('check:provider exits 1 and names a wrong key', async () => {
  const server = await startServer();

  await expect(runCheck({ ...server.connection, key: WRONG_KEY })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('invalidKey'),
  });
});
