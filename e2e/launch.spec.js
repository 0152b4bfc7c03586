// Only Metro's bundle leaves a module unevaluated until it is used, so jest cannot count these.
const { startCounting } = require('../bench/counts');
const { expect, test } = require('./app');
const { TRAVELLER } = require('./areas/shared');

function noteFirstFrame() {
  new MutationObserver(() => {
    if (document.querySelector('[data-testid="today-count"]'))
      window.modulesAtLaunch ??= window.counts.modules;
  }).observe(document, { childList: true, subtree: true });
}

test('Today is drawn before the forms, the calendar and the chart are loaded', async ({
  app,
  page,
}) => {
  await page.addInitScript(startCounting);
  await page.addInitScript(noteFirstFrame);
  await app.open(TRAVELLER);
  await app.shows({ 'today-count': '1' });
  const modules = await page.evaluate(() => window.modulesAtLaunch);
  expect(modules).toBeGreaterThan(0);
  expect(modules).toBeLessThanOrEqual(815);
});
