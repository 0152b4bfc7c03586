import { FAILS, WORKS } from '../../test/memoryStorage';
import { phone, resetPhone } from '../../test/phone';
import { storage } from './storage.ios';

beforeEach(async () => {
  resetPhone({ settings: '{}', drinks: '[]' });
  phone.storage.plan('getItem', WORKS, FAILS);
  await storage.getItem('settings');
  await expect(storage.getItem('drinks')).rejects.toThrow();
});

test('a key that iOS could not read gets a long value before it is removed', async () => {
  await storage.multiRemove(['drinks', 'settings']);
  const writes = phone.storage.setItem.mock.calls;
  expect(writes.map(([key, text]) => [key, text.length > 1024])).toEqual([['drinks', true]]);
  expect(phone.storage.keys).toEqual({});
});

test('the keys are removed even if that write fails', async () => {
  phone.storage.plan('setItem', FAILS);
  await storage.multiRemove(['drinks', 'settings']);
  expect(phone.storage.keys).toEqual({});
});

test('a key that has been read since is not written over', async () => {
  await storage.getItem('drinks');
  await storage.multiRemove(['drinks']);
  expect(phone.storage.setItem).not.toHaveBeenCalled();
});
