import { mountainOuting } from '../simulation/outing.js';
import { SECOND_MS } from '../utils/time.js';
import { VALLEY, standingAt, walkFrom, withoutFix } from './routes.js';
import { PLATFORMS, openApp, storedFixTimes } from './user.js';

const OUTING_S = 600;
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

/** Records the same ten minutes uphill, and gives the saved track and what was journalled. */
async function recordOuting({ platform, isLocked, prepare }) {
  const samples = [...mountainOuting({ seed: 4, durationS: OUTING_S })];
  const { phone, user } = await openApp({ platform, route: samples.slice(0, 1) });
  await user.start(samples);
  prepare?.(phone);
  await (isLocked ? user.pocket(OUTING_S) : phone.wait(OUTING_S));
  await user.stopAndSave();
  const [track] = phone.database.query('SELECT * FROM tracks');
  const [{ pressures }] = phone.database.query(
    'SELECT count(pressureHpa) AS pressures FROM journal',
  );
  return { track, pressures, fixTimes: storedFixTimes(phone) };
}

describe('one outing', () => {
  let reference;
  beforeAll(async () => {
    reference = (await recordOuting({ platform: 'ios', isLocked: false })).track;
  });

  const statsOffBy = (share, track, stats = STATS) =>
    stats
      .filter((name) => !(Math.abs(track[name] / reference[name] - 1) <= share))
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
      phone.location.formBatches = (fresh) => {
        fixes.push(...fresh);
        if (fixes.length % 10) return [];
        // Only iOS repeats fixes. Android drops repeats, and can run its jobs out of order.
        return platform === 'ios' ? [fixes.slice(-13)] : [fixes.slice(-5), fixes.slice(-10, -5)];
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
    expect(Date.now() - storedFixTimes(phone).at(-1)).toBeLessThan(SECOND_MS);

    await phone.unlock();
    expect(user.read('Time')).toBe('1:01');
  });

  test('minutes without fixes are named on the track', async () => {
    const { phone, user } = await openApp({ platform });
    const walk = walkFrom(VALLEY);
    await user.start(walk);
    await phone.wait(20);
    phone.follow(withoutFix(VALLEY));
    await user.pocket(180, { stepS: 10 });
    phone.follow(walk);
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
    expect(user.text(/Recording stops when you leave the app/)).toBeVisible();

    await phone.lock();
    await phone.wait(30);
    expect(phone.isUsingHardware()).toBe(false);
    await phone.unlock();
    await phone.wait(10);
    expect(new Set(storedFixTimes(phone)).size).toBe(20);
  });
});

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
  expect(user.text(/Recording stops when you leave the app/)).toBeVisible();
  await user.stopAndSave();
  expect(user.read('Distance')).toBe('0.06 km');
});
