// Draws the app's icons and splash from the glass on Today: node scripts/icons.js
const { chromium } = require('@playwright/test');
const { launchOptions } = require('./chromium');
const { loadSource } = require('./loadSource');

const { BEER, BUBBLES, FULL_OUTLINE, PINT, SHINE } = loadSource('src/components/glass/pint.js');
const { DARK, LIGHT } = loadSource('src/theme/palettes.js');

function glass({ foam, beer, glassRim }) {
  return `
    <clipPath id="beer"><path d="${BEER}"/></clipPath>
    <path d="${FULL_OUTLINE}" fill="${foam}"/>
    <path d="${FULL_OUTLINE}" fill="${beer}" clip-path="url(#beer)"/>
    <path d="${SHINE}" stroke="${foam}" opacity=".5" stroke-width="7" stroke-linecap="round"/>
    <path d="${BUBBLES}" fill="${foam}" opacity=".65"/>
    <path d="${FULL_OUTLINE}" fill="none" stroke="${glassRim}" stroke-width="5" stroke-linejoin="round"/>`;
}

const ON_DARK = { ...DARK, glassRim: DARK.foam };

// Android masks an adaptive icon and the splash to a circle, so their glass is smaller.
const IMAGES = [
  { name: 'icon', size: 1024, share: 0.68, colours: ON_DARK, ground: DARK.background },
  { name: 'favicon', size: 64, share: 0.96, colours: LIGHT },
  { name: 'adaptive-icon', size: 1024, share: 0.48, colours: ON_DARK },
  {
    name: 'monochrome-icon',
    size: 1024,
    share: 0.48,
    colours: { foam: 'none', beer: '#fff', glassRim: '#fff' },
  },
  { name: 'splash', size: 1024, share: 0.48, colours: LIGHT },
];

async function main() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const { name, size, share, colours, ground } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin:0;height:100vh;display:grid;place-items:center;background:${ground ?? 'none'}">
        <svg viewBox="${PINT.viewBox}" height="${size * share}">${glass(colours)}</svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !ground });
  }
  await browser.close();
}

main();
