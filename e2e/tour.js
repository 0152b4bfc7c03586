// Walks through every screen, sheet and dialog. `visit(name)` is called at each.
const {
  aDrink,
  aRate,
  exportOf,
  SHARED,
  storedKeys,
  TRAVEL_RATES,
  travelDrinks,
} = require('../test/journals');
const { expect, TODAY } = require('./app');
const { swipe } = require('./gestures');

const at = (time, changes) =>
  aDrink('2027-01-06', { loggedAt: `2027-01-06T${time}:00.000+00:00`, ...changes });

const TRAVELLER = {
  drinks: [
    ...travelDrinks({ count: 2400, days: 1826, today: '2027-01-04', seed: 7 }),
    at('19:40'),
    at('20:25', SHARED),
    at('21:10', { volumeMl: 330, price: 480 }),
    aDrink(TODAY),
  ],
  settings: { weeklyIntention: 10 },
  rates: TRAVEL_RATES,
};

const RUPIAH = { usualPriceMinor: 7_000_000, logCurrency: 'IDR', displayCurrency: 'IDR' };

async function visitPeriods(app, visit, name) {
  await app.tap('tab-spent');
  for (const period of ['week', 'month', 'year']) {
    await app.tap(`period-${period}`);
    await visit(`${name}-${period}`);
  }
}

async function tabs({ app, page }, visit) {
  await app.open(TRAVELLER);
  await app.tap('log-glass');
  await visit('today');
  await app.tap('next-drink');
  await visit('quick-editor');
  await app.enter({ 'drink-price': '5.5555', 'drink-size': '0' });
  await app.tap('drink-save');
  await visit('form-errors');
  await page.keyboard.press('Escape');
  await visit('discard');
  await app.tap('confirm', 'open-weeks');
  await visit('weeks');
  await app.tap('month-prev');
  await visit('days');
  await app.tap('month-title');
  await visit('year');
  await app.tap('year-next', 'month-2027-01', 'day-2027-01-06', 'add-drink');
  await visit('add-drink');
  await app.tap('sheet-cancel');
  await swipe(app.get('drink-row').last(), -120);
  await visit('day');
  await app.get('drink-row').first().tap();
  await visit('edit-drink');
  await app.tap('drink-form-delete');
  await visit('delete-drink');
  await app.tap('cancel', 'sheet-cancel', 'back');
  await visitPeriods(app, visit, 'spent');
  await app.tap('period-month', 'period-prev');
  await visit('spent-earlier');
  await app
    .get('ladder-summary')
    .evaluate((summary) => summary.scrollIntoView({ block: 'center' }));
  await visit('ladder');
}

async function settings({ app }, visit) {
  await app.open(TRAVELLER);
  await app.tap('open-settings');
  await visit('settings');
  for (const row of ['region', 'price', 'size', 'units', 'intention', 'week', 'day-end']) {
    await app.tap(`setting-${row}`);
    await visit(`setting-${row}`);
    await app.tap('sheet-cancel');
  }
  await app.tap('open-rates');
  await visit('rates');
  await app.tap('rate-row-THB');
  await visit('rate');
  await app.tap('sheet-cancel', 'back');
  await app.restore(
    JSON.stringify(exportOf({ drinks: [aDrink(TODAY), aDrink(TODAY, { price: -1 })] })),
  );
  await expect(app.get('confirm')).toBeVisible();
  await visit('restore');
  await app.tap('cancel', 'wipe', 'confirm');
  await visit('erase');
}

async function firstDay({ app, page }, visit) {
  await app.open();
  await expect(app.get('age-confirm')).toBeVisible();
  await visit('age-gate');
  await app.tap('age-decline');
  await visit('declined');
  await app.text('Go back').tap();
  await app.tap('age-confirm');
  await app.enter({ 'setup-currency': 'GBP', 'setup-price': '5.50' });
  await visit('setup');
  await app.tap('setup-save');
  await expect(app.get('log-glass')).toBeVisible();
  await visit('today-empty');
  await app.tap('free-chip', 'log-glass', 'tab-spent');
  await visit('spent-empty');
  await app.tap('tab-today', 'log-glass', 'next-drink');
  await app.enter({ 'drink-currency': 'VND', 'drink-price': '150000' });
  await app.tap('drink-save');
  await expect(app.get('log-glass')).toBeVisible();
  await app.failNext('setItem');
  await app.tap('free-chip', 'log-glass');
  await expect(app.get('error-toast')).toBeVisible();
  await visit('today-troubles');
  await page.clock.fastForward(8000);
  await visitPeriods(app, visit, 'no-rate');
  await app.tap('tab-days');
  await visit('first-days');
  await app.tap('month-title');
  await visit('first-year');
}

async function oddJournals({ app }, visit) {
  const drinks = Array.from({ length: 19 }, (_, index) =>
    aDrink(`2027-01-0${4 + (index % 4)}`, { price: 7_000_000, currency: 'IDR' }),
  );
  await app.open({ drinks, settings: RUPIAH, rates: [aRate('USD', 'IDR', 16_200)] });
  await app.tap('log-glass');
  await visit('rupiah-today');
  await visitPeriods(app, visit, 'rupiah');
  await app.tap('tab-days', 'month-title');
  await visit('rupiah-months');

  await app.open({ drinks: [aDrink(TODAY)] });
  await visitPeriods(app, visit, 'one-drink');
  await app.open({
    drinks: [aDrink('2020-01-01'), aDrink('2027-01-05', SHARED), aDrink(TODAY, SHARED)],
  });
  await visitPeriods(app, visit, 'free');

  await app.open(null, { raw: { ...storedKeys({ drinks }), rates: '[{' } });
  await expect(app.get('retry')).toBeVisible();
  await visit('read-failure');
  await app.tap('recover');
  await visit('recover');
}

module.exports = { TOURS: { tabs, settings, firstDay, oddJournals } };
