// The spare copy of the journal. AsyncStorage can empty itself: Android deletes a database that it
// cannot open, and iOS starts afresh on a bad manifest.
import { isSpareOf, readSpare, spareText } from '../../journal/backup/spareText';
import { LIST_KEYS } from '../../journal/records/storageKeys';

export function createSpareCopy({ spareFile, persistence, clock }) {
  let copied = null;

  // A copy that cannot be read must not stand in the way of a recovery, or of the next copy.
  const readText = () => spareFile.read().catch(() => null);

  async function isCurrent(journal) {
    if (copied) return journal === copied;
    // The app may have been closed between a change and its copy.
    const text = await readText();
    return text !== null && isSpareOf(journal, text);
  }

  return {
    /** Only a journal that was read whole replaces the copy. */
    async update() {
      const journal = persistence.saved();
      if (!journal?.settings || journal.unloadedKeys.length > 0) return;
      if (!(await isCurrent(journal))) {
        const keys = ['settings', ...LIST_KEYS.filter((key) => journal[key].length > 0)];
        await spareFile.replace(() => spareText(journal, clock.now()), keys);
      }
      copied = journal;
    },

    /** Its records, or `null` if there is none. */
    async read() {
      const text = await readText();
      return text === null ? null : readSpare(text);
    },
  };
}
