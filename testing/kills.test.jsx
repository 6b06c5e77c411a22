import { displace } from '../utils/geo.js';
import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { VALLEY, walkFrom, withoutFix } from './routes.js';
import { PLATFORMS, openApp, storedFixTimes } from './user.js';

/** Walks 150 m in 100 s with a recording running. */
async function walkWhileRecording(options) {
  const { phone, user } = await openApp(options);
  await user.start(walkFrom(VALLEY));
  await user.pocket(95);
  await phone.wait(5);
  return { phone, user };
}

/** The same, and then the app is dead for ten minutes, in which the walk goes on for 90 m. */
async function relaunchAfterKill(options) {
  const { phone, user } = await walkWhileRecording(options);
  phone.kill();
  await phone.wait(600, { stepS: 10 });
  await phone.launch();
  await phone.wait(2);
  return { phone, user };
}

describe.each(PLATFORMS)('after a kill on %s', (platform) => {
  test('Save keeps what was recorded, and ends at its last fix', async () => {
    const { phone, user } = await relaunchAfterKill({ platform });
    expect(user.text(/It kept 0\.1[45] km in 1:(39|40)/)).toBeVisible();
    expect(phone.location.runningTask()).toBeNull();

    await user.tap('Save');
    await phone.wait(1);
    expect([user.read('Distance'), user.read('Duration')]).toEqual(['0.15 km', '1:40']);
  });

  test('Resume carries on, also under lock, and leaves the gap out', async () => {
    const { user } = await relaunchAfterKill({ platform });
    await user.tap('Resume');
    await user.pocket(100);
    await user.stopAndSave();

    expect([user.read('Distance'), user.read('Duration')]).toEqual(['0.30 km', '3:20']);
    expect(user.screen().getAllByTestId('polyline')).toHaveLength(2);
  });
});

test('a task that survives records with no screen, and the recording just goes on', async () => {
  const { phone, user } = await walkWhileRecording({ platform: 'android' });
  phone.kill({ taskSurvives: true });
  await phone.wait(60);
  expect(phone.runtime().screen).toBeNull();
  expect(Date.now() - storedFixTimes(phone).at(-1)).toBeLessThanOrEqual(5 * SECOND_MS);

  await phone.launch();
  await phone.wait(40);
  expect(user.text('Unfinished track')).toBeNull();
  expect(user.readSeconds('Time')).toBeCloseTo(200, -0.7);
  await user.stopAndSave();
  expect([user.read('Distance'), user.read('Duration')]).toEqual(['0.30 km', '3:20']);
});

test('dismissing the offer loses nothing, even over another kill', async () => {
  const { phone, user } = await relaunchAfterKill({ platform: 'android' });
  await user.tap('Decide later');
  await phone.wait(20);
  expect(user.text('Unfinished track')).toBeVisible();
  expect(user.button('Resume')).toBeEnabled();

  await phone.restart();
  await user.tap('Save');
  await phone.wait(1);
  expect([user.read('Distance'), user.read('Duration')]).toEqual(['0.15 km', '1:40']);
});

test('an iPhone that the system relaunches in the background goes on recording', async () => {
  const { phone, user } = await walkWhileRecording();
  phone.kill();
  await phone.wait(20);
  await phone.launch({ inBackground: true });
  await phone.wait(80);
  await phone.unlock();
  expect(user.text('Unfinished track')).toBeNull();

  await user.stopAndSave();
  expect([user.read('Distance'), user.read('Duration')]).toEqual(['0.30 km', '3:20']);
});

test('a task that wakes much later leaves out the gap, and its cached first fix', async () => {
  const { phone, user } = await walkWhileRecording();
  phone.kill();
  phone.follow(walkFrom(displace(VALLEY, 0, 600)));
  await phone.wait(1200, { stepS: 1200 });
  await phone.launch({ inBackground: true });
  await phone.wait(101);
  await phone.unlock();
  await user.stopAndSave();
  expect([user.read('Distance'), user.read('Duration')]).toEqual(['0.30 km', '3:20']);
});

test('fixes held while storage refused a woken task are kept when the app opens', async () => {
  const { phone, user } = await walkWhileRecording({ platform: 'android' });
  phone.database.lock();
  phone.kill({ taskSurvives: true });
  phone.follow(withoutFix(VALLEY));
  await phone.wait(1200, { stepS: 1200 });
  phone.follow(walkFrom(displace(VALLEY, 0, 600)));
  await phone.wait(101);
  phone.database.unlock();

  await phone.launch();
  expect(user.readSeconds('Time')).toBeCloseTo(200, -0.7);
  await user.stopAndSave();
  expect(user.read('Distance')).toBe('0.30 km');
  expect(user.readSeconds('Duration')).toBeCloseTo(200, -0.7);
});

test.each([5, -5])('a phone clock %d minutes off GPS time bends no track', async (minutes) => {
  const { phone, user } = await openApp({ platform: 'android', clockFastMs: minutes * MINUTE_MS });
  await phone.wait(3);
  await user.start(walkFrom(VALLEY, { climbMps: 0.2 }));
  await user.pocket(60);
  phone.kill({ taskSurvives: true });
  await phone.wait(80);
  await phone.launch();
  await phone.wait(60);
  expect(user.text(/^GPS signal/)).toBeNull();
  expect(user.readSeconds('Time')).toBeCloseTo(200, -0.7);

  await user.stopAndSave();
  expect(user.read('Distance')).toBe('0.30 km');
  expect(user.readSeconds('Duration')).toBeCloseTo(200, -1);
  expect(user.readNumber('Ascent')).toBeCloseTo(40, -0.7);
  expect(user.text(/without GPS/)).toBeNull();
});

test('a swipe from Recents stops neither fixes nor pressure', async () => {
  const { phone, user } = await walkWhileRecording({ platform: 'android' });
  await phone.swipeFromRecents();
  await phone.wait(100);
  const [{ lastMs }] = phone.database.query(
    'SELECT max(timeMs) AS lastMs FROM journal WHERE pressureHpa IS NOT NULL',
  );
  expect(Date.now() - lastMs).toBeLessThan(3 * SECOND_MS);

  await phone.launch();
  expect(user.read('Time')).toBe('3:20');
  await user.stopAndSave();
  expect(user.read('Distance')).toBe('0.30 km');
});

test('a kill in the middle of a save leaves the track to be saved again, once', async () => {
  const { phone, user } = await walkWhileRecording({ platform: 'android' });
  await user.tap('Stop');
  const resume = phone.database.stallAt(/UPDATE tracks SET distanceM/);
  await user.tap('Stop and save');
  await phone.wait(1);
  expect(user.button('Saving…')).toBeDisabled();
  phone.kill();
  resume();

  await phone.launch();
  await user.tap('Save');
  await phone.wait(1);
  expect([user.read('Distance'), user.read('Duration')]).toEqual(['0.15 km', '1:40']);
  const [{ pointCount }] = phone.database.query('SELECT pointCount FROM tracks');
  expect(phone.database.query('SELECT * FROM points')).toHaveLength(pointCount);
});

test.each([
  ['with no screen', { taskSurvives: true }, () => {}],
  ['at the next launch', {}, (phone) => phone.launch()],
])('a leftover task that nothing needs is stopped %s', async (_, kill, next) => {
  const { phone, user } = await openApp({ platform: 'android' });
  await user.start(walkFrom(VALLEY));
  phone.kill(kill);
  phone.database.query('DELETE FROM tracks');
  await next(phone);
  await phone.wait(2);
  expect(phone.taskManager.registrations.size).toBe(0);
});
