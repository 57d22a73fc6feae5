// Draws the pictures in assets/. Run `npm run icons` after changing them here.
const path = require('node:path');

const WHITE = '#FFFFFF';
const SHADED_SNOW = '#C1D4EE';
const [LIGHT, BRAND, DARK, DEEP] = ['#5899FE', '#2F70C7', '#235495', '#16365F'];

// The shapes of the app's logo, on its grid of 64: two peaks, and a road down the higher one.
const HIGH_PEAK = 'M10 43 27 14l17 29z';
const LOW_PEAK = 'M32 33 41 21l13 22H32z';
const ROAD = 'M27.5 25c-7 3.5 6.5 6 3 10s-7 3.5-7.5 9';

const road = (colour) =>
  `<path d="${ROAD}" fill="none" stroke="${colour}" stroke-width="2.4" stroke-linecap="round"/>`;

/** The road is cut out, since Android keeps only the outline of a notification's icon. */
const peaks = (lowOpacity) => `
  <mask id="road"><rect width="64" height="64" fill="white"/>${road('black')}</mask>
  <g mask="url(#road)" fill="${WHITE}">
    <path d="${LOW_PEAK}" opacity="${lowOpacity}"/><path d="${HIGH_PEAK}"/>
  </g>`;

const scaled = (scale, art) =>
  `<g transform="translate(32 32) scale(${scale}) translate(-32 -30)">${art}</g>`;

const LANDSCAPE = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${LIGHT}"/><stop offset="0.7" stop-color="${BRAND}"/>
  </linearGradient>
  <rect width="64" height="64" fill="url(#sky)"/>
  <path d="M0 38l7-7 12 10h27l12-11 6 5v29H0z" fill="${DARK}"/>
  ${scaled(1.15, `<path d="${LOW_PEAK}" fill="${SHADED_SNOW}"/><path d="${HIGH_PEAK}" fill="${WHITE}"/>${road(DEEP)}`)}
  <path d="M0 49l12-3.5 13 1 13-1.5 13 1.5 13-3V64H0z" fill="${DEEP}"/>`;

const PICTURES = {
  icon: { size: 1024, art: LANDSCAPE, opaque: true },
  // Launchers may crop all but the middle 61 % of an adaptive icon.
  'icon-foreground': { size: 1024, art: scaled(0.72, peaks(0.7)) },
  'icon-monochrome': { size: 1024, art: scaled(0.72, peaks(1)) },
  splash: { size: 1024, art: scaled(1.1, peaks(0.7)) },
  glyph: { size: 96, art: scaled(1.35, peaks(1)) },
};

async function draw() {
  const { launchBrowser } = await import('../../e2e/support/browser.js');
  const browser = await launchBrowser();
  const page = await browser.newPage();
  for (const [name, { size, art, opaque }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg viewBox="0 0 64 64" style="position: fixed; inset: 0">${art}</svg>`,
    );
    const file = path.join(__dirname, '../assets', `${name}.png`);
    await page.screenshot({ path: file, omitBackground: !opaque });
  }
  await browser.close();
}

draw();
