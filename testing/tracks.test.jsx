import { outingAlong } from '../simulation/outingLegs.js';
import { displace } from '../utils/geo.js';
import { VALLEY, standingAt, walkFrom, withoutFix } from './routes.js';
import { openApp } from './user.js';

async function openNewTrack(options) {
  const { phone, user } = await openApp(options);
  await user.record(walkFrom(VALLEY), 40);
  return { phone, user };
}

test('a track has its place, markers and chart, and lists newest first', async () => {
  const { phone, user } = await openNewTrack();
  expect(user.text(/^Zermatt/)).toBeVisible();
  const markers = user.screen().getAllByTestId('marker');
  expect(markers.map(({ props }) => props.title)).toEqual(['Start', 'End', 'Top speed']);
  expect(user.labelled('Altitude over time')).toBeVisible();
  expect(user.text('Uphill')).toBeNull();
  expect(user.text(/^Not recording/)).toBeNull();

  await user.goBack();
  await user.record(walkFrom(VALLEY), 20);
  await user.goBack();
  await user.open('Tracks');
  const [newer, older] = user.screen().getAllByTestId('track-row');
  expect(newer).toHaveTextContent(/Zermatt.*0:20.*0\.03 km/);
  expect(older).toHaveTextContent(/Zermatt0:40 · 0\.06 km · 0 m up/);

  await user.tap(/0:40/);
  await phone.wait(1);
  expect(user.read('Duration')).toBe('0:40');
});

test('the chart shows altitude or speed, and its read-out stays and marks the path', async () => {
  const { phone, user } = await openApp();
  await user.record(walkFrom(VALLEY, { climbMps: 0.5 }), 80);
  const touchMiddle = (chart) =>
    user.fire(user.labelled(chart), 'responderGrant', { nativeEvent: { locationX: 170 } });
  await touchMiddle('Altitude over time');
  expect(user.text(/^16[34]\d m after 0:[34]\d$/)).toBeVisible();
  const [start, end, , spot] = user
    .screen()
    .getAllByTestId('marker')
    .map(({ props }) => props.coordinate.longitude);
  expect((spot - start) / (end - start)).toBeCloseTo(0.5, 1);

  await user.choose('Speed');
  await touchMiddle('Speed over time');
  expect(user.text(/^5\.4 km\/h after/)).toBeVisible();

  expect(user.read('Count up and down')).toBe('1, 0');
  expect(user.read('Vertical rate up and down')).toMatch(/^\d+ m\/h, –$/);
  expect(user.readNumber('Vertical rate up and down')).toBeCloseTo(1800, -2.7);
  expect(user.readSeconds('Moving time') + user.readSeconds('Time stopped')).toBe(80);
  expect(user.read('Heights from')).toMatch(/^Barometer/);
  expect(user.read('Ended')).toMatch(/^\d\d:\d1$/);
  expect(phone.database.query('SELECT trackKey FROM overviews')).toHaveLength(1);
});

test('each climb and run is listed, and a tap marks it', async () => {
  const leg = (way, at) => ({ durationS: 20, speedMs: at ? 6 : 7, riseM: 70 * way });
  const laps = outingAlong([1, -1, 1, -1, 1, -1, 1].map(leg), { origin: VALLEY, barometer: true });
  const { phone, user } = await openApp();
  await user.start(laps.map(({ timeMs, ...sample }) => sample));
  await user.pocket(140);
  await user.stopAndSave();
  expect(user.read('Count up and down')).toBe('4, 3');
  expect(user.read('Vertical up and down')).toMatch(/^\d{3} m, 1\d\d m$/);
  expect(user.text('Climb 4')).toBeNull();
  await user.tap('Show all 7');
  expect(user.text('Climb 4')).toBeVisible();

  const markedLines = () => phone.maps.drawn().filter(({ strokeWidth }) => strokeWidth === 6);
  const hasTopSpeed = () => phone.maps.drawn().some(({ title }) => title === 'Top speed');
  expect(user.button('Run 2')).toHaveTextContent(/^Run 2\d\d0\.1\d0:[12]\d21\.\d$/);
  await user.tap('Run 2');
  const [{ coordinates: run }] = markedLines();
  expect(hasTopSpeed()).toBe(false);
  await user.tap('Next slope');
  expect(user.screen().getByRole('heading', { name: 'Climb 3' })).toBeVisible();
  expect(markedLines()[0].coordinates[0].longitude).toBeCloseTo(run.at(-1).longitude, 3);
  await user.tap('Show the whole track');
  expect([markedLines(), hasTopSpeed()]).toEqual([[], true]);
});

test('only a track of an earlier release can be recalculated, after a question', async () => {
  const { phone, user } = await openNewTrack();
  expect(user.text('Recalculate')).toBeNull();
  await user.goBack();
  phone.database.query('UPDATE tracks SET release = NULL, ascentM = 99');
  await user.tap(/0\.06 km/);
  await phone.wait(1);
  await user.tap('Recalculate');
  expect(user.read('Ascent')).toBe('99 m');
  const resume = phone.database.stallAt(/FROM journal/);
  await user.tap('Replace the figures');
  expect(user.button(/^Recalculating/)).toBeDisabled();
  await phone.act(resume);
  await phone.wait(1);
  expect(user.read('Ascent')).toBe('0 m');
  expect(user.text('Recalculate')).toBeNull();
});

test.each([
  [0, null],
  [270, expect.stringMatching(/^0\.2\d km of the track is a straight line/)],
])('a gap in which the user went %d m has the notice that it earns', async (gapM, notice) => {
  const { phone, user } = await openApp();
  await user.start(walkFrom(VALLEY));
  await phone.wait(20);
  phone.follow(withoutFix(VALLEY));
  await phone.wait(180, { stepS: 30 });
  phone.follow(walkFrom({ ...VALLEY, ...displace(VALLEY, 30 + gapM, 0) }));
  await phone.wait(20);
  await user.stopAndSave();
  expect(user.text(/you may have gone further/)?.props.children ?? null).toEqual(notice);
});

test('a resumed track says why it is shorter than the time from Start to Stop', async () => {
  const { phone, user } = await openApp({ platform: 'android' });
  await user.start(walkFrom(VALLEY));
  await phone.wait(20);
  phone.kill();
  await phone.wait(300, { stepS: 60 });
  await phone.launch();
  await user.tap('Resume');
  await phone.wait(40);
  const liveKm = user.readNumber('Distance');
  await user.stopAndSave();
  expect(user.readNumber('Distance')).toBeCloseTo(liveKm, 1);
  expect(user.text(/^Not recording for (4:59|5:0\d) in between/)).toBeVisible();
});

test('a flight with no barometer says that its top speed and its heights are unsure', async () => {
  const flight = Array.from({ length: 70 }, (_, second) => ({
    ...standingAt(VALLEY)[0],
    ...displace(VALLEY, 120 * second + second ** 2 / 2, 0),
    speedMs: 120 + second,
    headingDeg: 90,
  }));
  const { user } = await openApp({ route: flight.slice(0, 1), hasBarometer: false });
  await user.record(flight, 60);
  expect(user.read('Max speed')).toBe('over 540.0 km/h');
  expect(user.read('Heights from')).toBe('GPS alone');
  expect(user.text('Ascent and descent by GPS alone are rough.')).toBeVisible();
  await user.tap('Trim');
  await user.tap('Start later');
  expect(user.read('Max speed')).toBe('over 540.0 km/h');
});

test('a track whose points are lost still shows its figures', async () => {
  const { phone, user } = await openNewTrack();
  await user.goBack();
  for (const table of ['points', 'overviews']) {
    phone.database.query(`DELETE FROM ${table} RETURNING trackKey`);
  }
  await user.open('Tracks');
  await user.tap(/0:40/);
  expect(user.text('Could not open the path')).toBeVisible();
  expect(user.read('Duration')).toBe('0:40');
});

test('a name has 1 to 60 characters, and shows in the list, also after a restart', async () => {
  const { phone, user } = await openNewTrack();
  await user.tap('Rename');
  await phone.wait(1);
  for (const [name, error] of [
    ['   ', 'Enter a name.'],
    ['x'.repeat(61), /at most 60 characters/],
  ]) {
    await user.type('Name', name);
    expect(user.text(error)).toBeOnTheScreen();
    expect(user.button('Save name')).toBeDisabled();
  }

  await user.tap('Close');
  await user.tap('Rename');
  await phone.wait(1);
  expect(user.labelled('Name')).toHaveDisplayValue(/^4 Jul 2026/);

  const name = `Zürich 🏔 '); DROP TABLE tracks; --`;
  await user.type('Name', ` ${name} `);
  await user.tap('Save name');
  expect(user.screen().getByRole('heading', { name })).toBeVisible();

  await phone.restart();
  await user.open('Tracks');
  expect(user.text(name)).toBeVisible();
});

test('a rename or a delete that fails says so, and loses nothing', async () => {
  const { phone, user } = await openNewTrack();
  phone.database.lock();
  await user.tap('Rename');
  await phone.wait(1);
  await user.type('Name', 'Ridge');
  await user.tap('Save name');
  expect(user.text('The name was not changed')).toBeOnTheScreen();
  expect(user.labelled('Name')).toHaveDisplayValue('Ridge');

  await user.tap('Close');
  await user.tap('Delete track');
  await user.tap('Delete');
  expect(user.text('The track was not deleted')).toBeOnTheScreen();
  expect(user.read('Duration')).toBe('0:40');
});

test('deleting asks first, and takes the points and the journal with it', async () => {
  const { phone, user } = await openNewTrack();
  await user.goBack();
  await user.open('Tracks');
  await user.tap(/^Delete /);
  await user.tap('Cancel');
  await user.tap(/0:40/);
  await user.tap('Delete track');
  await user.tap('Delete');

  expect(user.text('No tracks yet. Tap Start when GPS is ready.')).toBeVisible();
  for (const table of ['tracks', 'points', 'segments', 'journal']) {
    expect(phone.database.query(`SELECT * FROM ${table}`)).toEqual([]);
  }
});

test('a place lookup that hangs delays nothing, and is tried again at the next open', async () => {
  const lookup = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('Täsch');
  const { phone, user } = await openNewTrack({
    replace: { [require.resolve('../places/placeNamer.js')]: () => ({ placeNamer: { lookup } }) },
  });
  expect(user.read('Duration')).toBe('0:40');
  await phone.wait(6);
  expect(user.text('Unknown place')).toBeVisible();

  await user.goBack();
  await user.open('Tracks');
  await user.tap(/0:40/);
  await phone.wait(1);
  expect(user.text('Täsch')).toBeVisible();
});

test('units chosen in Settings apply to tiles and tracks, and a tile changes Settings', async () => {
  const { user } = await openNewTrack();
  await user.goBack();
  await user.tap(/^Altitude/);
  await user.open('Settings');
  expect(user.screen().getByRole('radio', { name: 'ft' })).toBeChecked();
  await user.choose('mph');
  await user.goBack();
  expect(user.read('Speed')).toBe('3.4 mph, live');

  await user.open('Tracks');
  await user.tap(/0:40/);
  expect([user.read('Distance'), user.read('Max altitude')]).toEqual(['0.04 mi', '5315 ft']);
});

test('a tap on a track opens its screen at once, however slow the read', async () => {
  const { phone, user } = await openNewTrack();
  await user.goBack();
  await user.record(walkFrom(VALLEY), 20);
  await user.goBack();
  const resume = phone.database.stallAt(/FROM overviews/);
  await user.tap(/0\.06 km/);
  expect(user.labelled('Opening the track')).toBeVisible();
  await phone.act(resume);
  await phone.wait(1);
  expect(user.read('Duration')).toBe('0:40');
});
