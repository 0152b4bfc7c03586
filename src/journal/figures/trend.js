// The chart of a period of Spent.
import { toMajor } from '../money/minorUnits';
import { dayRange, eachDay, eachWeek, monthOf } from '../time/calendar';
import { shortMonthLabel, weekdayLabel } from '../time/dateLabels';
import { rangeFigures } from './rangeFigures';

/** Labels as `{ slot, label }`, few enough to fit the narrowest phone. */
function ticksOf(period, slots) {
  const starts = slots.map(({ from }, slot) => ({ from, slot }));
  const labelled = (some, labelOf) =>
    some.map(({ from, slot }) => ({ slot, label: labelOf(from) }));
  if (period === 'week') return labelled(starts, weekdayLabel);
  if (period === 'month') {
    return labelled(
      starts.filter(({ slot }) => slot % 7 === 0),
      (from) => String(Number(from.slice(8))),
    );
  }
  const months = starts.filter(
    ({ from, slot }) => slot > 0 && monthOf(from) !== monthOf(slots[slot - 1].from),
  );
  return labelled(
    months.filter((_, index) => index % 3 === 0),
    (from) => shortMonthLabel(monthOf(from)),
  );
}

/**
 * The chart has a slot for each day of a week or a month, or each week of the 365 days. Its `points`
 * fill the slots so far, each as its range and its figures, with a `fill` from 0 to 1 for its glass.
 */
export function trendOf(journal, period, range, today) {
  const slots =
    period === 'year' ? eachWeek(range, journal.settings.weekStart) : eachDay(range).map(dayRange);
  const figures = slots.map((slot) => ({ ...slot, ...rangeFigures(journal, slot, today) }));
  const fullGlass = Math.max(1, ...figures.map((point) => point.mostInADay));
  const last = figures.findLastIndex(({ from, count }) => from <= today || count > 0);
  return {
    slotCount: slots.length,
    ticks: ticksOf(period, slots),
    points: figures
      .slice(0, Math.max(1, last + 1))
      .map((point) => ({ ...point, fill: point.mostInADay / fullGlass })),
  };
}

// With any fewer, some amounts would not reach the top third of their axis.
const MOST_STEPS = 4;

/** Round, evenly spaced amounts from 0 that cover the highest. */
export function axisFor(highestMinor) {
  if (highestMinor === 0) return [0];
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, highestMinor / MOST_STEPS)));
  const step = [1, 2, 5, 10]
    .map((each) => each * magnitude)
    .find((each) => each * MOST_STEPS >= highestMinor);
  return Array.from({ length: Math.ceil(highestMinor / step) + 1 }, (_, index) => index * step);
}

/** Large amounts drop their currency and their zeros, which would crowd out the plot. */
export function axisLabels(amounts, currency, format) {
  const majors = amounts.map((minor) => toMajor(minor, currency).toNumber());
  if (majors.at(-1) < 10_000) {
    const decimals = majors.every(Number.isInteger) ? 0 : undefined;
    return amounts.map((minor) => format.money(minor, currency, decimals));
  }
  const [size, letter] = majors.at(-1) < 1e6 ? [1e3, 'k'] : [1e6, 'M'];
  return majors.map((major) => format.number(major / size, 1) + (major > 0 ? letter : ''));
}
