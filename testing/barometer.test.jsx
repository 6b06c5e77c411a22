import { standardPressureHpa } from '../sensing/atmosphere.js';
import { HOUR_S } from '../utils/time.js';
import { BY_MINUTES, indoors, lookAfter } from './barometerLooks.js';
import { VALLEY, standingAt, walkFrom, weatherAt, withoutFix } from './routes.js';
import { openApp } from './user.js';

const SEA_LEVEL = 'At sea level';

async function calibrate({ phone, user }, fields) {
  await user.tap('Calibrate');
  await phone.wait(1);
  for (const [name, text] of Object.entries(fields)) await user.type(new RegExp(`^${name}`), text);
  await user.tap('Save calibration');
  await phone.wait(1);
}

const chosen = (user) =>
  ['3 h', '12 h', '48 h', '7 days', 'Sea level', 'Measured'].filter((name) =>
    user.screen().queryByRole('radio', { name, checked: true }),
  );

describe('the Barometer screen', () => {
  test('gives the pressures at once, and a first trend after an hour', async () => {
    const { phone, user } = await openApp();
    await user.tap(/^Open barometer/);
    await phone.wait(600, { stepS: 20 });

    expect(user.readNumber('Here')).toBeCloseTo(833.18, 1);
    expect(user.readNumber(SEA_LEVEL)).toBeCloseTo(1013.25, 0);
    expect(user.read('Barometric altitude')).toBe('1620 m');
    expect(user.read('Climb rate')).toBe('0 m/h');
    expect(user.text(/^Good to about \d+ m, from GPS just now/)).toBeVisible();
    expect(user.read('Weather')).toBe('No trend yet');
    expect(user.text(/^Look again at \d\d:0[01] or later/)).toBeVisible();
    expect(chosen(user)).toEqual(['3 h', 'Sea level']);

    await phone.wait(HOUR_S, BY_MINUTES);
    expect(user.read('Weather')).toMatch(/^Steady\. 0\.0 hPa since \d\d:0\d$/);
  });

  test('shows the change over 3 hours, its chart and its export, also after a restart', async () => {
    const route = weatherAt(VALLEY, { hpaPer3Hours: 2, ...BY_MINUTES });
    const { phone, user } = await openApp({ platform: 'android', route });
    await phone.wait(3.5 * HOUR_S, BY_MINUTES);
    await phone.restart();
    await phone.wait(2);
    await user.tap(/^Pressure: /);
    await user.tap('Open barometer. Rising');

    expect(user.read('Weather')).toMatch(/^Rising\. \+0\.03\d psi in 3 hours$/);
    expect(chosen(user)).toEqual(['12 h', 'Sea level']);
    const chart = user.labelled('Pressure over time');
    await user.fire(chart, 'responderGrant', { nativeEvent: { locationX: 250 } });
    await phone.wait(120, BY_MINUTES);
    expect(user.text(/^14\.7\d\d psi at \d\d:\d\d$/)).toBeVisible();

    await user.tap('Export history');
    const rows = phone.sharing.shared[0].text.trim().split('\n').length - 1;
    expect(rows).toBeCloseTo(3.5 * 60, -1);
  });

  test('gives the change since the last look, and over the day, to someone who seldom looks', async () => {
    const app = await openApp();
    const { phone, user } = app;
    await user.open('Barometer');
    await phone.wait(15, { stepS: 5 });
    for (const fallHpa of [3, 6, 9, 9]) {
      const pressureHpa = standardPressureHpa(VALLEY.altM) - fallHpa;
      await lookAfter(app, 6 * HOUR_S, standingAt({ ...VALLEY, pressureHpa }));
    }
    expect(user.read('Weather')).toMatch(/^Staying low\. .* hPa since \d\d:\d\d, here$/);
    expect(user.readNumber('Last 12 hours')).toBeCloseTo(-3.7, -0.3);
    expect(user.readNumber('Last 24 hours')).toBeCloseTo(-11, -0.3);
    expect(chosen(user)).toEqual(['48 h', 'Sea level']);
  });

  test('calibrates indoors, refuses nonsense, remembers, and resets', async () => {
    const app = await openApp({ route: withoutFix(VALLEY) });
    const { phone, user } = app;
    await user.open('Barometer');
    expect(user.read(SEA_LEVEL)).toBe('–');
    expect(user.text('Wait for GPS outdoors, or calibrate.')).toBeVisible();
    expect(chosen(user)).toEqual(['3 h', 'Measured']);

    await calibrate(app, { 'Known sea-level pressure': '5' });
    expect(user.text(/must be between/)).toBeOnTheScreen();
    await user.type(/^Known sea-level pressure/, '29.92 inHg');
    await user.tap('Save calibration');
    expect(user.read('Barometric altitude')).toBe('1620 m');

    await phone.restart();
    await user.open('Barometer');
    expect(user.read(SEA_LEVEL)).toMatch(/^1013\.2\d hPa$/);
    expect(user.text(/from the sea-level pressure you entered just now/)).toBeVisible();

    await user.tap('Calibrate');
    await phone.wait(1);
    expect(user.text(/such as 1013 hPa or 30\.02 inHg$/)).toBeOnTheScreen();
    await user.tap('Reset calibration');
    expect(user.read(SEA_LEVEL)).toBe('–');
  });

  test('matches the airport after both values, with one pressure here and on the tile', async () => {
    const app = await openApp();
    const { user } = app;
    await user.open('Barometer');
    await calibrate(app, { 'Known height': '1620', 'Known sea-level pressure': '30.02' });
    expect(user.readNumber(SEA_LEVEL)).toBeCloseTo(1016.6, 1);
    expect(user.text(/^Sensor corrected by \+2\.\d hPa/)).toBeVisible();
    expect(user.text(/^Calibration has moved this whole chart by \+3\.\d hPa/)).toBeVisible();
    const here = user.read('Here');
    await user.goBack();
    expect(user.read('Pressure')).toBe(`${here}, live`);
  });

  test('keeps a calibrated altitude through a night indoors, where one tap confirms the height, and one undoes that', async () => {
    const app = await openApp({ route: indoors(0) });
    const { user } = app;
    await user.open('Barometer');
    await calibrate(app, { 'Known height': '1620' });
    await lookAfter(app, 9 * HOUR_S, indoors(-2));
    expect(user.readNumber('Barometric altitude')).toBeCloseTo(1620, -0.5);
    expect(
      user.text(/^Good to about \d\d m, from the height you entered 9 hours ago/),
    ).toBeVisible();
    expect(user.read('Weather')).toMatch(/−2\.4 hPa since .*, if you have not changed height$/);

    await user.tap('Same height');
    expect(user.read('Weather')).toMatch(/^Falling slowly\. −2\.4 hPa since .*, here$/);
    expect(user.text(/^Good to about 3 m/)).toBeVisible();
    await user.tap(/^Undo/);
    await user.tap('Changed');
    expect(user.read('Weather')).toBe('No trend yet');
  });

  test('asks for notifications once, and says so if they are refused', async () => {
    const refusing = { notificationPermission: 'undetermined', notificationAnswer: 'denied' };
    const { phone, user } = await openApp(refusing);
    expect(phone.prompts).toEqual([]);
    await user.open('Barometer');
    await user.goBack();
    await user.open('Barometer');
    expect(phone.prompts).toEqual(['notifications']);
    expect(user.text('Notifications are off')).toBeVisible();
    expect(user.text('Normal\n4.0 hPa')).toBeVisible();
  });

  test('says since when there have been no readings', async () => {
    const { phone, user } = await openApp({ platform: 'android' });
    await user.open('Barometer');
    phone.follow(standingAt({ ...VALLEY, pressureHpa: null }));
    await phone.wait(20);
    expect(user.text(/^No readings since \d+ Jul 2026/)).toBeVisible();
  });

  test('says so on a phone with no barometer, which still records', async () => {
    const { user } = await openApp({ platform: 'android', hasBarometer: false });
    expect(user.read('Pressure')).toBe('Not available on this device');
    await user.open('Barometer');
    expect(user.text('Not available on this device')).toBeVisible();
    await user.goBack();
    await user.record(walkFrom(VALLEY), 20);
    expect(user.read('Distance')).toBe('0.03 km');
  });
});

test('a refused Motion permission is named, until it is given in Settings', async () => {
  const { phone, user } = await openApp({ motion: 'undetermined', motionAnswer: 'denied' });
  expect(user.labelled('Pressure')).toHaveTextContent(/Motion & Fitness permission needed/);

  await user.tap('Open Settings');
  await phone.lock();
  phone.sensors.setMotionPermission('granted');
  await phone.unlock();
  await phone.wait(1);
  expect(user.read('Pressure')).toMatch(/hPa, live$/);
});
