// The spare copy of the journal. AsyncStorage can empty itself: Android deletes a database that it
// cannot open, and iOS starts afresh on a bad manifest.
import { readExport, spareText } from '../../journal/backup/exportFile';
import { NewerVersionError, UserError } from '../../journal/errors';
import { LIST_KEYS } from '../../journal/records/storageKeys';

export function createSpareCopy({ spareFile, persistence, clock }) {
  let copied = null;

  return {
    /** Changes are counted from the journal as it is now. */
    markUnchanged: () => void (copied = persistence.saved()),

    /** Only a journal that was read whole replaces the copy. */
    async update() {
      const journal = persistence.saved();
      if (!journal?.settings || journal.lockedKeys.length > 0) return;
      if (journal === copied && spareFile.keys().length > 0) return;
      const keys = ['settings', ...LIST_KEYS.filter((key) => journal[key].length > 0)];
      await spareFile.replace(() => spareText(journal, clock.now()), keys);
      copied = journal;
    },

    /** Its parts, or `null` if there is none or it is damaged too. */
    async read() {
      const text = await spareFile.read();
      try {
        return text === null ? null : readExport(text).parts;
      } catch (error) {
        if (error instanceof UserError && !(error instanceof NewerVersionError)) return null;
        throw error;
      }
    },
  };
}
