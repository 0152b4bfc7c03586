// Today, a day and the drink form.
const { aDrink, HARD_NAMES } = require('../../test/journals');
const { expect, TODAY } = require('../app');
const { swipe } = require('../gestures');
const { enter, TRAVELLER, words } = require('./shared');

async function drinks({ app, page }, visit) {
  await app.open(TRAVELLER);
  await app.tap('log-glass');
  await expect(app.get('undo')).toBeVisible();
  await visit('today');
  await app.tap('next-drink');
  await visit('quick-editor');
  await app.enter({ 'drink-price': '5.5555', 'drink-size': '0' });
  await app.tap('drink-save');
  await visit('form-errors');
  await page.keyboard.press('Escape');
  await visit('discard');
  await app.tap('confirm');
  await app.tap('tab-days', 'day-2027-01-06', 'add-drink', 'drink-more');
  await visit('add-drink');
  await app.tap('sheet-cancel', 'confirm');
  await swipe(app.get('drink-row').last(), -120);
  await visit('day');
  await app.get('drink-row').first().tap();
  await visit('edit-drink');
  await app.tap('drink-form-delete');
  await visit('delete-drink');
}

async function names({ app }, visit) {
  const named = (name) => aDrink('2027-01-07', { name, loggedAt: '2027-01-07T23:30:00.000+00:00' });
  await app.open({ drinks: HARD_NAMES.map(named) }, { time: `${TODAY}T00:30:00Z` });
  await app.shows({ yesterday: `${HARD_NAMES.length} yesterday` });
  await visit('after-midnight');
  await app.tap('next-drink');
  await visit('recent-names');
  await app.tap('sheet-cancel', 'yesterday');
  for (const name of HARD_NAMES) await expect(app.get('drink-row').getByText(name)).toHaveCount(1);
  await visit('day-names');
}

const walks = {
  Today: {
    steps: [
      'next-drink',
      enter({ 'drink-price': '7' }),
      ...words('sheet-cancel cancel sheet-cancel confirm next-drink'),
      { target: (app) => app.get('backdrop'), isAboveSheet: true },
      ...words(
        'next-drink drink-save undo next-drink recent-drink rate-warning back today-last back week-spend',
      ),
    ],
  },
  'a day': {
    steps: [
      ...words(
        'tab-days day-2027-01-05 add-drink drink-save back day-2027-01-07 add-drink sheet-cancel back',
      ),
      'day-2027-01-06',
      { before: (app) => swipe(app.get('drink-row').nth(5), -120) },
      ...words(
        'drink-delete confirm drink-row drink-also drink-form-delete drink-also confirm back',
      ),
      ...words(
        `day-${TODAY} drink-row drink-save drink-row drink-form-delete cancel drink-form-delete confirm`,
      ),
    ],
  },
};

module.exports = { tours: { drinks, names }, walks };
