// Parses text that may be damaged.

// A quote inside a value is escaped, so this is found only where a record starts.
const RECORD_START = /(?=\{\s*"\w+"\s*:)/;
const WHOLE_RECORD = /^\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/;
const LONGEST_RECORD = 5000;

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

/** The flat records that are still whole in text that is cut short or garbled. */
export const wholeRecordsIn = (text) =>
  text
    .split(RECORD_START)
    .map((piece) => WHOLE_RECORD.exec(piece.slice(0, LONGEST_RECORD))?.[0])
    .map((whole) => whole && parseOrNull(whole))
    .filter(Boolean);
