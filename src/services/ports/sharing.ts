export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Produces the content in chunks, so that a large file is never held in memory whole. */
  writeContent: (appendText: (text: string) => void) => Promise<void>;
}

/** Both share methods also resolve when the user cancels the sheet. */
export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Deletes every file that `shareFile` wrote. */
  deleteSharedFiles: () => Promise<void>;
  /** Returns and clears the text that another app shared with this one. */
  takeIncomingText: () => string | null;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Calls `handleChunk` with consecutive chunks of the file, decoded as UTF-8 without a BOM. */
  readText: (handleChunk: (text: string) => Promise<void>) => Promise<void>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the temporary copies that `pickFile` made. */
  deletePickedCopies: () => Promise<void>;
}
