// Gets the text of the storage keys, and remembers the ones that have failed: iOS reports a key as
// missing after failing to read it, until the app restarts.
import { UserError } from '../../journal/errors';
import { KEYS } from '../../journal/records/storageKeys';

export const notLoaded = () =>
  new UserError('Part of your journal did not load. Close the app fully, then reopen it.');

export function createKeyReader(storage) {
  const failedKeys = new Set();

  async function textAt(key) {
    const text = await storage.getItem(key).catch((cause) => {
      failedKeys.add(key);
      throw new UserError("The phone's storage did not answer.", { cause });
    });
    if (text == null && failedKeys.has(key)) throw notLoaded();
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

    /** The text of every key that gives one, and the `unloadedKeys` that fail to. */
    async readWhatAnswers() {
      const [texts, unloadedKeys] = [{}, []];
      for (const key of KEYS)
        texts[key] = await textAt(key).catch(() => void unloadedKeys.push(key));
      return { texts, unloadedKeys };
    },

    markFailed: (keys) => keys.forEach((key) => failedKeys.add(key)),

    clearFailures: (keys) => keys.forEach((key) => failedKeys.delete(key)),
  };
}
