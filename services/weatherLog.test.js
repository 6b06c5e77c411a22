import { extent, pairs } from 'd3-array';
import * as fc from 'fast-check';
import { openNodeConnection, storageOn } from '../scripts/lib/nodeConnection.js';
import { day, falling } from '../simulation/weatherLegs.js';
import { createWeatherRig } from '../simulation/weatherRig.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time.js';
import { createWeatherLog } from './weatherLog.js';

let connection;
let rig;

async function startAfresh() {
  connection = openNodeConnection();
  rig = await createWeatherRig(connection);
}
beforeEach(startAfresh);

const expectNear = (value, wanted, tolerance) =>
  expect(Math.abs(value - wanted)).toBeLessThanOrEqual(tolerance);
const seaLevelCurve = async () =>
  (await rig.log.chart(DAY_MS, 'seaLevel')).flat().map((point) => point.pressureHpa);
const spread = (values) => extent(values).reduce((low, high) => high - low);
const withoutFix = ({ timeMs, pressureHpa }) => ({ timeMs, lat: null, lon: null, pressureHpa });
const withoutPressure = (sample) => ({ ...sample, pressureHpa: null });

const isSound = (value) =>
  typeof value === 'object'
    ? Object.values(value ?? {}).every(isSound)
    : typeof value !== 'number' || Number.isFinite(value);

describe('history', () => {
  test('has a row a minute, with the sea-level pressure of each', async () => {
    await rig.play(day([falling(0.2, 3, { everyS: 1 }), falling(4, 3)]));
    const rows = await rig.log.history();
    expect(rows).toHaveLength(252);
    expect(pairs(rows).every(([a, b]) => b.timeMs - a.timeMs >= MINUTE_MS)).toBe(true);
    rows.forEach((row, i) => expectNear(row.seaLevelHpa, 1015 - i / 60, 0.3));
  });

  test('the sea-level curve shows neither hills nor GPS settling, and the measured one does', async () => {
    const settling = ({ altM }, { legS }) => ({ altM: altM + 60 * Math.exp(-legS / 60) });
    const legs = [
      { minutes: 60, fault: settling },
      { minutes: 30, climbM: 800, speedMs: 10 },
      { minutes: 30, closed: true },
      { minutes: 240 },
    ];
    await rig.play(day(legs, { warmerK: -12 }));
    const measured = await rig.log.chart(DAY_MS, 'measured');
    expect(spread(await seaLevelCurve())).toBeLessThan(0.4);
    expect((await seaLevelCurve()).at(-1)).toBeCloseTo(rig.shown().seaLevelHpa, 1);
    expect(spread(measured.flat().map((point) => point.pressureHpa))).toBeGreaterThan(80);
    expect([measured.length, (await rig.log.chart(DAY_MS, 'seaLevel')).length]).toEqual([2, 2]);
  });

  test.each([false, true])(
    'a lift ride on a cold day leaves the past alone; calibrated: %s',
    async (isCalibrated) => {
      const legs = [
        { minutes: 60 },
        { minutes: 10, climbM: 1200, speedMs: 5, everyS: 10 },
        { minutes: 300 },
      ];
      const samples = day(legs, { warmerK: -15 });
      const earliest = async () => [
        (await seaLevelCurve())[0],
        (await rig.log.history())[0].seaLevelHpa,
        rig.shown().seaLevelHpa,
      ];
      await rig.play(samples.slice(0, 60));
      if (isCalibrated) await rig.log.calibrate({ knownAltM: 400 });
      const before = await earliest();
      await rig.play(samples.slice(60));
      (await earliest()).forEach((hpa, i) => expectNear(hpa, before[i], 1));
      expectNear(rig.shown().altitudeM, 1600, 10);
      await rig.log.calibrate({ knownSeaLevelHpa: 1005 });
      expect(rig.shown().seaLevelHpa).toBeCloseTo(1005, 2);
    },
  );

  test('keeps 7 days, and an update with them writes under 20 kB', async () => {
    const [first] = day([{ minutes: 1 }]);
    const steps = (from, to) =>
      Array.from({ length: to - from }, (_, i) => ({
        ...first,
        timeMs: first.timeMs + (from + i) * 10 * MINUTE_MS,
      }));
    async function costAfter(samples) {
      rig.nowMs = samples.at(-2).timeMs;
      await rig.log.add(samples.slice(0, -1));
      const spies = ['runAsync', 'getAllAsync', 'getFirstAsync'].map((name) =>
        jest.spyOn(connection, name),
      );
      await rig.play(samples.slice(-1));
      const bytes = JSON.stringify(spies.map((spy) => spy.mock.calls)).length;
      jest.restoreAllMocks();
      return bytes;
    }
    expect(await costAfter(steps(0, 7.1 * 144))).toBeLessThan(20_000);
    const { count } = await connection.getFirstAsync(
      'SELECT count(*) AS count FROM weather_history',
    );
    expect(count).toBe(7 * 144 + 1);
  });
});

describe('survival', () => {
  test('a watch that starts afresh for every batch ends as one that never stopped', async () => {
    const samples = day([falling(1, 5), falling(5, 5, { fix: 'coarse' })]);
    const batches = samples.map((sample) => [withoutFix(sample), withoutPressure(sample)]);
    await rig.play(batches.flat());
    const outcome = async () => {
      const { tendency, alert, altitudeM } = rig.shown();
      const history = await rig.log.history();
      return [tendency, alert, rig.alerts, altitudeM.toFixed(1), history.map((row) => row.timeMs)];
    };
    const unbroken = await outcome();

    await startAfresh();
    for (const batch of batches) {
      rig.nowMs = batch[0].timeMs;
      await rig.restart();
      await rig.play(batch);
    }
    await rig.restart();
    expect(await outcome()).toEqual(unbroken);
    expect(rig.alerts).toHaveLength(1);
  });

  test.each([
    ['cut short', (json) => json.slice(0, 500)],
    ['of another version', (json) => json.replace('"version":4', '"version":5')],
    ['missing a part', (json) => json.replace('"lowerHalf"', '"lost"')],
    [
      'holding what is no number',
      (json) => json.replace(/"lowerHalf":"[^"]+/, '"lowerHalf":"AAAAAAAA+H8='),
    ],
  ])('stored state that is %s is rebuilt from the history', async (_, damage) => {
    const samples = day([falling(6, 1)]);
    await rig.play(samples.slice(0, 300));
    const { json } = await connection.getFirstAsync('SELECT json FROM weather_state');
    await connection.runAsync('UPDATE weather_state SET json = ?', [damage(json)]);
    await rig.restart();
    await rig.play(samples.slice(300));
    expect(rig.shown()).toMatchObject({
      tendency: { changeHpa: -1 },
      heightSource: 'gps',
      writeFailed: false,
    });
    // Only the minute that was open is lost with the state.
    expect(await rig.log.history()).toHaveLength(359);
  });

  test('a failing notification stops nothing', async () => {
    const onWarning = jest.fn().mockRejectedValue(new Error('refused'));
    const samples = day([falling(4, 6)]);
    const now = () => samples.at(-1).timeMs;
    const log = createWeatherLog({
      database: storageOn(connection),
      now,
      alertSettings: () => rig.settings,
      onWarning,
    });
    await log.add(samples);
    expect(onWarning.mock.calls).toEqual([['alert', log.state.getState().alert]]);
  });

  test('a failed write is shown, and made good later', async () => {
    const samples = day([{ minutes: 30 }]);
    await rig.play(samples.slice(0, 10));
    await connection.execAsync('PRAGMA query_only = ON');
    await rig.play(samples.slice(10, 20));
    expect(rig.shown()).toMatchObject({ writeFailed: true, lastReadingMs: rig.nowMs });
    await connection.execAsync('PRAGMA query_only = OFF');
    await rig.play(samples.slice(20));
    expect(rig.shown().writeFailed).toBe(false);
    expect(await rig.log.history()).toHaveLength(30);
  });

  const storedRows = () =>
    connection.getAllAsync('SELECT time_ms, pressure_hpa FROM weather_history');
  const offBy = (ms) => (sample) => ({ ...sample, timeMs: sample.timeMs + ms });

  test.each([-365, -1, 1, 365])(
    'one reading with the clock %d days off leaves the history as it was',
    async (days) => {
      const samples = day([falling(3.5, 5, { everyS: 300 }), { minutes: 3, everyS: 10 }]);
      await rig.play(samples.slice(0, 42));
      const before = (await storedRows()).slice(0, -1);
      await rig.play([offBy(days * DAY_MS)(samples[42])]);
      await rig.restart();
      await rig.play(samples.slice(43));
      const after = await storedRows();
      expect(after.slice(0, before.length)).toEqual(before);
      expectNear((await rig.log.history()).at(-1).timeMs, rig.nowMs, MINUTE_MS);
      expectNear(rig.shown().tendency.changeHpa, -5, 0.15);
      expect(rig.alerts).toHaveLength(1);
    },
  );

  test.each([-365 * 24, -2, -0.1, 2])(
    'a clock that stays %d hours off rewrites nothing, and logging goes on',
    async (hours) => {
      const samples = day([{ minutes: 100 }]);
      await rig.play(samples.slice(0, 30));
      await rig.log.calibrate({ knownAltM: 405 });
      const before = await storedRows();
      await rig.play(samples.slice(30).map(offBy(hours * HOUR_MS + 500)));
      const after = await storedRows();
      expect(after).toEqual(expect.arrayContaining(before));
      expect(after.length).toBeGreaterThanOrEqual(98);
      expect(rig.shown()).toMatchObject({
        altitudeM: expect.closeTo(405, -0.5),
        tendency: { changeHpa: expect.closeTo(0, 0) },
      });
      for (const kind of ['seaLevel', 'measured']) {
        const timesMs = (await rig.log.chart(DAY_MS, kind)).flat().map(({ timeMs }) => timeMs);
        expect(pairs([...timesMs, rig.nowMs]).filter(([a, b]) => a > b)).toEqual([]);
      }
    },
  );

  test('any samples at all leave every figure a number or null, and the state restorable', async () => {
    const number = (min, max) =>
      fc.oneof(
        { weight: 6, arbitrary: fc.double({ min, max }) },
        fc.constantFrom(null, undefined, 0, Infinity, -1),
      );
    const step = fc.record({
      stepMs: fc.constantFrom(
        0,
        500,
        1000,
        30_000,
        60_000,
        61_000,
        -3000,
        -HOUR_MS,
        20 * MINUTE_MS,
        9 * DAY_MS,
      ),
      lat: number(-90, 90),
      lon: number(-180, 180),
      altM: number(-600, 12000),
      speedMs: number(0, 90),
      accuracyM: number(0, 60),
      altAccuracyM: number(0, 60),
      pressureHpa: number(200, 1200),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 80 }), async (steps) => {
        await startAfresh();
        let timeMs = Date.UTC(2026, 0, 1);
        const states = await rig.play(
          steps.map((sample) => ({ ...sample, timeMs: (timeMs += sample.stepMs) })),
        );
        expect(isSound([states, await rig.log.history(), await seaLevelCurve()])).toBe(true);
        expect(rig.shown().writeFailed).toBe(false);
        await rig.restart();
        expect(rig.shown().lastReadingMs).not.toBeNull();
      }),
      { seed: 1, numRuns: 25, endOnFailure: true },
    );
  });

  test('any taps between any looks leave every figure a number or null', async () => {
    const taps = [
      () => rig.log.answerHeight(true),
      () => rig.log.answerHeight(false),
      () => rig.log.undoAnswer(),
      () => rig.log.calibrate({ knownAltM: 420 }),
      () => rig.log.resetCalibration(),
      () => rig.log.dismissWarning(),
      () => rig.restart(),
    ];
    const step = fc.record({
      minutes: fc.constantFrom(0.2, 1, 30, 120, 600),
      fix: fc.constantFrom('none', 'none', 'wifi', 'good'),
      weatherHpa: fc.constantFrom(0, -6, 4),
      tapped: fc.array(fc.nat(taps.length - 1), { maxLength: 3 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 12 }), async (steps) => {
        await startAfresh();
        const samples = day(steps.map((leg) => ({ ...leg, everyS: leg.minutes * 60 })));
        for (const [i, { tapped }] of steps.entries()) {
          await rig.play([samples[i]]);
          for (const tap of tapped) await taps[tap]();
          expect(isSound([rig.shown(), await rig.log.history()])).toBe(true);
          expect(rig.shown()).toMatchObject({ writeFailed: false });
        }
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});
