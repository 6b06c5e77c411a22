import { openNodeConnection } from '../../scripts/lib/nodeConnection.js';
import { day, falling } from '../../simulation/weatherLegs.js';
import { createWeatherRig } from '../../simulation/weatherRig.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time.js';

let rig;
beforeEach(async () => {
  rig = await createWeatherRig();
});

const expectNear = (value, wanted, tolerance) =>
  expect(Math.abs(value - wanted)).toBeLessThanOrEqual(tolerance);
const withoutFix = ({ timeMs, pressureHpa }) => ({ timeMs, lat: null, lon: null, pressureHpa });
const withoutPressure = (sample) => ({ ...sample, pressureHpa: null });

describe('tendency', () => {
  test('is provisional after an hour, with its true span, and whole after three', async () => {
    const states = await rig.play(day([falling(3.1, 3)]));
    expect(states[30]).toMatchObject({ tendency: null, trendDueMs: states[60].lastReadingMs });
    const { kind, fromMs, toMs, changeHpa } = states[90].tendency;
    expect([kind, toMs - fromMs]).toEqual(['provisional', 90 * MINUTE_MS]);
    expectNear(changeHpa, -1.5, 0.15);
    expect(states[180]).toMatchObject({ tendency: { kind: 'threeHours' } });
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
    rig = await createWeatherRig(openNodeConnection());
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
    expect([kind, fromMs]).toEqual(['here', samples[4].timeMs]);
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
