// What the tests of the rules share: a journal in memory, a clock and a way to fill in a form.
import { indexDrinks, NO_DAYS } from '../src/journal/drinks/dayIndex';
import { rangeFigures } from '../src/journal/figures/rangeFigures';
import { createFormat } from '../src/journal/format';
import { weekRange } from '../src/journal/time/calendar';
import { timestampOf } from '../src/journal/time/timestamps';
import { UK_SETTINGS } from './journals';

export const british = createFormat({ languageTag: 'en-GB', decimalMark: '.' });
export const american = createFormat({
  languageTag: 'en-US',
  decimalMark: '.',
  uses24HourClock: false,
});

export const aJournal = ({ drinks = [], settings, rates = [] } = {}) => ({
  days: indexDrinks(NO_DAYS, drinks),
  settings: { ...UK_SETTINGS, ...settings },
  rates,
});

export const weekFigures = (journal, today) =>
  rangeFigures(journal, weekRange(today, journal.settings.weekStart), today);

const formatters = {};

/** A zone's offset by another route than the app's clock takes. */
export const offsetIn = (timeZone) => (instant) => {
  formatters[timeZone] ??= new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const name = formatters[timeZone].format(instant);
  const [, sign, hours, minutes] = /GMT([+-])(\d\d):(\d\d)/.exec(name) ?? [null, '+', 0, 0];
  return Number(`${sign}${hours * 60 + Number(minutes)}`) + 0;
};

/** A clock on `Date.now()`, or stopped at `time`, whose `zone` can be changed. */
export function aClock(time, zone = 'Europe/London') {
  const clock = {
    zone,
    offsetAt: (instant) => offsetIn(clock.zone)(instant),
    now() {
      const instant = time ? Date.parse(time) : Date.now();
      return timestampOf(instant, clock.offsetAt(instant));
    },
  };
  return clock;
}

/** A form's values after each of some changes in turn. */
export const fillIn = ({ defaultValues, followChange }, ...steps) =>
  steps.reduce(
    (values, changes) => ({ ...values, ...(followChange?.(values, changes) ?? changes) }),
    defaultValues,
  );

/** A form's `{ result }` after some changes, or its `{ errors }` by field. */
export function submit(form, ...steps) {
  const values = fillIn(form, ...steps);
  try {
    return { result: form.toResult(form.schema.validateSync(values, { abortEarly: false })) };
  } catch (error) {
    if (!error.inner) throw error;
    return { errors: Object.fromEntries(error.inner.map(({ path, message }) => [path, message])) };
  }
}
