import { VALLEY, walkFrom } from './routes.js';
import { openApp } from './user.js';

test('the pin wraps its longitude, copies, and returns to My location', async () => {
  const { phone, user } = await openApp({ platform: 'android' });
  await user.open('Map');
  expect(user.screen().getByTestId('native-map')).toHaveProp('showsUserLocation', true);

  await phone.act(() => phone.maps.dragTo({ lat: -40, lon: 200.5 }));
  await phone.wait(2);
  expect(user.text('Unknown place')).toBeOnTheScreen();
  await user.tap('Copy');
  expect(phone.clipboard.text).toBe('-40.000000, -159.500000');

  await user.tap('My location');
  await phone.wait(2);
  expect(user.text('46.020000, 7.750000')).toBeOnTheScreen();
  expect(user.text(/^Zermatt/)).toBeOnTheScreen();
});

test('with location denied, the map says so and the pin still works', async () => {
  const { phone, user } = await openApp({ permission: 'denied' });
  await user.open('Map');
  expect(user.text('Location permission needed')).toBeVisible();
  expect(user.button('Open Settings')).toBeEnabled();
  expect(user.button('My location')).toBeDisabled();

  await phone.act(() => phone.maps.dragTo({ lat: 45.9237, lon: 6.8694 }));
  await phone.wait(2);
  expect(user.text('45.923700, 6.869400')).toBeOnTheScreen();
  expect(user.text(/^Chamonix/)).toBeOnTheScreen();
});

test('an Android build with no Maps key draws plain views, and the pin still moves', async () => {
  const { user } = await openApp({ platform: 'android', hasAndroidMapsKey: false });
  await user.open('Map');
  const map = user.labelled(/^Map\. /);
  await user.fire(map, 'responderGrant', { nativeEvent: { pageX: 100, pageY: 100 } });
  await user.fire(map, 'responderMove', { nativeEvent: { pageX: 100, pageY: 150 } });
  expect(user.text(/^46\.022\d{3}, 7\.750000$/)).toBeOnTheScreen();

  await user.goBack();
  await user.record(walkFrom(VALLEY), 20);
  expect(user.labelled('Path of the track')).toBeVisible();
  expect(user.screen().queryByTestId('native-map')).toBeNull();
});
