import { VALLEY, walkFrom } from './routes.js';
import { PLATFORMS, openApp, storedFixTimes } from './user.js';

describe.each(PLATFORMS)('on %s', (platform) => {
  test('GPS, the task and the sensors are off whenever nothing needs them', async () => {
    const { phone, user } = await openApp({ platform });
    async function isUsingHardwareUnderLock() {
      await phone.lock();
      await phone.wait(5);
      const isUsing = phone.isUsingHardware();
      await phone.unlock();
      return isUsing;
    }
    expect(phone.location.runningTask()).toBeNull();
    expect(await isUsingHardwareUnderLock()).toBe(false);

    await user.start(walkFrom(VALLEY));
    await phone.wait(10);
    expect(await isUsingHardwareUnderLock()).toBe(true);

    await user.stopAndSave();
    expect(phone.location.runningTask()).toBeNull();
    expect(await isUsingHardwareUnderLock()).toBe(false);
  });

  test('switching background recording on asks for what is missing, and applies at once', async () => {
    const { phone, user } = await openApp({ platform });
    await user.flipSetting('Background recording');
    await user.start(walkFrom(VALLEY));
    expect(phone.location.runningTask()).toBeNull();

    phone.notifications.setPermission('undetermined');
    await user.flipSetting('Background recording');
    expect(phone.prompts).toEqual(['notifications']);
    await phone.lock();
    await phone.wait(10);
    await phone.unlock();
    expect(storedFixTimes(phone).at(-1)).toBe(Date.now());
  });

  test('GPS runs as hard as the screen in view needs, and flat out while recording', async () => {
    const { phone, user } = await openApp({ platform });
    const accuracies = () => phone.location.requests().map(({ accuracy }) => accuracy);
    const needs = { Tracks: [], Settings: [], Barometer: ['High'], Map: ['BestForNavigation'] };
    for (const [screen, expected] of Object.entries(needs)) {
      await user.open(screen);
      expect([screen, accuracies()]).toEqual([screen, expected]);
      await user.goBack();
      expect(accuracies()).toEqual(['BestForNavigation']);
    }

    await user.flipSetting('Background recording');
    await user.start(walkFrom(VALLEY));
    await user.open('Settings');
    expect(accuracies()).toEqual(['BestForNavigation']);
  });
});

test('the screen is kept on only while recording, and only if asked', async () => {
  const { phone, user } = await openApp({ platform: 'android' });
  await user.start(walkFrom(VALLEY));
  expect(phone.keepAwake.isOn()).toBe(false);

  await user.flipSetting('Keep screen on');
  expect(phone.keepAwake.isOn()).toBe(true);

  await phone.swipeFromRecents();
  await phone.wait(10);
  await phone.launch();
  expect(phone.keepAwake.isOn()).toBe(true);

  await user.stopAndSave();
  expect(phone.keepAwake.isOn()).toBe(false);
});

test('over a saved track, GPS runs only while the export sheet may share a position', async () => {
  const { phone, user } = await openApp();
  await user.record(walkFrom(VALLEY), 20);
  await phone.wait(10);
  expect(phone.location.isGpsOn()).toBe(false);

  await user.tap('Export');
  await phone.wait(1);
  await user.tap('Share current readings');
  await phone.wait(2);
  expect(phone.sharing.shared[0].text).toContain('46.020000');
  expect(phone.location.isGpsOn()).toBe(false);
});
