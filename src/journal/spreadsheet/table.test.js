import { Buffer } from 'node:buffer';
import { exportOf } from '../../../test/journals';
import { preview } from '../../../test/spreadsheets';

const ROWS = [
  ['Date', 'Beer', 'Price'],
  ['2025-03-14', 'Amber', '5.50'],
  ['2025-03-15', 'Porter', '6'],
];
const joined = (delimiter, newline = '\n') => ROWS.map((row) => row.join(delimiter)).join(newline);
const CLEAN = joined(',');

test.each([
  ['semicolons and decimal commas', joined(';').replace('.', ',')],
  ['tabs', joined('\t')],
  ['spaces after the commas', joined(', ')],
  ['every cell in quotes', `\uFEFF"${joined('","', '"\r\n"')}"`],
  ["an old Mac's line ends", joined(',', '\r')],
  ['two kinds of line end', CLEAN.replace('\n', '\r\n')],
  ['a title above the header', `Beer, by date\nExport date,2025-04-01\n,,\n${CLEAN}`],
  ["Excel's hint", `sep=;\n${joined(';')}`],
  ['empty rows', `${'\n'.repeat(100)}${joined(',', '\n,,\n  \n')}\n\n`],
  ['a comma after each row', `Date,Beer,Price\n2025-03-14,Amber,5.50,\n2025-03-15,Porter,6,`],
])('a file with %s reads as the clean one', (_, text) => {
  const { drinks, leftOut } = preview(text);
  expect(drinks).toMatchObject([
    { dayKey: '2025-03-14', name: 'Amber', price: 550 },
    { dayKey: '2025-03-15', name: 'Porter', price: 600 },
  ]);
  expect(leftOut).toEqual([]);
});

test('a line number counts the title, empty rows and the lines within a cell', () => {
  const text = 'My year\r\n\r\nDate,Beer\r\n2025-03-14,"Amber\r\nale"\r\n\r\n,Porter';
  expect(preview(text)).toMatchObject({
    drinks: [{ name: 'Amber ale' }],
    leftOut: [{ cause: 'no date', line: 7 }],
  });
});

test('a row whose cells happen to read like titles is not the header', () => {
  const text = 'Date,What,Who paid,Why,Qty\n2025-03-14,Beer,Free,First date,2';
  expect(preview(text).drinks).toHaveLength(2);
});

const savedAs = (encoding, text) => Buffer.from(text, encoding).toString();

test.each([
  ['nothing', ' \n', /is empty/],
  ['only a header', 'Date,Drinks', /no rows under “Date” and “Drinks”/],
  ['a workbook', 'PK\x03\x04\x14\0\x06\0[Content_Types].xml', /save it as “CSV UTF-8”/],
  ['UTF-16', savedAs('utf16le', `\uFEFF${CLEAN}`), /“CSV UTF-8”/],
  ['a name in Latin-1', savedAs('latin1', 'Date,Beer\n2025-03-14,Kölsch'), /“CSV UTF-8”/],
  ['a sign in Latin-1', savedAs('latin1', 'Date,Price (£)\n2025-03-14,5'), /“CSV UTF-8”/],
  ["a journal's export", JSON.stringify(exportOf()), /Use “Restore from an export”/],
  ['a stray quote', CLEAN.replace('Amber', '"Old" Amber'), /mark on line 2 is never closed/],
  ['over 20 MB', CLEAN.padEnd(20 * 1024 * 1024 + 1), /over 20 MB/],
  ['over 2 million cells', CLEAN + ','.repeat(2e6), /over 2 million cells/],
  ['millions of quotes', CLEAN + '"'.repeat(2e6), /too many quotation marks/],
  ['over 2 million lines', CLEAN + '\r'.repeat(2e6), /over 2 million cells/],
])('a file that holds %s is refused with the cause', (_, text, cause) => {
  expect(() => preview(text)).toThrow(cause);
});

test('text that is not UTF-8 does no harm in a column that is not used', () => {
  const text = savedAs('latin1', 'Date,Drinks,Café\n2025-03-14,2,Köln');
  expect(preview(text).drinks).toHaveLength(2);
});
