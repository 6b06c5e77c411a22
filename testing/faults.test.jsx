import { readFileSync, writeFileSync } from 'node:fs';
import { VALLEY, walkFrom } from './routes.js';
import { PLATFORMS, openApp, storedFixTimes, takeComplaints } from './user.js';

const NOT_STORED = 'Your track is not being stored';

/** Two presses land before the app has drawn the result of the first. */
const doubleTap = (phone, button) =>
  phone.act(() => {
    for (let tap = 0; tap < 2; tap++) button.props.onClick({ nativeEvent: {} });
  });

test('double taps on Start and Stop make one track', async () => {
  const { phone, user } = await openApp();
  await doubleTap(phone, user.button('Start'));
  phone.follow(walkFrom(VALLEY));
  await phone.wait(40);
  await doubleTap(phone, user.button('Stop'));
  await doubleTap(phone, user.button('Stop and save'));
  await phone.wait(1);

  expect(user.read('Duration')).toBe('0:40');
  expect(user.text('Track too short')).toBeNull();
  expect(phone.database.query('SELECT status FROM tracks')).toEqual([{ status: 'saved' }]);
});

test('fixes that arrive during a slow save do no harm', async () => {
  const { phone, user } = await openApp({ platform: 'android' });
  await user.start(walkFrom(VALLEY));
  await phone.wait(40);
  const resume = phone.database.stallAt(/INTO points/);
  await user.stopAndSave();
  await phone.wait(20);
  expect(user.button('Saving…')).toBeDisabled();
  await phone.act(resume);
  await phone.wait(1);
  expect([user.read('Distance'), user.read('Duration')]).toEqual(['0.06 km', '0:40']);
});

describe.each([
  {
    fault: 'a full disk with no reserve',
    message: /Storage is full/,
    begin(phone) {
      phone.database.removeReserve();
      phone.setDiskFull(true);
    },
    end: (phone) => phone.setDiskFull(false),
  },
  {
    fault: 'a locked database',
    message: /Storage is busy/,
    begin: (phone) => phone.database.lock(),
    end: (phone) => phone.database.unlock(),
  },
])('$fault', ({ message, begin, end }) => {
  // Long enough to fill what room is left in the file's pages.
  const FAULT_S = 120;

  test('is named, and the fixes are held and written later, even under lock', async () => {
    const { phone, user } = await openApp({ platform: 'android' });
    await user.start(walkFrom(VALLEY));
    begin(phone);
    await phone.wait(FAULT_S);
    expect(user.text(NOT_STORED)).toBeVisible();
    expect(user.text(message)).toBeVisible();

    await phone.lock();
    end(phone);
    await phone.wait(5);
    expect(new Set(storedFixTimes(phone)).size).toBeGreaterThanOrEqual(FAULT_S + 1);
    await phone.unlock();
    expect(user.text(NOT_STORED)).toBeNull();
  });

  test('at Stop leaves the whole track to be saved later', async () => {
    const { phone, user } = await openApp();
    await user.start(walkFrom(VALLEY));
    begin(phone);
    await phone.wait(FAULT_S);
    await user.stopAndSave();
    expect(user.text('Not saved yet. Your track is kept.')).toBeOnTheScreen();
    expect(user.text(message)).toBeOnTheScreen();

    await phone.wait(30);
    end(phone);
    await user.tap('Save');
    await phone.wait(1);
    expect([user.read('Distance'), user.read('Duration')]).toEqual(['0.18 km', '2:00']);
  });
});

test('a locked database at Start says so, and Start works afterwards', async () => {
  const { phone, user } = await openApp();
  phone.database.lock();
  await user.tap('Start');
  expect(user.text('The track could not be started')).toBeOnTheScreen();
  expect(phone.location.runningTask()).toBeNull();

  phone.database.unlock();
  await user.tap('Start');
  expect(user.button('Stop')).toBeEnabled();
});

test('a database that comes from a newer version is named and left untouched', async () => {
  const { phone, user } = await openApp();
  await user.record(walkFrom(VALLEY), 20);
  phone.kill();
  const original = readFileSync(phone.database.path());
  phone.database.query('PRAGMA user_version = 99');
  const spoilt = readFileSync(phone.database.path());

  await phone.launch();
  await phone.wait(5);
  expect(user.text(/saved by a newer version of this app/)).toBeVisible();
  expect(user.button('Start')).toBeDisabled();
  expect(user.read('Altitude')).toMatch(/^1620 m/);
  phone.kill();
  expect(readFileSync(phone.database.path()).equals(spoilt)).toBe(true);

  writeFileSync(phone.database.path(), original);
  await phone.launch();
  await user.open('Tracks');
  expect(user.text(/^0:20 ·/)).toBeVisible();
});

test('a zeroed first page is told of, and Start works', async () => {
  const { phone, user } = await openApp();
  await user.record(walkFrom(VALLEY), 20);
  phone.kill();
  writeFileSync(phone.database.path(), readFileSync(phone.database.path()).fill(0, 0, 4096));
  await phone.launch();
  await phone.wait(1);
  expect(user.text(/^Its tracks could not be read/)).toBeVisible();
  await user.record(walkFrom(VALLEY), 20);
  expect(user.read('Duration')).toBe('0:20');
});

test('damaged settings fall back to their defaults, one by one', async () => {
  const { phone, user } = await openApp();
  const [key] = phone.asyncStorage.items.keys();
  const settings = { locationPromptSeen: true, altitudeUnit: 'cubits', speedUnit: 'mph' };
  phone.asyncStorage.items.set(key, JSON.stringify(settings));
  await phone.restart();
  await phone.wait(1);
  expect([user.read('Altitude'), user.read('Speed')]).toEqual([
    '1620 m, GPS ±4 m, live',
    '0.0 mph, live',
  ]);

  phone.asyncStorage.items.set(key, '{"speedUnit":"mp');
  await phone.restart();
  await user.tap('Continue');
  await phone.wait(1);
  expect(user.read('Speed')).toBe('0.0 km/h, live');
});

test('a setting that cannot be stored still applies, and says that it will not last', async () => {
  const { phone, user } = await openApp();
  phone.setDiskFull(true);
  await user.tap(/^Speed/);
  expect(user.read('Speed')).toBe('0.0 mph, live');
  expect(user.text('The setting will not outlast a restart')).toBeOnTheScreen();
});

describe.each(PLATFORMS)('in mid-track on %s', (platform) => {
  // The location switch is in the quick settings. A permission takes a trip out of the app.
  const flipSwitch = (phone, isOn) => phone.act(() => phone.location.setOn(isOn));
  const changePermissionTo = (permission) => async (phone, isFine) => {
    await phone.lock();
    await phone.act(() => phone.location.setPermission(isFine ? 'precise' : permission));
    await phone.unlock();
  };

  test.each([
    ['Location is switched off', flipSwitch],
    ['Location permission needed', changePermissionTo('denied')],
    ['Precise location needed', changePermissionTo('approximate')],
  ])('"%s" keeps the track, which goes on afterwards', async (message, setFine) => {
    const { phone, user } = await openApp({ platform });
    await user.start(walkFrom(VALLEY));
    await phone.wait(30);
    await setFine(phone, false);
    await phone.wait(10);
    expect(user.text(/Your track is kept/)).toBeVisible();
    expect(user.text(message)).toBeVisible();

    await setFine(phone, true);
    await phone.wait(2);
    expect(user.text(message)).toBeNull();
    await user.pocket(58);
    await user.stopAndSave();
    expect([user.read('Distance'), user.read('Duration')]).toEqual(['0.15 km', '1:40']);
  });
});

test('on Android, a track resumed with location off records under lock once it is on', async () => {
  const { phone, user } = await openApp({ platform: 'android' });
  await user.start(walkFrom(VALLEY));
  await phone.wait(20);
  phone.location.setOn(false);
  await phone.restart();
  await user.tap('Resume');
  phone.location.setOn(true);
  await phone.wait(2);
  await user.pocket(30);
  expect(new Set(storedFixTimes(phone)).size).toBeGreaterThanOrEqual(50);
});

test('a render error does not stop the recording', async () => {
  const path = require.resolve('../components/dashboard/Sparkline.jsx');
  let isBroken = false;
  function Sparkline() {
    require('../hooks/index.js').useRecorder();
    if (isBroken) throw new Error('A fault in drawing');
    return null;
  }
  const { phone, user } = await openApp({ replace: { [path]: () => ({ Sparkline }) } });
  await user.start(walkFrom(VALLEY));
  isBroken = true;
  await phone.wait(60);
  expect(user.text(/This screen ran into a problem/)).toBeVisible();
  expect(takeComplaints()).toEqual([expect.stringContaining('A fault in drawing')]);

  isBroken = false;
  await user.tap('Try again');
  expect(user.read('Time')).toBe('1:00');
  await user.stopAndSave();
  expect(user.read('Distance')).toBe('0.09 km');
});
