// Keeps `now` and `today` in step with the phone's clock and with the hour at which the person's day ends.
import { dayOf } from '../journal/time/dayEnd';
import { instantOf, MINUTE_MS } from '../journal/time/timestamps';

export function createDayClock({ get, set, clock }) {
  let timer;

  /** There is no today until there are settings to say when it ends. */
  function dayAt(now, settings) {
    const today = settings ? dayOf(now, settings.dayEndsAt) : null;
    return { now, today, isNextShared: get().isNextShared && today === get().today };
  }

  /** Brings the day up to date, and returns the time that it read. */
  function refresh() {
    set(dayAt(clock.now(), get().journal?.settings));
    return get().now;
  }

  // Looking every minute catches the day's end however the clock or the zone has moved.
  function start() {
    clearTimeout(timer);
    timer = setTimeout(start, MINUTE_MS - (instantOf(refresh()) % MINUTE_MS));
  }

  /** Shows a journal together with the day that its settings make it. */
  function showJournal(journal) {
    const hasSameSettings = journal?.settings === get().journal?.settings;
    set({ journal, ...(!hasSameSettings && dayAt(clock.now(), journal?.settings)) });
  }

  return { refresh, start, stop: () => clearTimeout(timer), showJournal };
}
