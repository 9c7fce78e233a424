// An export has one top-level field, and then one memory, on each line. The parser accepts any
// layout, and is fastest on this one.
import type { BackupEntry, BackupHeader } from './format';

export const DOCUMENT_END = '\n  ]\n}\n';

/** Formats the document up to the opening bracket of `memories`. */
export function formatHeader(header: BackupHeader): string {
  const lines = Object.entries(header).map(
    ([key, value]) => `  "${key}": ${JSON.stringify(value)},\n`,
  );
  return `{\n${lines.join('')}  "memories": [`;
}

export function formatEntries(entries: BackupEntry[]): string {
  return entries.map((entry) => `\n    ${JSON.stringify(entry)}`).join(',');
}
