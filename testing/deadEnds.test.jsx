import { existsSync } from 'node:fs';
import { leafOf, zeroPage } from '../scripts/lib/damage.js';
import { displace } from '../utils/geo.js';
import { HOUR_MS } from '../utils/time.js';
import { VALLEY, standingAt, walkFrom, withoutFix } from './routes.js';
import { PLATFORMS, openApp, storedFixTimes } from './user.js';

const DAMAGED = 'Your tracks’ file was damaged';
const figures = (user) => [user.read('Distance'), user.read('Duration')];
const statuses = (phone) =>
  phone.database.query('SELECT status FROM tracks').map(({ status }) => status);

async function recordFor(durationS, route = walkFrom(VALLEY), options) {
  const { phone, user } = await openApp(options);
  await user.start(route);
  await phone.wait(durationS);
  return { phone, user };
}

async function relaunch(phone) {
  await phone.restart();
  await phone.wait(1);
}

async function saveOffered({ phone, user }) {
  await user.tap('Save');
  await phone.wait(1);
  return figures(user);
}

test('a save that killed the app is not tried again unasked, and the track can be discarded', async () => {
  const { phone, user } = await recordFor(20);
  phone.database.stallAt(/INTO points/);
  await user.stopAndSave();
  await relaunch(phone);
  // A second save would hang in the same place, and hold up the discarding.
  await user.tap('Discard');
  await phone.wait(1);
  await user.tap('Cancel');
  await phone.wait(1);
  expect(statuses(phone)).toEqual(['recording']);

  await user.tap('Discard');
  await phone.wait(1);
  await user.tap('Discard track');
  await phone.wait(1);
  expect([statuses(phone), storedFixTimes(phone)]).toEqual([[], []]);
  expect(user.button('Start')).toBeEnabled();
});

describe('a damaged page', () => {
  test('of an unfinished journal costs only its fixes, and recording goes on', async () => {
    const { phone, user } = await recordFor(1);
    await user.pocket(199);
    phone.kill();
    const damagedPath = phone.database.path();
    zeroPage(damagedPath, leafOf('journal', 0.4));
    await phone.launch();
    await phone.wait(1);
    expect(await saveOffered({ phone, user })).toEqual(['0.30 km', '3:20']);
    expect(existsSync(damagedPath)).toBe(true);

    await relaunch(phone);
    expect(user.text(/^1 track could not be read in full/)).toBeVisible();
    await user.tap('Delete old file');
    await phone.wait(1);
    expect(existsSync(damagedPath)).toBe(true);
    await user.tap('Delete old file');
    await phone.wait(1);
    expect([user.text(DAMAGED), existsSync(damagedPath)]).toEqual([null, false]);
    await user.record(walkFrom(VALLEY), 20);
    expect(statuses(phone)).toEqual(['saved', 'saved']);
  });

  test.each([
    ['exported at the second try', ['Export', /All tracks as CSV/, /All tracks as CSV/], ['saved']],
    ['deleted', ['Tracks', /^Delete /, 'Delete'], []],
  ])('of a saved track’s points does not stop it being %s', async (_, [entry, ...taps], left) => {
    const { phone, user } = await recordFor(20);
    await user.stopAndSave();
    const points = phone.database.query('SELECT * FROM points');
    phone.kill();
    zeroPage(phone.database.path(), leafOf('points', 0));
    await phone.launch();
    await user.open(entry);
    for (const name of taps) {
      await user.tap(name);
      await phone.wait(1);
    }
    expect(statuses(phone)).toEqual(left);
    const rows = [...phone.fileSystem.files.values()].join('').match(/^2026/gm) ?? [];
    expect(rows).toHaveLength(left.length * points.length);
    await relaunch(phone);
    expect(user.text(/^Every track was copied/)).toBeVisible();
  });
});

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a disk that fills under lock is told of at once, and a kill then loses nothing', async () => {
    const { phone, user } = await recordFor(10, walkFrom(VALLEY), { platform });
    await phone.lock();
    phone.setDiskFull(true);
    await phone.wait(120);
    expect(phone.notifications.shown).toMatchObject([{ title: 'Storage is almost full' }]);
    await phone.wait(70);
    await phone.unlock();
    await phone.wait(1);
    expect(user.text('Storage is almost full')).toBeVisible();

    await relaunch(phone);
    expect(new Set(storedFixTimes(phone)).size).toBeGreaterThanOrEqual(200);
    expect(await saveOffered({ phone, user })).toEqual(['0.30 km', '3:21']);
  });

  test('with Background recording off, the time out of the app is left out', async () => {
    const { phone, user } = await openApp({ platform });
    await user.flipSetting('Background recording');
    await user.start(walkFrom(VALLEY));
    await phone.wait(60);
    await phone.lock();
    const far = displace(VALLEY, 18_000, 0);
    phone.follow(standingAt(far));
    await phone.wait(1200, { stepS: 600 });
    phone.follow(walkFrom(far));
    await phone.unlock();
    await phone.wait(30);
    expect(user.read('Time')).toBe('1:30');

    await user.stopAndSave();
    expect(figures(user)).toEqual(['0.13 km', '1:30']);
    expect(user.text(/without GPS|signal/)).toBeNull();
  });

  test.each([
    [-1, '2:05'],
    [1, '1:02:05'],
  ])('with the clock set by %d h, timer, offer and track agree', async (hours, time) => {
    const { phone, user } = await recordFor(60, walkFrom(VALLEY), { platform });
    jest.setSystemTime(Date.now() + hours * HOUR_MS);
    await phone.wait(65);
    expect(user.read('Time')).toBe(time);
    await relaunch(phone);
    expect(user.text(new RegExp(`0.1[89] km in ${time}`))).toBeVisible();
    expect(await saveOffered({ phone, user })).toEqual([
      expect.stringMatching(/^0\.1[89] km/),
      time,
    ]);
  });
});

test('a disk that fills while the app is closed does not keep it from resuming', async () => {
  const { phone, user } = await recordFor(20);
  phone.kill();
  phone.setDiskFull(true);
  await relaunch(phone);
  await user.tap('Resume');
  await phone.wait(20);
  await user.stopAndSave();
  expect(user.read('Duration')).toBe('0:40');
});

test('Android’s refusal to restart a running task does not pause the track at the lock', async () => {
  const { phone, user } = await recordFor(10, walkFrom(VALLEY), { platform: 'android' });
  phone.follow(withoutFix(VALLEY));
  await phone.lock();
  await phone.wait(20);
  phone.location.isStartRefused = true;
  await phone.unlock();
  phone.follow(walkFrom(VALLEY));
  await user.pocket(30);
  expect(user.read('Time')).toBe('1:00');
});

test('a locked iPhone stores each fix at once after its clock is set back', async () => {
  const { phone } = await recordFor(10);
  await phone.lock();
  jest.setSystemTime(Date.now() - HOUR_MS);
  await phone.wait(20);
  expect(new Set(storedFixTimes(phone)).size).toBeGreaterThanOrEqual(30);
});

test('a track ends at the tap on Stop, and says Saving… at once, while writes hang', async () => {
  const { phone, user } = await recordFor(30);
  const resume = phone.database.stallAt(/INTO journal/);
  await phone.wait(8);
  await user.tap('Stop');
  await user.tap('Stop and save');
  expect(user.button('Saving…')).toBeDisabled();
  await phone.wait(79);
  await phone.act(resume);
  await phone.wait(1);
  expect(figures(user)).toEqual([expect.stringMatching(/^0\.0[56] km/), '0:38']);
});

test('the offer warns of a walk under too weak a signal, and does not delete it unasked', async () => {
  const { phone, user } = await recordFor(40, walkFrom(VALLEY, { accuracyM: 35 }));
  await relaunch(phone);
  expect(user.text(/in 0:40.*too short to save: the GPS signal was too weak/)).toBeVisible();
  expect(user.screen().queryByRole('button', { name: 'Save' })).toBeNull();
  expect(statuses(phone)).toEqual(['recording']);
});

test('the time of a signal loss is kept when the app is closed in it', async () => {
  const { phone, user } = await recordFor(40, walkFrom(VALLEY), { hasBarometer: false });
  phone.follow(withoutFix(VALLEY));
  await phone.wait(30);
  expect(user.read('Time')).toBe('1:10');
  await relaunch(phone);
  expect(user.text(/It kept 0\.06 km in 1:10/)).toBeVisible();
  expect(await saveOffered({ phone, user })).toEqual(['0.06 km', '1:10']);
});

test('standing in one place, and after Resume in another, is too short', async () => {
  const { phone, user } = await recordFor(10, standingAt(VALLEY));
  phone.kill();
  phone.follow(standingAt(displace(VALLEY, 500, 0)));
  await phone.wait(300, { stepS: 300 });
  await phone.launch();
  await phone.wait(1);
  await user.tap('Resume');
  await phone.wait(10);
  await user.tap('Stop');
  await user.tap('Stop anyway');
  expect(user.text('Track too short')).toBeOnTheScreen();
  expect(statuses(phone)).toEqual([]);
});
