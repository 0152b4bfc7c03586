// Opens, saves, repairs and erases the stored journal, and remembers it as last saved. That is never
// read back, because iOS goes on returning a value whose write failed.
import { UserError, writing } from '../../journal/errors';
import { readTexts } from '../../journal/records/readRecords';
import { KEYS, LIST_KEYS } from '../../journal/records/storageKeys';
import { journalOf, keyWithRoom } from '../journalChanges';
import { createKeyReader, notLoaded } from './keyReader';
import { listText, settingsText } from './serialise';

// Work on all the keys does the settings last, so that being cut short never looks like a new install.
const SETTINGS_LAST = [...KEYS].reverse();

const emptyRecords = () => readTexts({}).records;

export function createPersistence({ storage, spareFile }) {
  const reader = createKeyReader(storage);
  let saved = null;
  // The text of the one key that is likeliest to be written next.
  let lastText = {};

  async function write(key, part) {
    const before = saved ? { list: saved[key], text: lastText[key] } : undefined;
    const text = key === 'settings' ? settingsText(part) : listText(key, part, before);
    await writing(() => storage.setItem(key, text));
    if (key !== 'settings') lastText = { [key]: text };
  }

  /** A list that the app empties keeps its key, so one that the spare copy knows of is never missing. */
  const lostKeysOf = (texts) => spareFile.keys().filter((key) => texts[key] === undefined);

  /** After a failed erase: the saved journal less the keys that did go. Settings are put back. */
  async function survivors() {
    const { texts, unloadedKeys } = await reader.readWhatAnswers();
    const isGone = (key) => texts[key] === undefined && !unloadedKeys.includes(key);
    if (isGone('settings') && saved.settings) {
      await Promise.allSettled([write('settings', saved.settings)]);
    }
    const emptied = Object.fromEntries(LIST_KEYS.filter(isGone).map((key) => [key, []]));
    return journalOf({ ...saved, ...emptied }, saved.unloadedKeys);
  }

  return {
    /** `null` until a read has succeeded. */
    saved: () => saved,

    async open() {
      saved = null;
      const texts = await reader.readAll();
      const { records, damagedKeys, cause } = readTexts(texts);
      reader.markFailed(damagedKeys);
      if (cause) throw new UserError(cause);
      if (lostKeysOf(texts).length > 0) {
        throw new UserError("The phone's storage has lost it, whole or in part.");
      }
      saved = journalOf(records);
      const tapKey = keyWithRoom(saved, 1);
      lastText = { [tapKey]: texts[tapKey] };
    },

    /** Applies a change and writes it. Two keys cannot be written as one, so it may touch only one. */
    async save(change) {
      if (!saved) throw new UserError('Nothing can be saved until your journal has been read.');
      const next = change(saved);
      const [key, otherKey] = KEYS.filter((each) => next[each] !== saved[each]);
      if (otherKey) throw new Error(`One change touches both "${key}" and "${otherKey}".`);
      if (saved.unloadedKeys.includes(key)) throw notLoaded();
      if (key) await write(key, next[key]);
      saved = next;
    },

    /** The keys as they stand, however damaged: `{ texts, unloadedKeys, lostKeys }`. */
    async inspect() {
      const { texts, unloadedKeys } = await reader.readWhatAnswers();
      const lostKeys = lostKeysOf(texts).filter((key) => !unloadedKeys.includes(key));
      return { texts, unloadedKeys, lostKeys };
    },

    /** Carries out a recovery plan. Each key only gains by its write, so any of them can be the last. */
    async repair({ records, keysToWrite, unloadedKeys }) {
      for (const key of SETTINGS_LAST.filter((each) => keysToWrite.includes(each))) {
        await (records[key] ? write(key, records[key]) : writing(() => storage.multiRemove([key])));
        reader.clearFailures([key]);
      }
      lastText = {};
      saved = journalOf(records, unloadedKeys);
    },

    async erase() {
      lastText = {};
      try {
        await storage.multiRemove(SETTINGS_LAST);
      } catch (error) {
        if (saved) saved = await survivors();
        throw error;
      }
      reader.clearFailures(KEYS);
      saved = journalOf(emptyRecords());
    },
  };
}
