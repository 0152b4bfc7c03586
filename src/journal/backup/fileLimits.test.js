import { execFileSync } from 'node:child_process';
import { checkFileSize, checkValueCount } from './fileLimits';

test('a file may be 40 MB and no more', () => {
  expect(() => checkFileSize(40 * 1024 * 1024)).not.toThrow();
  expect(() => checkFileSize(40 * 1024 * 1024 + 1)).toThrow(/over 40 MB/);
});

const manyFields = Array.from({ length: 101 }, (_, index) => `"field${index}":0`).join();

test.each([
  ['commas', ','.repeat(1_200_000)],
  ['braces', '{'.repeat(130_000)],
  ['brackets', '['.repeat(130_000)],
  ['field names', manyFields],
])('too many %s count outside a string, and not inside one', (_, marks) => {
  expect(() => checkValueCount([JSON.stringify(['\\', `"${marks}`])])).not.toThrow();
  expect(() => checkValueCount([`"\\\\"${marks}`])).toThrow(/more than any journal/);
  expect(() => checkValueCount(['["cut sh', marks])).toThrow(/more than any journal/);
});

test('files that would exhaust a 256 MB heap are refused within it', () => {
  const script = String.raw`
    const { readPickedFile } = require('./scripts/loadSource').loadSource('src/journal/backup/pickedFile.js');
    const ownKeys = () => '[' + Array.from({ length: 115000 }, (_, object) =>
      '{' + [...'abcdefghi'].map((key) => '"' + key.repeat(24) + object + '":0') + '}') + ']';
    for (const make of [
      () => '['.repeat(2e7) + ']'.repeat(2e7),
      () => '[' + '0,'.repeat(2e7) + '0]',
      () => '{"drinks":"' + '{"a":'.repeat(7e6),
      () => '{"unreadable":[],"raw":{"drinks":"' + '\\u005b'.repeat(6e6) + '"}}',
      () => '{"formatVersion":3,"rates":[],"drinks":' + ownKeys() + '}',
      () => JSON.stringify({ raw: { drinks: ownKeys() }, unreadable: [] }),
    ]) {
      try {
        readPickedFile(make());
      } catch (error) {
        console.log(error.message);
      }
    }`;
  const output = execFileSync(process.execPath, ['--max-old-space-size=256', '-e', script]);
  expect(String(output).match(/more than any journal/g)).toHaveLength(6);
});
