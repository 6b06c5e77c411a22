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
    const { phone, user } = await openApp({ platform, notificationPermission: 'undetermined' });
    await user.flipSetting('Background recording');
    expect(phone.prompts).toEqual([]);
    await user.start(walkFrom(VALLEY));
    expect(phone.location.runningTask()).toBeNull();

    await user.flipSetting('Background recording');
    expect(phone.prompts).toEqual(['notifications', ...(platform === 'ios' ? ['always'] : [])]);
    await phone.lock();
    await phone.wait(10);
    expect(storedFixTimes(phone).at(-1)).toBe(Date.now());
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
