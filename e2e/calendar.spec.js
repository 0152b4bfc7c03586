// The calendar, its weeks and its years.
const { aDrink } = require('../test/journals');
const { expect, test, TODAY } = require('./app');
const { swipe } = require('./gestures');

const MONDAY_MORNING = { time: '2027-01-11T09:00:00Z' };
const pintsOn = (...days) => ({ drinks: days.map((day) => aDrink(day)) });

test('a swipe turns the month, and a drink dated tomorrow can be opened', async ({ app }) => {
  await app.open({ drinks: [aDrink('2027-01-09')] });
  await app.tap('tab-days');
  await swipe(app.get('day-2027-01-06'), 120);
  await swipe(app.get('day-2026-12-10'), -120);
  await app.tap('day-2027-01-09');
  await expect(app.get('drink-row')).toBeVisible();
  await expect(app.get('add-drink')).toHaveCount(0);
});

test("Today's week leads to the top of the weeks, however long they run", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const drinks = ['01', '08', '15', '22'].map((day) =>
    aDrink(`2027-01-${day}`, { currency: 'THB' }),
  );
  await app.open({ drinks }, { time: '2027-01-29T20:00:00Z' });
  await app.tap('open-weeks');
  await expect(app.get('month-summary')).not.toBeInViewport();
  await page.waitForTimeout(500);
  await expect(app.get('week-row-2027-01-25')).toBeInViewport({ ratio: 0.9 });
});

test("last week's figures and an average week are one tap away, on the smallest phone", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(pintsOn(...Array(5).fill('2026-12-21'), TODAY, TODAY), MONDAY_MORNING);
  await app.tap('week-count');
  await app.shows({
    'week-row-2027-01-04': /£11\.00.*2 drinks · 5\.7 units · 6 quiet days/,
    'week-average': /last 3.*2\.3Drinks6\.6Units6\.3Quiet days£12\.83Spent/,
  });
  for (const testID of ['week-row-2027-01-04', 'week-average']) {
    await expect(app.get(testID)).toBeInViewport({ ratio: 0.99 });
  }
});

test('a year is totalled in two taps, and last March opened in four', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { drinks } = pintsOn('2026-03-14', '2026-03-14', TODAY);
  await app.open({ drinks: [...drinks, aDrink('2026-07-01', { currency: 'THB' })] });
  await app.tap('tab-days', 'month-title');
  await app.shows({ 'year-total': '1 drink · £5.50 · 2.8 units' });
  await app.tap('year-prev');
  await app.shows({
    'month-2026-03': /2 drinks.*£11\.00/,
    'month-2026-07': /—/,
    'rate-warning': /THB/,
  });
  await expect(app.get('year-prev')).toBeDisabled();
  await app.tap('month-2026-03');
  await expect(app.get('dot-2026-03-14')).toBeVisible();
  await expect(app.get('month-now')).toBeInViewport({ ratio: 1 });
  await app.tap('month-now');
  await app.shows({ 'month-title': 'January 2027' });
});
