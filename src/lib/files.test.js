import { readFileSync } from 'node:fs';
import { phone, resetPhone } from '../../test/phone';
import { files } from './files';

beforeEach(() => resetPhone());

test('an export is shared from the cache, and cleared from it later', async () => {
  await files.shareText('journal.json', '{}');
  expect(phone.shared.map((path) => phone.files.get(path))).toEqual(['{}']);
  await files.clearCopies();
  expect(phone.files.size).toBe(0);
});

test('an export says so when sharing is unavailable', async () => {
  phone.canShare = false;
  await expect(files.shareText('journal.json', '{}')).rejects.toThrow(/sharing isn't available/);
});

test('no copy of a picked file is left, whether or not it could be read', async () => {
  phone.picked = 'text';
  expect(await files.readPicked((file) => file.text())).toBe('text');
  expect(phone.files.size).toBe(0);
  await expect(files.readPicked(() => Promise.reject(new Error('bad')))).rejects.toThrow('bad');
  expect(phone.files.size).toBe(0);
});

test('a copy whose reading never ended is deleted at the next launch', async () => {
  phone.picked = 'text';
  await new Promise((begin) => files.readPicked(() => new Promise(() => begin())));
  expect(phone.files.size).toBe(1);
  await files.clearCopies();
  expect(phone.files.size).toBe(0);
});

test("the iOS picker opens a copy, so moving it never takes the person's own file", () => {
  const source = require.resolve('expo-document-picker/ios/DocumentPickerModule.swift');
  expect(readFileSync(source, 'utf8').match(/asCopy: \w+/g)).toEqual(['asCopy: true']);
});
