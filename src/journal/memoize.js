// Remembers a function's results. Journals and spreadsheets repeat themselves, and exact arithmetic is
// slow where a phone interprets it.

/** By its argument, or by `keyOf` that. */
export function memoize(work, keyOf, results = new Map()) {
  return (value) => {
    const key = keyOf ? keyOf(value) : value;
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = work(value)));
    return result;
  };
}

/** For a part of the journal. It is replaced whenever it changes, so what was found in it stays true. */
export const memoizeWeakly = (work) => memoize(work, null, new WeakMap());
