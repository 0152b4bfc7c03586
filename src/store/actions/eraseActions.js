// Delete all data, and the clearing of temporary copies.
import { UserError } from '../../journal/errors';

const NOT_ERASED = "Couldn't delete everything. Some of your journal is still on this phone.";

export function createEraseActions(services) {
  const { set, files, spareCopy, persistence, queue, toasts, open, endUndo } = services;

  const clearCopies = () =>
    toasts.runOrShowError(
      () => files.clearCopies(),
      "Couldn't delete a temporary copy of your journal.",
    );

  // The spare goes first, or an erase that was cut short would offer to recover it.
  async function erase() {
    try {
      spareCopy.remove();
      await persistence.erase();
    } catch (cause) {
      // Only storage knows which keys went.
      if (persistence.saved()) await open();
      throw new UserError(NOT_ERASED, { cause });
    }
  }

  return {
    clearCopies,

    async eraseAll() {
      const isErased = await toasts.runOrShowError(() => queue.run(erase), NOT_ERASED);
      if (isErased) set({ readFailure: null });
      endUndo();
      return isErased && clearCopies();
    },
  };
}
