// The message that the toast shows, and the one place where a failure becomes one.
import { UserError, WriteError } from '../journal/errors';

const TOAST_MS = 7000;

export function createToasts({ get, set, reportError }) {
  let timer;
  let count = 0;

  const dismiss = () => set({ toast: null });

  function show(toast) {
    clearTimeout(timer);
    timer = setTimeout(dismiss, TOAST_MS);
    count += 1;
    set({ toast: { ...toast, id: count } });
  }

  function explain(error, failure) {
    if (error instanceof UserError) return error.message;
    if (error instanceof WriteError) return `${failure} Is the phone out of space?`;
    reportError(error);
    return failure;
  }

  return {
    dismiss,

    inform: (text) => show({ kind: 'info', text }),

    /**
     * Resolves to whether the work succeeded. `failure` says what did not happen if it fails, and also
     * names the action: its toast goes as soon as the same action succeeds.
     */
    async attempt(work, failure) {
      // Only a toast that was up beforehand: a tap that was already under way is no retry.
      const earlier = get().toast;
      try {
        await work();
      } catch (error) {
        show({ kind: 'error', text: explain(error, failure), failure });
        return false;
      }
      if (earlier?.failure === failure && get().toast === earlier) dismiss();
      return true;
    },
  };
}
