// Opens, saves, repairs and erases the stored journal, and remembers it as last saved. That is never
// read back, because iOS goes on returning a value whose write failed.
import { damageText } from '../../journal/backup/summaries';
import { UserError, writing } from '../../journal/errors';
import { readTexts } from '../../journal/records/readRecords';
import { KEYS } from '../../journal/records/storageKeys';
import { journalOf, keyWithRoom } from '../journalChanges';
import { createKeyReader } from './keyReader';
import { textOf } from './serialise';

// Work on all the keys does the settings last, so that being cut short never looks like a new install.
export const SETTINGS_LAST = [...KEYS].reverse();

export function createPersistence({ storage, spareCopy }) {
  const reader = createKeyReader(storage);
  let saved = null;
  // The text of the one key that is likeliest to be written next.
  let lastText = {};

  const put = (key, text) =>
    writing(() => (text === null ? storage.removeItem(key) : storage.setItem(key, text)));

  /** iOS holds on to text that it refused, and would save it with the next write to any key. */
  async function write(key, text, getOldText) {
    try {
      await put(key, text);
    } catch (error) {
      const isHeld = (await storage.getItem(key).catch(() => text)) === text;
      if (isHeld) await Promise.allSettled([put(key, getOldText())]);
      throw error;
    }
  }

  function startFrom(journal) {
    reader.clearFailures();
    lastText = {};
    saved = journal;
  }

  return {
    /** `null` until a read has succeeded. */
    saved: () => saved,

    readAll: reader.readAll,

    readWhatLoads: reader.readWhatLoads,

    async open() {
      saved = null;
      const texts = await reader.readAll();
      const { records, damagedKeys, ...damage } = readTexts(texts);
      reader.markFailed(damagedKeys);
      if (damagedKeys.length > 0) throw new UserError(damageText(damage));
      spareCopy.checkNoneLost(texts);
      saved = journalOf(records, texts);
      const tapKey = keyWithRoom(saved, 1);
      lastText = { [tapKey]: texts[tapKey] };
    },

    /** Applies a change and writes it. Two keys cannot be written as one, so it may touch only one. */
    async save(change) {
      if (!saved) throw new UserError('Nothing can be saved until your journal has been read.');
      const next = change(saved);
      const [key, otherKey] = KEYS.filter((each) => next[each] !== saved[each]);
      if (otherKey) throw new Error(`One change touches both "${key}" and "${otherKey}".`);
      if (key) {
        const text = textOf(key, next[key], { list: saved[key], text: lastText[key] });
        await write(key, text, () => textOf(key, saved[key]));
        if (key !== 'settings') lastText = { [key]: text };
      }
      saved = next;
    },

    /** Writes some `keys` of a mended journal, but only over the `texts` that it was mended from. */
    async repair({ journal, keys, texts }) {
      const current = await reader.readAll();
      if (KEYS.some((key) => current[key] !== texts[key])) {
        throw new UserError('Your journal changed meanwhile, so nothing was done. Try again.');
      }
      for (const key of keys) await write(key, textOf(key, journal[key]), () => texts[key] ?? null);
      startFrom(journal);
    },

    /** If it fails, the settings are put back, so that whatever is left still opens. */
    async erase() {
      try {
        await storage.multiRemove(SETTINGS_LAST);
      } catch (error) {
        if (saved) await Promise.allSettled([put('settings', textOf('settings', saved.settings))]);
        throw error;
      }
      startFrom(journalOf(readTexts({}).records));
    },
  };
}
