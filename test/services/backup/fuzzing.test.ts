import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { createBackupParser } from '../../../src/rules/backup/backupParser';
import { exportReadableData } from '../../../src/services/backup/recovery';
import { BackupError } from '../../../src/types/backup';
import { checkText, exportText, getLastSharedText, restoreText } from '../../support/backup';
import { buildDatabaseBytes } from '../../support/databaseBytes';
import { startTestApp } from '../../support/testApp';
import { createTestDevice } from '../../support/testDevice';

const SEED = 20270107;
const RUN_COUNT = 30;

const fixtureText = readFileSync('test/fixtures/export-v1.json', 'utf8');
const fixture = JSON.parse(fixtureText);

function assertProperty(arbitrary, predicate) {
  const property = fc.asyncProperty(arbitrary, predicate);
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });
}

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [key],
    ...listPaths(value[key]).map((path) => [key, ...path]),
  ]);
}

function replaceValue(path, value) {
  const document = JSON.parse(fixtureText);
  path.slice(0, -1).reduce((parent, key) => parent[key], document)[path.at(-1)] = value;
  return JSON.stringify(document);
}

/** A file that passes the check must restore, schedule, and export a file that passes again. */
async function expectRestoreOrRefusal(text) {
  const app = await startTestApp();
  const result = await checkText(app, text).catch((error) => error);
  if (result.preview) {
    await app.services.restore.restoreFile(result);
    await app.services.notifications.reconcileSchedule();
    const { preview } = await checkText(app, await exportText(app));
    expect(preview.keptCount).toBe(result.preview.memoryCount);
  } else {
    expect(result).toBeInstanceOf(BackupError);
  }
  await app.kill();
}

test('a backup with any stretch of text replaced is restored or refused', () => {
  const edit = fc.tuple(fc.nat(fixtureText.length), fc.nat(8), fc.string({ maxLength: 4 }));

  return assertProperty(edit, ([start, length, text]) =>
    expectRestoreOrRefusal(fixtureText.slice(0, start) + text + fixtureText.slice(start + length)),
  );
});

test('a backup with any value replaced is restored or refused', () => {
  const edit = fc.tuple(fc.constantFrom(...listPaths(fixture)), fc.jsonValue());

  return assertProperty(edit, ([path, value]) => expectRestoreOrRefusal(replaceValue(path, value)));
});

test('a backup with any instant moved by centuries is restored or refused', () => {
  const instantPaths = listPaths(fixture).filter((path) => /At$|Key$/.test(path.at(-1)));
  const date = fc.date({ min: new Date('0000-01-01'), max: new Date('9999-12-31') });

  return assertProperty(fc.tuple(fc.constantFrom(...instantPaths), date), ([path, value]) =>
    expectRestoreOrRefusal(replaceValue(path, value)),
  );
});

test('any note is parsed unchanged at any chunk length', () => {
  const character = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom('"', '\\', '\n', '\u2028', '\uFEFF', 'a'),
  );
  const input = fc.tuple(fc.string({ unit: character }), fc.integer({ min: 1, max: 40 }));

  return assertProperty(input, async ([untrimmedText, chunkLength]) => {
    const rawText = untrimmedText.trim();
    const text = JSON.stringify({ ...fixture, memories: [{ ...fixture.memories[0], rawText }] });
    const parser = createBackupParser();

    const chunks = text.match(new RegExp(`[^]{1,${chunkLength}}`, 'g'));

    expect(chunks.flatMap(parser.parseChunk)).toMatchObject([{ entry: { rawText } }]);
  });
});

test('a database with any bytes overwritten gives an export that restores, or a refusal', async () => {
  const intactBytes = await buildDatabaseBytes(40);
  const write = fc.tuple(fc.nat(intactBytes.length), fc.integer({ min: 1, max: 64 }), fc.nat(255));

  await assertProperty(fc.array(write, { minLength: 1 }), async (writes) => {
    const databaseBytes = Uint8Array.from(intactBytes);
    for (const [start, length, byte] of writes) databaseBytes.fill(byte, start, start + length);
    const device = createTestDevice({ databaseBytes });

    const result = await exportReadableData(device).catch((error) => error);

    if (result instanceof Error) return expect(result.code).toBe('unreadableDatabase');
    const app = await startTestApp();
    const { addedCount } = await restoreText(app, getLastSharedText(device));
    expect(addedCount).toBe(result.memoryCount);
    await app.kill();
  });
});
