import type { FilePicker, PickedFile, ShareSheet } from '../../src/services/ports/sharing';

interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

const READ_CHUNK_BYTES = 64 * 1024;

export function createShareSheetStandIn() {
  const state = {
    sharedTexts: [] as string[],
    sharedFiles: [] as SharedFile[],
    incomingText: null as string | null,
  };
  const shareSheet: ShareSheet = {
    shareText: async (text) => void state.sharedTexts.push(text),
    async shareFile({ name, mimeType, writeContent }) {
      const chunks: string[] = [];
      await writeContent((text) => chunks.push(text));
      state.sharedFiles.push({ name, mimeType, content: chunks.join('') });
    },
    async deleteSharedFiles() {
      state.sharedFiles = [];
    },
    takeIncomingText() {
      const { incomingText } = state;
      state.incomingText = null;
      return incomingText;
    },
  };
  return { ...shareSheet, state };
}

export function createPickedFile(name: string, bytes: Uint8Array): PickedFile {
  return {
    name,
    byteCount: bytes.length,
    async readText(handleChunk) {
      const decoder = new TextDecoder('utf-8', { fatal: true });
      for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
        const chunk = bytes.subarray(offset, offset + READ_CHUNK_BYTES);
        await handleChunk(decoder.decode(chunk, { stream: true }));
      }
    },
  };
}

export function createFilePickerStandIn() {
  const state = { nextFile: null as PickedFile | null, pickedCopyCount: 0 };
  const filePicker: FilePicker = {
    async pickFile() {
      if (state.nextFile) state.pickedCopyCount += 1;
      return state.nextFile;
    },
    async deletePickedCopies() {
      state.pickedCopyCount = 0;
    },
  };
  return { ...filePicker, state };
}
