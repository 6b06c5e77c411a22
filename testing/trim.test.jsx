import { range } from 'd3-array';
import { displace } from '../utils/geo.js';
import { VALLEY, standingAt, walkFrom } from './routes.js';
import { openApp } from './user.js';

/** A minute's walk, half a minute's rest, and a drive on which Stop was forgotten. */
function* walkThenDrive() {
  let [eastM, speedMps] = [0, 1.5];
  for (let second = 0; ; second++) {
    yield* standingAt({
      ...VALLEY,
      ...displace(VALLEY, eastM, 0),
      speedMs: speedMps,
      headingDeg: 90,
    });
    speedMps = second < 60 ? 1.5 : Math.min(15, Math.max(0, 2 * (second - 90)));
    eastM += speedMps;
  }
}

async function openTrim(route, durationS) {
  const { phone, user } = await openApp();
  await user.record(route, durationS);
  const figures = () => ['Distance', 'Duration', 'Max speed'].map(user.read);
  const whole = figures();
  await user.tap('Trim');
  return { phone, user, figures, whole };
}

async function drag(user, name, rightPx) {
  const handle = user.screen().getByTestId(`${name} handle`);
  await user.fire(handle, 'responderGrant', { nativeEvent: { pageX: 200 } });
  await user.fire(handle, 'responderMove', { nativeEvent: { pageX: 200 + rightPx } });
  await user.fire(handle, 'responderRelease');
}

test('a forgotten Stop is trimmed off, in the list too, and can be restored', async () => {
  const { phone, user, figures, whole } = await openTrim(walkThenDrive(), 120);
  expect(parseFloat(whole[2])).toBeGreaterThan(50);
  expect(user.button('Save trim')).toBeDisabled();

  // The chart is 278 dp wide.
  await drag(user, 'End', -70);
  await user.tap('End earlier');
  await user.tap('Start later');
  expect([user.read('Start'), user.read('End')]).toEqual(['0:10', '1:20']);
  const expectTheWalk = () => {
    expect(user.read('Distance')).toMatch(/^0\.0[78] km$/);
    expect(user.read('Duration')).toBe('1:10');
    expect(user.readNumber('Max speed')).toBeLessThan(7);
  };
  expectTheWalk();
  const previewed = figures();

  await user.tap('Save trim');
  await phone.wait(1);
  expect(figures()).toEqual(previewed);
  expect(user.text('Trimmed from 2:00.')).toBeVisible();
  expect(user.text(/^Zermatt/)).toBeVisible();

  await phone.restart();
  await user.open('Tracks');
  await user.tap(/1:10/);
  await user.tap('Trim');
  expect(user.read('End')).toBe('1:20');
  await user.tap('Restore all');
  await phone.wait(1);
  expect(figures()).toEqual(whole);
  expect(user.text(/^Trimmed from/)).toBeNull();
});

test('the chart closes in on a short part of a long track', async () => {
  const { user } = await openApp();
  const atMinute = (minute) =>
    standingAt({ ...VALLEY, ...displace(VALLEY, 90 * minute, 0), speedMs: 1.5 });
  await user.start(range(12).flatMap(atMinute));
  await user.pocket(600, { stepS: 60 });
  await user.stopAndSave();
  await user.tap('Trim');
  const endPx = () => user.screen().getByTestId('End handle').props.style.left;
  const widestPx = endPx();
  await drag(user, 'End', -250);
  expect(user.readSeconds('End')).toBeLessThan(70);
  expect(endPx()).toBeGreaterThan(0.4 * widestPx);
});

test('a trim that leaves too little, or cannot be saved, says so and changes nothing', async () => {
  const { phone, user, figures, whole } = await openTrim(walkFrom(VALLEY), 30);
  await drag(user, 'Start', 1000);
  expect(user.read('Start')).toBe('0:30');
  await user.tap('Save trim');
  expect(user.text('That part is too short')).toBeOnTheScreen();

  await user.tap('Start earlier');
  phone.database.lock();
  await user.tap('Save trim');
  expect(user.text('The track was not changed')).toBeOnTheScreen();
  expect(user.button('Save trim')).toBeEnabled();
  await user.goBack();
  expect(figures()).toEqual(whole);
});
