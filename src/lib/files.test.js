import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';
import { phone, resetPhone } from '../../test/phone';
import { files } from './files';

const EXPORT = { name: 'journal.json', type: 'json', text: '{}' };
// Android's picked file is the person's own. On iOS the app sees only a copy.
const THEIR_FILES = Platform.select({
  android: [['content://downloads/journal.json', 'text']],
  ios: [],
});

beforeEach(() => resetPhone());

test('an export is shared from the cache, and cleared from it later', async () => {
  await files.share(EXPORT);
  expect(phone.shared.map((path) => phone.files.get(path))).toEqual(['{}']);
  await files.clearCopies();
  expect(phone.files.size).toBe(0);
});

test('an export says so when sharing is unavailable', async () => {
  phone.canShare = false;
  await expect(files.share(EXPORT)).rejects.toThrow(/sharing isn't available/);
});

test('a picked file stays as it was and leaves no copy, whether or not it is read', async () => {
  phone.picked = 'text';
  expect(await files.pickText(() => {})).toBe('text');
  expect([...phone.files]).toEqual(THEIR_FILES);
  const refuse = (size) => {
    throw new Error(`${size} bytes`);
  };
  await expect(files.pickText(refuse)).rejects.toThrow('4 bytes');
  expect([...phone.files]).toEqual(THEIR_FILES);
});

test('a copy that the app was cut off from deleting goes at the next launch', async () => {
  Object.assign(phone, { picked: 'text', fault: { kind: 'from then on', callsLeft: 1 } });
  await Promise.allSettled([files.pickText(() => {})]);
  expect(phone.files.size).toBe(1);
  phone.fault = null;
  await files.clearCopies();
  expect([...phone.files]).toEqual(THEIR_FILES);
});

test('bytes that are not UTF-8 are marked in the text, for its reader to name the cause', async () => {
  phone.picked = Buffer.from('Kölsch;£5', 'latin1');
  expect(await files.pickText(() => {})).toBe('K\uFFFDlsch;\uFFFD5');
});
