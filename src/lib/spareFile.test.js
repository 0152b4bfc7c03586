import { Platform } from 'react-native';
import { phone, resetPhone } from '../../test/phone';
import { spareFile } from './spareFile';

const [OLD, NEW] = [
  ['old text', ['settings']],
  ['new text', ['settings', 'drinks.2']],
];

const replaceWith = ([text, keys]) => spareFile.replace(() => text, keys);
const held = async () => [await spareFile.read(), spareFile.keys()];

beforeEach(() => resetPhone());

test('the spare copy is one file, where no backup reaches', async () => {
  for (let count = 0; count < 11; count += 1) await replaceWith(OLD);
  await replaceWith(NEW);
  expect(await held()).toEqual(NEW);
  const folder = Platform.select({ ios: 'file:///cache/', android: 'file:///documents/' });
  expect([...phone.files.keys()]).toEqual([expect.stringMatching(folder)]);
});

test.each([
  [0, OLD],
  [1, OLD],
  [2, OLD],
  [3, OLD],
  [4, NEW],
])('cut off after %d changes, a replacement leaves a whole copy', async (changes, copy) => {
  await replaceWith(OLD);
  phone.fileChangesLeft = changes;
  await expect(replaceWith(NEW)).rejects.toThrow();
  expect(await held()).toEqual(copy);

  phone.fileChangesLeft = Infinity;
  spareFile.remove();
  expect(phone.files.size).toBe(0);
});

test('half of a first copy is no copy', async () => {
  phone.fileChangesLeft = 2;
  await expect(replaceWith(NEW)).rejects.toThrow();
  expect(await held()).toEqual([null, []]);
});
