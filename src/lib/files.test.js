import { phone, resetPhone } from '../../test/phone';
import { files } from './files';

beforeEach(() => resetPhone());

test('an export is shared from the cache, and cleared from it later', async () => {
  await files.shareText('journal.json', '{}');
  expect(phone.shared.map((path) => phone.cache.get(path))).toEqual(['{}']);
  await files.clearCopies();
  expect(phone.cache.size).toBe(0);
});

test('an export says so when sharing is unavailable', async () => {
  phone.canShare = false;
  await expect(files.shareText('journal.json', '{}')).rejects.toThrow(/sharing isn't available/);
});

test("the picker's copy is deleted whether or not it could be read", async () => {
  phone.picked = 'text';
  expect(await files.readPicked((file) => file.text())).toBe('text');
  expect(phone.cache.size).toBe(0);
  await expect(files.readPicked(() => Promise.reject(new Error('bad')))).rejects.toThrow('bad');
  expect(phone.cache.size).toBe(0);
});
