export interface Page<Row> {
  rows: Row[];
  /** Null on the last page. */
  nextOffset: number | null;
}
