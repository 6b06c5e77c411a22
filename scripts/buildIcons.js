// Renders every picture in assets/ from the one drawing below.
import { fileURLToPath } from 'node:url';
import { launchChromium } from './lib/chromium.js';

const COLOURS = {
  ground: '#6DAB64',
  outline: '#2B561F',
  sunlit: '#C9E9C8',
  shaded: '#8CC185',
  snow: '#FFFFFF',
  shadedSnow: '#E7F8E6',
  track: '#E40C0C',
};

// The drawing is 1024 units square.
const MOUNTAIN = 'M156 756 446 230 612 500 690 410 868 756Z';
const SHADE = 'M446 230 612 500 690 410 868 756H640L540 520Z';
const SNOW = 'M446 230 560 416 502 402 458 440 412 396 338 426Z';
const SHADED_SNOW = 'M446 230 560 416 502 402Z';
const TRACK = [
  [300, 690],
  [560, 626],
  [384, 522],
  [452, 338],
];

const shape = (path, fill, border = 0) =>
  `<path d="${path}" fill="${fill}" stroke="${fill}" stroke-width="${border}"/>`;

const trackLine = (colour, width) =>
  `<polyline points="${TRACK.join(' ')}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

const trackEnd = ([x, y]) =>
  `<circle cx="${x}" cy="${y}" r="27" fill="${COLOURS.snow}" stroke="${COLOURS.track}" stroke-width="16"/>`;

const MARK = [
  shape(MOUNTAIN, COLOURS.outline, 132),
  shape(MOUNTAIN, COLOURS.snow, 64),
  shape(MOUNTAIN, COLOURS.sunlit),
  shape(SHADE, COLOURS.shaded),
  shape(SNOW, COLOURS.snow),
  shape(SHADED_SNOW, COLOURS.shadedSnow),
  trackLine(COLOURS.snow, 46),
  trackLine(COLOURS.track, 26),
  trackEnd(TRACK[0]),
  trackEnd(TRACK.at(-1)),
].join('');

// Android uses only the outline of a notification's icon, so the track is cut out of it.
const SILHOUETTE = `<mask id="cut">${shape(MOUNTAIN, 'white', 132)}${trackLine('black', 62)}</mask>
  <rect width="1024" height="1024" fill="white" mask="url(#cut)"/>`;

const PICTURES = {
  'icon.png': { sizePx: 1024, drawing: MARK, scale: 0.96, background: COLOURS.ground },
  // Launchers may crop to a circle of 66/108 of the width, which the mark's corners must fit.
  'adaptive-icon.png': { sizePx: 1024, drawing: MARK, scale: 0.61 },
  // Android crops a splash to a circle too: 192 dp for a picture of 200.
  'splash.png': { sizePx: 768, drawing: MARK, scale: 0.94 },
  'notification-icon.png': { sizePx: 96, drawing: SILHOUETTE, scale: 1.1 },
  'favicon.png': { sizePx: 48, drawing: MARK, scale: 1.1, background: COLOURS.ground },
};

const pageOf = ({ drawing, scale, background = 'none' }) => `
  <body style="margin: 0; background: ${background}">
    <svg viewBox="0 0 1024 1024" stroke-linejoin="round" stroke-linecap="round" display="block">
      <g transform-origin="center" transform="scale(${scale})">${drawing}</g>
    </svg>
  </body>`;

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: picture.sizePx, height: picture.sizePx });
    await page.setContent(pageOf(picture));
    await page.screenshot({
      path: fileURLToPath(new URL(`../assets/${name}`, import.meta.url)),
      omitBackground: !picture.background,
    });
  }
} finally {
  await browser.close();
}
