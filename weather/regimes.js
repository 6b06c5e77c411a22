import { sum } from 'd3-array';
import { AIR_SCALE_DEVIATION, LEVEL_HPA_PER_M } from '../sensing/atmosphere.js';
import { AIR } from './model.js';

// What the weather and the phone may be doing, and how often each changes to something else.
// A change with `hpaPerH` draws a new rate of about that size, which `isAdded` to the old or not.

const FRONT = { to: 'front', hpaPerH: 2.5, isAdded: true };
const SQUALL = { to: 'squall', hpaPerH: 15, isAdded: true };
const WEATHER_CHANGES = {
  calm: [
    { ...FRONT, everyH: 24 },
    { ...SQUALL, everyH: 100 },
  ],
  front: [
    { to: 'calm', everyH: 6, hpaPerH: 0.6 },
    { ...FRONT, everyH: 8 },
    { ...SQUALL, everyH: 20 },
  ],
  squall: [
    { to: 'front', everyH: 0.4, hpaPerH: 2 },
    { ...SQUALL, everyH: 0.4 },
  ],
};

// `moving` is any change of height, such as a lift. A `slope` is one so even that it looks like weather.
const GENTLE = { to: 'slope', hpaPerH: 6 };
const STEEP = { to: 'slope', hpaPerH: 40 };
const MOTION_CHANGES = {
  still: [
    { to: 'moving', everyH: 4 },
    { ...GENTLE, everyH: 12 },
    { ...STEEP, everyH: 12 },
  ],
  slope: [
    { to: 'still', everyH: 0.7 },
    { to: 'moving', everyH: 2 },
  ],
  moving: [
    { to: 'still', everyH: 0.05 },
    { ...GENTLE, everyH: 0.5 },
    { ...STEEP, everyH: 0.5 },
  ],
};

// A phone that GPS finds on the same spot seldom changes floors, and hardly ever is on a slope.
const WHEN_PARKED = { still: 1, moving: 0.2, slope: 0.04 };
// Slopes are outdoors, so they grow rare as a phone lies on without a fix.
const INDOORS = { afterH: 0.5, slopeShare: 0.05 };
// Whoever went up between two looks is likely to go on, however far apart the looks are.
const MOST_SLOPES_ENDED_UNSEEN = 0.4;
// A climb this high may have been a take-off, after which a cabin's air can drift for hours.
const TAKE_OFF = { hpa: 900 * LEVEL_HPA_PER_M, pace: 0.1 };
// Until the air's scale is known, an even climb hides any fall that lasts as long as it does.
// In the `masked` regime, what passes for cold air is weather.
const MASKING_PER_HPA = 0.015;
const MOST_MASKING = 0.2;
const FASTEST_WALK_HPA_PER_H = 1200 * LEVEL_HPA_PER_M;
const UNMASKING = 0.4;

/** The chances of staying in a regime and of each change, which `expectedOf` counts for the step. */
function chancesOf(regime, changes, expectedOf, mostChanged = 1) {
  const expected = changes.map(expectedOf);
  const total = sum(expected);
  const changed = Math.min(mostChanged, 1 - Math.exp(-total));
  return [
    { change: { to: regime, isNone: true }, chance: 1 - changed },
    ...changes.map((change, i) => ({ change, chance: (changed * expected[i]) / (total || 1) })),
  ];
}

export function weatherChances({ weather, filter }, { hours, hasMoved, stepHpa }, roughness) {
  const isWalkingUp = hasMoved && stepHpa < 0 && -stepHpa < FASTEST_WALK_HPA_PER_H * hours;
  if (weather === 'masked') {
    const chance = isWalkingUp ? 0 : UNMASKING;
    return [
      { change: { to: 'masked', isNone: true }, chance: 1 - chance },
      { change: { to: 'calm', isNone: true }, chance },
    ];
  }
  // Rough air comes before fronts and squalls.
  const pace = weather === 'calm' ? roughness ** 0.5 : 1;
  const expectedOf = ({ everyH }) => (pace * hours) / everyH;
  const chances = chancesOf(weather, WEATHER_CHANGES[weather], expectedOf);
  if (weather !== 'calm' || !isWalkingUp) return chances;
  const unknownAir = filter.covariance[AIR][AIR] / AIR_SCALE_DEVIATION ** 2;
  const chance =
    chances[0].chance * Math.min(MOST_MASKING, -stepHpa * MASKING_PER_HPA * unknownAir);
  chances[0].chance -= chance;
  return [...chances, { change: { to: 'masked' }, chance }];
}

export function motionChances(
  { motion },
  { hours, hasMoved, isParked, isGap, sinceGpsH, climbedHpa },
) {
  if (hasMoved) return [{ change: { to: 'moving', isNone: true }, chance: 1 }];
  const outdoors = INDOORS.slopeShare + Math.exp(-sinceGpsH / INDOORS.afterH);
  const slopeShare = motion === 'still' && !isGap ? Math.min(1, outdoors) : 1;
  const mayBeFlying = motion === 'slope' && !isParked && climbedHpa > TAKE_OFF.hpa;
  const pacedH = hours * (mayBeFlying ? TAKE_OFF.pace : 1);
  return chancesOf(
    motion,
    MOTION_CHANGES[motion],
    ({ to, everyH }) =>
      (pacedH / everyH) * (isParked ? WHEN_PARKED[to] : 1) * (to === 'slope' ? slopeShare : 1),
    motion === 'slope' && isGap && !isParked ? MOST_SLOPES_ENDED_UNSEEN : 1,
  );
}
