import { VALLEY, walkFrom } from './routes.js';
import { openApp } from './user.js';

test('the second half of a double tap does nothing to what the first has uncovered', async () => {
  const { phone, user } = await openApp();
  const isInKilometres = () => user.read('Speed').includes('km/h');

  await user.doubleTap('Start', () => user.button('Stop'));
  expect(user.text('Stop recording?')).toBeNull();

  phone.follow(walkFrom(VALLEY));
  await phone.wait(20);
  await user.doubleTap('Stop', () => user.button('Stop and save'));
  await user.doubleTap('Keep recording', () => user.button(/^Speed/));
  expect(user.button('Stop')).toBeEnabled();
  expect(isInKilometres()).toBe(true);

  await user.doubleTap(/^Speed/);
  expect(isInKilometres()).toBe(false);

  await user.tap('Menu');
  await phone.wait(1);
  await user.doubleTap('Settings', () => user.text('Background recording'));
  expect(user.labelled('Background recording').props.value).toBe(true);
});

test('a double tap on Back does not start a track', async () => {
  const { phone, user } = await openApp();
  const tapUnderBack = () =>
    user.fire(user.button('Start'), 'press', { nativeEvent: { pageX: 28, pageY: 50 } });
  await user.open('Feedback');
  await user.goBack();
  await tapUnderBack();
  await phone.wait(1);
  expect(user.text('Stop')).toBeNull();
  await tapUnderBack();
  expect(user.text('Stop')).toBeVisible();
});

test('a tap that comes later, or lands elsewhere, is a tap of its own', async () => {
  const { user } = await openApp();
  const tapSpeed = async (nativeEvent) => {
    await user.fire(user.button(/^Speed/), 'press', { nativeEvent });
    return user.read('Speed');
  };
  expect(await tapSpeed({ pageX: 50, pageY: 200, timestamp: 0 })).toMatch('mph');
  expect(await tapSpeed({ pageX: 50, pageY: 200, timestamp: 600 })).toMatch('km/h');
  expect(await tapSpeed({ pageX: 50, pageY: 250, timestamp: 700 })).toMatch('mph');
});

test('a toast lets taps through to what it covers', async () => {
  const { user } = await openApp();
  await user.open('Map');
  await user.tap('Copy');
  const toast = user
    .screen()
    .getByTestId('toastAnimatedContainer')
    .find(({ props }) => props.role === 'alert');
  expect(toast.props.style).toEqual({ pointerEvents: 'none' });
});
