// An evening away from the usual drink, and putting it right afterwards, in as few presses as it should take.
const { aDrink, SHARED } = require('../test/journals');
const { expect, test, TODAY } = require('./app');
const { swipe } = require('./gestures');

const STOUT = { name: 'Stout', price: 680, abvPct: 4.2 };
const ROUND = [15, 16, 17, 18, 19].map((hour) =>
  aDrink(TODAY, { ...STOUT, loggedAt: `${TODAY}T${hour}:00:00.000+00:00` }),
);

/** Resolves to the taps and keys that the page received during some steps. */
async function costOf(page, steps) {
  await page.evaluate(() => {
    const cost = (window.cost = { taps: 0, keys: 0 });
    addEventListener('touchstart', () => (cost.taps += 1), true);
    addEventListener('keydown', () => (cost.keys += 1), true);
  });
  await steps();
  return page.evaluate(() => window.cost);
}

test('four pints at a second pub are one form and three taps', async ({ app, page }) => {
  await app.open({}, { time: `${TODAY}T23:00:00Z` });
  const glass = await app.get('log-glass').boundingBox();
  await expect(app.get('log-again')).toHaveCount(0);
  await app.tap('next-drink');
  await app.enter({ 'drink-price': '6.80', 'drink-abv': '4.2', 'drink-name': 'Stout' });
  await app.tap('drink-save');
  await app.shows({ 'log-again': 'Again · £6.80Stout', 'next-drink': /^568 ml · 5% · £5\.50/ });

  const cost = await costOf(page, () => app.tap('log-again', 'log-again', 'log-again'));
  expect(cost).toEqual({ taps: 3, keys: 0 });
  await expect.poll(app.drinks).toMatchObject(Array(4).fill(STOUT));
  expect(await app.get('log-glass').boundingBox()).toEqual(glass);

  await app.tap('log-glass');
  await expect.poll(app.drinks).toHaveLength(5);
  await page.clock.fastForward('05:55:00');
  await page.reload();
  await app.shows({ 'today-count': '0', 'log-again': /£6\.80/ });
  await page.clock.fastForward('10:00');
  await expect(app.get('log-again')).toHaveCount(0);
  expect(await app.get('log-glass').boundingBox()).toEqual(glass);
});

test('five pints are repriced in four taps and four keys', async ({ app, page }) => {
  await app.open({ drinks: ROUND });
  await app.tap('today-last');
  const cost = await costOf(page, async () => {
    await app.get('drink-row').nth(2).tap();
    await app.tap('drink-price');
    await page.keyboard.type('7.20');
    await app.tap('drink-also', 'drink-save');
  });
  expect(cost).toEqual({ taps: 4, keys: 4 });
  await expect.poll(app.drinks).toEqual(ROUND.map((drink) => ({ ...drink, price: 720 })));
});

test('a round of five is deleted in four taps', async ({ app, page }) => {
  const usual = aDrink(TODAY);
  await app.open({ drinks: [usual, ...ROUND] });
  await app.tap('today-last');
  const cost = await costOf(page, async () => {
    await app.get('drink-row').last().tap();
    await app.tap('drink-form-delete', 'drink-also', 'confirm');
  });
  expect(cost).toEqual({ taps: 4, keys: 0 });
  await expect.poll(app.drinks).toEqual([usual]);
});

test("last night's three stouts are added in five taps and no keys", async ({ app, page }) => {
  await app.open({ drinks: [aDrink('2026-12-18', STOUT)] });
  await app.tap('tab-days', 'day-2027-01-07');
  const cost = await costOf(page, async () => {
    await app.tap('add-drink', 'recent-drink', 'drink-more', 'drink-more');
    await app.shows({ 'drink-save': 'Add 3 · £20.40' });
    await expect(app.get('drink-price')).toHaveAccessibleName('Price each');
    await app.tap('drink-save');
  });
  expect(cost).toEqual({ taps: 5, keys: 0 });
  await expect
    .poll(app.drinks)
    .toMatchObject([{}, ...Array(3).fill({ ...STOUT, dayKey: '2027-01-07' })]);
});

test('one row at a time shows Delete', async ({ app }) => {
  await app.open({ drinks: ROUND });
  await app.tap('today-last');
  const rows = app.get('drink-row');
  for (const index of [0, 1]) await swipe(rows.nth(index), -120);
  await expect.poll(async () => (await rows.first().boundingBox()).x).toBeGreaterThan(0);
  await app.tap('drink-delete', 'confirm');
  await expect.poll(app.drinks).toEqual(ROUND.toSpliced(1, 1));

  await swipe(rows.first(), -120);
  await rows.last().tap();
  await app.tap('sheet-cancel');
  await expect(rows).toHaveCount(4);
  await expect(app.get('drink-delete')).toHaveCount(0);
});

test('no run of taps on one spot, however slow, deletes all data', async ({ app, page }) => {
  await app.open({ drinks: ROUND });
  await app.tap('open-settings', 'wipe');
  await app.get('confirm').tap({ trial: true });
  const first = await app.get('confirm').boundingBox();
  const spot = [first.x + first.width / 2, first.y + first.height / 2];
  await page.touchscreen.tap(...spot);
  await expect(app.text('Delete it for good?')).toBeVisible();
  const second = await app.get('confirm').boundingBox();
  await expect(app.get('double-tap-guard')).toHaveCount(0);
  await page.touchscreen.tap(...spot);
  await expect(app.get('confirm')).toHaveCount(0);
  expect(await app.drinks()).toEqual(ROUND);
  expect(second.x + second.width).toBeLessThan(first.x);
});

test.describe('on an American phone', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/New_York' });

  test('a first week, past midnight and abroad, is stored as a pencil would have it', async ({
    app,
    page,
  }) => {
    await app.open(null, { time: '2027-01-05T21:20:00-05:00' });
    await app.tap('age-confirm');
    await app.enter({ 'setup-price': '7', 'setup-size': '12', 'setup-abv': '4.5' });
    await app.tap('setup-save', 'log-glass', 'log-glass', 'undo');
    await page.clock.fastForward('03:00:00');
    await app.tap('free-chip', 'log-glass', 'yesterday', 'drink-row');
    await app.enter({ 'drink-time': '9:50' });
    await app.shows({ 'drink-time-half': 'pm' });
    await app.tap('drink-save', 'back', 'open-settings', 'open-setup');
    await app.enter({ 'setup-region': 'TH', 'setup-price': '120' });
    await app.tap('setup-save');
    await page.clock.fastForward('48:00:00');
    await app.tap('log-glass', 'open-settings', 'open-setup');
    await app.enter({ 'setup-region': 'US' });
    await app.tap('setup-save', 'log-glass');

    const usual = { volumeMl: 354.882, abvPct: 4.5, price: 700, currency: 'USD' };
    await expect.poll(app.drinks).toMatchObject([
      { ...usual, dayKey: '2027-01-05', loggedAt: '2027-01-05T21:50:00.000-05:00' },
      { ...usual, ...SHARED, dayKey: '2027-01-06' },
      { volumeMl: 620, abvPct: 5, price: 12000, currency: 'THB', dayKey: TODAY },
      { ...usual, dayKey: TODAY },
    ]);
    await app.shows({
      'week-count': '4',
      'week-spend': '$14.00',
      'week-quiet': '3',
      'rate-warning': /THB/,
    });
  });
});
