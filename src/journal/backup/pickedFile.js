// Reads a file that was picked for a restore: an export, or the raw text of a damaged journal.
import { UserError } from '../errors';
import { isObject, parseOrNull } from '../records/json';
import { readTexts } from '../records/readRecords';
import { joinRecords, LIST_KEYS } from '../records/storageKeys';
import { readExport, scanExport } from './exportFile';
import { checkFileSize, checkValueCount } from './fileLimits';
import { damageText } from './summaries';

const NOT_AN_EXPORT = "That file isn't an export from this app.";
const NOT_LOADED = 'part of the journal had not loaded when that file was made';
const SAVED_AGAIN = 'If another program saved it, use the original.';

const OUR_START = /^\{\s*"(?:formatVersion|exportedAt|drinks|settings|rates|raw)"/;
// Text with separators, and with no sign of being markup, binary or records.
const TABLE = /^(?![{[<%]|[^]*(?:\0|\{\s*"))[^]*[,;\t]/;

/** Why a file that starts with this text cannot be restored. */
function causeFor(start) {
  if (start === '') return 'That file is empty.';
  // This is how UTF-16 reads.
  if (start.includes('\0') && OUR_START.test(start.replace(/[\0\uFFFD]/g, ''))) {
    return `That export is in another text encoding. ${SAVED_AGAIN}`;
  }
  return TABLE.test(start)
    ? 'That looks like a spreadsheet. To add its drinks, use “Import a spreadsheet” in Settings.'
    : NOT_AN_EXPORT;
}

/** The keys' texts, followed by the reading of what only the spare copy held. */
function readKeys(texts, spare, gaps) {
  checkValueCount(Object.values(texts).filter((text) => typeof text === 'string'));
  const reading = readTexts(texts);
  const records = spare ? joinRecords(reading.records, spare.records) : reading.records;
  return { ...reading, records, gaps: gaps ?? reading.gaps };
}

function readRaw({ raw, unreadable, spare }) {
  if (!isObject(raw) || !Array.isArray(unreadable)) return null;
  return readKeys(raw, readExport(spare), unreadable.length > 0 ? [NOT_LOADED] : null);
}

function scan(text) {
  const reading = scanExport(text, 'that file');
  if (!text.startsWith('{"raw"')) return reading;
  // The keys' texts are strings, which a scan passes over. They parse once closed after their last brace.
  const [keys] = text.split('"unreadable"', 1);
  const start = keys.slice(0, keys.lastIndexOf('}') + 1);
  const closed = parseOrNull(`${start}}`) ?? parseOrNull(`${start}"}}`);
  return readKeys(closed?.raw ?? {}, reading, reading.gaps);
}

function read(text) {
  if (!/^[{[]/.test(text)) return null;
  checkValueCount([text]);
  const file = parseOrNull(text);
  if (file) return readExport(file) ?? readRaw(file);
  return OUR_START.test(text) ? scan(text) : null;
}

/** Returns the file's reading, or refuses it whole with the cause. */
export function readPickedFile(fileText) {
  checkFileSize(fileText.length);
  // Trimming also takes off a byte-order mark.
  const text = fileText.trim();
  const reading = read(text);
  if (!reading) throw new UserError(causeFor(text.slice(0, 500)));
  const { records } = reading;
  if (!records.settings && LIST_KEYS.every((key) => records[key].length === 0)) {
    throw new UserError(
      `That file holds nothing that can be restored. ${damageText(reading) ?? ''}`.trim(),
    );
  }
  if (text.includes('\uFFFD')) reading.cause ??= `Some of its letters are garbled. ${SAVED_AGAIN}`;
  return reading;
}
