// Refuses a picked file that is too large to parse safely.
import { UserError } from '../errors';
import { MAX_DRINKS, MAX_RATES } from '../limits';
import { DRINK, EXCHANGE_RATE } from '../records/checks';

const MAX_MEGABYTES = 40;

// The largest journal, with a field to spare in each record.
const MAX_VALUES =
  MAX_DRINKS * (DRINK.fields.length + 1) + MAX_RATES * (EXCHANGE_RATE.fields.length + 1);
const MAX_BRACKETS = MAX_DRINKS + MAX_RATES + 10_000;
const MAX_FIELD_NAMES = 100;

export function checkFileSize(size) {
  if (size > MAX_MEGABYTES * 1024 * 1024) {
    throw new UserError(`That file is over ${MAX_MEGABYTES} MB, more than any export.`);
  }
}

/** Where the string that opens at `start` closes: at a quote after an even number of backslashes. */
function endOfString(text, start) {
  for (let end = text.indexOf('"', start + 1); end > 0; end = text.indexOf('"', end + 1)) {
    let backslashes = 0;
    while (text[end - backslashes - 1] === '\\') backslashes += 1;
    if (backslashes % 2 === 0) return end;
  }
  return text.length;
}

/**
 * Parsing takes memory for each value, however short, and much more for each new field name. So they
 * are counted first, over all the texts together, by the punctuation outside their strings.
 */
export function checkValueCount(texts) {
  const fieldNames = new Set();
  let [brackets, commas, strings] = [0, 0, 0];
  for (const text of texts) {
    let lastString;
    for (let at = 0; at < text.length; at += 1) {
      const mark = text[at];
      if (mark === '"') {
        const end = endOfString(text, at);
        lastString = text.slice(at, end);
        strings += 1;
        at = end;
      } else if (mark === ':') fieldNames.add(lastString);
      else if (mark === ',') commas += 1;
      else if (mark === '{' || mark === '[') brackets += 1;
      else continue;

      if (
        commas > MAX_VALUES ||
        strings > 2 * MAX_VALUES ||
        brackets > MAX_BRACKETS ||
        fieldNames.size > MAX_FIELD_NAMES
      ) {
        throw new UserError("That file isn't an export: it holds more than any journal could.");
      }
    }
  }
}
