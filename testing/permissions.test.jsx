import { VALLEY, walkFrom } from './routes.js';
import { openApp } from './user.js';

describe("Android's notification of the running task", () => {
  const unasked = { platform: 'android', notificationPermission: 'undetermined' };

  test('shows for the first recording, which starts before it is allowed', async () => {
    const { phone, user } = await openApp(unasked);
    await user.start(walkFrom(VALLEY));
    expect(phone.location.serviceNotice()).toBe('Recording your track');
  });

  test('shows for the first Weather watch', async () => {
    const { phone, user } = await openApp(unasked);
    await user.flipSetting('Weather watch');
    expect(phone.location.serviceNotice()).toBe('Watching the weather');
  });

  test('shows once it is allowed in Settings', async () => {
    const { phone, user } = await openApp({ ...unasked, notificationAnswer: 'denied' });
    await user.start(walkFrom(VALLEY));
    await phone.wait(3);
    expect(phone.location.serviceNotice()).toBeNull();

    await phone.lock();
    phone.notifications.setPermission('granted');
    await phone.unlock();
    expect(phone.location.serviceNotice()).toBe('Recording your track');
  });
});

describe.each([
  ['a refusal', 'denied', 'Allow location'],
  ['choosing approximate', 'approximate', 'Allow precise location'],
])('after %s of location', (_, locationAnswer, action) => {
  const refuseOnce = (platform) =>
    openApp({ platform, permission: 'undetermined', locationAnswer });

  test('Android asks again in the app', async () => {
    const { phone, user } = await refuseOnce('android');
    phone.locationPermission.setAnswer('precise');
    await user.tap(action);
    await phone.wait(1);
    expect(user.button('Start')).toBeEnabled();
    expect(phone.reactNative.timesSettingsOpened).toBe(0);
  });

  test('Android leads to Settings after a second one', async () => {
    const { phone, user } = await refuseOnce('android');
    await user.tap(action);
    await user.tap('Open Settings');
    expect(phone.prompts).toEqual(['location', 'location']);
    expect(phone.reactNative.timesSettingsOpened).toBe(1);
  });

  test('an iPhone, which asks only once, leads to Settings', async () => {
    const { user } = await refuseOnce('ios');
    expect(user.text(action)).toBeNull();
    expect(user.button('Open Settings')).toBeEnabled();
  });
});

test('Android asks again once "Only this time" has expired', async () => {
  const { phone, user } = await openApp({ platform: 'android' });
  phone.kill();
  phone.location.setPermission('expired');
  await phone.launch();
  await user.tap('Allow location');
  await phone.wait(1);
  expect(user.button('Start')).toBeEnabled();
});

describe('where Android wrongly reports that it will not ask again', () => {
  const dismissed = {
    platform: 'android',
    permission: 'undetermined',
    locationAnswer: 'dismissed',
  };

  test.each([
    ['a dismissed first prompt', dismissed, 'Allow location', () => {}],
    ['that and a restart', dismissed, 'Open Settings', (phone) => phone.restart()],
    [
      '"Ask every time" in Settings',
      { platform: 'android', permission: 'denied' },
      'Open Settings',
      (phone) => phone.location.setPermission('expired'),
    ],
  ])('it is asked for location after %s', async (_, options, action, meanwhile) => {
    const { phone, user } = await openApp(options);
    await meanwhile(phone);
    phone.locationPermission.setAnswer('precise');
    await user.tap(action);
    await phone.wait(1);
    expect(user.button('Start')).toBeEnabled();
    expect(phone.reactNative.timesSettingsOpened).toBe(0);
  });
});

test.each([
  ['android', 'denied', 2, 0],
  ['android', 'dismissed', 2, 0],
  ['ios', 'denied', 1, 1],
])(
  'on %s, notifications that were %s at Start can be allowed from the Barometer screen',
  async (platform, notificationAnswer, promptCount, timesSettingsOpened) => {
    const { phone, user } = await openApp({
      platform,
      notificationPermission: 'undetermined',
      notificationAnswer,
    });
    await user.start(walkFrom(VALLEY));
    await user.open('Barometer');
    phone.notifications.setAnswer('granted');
    await user.tap(/^(Allow notifications|Open Settings)$/);
    expect(phone.prompts).toHaveLength(promptCount);
    expect(phone.reactNative.timesSettingsOpened).toBe(timesSettingsOpened);
  },
);
