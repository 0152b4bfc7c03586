// Delete all data, and the clearing of temporary copies.
import { UserError } from '../../journal/errors';

const NOT_ERASED = "Couldn't delete everything. Some of your journal is still on this phone.";

export function createEraseActions({ set, files, spareFile, persistence, queue, toasts, endUndo }) {
  const clearCopies = () =>
    toasts.runOrShowError(
      () => files.clearCopies(),
      "Couldn't delete a temporary copy of your journal.",
    );

  // The spare goes first, or an erase that was cut short would offer to recover it.
  async function erase() {
    try {
      spareFile.remove();
      await persistence.erase();
    } catch (cause) {
      throw new UserError(NOT_ERASED, { cause });
    }
  }

  return {
    clearCopies,

    async eraseAll() {
      const isErased = await toasts.runOrShowError(() => queue.run(erase), NOT_ERASED);
      if (isErased) set({ readFailure: null });
      endUndo();
      await clearCopies();
      return isErased;
    },
  };
}
