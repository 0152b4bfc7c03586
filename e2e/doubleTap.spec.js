// Walks every control that opens or closes something, once with single taps and once with double taps.
// After each step, both walks must have the same storage and the same controls in reach.
const { expect, test, TODAY } = require('./app');
const { WALKS } = require('./areas');
const { KEYS } = require('./areas/shared');
const { centreOf, touchDown } = require('./gestures');

const PHONES = [
  { width: 320, height: 568, gap: 150 },
  { width: 375, height: 667, gap: 250 },
  { width: 390, height: 844, gap: 60 },
  { width: 430, height: 932, gap: 250 },
];

const BUSY_MS = 300;
const SETTLE_MS = 300;

function whatIsOpen() {
  const controls = [...document.querySelectorAll('[data-testid]:not([aria-hidden="true"] *)')]
    .filter((element) => element.offsetWidth > 0 && element.dataset.testid !== 'drink-row')
    .map((element) => `${element.dataset.testid} ${element.ariaChecked ?? ''}`);
  return { controls, opened: window.opened };
}

/** Notes each download and file picker in the page, since the browser's own news of them comes late. */
function noteOpenings() {
  window.opened = [];
  HTMLAnchorElement.prototype.click = () => window.opened.push('download');
  const notePicker = ({ target }) => target.type === 'file' && window.opened.push('picker');
  window.addEventListener('click', notePicker, true);
}

/**
 * Stops the app's timers and its animations, and returns the way to move both on. So nothing is waited
 * for, and a slow machine cannot stretch the gap between two taps.
 */
async function stopTime(page) {
  await page.clock.pauseAt(`${TODAY}T20:05:00Z`);
  const client = await page.context().newCDPSession(page);
  await client.send('Animation.setPlaybackRate', { playbackRate: 0 });
  return async (ms) => {
    await page.evaluate(finishRendering);
    await page.clock.runFor(ms);
    await page.evaluate(finishRendering, ms);
  };
}

async function finishRendering(ms = 0) {
  await window.scheduler.postTask(() => {}, { priority: 'background' });
  for (const animation of document.getAnimations()) animation.currentTime += ms;
}

async function walk({ app, page }, name, { taps, gap }) {
  const { steps, keys = KEYS } = WALKS[name];
  await app.open(null, { raw: keys });
  await page.getByRole('button').first().waitFor();
  const pass = await stopTime(page);

  const states = [];
  for (const step of steps) {
    if (step.before) await step.before(app);
    else {
      const target = step.target?.(app) ?? app.get(step).first();
      const sheet = step.isAboveSheet && (await page.getByRole('dialog').boundingBox());
      const spot = sheet ? [sheet.x + sheet.width / 2, sheet.y - 10] : await centreOf(target);
      await page.touchscreen.tap(...spot);
      await pass(gap);
      if (taps === 2) await page.touchscreen.tap(...spot);
    }
    // A file is read in real time, but every step must take as long on the app's clock in both walks.
    let left = BUSY_MS;
    while (left > 0 && (await page.locator('[aria-busy="true"]').count())) {
      await Promise.all([pass(10), page.waitForTimeout(100)]);
      left -= 10;
    }
    await pass(left);
    await pass(SETTLE_MS);
    const storage = JSON.stringify(await app.keys(), Object.keys(KEYS));
    states.push({
      step,
      storage: storage.replace(/[\da-f-]{36}/g, ''),
      ...(await page.evaluate(whatIsOpen)),
    });
  }
  await page.clock.resume();
  return states;
}

test('a second tap that lingers past the guard does not answer the next dialog', async ({
  app,
  page,
}) => {
  await app.open(null, { raw: KEYS });
  await app.tap('open-settings', 'wipe');
  const spot = await centreOf(app.get('confirm'));
  await page.clock.pauseAt(`${TODAY}T20:05:00Z`);
  await page.touchscreen.tap(...spot);
  const send = await touchDown(page, spot);
  await page.clock.runFor(450);
  await send('touchEnd');
  await expect(app.get('double-tap-guard')).toHaveCount(0);
  await app.tap('cancel');
  expect(await app.keys()).toEqual(KEYS);
});

test('a tap just after a hold does not log the recent drink that is now under it', async ({
  app,
  page,
}) => {
  await app.open(null, { raw: KEYS });
  await app.tap('next-drink');
  // Its top edge lies over the glass.
  const [x] = await centreOf(app.get('recent-drink'));
  const spot = [x, (await app.get('recent-drink').boundingBox()).y + 4];
  await app.tap('sheet-cancel');
  const send = await touchDown(page, spot);
  await app.get('recent-drink').waitFor();
  await page.waitForFunction(() =>
    document.getAnimations().every((each) => each.playState !== 'running'),
  );
  await page.clock.pauseAt(`${TODAY}T20:05:00Z`);
  await send('touchEnd');
  await page.touchscreen.tap(...spot);
  await app.tap('sheet-cancel');
  await app.shows({ 'today-count': '1' });
});

for (const { gap, ...viewport } of PHONES) {
  for (const name of Object.keys(WALKS)) {
    test(`${name}: taps ${gap} ms apart act once at ${viewport.width} by ${viewport.height}`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize(viewport);
      await page.addInitScript(noteOpenings);
      page.on('filechooser', (chooser) => {
        const buffer = Buffer.from(WALKS[name].file);
        return chooser.setFiles({ name: 'picked', mimeType: 'text/plain', buffer });
      });
      const single = await walk({ app, page }, name, { taps: 1, gap });
      const double = await walk({ app, page }, name, { taps: 2, gap });
      double.forEach((state, index) => expect(state).toEqual(single[index]));
    });
  }
}
