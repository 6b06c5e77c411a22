import { copyFileSync } from 'node:fs';
import { openNodeConnection } from '../scripts/lib/nodeConnection.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import { createWeatherRig } from '../simulation/weatherRig.js';
import expected from '../storage/format1/expected.json' with { type: 'json' };
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time.js';
// What format 2 stored and showed after a simulated drive, a calibration and a storm.
import format2 from './format2.fixture.json' with { type: 'json' };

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
    seaLevelHpa: expect.closeTo(990, 0),
    tendency: { kind: 'threeHours' },
  });
  const [run, ...others] = await rig.log.chart(DAY_MS, 'seaLevel');
  expect([run[0].timeMs, others]).toEqual([lastMs - 4 * HOUR_MS, []]);
});

test('the height by GPS is kept beside the calibration', async () => {
  const rig = await openFormat1();
  await rig.log.resetCalibration();
  expect(rig.shown()).toMatchObject({ heightSource: 'gps', lastGpsHeightMs: lastMs });
  expect(Math.abs(rig.shown().altitudeM - 1993)).toBeLessThan(10);
});

test.each([false, true])('an alert is kept, and so is its dismissal: %s', async (dismissed) => {
  const alert = { timeMs: lastMs, changeHpa: -4.2 };
  const episode = { alert, startMs: lastMs, fallingMs: lastMs, dismissed };
  const rig = await openFormat1((barometer) => Object.assign(barometer, { episode }));
  expect(rig.shown()).toMatchObject({ alert: dismissed ? null : alert, alerts: [alert] });
});

test('format 2 shows what it showed then, also after the next save', async () => {
  const { shown, state, rows } = format2;
  const connection = openNodeConnection();
  const rig = await createWeatherRig(connection);
  await connection.runAsync('INSERT INTO weather_state VALUES (1, ?)', [state]);
  for (const row of rows)
    await connection.runAsync('INSERT INTO weather_history VALUES (?, ?, ?, ?, ?, NULL)', row);
  rig.nowMs = shown.lastReadingMs;
  await rig.restart();
  const near = (value) => expect.closeTo(value, 0);
  const figures = {
    calibration: shown.calibration,
    heightSource: shown.heightSource,
    altitudeM: near(shown.altitudeM),
    seaLevelHpa: near(shown.seaLevelHpa),
    tendency: { changeHpa: near(shown.changeHpa) },
    alert: { timeMs: shown.alert.timeMs },
  };
  expect(rig.shown()).toMatchObject(figures);

  await rig.play([{ timeMs: rig.nowMs + MINUTE_MS, pressureHpa: rows.at(-1)[1] }]);
  await rig.restart();
  expect([rig.shown(), rig.alerts]).toMatchObject([figures, []]);
  const [[first]] = await rig.log.chart(DAY_MS, 'seaLevel');
  expect(first.pressureHpa).toEqual(near(shown.firstChartHpa));
});
