import { MINUTE_MS } from '../utils/time.js';
import { FAR_FROM_TOWNS, VALLEY, standingAt, walkFrom, withoutFix } from './routes.js';
import { PLATFORMS, installApp, openApp } from './user.js';

describe.each(PLATFORMS)('on %s', (platform) => {
  test('the first launch explains before it asks, and the next asks nothing', async () => {
    const { phone, user } = installApp({
      platform,
      permission: 'undetermined',
      motion: 'undetermined',
      notificationPermission: 'undetermined',
    });
    await phone.launch();
    await phone.wait(3);
    expect(user.text('Why it needs your location')).toBeVisible();
    expect(phone.prompts).toEqual([]);
    expect(phone.location.isGpsOn()).toBe(false);

    await user.tap('Continue');
    await phone.wait(3);
    const asked = platform === 'ios' ? ['location', 'motion'] : ['location'];
    expect(phone.prompts).toEqual(asked);
    expect(user.read('Altitude')).toBe('1620 m, GPS ±4 m, live');
    expect(user.read('Pressure')).toMatch(/hPa, live$/);

    await phone.restart();
    await phone.wait(1);
    expect(user.button('Start')).toBeEnabled();
    expect(phone.prompts).toEqual(asked);
  });

  test.each([
    ['denied', 'Location permission needed', { permission: 'denied' }],
    ['approximate', 'Precise location needed', { permission: 'approximate' }],
    ['switched off', 'Location is switched off', { isLocationOn: false }],
  ])('location %s says "%s" until it is put right', async (_, message, problem) => {
    const locationAnswer = problem.permission;
    const { phone, user } = await openApp({ platform, locationAnswer, ...problem });
    for (const tile of ['Altitude', 'Speed']) {
      expect(user.labelled(tile)).toHaveTextContent(message, { exact: false });
    }
    expect(user.button(message)).toBeDisabled();
    expect(user.read('Battery')).toBe('80 %, live');

    // Android offers the upgrade to precise before it has to send the user away.
    if (user.text('Allow precise location')) await user.tap('Allow precise location');
    await user.tap('Open Settings');
    expect(phone.reactNative.timesSettingsOpened).toBe(1);
    await phone.lock();
    phone.location.setPermission('precise');
    phone.location.setOn(true);
    await phone.unlock();
    await phone.wait(1);
    expect(user.text(message)).toBeNull();
    expect(user.button('Start')).toBeEnabled();
  });

  test('Start needs a fresh fix of 50 m or better', async () => {
    const [elsewhere] = standingAt(FAR_FROM_TOWNS);
    const { phone, user } = installApp({ platform, route: withoutFix(VALLEY) });
    phone.location.cacheFix({ ...elsewhere, timeMs: Date.now() - 10 * MINUTE_MS });
    await phone.launch();
    await user.tap('Continue');
    await phone.wait(2);
    expect(user.button('Waiting for GPS…')).toBeDisabled();
    expect(user.read('Altitude')).toBe('– m, GPS, not live');

    phone.follow(standingAt({ ...VALLEY, accuracyM: 51 }));
    await phone.wait(2);
    expect(user.button('Waiting for GPS…')).toBeDisabled();

    phone.follow(standingAt({ ...VALLEY, accuracyM: 50 }));
    await phone.wait(1);
    expect(user.button('Start')).toBeEnabled();

    phone.follow(withoutFix(VALLEY));
    await phone.wait(7);
    expect(user.button('Waiting for GPS…')).toBeDisabled();
    expect(user.read('Altitude')).toMatch(/not live$/);
  });
});

test('the splash screen stays until the first screen is laid out', async () => {
  const { phone, user } = installApp();
  await phone.launch();
  expect(phone.splash.isShowing).toBe(true);
  await user.fire(user.screen().root, 'layout');
  expect(phone.splash.isShowing).toBe(false);
});

test('Settings says what the app does with location, and what leaves the phone', async () => {
  const { user } = await openApp();
  await user.open('Settings');
  expect(user.text(/sends nothing but map tile requests/)).toBeVisible();
  expect(user.text(/Weather watch uses it to follow your height/)).toBeVisible();
});

test('a drag to the right leaves a screen only from its edge, and not on a chart', async () => {
  const CHART_LEFT_PT = 32;
  const { phone, user } = await openApp();
  await user.record(walkFrom(VALLEY), 20);
  const screenCount = () =>
    user.screen().UNSAFE_root.findAll(({ type }) => type === 'RNSScreen').length;
  async function expectOnlyTheEdgeToLeave() {
    const count = screenCount();
    await phone.act(() => phone.backGesture.dragRightFrom(CHART_LEFT_PT));
    expect(screenCount()).toBe(count);
    await phone.act(() => phone.backGesture.dragRightFrom(10));
    expect(screenCount()).toBe(count - 1);
  }

  await user.tap(/^Trim/);
  await expectOnlyTheEdgeToLeave();
  // Now on the track's own screen.
  await expectOnlyTheEdgeToLeave();
  await user.open('Barometer');
  await expectOnlyTheEdgeToLeave();
});
