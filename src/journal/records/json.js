// Parses text that may be damaged.

// A quote inside a value is escaped, so this is found only where a record starts.
const RECORD_START = /(?=\{\s*"\w+"\s*:)/;
const WHOLE_RECORD = /^\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/;
const [SHORTEST_RECORD, USUAL_RECORD, LONGEST_RECORD] = [80, 230, 2000];
const MORE_THAN_PUNCTUATION = /[^\s,[\]]/;

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** `null` for text that does not parse. */
export function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * The flat records of a list that is cut short or garbled. An unreadable stretch gives a `null` for each
 * record that it has room for.
 */
export function salvageList(text) {
  let recordLength = USUAL_RECORD;
  return text.split(RECORD_START).flatMap((piece) => {
    const [whole = ''] = WHOLE_RECORD.exec(piece.slice(0, LONGEST_RECORD)) ?? [];
    const entries = whole ? [parseOrNull(whole)] : [];
    if (whole.length >= SHORTEST_RECORD) recordLength = whole.length + 1;
    const rest = piece.slice(whole.length);
    if (!MORE_THAN_PUNCTUATION.test(rest)) return entries;
    return entries.concat(Array(Math.max(1, Math.round(rest.length / recordLength))).fill(null));
  });
}
