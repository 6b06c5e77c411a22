// `npm run web` on the browser's own location. Numbers in titles are the spec's acceptance checks.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { displace } from '../utils/geo.js';
import {
  SIDE_BY_SIDE,
  assertAccessible,
  drag,
  figure,
  record,
  seeToast,
  serveForTests,
  toSeconds,
} from './helpers.js';

const install = serveForTests('web');
const CHAMONIX = { lat: 45.9237, lon: 6.8694 };
const SAHARA = { lat: 23.5, lon: 3 };

/** Reports a fix a second, heading east, until the test ends. */
async function goOutdoors(t, { context, page }, { from, speedMs = 0 }) {
  const browser = await context.newCDPSession(page);
  const startMs = Date.now();
  const report = () => {
    const { lat, lon } = displace(from, (speedMs * (Date.now() - startMs)) / 1000, 0);
    const fix = {
      latitude: lat,
      longitude: lon,
      accuracy: 4,
      altitude: 100,
      speed: speedMs,
      heading: 90,
    };
    return browser.send('Emulation.setGeolocationOverride', fix).catch(() => {});
  };
  const timer = setInterval(report, 1000);
  t.after(() => clearInterval(timer));
  await report();
}

async function launch(t, outdoors) {
  const user = await install(t, {
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });
  if (outdoors) await goOutdoors(t, user, outdoors);
  await user.tap('Continue');
  return user;
}

describe('the web build', SIDE_BY_SIDE, () => {
  test('1: Start waits for a fix', async (t) => {
    const user = await launch(t);
    assert.ok(await user.button('Waiting for GPS…').isDisabled());
    await goOutdoors(t, user, { from: CHAMONIX });
    await user.button('Start').click({ trial: true });
  });

  test('2: the altitude unit survives a reload', async (t) => {
    const user = await launch(t, { from: CHAMONIX });
    await user.click(user.page.getByLabel('Altitude: 100 m'));
    await user.page.getByLabel('Altitude: 328 ft').waitFor();
    await user.page.reload();
    await user.page.getByLabel('Altitude: 328 ft').waitFor();
  });

  test('4: a track with no movement is too short', async (t) => {
    const user = await launch(t, { from: CHAMONIX });
    await user.tap('Start');
    await user.tap('Stop');
    await assertAccessible(user, 'Stop');
    await seeToast(user, 'Track too short', () => user.tap('Stop anyway'));
    await user.openFromMenu('Tracks');
    await user.see('No tracks yet. Tap Start when GPS is ready.');
  });

  test('5: a track recorded offline, far from any town, is saved', async (t) => {
    const user = await launch(t, { from: SAHARA, speedMs: 5 });
    await user.see('Start');
    await user.context.setOffline(true);
    await record(user, 20);
    await user.see('Unknown place');
    const speedMps =
      (1000 * parseFloat(await figure(user, 'Distance'))) /
      toSeconds(await figure(user, 'Duration'));
    assert.ok(Math.abs(speedMps - 5) < 1.5, `${speedMps} m/s`);
  });

  test('6: missing sensors say so', async (t) => {
    const user = await launch(t);
    await user.page.getByLabel('Humidity: Not available on this device').waitFor();
    await user.openFromMenu('Barometer');
    await user.see('Not available on this device');
  });

  test('8: dragging the map moves the pin, names the place, and copies', async (t) => {
    const user = await launch(t, { from: CHAMONIX });
    await user.openFromMenu('Map');
    await user.see('45.923700, 6.869400');
    await drag(user, user.page.getByLabel(/^Map\./), -80, 60);
    const coordinates = await user.page.getByText(/^\d+\.\d{6}, \d+\.\d{6}$/).textContent();
    const [lat, lon] = coordinates.split(', ').map(Number);
    assert.ok(lat > CHAMONIX.lat && lon > CHAMONIX.lon, coordinates);
    await user.page.getByText(/^Chamonix/).waitFor();
    await seeToast(user, 'Coordinates copied', () => user.tap('Copy'));
    assert.equal(await user.page.evaluate('navigator.clipboard.readText()'), coordinates);
    await user.tap('My location');
    await user.see('45.923700, 6.869400');
  });

  test('11: with location refused the sensors work, and granting it later is noticed', async (t) => {
    const user = await install(t, { permissions: [] });
    await user.tap('Continue');
    await user.page.getByLabel('Altitude').getByText('Location permission needed').waitFor();
    assert.ok(await user.button('Location permission needed').isDisabled());
    await user.page.getByLabel(/^Battery: \d+ %.*, live$/).waitFor();
    await assertAccessible(user, 'Location refused');
    await user.context.grantPermissions(['geolocation']);
    await goOutdoors(t, user, { from: CHAMONIX });
    await user.see('Start');
  });
});
