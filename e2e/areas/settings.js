// The first day, Setup and Settings.
const { expect } = require('../app');
const { TRAVELLER, words } = require('./shared');

async function settings({ app }, visit) {
  await app.open(TRAVELLER);
  await app.tap('open-settings');
  await visit('settings');
  for (const row of ['price', 'units', 'intention', 'week', 'day-end']) {
    await app.tap(`setting-${row}`);
    await visit(`setting-${row}`);
    await app.tap('sheet-cancel');
  }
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
}

const SETTINGS = words('price units week day-end').flatMap((row) => [
  `setting-${row}`,
  'setting-save',
]);

const walks = {
  Settings: {
    steps: [
      'open-settings',
      ...SETTINGS,
      ...words('setting-intention intention-on sheet-cancel confirm open-setup setup-save'),
    ],
  },
};

module.exports = { tours: { settings, firstDay }, walks };
