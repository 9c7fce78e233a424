export function groupBy<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function splitIntoBatches<Value>(values: readonly Value[], batchSize: number): Value[][] {
  const batches: Value[][] = [];
  for (let start = 0; start < values.length; start += batchSize) {
    batches.push(values.slice(start, start + batchSize));
  }
  return batches;
}

/** Returns `rows` with the row whose id is `id` replaced by `transform(row)`. */
export function updateById<Row extends { id: string }>(
  rows: readonly Row[],
  id: string,
  transform: (row: Row) => Row,
): Row[] {
  return rows.map((row) => (row.id === id ? transform(row) : row));
}

/** Keeps the first value for each key. */
export function removeDuplicates<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string,
): Value[] {
  return [...groupBy(values, getKey).values()].flatMap((group) => group.slice(0, 1));
}
