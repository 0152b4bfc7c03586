// Days, a year, Spent and the rates.
const { aDrink, aRate, SHARED } = require('../../test/journals');
const { TODAY } = require('../app');
const { TRAVELLER, words } = require('./shared');

const RUPIAH = { usualPriceMinor: 7_000_000, logCurrency: 'IDR', displayCurrency: 'IDR' };

async function visitPeriods(app, visit, name) {
  await app.tap('tab-spent');
  for (const period of ['week', 'month', 'year']) {
    await app.tap(`period-${period}`);
    await visit(`${name}-${period}`);
  }
}

async function history({ app }, visit) {
  await app.open(TRAVELLER);
  await app.tap('open-weeks');
  await visit('weeks');
  await app.tap('month-prev');
  await visit('days');
  await app.tap('month-title');
  await visit('year');
  await app.tap('sheet-cancel');
  await visitPeriods(app, visit, 'spent');
  await app.tap('period-month', 'period-prev');
  await visit('spent-earlier');
  await app.tap('period-year', 'spent-row-JPY');
  await visit('currency');
  await app.tap('sheet-cancel');
  await app.get('ladder-marker').evaluate((marker) => marker.scrollIntoView({ block: 'center' }));
  await visit('ladder');
  await app.tap('open-settings', 'open-rates');
  await visit('rates');
  await app.tap('rate-row-THB');
  await visit('rate');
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

  await app.open({ drinks: [aDrink(TODAY), aDrink(TODAY, { currency: 'VND', price: 150_000 })] });
  await visitPeriods(app, visit, 'no-rate');
  await app.tap('tab-days');
  await visit('first-days');
  await app.tap('month-title');
  await visit('first-year');
}

const walks = {
  history: {
    steps: [
      'open-weeks',
      { before: (app) => app.tap('month-prev') },
      ...words(`month-now month-title sheet-cancel month-title month-2027-01 tab-spent spent-row-VND
        currency-rate sheet-cancel sheet-cancel rate-warning rate-row-USD rate-save rate-row-THB
        rate-remove confirm back`),
    ],
  },
};

module.exports = { tours: { history, oddJournals }, walks };
