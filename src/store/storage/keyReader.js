// Gets the text of the storage keys, and remembers the ones that have failed: iOS reports a key as
// missing after failing to read it, until the app restarts.
import { NotLoadedError } from '../../journal/errors';
import { KEYS } from '../../journal/records/storageKeys';

export function createKeyReader(storage) {
  const failedKeys = new Set();

  async function textAt(key) {
    const text = await storage.getItem(key).catch(() => void failedKeys.add(key));
    if (text == null && failedKeys.has(key)) throw new NotLoadedError();
    failedKeys.delete(key);
    return text ?? undefined;
  }

  return {
    // It stops at a fault, which then marks only one key and not twenty that never existed.
    async readAll() {
      const texts = {};
      for (const key of KEYS) texts[key] = await textAt(key);
      return texts;
    },

    /** The `raw` text of every key that gives one, and the `unreadable` keys that fail to. */
    async readWhatLoads() {
      const [raw, unreadable] = [{}, []];
      for (const key of KEYS) raw[key] = await textAt(key).catch(() => void unreadable.push(key));
      return { raw, unreadable };
    },

    markFailed: (keys) => keys.forEach((key) => failedKeys.add(key)),

    clearFailures: () => failedKeys.clear(),
  };
}
