// Export, restore, recovery and Delete all data.
const { aDrink, exportOf } = require('../../test/journals');
const { expect, TODAY } = require('../app');
const { enter, KEYS, TRAVELLER, words } = require('./shared');

const DAMAGED = { ...KEYS, rates: '[{' };

async function backup({ app }, visit) {
  await app.open(TRAVELLER);
  await app.tap('open-settings');
  const changed = TRAVELLER.drinks.slice(0, 5).map((drink) => ({ ...drink, abvPct: 4 }));
  const drinks = [...changed, aDrink(TODAY), aDrink(TODAY, { price: -1 })];
  await app.restore(JSON.stringify(exportOf({ drinks })));
  await expect(app.get('confirm')).toBeVisible();
  await visit('restore');
  await app.tap('cancel', 'wipe', 'confirm');
  await visit('erase');

  await app.open(null, { raw: DAMAGED });
  await expect(app.get('retry')).toBeVisible();
  await visit('read-failure');
  await app.tap('recover');
  await visit('recover');
}

const walks = {
  'the whole journal': {
    file: JSON.stringify(exportOf({ drinks: [aDrink('2026-06-01')] })),
    steps: [
      ...words(`open-settings export export-csv restore confirm info-toast wipe cancel wipe confirm
        confirm age-decline`),
      { target: (app) => app.text('Go back') },
      ...words('age-confirm back age-confirm restore cancel'),
      enter({ 'setup-price': '5' }),
      'setup-save',
    ],
  },
  recovery: {
    keys: DAMAGED,
    steps: words('retry error-toast recover cancel wipe cancel recover confirm'),
  },
};

module.exports = { tours: { backup }, walks };
