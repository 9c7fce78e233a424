import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { OutgoingFile, ShareSheet } from '../ports/sharing';

const outputDirectory = new Directory(Paths.cache, 'outgoing');

/** Uses a handle, because appending with `File.write` crashes on iOS when the disk is full. */
async function writeFile(file: File, writeContent: OutgoingFile['writeContent']): Promise<void> {
  const encoder = new TextEncoder();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await writeContent((text) => handle.writeBytes(encoder.encode(text)));
  } finally {
    handle.close();
  }
}

async function shareFile({ name, mimeType, writeContent }: OutgoingFile): Promise<void> {
  const file = new File(outputDirectory, name);
  file.create({ intermediates: true, overwrite: true });
  try {
    await writeFile(file, writeContent);
  } catch (error) {
    file.delete();
    throw error;
  }
  // The file must outlive this call: on Android, the receiving app reads it later.
  await shareAsync(file.uri, { mimeType });
}

/** Reads the unresolved payloads, because resolving a shared URL would fetch it. */
function takeIncomingText(): string | null {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  clearSharedPayloads();
  const texts = payloads
    .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
    .map(({ value }) => value);
  return texts.length > 0 ? texts.join('\n') : null;
}

export const shareSheet: ShareSheet = {
  shareFile,
  takeIncomingText,
  async shareText(text) {
    await Share.share({ message: text });
  },
  async deleteSharedFiles() {
    if (outputDirectory.exists) outputDirectory.delete();
  },
};
