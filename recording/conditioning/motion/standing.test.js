import * as fc from 'fast-check';
import { altered, outingAlong } from '../../../simulation/outingLegs.js';
import { createRandom } from '../../../simulation/random.js';
import { NO_DOPPLER, expectStats, forAll, statsOf, without } from '../../../testing/trackChecks.js';
import { RADIANS_PER_DEGREE, displace } from '../../../utils/geo.js';

const PHONES = {
  'every value': () => ({}),
  'no speed': NO_DOPPLER,
  'no heading': () => ({ headingDeg: null }),
  'speed and heading always 0': () => ({ speedMs: 0, headingDeg: 0 }),
};
const STROLL = { durationS: 200, speedMs: 1.3 };

/** Two strolls, and between them 15 minutes in which the position wanders by `spreadM`. */
function lunch({ spreadM, smoothingS = 1, keepsDoppler, accuracyM }) {
  const random = createRandom(spreadM);
  const [eastM, northM] = [0, 1].map(() => {
    const wander = random.wander(spreadM, 40);
    let smoothM = 0;
    return () => (smoothM += (wander() - smoothM) / smoothingS);
  });
  const indoors = (fix) => ({
    ...displace(fix, eastM(), northM()),
    ...(keepsDoppler ? {} : NO_DOPPLER()),
    accuracyM,
  });
  return altered(
    outingAlong([STROLL, { durationS: 900 }, STROLL], { noise: 1 }),
    indoors,
    200,
    1100,
  );
}

describe('standing', () => {
  test.each(['every value', 'no speed', 'no heading', 'speed and heading always 0'])(
    'for 20 minutes adds next to nothing with %s',
    (phone) =>
      forAll(
        [fc.nat()],
        (seed) => {
          const samples = altered(
            outingAlong([{ durationS: 1200 }], { seed, noise: 1 }),
            PHONES[phone],
          );
          expect(statsOf(samples)?.distanceM ?? 0).toBeLessThan(15);
        },
        2,
      ),
  );

  test.each(['every value', 'no speed', 'speed and heading always 0'])(
    'is told from a scramble at 0.3 m/s with %s',
    (phone) => {
      const legs = [
        { durationS: 400, speedMs: 0.3 },
        { durationS: 300 },
        { durationS: 400, speedMs: 0.3, headingDeg: 200 },
      ];
      const stats = statsOf(altered(outingAlong(legs, { noise: 1 }), PHONES[phone]));
      expectStats(stats, { distanceM: [240, 20], movingS: [800, 100] });
    },
  );

  test('does not hide a creep too slow to see', () => {
    const stats = statsOf(outingAlong([{ durationS: 2000, speedMs: 0.05 }]));
    expectStats(stats, { distanceM: [92, 8], maxSpeedMs: [0.1, 0.06] });
  });

  test.each([
    ['rough positions', { spreadM: 10, accuracyM: 20 }],
    ['rough positions that claim to be good', { spreadM: 6, accuracyM: 5 }],
    ['rough positions and small speeds', { spreadM: 10, accuracyM: 20, keepsDoppler: true }],
    ['smoothed positions', { spreadM: 10, smoothingS: 6, accuracyM: 20 }],
  ])('indoors adds next to nothing with %s', (_, indoors) => {
    expectStats(statsOf(lunch(indoors)), { distanceM: [520, 35] });
  });

  test('is believed of a phone that says so, while its position slips', () => {
    const slip = (fix, second) => ({
      ...displace(fix, 0.3 * Math.min(second - 200, 40), 0),
      speedMs: second <= 260 ? 0 : fix.speedMs,
    });
    const samples = outingAlong([STROLL, { durationS: 60 }, STROLL]);
    expectStats(statsOf(altered(samples, slip, 201)), { movingS: [400, 5] });
  });

  test('is not what circling is', () => {
    const turns = Array.from({ length: 320 }, (_, second) => ({
      durationS: 1,
      speedMs: 9,
      headingDeg: 36 * second + 1,
    }));
    expectStats(statsOf(outingAlong(turns, { noise: 1 })), {
      distanceM: [2880, 100],
      movingS: [320, 1],
    });
  });

  test('is not what a slow walk is, whatever accuracy a phone with speeds claims', () => {
    const samples = outingAlong([{ durationS: 400, speedMs: 0.5 }], { noise: 1 });
    expectStats(statsOf(altered(samples, () => ({ accuracyM: 25 }))), { movingS: [400, 20] });
  });

  test('does not stretch over a ride that follows it in a gap', () => {
    const ride = outingAlong([STROLL, { durationS: 600 }, { durationS: 100, speedMs: 10 }, STROLL]);
    expectStats(statsOf(without(ride, 801, 900)), { maxSpeedMs: [10, 0.1], movingS: [500, 5] });
  });

  test.each([
    [0.14, (fix, second) => displace(fix, 0, second % 2 ? 0.08 : -0.08)],
    [0.18, () => ({ ...NO_DOPPLER(), accuracyM: null })],
  ])('is what a smooth slip of %d m/s is', (speedMs, phone) => {
    const slip = outingAlong([{ durationS: 20 }, { durationS: 70, speedMs }, { durationS: 20 }]);
    expect(statsOf(altered(slip, phone))).toBeUndefined();
  });

  test.each([
    [12, 3],
    [40, 25],
  ])('goes on if the fixes come back %d m away, good to %d m', (byM, accuracyM) => {
    const rest = altered(outingAlong([{ durationS: 300 }]), () => ({ accuracyM }));
    const returned = altered(rest, (fix) => displace(fix, byM, 0), 200);
    expect(statsOf(without(returned, 100, 200))).toBeUndefined();
  });

  test('takes no sprint from fixes indoors that come back just beyond their drift', () => {
    const rest = altered(outingAlong([STROLL, { durationS: 600 }]), () => ({ accuracyM: 20 }));
    const returned = altered(rest, (fix) => displace(fix, 50, 0), 512);
    expectStats(statsOf(without(returned, 500, 512)), { maxSpeedMs: [1.3, 0.1] });
  });

  test('adds next to nothing under trees, where speeds err for seconds on end', () => {
    const random = createRandom('trees');
    const [eastMps, northMps] = [0, 1].map(() => random.wander(0.28, 4));
    const restless = () => {
      const [east, north] = [eastMps(), northMps()];
      return {
        speedMs: Math.hypot(east, north),
        headingDeg: 180 + Math.atan2(east, north) / RADIANS_PER_DEGREE,
      };
    };
    const rest = altered(outingAlong([{ durationS: 3000 }], { noise: 3 }), restless);
    expect(statsOf(rest)?.distanceM ?? 0).toBeLessThan(15);
  });
});
