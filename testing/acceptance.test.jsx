import { FAR_FROM_TOWNS, VALLEY, standingAt, walkFrom, withoutFix } from './routes.js';
import { openApp } from './user.js';

test('1. Start waits for a fix', async () => {
  const { phone, user } = await openApp({ route: withoutFix(VALLEY) });
  expect(user.button('Waiting for GPS…')).toBeDisabled();

  phone.follow(standingAt(VALLEY));
  await phone.wait(1);
  expect(user.button('Start')).toBeEnabled();
  expect(user.text('Waiting for GPS…')).toBeNull();
});

test('2. A tap turns 100 m into 328 ft, and the choice survives a restart', async () => {
  const { phone, user } = await openApp({ route: standingAt({ ...VALLEY, altM: 100 }) });
  expect(user.read('Altitude')).toMatch(/^100 m,/);

  await user.tap(/^Altitude/);
  expect(user.read('Altitude')).toMatch(/^328 ft,/);

  await phone.restart();
  await phone.wait(1);
  expect(user.read('Altitude')).toMatch(/^328 ft,/);
});

test('3. A five-minute walk gives a path, its duration and all its stats', async () => {
  const { user } = await openApp();
  await user.record(walkFrom(VALLEY, { climbMps: 0.1 }), 300);

  expect(user.screen().getByTestId('polyline').props.coordinates.length).toBeGreaterThan(1);
  expect(user.read('Duration')).toBe('5:00');
  expect(user.read('Distance')).toBe('0.45 km');
  for (const speed of ['Max speed', 'Min speed', 'Average speed']) {
    expect(user.read(speed)).toBe('5.4 km/h');
  }
  expect(user.readNumber('Max altitude')).toBeCloseTo(1650, -0.6);
  expect(user.readNumber('Min altitude')).toBeCloseTo(1620, -0.6);
  expect(user.readNumber('Average altitude')).toBeCloseTo(1635, -0.6);
  expect(user.readNumber('Ascent')).toBeCloseTo(30, -0.7);
});

test('4. A track with no movement is too short, and is not listed', async () => {
  const { phone, user } = await openApp();
  await user.tap('Start');
  await phone.wait(1);
  await user.tap('Stop');
  await user.tap('Stop anyway');
  expect(user.text('Track too short')).toBeOnTheScreen();

  await user.open('Tracks');
  expect(user.text('No tracks yet. Tap Start when GPS is ready.')).toBeVisible();
});

// The simulated phone has no network at all. Place names are bundled, so this is far from any.
test('5. Offline, a track saves with its stats and an unknown place', async () => {
  const { phone, user } = await openApp({ platform: 'android', route: standingAt(FAR_FROM_TOWNS) });
  await user.record(walkFrom(FAR_FROM_TOWNS), 60);
  await phone.wait(6);

  expect(user.read('Distance')).toBe('0.09 km');
  expect(user.read('Average altitude')).toBe('3200 m');
  expect(user.text('Unknown place')).toBeVisible();
});

test('6. A missing humidity sensor says so', async () => {
  const { user } = await openApp();
  expect(user.labelled(/^Humidity/)).toHaveTextContent(/Not available on this device/);
});

test('7. 1013.25 hPa switches to 14.70 psi', async () => {
  const { user } = await openApp({ route: standingAt({ ...VALLEY, altM: 0 }) });
  expect(user.read('Pressure')).toMatch(/^1013\.25 hPa,/);

  await user.tap(/^Pressure/);
  expect(user.read('Pressure')).toMatch(/^14\.70 psi,/);
});

test('8. Dragging the pin updates its coordinates and names the place', async () => {
  const { phone, user } = await openApp();
  await user.open('Map');
  expect(user.text('46.020000, 7.750000')).toBeOnTheScreen();

  await phone.act(() => phone.maps.dragTo({ lat: 38.5733157, lon: -109.5498395 }));
  await phone.wait(2);
  expect(user.text('38.573316, -109.549840')).toBeOnTheScreen();
  expect(user.text(/^Moab/)).toBeOnTheScreen();
});

test("9. Exporting as GPX shares a .gpx file with the track's points", async () => {
  const { phone, user } = await openApp();
  await user.record(walkFrom(VALLEY), 60);
  await user.tap('Export');
  await phone.wait(1);
  await user.tap('GPX');

  const [{ name, mimeType, text }] = phone.sharing.shared;
  const points = [...text.matchAll(/<trkpt lat="(.+?)" lon="(.+?)"/g)];
  expect(name).toMatch(/\.gpx$/);
  expect(mimeType).toBe('application/gpx+xml');
  // 90 m, with points at least 3 m apart.
  expect(points.length).toBeGreaterThanOrEqual(19);
  expect(Number(points[0][1])).toBeCloseTo(VALLEY.lat, 4);
  expect(Number(points.at(-1)[2])).toBeCloseTo(7.75117, 4);
  expect(user.text('Export prepared for sharing')).toBeOnTheScreen();
});

test('10. A swipe deletes one of two tracks, for good', async () => {
  const { phone, user } = await openApp();
  for (const durationS of [20, 40]) {
    await user.record(walkFrom(VALLEY), durationS);
    await user.goBack();
  }
  await user.open('Tracks');
  await user.swipeLeft(user.screen().getAllByTestId('track-row')[0]);
  await user.tap('Delete');
  expect([user.text(/^0:20 ·/), user.text(/^0:40 ·/)]).toEqual([expect.anything(), null]);

  await phone.restart();
  await user.open('Tracks');
  expect([user.text(/^0:20 ·/), user.text(/^0:40 ·/)]).toEqual([expect.anything(), null]);
});

test('11. With location denied, altitude says so and temperature still updates', async () => {
  let celsius = 18;
  const thermometer = () => {
    const { poll, toReading } = require('../device/sensorReading.js');
    return { subscribe: (onReading) => poll(() => toReading('temperature', celsius), onReading) };
  };
  const { phone, user } = await openApp({
    permission: 'undetermined',
    locationAnswer: 'denied',
    replace: { [require.resolve('../device/ambientSensors.js')]: thermometer },
  });
  expect(user.labelled('Altitude')).toHaveTextContent(/Location permission needed/);
  expect(user.button('Location permission needed')).toBeDisabled();
  expect(user.read('Temperature')).toBe('18.0 °C, live');

  celsius = 19.5;
  await phone.wait(1);
  expect(user.read('Temperature')).toBe('19.5 °C, live');
});
