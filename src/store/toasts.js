// The message that the toast shows, and the one place where a failure becomes one.
import { UserError, WriteError } from '../journal/errors';

const SHORTEST_MS = 7000;
const MS_A_LETTER = 80;

export function createToasts({ get, set, reportError }) {
  let timer;
  let count = 0;

  const dismiss = () => set({ toast: null });

  function show(toast) {
    clearTimeout(timer);
    timer = setTimeout(dismiss, Math.max(SHORTEST_MS, toast.text.length * MS_A_LETTER));
    count += 1;
    set({ toast: { ...toast, id: count } });
  }

  /** An error in the person's words. `failure` says what did not happen. */
  function explain(error, failure) {
    if (error instanceof UserError) return error.message;
    if (error instanceof WriteError) return `${failure} Is the phone out of space?`;
    reportError(error);
    return failure;
  }

  /** Resolves to whether the work succeeded. Its toast goes once work with the same `failure` does. */
  async function runOrShowError(work, failure) {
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
  }

  /** Works out what a dialog will offer, with no older toast left over it. A failure gives `null`. */
  async function getOrShowError(work, failure) {
    let offer = null;
    dismiss();
    await runOrShowError(async () => (offer = await work()), failure);
    return offer;
  }

  return {
    runOrShowError,
    getOrShowError,
    explain,
    dismiss,
    inform: (text) => show({ kind: 'info', text }),
  };
}
