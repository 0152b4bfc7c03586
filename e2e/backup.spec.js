// Export, restore and recovery.
const fs = require('node:fs');
const { aDrink, storedKeys, TRAVEL_RATES, travelDrinks } = require('../test/journals');
const { expect, test, TODAY } = require('./app');

test('a journal is exported, deleted, and restored from a file that lacks its end', async ({
  app,
  page,
}) => {
  await app.open({
    drinks: [aDrink(TODAY), aDrink('2020-02-29', { name: '"Old Tom", {cask} 🍺' })],
    rates: TRAVEL_RATES,
  });
  const before = await app.keys();
  const download = page.waitForEvent('download');
  await app.tap('open-settings', 'export');
  const file = fs.readFileSync(await (await download).path());

  await app.tap('wipe', 'confirm', 'confirm', 'age-confirm');
  expect(await app.keys()).toEqual({});
  await app.restore(file.subarray(0, 90));
  await app.shows({ 'error-toast': /cut short/ });
  await app.restore(file.subarray(0, -1));
  await expect(app.text(/It adds 2 drinks.*more may be missing/)).toBeVisible();
  await expect(app.get('error-toast')).toHaveCount(0, { timeout: 2000 });
  await app.tap('confirm');
  await app.shows({ 'today-count': '1' });
  expect(await app.keys()).toEqual(before);
});

test('a spreadsheet export is a download, which restore points to Import', async ({
  app,
  page,
}) => {
  await app.open({ drinks: [aDrink(TODAY)] });
  const downloading = page.waitForEvent('download');
  await app.tap('open-settings', 'export-csv');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('drink-journal-2027-01-08-2000.csv');
  await app.restore(fs.readFileSync(await download.path()));
  await app.shows({ 'error-toast': /Import a spreadsheet/ });
  await app.get('back').tap({ timeout: 3000 });
  await app.tap('error-toast');
  await expect(app.get('error-toast')).toHaveCount(0, { timeout: 1000 });
});

test('one lost character costs none of 12,000 drinks', async ({ app }) => {
  const keys = storedKeys({
    drinks: travelDrinks({ count: 12_000, days: 3650, today: TODAY }),
    rates: TRAVEL_RATES,
  });
  await app.open(null, { raw: { ...keys, rates: keys.rates.slice(0, -1) } });
  await app.tap('recover');
  await expect(app.text(/12,000 drinks can be kept/)).toBeVisible();
  await app.tap('confirm');
  await expect(app.get('log-glass')).toBeVisible();
  expect(await app.keys()).toEqual(keys);
});

test('a format 1 journal opens as it was', async ({ app }) => {
  const raw = require('../test/fixtures/journal-1.json');
  await app.open(null, { raw });
  await app.shows({ 'today-count': '1', 'week-count': '2', 'week-spend': '£5.50' });
  expect(await app.keys()).toEqual(raw);
});
