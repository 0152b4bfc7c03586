// Remembers a function's results by its argument, or by `keyOf` that. Journals and spreadsheets repeat
// themselves, and exact arithmetic is slow where a phone interprets it.

export function memoize(work, keyOf) {
  const results = new Map();
  return (value) => {
    const key = keyOf ? keyOf(value) : value;
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = work(value)));
    return result;
  };
}
