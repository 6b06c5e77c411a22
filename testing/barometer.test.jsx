import { VALLEY, standingAt, walkFrom, weatherAt, withoutFix } from './routes.js';
import { PLATFORMS, openApp, storedFixTimes } from './user.js';

const HOUR_S = 3600;
const BY_MINUTES = { stepS: 60 };
const storm = () => weatherAt(VALLEY, { hpaPer3Hours: -7, ...BY_MINUTES });
const BANNER = /^Pressure fell \d\.\d hPa within 3 hours/;
const SEA_LEVEL = 'At sea level (QNH)';

const loggedMinutes = (phone) => phone.database.query('SELECT * FROM weather_history').length;

describe('the Barometer screen', () => {
  test('gives the pressure here and at sea level, and says how much history it needs', async () => {
    const { phone, user } = await openApp();
    await user.tap(/^Open barometer/);
    await phone.wait(600, { stepS: 20 });

    expect(user.readNumber('Pressure here')).toBeCloseTo(833.18, 1);
    expect(user.readNumber(SEA_LEVEL)).toBeCloseTo(1013.25, 0);
    expect(user.read(SEA_LEVEL)).toMatch(/For a height of 1620 m, from GPS$/);
    expect(user.read('Barometric altitude')).toBe('1620 m');
    expect(user.text(/^Needs 2 hours (49|50) minutes more history/)).toBeVisible();
  });

  test('shows the change over 3 hours, its chart and its export, also after a restart', async () => {
    const route = weatherAt(VALLEY, { hpaPer3Hours: 2, ...BY_MINUTES });
    const { phone, user } = await openApp({ platform: 'android', route });
    await phone.wait(3.5 * HOUR_S, BY_MINUTES);
    await phone.restart();
    await phone.wait(2);
    await user.tap('Open barometer. Rising');

    expect(user.readNumber('Rising')).toBeCloseTo(2.2, -0.1);
    await user.choose('3 h');
    expect(user.labelled('Pressure over time')).toBeVisible();
    await user.tap('Export history');
    const rows = phone.sharing.shared[0].text.trim().split('\n').length - 1;
    expect(rows).toBeCloseTo(3.5 * 60, -1);
  });

  test('calibrates indoors, refuses nonsense, remembers, and resets', async () => {
    const { phone, user } = await openApp({ route: withoutFix(VALLEY) });
    await user.open('Barometer');
    expect(user.read(SEA_LEVEL)).toMatch(/^–\. Needs your height/);

    await user.tap('Calibrate');
    await phone.wait(1);
    await user.type(/^Known sea-level pressure/, '101320');
    await user.tap('Save calibration');
    expect(user.text(/must be between/)).toBeOnTheScreen();
    await user.type(/^Known sea-level pressure/, '1013,2');
    await user.tap('Save calibration');
    expect(user.read('Barometric altitude')).toBe('1620 m');

    await phone.restart();
    await user.open('Barometer');
    expect(user.read(SEA_LEVEL)).toMatch(/^1013\.2\d hPa.*the sea-level pressure you entered$/);

    await user.tap('Calibrate');
    await phone.wait(1);
    await user.tap('Reset calibration');
    expect(user.read(SEA_LEVEL)).toMatch(/^–/);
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

describe('a storm', () => {
  test('on screen raises one banner, which stays dismissed, and no notification', async () => {
    const { phone, user } = await openApp({ route: storm() });
    await phone.wait(3 * HOUR_S, BY_MINUTES);
    expect(user.text(BANNER)).toBeVisible();
    expect(phone.notifications.shown).toEqual([]);

    await user.tap('Dismiss storm alert');
    await phone.restart();
    await phone.wait(HOUR_S / 2, BY_MINUTES);
    expect(user.text(BANNER)).toBeNull();
  });

  test('during a locked recording notifies, but only once the alert is switched on', async () => {
    const { phone, user } = await openApp({ platform: 'android' });
    await user.flipSetting('Storm alert');
    await user.start(storm());
    await user.pocket(2.5 * HOUR_S, BY_MINUTES);
    expect(phone.notifications.shown).toEqual([]);
    expect(user.text(BANNER)).toBeNull();

    await user.flipSetting('Storm alert');
    await user.pocket(300, BY_MINUTES);
    expect(phone.notifications.shown).toHaveLength(1);
  });
});

describe.each(PLATFORMS)('Weather watch on %s', (platform) => {
  test('logs every minute and notifies once, lying still and locked', async () => {
    const { phone, user } = await openApp({ platform, notificationPermission: 'undetermined' });
    await user.flipSetting('Weather watch');
    expect(phone.prompts).toEqual(['notifications']);
    phone.follow(storm());
    await user.pocket(4 * HOUR_S, BY_MINUTES);

    expect(loggedMinutes(phone)).toBeGreaterThan(0.95 * 4 * 60);
    expect(phone.notifications.shown).toMatchObject([{ body: expect.stringMatching(BANNER) }]);
    expect(user.text(BANNER)).toBeVisible();
    expect(storedFixTimes(phone)).toEqual([]);
  });

  test('keeps logging in a tent or a hut with no fix', async () => {
    const { phone, user } = await openApp({ platform });
    await user.flipSetting('Weather watch');
    phone.follow(withoutFix(VALLEY));
    await phone.wait(5);
    await user.pocket(HOUR_S / 2, BY_MINUTES);
    expect(loggedMinutes(phone)).toBeGreaterThanOrEqual(29);
  });

  test('hands over to a recording and back, and then stops for good', async () => {
    const { phone, user } = await openApp({ platform });
    await user.flipSetting('Weather watch');
    const watching = phone.location.runningTask();

    await user.start(walkFrom(VALLEY));
    await user.pocket(60);
    await user.stopAndSave();
    expect(user.read('Distance')).toBe('0.09 km');
    expect(new Set(storedFixTimes(phone)).size).toBeGreaterThanOrEqual(60);
    expect(phone.location.runningTask()).toEqual(watching);

    await user.goBack();
    await user.flipSetting('Weather watch');
    await phone.lock();
    await phone.wait(5);
    expect(phone.isUsingHardware()).toBe(false);
  });

  test('does not feed its fixes to a recording that is for the screen only', async () => {
    const { phone, user } = await openApp({ platform });
    await user.flipSetting('Weather watch');
    await user.flipSetting('Background recording');
    await user.start(walkFrom(VALLEY));
    await phone.wait(10);
    await user.pocket(120, { stepS: 10 });
    await phone.wait(10);

    const fixes = phone.database.query('SELECT accuracyM FROM journal WHERE lat IS NOT NULL');
    // Twenty seconds on screen, and the last known fix that the watch opens with after the lock.
    expect(fixes).toEqual(Array(21).fill({ accuracyM: 5 }));
  });
});

test('Weather watch goes on with no screen after Android has killed the app', async () => {
  const { phone, user } = await openApp({ platform: 'android' });
  await user.flipSetting('Weather watch');
  phone.kill({ taskSurvives: true });
  await phone.wait(240);
  expect(loggedMinutes(phone)).toBeGreaterThanOrEqual(4);
  expect(phone.location.runningTask()).not.toBeNull();
});
