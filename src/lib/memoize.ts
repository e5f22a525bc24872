/** Caches compute's result per argument list. Intl formatters take milliseconds to construct on a phone. */
export function memoize<Arguments extends (string | number | boolean)[], Result>(
  compute: (...values: Arguments) => Result,
): (...values: Arguments) => Result {
  const results = new Map<string, Result>();
  return (...values) => {
    const key = values.join('|');
    const result = results.get(key) ?? compute(...values);
    results.set(key, result);
    return result;
  };
}
