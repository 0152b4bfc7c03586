// Reads and writes the storage keys, and remembers the last saved journal. That is never read back,
// because iOS goes on returning a value whose write failed.
import { UserError, WriteError } from '../../journal/errors';
import { faultAt, journalFrom, KEYS, partAt } from './storageKeys';

function parsePart(key, text) {
  let part;
  try {
    part = JSON.parse(text);
  } catch {
    throw new UserError(`The saved "${key}" is not valid JSON.`);
  }
  const fault = faultAt(key, part);
  if (fault) throw new UserError(`The saved "${key}" is damaged: ${fault}.`);
  return part;
}

export function createPersistence(storage) {
  let saved = null;
  // iOS reports a key as missing after failing to read it, until the app restarts.
  const failedKeys = new Set();

  async function read(key, decode) {
    try {
      const text = await storage.getItem(key);
      if (text == null && failedKeys.has(key)) {
        throw new UserError('Part of it did not load. Close the app fully, then reopen it.');
      }
      const value = text == null ? undefined : decode(key, text);
      failedKeys.delete(key);
      return value;
    } catch (error) {
      failedKeys.add(key);
      throw error;
    }
  }

  const write = (journal, key) =>
    storage.setItem(key, JSON.stringify(partAt(journal, key))).catch((cause) => {
      throw new WriteError(`Could not write "${key}"`, { cause });
    });

  /** After a failed erase: the saved journal less the keys that did go. Settings are put back. */
  async function survivors() {
    const parts = { settings: saved.settings };
    for (const key of KEYS) {
      const isGone = await storage.getItem(key).then(
        (text) => text == null,
        () => false,
      );
      if (!isGone) parts[key] = partAt(saved, key);
      // Without them the next launch would open at the Age gate, as if all were gone.
      else if (key === 'settings' && saved.settings) await Promise.allSettled([write(saved, key)]);
    }
    return journalFrom(parts);
  }

  return {
    /** `null` until a read has succeeded. */
    saved: () => saved,

    // One key at a time: a fault then marks only the first key, not twenty that never existed.
    async open() {
      saved = null;
      const parts = {};
      for (const key of KEYS) parts[key] = await read(key, parsePart);
      saved = journalFrom(parts);
    },

    /** Applies a change, which may touch one key at most, and writes that key. */
    async save(change) {
      if (!saved) throw new UserError('Nothing can be saved until your journal has been read.');
      const next = change(saved);
      const key = KEYS.find((each) => partAt(next, each) !== partAt(saved, each));
      if (key) await write(next, key);
      saved = next;
    },

    async erase() {
      try {
        // Settings go last, so that a removal cut short does not reopen at the Age gate.
        await storage.multiRemove([...KEYS].reverse());
      } catch (error) {
        if (saved) saved = await survivors();
        throw error;
      }
      failedKeys.clear();
      saved = journalFrom({});
    },

    /** The text of every key as it stands, and the keys that would not give theirs. */
    async rawText() {
      const [raw, unreadable] = [{}, []];
      for (const key of KEYS) {
        raw[key] = await read(key, (_, text) => text).catch(() => void unreadable.push(key));
      }
      return JSON.stringify({ raw, unreadable });
    },
  };
}
