import { createSearchIndex } from '../../rules/search/searchIndex';
import type { Database } from '../storage/database';
import { selectDocumentPage, selectDocuments } from '../storage/search';
import type { DocumentCursor } from '../storage/search';

const READ_BATCH_SIZE = 200;

/** Calls `action` for each value, yielding to the event loop between slices. */
export type SliceRunner = <Value extends { text: string }>(
  values: Value[],
  action: (value: Value) => void,
) => Promise<void>;

/** An index with the work that remains to bring it in line with the database. */
export function createIndexBuild(database: Database, runInSlices: SliceRunner) {
  const index = createSearchIndex();
  const changedIds: string[] = [];
  let cursor: DocumentCursor | null = null;
  let phase: 'notStarted' | 'scanning' | 'scanned' = 'notStarted';

  async function indexNextPage() {
    phase = 'scanning';
    const documents = await database.read((connection) =>
      selectDocumentPage(connection, cursor, READ_BATCH_SIZE),
    );
    await runInSlices(documents, index.setDocument);
    const lastDocument = documents[READ_BATCH_SIZE - 1];
    if (lastDocument) cursor = { createdAt: lastDocument.createdAt, rowId: lastDocument.rowId };
    else phase = 'scanned';
  }

  async function indexChanges() {
    const memoryIds = changedIds.slice(0, READ_BATCH_SIZE);
    const documents = await database.read((connection) => selectDocuments(connection, memoryIds));
    const storedIds = new Set(documents.map((document) => document.id));
    memoryIds.filter((id) => !storedIds.has(id)).forEach(index.removeDocument);
    await runInSlices(documents, index.setDocument);
    changedIds.splice(0, memoryIds.length);
  }

  return {
    index,
    /** Whether every memory has been indexed at least once. */
    isScanned: () => phase === 'scanned',
    isCurrent: () => phase === 'scanned' && changedIds.length === 0,
    queueChanges(memoryIds: string[]) {
      if (phase !== 'notStarted') changedIds.push(...memoryIds);
    },
    /** Indexes one batch. Calls must not overlap. After a failure, the next call repeats the batch. */
    indexNextBatch: () => (changedIds.length > 0 ? indexChanges() : indexNextPage()),
  };
}
