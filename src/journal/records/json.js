// Parses text that may be damaged.

// A quote inside a value is escaped, so this is found only where a record starts.
const RECORD_START = /(?=\{\s*"\w+"\s*:)/;
const WHOLE_RECORD = /^\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/;
const LONGEST_RECORD = 2000;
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

/** The flat records of a list that is cut short or garbled, with `null` for each unreadable stretch. */
export const salvageList = (text) =>
  text.split(RECORD_START).flatMap((piece) => {
    const [whole = ''] = WHOLE_RECORD.exec(piece.slice(0, LONGEST_RECORD)) ?? [];
    const entries = whole ? [parseOrNull(whole)] : [];
    return MORE_THAN_PUNCTUATION.test(piece.slice(whole.length)) ? [...entries, null] : entries;
  });
