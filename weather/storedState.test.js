import { copyFileSync } from 'node:fs';
import { openNodeConnection } from '../scripts/lib/nodeConnection.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import { createWeatherRig } from '../simulation/weatherRig.js';
import expected from '../storage/format1/expected.json' with { type: 'json' };
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time.js';
// What version 2 stored and showed after a simulated drive, a calibration and a storm.
import version2 from './storedStateVersion2.fixture.json' with { type: 'json' };

const inScratch = scratchFolder();

/** The log on format 1's database, after `edit` has had its way with the stored state. */
async function openFormat1(edit = () => {}) {
  copyFileSync('storage/format1/tracks.db', inScratch('tracks.db'));
  const connection = openNodeConnection(inScratch('tracks.db'));
  const stored = JSON.parse(
    (await connection.getFirstAsync('SELECT json FROM weather_state')).json,
  );
  edit(stored.barometer);
  await connection.runAsync('UPDATE weather_state SET json = ?', [JSON.stringify(stored)]);
  const rig = await createWeatherRig(connection);
  rig.nowMs = expected.weather.lastRow.timeMs;
  rig.log.refresh();
  return rig;
}

const { timeMs: lastMs, pressureHpa } = expected.weather.lastRow;

test('the calibrated altitude, the trend and the whole chart go on, also after the next save', async () => {
  const rig = await openFormat1();
  await rig.play([{ timeMs: lastMs + MINUTE_MS, pressureHpa }]);
  await rig.restart();
  expect(rig.shown()).toMatchObject({
    heightSource: 'knownHeight',
    altitudeM: expect.closeTo(1800, 0),
    // As the state stored for format 1 has it.
    seaLevelHpa: expect.closeTo(991, 0),
    tendency: { kind: 'threeHours' },
  });
  const [run, ...others] = await rig.log.chart(DAY_MS, 'seaLevel');
  expect([run[0].timeMs, others]).toEqual([lastMs - 4 * HOUR_MS, []]);
});

test('an older calibration and the height by GPS are both kept', async () => {
  const rig = await openFormat1(({ open }) => (open.known = null));
  expect(rig.shown()).toMatchObject({ heightSource: 'knownHeight' });
  expect(Math.abs(rig.shown().altitudeM - 1985)).toBeLessThan(10);
  await rig.log.resetCalibration();
  expect(rig.shown()).toMatchObject({ heightSource: 'gps', lastGpsHeightMs: lastMs });
  expect(Math.abs(rig.shown().altitudeM - 1993)).toBeLessThan(10);
});

test.each([false, true])('an alert is kept, and so is its dismissal: %s', async (dismissed) => {
  const alert = { timeMs: lastMs, changeHpa: -4.2 };
  const episode = { alert, startMs: lastMs, fallingMs: lastMs, dismissed };
  const rig = await openFormat1((barometer) => Object.assign(barometer, { episode }));
  expect(rig.shown()).toMatchObject({ alert: dismissed ? null : alert, lastAlert: alert });
});

test('a state of version 2 shows what it showed then, also after the next save', async () => {
  const { shown, state } = version2;
  const connection = openNodeConnection();
  const rig = await createWeatherRig(connection);
  await connection.runAsync('INSERT INTO weather_state VALUES (1, ?)', [JSON.stringify(state)]);
  rig.nowMs = shown.lastReadingMs;
  await rig.restart();
  const near = (value) => expect.closeTo(value, 0);
  const figures = {
    calibration: shown.calibration,
    heightSource: shown.heightSource,
    altitudeM: near(shown.altitudeM),
    seaLevelHpa: near(shown.seaLevelHpa),
    tendency: { changeHpa: near(shown.tendency.changeHpa) },
    change12h: { changeHpa: near(shown.change12h.changeHpa) },
    alert: { timeMs: shown.alert.timeMs },
  };
  expect(rig.shown()).toMatchObject(figures);

  const [last] = state.barometer.readings.pressures.slice(-1);
  await rig.play([{ ...last, timeMs: last.timeMs + MINUTE_MS }]);
  await rig.restart();
  expect([rig.shown(), rig.alerts]).toMatchObject([figures, []]);
});
