import { aClock } from '../../../test/rules';
import { preview } from '../../../test/spreadsheets';
import { addDays } from '../time/calendar';

const previewDates = (dates, options) =>
  preview(['Date\tBeer', ...dates.map((date) => `${date}\tStout`)], options);

const LATE_NIGHTS = { settings: { dayEndsAt: 4 } };

test.each([
  ...['2025-03-14', '14/03/2025', '3-14-25', '14.03.2025', '14 Mar 2025', 'March 14, 2025'],
  ...['2025/3/14', '20250314', '14-mar-25', 'Friday, 14th of March 2025', '２０２５-０３-１４'],
])('%s is 21:00 on 14 March 2025, with no question', (date) => {
  expect(previewDates([date])).toMatchObject({
    asked: [],
    drinks: [{ dayKey: '2025-03-14', loggedAt: '2025-03-14T21:00:00.000+00:00' }],
  });
});

test.each([
  ['', 'no date'],
  ['?', 'no date'],
  ...['14-feb', '02-abr', '3/14', 'Fri 14 March', '14.03.'].map((date) => [date, 'no year']),
  ['2027-01-09', 'a date in the future'],
  ['2027-01-08 20:01', 'a date in the future'],
  ...[
    '2025-02-30',
    '13/13/2025',
    '1/2/202',
    '1899-12-30',
    '9999-12-31 23:59Z',
    '45730',
    'Total',
    '2025-03-14 25:00',
  ].map((date) => [date, "a cell under “Date” that can't be read"]),
])('a row dated "%s" is left out for %s', (date, cause) => {
  const { drinks, leftOut } = previewDates(['2025-03-14', date, date]);
  expect(drinks).toHaveLength(1);
  expect(leftOut).toEqual([{ cause, count: 2, line: 3 }]);
});

test.each([
  [['3/4/2025', '13/4/2025'], [], '2025-04-03'],
  [['3/4/2025', '3/14/2025'], [], '2025-03-04'],
  [['3/3/2025'], [], '2025-03-03'],
  [['3/4/2025', '13/4/2025', '3/14/2025'], ['dateOrder'], expect.anything()],
])('the whole of %j decides the order, or leaves %j open', (dates, asked, dayKey) => {
  const imported = previewDates(dates);
  expect([imported.asked, imported.drinks[0].dayKey]).toEqual([asked, dayKey]);
});

test('a title can give the order', () => {
  expect(preview(['Date (DD/MM/YYYY),Drinks', '4/3/2025,1'])).toMatchObject({
    asked: [],
    drinks: [{ dayKey: '2025-03-04' }],
  });
});

test('no row is the future while the order that would make it so is open', () => {
  expect(previewDates(['1/5/2027']).drinks).toHaveLength(1);
  expect(previewDates(['1/5/2027'], { answers: { dateOrder: 'dayFirst' } }).drinks).toEqual([]);
});

test.each([
  ['2025-07-18 01:30:05', '2025-07-17', '2025-07-18T01:30:05.000+01:00'],
  ['18/07/2025 04:00', '2025-07-18', '2025-07-18T04:00:00.000+01:00'],
  ['July 18, 2025 at 9:30\u202FPM', '2025-07-18', '2025-07-18T21:30:00.000+01:00'],
  ['7/18/2025 9:30:00 PM', '2025-07-18', '2025-07-18T21:30:00.000+01:00'],
  ['18 Jul 2025 9pm', '2025-07-18', '2025-07-18T21:00:00.000+01:00'],
  ['2025-07-18T03:30:00.25Z', '2025-07-18', '2025-07-18T04:30:00.250+01:00'],
  ['1752809400', '2025-07-18', '2025-07-18T04:30:00.000+01:00'],
  ['Fri, 18 Jul 2025 00:30:00 +0700', '2025-07-17', '2025-07-18T00:30:00.000+07:00'],
  ['2025-03-30 01:30', '2025-03-29', '2025-03-30T02:30:00.000+01:00'],
  ['2025-10-26 01:30', '2025-10-25', '2025-10-26T01:30:00.000+01:00'],
])('with a day that ends at 04:00, %s is on %s, as a tap would be', (date, dayKey, loggedAt) => {
  expect(previewDates([date], LATE_NIGHTS).drinks).toMatchObject([{ dayKey, loggedAt }]);
});

test('a midnight after every date moves no drink to the day before', () => {
  const { each } = previewDates(['2025-03-14 00:00:00', '2025-03-16 00:00:00'], LATE_NIGHTS);
  expect(each('dayKey')).toEqual(['2025-03-14', '2025-03-16']);
});

test("a date alone is the drink's day, whatever the time column says", () => {
  const times = ['9:30:00 PM', '2130', '01:30', '', 'late'];
  const { each, leftOut } = preview(
    ['Date,Time,Beer', ...times.map((time) => `2025-03-14,${time},Stout`)],
    LATE_NIGHTS,
  );
  expect(new Set(each('dayKey'))).toEqual(new Set(['2025-03-14']));
  expect(each('loggedAt').map((at) => at.slice(8, 16))).toEqual([
    '14T21:30',
    '14T21:30',
    '15T01:30',
    '14T21:00',
  ]);
  expect(leftOut).toEqual([{ cause: "a cell under “Time” that can't be read", count: 1, line: 6 }]);
});

test("today's row is logged now while 21:00 is still to come", () => {
  expect(previewDates(['2027-01-08']).each('loggedAt')).toEqual(['2027-01-08T20:00:00.000+00:00']);
});

test('the phone is asked for its offset about once a day, not once a row', () => {
  const clock = aClock('2027-01-08T20:00:00Z');
  const offsetAt = jest.spyOn(clock, 'offsetAt');
  const dates = Array.from(
    { length: 1000 },
    (_, row) => `${addDays('2025-01-01', row % 20)} 20:${10 + Math.floor(row / 20)}`,
  );
  expect(previewDates(dates, { clock }).drinks).toHaveLength(1000);
  expect(offsetAt.mock.calls.length).toBeLessThan(25);
});

test('a time column comes before a midnight, even where there is only one date', () => {
  const { each } = preview(['Date,Time,Beer', '2025-03-14 00:00:00,20:00,Stout']);
  expect(each('loggedAt')).toEqual(['2025-03-14T20:00:00.000+00:00']);
});
