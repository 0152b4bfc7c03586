// The `app` fixture. Every test that uses it fails on an outside request or a logged error.
const base = require('@playwright/test');
const { storedDrinks, storedKeys } = require('../test/journals');

const { expect } = base;

const TODAY = '2027-01-08';

function driver(page) {
  // Screens beneath the top one stay in the page, hidden from assistive technology.
  const inReach = page.locator(':not([aria-hidden="true"] *)');
  const get = (testID) => page.getByTestId(testID).and(inReach);
  const keys = () => page.evaluate(() => ({ ...localStorage }));

  return {
    get,
    keys,
    text: (words) => page.getByText(words, { exact: true }).and(inReach),
    drinks: async () => storedDrinks(await keys()),
    saved: async (key) => JSON.parse((await keys())[key]),

    /** Opens the app on a journal, or on raw `keys`, with the clock running from `time`. */
    async open(
      journal,
      { time = `${TODAY}T20:00:00Z`, raw = journal && storedKeys(journal) } = {},
    ) {
      await page.clock.install({ time: new Date(time) });
      await page.goto('/metadata.json');
      await page.evaluate((entries) => {
        localStorage.clear();
        Object.assign(localStorage, entries);
      }, raw ?? {});
      await page.goto('/');
    },

    async tap(...testIDs) {
      for (const testID of testIDs) await get(testID).tap();
    },

    /** Types into text fields and chooses from pickers, in the order given. */
    async enter(values) {
      for (const [testID, value] of Object.entries(values)) {
        const isPicker = await get(testID).evaluate((field) => field.tagName === 'SELECT');
        await (isPicker ? get(testID).selectOption(value) : get(testID).fill(value));
      }
    },

    async shows(texts) {
      for (const [testID, text] of Object.entries(texts))
        await expect(get(testID)).toHaveText(text);
    },

    async restore(text) {
      const chooser = page.waitForEvent('filechooser');
      await get('restore').tap();
      await (
        await chooser
      ).setFiles({ name: 'journal.json', mimeType: 'application/json', buffer: Buffer.from(text) });
    },

    /** Makes the next call of a localStorage method throw. */
    failNext: (method) =>
      page.evaluate((name) => {
        const real = Storage.prototype[name];
        Storage.prototype[name] = () => {
          Storage.prototype[name] = real;
          throw new Error('Storage refused');
        };
      }, method),
  };
}

const test = base.test.extend({
  async app({ page, context, baseURL }, provide) {
    const faults = [];
    context.on('weberror', (error) => faults.push(`Uncaught: ${error.error()}`));
    context.on('console', (entry) => entry.type() === 'error' && faults.push(entry.text()));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(driver(page));
    expect(faults).toEqual([]);
  },
});

module.exports = { expect, test, TODAY };
