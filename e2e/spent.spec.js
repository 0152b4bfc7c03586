// Spent, its chart and the rates behind it.
const { aDrink, aRate, TRAVEL_RATES } = require('../test/journals');
const { expect, test, TODAY } = require('./app');
const { swipe } = require('./gestures');

test('two currencies add up at a typed rate, and part again without it', async ({ app }) => {
  await app.open({});
  await app.tap('log-glass', 'next-drink');
  await app.enter({ 'drink-currency': 'THB', 'drink-price': '120' });
  await app.tap('drink-save', 'tab-spent', 'rate-warning', 'rate-row-THB');
  await app.enter({ 'rate-value': '0.022' });
  await app.tap('rate-save', 'back');
  await app.shows({
    'spent-total': '£8.14',
    'spent-row-GBP': /£5\.50/,
    'spent-row-THB': /120\.00/,
  });
  await app.enter({ 'display-currency': 'THB' });
  await app.shows({ 'spent-total': /370\.00/ });
  await app.enter({ 'display-currency': 'GBP' });
  await app.tap('open-settings', 'open-rates', 'rate-row-THB', 'rate-remove', 'back', 'back');
  await app.shows({ 'spent-total': '£5.50', 'rate-warning': 'Rate missing for THB — excluded' });
});

test('the ladder has sixteen items and places a small spend below them', async ({ app }) => {
  await app.open({ drinks: [aDrink(TODAY, { price: 239 })], rates: TRAVEL_RATES });
  await app.tap('tab-spent');
  await expect(app.get('ladder-item')).toHaveCount(16);
  await app.shows({
    'ladder-marker': /below a bus ticket.*£2\.39/,
    'ladder-summary': /£2\.39 in the last 365 days.*Below a bus ticket/,
  });
});

test("a money changer's rate is typed, shown and reopened that way round", async ({ app }) => {
  const rates = [aRate('THB', 'GBP', 0.02, '2026-01-01')];
  await app.open({ drinks: [aDrink(TODAY, { currency: 'THB', price: 12000 })], rates });
  await app.tap('tab-spent', 'open-settings', 'open-rates');
  await app.shows({ 'rate-row-THB': /1 THB = 0\.02 GBP.*stale/ });
  await app.tap('rate-row-THB', 'rate-swap');
  await app.enter({ 'rate-value': '0' });
  await app.tap('rate-save');
  await expect(app.text('A rate must be above 0.')).toBeVisible();
  expect(await app.saved('rates')).toEqual(rates);

  await app.enter({ 'rate-value': '44' });
  await app.tap('rate-save');
  await app.shows({ 'rate-row-THB': /1 GBP = 44 THB(?!.*stale)/ });
  await app.tap('rate-row-THB');
  await expect(app.get('rate-value')).toHaveValue('44');
  await app.tap('sheet-cancel', 'back', 'back');
  await app.shows({ 'spent-total': '£2.73', 'spent-row-THB': /120\.00≈ £2\.73/ });
});

test('on a Monday, arrows lead back to the first drink, and the chart reads out its days', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const drinks = ['2026-12-31', '2027-01-04', '2027-01-07', '2027-01-07', '2027-01-09'].map((day) =>
    aDrink(day),
  );
  await app.open({ drinks }, { time: '2027-01-11T09:00:00Z' });
  await app.tap('tab-spent');
  await app.shows({ 'spent-total': '£0.00' });
  await expect(app.get('period-next')).toBeDisabled();
  await app.tap('period-prev');
  await app.shows({ 'spent-total': '£22.00', 'chart-readout': /Saturday 9 January/ });
  await app.tap('chart');
  await app.shows({ 'chart-readout': 'Thursday 7 January · 2 drinks · £11.00' });
  await swipe(app.get('chart'), -120);
  await app.shows({ 'chart-readout': 'Monday 4 January · 1 drink · £5.50' });

  await app.tap('period-month', 'period-prev');
  await app.shows({
    'period-title': 'December 2026',
    'spent-total': '£5.50',
    'spent-row-GBP': /1 drink/,
  });
  await expect(app.get('period-prev')).toBeDisabled();
});

test('a currency first used after Spent was opened rises in its picker', async ({ app }) => {
  await app.open({ drinks: [aDrink(TODAY)] });
  await app.tap('tab-spent', 'tab-today', 'next-drink');
  await app.enter({ 'drink-currency': 'VND', 'drink-price': '50000' });
  await app.tap('drink-save', 'tab-spent');
  await expect(app.get('display-currency').locator('option').nth(1)).toHaveText(/VND/);
});

test('a press on the tab that is showing scrolls it to the top', async ({ app }) => {
  await app.open({ drinks: [aDrink(TODAY)], rates: TRAVEL_RATES });
  await app.tap('tab-spent');
  await app.get('ladder-item').last().scrollIntoViewIfNeeded();
  await expect(app.get('period-week')).not.toBeInViewport();
  await app.tap('tab-spent');
  await expect(app.get('period-week')).toBeInViewport();
});
