// A walk through every screen, sheet and dialog. `visit(name)` is called at each.
const { aDrink, exportOf, FREE, TRAVEL_RATES, travelDrinks } = require('../test/journals');
const { expect, TODAY } = require('./app');
const { swipe } = require('./gestures');

const at = (time, changes) =>
  aDrink('2027-01-06', { loggedAt: `2027-01-06T${time}:00.000+00:00`, ...changes });

const TRAVELLER = {
  drinks: [
    ...travelDrinks({ count: 2400, days: 1826, today: '2027-01-04', seed: 7 }),
    at('19:40'),
    at('20:25', FREE),
    at('21:10', { volumeMl: 330, price: 480 }),
    aDrink(TODAY),
  ],
  settings: { weeklyIntention: 10 },
  rates: TRAVEL_RATES,
};

async function tourTabs({ app, page }, visit) {
  await app.tap('log-glass');
  await visit('today');
  await app.tap('next-drink');
  await visit('quick-editor');
  await app.enter({ 'drink-price': '5.5555', 'drink-size': '0' });
  await app.tap('drink-save');
  await visit('form-errors');
  await page.keyboard.press('Escape');
  await visit('discard');
  await app.tap('confirm', 'tab-days', 'month-prev');
  await visit('days');
  await app.tap('month-next', 'day-2027-01-06');
  await swipe(app.get('drink-row').last(), -120);
  await visit('day');
  await app.get('drink-row').first().tap();
  await visit('edit-drink');
  await app.tap('drink-form-delete');
  await visit('delete-drink');
  await app.tap('cancel', 'sheet-cancel', 'back', 'tab-spent');
  for (const period of ['week', 'month', 'year']) {
    await app.tap(`period-${period}`);
    await visit(`spent-${period}`);
  }
  await app.get('ladder-marker').evaluate((marker) => marker.scrollIntoView({ block: 'center' }));
  await visit('ladder');
}

async function tourSettings({ app }, visit) {
  await app.tap('open-settings');
  await visit('settings');
  for (const row of ['region', 'price', 'size', 'units', 'intention', 'week']) {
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
    'journal.json',
    Buffer.from(JSON.stringify(exportOf({ drinks: [aDrink(TODAY)] }))),
  );
  await expect(app.get('confirm')).toBeVisible();
  await visit('restore');
  await app.tap('cancel', 'wipe', 'confirm');
  await visit('erase');
  await app.tap('confirm');
}

async function tourFirstRun({ app, page }, visit) {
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
  await app.tap('tab-spent');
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
  await app.tap('tab-spent');
  for (const period of ['week', 'month', 'year']) {
    await app.tap(`period-${period}`);
    await visit(`new-${period}`);
  }
  await page.evaluate(() => localStorage.setItem('drinks', '[{'));
  await page.reload();
  await expect(app.get('retry')).toBeVisible();
  await visit('read-failure');
}

async function tour(fixtures, visit) {
  await fixtures.app.open(TRAVELLER);
  for (const leg of [tourTabs, tourSettings, tourFirstRun]) await leg(fixtures, visit);
}

module.exports = { tour };
