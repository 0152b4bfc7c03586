// Real touches and drags, sent through Chromium's input pipeline.

async function centreOf(locator) {
  // A trial tap waits until the target has stopped moving.
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  // It has none if it was replaced just then, as a row is when it gains its swipe.
  return box ? [box.x + box.width / 2, box.y + box.height / 2] : centreOf(locator);
}

/** Puts a finger down, and returns the way to move and lift it. */
async function touchDown(page, [x, y]) {
  const client = await page.context().newCDPSession(page);
  const send = (type, dx = 0, dy = 0) =>
    client.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: x + dx, y: y + dy }],
    });
  await send('touchStart');
  return send;
}

const touchAt = async (locator) => touchDown(locator.page(), await centreOf(locator));

/** Holds until a sheet opens. */
async function hold(locator, { drift = 0 } = {}) {
  const send = await touchAt(locator);
  if (drift) await send('touchMove', drift);
  await locator.page().getByRole('dialog').waitFor();
  await send('touchEnd');
}

async function swipe(locator, dx, dy = 0) {
  const send = await touchAt(locator);
  for (let step = 1; step <= 8; step += 1)
    await send('touchMove', (dx * step) / 8, (dy * step) / 8);
  // Lifting on the move starts a fling, and Chromium spends the next tap on stopping it.
  await locator.page().waitForTimeout(150);
  await send('touchEnd');
}

async function dragWithMouse(locator, dx) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + dx, box.y + box.height / 2, { steps: 8 });
  await mouse.up();
}

module.exports = { centreOf, dragWithMouse, hold, swipe, touchDown };
