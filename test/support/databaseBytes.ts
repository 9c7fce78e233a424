// Builds and damages the bytes of a real database file.
import { createDatabaseFileStandIn } from '../standIns/databaseFile';
import { addNumberedMemories } from './backupHousehold';
import { startTestApp } from './testApp';

export const PAGE_BYTES = 4096;

export async function buildDatabaseBytes(memoryCount: number): Promise<Uint8Array> {
  const app = await startTestApp();
  await app.services.settings.updateSettings({ isFirstRunComplete: true });
  await addNumberedMemories(app, memoryCount);
  await app.kill();
  return app.device.databaseFile.readBytes();
}

/** Executes `sql` on a copy of `bytes`, and returns its rows and the resulting file. */
export async function executeOnBytes(bytes: Uint8Array, sql: string) {
  const file = createDatabaseFileStandIn(bytes);
  const rows = await (await file.open()).execute(sql);
  return { rows, bytes: file.readBytes() };
}

export function findTextOffset(bytes: Uint8Array, text: string, startOffset = 0): number {
  return Buffer.from(bytes).indexOf(text, startOffset);
}

export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return Buffer.compare(first, second) === 0;
}

/** Returns a copy in which the page that contains `offset` is overwritten. */
export function damagePage(bytes: Uint8Array, offset: number): Uint8Array {
  const pageStart = offset - (offset % PAGE_BYTES);
  return Uint8Array.from(bytes).fill(0xff, pageStart, pageStart + PAGE_BYTES);
}

export function damagePageWithText(bytes: Uint8Array, text: string): Uint8Array {
  return damagePage(bytes, findTextOffset(bytes, text));
}

/** `name` is that of a table or an index. */
export async function findRootPageOffset(bytes: Uint8Array, name: string): Promise<number> {
  const query = `SELECT rootpage FROM sqlite_master WHERE name = '${name}'`;
  const { rows } = await executeOnBytes(bytes, query);
  return (Number(rows[0]?.[0]) - 1) * PAGE_BYTES;
}

/** Overwrites the first occurrence of `text`, leaving the page's structure intact. */
export function garbleText(bytes: Uint8Array, text: string, startOffset = 0): Uint8Array {
  const offset = findTextOffset(bytes, text, startOffset);
  return Uint8Array.from(bytes).fill('#'.charCodeAt(0), offset, offset + text.length);
}
