// The spare copy of the journal. AsyncStorage can empty itself: Android deletes a database that it
// cannot open, and iOS starts afresh on a bad manifest.
import { exportOf, readExport, scanExport } from '../../journal/backup/exportFile';
import { NotLoadedError, UserError } from '../../journal/errors';
import { parseOrNull } from '../../journal/records/json';
import { DRINK_KEYS, LIST_KEYS } from '../../journal/records/storageKeys';

/** An export that also says how many drinks each key held, so that one key can be mended from it. */
function spareText(journal, exportedAt) {
  const drinksPerKey = DRINK_KEYS.map((key) => journal[key].length);
  return JSON.stringify(exportOf(journal, { exportedAt, drinksPerKey }));
}

const afterItsTime = (text) => text.slice(text.indexOf('"drinksPerKey"'));

export function createSpareCopy({ spareFile, clock }) {
  let copied = null;

  const load = async () => ({ keys: spareFile.keys(), text: await spareFile.read() });

  async function isCurrent(journal) {
    // iOS may have cleared its cache since.
    const keys = spareFile.keys();
    if (keys.length === 0) return false;
    if (copied) return journal === copied;
    // The app may have been closed between a change and its copy. One that cannot be read is replaced.
    const text = await spareFile.read().catch(() => null);
    return text !== null && afterItsTime(text) === afterItsTime(spareText(journal));
  }

  return {
    async update(journal) {
      if (!journal?.settings) return;
      if (!(await isCurrent(journal))) {
        const keys = ['settings', ...LIST_KEYS.filter((key) => journal[key].length > 0)];
        await spareFile.replace(() => spareText(journal, clock.now()), keys);
      }
      copied = journal;
    },

    /** A list that the app empties keeps its key, so one that the copy holds is never missing. */
    checkNoneLost(texts) {
      let keys = [];
      try {
        keys = spareFile.keys();
      } catch (cause) {
        // Every copy holds the settings.
        if (texts.settings === undefined) throw new NotLoadedError({ cause });
      }
      if (keys.some((key) => texts[key] === undefined)) {
        throw new UserError("The phone's storage has lost it, whole or in part.");
      }
    },

    /** Its reading and `keys`, or `null` only if there is none. A damaged one gives its whole records. */
    async read() {
      const { text, keys } = await load().catch((cause) => {
        throw new NotLoadedError({ cause });
      });
      if (text === null) return null;
      return { ...(readExport(parseOrNull(text)) ?? scanExport(text, 'the spare copy')), keys };
    },

    remove() {
      copied = null;
      spareFile.remove();
    },
  };
}
