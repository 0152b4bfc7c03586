import * as fc from 'fast-check';
import { aDrink } from '../../../test/journals';
import { aJournal, british } from '../../../test/rules';
import { addDays, yearRange } from '../time/calendar';
import { averageWeek, recentAverageWeek } from './averageWeek';

const TODAY = '2027-01-08';

const tappedOn = (...days) => days.map((day) => aDrink(day));
const addedOn = (entry, ...days) =>
  days.map((day) => aDrink(day, { createdAt: `${entry}T12:00:00.000Z` }));

function recent(drinks) {
  const journal = aJournal({ drinks });
  const average = recentAverageWeek(journal, TODAY);
  return average && { ...average, spend: british.spend(average.spend) };
}

const SEVEN_PINTS = tappedOn(...Array(6).fill('2026-12-14'), '2027-01-03');

test("7 usual pints in 3 weeks average 2.3 drinks, 6.6 units and £12.83, without this week's", () => {
  expect(recent([...SEVEN_PINTS, ...tappedOn('2027-01-04')])).toEqual({
    weekCount: 3,
    count: 2.3,
    alcohol: 6.6,
    quietDays: 6.3,
    spend: '£12.83',
  });
});

test.each([
  ['2026-12-22', undefined],
  ['2026-12-21', 2],
  ['2026-12-15', 2],
  ['2020-01-01', 12],
  ['9999-12-31', undefined],
])('a first drink on %s makes an average of %s weeks', (day, weekCount) => {
  expect(recent(tappedOn(day))?.weekCount).toBe(weekCount);
});

test.each([
  ['one drink added to last March', ['2026-03-14']],
  ['an import of 2019', ['2019-01-04', '2019-02-01', '2019-12-31']],
])('%s leaves the average alone', (_, days) => {
  expect(recent([...SEVEN_PINTS, ...addedOn(TODAY, ...days)])).toEqual(recent(SEVEN_PINTS));
});

test('ten dry weeks in a journal that was already begun all count', () => {
  expect(recent(tappedOn('2026-10-12', '2026-12-28'))).toMatchObject({ weekCount: 12, count: 0.2 });
});

test.each([
  [56, '2026-10-18', 11],
  [57, '2026-10-17', 3],
])('with %d empty days before the journal was begun, from %s, %d weeks count', (_, day, weeks) => {
  expect(recent([...SEVEN_PINTS, ...addedOn(TODAY, day)]).weekCount).toBe(weeks);
});

test('a gap ends when the journal is begun, though no drink has followed', () => {
  expect(recent(addedOn('2026-12-21', '2019-06-01'))).toMatchObject({ weekCount: 2, quietDays: 7 });
});

test("a journal begun on a Tuesday morning in Sydney was not begun on Greenwich's Monday", () => {
  const first = aDrink('2026-12-15', {
    loggedAt: '2026-12-15T10:00:00.000+11:00',
    createdAt: '2026-12-14T23:00:00.000Z',
  });
  expect(recent([first, ...addedOn(TODAY, '2026-03-14')])).toEqual(recent([first]));
});

test("a year's average is that of a count made day by day", () => {
  const ago = (days) => addDays(TODAY, -days);
  const entries = fc.array(fc.tuple(fc.nat(450), fc.nat(200)), { minLength: 1, maxLength: 12 });

  const property = fc.property(entries, (pairs) => {
    const had = pairs.map(([day]) => day);
    const begun = Math.max(...pairs.map(([, entry]) => entry));
    const isBlank = (day) => day > begun && day < 600 && !had.includes(day);
    const blanks = (day, step) => (isBlank(day) ? 1 + blanks(day + step, step) : 0);
    const isOnRecord = (day) => day <= Math.max(...had) && blanks(day, 1) + blanks(day, -1) <= 57;
    // 28 December, the last Monday of 2026, was 11 days ago.
    const days = Array.from({ length: 52 }, (_, week) => 11 + 7 * week)
      .map((monday) => [0, 1, 2, 3, 4, 5, 6].map((day) => monday - day))
      .filter((week) => week.every(isOnRecord))
      .flat();
    const perWeek = (list) => Math.round((70 * list.length) / days.length) / 10;

    const drinks = pairs.flatMap(([day, entry]) => addedOn(ago(entry), ago(day)));
    const average = averageWeek(aJournal({ drinks }), yearRange(2026), TODAY);
    expect(average && [average.weekCount, average.count, average.quietDays]).toEqual(
      days.length < 14
        ? null
        : [
            days.length / 7,
            perWeek(had.filter((day) => days.includes(day))),
            perWeek(days.filter((day) => !had.includes(day))),
          ],
    );
  });
  fc.assert(property, { seed: 48, numRuns: 150 });
});
