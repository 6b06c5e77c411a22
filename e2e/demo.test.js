// `npm run demo`, used as a person would. Numbers in titles are the spec's acceptance checks.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  SIDE_BY_SIDE,
  assertAccessible,
  doubleTap,
  download,
  drag,
  figure,
  record,
  seeToast,
  serveForTests,
  toSeconds,
} from './helpers.js';

const install = serveForTests('demo');
const SMALL_PHONE = { width: 360, height: 640 };

async function launch(context, options) {
  const user = await install(context, options);
  await user.tap('Continue');
  await user.see('Start');
  return user;
}

async function rename(user, name) {
  await user.tap('Rename');
  await user.page.getByLabel('Name', { exact: true }).fill(name);
  await user.tap('Save name');
  await user.page.getByRole('heading', { name }).waitFor();
}

describe('the demo', SIDE_BY_SIDE, () => {
  test('3, 9: a five-minute track is saved, exported, and still listed after a reload', async (t) => {
    const user = await launch(t);
    await record(user, 300);
    await user.see('Zermatt');
    await user.page.getByLabel('Path of the track').waitFor();
    assert.ok(toSeconds(await figure(user, 'Duration')) >= 300);
    for (const stat of ['Max', 'Min', 'Average']) {
      assert.match(await figure(user, `${stat} speed`), /^\d\.\d km\/h$/);
      assert.match(await figure(user, `${stat} altitude`), /^1\d{3} m$/);
    }
    assert.match(await figure(user, 'Ascent'), /^\d{2,} m$/);
    await assertAccessible(user, 'Track detail');

    await user.click(user.page.getByRole('button', { name: /^Climb 1/ }));
    await user.page.waitForFunction(
      () => document.querySelector('[aria-label="Next slope"]')?.getBoundingClientRect().top > 0,
    );
    await assertAccessible(user, 'A marked climb');
    await user.tap('Show the whole track');

    await rename(user, 'Zürich <&> 🏔');
    await user.tap('Export');
    await assertAccessible(user, 'Export sheet');
    const gpx = await seeToast(user, 'Export prepared', () => download(user, 'GPX'));
    assert.match(gpx.name, /^Zürich.*\.gpx$/);
    assert.ok(gpx.text.includes('<name>Zürich &lt;&amp;&gt; 🏔</name>'));
    assert.ok(gpx.text.split('<trkpt ').length > 20);

    await user.page.reload();
    await user.see('Zürich <&> 🏔');
    await assertAccessible(user, 'Recent tracks');
    await user.tap('All tracks');
    await user.button('Delete Zürich <&> 🏔').waitFor();
    await assertAccessible(user, 'Tracks');
  });

  test('on a small phone a recording fits, and a double tap is one tap', async (t) => {
    const user = await launch(t, { viewport: SMALL_PHONE });
    await doubleTap(user, 'Start');
    await user.recordFor(30);
    const liveFigures = ['Time', 'Distance', 'Ascent', 'Descent', 'Top speed'];
    for (const label of [...liveFigures, 'Altitude', 'Speed', 'Pressure']) {
      const { y, height } = await user.page.locator(`[aria-label^="${label}: "]`).boundingBox();
      assert.ok(y + height <= SMALL_PHONE.height, label);
    }

    await doubleTap(user, 'Menu');
    await user.button('Close').hover();
    await user.page.waitForTimeout(1000);
    await user.page.mouse.click(100, 100);
    await user.button('Close').waitFor({ state: 'detached' });

    await user.tap('Stop');
    await doubleTap(user, 'Stop and save');
    await user.see('Max altitude');
    assert.match(await figure(user, 'Distance'), / km$/);
  });

  test('a track is trimmed by its handle and its buttons, and restored', async (t) => {
    const user = await launch(t);
    await record(user, 120);
    const whole = await figure(user, 'Duration');
    await user.tap('Trim');
    await drag(user, user.page.getByTestId('End handle'), -80, 0);
    await user.button('Start later').dblclick();
    assert.equal(await figure(user, 'Start'), '0:20');
    const keptS = toSeconds(await figure(user, 'End')) - 20;
    assert.ok(keptS < toSeconds(whole) - 40);
    await assertAccessible(user, 'Trim');
    await user.tap('Save trim');
    await user.see(`Trimmed from ${whole}.`);
    await user.button('Start later').waitFor({ state: 'detached' });
    assert.ok(Math.abs(toSeconds(await figure(user, 'Duration')) - keptS) <= 1);

    await user.tap('Trim');
    await user.tap('Restore all');
    await user.button('Start later').waitFor({ state: 'detached' });
    await user.page.getByLabel(`Duration: ${whole}`).waitFor();
  });

  test('a reload in the middle of a recording offers Resume, and loses nothing', async (t) => {
    const user = await launch(t);
    await user.tap('Start');
    await user.recordFor(60);
    await assertAccessible(user, 'Recording');
    await user.page.reload();
    await user.see('Unfinished track');
    await assertAccessible(user, 'Recovery');
    await user.tap('Resume');
    await user.button('Stop').waitFor();
    await user.recordFor(toSeconds(await figure(user, 'Time')) + 30);
    await user.tap('Stop');
    await user.tap('Stop and save');
    await user.tap('Export');
    assert.equal((await download(user, 'GPX')).text.match(/<trkseg>/g).length, 2);
  });

  test('10: swiping deletes one of two tracks for good', async (t) => {
    const user = await launch(t);
    for (const name of ['First', 'Second']) {
      await record(user, 30);
      await rename(user, name);
      await user.back();
    }
    await user.openFromMenu('Tracks');
    const row = user.page.getByRole('button', { name: /^First/ });
    await drag(user, row, -150, 0);
    await user.see('Delete this track?');
    await user.tap('Delete');
    await row.waitFor({ state: 'detached' });

    await user.page.reload();
    await user.openFromMenu('Tracks');
    await user.see('Second');
    assert.equal(await row.count(), 0);
  });

  test('7: the pressure tile switches to psi', async (t) => {
    const user = await launch(t, { query: '?scene=rest' });
    const tile = user.page.getByLabel(/^Pressure: \d/);
    await tile.waitFor();
    const pressureHpa = parseFloat(await figure(user, 'Pressure'));
    await user.click(tile);
    const text = await figure(user, 'Pressure');
    assert.match(text, /^\d\d\.\d\d psi/);
    assert.ok(Math.abs(parseFloat(text) - pressureHpa * 0.0145038) < 0.03);
  });

  test('the barometer has history, reads out under the finger, and calibrates', async (t) => {
    const user = await launch(t, { query: '?scene=rest' });
    await user.openFromMenu('Barometer');
    await user.page.getByLabel(/^Weather: .* in 3 hours$/).waitFor();
    await user.page.getByLabel('Pressure over time').hover();
    await user.page.mouse.down();
    await user.page.getByText(/^\d+\.\d hPa at /).waitFor();
    await user.page.mouse.up();
    await assertAccessible(user, 'Barometer');
    assert.ok((await download(user, 'Export history')).text.split('\n').length > 1000);

    await user.tap('Calibrate');
    const field = user.page.getByLabel('Known sea-level pressure (hPa)');
    await field.fill('50');
    await user.tap('Save calibration');
    await user.page.getByRole('dialog').getByRole('alert').waitFor();
    await assertAccessible(user, 'Calibration');
    await field.fill('1013,2');
    await seeToast(user, 'Calibrated', () => user.tap('Save calibration'));
    const seaLevelHpa = parseFloat(await figure(user, 'At sea level'));
    assert.ok(Math.abs(seaLevelHpa - 1013.2) < 0.5, `${seaLevelHpa} hPa`);
  });

  test('a storm is announced, and its alert can be dismissed', async (t) => {
    const user = await launch(t, { query: '?scene=storm&speed=1', viewport: SMALL_PHONE });
    await user.button('Dismiss storm alert').waitFor();
    await assertAccessible(user, 'Storm on the Dashboard');
    await user.openFromMenu('Barometer');
    await user.page.getByLabel(/^Weather: Falling/).waitFor();
    await assertAccessible(user, 'Storm');
    await user.tap('Dismiss storm alert');
    await user.button('Dismiss storm alert').waitFor({ state: 'detached' });
    await user.page.getByText(/^Storm alert at /).waitFor();
    await assertAccessible(user, 'After a storm alert');
  });

  test('a fall that could be a climb is asked about, and "No" makes it weather', async (t) => {
    const user = await install(t, { query: '?scene=question&speed=1', viewport: SMALL_PHONE });
    await user.tap('Continue');
    await user.openFromMenu('Barometer');
    await user.button('Yes, higher').waitFor();
    await assertAccessible(user, 'Question');
    await user.tap('No');
    await user.page.getByLabel(/^Weather: Falling/).waitFor();
  });

  test('the other screens are accessible on a small phone', async (t) => {
    const user = await install(t, { viewport: { width: 320, height: 568 } });
    await assertAccessible(user, 'Welcome');
    await user.tap('Continue');
    await assertAccessible(user, 'Dashboard');
    await user.tap('Menu');
    await assertAccessible(user, 'Menu');
    await user.tap('Close');
    for (const screen of ['Tracks', 'Map', 'Settings', 'Feedback']) {
      await user.openFromMenu(screen);
      await assertAccessible(user, screen);
      await user.back();
    }
  });
});
