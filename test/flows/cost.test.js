// What the main actions ask of a phone, their later frames included. Counts do not move with the
// machine as times do. Each limit is about a tenth above today's count.
require('../../bench/counts').startCounting();
const { launch, tapAt, wait } = require('../app');
const { aDrink, storedKeys, TRAVEL_RATES, travelDrinks } = require('../journals');
const { withFakeTime } = require('../stores');

withFakeTime();

const EVENING = [550, 550, 550, 680].map((price) =>
  aDrink('2027-01-08', { price, loggedAt: '2027-01-08T19:00:00.000+00:00' }),
);
const KEYS = storedKeys({
  drinks: [...travelDrinks({ count: 2000, days: 365, today: '2027-01-07' }), ...EVENING],
  rates: TRAVEL_RATES,
});

async function tap(testID) {
  await tapAt(testID, 200, 300);
  await wait(500);
}

async function expectAtMost(limits, action) {
  const before = { ...globalThis.counts };
  await action();
  for (const [kind, limit] of Object.entries(limits)) {
    const count = globalThis.counts[kind] - before[kind];
    expect(count).toBeGreaterThan(0);
    expect(count).toBeLessThanOrEqual(limit);
  }
}

test('launch draws Today once, and no other screen', () =>
  expectAtMost({ components: 365, views: 110 }, () => launch(KEYS)));

test.each([
  ['log-glass', 115, 18, []],
  ['log-glass', 115, 18, ['tab-days', 'tab-spent', 'tab-today']],
  ['log-again', 115, 18, []],
  ['next-drink', 260, 95, []],
  ['drink-save', 230, 21, ['next-drink']],
  ['today-last', 415, 145, []],
  ['add-drink', 315, 117, ['today-last']],
])(
  '%s renders at most %d components and mounts %d views, after %j',
  async (testID, components, views, steps) => {
    await launch(KEYS);
    for (const step of steps) await tap(step);
    await expectAtMost({ components, views }, () => tap(testID));
  },
);
