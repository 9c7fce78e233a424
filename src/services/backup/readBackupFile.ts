import { createBackupParser } from '../../rules/backup/backupParser';
import type { NumberedEntry } from '../../rules/backup/backupParser';
import { MAX_BACKUP_BYTES } from '../../rules/backup/format';
import type { BackupHeader } from '../../rules/backup/format';
import { BackupError } from '../../types/backup';
import type { ProgressOptions } from '../../types/backup';
import type { PickedFile } from '../ports/sharing';
import { reportProgress } from './progress';

/** Passes on the errors of `handleChunk`, and reports those of the file as `unreadableFile`. */
async function readChunks(file: PickedFile, handleChunk: (text: string) => Promise<void>) {
  let isHandlingChunk = false;
  try {
    await file.readText(async (text) => {
      isHandlingChunk = true;
      await handleChunk(text);
      isHandlingChunk = false;
    });
  } catch (error) {
    throw isHandlingChunk ? error : new BackupError('unreadableFile');
  }
}

/** Streams the file's memories to `handleEntries`. The file is valid only if this resolves. */
export async function readBackupFile(
  file: PickedFile,
  options: ProgressOptions,
  handleEntries: (entries: NumberedEntry[]) => Promise<void>,
): Promise<BackupHeader> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError('oversizedFile');
  const parser = createBackupParser();
  let characterCount = 0;
  await readChunks(file, async (text) => {
    const entries = parser.parseChunk(text);
    if (entries.length > 0) await handleEntries(entries);
    characterCount += text.length;
    // Most of a file is ASCII, so characters approximate bytes.
    await reportProgress(options, characterCount / Math.max(file.byteCount, 1));
  });
  return parser.finishParsing();
}
