// Splits a file's text into a header and the rows beneath it, or refuses it whole.
import { parse } from 'papaparse';
import { UserError } from '../errors';
import { grouped } from '../format';
import { memoize } from '../memoize';
import { DRINK_ROLES, readTitle } from './headers';

const MAX_MEGABYTES = 20;
const MAX_CELLS = 2_000_000;
// Beyond the two that each cell may have.
const MAX_QUOTES = 1_000_000;

const DELIMITERS = [',', ';', '\t'];
// The header is looked for in this much of the file.
const HEAD = { length: 32_768, rows: 30 };

export const notUtf8 = () =>
  new UserError(
    "That file isn't a CSV in UTF-8. In your spreadsheet, save it as “CSV UTF-8” and import that.",
  );

export function checkSpreadsheetSize(size) {
  if (size > MAX_MEGABYTES * 1024 * 1024) {
    throw new UserError(`That file is over ${MAX_MEGABYTES} MB, which is too large to import.`);
  }
}

/** It stops once there are more than `most`. */
function countOf(mark, text, most = MAX_CELLS) {
  let count = 0;
  for (let at = text.indexOf(mark); at >= 0 && count <= most; count += 1) {
    at = text.indexOf(mark, at + 1);
  }
  return count;
}

// Parsing takes memory for each cell, however short, so they are counted first, by what ends them.
function refuseCrowded(text, delimiter) {
  if (text.length <= MAX_CELLS) return;
  const lineCount = Math.max(countOf('\n', text), countOf('\r', text));
  const cellCount = lineCount + countOf(delimiter, text);
  if (cellCount > MAX_CELLS) {
    throw new UserError('That file has over 2 million cells, which is too many to import.');
  }
  const mostQuotes = 2 * cellCount + MAX_QUOTES;
  if (countOf('"', text, mostQuotes) > mostQuotes) {
    throw new UserError('That file has too many quotation marks to be a spreadsheet.');
  }
}

const plainLines = (text) => text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');

export const isFilled = (cell) => cell.trim() !== '';

/** Calls `visit(cells, start, errors, parser)` for each row that is not empty. */
function eachRow(text, delimiter, visit) {
  let start = 0;
  parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      if (data.some(isFilled)) visit(data, start, errors, parser);
      start = meta.cursor;
    },
  });
}

/** It counts most to name a log's columns, then to hold no number, then to name more, then to be wider. */
function likenessToHeader(titles) {
  const roles = titles.flatMap((title) => title.roles.map(({ role }) => role));
  const isOfLog = roles.includes('date') && roles.some((role) => DRINK_ROLES.includes(role));
  const isAllWords = isOfLog && !titles.some(({ title }) => /\d/.test(title));
  const knownCount = titles.filter((title) => title.roles.length > 0).length;
  const width = titles.filter(({ title }) => title).length;
  return 1e6 * (isOfLog + isAllWords) + 1e3 * knownCount + width;
}

/** The first of the rows most like a header, under whichever separator makes it so. */
function findHeader(head) {
  const titleOf = memoize(readTitle);
  let best = { likeness: 0 };
  for (const delimiter of DELIMITERS) {
    let rowCount = 0;
    eachRow(head, delimiter, (cells, start, _, parser) => {
      const titles = cells.map(titleOf);
      const likeness = likenessToHeader(titles);
      if (likeness > best.likeness) best = { likeness, titles, delimiter, start };
      rowCount += 1;
      if (rowCount === HEAD.rows) parser.abort();
    });
  }
  return best;
}

/** Returns the header's `titles`, the `rows` as lists of text, and `lineOf` a row's index. */
export function readTable(file) {
  checkSpreadsheetSize(file.length);
  const head = plainLines(file.slice(0, HEAD.length));
  // A workbook, a picture and UTF-16 all have a zero among their first bytes.
  if (head.slice(0, 12).includes('\0')) throw notUtf8();
  if (/^\s*\{[^]*"(formatVersion|dayKey|raw)"/.test(head)) {
    throw new UserError('That is an export of a journal. Use “Restore from an export” for it.');
  }

  const header = findHeader(head);
  refuseCrowded(file, header.delimiter ?? DELIMITERS[0]);
  if (!header.titles) throw new UserError('That file is empty.');

  const text = plainLines(file);
  const lineAt = (start) => countOf('\n', text.slice(0, start)) + 1;
  const [rows, starts] = [[], []];
  eachRow(text, header.delimiter, (cells, start, errors) => {
    // The rows after a stray quotation mark would vanish into its cell.
    if (errors.length > 0 && cells.some((cell) => cell.trim().includes('\n'))) {
      throw new UserError(`A quotation mark on line ${grouped(lineAt(start))} is never closed.`);
    }
    if (start <= header.start) return;
    // A copy has no spare capacity, which would be most of a narrow sheet's memory.
    rows.push(cells.slice());
    starts.push(start);
  });
  return { titles: header.titles, rows, lineOf: (row) => lineAt(starts[row]) };
}
