import { JSONParser, TokenType } from '@streamparser/json';
import type { ParsedElementInfo, ParsedTokenInfo } from '@streamparser/json';
import type { ZodError } from 'zod';
import { BackupError } from '../../types/backup';
import { parseJson } from '../../utils/parseJson';
import { BACKUP_FORMAT, BACKUP_VERSION, entrySchema, headerSchema } from './format';
import type { BackupEntry, BackupHeader } from './format';

const SELECTED_PATHS = [...Object.keys(headerSchema.shape), 'memories.*'].map((key) => `$.${key}`);
// Without a buffer, the library decodes a string in pieces and drops a U+FEFF that starts one.
const STRING_BUFFER_BYTES = 64 * 1024;
// The library's time per value grows with the depth.
const MAX_DEPTH = 32;
const MEMORY_ARRAY_DEPTH = 2;
// A file with neither `format` nor a memory within this many characters is not read further.
const MAX_UNRECOGNISED_LENGTH = 1_000_000;
// No JSON string contains a line feed, so a match never starts inside one.
const OBJECT_LINE = /\n *\{[^\n]*\}/g;

export interface NumberedEntry {
  entry: BackupEntry;
  /** The position in the file, from 1. */
  memoryNumber: number;
}

function getFieldPath(error: ZodError): string | undefined {
  return error.issues[0]?.path.join('.');
}

/**
 * Parses a backup chunk by chunk, holding one memory at a time. Both methods throw `BackupError`.
 * Keys come in any order, so an invalid memory is reported only once `format` and `version` have
 * shown that the file is neither foreign nor newer.
 */
export function createBackupParser() {
  const parser = new JSONParser({
    paths: SELECTED_PATHS,
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTES,
  });
  const header: Record<string, unknown> = {};
  const entries: NumberedEntry[] = [];
  let entryError: BackupError | null = null;
  let memoryCount = 0;
  let characterCount = 0;
  let depth = 0;
  let lastString: unknown;
  let hasMemoryArray = false;
  let isInMemoryArray = false;
  /** The memory whose placeholder the library is reading. */
  let lineValue: unknown;

  const isRecognised = () => header.format === BACKUP_FORMAT || hasMemoryArray;

  function trackStructure({ token, value }: ParsedTokenInfo) {
    if (depth === 0 && token !== TokenType.LEFT_BRACE) throw new TypeError('Root is no object');
    if (token === TokenType.STRING) {
      lastString = value;
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) {
      depth -= 1;
      if (depth < MEMORY_ARRAY_DEPTH) isInMemoryArray = false;
    } else if (token === TokenType.LEFT_BRACE) {
      depth += 1;
    } else if (token === TokenType.LEFT_BRACKET) {
      depth += 1;
      isInMemoryArray ||= depth === MEMORY_ARRAY_DEPTH && lastString === 'memories';
      hasMemoryArray ||= isInMemoryArray;
    }
    if (depth > MAX_DEPTH) throw new RangeError(`Depth exceeds ${MAX_DEPTH}`);
  }

  function collectValue({ key, value, stack }: ParsedElementInfo) {
    if (stack.length === 1) {
      header[String(key)] = value;
      return;
    }
    if (entryError) return;
    memoryCount += 1;
    const result = entrySchema.safeParse(lineValue ?? value);
    if (result.success) {
      entries.push({ entry: result.data, memoryNumber: memoryCount });
    } else {
      const fieldPath = getFieldPath(result.error);
      const code = fieldPath?.endsWith('.repeat') ? 'invalidRepeat' : 'invalidMemory';
      entryError = new BackupError(code, { memoryNumber: memoryCount, fieldPath });
    }
  }

  function throwKnownError() {
    const { format, version } = header;
    if (format === undefined) return;
    if (format !== BACKUP_FORMAT) throw new BackupError('foreignFile');
    if (Number(version) > BACKUP_VERSION) throw new BackupError('newerFile');
    if (version === BACKUP_VERSION && entryError) throw entryError;
  }

  /**
   * An export has one memory on each line, which `JSON.parse` reads many times faster than the
   * library. The library receives a placeholder instead, and still checks all that surrounds it.
   */
  function parseObjectLine(line: string) {
    const isMemory = isInMemoryArray && depth === MEMORY_ARRAY_DEPTH;
    lineValue = isMemory ? parseJson(line) : undefined;
    parser.write(lineValue ? '\n{}' : line);
    lineValue = undefined;
  }

  function parseText(text: string) {
    let parsedLength = 0;
    for (const { 0: line, index } of text.matchAll(OBJECT_LINE)) {
      parser.write(text.slice(parsedLength, index));
      parseObjectLine(line);
      parsedLength = index + line.length;
    }
    parser.write(text.slice(parsedLength));
  }

  /** Returns the entries that `text` completes. */
  function parseChunk(text: string): NumberedEntry[] {
    characterCount += text.length;
    try {
      parseText(text);
    } catch {
      // The library's messages quote the file, so they are not kept as the cause.
      throwKnownError();
      throw new BackupError(isRecognised() ? 'malformedFile' : 'foreignFile');
    }
    throwKnownError();
    if (!isRecognised() && characterCount > MAX_UNRECOGNISED_LENGTH) {
      throw new BackupError('foreignFile');
    }
    return entries.splice(0);
  }

  function finishParsing(): BackupHeader {
    if (characterCount === 0) throw new BackupError('emptyFile');
    if (!parser.isEnded && isRecognised()) throw new BackupError('truncatedFile');
    if (header.format !== BACKUP_FORMAT) throw new BackupError('foreignFile');
    if (!hasMemoryArray) throw new BackupError('invalidHeader', { fieldPath: 'memories' });
    const result = headerSchema.safeParse(header);
    if (result.success) return result.data;
    throw new BackupError('invalidHeader', { fieldPath: getFieldPath(result.error) });
  }

  parser.onToken = trackStructure;
  parser.onValue = collectValue;
  return { parseChunk, finishParsing };
}
