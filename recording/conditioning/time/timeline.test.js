import * as fc from 'fast-check';
import { altered, asSegment, outingAlong, zigzag } from '../../../simulation/outingLegs.js';
import { WALK, WALK_STATS, expectStats, forAll, trackOf } from '../../../testing/trackChecks.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../utils/time.js';

const START_MS = WALK[0].timeMs;
const END_MS = WALK.at(-1).timeMs;
const shifted = (samples, byMs, from, to) =>
  altered(samples, ({ timeMs }) => ({ timeMs: timeMs + byMs }), from, to);
const statsBetween = (startMs, endMs, samples) => trackOf([{ startMs, endMs, samples }]).stats;
// A finger taps a moment before the first sample and after the last.
const statsOf = (samples) =>
  statsBetween(samples[0].timeMs - 130, samples.at(-1).timeMs + 170, samples);
// From a second to thirty years, with every order of magnitude as likely as the next.
const anyStepMs = fc.integer({ min: 300, max: 1200 }).map((power) => 10 ** (power / 100));
const wildStepMs = fc
  .tuple(anyStepMs, fc.constantFrom(-1, 1))
  .map(([stepMs, sign]) => sign * (stepMs + 30000));

describe('a faulty clock', () => {
  test('may step back by any amount for good', () =>
    forAll(
      [anyStepMs, fc.integer({ min: 5, max: 495 })],
      (stepMs, at) => {
        expectStats(statsOf(shifted(WALK, -stepMs, at)), WALK_STATS);
      },
      50,
    ));

  test('may be wild for any one fix, first and last included', () =>
    forAll(
      [wildStepMs, fc.oneof(fc.constantFrom(0, 1, 499, 500), fc.nat(500))],
      (stepMs, at) => {
        const stats = statsBetween(START_MS - 130, END_MS + 170, shifted(WALK, stepMs, at, at + 1));
        expectStats(stats, { ...WALK_STATS, startedAtMs: [START_MS, 2000] });
      },
      50,
    ));

  test('may be wild for a while and then come right', () =>
    forAll(
      [wildStepMs, fc.integer({ min: 2, max: 200 })],
      (stepMs, count) => {
        // A step forward that outlasts its own size passes for a short gap.
        fc.pre(stepMs < 0 || stepMs > (count + 2) * 1000);
        expectStats(statsOf(shifted(WALK, stepMs, 150, 150 + count)), WALK_STATS);
      },
      50,
    ));

  test.each([-DAY_MS, DAY_MS])('keeps the bends of 100 fixes that are %d ms off', (byMs) => {
    const bends = outingAlong(zigzag({ count: 6, durationS: 60, speedMs: 1.5 }));
    expect(statsOf(shifted(bends, byMs, 130, 230))).toEqual(statsOf(bends));
  });

  test('may step back again and again', () => {
    const samples = [100, 200, 300].reduce((all, at) => shifted(all, -HOUR_MS, at), WALK);
    expectStats(statsOf(samples), WALK_STATS);
  });

  test('may be wild for a moment after it was set back', () => {
    expectStats(statsOf(shifted(shifted(WALK, -DAY_MS, 100), -HOUR_MS, 300, 310)), WALK_STATS);
  });

  test('makes a gap when it steps forward for good', () => {
    const stats = statsOf(shifted(WALK, HOUR_MS, 250));
    expectStats(stats, { ...WALK_STATS, durationS: 4100.3, movingS: [500, 2] });
  });

  test.each([-7168 * DAY_MS, -HOUR_MS])("may be the receiver's alone, %d ms off", (byMs) => {
    expectStats(statsBetween(START_MS - 130, END_MS + 170, shifted(WALK, byMs)), WALK_STATS);
  });
});

describe('late and repeated batches', () => {
  const HILL = outingAlong([{ durationS: 400, speedMs: 1.6, riseM: 60 }], {
    noise: 1,
    barometer: true,
  });

  test('change nothing, however they are cut, swapped or overlapped', () =>
    forAll(
      [
        fc.array(
          fc.record({
            size: fc.integer({ min: 2, max: 40 }),
            overlap: fc.nat(20),
            isLate: fc.boolean(),
          }),
          { maxLength: 9 },
        ),
      ],
      (cuts) => {
        const batches = [HILL.slice(0, 10)];
        let from = 10;
        let wasLate = false;
        for (const { size, overlap, isLate } of cuts) {
          const batch = HILL.slice(Math.max(0, from - overlap), (from += size));
          wasLate = isLate && !wasLate && batches.length > 1;
          batches.splice(batches.length - Number(wasLate), 0, batch);
        }
        const samples = [...batches.flat(), ...HILL.slice(from)];
        expect(trackOf([asSegment(samples)])).toEqual(trackOf([asSegment(HILL)]));
      },
      40,
    ));

  test('a repeat of everything so far is ignored', () => {
    expectStats(statsOf([...WALK.slice(0, 400), ...WALK]), WALK_STATS);
  });

  test('two fixes for each second do not double the time', () => {
    const samples = WALK.flatMap((fix) => [fix, { ...fix, lat: fix.lat + 1e-6 }]);
    expectStats(statsOf(samples), WALK_STATS);
  });

  test.each([
    ['fixes 40 s late', 40, 0],
    ['a receiver an hour behind', 0, -HOUR_MS],
    ['a receiver an hour ahead', 0, HOUR_MS],
  ])('pressures find their fixes with %s', (_, lateS, byMs) => {
    const fixes = shifted(
      altered(HILL, () => ({ pressureHpa: null })),
      byMs + 0.4,
    );
    const samples = HILL.flatMap(({ timeMs, pressureHpa }, second) => [
      { timeMs: timeMs + 300, lat: null, lon: null, pressureHpa },
      ...(second < lateS ? [] : [fixes[second - lateS]]),
    ]).concat(fixes.slice(fixes.length - lateS));
    const { ascentM, distanceM } = statsOf(HILL);
    expectStats(statsBetween(HILL[0].timeMs, HILL.at(-1).timeMs, samples), {
      ascentM: [ascentM, 1],
      distanceM: [distanceM, 4],
      durationS: [400, 2],
    });
  });
});

describe('a barometer beside the fixes', () => {
  const pressureAt = ({ timeMs }) => ({
    timeMs: timeMs + 300,
    lat: null,
    lon: null,
    pressureHpa: 920,
  });

  test("shows that a step forward is the receiver's alone", () => {
    const fixes = shifted(WALK, HOUR_MS, 250);
    const samples = WALK.flatMap((fix, second) => [fixes[second], pressureAt(fix)]);
    expectStats(statsBetween(START_MS - 130, END_MS + 170, samples), WALK_STATS);
  });

  test('keeps in step with them when the clock is set back in a tunnel', () => {
    const samples = WALK.flatMap((fix, second) =>
      second > 200 && second < 400 ? [pressureAt(fix)] : [fix, pressureAt(fix)],
    );
    expectStats(statsOf(shifted(samples, -90 * 1000, 500)), WALK_STATS);
  });

  test('does not make a fault of fixes that come minutes late', () => {
    const samples = [
      ...WALK.slice(0, 100),
      ...WALK.slice(100, 400).map(pressureAt),
      ...WALK.slice(100),
    ];
    expectStats(statsOf(samples), WALK_STATS);
  });

  test.each([
    ['as it ends', 964],
    ['in its middle', 500],
  ])('adds no time when the last batch before a long outage arrives %s', (_, arrivalS) => {
    const walk = outingAlong([{ durationS: 1364, speedMs: 1.6 }]);
    const samples = [
      ...walk.slice(0, 60),
      ...walk.slice(60, arrivalS).map(pressureAt),
      ...walk.slice(60, 64),
      ...walk.slice(arrivalS, 964).map(pressureAt),
      ...walk.slice(964),
    ];
    expectStats(statsOf(samples), { distanceM: [2182, 5], durationS: 1364.3 });
  });
});

describe('Start and Stop', () => {
  test('a lone last fix counts if it is far on, or Stop comes well after it', () => {
    const far = [...WALK.slice(0, 300), WALK.at(-1)];
    expectStats(statsOf(far), { distanceM: [800, 3], durationS: 500.3 });
    const near = [...WALK, { ...WALK.at(-1), timeMs: END_MS + HOUR_MS }];
    expectStats(statsBetween(START_MS, END_MS + HOUR_MS + 3000, near), { durationS: 4103 });
  });

  test.each([1, 900, DAY_MS + 1, DAY_MS + 900])(
    'a last fix stamped a day ahead is dropped, with Stop %d ms after its true time',
    (afterMs) => {
      expectStats(statsBetween(START_MS, END_MS + afterMs, shifted(WALK, DAY_MS, 500)), WALK_STATS);
    },
  );

  test('a late Stop is on the clock that was set back', () => {
    const samples = shifted(WALK, -HOUR_MS, 250);
    expectStats(statsBetween(START_MS, END_MS - HOUR_MS + 10 * MINUTE_MS, samples), {
      durationS: 1100,
    });
  });

  test('sparse fixes are not lone ones', () => {
    expectStats(statsOf(WALK.filter((_, second) => second % 50 === 0)), {
      durationS: 500.3,
      distanceM: [800, 3],
    });
  });

  test('a cached fix from before Start is left out', () => {
    const cached = { ...WALK[0], timeMs: START_MS - 5 * MINUTE_MS, lat: WALK[0].lat + 0.004 };
    expectStats(statsBetween(START_MS - 130, END_MS + 170, [cached, ...WALK]), WALK_STATS);
  });

  test('time without a signal at either end counts, and is told of', () => {
    const stats = statsBetween(START_MS - 10 * MINUTE_MS, END_MS + 3 * HOUR_MS, WALK);
    expectStats(stats, { durationS: 11900, gapS: 11400, movingS: 500 });
  });

  test('a Stop on a clock just set back ends at the last sample', () => {
    expectStats(statsBetween(START_MS, END_MS - DAY_MS, WALK), WALK_STATS);
  });

  test('a killed segment ends at its last sample', () => {
    const pressure = { timeMs: END_MS + MINUTE_MS, lat: null, lon: null, pressureHpa: 900 };
    expectStats(statsBetween(START_MS, null, [...WALK, pressure]), {
      durationS: 560,
      endedAtMs: END_MS + MINUTE_MS,
    });
  });
});
