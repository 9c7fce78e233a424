/** Collects up to `maxCount` values, at least one, from a sequence that may never end. */
export function takeFirst<Value>(sequence: Generator<Value>, maxCount: number): Value[] {
  const values: Value[] = [];
  for (const value of sequence) {
    values.push(value);
    if (values.length >= maxCount) break;
  }
  return values;
}
