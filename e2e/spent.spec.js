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
  await app.tap('open-settings', 'open-rates', 'rate-row-THB', 'rate-remove', 'cancel');
  expect(await app.saved('rates')).toHaveLength(1);
  await app.tap('rate-remove', 'confirm', 'back', 'back');
  await app.shows({ 'spent-total': '£5.50', 'rate-warning': 'Rate missing for THB — excluded' });
});

test('the ladder places a small spend below its sixteen items, in dollars with no rate', async ({
  app,
}) => {
  const drinks = [aDrink(TODAY, { price: 299, currency: 'USD' })];
  await app.open({ drinks, settings: { displayCurrency: 'USD' } });
  await app.tap('tab-spent');
  await expect(app.get('ladder-item')).toHaveCount(16);
  await expect(app.text('These are rough prices.')).toBeVisible();
  await app.shows({
    'ladder-marker': /below a bus ticket.*\$2\.99/,
    'ladder-summary': /\$2\.99 in the last 365 days.*Below a bus ticket/,
  });
});

test("a foreign row opens its trips and its rate, which takes a money changer's quote", async ({
  app,
}) => {
  const rates = [aRate('THB', 'GBP', 0.02, '2026-01-01')];
  const drinks = ['2026-12-31', TODAY].map((day) => aDrink(day, { currency: 'THB', price: 12000 }));
  await app.open({ drinks, rates });
  await app.tap('tab-spent');
  await app.shows({ 'spent-row-THB': /1 drink.*stale.*120\.00≈ £2\.40/ });
  await app.tap('spent-row-THB');
  await app.shows({
    'currency-rate': /1 THB = 0\.02 GBP.*stale/,
    'trip-row': /31 Dec – 8 Jan.*2 drinks.*240\.00≈ £4\.80/,
  });
  await app.tap('currency-rate');
  await app.enter({ 'rate-inverse': '0' });
  await app.tap('rate-save');
  await expect(app.text('A rate must be above 0.')).toBeVisible();
  expect(await app.saved('rates')).toEqual(rates);

  await app.enter({ 'rate-inverse': '44' });
  await expect(app.get('rate-value')).toHaveValue('0.0227273');
  await app.tap('rate-save');
  await app.shows({ 'currency-rate': /1 GBP = 44 THB(?!.*stale)/, 'trip-row': /≈ £5\.45/ });
  await app.tap('sheet-cancel');
  await app.shows({ 'spent-total': '£2.73' });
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
  await swipe(app.get('chart'), 0, -80);
  await expect(app.get('period-week')).not.toBeInViewport({ ratio: 1 });
  await app.shows({ 'chart-readout': /Monday 4 January/ });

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
