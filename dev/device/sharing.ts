import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker, ShareSheet } from '../../src/services/ports/sharing';
import { ignoreRejection } from '../../src/utils/async';
import { createPickedFile } from '../../test/standIns/sharing';
import type { DeviceStore } from './deviceState';

const MAX_SHARED_TEXT_COUNT = 20;

/** Downloads shared files. Shared text is recorded and, where permitted, copied. */
export function createBrowserShareSheet(store: DeviceStore): ShareSheet {
  const objectUrls: string[] = [];
  return {
    async shareText(text) {
      const sharedTexts = [...store.getState().sharedTexts, text].slice(-MAX_SHARED_TEXT_COUNT);
      store.updateState({ sharedTexts });
      ignoreRejection(navigator.clipboard.writeText(text));
    },
    async shareFile({ name, mimeType, writeContent }) {
      const chunks: string[] = [];
      await writeContent((text) => chunks.push(text));
      const link = document.createElement('a');
      link.download = name;
      link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
      objectUrls.push(link.href);
      link.click();
    },
    async deleteSharedFiles() {
      objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
    },
    takeIncomingText() {
      const { incomingText } = store.getState();
      if (incomingText !== null) store.updateState({ incomingText: null });
      return incomingText;
    },
  };
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? createPickedFile(file.name, new Uint8Array(await file.arrayBuffer())) : null;
  },
  // A browser makes no copy of a picked file.
  deletePickedCopies: async () => undefined,
};
