import { MINUTE_MS } from '../utils/time.js';
import { VALLEY, walkFrom } from './routes.js';
import { openApp, storedFixTimes } from './user.js';

async function walkWhileRecording(options) {
  const { phone, user } = await openApp(options);
  await user.start(walkFrom(VALLEY));
  await phone.wait(40);
  return { phone, user };
}

describe('on an iPhone', () => {
  test('a second root takes over a recording, its tiles and its Stop', async () => {
    const { phone, user } = await walkWhileRecording();
    await phone.lock();
    await phone.wait(20);
    await phone.reconnectScene();
    await phone.wait(20);
    expect(user.read('Time')).toBe('1:20');
    expect(user.read('Battery')).toBe('80 %, live');

    await user.stopAndSave();
    expect(user.read('Distance')).toBe('0.12 km');
    await user.goBack();
    await phone.wait(6);
    expect(user.button('Start')).toBeEnabled();
  });

  test('fixes that waited for a scene do not bend the track, which is offered', async () => {
    const { phone, user } = await walkWhileRecording();
    phone.kill({ taskSurvives: true });
    await phone.wait(1200, { stepS: 10 });
    expect(phone.runtime()).toBeNull();

    await phone.launch();
    await phone.wait(2);
    expect(phone.location.runningTask()).toBeNull();
    await user.tap('Save');
    await phone.wait(1);
    expect([user.read('Distance'), user.read('Duration')]).toEqual(['0.06 km', '0:40']);
  });

  test('nor do they if the scene connects in the background, where it goes on', async () => {
    const { phone, user } = await walkWhileRecording();
    phone.kill({ taskSurvives: true });
    await phone.wait(1200, { stepS: 10 });
    await phone.launch({ inBackground: true });
    await phone.wait(40);
    await phone.unlock();
    await user.stopAndSave();
    expect(user.readNumber('Distance')).toBeCloseTo(0.12, 1.5);
    expect(user.readSeconds('Duration')).toBeCloseTo(80, -0.7);
  });
});

describe('after Android has killed the app', () => {
  test('one runtime records, also once its timers have frozen', async () => {
    const { phone } = await walkWhileRecording({ platform: 'android' });
    phone.kill({ taskSurvives: true });
    await phone.wait(20);
    expect(phone.runtimeCount()).toBe(2);

    await phone.wait(900, { stepS: 5 });
    expect(phone.runtimeCount()).toBe(2);
    expect(storedFixTimes(phone).at(-1)).toBe(Date.now());
  });

  test('fixes are batched again once the app has been opened', async () => {
    const { phone, user } = await walkWhileRecording({ platform: 'android' });
    phone.kill({ taskSurvives: true });
    await phone.wait(10);
    await phone.launch();
    await phone.wait(5);

    const { eventCount } = phone.taskManager;
    await user.pocket(50);
    expect(phone.taskManager.eventCount - eventCount).toBe(10);
  });

  test('Weather watch goes on with GPS once a minute, and can be switched off', async () => {
    const { phone, user } = await openApp({ platform: 'android' });
    await user.flipSetting('Weather watch');
    const watching = phone.location.runningTask();
    phone.kill({ taskSurvives: true });
    await phone.wait(5);
    await phone.wait(1200, { stepS: 20 });
    expect(phone.location.requests()).toEqual([{ accuracy: 'High', intervalMs: MINUTE_MS }]);
    const minutes = phone.database.query('SELECT * FROM weather_history');
    expect(minutes.length).toBeGreaterThanOrEqual(20);

    await phone.launch();
    expect(phone.location.runningTask()).toEqual(watching);
    await user.flipSetting('Weather watch');
    await phone.lock();
    expect([phone.location.isGpsOn(), phone.location.hasService()]).toEqual([false, false]);
  });
});
