// The tap, Undo, free drinks and the week, from a fresh install on.
const { aDrink, SHARED } = require('../test/journals');
const { expect, test, TODAY } = require('./app');
const { hold } = require('./gestures');

test('a fresh install is set up, logs a drink, and undoes it', async ({ app }) => {
  await app.open();
  await app.tap('age-confirm');
  await app.enter({ 'setup-region': 'UK_IE', 'setup-currency': 'GBP', 'setup-price': '5.50' });
  expect(await app.keys()).toEqual({});
  await app.tap('setup-save');
  await app.shows({
    'today-count': '0',
    'week-count': '0',
    'week-spend': '£0.00',
    'week-quiet': '4',
  });
  await app.tap('log-glass');
  await app.shows({ 'today-count': '1', 'week-spend': '£5.50' });
  await app.tap('undo');
  await app.shows({ 'today-count': '0' });
  await app.tap('tab-days');
  await expect(app.get(`day-${TODAY}`)).toBeVisible();
  await expect(app.get(`dot-${TODAY}`)).toHaveCount(0);
});

test('Undo expires, and the drink outlasts a restart', async ({ app, page }) => {
  await app.open({});
  await app.tap('log-glass');
  await expect(app.get('undo')).toBeVisible();
  await page.clock.fastForward(6000);
  await expect(app.get('undo')).toHaveCount(0);
  await page.reload();
  await app.shows({ 'today-count': '1' });
});

test('a shared drink counts, costs nothing and resets the chip', async ({ app }) => {
  await app.open({ drinks: [aDrink(TODAY)] });
  await app.tap('free-chip', 'log-glass');
  await app.shows({ 'today-count': '2', 'week-spend': '£5.50' });
  await expect(app.get('free-chip')).not.toBeChecked();
  await expect.poll(app.drinks).toMatchObject([{}, SHARED]);
});

test('another region asks for a price, and brings its own measures', async ({ app }) => {
  await app.open();
  await app.tap('age-confirm');
  await app.enter({ 'setup-region': 'US' });
  await app.tap('setup-save');
  await expect(app.text('Enter a price in USD.')).toBeVisible();
  await app.enter({ 'setup-price': '7' });
  await app.tap('setup-save', 'log-glass');
  await app.shows({ 'today-measure': '16 oz · 1.3 standard drinks', 'week-spend': 'US$7.00' });
});

test('passing the intention changes only its number', async ({ app }) => {
  await app.open({});
  await app.tap('open-settings', 'setting-intention', 'intention-on');
  await app.enter({ 'intention-value': '2' });
  await app.tap('setting-save', 'back', 'log-glass');
  const look = () => app.get('week-intention').getAttribute('class');
  const before = await look();
  await app.tap('log-glass', 'log-glass');
  await app.shows({ 'week-intention': '3 of 2' });
  expect(await look()).toBe(before);
});

test('holding the glass logs nothing until the editor is saved', async ({ app }) => {
  await app.open({});
  await hold(app.get('log-glass'));
  await app.enter({ 'drink-price': '6,20', 'drink-size': '330' });
  await app.tap('drink-save');
  await app.shows({
    'today-count': '1',
    'week-spend': '£6.20',
    'today-measure': '330 ml · 1.7 units',
  });
  await app.tap('log-glass');
  await app.shows({ 'week-spend': '£11.70' });
});

test('a tap outside the editor closes it, and does not reach the glass', async ({ app, page }) => {
  await app.open({});
  const glass = await app.get('log-glass').boundingBox();
  await app.tap('next-drink');
  await app.get('sheet-cancel').tap({ trial: true });
  await page.touchscreen.tap(glass.x + glass.width / 2, glass.y + 20);
  await app.tap('free-chip');
  await app.shows({ 'today-count': '0' });
});

test("midnight starts a new day and keeps last night's count in sight", async ({ app, page }) => {
  await app.open({ drinks: [aDrink(TODAY), aDrink(TODAY)] }, { time: `${TODAY}T23:50:00Z` });
  await app.shows({ 'today-count': '2' });
  await page.clock.fastForward('11:00');
  await app.shows({ 'today-count': '0', 'week-count': '2' });
  await app.shows({ yesterday: '2 yesterday' });
  await app.tap('yesterday');
  await expect(app.get('drink-row')).toHaveCount(2);
});

for (const [width, height, top, bottom] of [
  [320, 568, 20, 0],
  [360, 640, 24, 0],
  [375, 667, 20, 0],
  [360, 800, 24, 48],
  [375, 812, 50, 34],
  [390, 844, 47, 34],
]) {
  test(`all of Today shows at once at ${width} by ${height}, inside the safe area, and nothing moves`, async ({
    app,
    page,
    context,
  }) => {
    await page.setViewportSize({ width, height });
    const client = await context.newCDPSession(page);
    await client.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
    const settings = {
      weeklyIntention: 9,
      usualPriceMinor: 5_000_000,
      logCurrency: 'IDR',
      displayCurrency: 'IDR',
    };
    await app.open({ settings }, { time: `${TODAY}T23:50:00Z` });
    const places = () =>
      Promise.all(['log-glass', 'free-chip'].map((testID) => app.get(testID).boundingBox()));
    const [glass] = await places();

    // On to the fullest that Today gets: a long amount, a missing rate and last night's count.
    await app.tap('log-glass', 'log-glass', 'next-drink');
    await app.enter({ 'drink-currency': 'THB', 'drink-price': '1080' });
    await app.tap('drink-save');
    // Only Again, which comes to stand beside it, may move the chip.
    await app.get('log-again').waitFor();
    const before = [glass, await app.get('free-chip').boundingBox()];
    await expect.poll(places).toEqual(before);
    await page.clock.fastForward('11:00');
    await expect(app.text('3 yesterday')).toBeVisible();
    await expect.poll(places).toEqual(before);
    await app.tap('free-chip', 'log-glass');
    for (const testID of [
      'today-count',
      'log-glass',
      'log-again',
      'week-spend',
      'rate-warning',
      'undo',
    ]) {
      await expect(app.get(testID)).toBeInViewport({ ratio: 0.99 });
    }
    await expect.poll(places).toEqual(before);
    await page.screenshot({ path: `test-results/screens/safe-areas/${width}x${height}.png` });
  });
}

test('a hold that follows a tap, or that drifts, opens the editor and logs nothing', async ({
  app,
}) => {
  await app.open({});
  await app.tap('log-glass');
  for (const drift of [0, 25]) {
    await hold(app.get('log-glass'), { drift });
    await app.tap('sheet-cancel');
  }
  await app.shows({ 'today-count': '1' });
});

test('the editor opens as the chip stands, and can make the drink a paid one', async ({ app }) => {
  await app.open({});
  await app.tap('free-chip', 'next-drink');
  await expect(app.get('drink-shared')).toBeChecked();
  await app.tap('drink-shared');
  await app.enter({ 'drink-price': '7', 'drink-abv': '4' });
  await app.tap('drink-save');
  await app.shows({ 'week-spend': '£7.00', 'today-measure': '568 ml · 2.3 units' });
});

test('a currency chosen for totals outlasts a change of region at first Setup', async ({ app }) => {
  await app.open();
  await app.tap('age-confirm');
  await app.enter({ 'setup-region': 'US' });
  await expect(app.get('setup-display-currency')).toHaveValue('USD');
  await app.enter({ 'setup-display-currency': 'EUR', 'setup-region': 'TH' });
  await expect(app.get('setup-currency')).toHaveValue('THB');
  await expect(app.get('setup-display-currency')).toHaveValue('EUR');
});

test('a hold with a mouse logs nothing either, and the next click does', async ({ app, page }) => {
  await app.open({});
  await app.get('log-glass').hover();
  await page.mouse.down();
  await app.get('sheet-cancel').waitFor();
  // With the clock stopped, the next click comes before any timer that the hold leaves.
  await page.clock.pauseAt(`${TODAY}T20:05:00Z`);
  await page.mouse.up();
  await app.get('sheet-cancel').click();
  await app.shows({ 'today-count': '0' });
  await app.get('log-glass').click({ position: { x: 140, y: 40 } });
  await app.shows({ 'today-count': '1' });
});

test('a hold from the first frame of a slow launch logs nothing', async ({
  app,
  page,
  context,
}) => {
  await app.open({});
  await app.get('log-glass').hover();
  const client = await context.newCDPSession(page);
  await client.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await page.reload({ waitUntil: 'commit' });
  await page.waitForFunction(() => document.querySelector('[data-testid="log-glass"]'));
  await page.mouse.down();
  await app.get('sheet-cancel').waitFor();
  await page.mouse.up();
  await app.tap('sheet-cancel');
  await app.shows({ 'today-count': '0' });
});

test('a second tab sees the first one’s drinks, and does not overwrite them', async ({
  app,
  context,
}) => {
  await app.open({});
  const other = await context.newPage();
  await other.goto('/');
  await other.getByTestId('log-glass').tap();
  await app.shows({ 'today-count': '1' });
  await app.tap('log-glass');
  await expect.poll(app.drinks).toHaveLength(2);
});
