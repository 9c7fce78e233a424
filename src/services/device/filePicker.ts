import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FilePicker, PickedFile } from '../ports/sharing';
import { isAndroid } from './platform';

// Mail and storage apps often label a JSON file as plain text or as binary data.
const MIME_TYPES = ['application/json', 'text/*', 'application/octet-stream'];
const CHUNK_BYTE_COUNT = 64 * 1024;

/** The directory into which expo-document-picker copies. */
const copyDirectory = new Directory(Paths.cache, 'DocumentPicker');

async function readChunks(file: File, handleChunk: (text: string) => Promise<void>): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const handle = file.open(FileMode.ReadOnly);
  try {
    let hasMoreBytes = true;
    while (hasMoreBytes) {
      const bytes = handle.readBytes(CHUNK_BYTE_COUNT);
      hasMoreBytes = bytes.length > 0;
      const text = decoder.decode(bytes, { stream: hasMoreBytes });
      if (text !== '') await handleChunk(text);
    }
  } finally {
    handle.close();
  }
}

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: MIME_TYPES,
    copyToCacheDirectory: isAndroid(),
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  if (!isAndroid()) {
    // iOS has already made a temporary copy, which copying to the cache would leave behind.
    copyDirectory.create({ idempotent: true });
    await file.move(copyDirectory, { overwrite: true });
  }
  return {
    name: asset.name,
    byteCount: file.size,
    readText: (handleChunk) => readChunks(file, handleChunk),
  };
}

export const filePicker: FilePicker = {
  pickFile,
  async deletePickedCopies() {
    if (copyDirectory.exists) copyDirectory.delete();
  },
};
