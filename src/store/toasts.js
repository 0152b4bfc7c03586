// The message that the toast shows, and the one place where a failure becomes one.
import { UserError } from '../journal/UserError';

const NOTICE_MS = 7000;

export function createToasts({ set }) {
  let timer;
  let count = 0;

  function show(kind, text) {
    clearTimeout(timer);
    timer = setTimeout(() => set({ toast: null }), NOTICE_MS);
    count += 1;
    set({ toast: { id: count, kind, text } });
  }

  return {
    dismiss: () => set({ toast: null }),

    inform: (text) => show('info', text),

    /** Resolves to whether the work succeeded. A failure shows its own cause, or else `fallback`. */
    async attempt(work, fallback) {
      try {
        await work();
        return true;
      } catch (error) {
        show('error', error instanceof UserError ? error.message : fallback);
        return false;
      }
    },
  };
}
