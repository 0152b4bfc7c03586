// A stand-in for AsyncStorage on iOS, written from RNCAsyncStorage.mm. A manifest lists the keys. It
// holds a short value itself, and `null` for a long one, which is in a file of its own and in a cache.
import { onDisk } from './phone';

const INLINE_LENGTH = 1024;

/** One run of the app over `disk`, a Map of text by file name. */
export function createIosStorage(disk) {
  const cache = new Map();
  let manifest = null;

  function setUp() {
    if (manifest) return;
    const text = onDisk(() => disk.get('manifest'));
    try {
      manifest = JSON.parse(text);
    } catch {
      manifest = {};
    }
  }

  /** Changes each entry in memory, saves the manifest if one of them asks, and only then fails. */
  function changeEach(entries, change) {
    setUp();
    const errors = [];
    const changes = entries.map((entry) => tryTo(() => change(entry), errors));
    if (changes.includes(true)) onDisk(() => disk.set('manifest', JSON.stringify(manifest)));
    if (errors.length > 0) throw errors[0];
  }

  function dropFile(key) {
    if (manifest[key] !== null) return;
    tryTo(() => onDisk(() => disk.delete(key)));
    cache.delete(key);
  }

  function write([key, text]) {
    if (text.length <= INLINE_LENGTH) {
      dropFile(key);
      manifest[key] = text;
      return true;
    }
    cache.set(key, text);
    onDisk(() => disk.set(key, text));
    const isNewFile = manifest[key] !== null;
    manifest[key] = null;
    return isNewFile;
  }

  function remove(key) {
    dropFile(key);
    return key in manifest && delete manifest[key];
  }

  return {
    async getItem(key) {
      setUp();
      if (manifest[key] !== null) return manifest[key] ?? null;
      try {
        if (!cache.get(key))
          cache.set(
            key,
            onDisk(() => disk.get(key)),
          );
        return cache.get(key) ?? null;
      } finally {
        if (!cache.get(key)) delete manifest[key];
      }
    },
    async getAllKeys() {
      setUp();
      return Object.keys(manifest);
    },
    setItem: async (key, text) => changeEach([[key, text]], write),
    multiSet: async (entries) => changeEach(entries, write),
    removeItem: async (key) => changeEach([key], remove),
    multiRemove: async (keys) => changeEach(keys, remove),
    async clear() {
      manifest &&= {};
      cache.clear();
      onDisk(() => disk.clear());
    },
  };
}

function tryTo(work, errors = []) {
  try {
    return work();
  } catch (error) {
    errors.push(error);
    return false;
  }
}
