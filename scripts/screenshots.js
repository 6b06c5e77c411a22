// Takes the README's pictures from the demo, in about eight minutes.
import { startBrowserApp } from './lib/browserApp.js';

const RECORDING_S = 70 * 60;
const SETTLE_MS = 1500;

const app = await startBrowserApp('demo');
try {
  const { page, tap, see, back, openFromMenu, recordFor } = await app.install({
    deviceScaleFactor: 1.5,
  });
  async function shoot(name) {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/pictures/${name}.png` });
  }
  await tap('Continue');
  await openFromMenu('Barometer');
  await shoot('barometer');
  await back();
  await tap('Start');
  await recordFor(RECORDING_S);
  await shoot('dashboard');
  await tap('Stop');
  await tap('Stop and save');
  await see('Zermatt');
  await shoot('track');
  await back();
  await shoot('home');
} finally {
  await app.stop();
}
