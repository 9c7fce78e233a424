export type SqlValue = string | number | null;

export interface SqlDriver {
  /** Executes one statement and returns its rows, each as an array of column values. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
}

export interface DatabaseFile {
  open: () => Promise<SqlDriver>;
  /** Requires every driver to be closed. */
  delete: () => Promise<void>;
}
