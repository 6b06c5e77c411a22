import { extent, least, pairs } from 'd3-array';
import * as fc from 'fast-check';
import { openNodeConnection } from '../scripts/lib/nodeConnection.js';
import { seaLevelPressureHpa } from '../sensing/atmosphere.js';
import { weatherDay } from '../simulation/weatherDay.js';
import { createWeatherRig } from '../simulation/weatherRig.js';
import { createDatabase } from '../storage/database.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time.js';
import { createWeatherLog } from './weatherLog.js';

let connection;
let rig;

async function startAfresh() {
  connection = openNodeConnection();
  rig = await createWeatherRig(connection);
}
beforeEach(startAfresh);

const day = (legs, options) =>
  weatherDay(
    legs.map((leg) => ({ everyS: 60, ...leg })),
    options,
  );
const falling = (hours, per3hHpa, leg) => ({
  minutes: hours * 60,
  weatherHpa: (-per3hHpa * hours) / 3,
  ...leg,
});
const expectNear = (value, wanted, tolerance) =>
  expect(Math.abs(value - wanted)).toBeLessThanOrEqual(tolerance);
const seaLevelCurve = async () =>
  (await rig.log.chart(DAY_MS, 'seaLevel')).flat().map((point) => point.pressureHpa);
const spread = (values) => extent(values).reduce((low, high) => high - low);
const withoutFix = ({ timeMs, pressureHpa }) => ({ timeMs, lat: null, lon: null, pressureHpa });
const withoutPressure = (sample) => ({ ...sample, pressureHpa: null });
const COLD_CLIMB_AND_WEEKS = [
  { minutes: 20 },
  { minutes: 30, climbM: 1200, speedMs: 10 },
  ...Array(21)
    .fill([{ minutes: 1438, closed: true }, { minutes: 2 }])
    .flat(),
];

describe('figures', () => {
  test('nothing is known before the first reading', async () => {
    await rig.play(day([{ minutes: 2 }]).map(withoutPressure));
    expect(rig.shown()).toMatchObject({
      lastReadingMs: null,
      pressureHpa: null,
      tendency: null,
      historyNeededS: 3600,
      lastLoggedMs: null,
    });
    expect([await rig.log.chart(DAY_MS, 'seaLevel'), await rig.log.history()]).toEqual([[], []]);
  });

  test.each(['none', 'coarse'])('with %s for a fix there is no sea-level figure', async (fix) => {
    await rig.play(day([{ minutes: 10, fix }]));
    expect(rig.shown()).toMatchObject({ seaLevelHpa: null, altitudeM: null, heightSource: null });
    expectNear(rig.shown().pressureHpa, 967.8, 0.2);
  });

  test('GPS keeps altitude and sea-level pressure right on a climb in warm air', async () => {
    await rig.play(
      day([{ minutes: 20 }, { minutes: 120, climbM: 900, speedMs: 1, everyS: 10 }], {
        warmerK: 12,
      }),
    );
    expect(rig.shown().heightSource).toBe('gps');
    expectNear(rig.shown().altitudeM, 1300, 5);
  });

  test('the sea-level figure settles on the local air in the weeks after a climb', async () => {
    const states = await rig.play(day(COLD_CLIMB_AND_WEEKS, { warmerK: -15 }));
    const { seaLevelHpa, pressureHpa } = rig.shown();
    expectNear(states[49].seaLevelHpa, 1014, 1.5);
    expectNear(seaLevelHpa, seaLevelPressureHpa(pressureHpa, 1600), 1.5);
  });

  test('a first GPS height that was far off gives way', async () => {
    const off = ({ altM }) => ({ altM: altM + 120 });
    await rig.play(day([{ minutes: 5, fault: off }, { minutes: 20 }]));
    expectNear(rig.shown().altitudeM, 400, 8);
  });

  test('one look with a GPS height far off is not believed, however long the gap', async () => {
    const off = ({ altM }) => ({ altM: altM + 150 });
    await rig.play(
      day([{ minutes: 70 }, { minutes: 90, closed: true }, { minutes: 1, fault: off }]),
    );
    expectNear(rig.shown().altitudeM, 400, 20);
  });

  test('a fix just before a look’s first pressure belongs to that look', async () => {
    const samples = day([
      { minutes: 5, fix: 'none' },
      { minutes: 30, closed: true },
      { minutes: 1 },
    ]);
    const last = samples.pop();
    await rig.play([
      ...samples,
      withoutPressure(last),
      withoutFix({ ...last, timeMs: last.timeMs + 500 }),
    ]);
    expect(rig.shown().heightSource).toBe('gps');
  });

  test('a fix between two pressures on a drive is compared with the pressure of its moment', async () => {
    const samples = day([{ minutes: 20, climbM: 1200, speedMs: 15, everyS: 20 }]);
    await rig.play(
      samples.flatMap((one, i) => [[withoutPressure(one)], [], [withoutFix(one)]][i % 3]),
    );
    expectNear(rig.shown().altitudeM, 1600, 10);
  });

  test('the climb rate is 0 at rest, also in a gust, and follows a lift and a walk', async () => {
    const gust = ({ pressureHpa }, { legS }) => ({
      pressureHpa: pressureHpa + (legS > 100 && legS <= 105 ? 0.8 : 0),
    });
    const legs = [
      { minutes: 4, fault: gust },
      { minutes: 0.5, climbM: 45 },
      { minutes: 0.5 },
      { minutes: 4, climbM: 20 },
    ];
    const states = await rig.play(day(legs.map((leg) => ({ ...leg, everyS: 1 }))));
    const ratesMps = states.map((state) => state.climbRateMps);
    expect(new Set([...ratesMps.slice(30, 240), ...ratesMps.slice(290, 300)])).toEqual(
      new Set([0]),
    );
    expectNear(ratesMps[269], 1.5, 0.1);
    expectNear(ratesMps.at(-1) * 3600, 300, 30);
  });

  test('figures, tendency and alert go when the readings stop, and the gap is named', async () => {
    const samples = day([falling(4, 6), { minutes: 120, closed: true }, { minutes: 1 }]);
    await rig.play(samples.slice(0, -1));
    const fromMs = rig.nowMs;
    rig.nowMs += 11 * MINUTE_MS;
    rig.log.refresh();
    expect(rig.shown()).toMatchObject({ lastReadingMs: fromMs, pressureHpa: null, tendency: null });
    expect(rig.shown().alert).not.toBeNull();
    rig.nowMs += HOUR_MS;
    rig.log.refresh();
    expect(rig.shown().alert).toBeNull();
    await rig.play(samples.slice(-1));
    expect(rig.shown().lastGap).toEqual({ fromMs, toMs: rig.nowMs });
  });
});

describe('tendency', () => {
  test('is provisional after an hour, with its true span, and whole after three', async () => {
    const states = await rig.play(day([falling(3.1, 3)]));
    expect(states[30]).toMatchObject({ tendency: null, historyNeededS: 1800 });
    const { kind, fromMs, toMs, changeHpa } = states[90].tendency;
    expect([kind, toMs - fromMs]).toEqual(['provisional', 90 * MINUTE_MS]);
    expectNear(changeHpa, -1.5, 0.15);
    expect(states[180]).toMatchObject({ tendency: { kind: 'threeHours' }, historyNeededS: null });
  });

  test.each([
    ['at rest', {}, 0.1],
    ['with no GPS', { fix: 'none' }, 0.1],
    ['under way', { speedMs: 3, everyS: 10 }, 0.6],
  ])('is the change at sea level, from 3,000 m up and %s', async (_, leg, toleranceHpa) => {
    await rig.play(day([falling(5, 3, leg)], { home: { lat: 60, lon: 8, altM: 3000 } }));
    expectNear(rig.shown().tendency.changeHpa, -3, toleranceHpa);
  });

  test('comes from glances, each with its fix seconds after its first pressure', async () => {
    const glance = [
      { minutes: 40, weatherHpa: -0.6, closed: true },
      { minutes: 0.1, everyS: 1, fix: 'none' },
      { minutes: 0.25, everyS: 1 },
    ];
    const moved = { minutes: 1, closed: true, climbM: 15, speedMs: 10 };
    for (const sample of day([
      ...glance,
      ...glance,
      ...glance,
      ...glance,
      moved,
      ...glance,
      ...glance,
    ])) {
      if (sample.timeMs - rig.nowMs > MINUTE_MS) await rig.restart();
      await rig.play([sample]);
    }
    expectNear(rig.shown().tendency.changeHpa, -2.7, 0.7);
  });

  test('is the change since the last look after a long gap, but not after days', async () => {
    const look = (hours) => [falling(hours, 1.5, { closed: true }), { minutes: 0.3, everyS: 2 }];
    const samples = day([{ minutes: 5 }, ...look(8), ...look(30)]);
    await rig.play(samples.slice(0, -9));
    const { kind, fromMs, changeHpa } = rig.shown().tendency;
    expect([kind, fromMs]).toEqual(['sinceLastLook', samples[4].timeMs]);
    expectNear(changeHpa, -4, 0.3);
    await rig.play(samples.slice(-9));
    expect(rig.shown().tendency).toBeNull();
  });

  test('comes with the changes over 12 and 24 hours, and the depth of the low', async () => {
    const legs = [{ minutes: 840, weatherHpa: -20 }, { minutes: 540 }, falling(3, -2)];
    const states = await rig.play(day(legs.map((leg) => ({ ...leg, everyS: 300 }))));
    expect(states[100]).toMatchObject({ change12h: null, change24h: null });
    const { change12h, change24h, belowHighHpa } = rig.shown();
    expectNear(change12h.changeHpa, 2, 0.8);
    expectNear(change24h.changeHpa, -15.1, 0.8);
    expectNear(change24h.toMs - change24h.fromMs, DAY_MS, HOUR_MS / 2);
    expect(change24h.highHpa - change24h.lowHpa).toBeLessThan(1);
    expectNear(belowHighHpa, 18, 0.3);
  });

  test('starts again under other weather, hundreds of kilometres away', async () => {
    const journey = { minutes: 120, closed: true, speedMs: 200, weatherHpa: -15 };
    await rig.play(day([{ minutes: 90 }, journey, { minutes: 10 }]));
    expect([rig.shown().tendency, rig.alerts]).toEqual([null, []]);
    expectNear(rig.shown().altitudeM, 400, 10);
  });

  test('is the same when fixes come in late batches', async () => {
    const samples = day([{ minutes: 120 }, { minutes: 90, climbM: 600, speedMs: 1, everyS: 10 }]);
    let waiting = [];
    for (const sample of samples) {
      await rig.play([withoutFix(sample)]);
      waiting.push(withoutPressure(sample));
      if (sample.timeMs % (2 * MINUTE_MS)) continue;
      await rig.log.add(waiting.reverse());
      waiting = [];
    }
    expectNear(rig.shown().tendency.changeHpa, 0, 0.4);
    expectNear(rig.shown().altitudeM, 1000, 6);
  });

  test('keeps its identity between readings, so that screens are not drawn for nothing', async () => {
    const states = await rig.play(day([{ minutes: 70 }, { minutes: 0.3, everyS: 1 }]));
    expect(states.at(-1).tendency).toBe(states.at(-10).tendency);
  });
});

describe('storm alert', () => {
  test.each([
    ['normal', 3.5, 0],
    ['normal', 4.5, 1],
    ['high', 2.5, 0],
    ['high', 3.5, 1],
    ['low', 4.7, 0],
    ['low', 6, 1],
  ])(
    'at %s sensitivity, 12 hours of %d hPa in 3 give %d',
    async (stormSensitivity, per3hHpa, count) => {
      rig.settings.stormSensitivity = stormSensitivity;
      await rig.play(day([falling(12, per3hHpa)], { tideScale: 1 }));
      expect(rig.alerts).toHaveLength(count);
    },
  );

  test('one unbroken fall on the move gives one alert, and a later storm another', async () => {
    await rig.play(day([falling(18, 5, { speedMs: 2 }), { minutes: 360 }, falling(3, 6)]));
    expect(rig.alerts).toHaveLength(2);
  });

  test('a storm that was last seen days ago does not silence the next', async () => {
    await rig.play(day([falling(2, 9), falling(48, -0.3, { closed: true }), falling(2, 9)]));
    expect(rig.alerts).toHaveLength(2);
  });

  test('outlasts a fall that is undone at once', async () => {
    await rig.play(day([{ minutes: 180 }, falling(0.5, 36), falling(0.5, -36), { minutes: 10 }]));
    expect(rig.shown().alert).not.toBeNull();
  });

  test('a sudden fall does not wait for three hours of history', async () => {
    await rig.play(day([falling(1.5, 10)]));
    expect(rig.shown().alert.timeMs).toBe(rig.alerts[0].timeMs);
    expectNear(rig.alerts[0].changeHpa, -4, 0.2);
  });

  test('a tropical tide of 4.5 hPa is shown with its usual share, but is no storm', async () => {
    const states = await rig.play(
      day([{ minutes: 1440 }], { home: { lat: -3, lon: -60, altM: 60 }, tideScale: 1.9 }),
    );
    const { changeHpa, tideHpa } = least(states, (state) => state.tendency?.changeHpa).tendency;
    expect([changeHpa < -4.5, tideHpa < -2]).toEqual([true, true]);
    expect(rig.alerts).toEqual([]);
  });

  test('switching it off hides it at once and raises no more', async () => {
    const samples = day([falling(4, 6), { minutes: 480 }, falling(3, 6)]);
    await rig.play(samples.slice(0, 240));
    rig.settings.stormAlert = false;
    rig.log.refresh();
    expect(rig.shown().alert).toBeNull();
    await rig.play(samples.slice(240));
    expect(rig.alerts).toHaveLength(1);
  });

  test('follows the fall, and leaves its deepest figure for a week', async () => {
    const samples = day([falling(3, 7), { minutes: 330 }]);
    await rig.play(samples.slice(0, 180));
    const { alert, tendency, lastAlert } = rig.shown();
    expect(alert).toMatchObject({ timeMs: rig.alerts[0].timeMs, changeHpa: tendency.changeHpa });
    expect(lastAlert.isActive).toBe(true);
    await rig.play(samples.slice(180));
    expect(rig.shown()).toMatchObject({
      alert: null,
      lastAlert: { timeMs: alert.timeMs, changeHpa: expect.closeTo(-7, 0), isActive: false },
    });
    rig.nowMs += 7 * DAY_MS;
    rig.log.refresh();
    expect(rig.shown().lastAlert).toBeNull();
  });

  test('once dismissed it stays so, after a restart and after switching off and on', async () => {
    const samples = day([falling(8, 6)]);
    await rig.play(samples.slice(0, 240));
    await rig.log.dismissAlert();
    await rig.restart();
    rig.settings.stormAlert = false;
    await rig.play(samples.slice(240, 250));
    rig.settings.stormAlert = true;
    await rig.play(samples.slice(250));
    expect([rig.shown().alert, rig.alerts.length]).toEqual([null, 1]);
  });

  test('a failing notification stops nothing', async () => {
    const onAlert = jest.fn().mockRejectedValue(new Error('refused'));
    const samples = day([falling(4, 6)]);
    const now = () => samples.at(-1).timeMs;
    const log = createWeatherLog({
      database: createDatabase(connection),
      now,
      alertSettings: () => rig.settings,
      onAlert,
    });
    await log.add(samples);
    expect(onAlert.mock.calls).toEqual([[log.state.getState().alert]]);
  });
});

describe('calibration', () => {
  const OFFSET = { sensorOffsetHpa: 1.5, seaLevelHpa: 1013.25 };

  test('a known height holds against GPS while the weather changes', async () => {
    const samples = day([falling(5, 3)]);
    await rig.play(samples.slice(0, 2));
    await rig.log.calibrate({ knownAltM: 420, knownSeaLevelHpa: null });
    expect(rig.shown().altitudeM).toBeCloseTo(420, 3);
    await rig.restart();
    await rig.play(samples.slice(2));
    expect(rig.shown().heightSource).toBe('knownHeight');
    expectNear(rig.shown().altitudeM, 420, 1);
  });

  test.each([
    [{ knownSeaLevelHpa: 1021 }, true],
    [{ knownAltM: 450 }, true],
    [{ knownSeaLevelHpa: 1016 }, false],
    [{ knownAltM: 405 }, false],
  ])('%j is checked against GPS; disputed: %s', async (known, isHeightDisputed) => {
    await rig.play(day([{ minutes: 20 }]));
    await rig.log.calibrate(known);
    const { altitudeM, heightErrorM } = rig.shown();
    expect(rig.shown()).toMatchObject({ isHeightDisputed });
    if (isHeightDisputed) expectNear(heightErrorM, altitudeM - 400, 4);
    else expect(heightErrorM).toBeLessThan(13);
  });

  test('with no GPS it stays through a long climb, and its error grows', async () => {
    const samples = day([{ minutes: 2 }, { minutes: 120, climbM: 900 }]).map(withoutFix);
    await rig.play(samples.slice(0, 2));
    await rig.log.calibrate({ knownAltM: 400 });
    await rig.play(samples.slice(2));
    expect(rig.shown()).toMatchObject({ heightSource: 'knownHeight', lastGpsHeightMs: null });
    expectNear(rig.shown().altitudeM, 1300, 10);
    expectNear(rig.shown().heightErrorM, 60, 15);
  });

  test.each([
    [false, { weatherHpa: -5 }, 400, 2],
    [true, { climbM: 60 }, 460, 20],
  ])('after a night indoors it asks if the phone moved: %s', async (isYes, night, altM, errorM) => {
    const legs = [{ minutes: 5 }, { minutes: 540, closed: true, ...night }, { minutes: 10 }];
    const samples = day(legs).map(withoutFix);
    await rig.play(samples.slice(0, 5));
    await rig.log.calibrate({ knownAltM: 400 });
    await rig.play(samples.slice(5));
    expect(rig.shown().question).toEqual({ kind: 'moved', fromMs: samples[4].timeMs });
    expect(rig.shown().heightErrorM).toBeGreaterThan(10);
    if (!isYes) expectNear(rig.shown().altitudeM, altM, errorM);
    await rig.log.answerQuestion(isYes);
    expect([rig.shown().question, rig.questions]).toEqual([null, []]);
    expectNear(rig.shown().altitudeM, altM, errorM);
    expect(rig.shown().heightErrorM < 4).toBe(!isYes);
  });

  test('a wrong one that is reset leaves no trace', async () => {
    const samples = day([
      { minutes: 30 },
      { minutes: 10, climbM: 300, speedMs: 5 },
      { minutes: 30 },
    ]);
    const outcome = async () => [rig.shown().seaLevelHpa, await rig.log.history()];
    await rig.play(samples);
    const plain = await outcome();

    await startAfresh();
    await rig.play(samples.slice(0, 45));
    await rig.log.calibrate({ knownAltM: 900, knownSeaLevelHpa: 1040 });
    await rig.play(samples.slice(45, 60));
    expectNear((await rig.log.history()).at(-1).altM, 900, 2);
    await rig.log.resetCalibration();
    await rig.play(samples.slice(60));
    expect(await outcome()).toEqual(plain);
  });

  test('GPS takes over again after hours on the move', async () => {
    const samples = day([{ minutes: 5 }, { minutes: 240, speedMs: 1.3 }]);
    await rig.play(samples.slice(0, 5));
    await rig.log.calibrate({ knownAltM: 450 });
    await rig.play(samples.slice(5));
    expect(rig.shown().heightSource).toBe('gps');
  });

  test('made after a cold climb, its sea-level figure holds for weeks', async () => {
    const samples = day(COLD_CLIMB_AND_WEEKS, { warmerK: -15 });
    await rig.play(samples.slice(0, 50));
    await rig.log.calibrate({ knownAltM: 1600 });
    const { seaLevelHpa } = rig.shown();
    await rig.play(samples.slice(50));
    expectNear(rig.shown().seaLevelHpa, seaLevelHpa, 1.5);
  });

  test('a known sea-level pressure gives a height without GPS', async () => {
    await rig.play(day([{ minutes: 2, fix: 'none' }], { seaLevelHpa: 1013.25 }));
    await rig.log.calibrate({ knownAltM: null, knownSeaLevelHpa: 1013.25 });
    expect(rig.shown()).toMatchObject({
      heightSource: 'knownPressure',
      seaLevelHpa: expect.closeTo(1013.25, 3),
    });
    expectNear(rig.shown().altitudeM, 400, 1);
  });

  test("both give the sensor's offset, which lasts until the reset", async () => {
    await rig.play(day([{ minutes: 2 }], OFFSET));
    const sensorHpa = rig.shown().pressureHpa;
    await rig.log.calibrate({ knownAltM: 400, knownSeaLevelHpa: 1013.25 });
    expect(rig.shown().seaLevelHpa).toBeCloseTo(1013.25, 3);
    await rig.log.calibrate({ knownAltM: 401, knownSeaLevelHpa: null });
    expectNear(rig.shown().calibration.offsetHpa, -1.5, 0.1);
    expectNear(rig.shown().pressureHpa, sensorHpa - 1.5, 0.1);
    await rig.log.resetCalibration();
    expect(rig.shown()).toMatchObject({
      calibration: null,
      pressureHpa: sensorHpa,
      heightSource: 'gps',
    });
  });

  test.each([
    [{ knownAltM: null, knownSeaLevelHpa: null }, 'Enter your height'],
    [{ knownAltM: 4000, knownSeaLevelHpa: null }, "height doesn't fit"],
    [{ knownAltM: null, knownSeaLevelHpa: 865 }, "pressure doesn't fit"],
    [{ knownAltM: 400, knownSeaLevelHpa: 1030 }, 'disagree'],
  ])('%j is refused', async (known, message) => {
    await rig.play(day([{ minutes: 2 }]));
    await expect(rig.log.calibrate(known)).rejects.toThrow(message);
    expect(rig.shown().calibration).toBeNull();
  });

  test('it needs a current reading', async () => {
    await expect(rig.log.calibrate({ knownAltM: 400 })).rejects.toThrow('no pressure reading');
    await rig.play(day([{ minutes: 2 }]));
    rig.nowMs += 5 * MINUTE_MS;
    await expect(rig.log.calibrate({ knownAltM: 400 })).rejects.toThrow('no pressure reading');
  });

  test('it never shows as weather', async () => {
    const samples = day([falling(4, 1), falling(2, 1, { climbM: 300, speedMs: 1 })], OFFSET);
    const plain = await rig.play(samples);
    const plainCurve = await seaLevelCurve();

    await startAfresh();
    const states = await rig.play(samples.slice(0, 190));
    await rig.log.calibrate({ knownAltM: 300, knownSeaLevelHpa: 1001 });
    states.push(...(await rig.play(samples.slice(190, 220))));
    await rig.log.resetCalibration();
    await rig.log.calibrate({ knownAltM: 600 });
    states.push(...(await rig.play(samples.slice(220))));
    expect(states.map((state) => state.tendency)).toEqual(plain.map((state) => state.tendency));
    expect(spread((await seaLevelCurve()).map((hpa, i) => hpa - plainCurve[i]))).toBeLessThan(0.01);
  });
});

describe('history', () => {
  test('has a row a minute, with the sea-level pressure of each', async () => {
    await rig.play(day([falling(0.2, 3, { everyS: 1 }), falling(4, 3)]));
    const rows = await rig.log.history();
    expect(rows).toHaveLength(252);
    expect(pairs(rows).every(([a, b]) => b.timeMs - a.timeMs >= MINUTE_MS)).toBe(true);
    expect(rows.at(-1).timeMs).toBe(rig.shown().lastLoggedMs);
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
    expect((await seaLevelCurve()).at(-1)).toBeCloseTo(rig.shown().seaLevelHpa, 6);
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
    expect(count).toBe(7 * 144 + 2);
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
    ['of another version', (json) => json.replace('"version":3', '"version":4')],
    ['missing a part', (json) => json.replace('"covariance"', '"lost"')],
    ['holding what is no number', (json) => json.replace(/"means":"[^"]+/, '"means":"AADAfw==')],
  ])('stored state that is %s starts afresh and keeps the history', async (_, damage) => {
    const samples = day([falling(6, 1)]);
    await rig.play(samples.slice(0, 300));
    const { json } = await connection.getFirstAsync('SELECT json FROM weather_state');
    await connection.runAsync('UPDATE weather_state SET json = ?', [damage(json)]);
    await rig.restart();
    await rig.play(samples.slice(300));
    expect(rig.shown()).toMatchObject({ tendency: null, heightSource: 'gps', writeFailed: false });
    expect(await rig.log.history()).toHaveLength(360);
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

  test.each([
    ['set back two hours', (i) => (i >= 200 ? -2 * HOUR_MS : 0)],
    ['a year ahead for one reading', (i) => (i === 200 ? 365 * DAY_MS : 0)],
  ])('a clock %s keeps the tendency and the history', async (_, errorMs) => {
    const samples = day([falling(4, 2)]);
    await rig.play(samples.map((sample, i) => ({ ...sample, timeMs: sample.timeMs + errorMs(i) })));
    expectNear(rig.shown().tendency.changeHpa, -2, 0.15);
    expect((await rig.log.history()).length).toBeGreaterThanOrEqual(237);
  });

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
    const isSound = (value) =>
      typeof value === 'object'
        ? Object.values(value ?? {}).every(isSound)
        : typeof value !== 'number' || Number.isFinite(value);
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
});
