import { displace } from '../utils/geo.js';
import { VALLEY, standingAt, walkFrom, withoutFix } from './routes.js';
import { PLATFORMS, openApp, takeComplaints } from './user.js';

const RIDGE = { lat: 46.04, lon: 7.77, altM: 2200 };
const NO_MAP = { platform: 'android', hasAndroidMapsKey: false };

test('the pin wraps its longitude, copies, and returns to My location', async () => {
  const { phone, user } = await openApp({ platform: 'android' });
  await user.open('Map');
  expect(user.screen().getByTestId('native-map')).toHaveProp('showsUserLocation', true);

  await phone.act(() => phone.maps.dragTo({ lat: -40, lon: 200.5 }));
  await phone.wait(2);
  expect(user.text('Unknown place')).toBeOnTheScreen();
  await user.tap('Copy');
  expect(phone.clipboard.text).toBe('-40.000000, -159.500000');

  await user.tap('My location');
  await phone.wait(2);
  expect(user.text('46.020000, 7.750000')).toBeOnTheScreen();
  expect(user.text(/^Zermatt/)).toBeOnTheScreen();
});

test('with location denied, the map says so and the pin still works', async () => {
  const { phone, user } = await openApp({ permission: 'denied' });
  await user.open('Map');
  expect(user.text('Location permission needed')).toBeVisible();
  expect(user.button('Open Settings')).toBeEnabled();
  expect(user.button('My location')).toBeDisabled();

  await phone.act(() => phone.maps.dragTo({ lat: 45.9237, lon: 6.8694 }));
  await phone.wait(2);
  expect(user.text('45.923700, 6.869400')).toBeOnTheScreen();
  expect(user.text(/^Chamonix/)).toBeOnTheScreen();
});

test('an Android build with no Maps key draws plain views, and the pin still moves', async () => {
  const { user } = await openApp(NO_MAP);
  await user.open('Map');
  const map = user.labelled(/^Map\. /);
  await user.fire(map, 'responderGrant', { nativeEvent: { pageX: 100, pageY: 100 } });
  await user.fire(map, 'responderMove', { nativeEvent: { pageX: 100, pageY: 150 } });
  expect(user.text(/^46\.022\d{3}, 7\.750000$/)).toBeOnTheScreen();

  await user.goBack();
  await user.record(walkFrom(VALLEY), 20);
  expect(user.labelled('Path of the track')).toBeVisible();
  expect(user.screen().queryByTestId('native-map')).toBeNull();
});

test('a low plain map keeps the labels of Start and End inside', async () => {
  const { user } = await openApp(NO_MAP);
  const northward = Array.from({ length: 30 }, (_, second) =>
    standingAt({ ...VALLEY, ...displace(VALLEY, 0, 15 * second), speedMs: 15, headingDeg: 0 }),
  );
  await user.record(northward.flat(), 25);
  const layout = { width: 360, height: 128 };
  await user.fire(user.labelled('Path of the track'), 'layout', { nativeEvent: { layout } });
  const [startY, endY] = user
    .screen()
    .UNSAFE_root.findAllByProps({ textAnchor: 'middle', fontSize: 14 }, { deep: false })
    .map(({ props }) => parseFloat(props.transform?.split(' ')[1]));
  expect(startY).toBeLessThanOrEqual(layout.height);
  expect(endY).toBeGreaterThan(12);
});

test.each(PLATFORMS)(
  'on %s the pin waits for a position, says how good it is, and follows it until moved',
  async (platform) => {
    const { phone, user } = await openApp({ platform, route: withoutFix(VALLEY) });
    await user.open('Map');
    await phone.wait(2);
    expect(user.text('Waiting for GPS…')).toBeOnTheScreen();
    expect(user.text(/0\.000000/)).toBeNull();
    expect(user.button('Copy')).toBeDisabled();

    phone.follow(standingAt({ ...VALLEY, accuracyM: 2500 }));
    await phone.wait(2);
    expect(user.text('Your position, within 2.50 km')).toBeOnTheScreen();

    phone.follow(withoutFix(VALLEY));
    await phone.wait(3600, { stepS: 600 });
    expect(user.text('Your position 1 hour ago, within 2.50 km')).toBeOnTheScreen();

    phone.follow(standingAt(RIDGE));
    await phone.wait(2);
    expect(user.text('46.040000, 7.770000')).toBeOnTheScreen();
    expect(user.text('Your position, within 5 m')).toBeOnTheScreen();
    expect(phone.maps.view()).toMatchObject({ lat: 46.04, lon: 7.77 });

    await phone.act(() => phone.maps.dragTo({ lat: 46.05, lon: 7.78 }));
    phone.follow(walkFrom(RIDGE));
    await phone.wait(5);
    expect(user.text('46.050000, 7.780000')).toBeOnTheScreen();
    expect(user.text(/^Your position/)).toBeNull();
    expect(phone.maps.view()).toMatchObject({ lat: 46.05, lon: 7.78 });
  },
);

test('a path that was dragged away is fitted again by a button', async () => {
  const { phone, user } = await openApp({ platform: 'android' });
  await user.record(walkFrom(VALLEY), 20);
  await phone.wait(1);
  const fitted = phone.maps.view();
  expect(fitted.lat).toBeCloseTo(VALLEY.lat);
  // The closest that a map opens is some 330 m, here over 240 dp.
  expect(fitted.metresPerDp).toBeCloseTo(1.4, 1);

  await phone.act(() => phone.maps.dragTo(RIDGE));
  await user.tap('Show the whole path');
  expect(phone.maps.view()).toEqual(fitted);
});

test('on Android the path outlasts a pin that came later', async () => {
  const { phone, user } = await openApp({ platform: 'android' });
  await user.record(walkFrom(VALLEY), 20);
  const touch = { nativeEvent: { locationX: 170 } };
  await user.fire(user.labelled('Altitude over time'), 'responderGrant', touch);
  await user.tap('Trim');
  await user.goBack();
  expect(phone.maps.drawn().map(({ title = 'path' }) => title)).toEqual(
    expect.arrayContaining(['path', 'Start', 'End', 'On the chart']),
  );
});

test('zooming a plain map moves no pin: it waits for a position and follows it', async () => {
  const { phone, user } = await openApp({ ...NO_MAP, route: withoutFix(VALLEY) });
  await user.open('Map');
  await user.tap('Zoom in');
  expect(user.text('Waiting for GPS…')).toBeOnTheScreen();
  expect(user.text(/0\.000000/)).toBeNull();

  phone.follow(standingAt(VALLEY));
  await phone.wait(2);
  expect(user.text('46.020000, 7.750000')).toBeOnTheScreen();
  expect(user.text('Grid 0.5 km')).toBeOnTheScreen();

  await user.tap('Zoom in');
  phone.follow(standingAt(RIDGE));
  await phone.wait(2);
  expect(user.text('46.040000, 7.770000')).toBeOnTheScreen();
  expect(user.text('Grid 0.2 km')).toBeOnTheScreen();
});

test.each(['hangs', 'fails'])(
  'a map that %s keeps neither the coordinates nor a track from the user',
  async (mapFault) => {
    const { phone, user } = await openApp({ mapFault });
    await user.open('Map');
    await user.tap('Copy');
    expect(phone.clipboard.text).toBe('46.020000, 7.750000');

    await user.goBack();
    await user.record(walkFrom(VALLEY), 20);
    expect(user.read('Duration')).toBe('0:20');
    expect(user.labelled('Path of the track')).toBeVisible();
    expect(takeComplaints().length > 0).toBe(mapFault === 'fails');
  },
);
