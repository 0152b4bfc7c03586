import { Buffer } from 'node:buffer';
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

const cutOffAfter = (callsLeft) => (phone.fault = { kind: 'from then on', callsLeft });

test.each([
  [0, OLD],
  [2, OLD],
  [3, OLD],
  [4, OLD],
  [5, NEW],
])('cut off after %d calls, a replacement leaves a whole copy', async (calls, copy) => {
  await replaceWith(OLD);
  cutOffAfter(calls);
  await expect(replaceWith(NEW)).rejects.toThrow();
  phone.fault = null;
  expect(await held()).toEqual(copy);

  spareFile.remove();
  expect(phone.files.size).toBe(0);
});

test('half of a first copy is no copy', async () => {
  cutOffAfter(2);
  await expect(replaceWith(NEW)).rejects.toThrow();
  phone.fault = null;
  expect(await held()).toEqual([null, []]);
});

test('a copy that ends in the middle of a character still gives its text', async () => {
  await replaceWith(OLD);
  const [uri] = phone.files.keys();
  phone.files.set(uri, Buffer.from('Stout 🍺').subarray(0, -1));
  expect(await spareFile.read()).toBe('Stout \uFFFD');
});
