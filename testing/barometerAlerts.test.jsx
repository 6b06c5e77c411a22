import { HOUR_S } from '../utils/time.js';
import { BY_MINUTES, indoors, lookAfter } from './barometerLooks.js';
import { VALLEY, walkFrom, weatherAt, withoutFix } from './routes.js';
import { PLATFORMS, openApp, storedFixTimes } from './user.js';

const storm = () => weatherAt(VALLEY, { hpaPer3Hours: -7, ...BY_MINUTES });
const BANNER = /^Pressure fell \d+\.\d hPa from \d\d:\d\d to \d\d:\d\d\.$/;
const GONE_UP = /^Are you higher up than at \d\d:\d\d\?$/;

const loggedMinutes = (phone) => phone.database.query('SELECT * FROM weather_history').length;

describe('a storm', () => {
  test('on screen raises one banner, which keeps current, stays dismissed and leaves a trace', async () => {
    const { phone, user } = await openApp({ route: storm() });
    const fallHpa = () => parseFloat(/\d+\.\d/.exec(user.text(BANNER).props.children));
    await phone.wait(2 * HOUR_S, BY_MINUTES);
    const firstHpa = fallHpa();
    await phone.wait(HOUR_S / 2, BY_MINUTES);
    expect(fallHpa()).toBeGreaterThan(firstHpa + 1);
    expect(user.text(/^Storm alert at \d\d:\d\d$/)).toBeVisible();
    expect(user.text(/^Falling very rapidly/).props.className).toContain('text-danger');
    expect(phone.notifications.shown).toEqual([]);

    await user.tap('Dismiss storm alert');
    await phone.restart();
    await user.open('Barometer');
    for (let flips = 0; flips < 2; flips++) {
      await user.flip('Storm alert');
      await phone.wait(600, BY_MINUTES);
    }
    expect(user.screen().queryByLabelText('Dismiss storm alert')).toBeNull();
    expect(user.read('Weather')).toMatch(/^Falling very rapidly/);
    expect(user.text(/^Storm alert at \d\d:\d\d$/)).toBeVisible();
    expect(user.screen().UNSAFE_getByProps({ content: 'Alert' })).toBeTruthy();
  });

  test('during a locked recording stays silent with the alert off, and shows once it is switched on', async () => {
    const { phone, user } = await openApp({ platform: 'android' });
    await user.flipSetting('Storm alert');
    await user.start(storm());
    await user.pocket(2.5 * HOUR_S, BY_MINUTES);
    expect(phone.notifications.shown).toEqual([]);
    expect(user.text(BANNER)).toBeNull();

    await user.flipSetting('Storm alert');
    await phone.wait(2);
    expect(user.text(BANNER)).toBeVisible();
  });
});

describe('a fall that could be a climb', () => {
  async function lookEveryHalfHour() {
    const app = await openApp();
    await app.user.open('Barometer');
    await app.phone.wait(15, { stepS: 5 });
    for (let look = 1; look <= 6; look++) await lookAfter(app, HOUR_S / 2, indoors(-look));
    return app;
  }

  test('gives the reading on its condition and asks, and "No" makes it a storm', async () => {
    const { user } = await lookEveryHalfHour();
    expect(user.read('Weather')).toMatch(/^May be falling\. −6\.\d hPa since .*, if you/);
    expect(user.read('Last 3 hours')).toMatch(/^−[6-9] to /);
    expect(user.text(/^It may only be a climb\. It could be a storm/)).toBeVisible();
    expect(user.text(GONE_UP)).toBeVisible();

    await user.tap('No');
    expect(user.text(GONE_UP)).toBeNull();
    expect(user.read('Weather')).toMatch(/^Falling quickly\. −6\.\d hPa since .*, here$/);
    expect(user.text(BANNER)).toBeVisible();
    // The answer does not cover the 10 m that the first step indoors may have been.
    expect(Math.abs(user.readNumber('Barometric altitude') - 1620)).toBeLessThanOrEqual(10);
  });

  test('"Yes" makes it height', async () => {
    const { user } = await lookEveryHalfHour();
    await user.tap('Yes, higher');
    expect([user.text(GONE_UP), user.text(BANNER)]).toEqual([null, null]);
    expect(user.readNumber('Barometric altitude')).toBeGreaterThan(1660);
  });

  test.each(PLATFORMS)(
    'is answered from its notification on a locked %s phone',
    async (platform) => {
      const { phone, user } = await openApp({ platform });
      await user.flipSetting('Weather watch');
      await phone.lock();
      await phone.wait(HOUR_S / 2, BY_MINUTES);
      phone.follow(
        Array.from({ length: 90 }, (_, minute) => indoors(-Math.min(minute, 60) / 10)[0]),
      );
      await phone.wait(1.5 * HOUR_S, BY_MINUTES);
      expect(phone.notifications.showing()).toMatchObject([
        { title: expect.stringMatching(GONE_UP) },
      ]);

      await phone.act(() => phone.notifications.answer('No'));
      await phone.unlock();
      await phone.wait(1);
      expect(user.text(BANNER)).toBeVisible();
      expect(phone.notifications.showing()).not.toMatchObject([
        { title: expect.stringMatching(GONE_UP) },
      ]);
    },
  );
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

  test('says that Do Not Disturb silences it on Android, and leads to the setting', async () => {
    const { phone, user } = await openApp({ platform });
    await user.open('Settings');
    expect(user.text(/^Do Not Disturb/)).toBeNull();
    await user.flip('Weather watch');
    expect(user.text(/^Do Not Disturb/) !== null).toBe(platform === 'android');
    if (platform === 'android') await user.tap('Open alert settings');
    expect(phone.reactNative.timesSettingsOpened).toBe(Number(platform === 'android'));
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
