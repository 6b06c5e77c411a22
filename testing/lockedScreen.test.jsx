import { range } from 'd3-array';
import { mountainOuting } from '../simulation/outing.js';
import { displace } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { VALLEY, standingAt, walkFrom, weatherAt, withoutFix } from './routes.js';
import { PLATFORMS, openApp, storedFixTimes } from './user.js';

const OUTING_S = 600;
const BATCH_S = 5;
const STATS = [
  'distanceM',
  'durationS',
  'movingS',
  'maxSpeedMs',
  'avgSpeedMs',
  'maxAltM',
  'minAltM',
  'avgAltM',
  'ascentM',
];

const storedSamples = (phone) => phone.database.query('SELECT * FROM journal ORDER BY position');

/** Records the same ten minutes uphill, and gives the saved track and what was journalled. */
async function recordOuting({ platform, isLocked, prepare }) {
  const samples = [...mountainOuting({ seed: 4, durationS: OUTING_S })];
  const { phone, user } = await openApp({ platform, route: samples.slice(0, 1) });
  await user.start(samples);
  prepare?.(phone);
  await (isLocked ? user.pocket(OUTING_S) : phone.wait(OUTING_S));
  await user.stopAndSave();
  const [track] = phone.database.query('SELECT * FROM tracks');
  const pressures = storedSamples(phone).filter(({ pressureHpa }) => pressureHpa).length;
  return { track, pressures, fixTimes: storedFixTimes(phone) };
}

describe('one outing', () => {
  let reference;
  beforeAll(async () => {
    reference = (await recordOuting({ platform: 'ios', isLocked: false })).track;
  });

  // At walking pace, 1% of the top speed is less than the 0.1 km/h to which it is shown.
  const isSameSpeed = (track) => Math.abs(track.maxSpeedMs - reference.maxSpeedMs) < 0.1 / 3.6;

  const statsOffBy = (share, track, stats = STATS) =>
    stats
      .filter((name) => !(Math.abs(track[name] / reference[name] - 1) <= share))
      .filter((name) => !(name === 'maxSpeedMs' && isSameSpeed(track)))
      .map((name) => `${name}: ${track[name]}, not ${reference[name]}`);

  test.each([
    ['ios', 'locked'],
    ['android', 'on'],
    ['android', 'locked'],
  ])('has the same stats within 1%% on %s with the screen %s', async (platform, screen) => {
    const { track, pressures, fixTimes } = await recordOuting({
      platform,
      isLocked: screen === 'locked',
    });
    expect(reference.distanceM).toBeGreaterThan(500);
    expect(statsOffBy(0.01, track)).toEqual([]);
    expect(new Set(fixTimes).size).toBeGreaterThanOrEqual(OUTING_S);
    expect(pressures).toBeGreaterThan(0.85 * OUTING_S);
  });

  test.each(PLATFORMS)('has them on %s when batches overlap or come late', async (platform) => {
    const prepare = (phone) => {
      const fixes = [];
      let sentCount = 0;
      phone.location.formBatches = (fresh) => {
        fixes.push(...fresh);
        if (fixes.length - sentCount < 10) return [];
        const late = fixes.slice(sentCount);
        sentCount = fixes.length;
        // Only iOS repeats fixes. Android drops repeats, and can run its jobs out of order.
        return platform === 'ios' ? [fixes.slice(-13)] : [late.slice(5), late.slice(0, 5)];
      };
    };
    const { track } = await recordOuting({ platform, isLocked: true, prepare });
    // The last batch is still undelivered at Stop.
    expect(statsOffBy(0.02, track)).toEqual([]);
  });

  test('is still right when no pressure arrives under lock', async () => {
    const prepare = (phone) => (phone.sensors.sleepUnderLock = true);
    const { track, pressures } = await recordOuting({
      platform: 'android',
      isLocked: true,
      prepare,
    });
    expect(pressures).toBeLessThan(5);
    expect(statsOffBy(0.01, track, ['distanceM', 'durationS', 'avgAltM'])).toEqual([]);
    expect(statsOffBy(0.15, track, ['ascentM'])).toEqual([]);
  });
});

describe.each(PLATFORMS)('on %s', (platform) => {
  test('the first Start asks for notifications, and a refusal does not stop it', async () => {
    const { phone, user } = await openApp({
      platform,
      notificationPermission: 'undetermined',
      notificationAnswer: 'denied',
    });
    await user.start(walkFrom(VALLEY));
    expect(phone.prompts).toEqual(['notifications']);
    await phone.lock();
    await phone.wait(60);
    expect(Date.now() - storedFixTimes(phone).at(-1)).toBeLessThan(BATCH_S * SECOND_MS);

    await phone.unlock();
    expect(user.read('Time')).toBe('1:01');
  });

  test('minutes without fixes are named on the track', async () => {
    const { phone, user } = await openApp({ platform });
    await user.start(walkFrom(VALLEY));
    await phone.wait(20);
    phone.follow(withoutFix(VALLEY));
    await user.pocket(180, { stepS: 10 });
    phone.follow(walkFrom(displace(VALLEY, 300, 0)));
    await phone.wait(20);
    await user.stopAndSave();

    expect(user.read('Duration')).toBe('3:40');
    expect(user.text('3 minutes without GPS')).toBeVisible();
    expect(user.text(/battery saver/) !== null).toBe(platform === 'android');
  });

  test('with background recording off, it says so and records only on screen', async () => {
    const { phone, user } = await openApp({ platform });
    await user.flipSetting('Background recording');
    await user.start(walkFrom(VALLEY));
    await phone.wait(10);
    expect(user.text(/Recording pauses if you leave/)).toBeVisible();

    await phone.lock();
    await phone.wait(30);
    expect(phone.isUsingHardware()).toBe(false);
    await phone.unlock();
    await phone.wait(10);
    expect(new Set(storedFixTimes(phone)).size).toBe(20);
  });
});

describe('under a locked Android screen', () => {
  async function walkLocked(durationS) {
    const { phone, user } = await openApp({ platform: 'android' });
    await user.start(walkFrom(VALLEY));
    await phone.lock();
    await phone.wait(durationS);
    return { phone, user };
  }

  test('a job brings several fixes, and a kill loses less than one batch', async () => {
    const { phone } = await walkLocked(104);
    expect(phone.taskManager.eventCount).toBeLessThanOrEqual(1 + 104 / BATCH_S);
    expect(storedSamples(phone).length).toBeLessThanOrEqual(2 * 104);
    phone.kill();
    expect(Date.now() - storedFixTimes(phone).at(-1)).toBeLessThan(BATCH_S * SECOND_MS);
  });

  test('the fixes of an unfinished batch are kept at a Stop right after unlocking', async () => {
    const { phone, user } = await walkLocked(104);
    await phone.unlock();
    const stopMs = Date.now();
    expect(user.text(/^GPS signal/)).toBeNull();
    await user.stopAndSave();
    const fixTimes = storedFixTimes(phone).filter((timeMs) => timeMs > stopMs - 100 * SECOND_MS);
    expect(fixTimes).toEqual(range(stopMs - 99 * SECOND_MS, stopMs + 1, SECOND_MS));
  });

  test('the last batch before an outage comes after it, and adds no time', async () => {
    const { phone, user } = await walkLocked(64);
    phone.follow(withoutFix(VALLEY));
    await phone.wait(900);
    phone.follow(walkFrom(displace(VALLEY, 1446, 0)));
    await phone.wait(400);
    await phone.unlock();
    await user.stopAndSave();
    expect(user.readSeconds('Duration')).toBe(1364);
  });

  test('an hour’s sleep with no fix is a gap', async () => {
    const { phone, user } = await walkLocked(60);
    // The wall clock moves on, and the steady one does not.
    jest.setSystemTime(Date.now() + 3600 * SECOND_MS);
    phone.follow(walkFrom(displace(VALLEY, 3000, 0)));
    await phone.wait(60);
    await phone.unlock();
    await user.stopAndSave();
    const [track] = phone.database.query('SELECT * FROM tracks');
    expect(track.durationS).toBe(3720);
    expect(track.gapS).toBeCloseTo(3600, -1);
    expect(track.maxSpeedMs).toBeCloseTo(1.5, 1);
  });

  test('pressure is stored without waiting for fixes that do not come', async () => {
    const { phone } = await walkLocked(20);
    phone.follow(withoutFix(VALLEY));
    await phone.wait(60);
    const { timeMs } = storedSamples(phone).at(-1);
    expect(Date.now() - timeMs).toBeLessThanOrEqual((BATCH_S + 3) * SECOND_MS);
  });
});

test.each([true, false])(
  'a Sleep Focus lets a storm alert through if the build is entitled to: %s',
  async (hasTimeSensitiveEntitlement) => {
    const { phone, user } = await openApp({ hasTimeSensitiveEntitlement });
    await user.flipSetting('Weather watch');
    phone.notifications.isFocusOn = true;
    phone.follow(weatherAt(VALLEY, { hpaPer3Hours: -7, stepS: 60 }));
    await user.pocket(4 * 3600, { stepS: 60 });
    expect(phone.notifications.shown.length > 0).toBe(hasTimeSensitiveEntitlement);
  },
);

test('an iPhone keeps recording after a long rest under lock', async () => {
  const { phone, user } = await openApp();
  await user.start(standingAt(VALLEY));
  await phone.lock();
  await phone.wait(900, { stepS: 30 });
  expect(Date.now() - storedFixTimes(phone).at(-1)).toBeLessThan(SECOND_MS);
});

test('in Expo Go, which has no task, it records on screen and says so', async () => {
  const { phone, user } = await openApp({ platform: 'android', isExpoGo: true });
  await user.start(walkFrom(VALLEY));
  await phone.wait(40);
  expect(user.text(/Recording pauses if you leave/)).toBeVisible();
  await user.stopAndSave();
  expect(user.read('Distance')).toBe('0.06 km');
});
