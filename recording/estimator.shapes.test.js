import { max, range, sum } from 'd3-array';
import * as fc from 'fast-check';
import { altered, outingAlong } from '../simulation/outingLegs.js';
import { NO_DOPPLER, expectStats, forAll, statsOf } from '../testing/trackChecks.js';
import { clamp } from '../utils/clamp.js';

// From a scramble to a train, in even ratios.
const PACES_MPS = range(20).map((step) => 0.5 * 1.25 ** step);
// A cable car goes up this fast, and a skier down.
const [FASTEST_UP_MPS, FASTEST_DOWN_MPS] = [4, 6];

const anyLeg = fc
  .record({
    durationS: fc.integer({ min: 180, max: 600 }),
    speedMs: fc.constantFrom(...PACES_MPS),
    gradePercent: fc.integer({ min: -60, max: 60 }),
    headingDeg: fc.integer({ min: 1, max: 360 }),
    restS: fc.constantFrom(0, 20, 120, 600),
  })
  .map(({ gradePercent, ...leg }) => {
    const climbMps = clamp((leg.speedMs * gradePercent) / 100, -FASTEST_DOWN_MPS, FASTEST_UP_MPS);
    return { ...leg, riseM: clamp(climbMps * leg.durationS, -700, 700) };
  });

test.each([
  ['with a barometer', true, 12, 0.04],
  ['by GPS alone', false, 30, 0.08],
])('an outing of any pace, slope and rests is right %s', (_, barometer, withinM, withinShare) =>
  forAll(
    [fc.noBias(fc.array(anyLeg, { minLength: 2, maxLength: 4 })), fc.nat(), fc.boolean()],
    (legs, seed, hasDoppler) => {
      const route = [{ durationS: 60 }, ...legs.flatMap((leg) => [leg, { durationS: leg.restS }])];
      const samples = outingAlong(route, { seed, barometer, noise: 1, origin: { altM: 3000 } });
      const near = (value, least, share) => [value, least + share * value];
      const climbM = (sign) => sum(legs, ({ riseM }) => Math.max(0, sign * riseM));
      expectStats(statsOf(hasDoppler ? samples : altered(samples, NO_DOPPLER)), {
        distanceM: near(
          sum(legs, (leg) => leg.speedMs * leg.durationS),
          20,
          0.03,
        ),
        movingS: near(
          sum(legs, (leg) => leg.durationS),
          30,
          0.05,
        ),
        maxSpeedMs: near(
          max(legs, (leg) => leg.speedMs),
          0.5,
          0.05,
        ),
        ascentM: near(climbM(1), withinM, withinShare),
        descentM: near(climbM(-1), withinM, withinShare),
      });
    },
    25,
  ),
);
