const MAX_ENTRY_COUNT = 4000;

/** Caches the results of a pure function whose parameters serialise as JSON. */
export function memoise<
  Parameters extends unknown[],
  Result extends object | string | number | null,
>(compute: (...parameters: Parameters) => Result): (...parameters: Parameters) => Result {
  const results = new Map<string, Result>();
  return (...parameters) => {
    const key = JSON.stringify(parameters);
    const cachedResult = results.get(key);
    if (cachedResult !== undefined) return cachedResult;
    if (results.size >= MAX_ENTRY_COUNT) results.clear();
    const result = compute(...parameters);
    results.set(key, result);
    return result;
  };
}
