import { pairs } from 'd3-array';
import { LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { haversineM } from '../../utils/geo.js';
import { HOUR_MS } from '../../utils/time.js';
import { PACE_HPA, createChange, paceHpa } from '../change.js';
import { isUnderWay } from '../estimate/movement.js';

// Two positions of one place differ by less than this many times their joint accuracy.
const SAME_PLACE = { accuracies: 2, leastM: 25 };
// Satellites give the first outdoors. A position worse than the second is a mast's, not Wi-Fi's.
const ACCURACY_M = { outdoors: 10, place: 100 };
/** A change of this size, or a step at this pace, may be a few floors. */
export const JUMP_HPA = 2.5;
// Looks further apart than this mostly find people on their usual floor.
const ERRAND_MS = 6 * HOUR_MS;
// The log of the odds from which GPS heights decide between the weather and a change of height.
const DECISIVE = 3;

/** The barometer's own change between two looks. */
export function readingBetween(then, now) {
  const hpa = now.levelHpa - then.levelHpa;
  return createChange([hpa, hpa, hpa], now.place ?? now.spot, then.timeMs, now.timeMs);
}

/** 'near', 'apart', or null where the positions can't tell. */
function placesOf({ place: from }, { place: to }) {
  if (!from || !to) return isUnderWay(from ?? to) ? 'apart' : null;
  const reachM = SAME_PLACE.accuracies * Math.hypot(from.accuracyM, to.accuracyM);
  if (haversineM(from, to) > Math.max(SAME_PLACE.leastM, reachM)) return 'apart';
  return Math.max(from.accuracyM, to.accuracyM) <= ACCURACY_M.place ? 'near' : null;
}

/** The log of the odds, by GPS heights, that the reading is all weather and not all height. */
function weatherEvidence(then, now) {
  if (!then.gps || !now.gps) return 0;
  const weatherHpa = now.gps.reducedHpa - then.gps.reducedHpa;
  const heightHpa = now.levelHpa - then.levelHpa - weatherHpa;
  const variance = (then.gps.errorM ** 2 + now.gps.errorM ** 2) * LEVEL_HPA_PER_M ** 2;
  return (weatherHpa ** 2 - heightHpa ** 2) / (2 * variance);
}

const isSudden = (step) =>
  step.toMs - step.fromMs <= ERRAND_MS && Math.abs(paceHpa(step)) >= JUMP_HPA;

const skyOf = ({ place }) => place && place.accuracyM <= ACCURACY_M.outdoors;

/** Whether both looks were outdoors, both indoors, or both without a position. */
export const isAlike = (then, now) => skyOf(then) === skyOf(now);

/** Whether only one look has a position, other than by a step from the open sky to under a roof. */
export const isElsewhere = (then, now) => !then.place !== !now.place && !skyOf(then);

/**
 * What the steps from look to look at this place say. Weather seldom jumps there and back, so such
 * a place `hasFloors`. People seldom take a lift the same way twice, so that `isKeptUp` by weather.
 */
export function stepsHere(looks, now) {
  const here = looks.filter((then) => isAlike(then, now) && placesOf(then, now) === 'near');
  const turns = pairs(pairs([...here, now], readingBetween));
  const isThereAndBack = ([there, back]) =>
    [there, back].some(
      (step) =>
        isSudden(step) && Math.abs(there.changeHpa + back.changeHpa) < Math.abs(step.changeHpa) / 2,
    );
  const paces = turns.at(-1)?.map((step) => paceHpa(step)) ?? [0];
  const isKeptUp = Math.min(...paces) >= JUMP_HPA || Math.max(...paces) <= -JUMP_HPA;
  return { hasFloors: turns.some(isThereAndBack), isKeptUp };
}

/** Whether the phone is as high as it was: 'yes', 'no' or 'maybe'. */
export function isSameHeight(then, now) {
  const [places, evidence] = [placesOf(then, now), weatherEvidence(then, now)];
  if (places === 'apart' || evidence < -DECISIVE) return 'no';
  if (places === 'near' && evidence > DECISIVE) return 'yes';
  const reading = readingBetween(then, now);
  if (Math.abs(paceHpa(reading)) > PACE_HPA.fastest) return 'no';
  if (now.confirmedMs === then.timeMs) return 'yes';
  const isSmall = now.hasFloors ? Math.abs(reading.changeHpa) < JUMP_HPA : !isSudden(reading);
  const isOneFloor = isSmall || (now.isKeptUp && !now.hasFloors) || (skyOf(now) && evidence > 0);
  if (places === 'near' && isAlike(then, now) && isOneFloor) return 'yes';
  return then.timeMs < now.movedMs && now.movedMs <= now.timeMs ? 'no' : 'maybe';
}
