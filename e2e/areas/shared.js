// The journals that the tours and the walks start from, and the words that their steps are written in.
const {
  aDrink,
  aRate,
  SHARED,
  storedKeys,
  TRAVEL_RATES,
  travelDrinks,
} = require('../../test/journals');
const { TODAY } = require('../app');

const at = (time, changes) =>
  aDrink('2027-01-06', { loggedAt: `2027-01-06T${time}:00.000+00:00`, ...changes });

const TRAVELLER = {
  drinks: [
    ...travelDrinks({ count: 2400, days: 1826, today: '2027-01-04', seed: 7 }),
    at('19:40'),
    at('20:25', SHARED),
    at('20:50'),
    at('21:10', { volumeMl: 330, price: 480, name: 'Stout' }),
    aDrink(TODAY),
  ],
  settings: { weeklyIntention: 10 },
  rates: TRAVEL_RATES,
};

const times = (count, dayKey) => Array.from({ length: count }, () => aDrink(dayKey));
const KEYS = storedKeys({
  drinks: [
    ...times(12, '2027-01-05'),
    ...times(8, '2027-01-06'),
    aDrink(TODAY, { currency: 'VND' }),
  ],
  rates: ['AUD', 'CAD', 'EUR', 'JPY', 'PHP', 'THB', 'USD'].map((code) =>
    aRate(code, 'GBP', 0.5, '2026-01-01'),
  ),
});

const words = (text) => text.split(/\s+/);
const enter = (values) => ({ before: (app) => app.enter(values) });

module.exports = { enter, KEYS, TRAVELLER, words };
