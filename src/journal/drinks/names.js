// A drink's name: one line, counted in the characters that a reader sees.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { NAME_LENGTH } from '../limits';

// A character can be stacked with marks without end. This is room for a name of the longest emoji.
const MAX_CODE_UNITS = 16 * NAME_LENGTH;

const BREAKS = /[\0-\x1F\x7F-\x9F\u2028\u2029]+/g;

/** As much of some text as fits in a name. A space at its end stays, for the next word to be typed. */
export function fitName(text) {
  const line = text.replace(BREAKS, ' ').trimStart();
  if (line.length <= NAME_LENGTH) return line;

  let [name, count] = ['', 0];
  for (const character of splitGraphemes(line)) {
    count += 1;
    if (count > NAME_LENGTH || name.length + character.length > MAX_CODE_UNITS) break;
    name += character;
  }
  return name;
}

/** The name to store, or '' for none. */
export const cleanName = (text) => fitName(text).trimEnd();
