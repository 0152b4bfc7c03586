// Today, a day and the drink form.
const { TODAY } = require('../app');
const { swipe } = require('../gestures');
const { enter, TRAVELLER, words } = require('./shared');

async function drinks({ app, page }, visit) {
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
  await app.tap('confirm');
  await app.tap('tab-days', 'day-2027-01-06', 'add-drink', 'drink-more');
  await visit('add-drink');
  await app.tap('sheet-cancel');
  await swipe(app.get('drink-row').last(), -120);
  await visit('day');
  await app.get('drink-row').first().tap();
  await visit('edit-drink');
  await app.tap('drink-form-delete');
  await visit('delete-drink');
}

const walks = {
  Today: {
    steps: [
      'next-drink',
      enter({ 'drink-price': '7' }),
      ...words('sheet-cancel cancel sheet-cancel confirm next-drink'),
      { target: (app) => app.get('backdrop'), isAboveSheet: true },
      ...words(
        'next-drink drink-save undo next-drink recent-drink rate-warning back today-last back',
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

module.exports = { tours: { drinks }, walks };
