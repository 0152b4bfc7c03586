// Runs all storage work in order, and keeps the journal on screen equal to the saved one plus the
// changes that are still waiting. A failure therefore drops its own change and no other.

// Long enough for a tap to paint before its key, of up to a megabyte, is handed to storage.
export const PAINT_MS = 40;

export function createWriteQueue({ persistence, show }) {
  let tail = Promise.resolve();
  let shown = null;
  const waiting = [];
  const pauses = new Set();

  function showJournal(journal) {
    shown = journal;
    show(journal);
  }

  function replay(journal, change) {
    try {
      return change(journal);
    } catch {
      // The change no longer applies, and is reported when its own turn comes.
      return journal;
    }
  }

  const resync = () =>
    showJournal(persistence.saved() && waiting.reduce(replay, persistence.saved()));

  function enqueue(work) {
    const turn = tail.then(work);
    tail = Promise.allSettled([turn]);
    return turn;
  }

  const pauseForPaint = () =>
    new Promise((resolve) => {
      const timer = setTimeout(end, PAINT_MS);
      function end() {
        clearTimeout(timer);
        pauses.delete(end);
        resolve();
      }
      pauses.add(end);
    });

  return {
    /** Runs work in its turn, then shows whatever is saved. */
    run: (work) => enqueue(() => work().finally(resync)),

    /** Shows a change at once and saves it in its turn. It throws if the change does not apply. */
    showThenSave(change) {
      showJournal(change(shown));
      waiting.push(change);
      const painted = pauseForPaint();
      return enqueue(async () => {
        await painted;
        try {
          await persistence.save(change).finally(() => waiting.shift());
        } catch (error) {
          resync();
          throw error;
        }
      });
    },

    /** Stops waiting for paint: a phone suspends timers once the app is out of sight. */
    hurry: () => pauses.forEach((end) => end()),
  };
}
