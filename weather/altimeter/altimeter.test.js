import { extent } from 'd3-array';
import { openNodeConnection } from '../../scripts/lib/nodeConnection.js';
import { SEA_LEVEL_HPA, standardPressureHpa } from '../../sensing/atmosphere.js';
import { day, falling, looks } from '../../simulation/weatherLegs.js';
import { createWeatherRig } from '../../simulation/weatherRig.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time.js';

let rig;

async function startAfresh() {
  rig = await createWeatherRig(openNodeConnection());
}
beforeEach(startAfresh);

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
      trendDueMs: null,
      historyFromMs: null,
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
    expectNear(seaLevelHpa, (pressureHpa * SEA_LEVEL_HPA) / standardPressureHpa(1600), 1.5);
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

  test.each([1, 2, 3, 4, 5, 6])(
    'the climb rate is never noise in the first seconds, seed %d',
    async (seed) => {
      const states = await rig.play(day(looks(8, 90, { everyS: 1 }), { seed }));
      expect(states.filter((state) => state.climbRateMps)).toEqual([]);
    },
  );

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
  ])(
    'after a night indoors the user can say that the phone moved: %s',
    async (isYes, night, altM, errorM) => {
      const legs = [{ minutes: 5 }, { minutes: 540, closed: true, ...night }, { minutes: 10 }];
      const samples = day(legs).map(withoutFix);
      await rig.play(samples.slice(0, 5));
      await rig.log.calibrate({ knownAltM: 400 });
      await rig.play(samples.slice(5));
      expect(rig.shown().tendency).toMatchObject({ kind: 'ifLevel', fromMs: samples[4].timeMs });
      expect(rig.shown().heightErrorM).toBeGreaterThan(10);
      if (!isYes) expectNear(rig.shown().altitudeM, altM, errorM);
      await rig.log.answerHeight(!isYes);
      expect(rig.shown().question).toBeNull();
      expectNear(rig.shown().altitudeM, altM, errorM);
      expect(rig.shown().heightErrorM < 4).toBe(!isYes);
    },
  );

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

  test('with no GPS, the chart keeps an earlier one’s hours, and a reset empties it', async () => {
    const samples = day([{ minutes: 40, fix: 'none' }]);
    for (const [from, to, knownAltM] of [
      [0, 1, 900],
      [1, 30, 400],
    ]) {
      await rig.play(samples.slice(from, to));
      await rig.log.calibrate({ knownAltM });
    }
    await rig.play(samples.slice(30));
    expect((await seaLevelCurve()).map(Math.round)).toEqual(Array(40).fill(1015));
    await rig.log.resetCalibration();
    expect(await seaLevelCurve()).toEqual([]);
  });

  test('GPS takes over again after hours on the move', async () => {
    const samples = day([{ minutes: 5 }, { minutes: 240, speedMs: 1.3 }]);
    await rig.play(samples.slice(0, 5));
    await rig.log.calibrate({ knownAltM: 450 });
    await rig.play(samples.slice(5));
    expect(rig.shown().heightSource).toBe('gps');
  });

  test('after a cold climb, entering what is shown changes neither figure', async () => {
    await rig.play(day(COLD_CLIMB_AND_WEEKS.slice(0, 2).concat({ minutes: 5 }), { warmerK: -15 }));
    const { altitudeM: knownAltM, seaLevelHpa: knownSeaLevelHpa } = rig.shown();
    for (const known of [{ knownAltM }, { knownSeaLevelHpa }, { knownAltM, knownSeaLevelHpa }]) {
      await rig.log.calibrate(known);
      expectNear(rig.shown().seaLevelHpa, knownSeaLevelHpa, 0.2);
      expectNear(rig.shown().altitudeM, knownAltM, 2);
    }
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
    const shiftsHpa = (await seaLevelCurve()).map((hpa, i) => hpa - plainCurve[i]);
    expect(spread([...shiftsHpa, rig.shown().chartShiftHpa])).toBeLessThan(0.05);
  });
});
