// Keeps `today` in step with the phone's clock and with the hour at which the person's day ends.
import { addDays } from '../journal/time/calendar';
import { dayOf, isSmallHours } from '../journal/time/dayEnd';
import { instantOf, MINUTE_MS } from '../journal/time/timestamps';

export function createDayClock({ get, set, clock }) {
  let timer;

  /** There is no today until there are settings to say when it ends. */
  function dayAt(now, settings) {
    if (!settings) return { today: null, lastNight: null, isNextShared: false };
    const today = dayOf(now, settings.dayEndsAt);
    return {
      today,
      lastNight: isSmallHours(now, settings.dayEndsAt) ? addDays(today, -1) : null,
      isNextShared: get().isNextShared && today === get().today,
    };
  }

  /** Brings the day up to date, and returns the time that it read. */
  function refresh() {
    const now = clock.now();
    const day = dayAt(now, get().journal?.settings);
    if (day.today !== get().today || day.lastNight !== get().lastNight) set(day);
    return now;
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
