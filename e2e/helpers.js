import axe from 'axe-core';
import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { startBrowserApp } from '../scripts/lib/browserApp.js';

// A test spends most of its time waiting, and each has a browser profile of its own.
export const SIDE_BY_SIDE = { concurrency: 3 };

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
  // Half-faded text has poor contrast.
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[aria-modal], [role=alert]')].every((element) => {
      while (element && getComputedStyle(element).opacity === '1') element = element.parentElement;
      return !element;
    }),
  );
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

/** Listens from before `act`, since a toast may be gone by the time a busy machine looks. */
export async function seeToast({ page }, text, act) {
  const toast = await page.evaluateHandle((wanted) => {
    const seen = new Promise((resolve) =>
      new MutationObserver(() => document.body.textContent.includes(wanted) && resolve()).observe(
        document.body,
        { childList: true, subtree: true },
      ),
    );
    return { seen };
  }, text);
  const result = await act();
  await toast.evaluate(({ seen }) => seen);
  return result;
}

/** Two taps on a button's spot, stamped 200 ms apart however long the page takes over the first. */
export async function doubleTap({ page, context, button }, name) {
  await button(name).hover();
  const { x, y, width, height } = await button(name).boundingBox();
  const spot = { x: x + width * 0.75, y: y + height / 2, button: 'left', clickCount: 1 };
  const browser = await context.newCDPSession(page);
  const firstS = Date.now() / 1000 + 1;
  await page.waitForTimeout(1000);
  for (const timestamp of [firstS, firstS + 0.2]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await browser.send('Input.dispatchMouseEvent', { type, timestamp, ...spot });
    }
    await page.waitForTimeout(200);
  }
}

export const toSeconds = (time) =>
  time.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);

/** Records for at least this long, and ends on the saved track. */
export async function record(user, leastS) {
  await user.tap('Start');
  await user.recordFor(leastS);
  await user.tap('Stop');
  await user.tap('Stop and save');
  await user.see('Max altitude');
}
