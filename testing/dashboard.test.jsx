import { displace } from '../utils/geo.js';
import { FAR_FROM_TOWNS, VALLEY, standingAt, walkFrom, withoutFix } from './routes.js';
import { PLATFORMS, openApp } from './user.js';

describe.each(PLATFORMS)('on %s', (platform) => {
  test('the height is above sea level before, during and after a recording', async () => {
    const { phone, user } = await openApp({ platform });
    const heightsOver = async (durationS) => {
      const heights = new Set();
      for (let second = 0; second < durationS; second++) {
        await phone.wait(1);
        heights.add(user.read('Altitude'));
      }
      return [...heights];
    };
    expect(await heightsOver(2)).toEqual(['1620 m, GPS ±4 m, live']);
    await user.start(walkFrom(VALLEY));
    expect(await heightsOver(8)).toEqual(['1620 m, GPS ±4 m, live']);
    await user.pocket(20);
    await user.stopAndSave();
    expect([user.read('Min altitude'), user.read('Max altitude')]).toEqual(['1620 m', '1620 m']);
    await user.goBack();
    expect(await heightsOver(2)).toEqual(['1620 m, GPS ±4 m, live']);
  });

  test('with no height a tile is not live, and with no speed it is distance ÷ Δt', async () => {
    const bare = { altM: null, speedMs: null, pressureHpa: 830 };
    const { phone, user } = await openApp({ platform, route: walkFrom(VALLEY, bare) });
    await phone.wait(5);
    expect(user.read('Altitude')).toBe('– m, GPS, not live');
    expect(user.read('Speed')).toBe('5.4 km/h, live');
  });

  test('every tile is live again after the screen was locked', async () => {
    const { phone, user } = await openApp({ platform });
    await user.pocket(60);
    await phone.wait(2);
    for (const tile of ['Altitude', 'Speed', 'Pressure', 'Battery']) {
      expect(user.read(tile)).toMatch(/, live$/);
    }
  });
});

test('the top button and a notice say what stands in the way of a track', async () => {
  const { phone, user } = await openApp();
  const senseFor = (durationS, accuracyM) => {
    phone.follow(standingAt({ ...VALLEY, accuracyM }));
    return phone.wait(durationS);
  };
  await senseFor(2, 200);
  expect(user.button('Start')).toBeEnabled();
  await senseFor(2, 200);
  expect(user.button('Waiting for GPS…')).toBeDisabled();

  await senseFor(1, 40);
  expect(user.button('Start')).toBeEnabled();
  expect(user.text('GPS signal too weak to record')).toBeVisible();
  await senseFor(1, 30);
  expect(user.text('GPS signal too weak to record')).toBeNull();
});

test('the last three tracks are on the Dashboard, with a way to all', async () => {
  const { phone, user } = await openApp();
  for (const durationS of [7, 14, 20, 27]) {
    await user.record(walkFrom(VALLEY), durationS);
    await user.goBack();
    await phone.wait(1);
  }
  const rows = user.screen().getAllByText(/\d\skm$/);
  expect(rows.map(({ children }) => children[0].slice(-7, -3))).toEqual(['0.04', '0.03', '0.02']);

  await user.tap(/0\.03 km/);
  expect(user.read('Duration')).toBe('0:20');
  await user.goBack();
  await user.tap('All tracks');
  expect(user.text(/^0:07 ·/)).toBeOnTheScreen();
});

test('a recent track has its place, also when it is renamed or the place is unknown', async () => {
  const { phone, user } = await openApp();
  await user.record(walkFrom(VALLEY), 7);
  await user.tap('Rename');
  await phone.wait(1);
  await user.type('Name', 'Stroll');
  await user.tap('Save name');
  await user.goBack();
  expect(user.button(/Stroll/)).toHaveTextContent(/2026, \d\d:\d\d · Zermatt · 0\.01 km/);

  await user.record(walkFrom(FAR_FROM_TOWNS), 7);
  await user.goBack();
  expect(user.text('Unknown place · 0.01 km')).toBeVisible();
});

test('a recording shows its time, distance and the state of the signal', async () => {
  const { phone, user } = await openApp();
  await user.start(walkFrom(VALLEY));
  await phone.wait(60);
  expect(user.read('Time')).toBe('1:00');
  // The live figures are up to 5 s old.
  expect(user.read('Distance')).toMatch(/^0\.0[89] km$/);
  expect(user.read('Speed')).toBe('5.4 km/h, live');
  expect(user.labelled(/^Altitude so far/)).toBeVisible();

  phone.follow(withoutFix(VALLEY));
  phone.location.reportPassingError();
  await phone.wait(9);
  expect(user.text('GPS signal lost')).toBeNull();
  await phone.wait(2);
  expect(user.text('GPS signal lost')).toBeVisible();

  phone.follow(standingAt({ ...VALLEY, accuracyM: 40 }));
  await phone.wait(1);
  expect(user.text('GPS signal too weak to record')).toBeVisible();

  phone.follow(standingAt(VALLEY));
  await phone.wait(1);
  expect(user.text(/^GPS signal/)).toBeNull();
});

test('a recording shows its top speed, which outlasts a rest and is the one saved', async () => {
  const { phone, user } = await openApp();
  await user.start(walkFrom(VALLEY));
  expect(user.read('Top speed')).toBe('–');
  await user.pocket(60);
  phone.follow([]);
  await phone.wait(20);
  expect(user.readNumber('Speed')).toBe(0);
  expect(user.read('Top speed')).toBe('5.4 km/h');

  await user.tap(/^Speed: /);
  expect(user.read('Top speed')).toBe('3.4 mph');
  await user.stopAndSave();
  expect(user.read('Max speed')).toBe('3.4 mph');
});

test('a recording shows its ascent and descent, and the scale of its line', async () => {
  const { phone, user } = await openApp();
  await user.start(walkFrom(VALLEY, { climbMps: 0.5 }));
  await phone.wait(120);
  const top = { ...displace(VALLEY, 180, 0), altM: VALLEY.altM + 60 };
  phone.follow(walkFrom(top, { climbMps: -0.5 }));
  await phone.wait(60);
  phone.follow([]);
  await phone.wait(30);
  expect(user.readNumber('Ascent')).toBeCloseTo(60, -1);
  expect(user.readNumber('Descent')).toBeCloseTo(30, -1);
  expect(user.read('Altitude so far')).toMatch(/^lowest 162[01] m, highest 16(7[7-9]|80) m$/);
});

test('the top button shows a save, and how far a long one has come', async () => {
  const { phone, user } = await openApp();
  await user.start(walkFrom(VALLEY));
  const { state } = require('../services/index.js').services.recorder;
  await phone.act(() => state.setState({ phase: 'saving', saveProgress: null }));
  expect(user.button('Saving…')).toBeDisabled();
  await phone.act(() => state.setState({ saveProgress: 0.4 }));
  expect(user.button('Saving… 40%')).toBeDisabled();
});

test('Stop warns that a weak signal has left nothing to save, and can be taken back', async () => {
  const { phone, user } = await openApp({ route: standingAt({ ...VALLEY, accuracyM: 40 }) });
  await user.start(walkFrom(VALLEY, { accuracyM: 40 }));
  await phone.wait(15);
  await user.tap('Stop');
  expect(user.text(/too weak to record, so this track would be discarded/)).toBeVisible();
  await user.tap('Keep recording');
  await phone.wait(1);
  expect(user.read('Time')).toBe('0:16');
});

test('light stays live while it does not change, and switches to foot-candles', async () => {
  const { phone, user } = await openApp({ platform: 'android' });
  await phone.wait(10);
  expect(user.read('Light')).toBe('500 lux, live');

  phone.sensors.illuminanceLux = 1076.39;
  await phone.wait(2);
  await user.tap(/^Light/);
  expect(user.read('Light')).toBe('100.0 fc, live');
});

test('an iPhone has no light sensor, and its battery may be charging or unknown', async () => {
  const { phone, user } = await openApp();
  expect(user.read('Light')).toBe('Not available on this device');

  Object.assign(phone.battery, { level: 0.29, state: 'CHARGING' });
  await phone.wait(1);
  expect(user.read('Battery')).toBe('29 %, Charging, live');

  Object.assign(phone.battery, { level: -1, state: 'UNKNOWN' });
  await phone.wait(1);
  expect(user.readNumber('Battery')).toBeNaN();
});

test('only a figure that has changed renders again, and under lock none', async () => {
  const rendered = new Set();
  const watching = (path, name) => ({
    [path]: () => {
      const actual = jest.requireActual(path);
      const Watched = (props) =>
        rendered.add(props.label ?? props['aria-label']?.split(':')[0] ?? name) &&
        actual[name](props);
      return { ...actual, [name]: Watched };
    },
  });
  const { phone, user } = await openApp({
    replace: {
      ...watching(require.resolve('../app/DashboardScreen.jsx'), 'DashboardScreen'),
      ...watching(require.resolve('../components/Tappable.jsx'), 'Tappable'),
      ...watching(require.resolve('../components/Figure.jsx'), 'Figure'),
    },
  });
  expect(rendered).toContain('DashboardScreen');

  async function renderedBy(route) {
    phone.follow(route);
    rendered.clear();
    await phone.wait(2);
    return [...rendered].sort();
  }
  expect(await renderedBy(standingAt(VALLEY))).toEqual([]);
  await user.tap('Start');
  await phone.wait(3);
  expect(await renderedBy(standingAt(VALLEY))).toEqual(['Time']);
  expect(await renderedBy(walkFrom(VALLEY))).toEqual(['Speed', 'Time']);

  await phone.lock();
  expect(await renderedBy(walkFrom(VALLEY, { climbMps: 1 }))).toEqual([]);
});
