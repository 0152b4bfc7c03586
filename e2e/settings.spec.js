// Setup and Settings.
const { aDrink } = require('../test/journals');
const { expect, test, TODAY } = require('./app');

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
  await app.shows({ 'next-drink': /620 ml · 5% · THB\s120\.00/ });
  expect(await app.saved('settings')).toMatchObject({ logCurrency: 'THB', displayCurrency: 'GBP' });
});
