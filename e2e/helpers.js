import axe from 'axe-core';
import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { startBrowserApp } from '../scripts/lib/browserApp.js';

// Long enough for a sheet or dialog to finish moving, since half-faded text has poor contrast.
const SETTLE_MS = 800;

/** Serves the app for this file's tests. Gives a function that installs it afresh for one test. */
export function serveForTests(script) {
  let app;
  before(async () => (app = await startBrowserApp(script)));
  after(() => app.stop());
  return async (test, options) => {
    const user = await app.install(options);
    test.after(async () => {
      await user.context.close();
      assert.deepEqual(user.errors, []);
    });
    return user;
  };
}

export async function assertAccessible({ page }, what) {
  await page.waitForTimeout(SETTLE_MS);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${what}: ${id}: ${html.slice(0, 200)}`));
  assert.deepEqual(grave, []);
}

/** The text of the figure with this label. */
export async function figure({ page }, label) {
  const text = await page.locator(`[aria-label^="${label}: "]`).last().getAttribute('aria-label');
  return text.slice(label.length + 2);
}

export async function drag({ page }, locator, rightPx, downPx) {
  // Waits for whatever is still sliding over it.
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const [fromX, fromY] = [x + width / 2, y + height / 2];
  await page.mouse.move(fromX, fromY);
  await page.mouse.down();
  await page.mouse.move(fromX + rightPx, fromY + downPx, { steps: 12 });
  await page.mouse.up();
}

export async function download(user, buttonName) {
  const [file] = await Promise.all([user.page.waitForEvent('download'), user.tap(buttonName)]);
  const bytes = Buffer.concat(await (await file.createReadStream()).toArray());
  return { name: file.suggestedFilename(), text: bytes.toString() };
}

/** Records from Start until the timer shows a time that matches `until`. */
export async function record(user, until) {
  await user.tap('Start');
  await user.page.getByLabel(new RegExp(`^Time: ${until}`)).waitFor({ timeout: 120_000 });
  await user.tap('Stop');
  await user.tap('Stop and save');
  await user.see('Total ascent');
}
