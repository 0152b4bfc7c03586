// Every screen, on the phones that strain it most. Each leaves a screenshot in test-results/.
const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('./app');
const { TOURS } = require('./areas');

const SMALL = { width: 320, height: 568 };
const PHONES = {
  light: { deviceScaleFactor: 2, checksAxe: true },
  dark: { deviceScaleFactor: 2, colorScheme: 'dark', checksAxe: true },
  small: { viewport: SMALL },
  'large-text': { viewport: SMALL, textScale: 2 },
  thai: { viewport: SMALL, locale: 'th-TH' },
  arabic: { viewport: SMALL, locale: 'ar-EG' },
  american: { viewport: SMALL, locale: 'en-US' },
  'german-dark': { viewport: SMALL, locale: 'de-DE', colorScheme: 'dark' },
};

/** Scales the text styles as a phone's setting would, with no cap. Icons keep their size. */
function scaleText(scale) {
  const scaled = new Set();
  new MutationObserver(() => {
    for (const { style } of document.getElementById('react-native-stylesheet')?.sheet.cssRules ??
      []) {
      if (style?.length !== 1 || !style.fontSize || scaled.has(style)) continue;
      style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
      scaled.add(style);
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Text that runs off the screen or out of its box, and targets too small for a thumb. */
function layoutFaults() {
  const inReach = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.offsetWidth > 0 && !element.closest('[inert]'),
    );
  const cut = inReach('[dir]').filter((text) => {
    const isSwiped = text.closest('[data-testid="drink-row"]');
    // On these buttons, a long name ends in an ellipsis.
    const isName =
      text.closest('[data-testid="log-again"], [data-testid="recent-drink"]') &&
      !/\p{Nd}/u.test(text.textContent);
    const { left, right } = text.getBoundingClientRect();
    return (
      (text.scrollWidth > text.clientWidth + 1 && !isName) ||
      (left < 0 && !isSwiped) ||
      right > innerWidth
    );
  });
  const small = inReach(
    'button, input, select, [role="radio"], [role="switch"], [role="tab"]',
  ).filter(
    ({ offsetHeight, offsetWidth, dataset }) =>
      offsetHeight < 44 || (offsetWidth < 44 && !dataset.testid?.startsWith('day-')),
  );
  return [...cut, ...small].map((element) => element.dataset.testid ?? element.textContent);
}

/** Words drawn below 11 points. A figure may shrink further, with its currency code or its "ml". */
function tinyWords() {
  return [...document.querySelectorAll('#root :not([inert] *)')].flatMap((element) => {
    const texts = [...element.childNodes].filter((node) => node instanceof Text);
    const words = texts.map((text) => text.data).join('');
    if (!/[A-Za-z][a-z]{2}/.test(words) || !element.checkVisibility()) return [];
    const size = parseFloat(getComputedStyle(element).fontSize);
    return size < 11 ? `${words}: ${size.toFixed(1)} px` : [];
  });
}

/** Runs a check as a frame is about to be painted. Text that has only just mounted is fitted by then. */
const beforePaint = (check) => `new Promise((resolve) => {
  new ResizeObserver((_, observer) => {
    observer.disconnect();
    resolve((${check})());
  }).observe(document.body);
})`;

for (const [name, { checksAxe, textScale, ...options }] of Object.entries(PHONES)) {
  test.describe(name, () => {
    test.use({ ...options, reducedMotion: 'reduce' });

    for (const [tourName, tour] of Object.entries(TOURS))
      test(`${tourName}: every screen fits, and can be read and reached`, async ({ app, page }) => {
        test.slow();
        if (textScale) await page.addInitScript(scaleText, textScale);
        await page.addLocatorHandler(app.get('double-tap-guard'), () =>
          page.clock.fastForward(400),
        );
        await tour({ app, page }, async (screen) => {
          await page.waitForTimeout(100);
          await page.screenshot({ path: `test-results/screens/${name}/${screen}.png` });
          expect.soft(await page.evaluate(beforePaint(layoutFaults)), screen).toEqual([]);
          expect.soft(await page.evaluate(beforePaint(tinyWords)), screen).toEqual([]);
          const words = await page.locator('body').innerText();
          expect.soft(words, screen).not.toMatch(/\b(goal|limit|streak|badge|NaN|undefined|null)/i);
          if (!checksAxe) return;
          // The legacy mode runs in the page itself, where the other opens a second one.
          const axe = new AxeBuilder({ page })
            .setLegacyMode()
            .options({ resultTypes: ['violations'] });
          const { violations } = await axe.analyze();
          const faults = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
          expect.soft(faults, screen).toEqual([]);
        });
      });
  });
}
