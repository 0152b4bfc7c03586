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

function controlsInReach() {
  return [...document.querySelectorAll('[data-testid]:not([aria-hidden="true"] *)')]
    .filter((element) => element.offsetWidth > 0 && element.dataset.testid !== 'drink-row')
    .map((element) => `${element.dataset.testid} ${element.ariaChecked ?? ''}`);
}

/** The app's clock is stopped, so that a slow machine cannot stretch the gap between two taps. */
async function walk({ app, page }, name, { taps, gap }) {
  const { steps, keys = KEYS, file } = WALKS[name];
  const opened = [];
  page.removeAllListeners('download').on('download', () => opened.push('download'));
  page.removeAllListeners('filechooser').on('filechooser', (chooser) => {
    opened.push('picker');
    return chooser.setFiles({ name: 'picked', mimeType: 'text/plain', buffer: Buffer.from(file) });
  });
  const pass = (ms) => Promise.all([page.clock.runFor(ms), page.waitForTimeout(ms)]);

  await app.open(null, { raw: keys });
  await page.getByRole('button').first().waitFor();
  await page.clock.pauseAt(`${TODAY}T20:05:00Z`);

  const states = [];
  for (const step of steps) {
    if (step.before) await step.before(app);
    else {
      const target = step.target?.(app) ?? app.get(step).first();
      const sheet = step.isAboveSheet && (await page.getByRole('dialog').boundingBox());
      if (!sheet) await target.tap({ trial: true });
      const { x, y, width, height } = await target.boundingBox();
      for (let tap = 0; tap < 2; tap += 1) {
        if (tap < taps)
          await page.touchscreen.tap(x + width / 2, sheet ? sheet.y - 10 : y + height / 2);
        await pass(gap);
      }
    }
    await pass(400);
    await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
    const storage = JSON.stringify(await app.keys(), Object.keys(KEYS)).replace(
      /[\da-f-]{36}/g,
      '',
    );
    states.push({
      step,
      storage,
      opened: [...opened],
      controls: await page.evaluate(controlsInReach),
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
  const spot = await centreOf(app.get('recent-drink'));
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
      test.slow();
      await page.setViewportSize(viewport);
      const single = await walk({ app, page }, name, { taps: 1, gap });
      const double = await walk({ app, page }, name, { taps: 2, gap });
      double.forEach((state, index) => expect(state).toEqual(single[index]));
    });
  }
}
