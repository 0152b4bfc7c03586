// Days, Spent and the journal as a whole.
const fs = require('node:fs');
const { aDrink, TRAVEL_RATES } = require('../test/journals');
const { expect, test, TODAY } = require('./app');
const { dragWithMouse, swipe } = require('./gestures');

test('a drink is added to a past day, edited, and swiped away', async ({ app }) => {
  await app.open({});
  await app.tap('tab-days');
  await expect(app.get('day-2027-01-09')).toBeDisabled();
  await app.tap('day-2027-01-07', 'add-drink', 'drink-save');
  await app.shows({ 'drink-row': /21:00.*568 ml.*£5\.50/ });
  await app.tap('drink-row');
  await app.enter({ 'drink-time': '9:30 pm', 'drink-price': '6' });
  await app.tap('drink-save');
  await app.shows({ 'drink-row': /21:30.*£6\.00/ });
  await app.tap('back');
  await expect(app.get('dot-2027-01-07')).toBeVisible();
  await app.tap('tab-today');
  await app.shows({ 'week-count': '1', 'week-spend': '£6.00', 'week-quiet': '3' });

  await app.tap('tab-days', 'day-2027-01-07');
  await swipe(app.get('drink-row'), -120);
  await app.tap('drink-delete', 'confirm', 'back');
  await expect(app.get('day-2027-01-07')).toBeVisible();
  await expect(app.get('dot-2027-01-07')).toHaveCount(0);
  expect(await app.drinks()).toEqual([]);
});

test("a change of currency that is taken back leaves a drink's price alone", async ({ app }) => {
  await app.open({ drinks: [aDrink('2027-01-06', { price: 720 }), aDrink('2027-01-07')] });
  await app.tap('tab-days', 'day-2027-01-06', 'drink-row');
  await app.enter({ 'drink-currency': 'EUR' });
  await expect(app.get('drink-price')).toHaveValue('');
  await app.enter({ 'drink-currency': 'GBP' });
  await expect(app.get('drink-price')).toHaveValue('7.20');
});

test('a short swipe, a swipe back and a press each leave a drink as it was', async ({
  app,
  page,
}) => {
  await app.open({ drinks: [aDrink(TODAY)] });
  await app.tap('tab-days', `day-${TODAY}`);
  const [row, deleteButton] = [app.get('drink-row'), app.get('drink-delete')];
  const cover = row.locator('..');
  await swipe(row, -35);
  await expect(deleteButton).toHaveCount(0);

  for (const putBack of [() => swipe(cover, 120), () => cover.tap()]) {
    await swipe(row, -120);
    await deleteButton.tap({ trial: true });
    await putBack();
    await expect(deleteButton).toHaveCount(0);
    await expect.poll(async () => (await row.boundingBox()).x).toBeGreaterThan(0);
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await app.drinks()).toHaveLength(1);
});

test('a drag with a mouse turns a month and reveals Delete, and opens nothing', async ({ app }) => {
  await app.open({ drinks: [aDrink('2026-12-10')] });
  await app.tap('tab-days');
  await dragWithMouse(app.get('day-2027-01-06'), 120);
  await app.shows({ 'month-title': 'December 2026' });
  await app.get('day-2026-12-10').click();
  await dragWithMouse(app.get('drink-row'), -120);
  await app.get('drink-delete').click();
  await app.get('confirm').click();
  await expect.poll(app.drinks).toEqual([]);
});

test('a swipe turns the month, and a drink dated tomorrow can be opened', async ({ app }) => {
  await app.open({ drinks: [aDrink('2027-01-09')] });
  await app.tap('tab-days');
  await swipe(app.get('day-2027-01-06'), 120);
  await swipe(app.get('day-2026-12-10'), -120);
  await app.tap('day-2027-01-09');
  await expect(app.get('drink-row')).toBeVisible();
  await expect(app.get('add-drink')).toHaveCount(0);
});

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
  await app.shows({ 'ladder-marker': /below a bus ticket.*£2\.39/ });
});

test('a journal is exported, deleted and restored', async ({ app, page }) => {
  await app.open({ drinks: [aDrink(TODAY), aDrink('2020-02-29')], rates: TRAVEL_RATES });
  const before = await app.keys();
  const download = page.waitForEvent('download');
  await app.tap('open-settings', 'export');
  const file = fs.readFileSync(await (await download).path());

  await app.tap('wipe', 'confirm', 'confirm', 'age-confirm');
  expect(await app.keys()).toEqual({});
  await app.enter({ 'setup-price': '1' });
  await app.tap('setup-save', 'open-settings');
  await app.restore('cut.json', file.subarray(0, 90));
  await app.shows({ 'error-toast': /complete JSON/ });
  await app.restore('journal.json', file);
  await expect(app.get('error-toast')).toHaveCount(0, { timeout: 2000 });
  await app.tap('confirm', 'back');
  await app.shows({ 'today-count': '1' });
  expect(await app.keys()).toEqual(before);
});

test('Setup can be changed later, and keeps what was typed if the write fails', async ({ app }) => {
  await app.open({ drinks: [aDrink(TODAY, { currency: 'THB', price: 12000 })] });
  await app.tap('open-settings', 'open-setup');
  await app.enter({ 'setup-region': 'TH' });
  await app.tap('back', 'cancel');
  await app.failNext('setItem');
  await app.tap('setup-save');
  await expect(app.get('error-toast')).toBeVisible();
  await expect(app.get('setup-price')).toHaveValue('120.00');
  await app.tap('setup-save');
  await app.shows({ 'next-drink': /620 ml · THB\s120\.00/ });
  expect(await app.saved('settings')).toMatchObject({ logCurrency: 'THB', displayCurrency: 'GBP' });
});
