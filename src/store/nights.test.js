// Random nights, flights and settings, against a model that asks Intl for the wall clock.
import * as fc from 'fast-check';
import { aClock } from '../../test/rules';
import { openStore, settle, withFakeTime } from '../../test/stores';
import { alcoholIn } from '../journal/drinks/measures';
import { rangeFigures } from '../journal/figures/rangeFigures';
import { weeksOfMonth } from '../journal/figures/weeks';
import { dayRange, monthRange, monthsOfYear, yearRange } from '../journal/time/calendar';

withFakeTime();

const [HOUR, DAY] = [3600_000, 864e5];
// The evenings before London's and New York's clock changes, a new year and a leap day.
const STARTS = ['2027-03-27', '2027-10-30', '2027-03-13', '2027-11-06', '2027-12-31', '2028-02-28'];
const ZONES = [
  'Europe/London',
  'America/New_York',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

const settings = fc.record({
  dayEndsAt: fc.noBias(fc.nat(6)),
  weekStart: fc.constantFrom('mon', 'sun'),
});
const moves = fc.array(
  fc.oneof(
    {
      weight: 6,
      arbitrary: fc.record({ hours: fc.constantFrom(0, 0.5, 1, 2, 19, 150), shared: fc.boolean() }),
    },
    fc.record({ zone: fc.constantFrom(...ZONES) }),
    fc.record({ changes: settings }),
  ),
  { maxLength: 25, size: 'max' },
);

const shifted = (dayKey, days) =>
  new Date(Date.parse(dayKey) + days * DAY).toISOString().slice(0, 10);

function dayIn(timeZone, dayEndsAt, at = new Date()) {
  const [date, time] = at.toLocaleString('sv', { timeZone }).split(' ');
  return shifted(date, parseInt(time, 10) < dayEndsAt ? -1 : 0);
}

function modelFigures(drinks, { from, to }, today) {
  const own = drinks.filter(({ dayKey }) => dayKey >= from && dayKey <= to);
  let quietDays = 0;
  for (let day = from; day <= to && day < today; day = shifted(day, 1)) {
    if (own.every(({ dayKey }) => dayKey !== day)) quietDays += 1;
  }
  const pence = 550 * own.filter((drink) => !drink.shared).length;
  return [own.length, pence, Math.round((own.length * 284) / 10) / 10, quietDays];
}

async function play(start, first, series) {
  jest.clearAllTimers();
  jest.setSystemTime(new Date(`${start}T23:00:00Z`));
  const app = await openStore({ settings: first }, { clock: aClock() });
  let current = first;
  const drinks = [];

  for (const { hours, shared, zone, changes } of series) {
    if (zone) app.clock.zone = zone;
    else if (changes) {
      const [from, to] = [current, changes].map(({ dayEndsAt }) =>
        dayIn(app.clock.zone, dayEndsAt),
      );
      for (const drink of drinks.filter(({ dayKey }) => to < from && dayKey === from)) {
        if (dayIn(drink.zone, changes.dayEndsAt, drink.at) === to) drink.dayKey = to;
      }
      await app.saveSettings((current = changes));
    } else {
      jest.setSystemTime(Date.now() + hours * HOUR);
      if (shared) app.toggleShared();
      const dayKey = dayIn(app.clock.zone, current.dayEndsAt);
      drinks.push({ dayKey, shared, zone: app.clock.zone, at: new Date() });
      app.logDrink();
      await settle();
    }
  }

  app.enterForeground();
  const { journal, today } = app.state();
  expect(today).toBe(dayIn(app.clock.zone, current.dayEndsAt));
  expect(app.onDisk()).toMatchObject(drinks.map(({ dayKey, shared }) => ({ dayKey, shared })));

  const months = [2027, 2028].flatMap(monthsOfYear);
  const weeks = new Map(
    months.flatMap((month) => weeksOfMonth(journal, month, today)).map((week) => [week.from, week]),
  );
  for (const { from, to } of weeks.values()) {
    expect([new Date(from).getUTCDay(), to]).toEqual([
      current.weekStart === 'mon' ? 1 : 0,
      shifted(from, 6),
    ]);
  }
  const days = [...new Set(drinks.map((drink) => drink.dayKey))].map(dayRange);
  for (const ranges of [
    days,
    [...weeks.values()],
    months.map(monthRange),
    [2027, 2028].map(yearRange),
  ]) {
    const figures = ranges
      .map((range) => rangeFigures(journal, range, today))
      .map((each) => [
        each.count,
        each.spend.minor,
        alcoholIn(each, journal.settings),
        each.quietDays,
      ]);
    expect(figures).toEqual(ranges.map((range) => modelFigures(drinks, range, today)));
    expect(figures.reduce((sum, [count]) => sum + count, 0)).toBe(drinks.length);
  }
}

test('each drink is in one day, week, month and year, whose figures agree with the model', async () => {
  await fc.assert(fc.asyncProperty(fc.constantFrom(...STARTS), settings, moves, play), {
    seed: 44,
    numRuns: 120,
  });
});
