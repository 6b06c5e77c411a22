import { range } from 'd3-array';
import * as fc from 'fast-check';
import { altered } from '../../../simulation/outingLegs.js';
import {
  BAROMETER,
  BOTH,
  HILL,
  NOISY,
  NO_FIX,
  at,
  barometerOff,
  check,
  climbs,
  during,
  gpsOff,
  leap,
  outing,
  ramp,
  rolling,
  scatter,
  standing,
  walking,
} from '../../../testing/outingRecipes.js';
import { expectStats, forAll, statsOf } from '../../../testing/trackChecks.js';

const lap = (lift) => [standing(90), lift, standing(40), at(13)(180, -lift.riseM)];
const LAPS = range(3).flatMap(() => lap(at(4)(300, 450)));
const LAP_S = 610;
const RUN_FROM_S = 430;

/** Twice in each run, GPS height holds for so long and then snaps back. */
const lagging = (holdS, change) => {
  let heldM;
  return ({ altM }, second) => {
    const runS = (second % LAP_S) - RUN_FROM_S;
    if ([15, 100].some((fromS) => runS > fromS && runS <= fromS + holdS))
      return { altM: heldM, ...change };
    heldM = altM;
    return {};
  };
};

describe('a ski day', () => {
  test('keeps its lifts by GPS alone, however steep and fast', () =>
    forAll(
      [fc.integer({ min: 10, max: 40 }), fc.integer({ min: 20, max: 90 }), fc.nat()],
      (climbDmps, gradePercent, seed) => {
        const riseM = 20 * climbDmps;
        const lift = at((10 * climbDmps) / gradePercent)(200, riseM);
        const wanted = climbs(2 * riseM, 2 * riseM, 20 + 0.02 * riseM);
        check('', wanted, [...lap(lift), ...lap(lift), standing(60)], { ...NOISY, seed });
      },
      12,
    ));

  test.each([
    ['by GPS alone', NOISY, 40],
    ['with a barometer', BOTH, 25],
  ])('keeps its climb %s though GPS height falls behind and snaps back', (name, phone, withinM) => {
    for (const change of [{}, { altAccuracyM: 60 }])
      for (const holdS of [20, 60])
        check(
          name,
          climbs(1350, 1350, withinM),
          [...LAPS, standing(60)],
          phone,
          lagging(holdS, change),
        );
  });

  test.each([NOISY, BOTH])('counts no queue as moving, with %j', (phone) =>
    check('', { movingS: [3 * 480, 25] }, [...LAPS, standing(600)], phone),
  );

  test('loses no more of a lift than a jump of GPS height at its foot could explain', () => {
    for (const fromS of [LAP_S + 40, LAP_S + 60])
      check('', climbs(1350, 1350, 90), [...LAPS, standing(60)], NOISY, leap(45, 1, 420, fromS));
  });

  test('takes no peak from a pressure that freezes on a run, and catches up', () => {
    const samples = outing(LAPS, BOTH).filter((_, second) => second % 4);
    const { pressureHpa } = samples[330];
    for (const end of range(420, 426))
      expectStats(
        statsOf(altered(samples, () => ({ pressureHpa }), 330, end)),
        climbs(1350, 1350, 25),
      );
  });
});

describe('on the spot', () => {
  const around = (...legs) => [walking(300), ...legs, walking(300)];

  test.each([
    [
      'a lift keeps its top, and the stay there is no moving time',
      { ...climbs(80, 80, 3), movingS: [660, 20] },
      around(standing(30, 80), standing(600), standing(30, -80)),
      { ...BOTH, noise: 0.3 },
    ],
    [
      'each flight of stairs counts',
      climbs(45, 45, 4),
      around(...rolling(6, standing, 45, 15).flatMap((leg) => [leg, standing(30)])),
      BOTH,
    ],
    [
      'a climb counts by GPS alone, and leaves the walk around it level',
      climbs(40, 0, 8),
      around(standing(200, 40)),
      { noise: 0.3 },
    ],
    [
      'so does a slow one',
      climbs(60, 60, 8),
      around(...rolling(2, standing, 700, 60)),
      { noise: 0.3 },
    ],
    [
      'a fast lift is no jump of GPS height',
      climbs(200, 200, 10),
      around(standing(70, 200), standing(120), standing(70, -200)),
      { noise: 0.3 },
    ],
    [
      'wind at a rest is no climb',
      { ...climbs(0, 0, 1), movingS: [600, 10] },
      around(standing(1200)),
      BAROMETER,
      barometerOff((second) => (second > 320 && second < 1480 ? 2.2 * Math.sin(second / 7) : 0)),
    ],
  ])('%s', check);
});

test('a hill that GPS makes up is no climb if its accuracy admits to it', () => {
  const hill = gpsOff((second) => 60 * (ramp(second, 500, 90) - ramp(second, 590, 90)));
  check(
    '',
    climbs(0, 0, 8),
    [walking(1500)],
    { noise: 0.3 },
    hill,
    during(500, 680, { altAccuracyM: 60 }),
  );
});

describe('a sound barometer', () => {
  test('is scaled by a tenth at most', () => {
    const legs = [walking(200), walking(1000, 400), walking(200)];
    const tooLow = ({ altM }) => ({ altM: 800 + 0.84 * (altM - 800) });
    check('', { ascentM: [360, 8] }, legs, BAROMETER, tooLow);
  });

  test('takes its level from good fixes, though they come after half an hour of weak ones', () => {
    const weak = during(0, 1900, { accuracyM: 45 });
    const off = gpsOff((second) => (second < 1900 ? 50 : 0));
    check('', { maxAltM: [800, 8] }, [walking(3600)], BOTH, weak, off);
  });

  test.each([0, 300, 900])('overrules ten minutes of GPS that is 40 m off from %d s', (fromS) => {
    const off = gpsOff((second) => (second < fromS ? 0 : 40 * (1 - ramp(second, fromS + 570, 30))));
    check('', { ...climbs(150, 80, 7), maxAltM: [950, 8] }, HILL, BOTH, off);
  });

  test('keeps what was climbed before the first fix', () =>
    check('', climbs(150, 80, 7), HILL, BOTH, during(0, 800, NO_FIX)));

  test('is not doubted for a first fix that runs in', () => {
    const runIn = gpsOff((second) => 100 * (1 - ramp(second, 500, 150)) - second / 200);
    check(
      '',
      { ascentM: [150, 12], heightSource: 'barometer' },
      HILL,
      BAROMETER,
      runIn,
      during(0, 500, NO_FIX),
    );
  });

  test('keeps its level through a gust that builds up and ends at once', () => {
    const gust = (second) => (second > 300 ? 0 : 5.5 * ramp(second, 294, 3));
    const offM = (second) => gust(second) + 0.1 * Math.sin(second);
    check('', climbs(0, 0, 0), [walking(900)], BAROMETER, barometerOff(offM));
  });

  test('takes no climb from a door, though a reading repeats just before it', () => {
    const door = (second) => (Math.abs(second - 330) < 30 ? 30 : 0);
    const offM = (second) => (second === 300 ? offM(299) : door(second) + 0.1 * Math.sin(second));
    check('', climbs(0, 0, 0), [walking(900)], BAROMETER, barometerOff(offM));
  });

  test('takes no climb from a window that is opened and shut again and again', () => {
    const window = barometerOff((second) => (second % 240 > 120 ? 15 : 0));
    check('', climbs(0, 0, 4), [at(25)(1500)], BAROMETER, window, barometerOff(scatter(0.2)));
  });
});
