import { pairs } from 'd3-array';
import { LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { haversineM } from '../../utils/geo.js';
import { HOUR_MS } from '../../utils/time.js';
import { PACE_HPA, createChange, isSevereFall, paceHpa } from '../change.js';
import { isUnderWay } from '../estimate/movement.js';

// Two positions of one place differ by less than this many times their joint accuracy.
const SAME_PLACE = { accuracies: 2, leastM: 25 };
// Satellites give the first outdoors. A position worse than the second is a mast's, not Wi-Fi's.
const ACCURACY_M = { outdoors: 10, place: 100 };
// Looks further apart than this mostly find people on their usual floor.
const ERRAND_MS = 6 * HOUR_MS;
// GPS heights decide between the weather and a change of height from this many times their error.
const DECISIVE_ERRORS = 2.5;
// "The same height" holds until the pressure has moved on this far.
const ANSWER_HOLDS_HPA = 1;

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

/** Whether GPS heights show that the reading is height, and not weather. */
function hasClimbed(then, now) {
  const weatherHpa = now.gps?.reducedHpa - then.gps?.reducedHpa;
  const heightHpa = now.levelHpa - then.levelHpa - weatherHpa;
  const errorHpa = Math.hypot(then.gps?.errorM, now.gps?.errorM) * LEVEL_HPA_PER_M;
  return Math.abs(heightHpa) > Math.hypot(weatherHpa, DECISIVE_ERRORS * errorHpa);
}

const isSudden = (step) =>
  step.toMs - step.fromMs <= ERRAND_MS && Math.abs(paceHpa(step)) >= PACE_HPA.jump;

const skyOf = ({ place }) => place && place.accuracyM <= ACCURACY_M.outdoors;

/** 'like' if both were outdoors, indoors or unplaced, and 'elsewhere' if a position came or went indoors. */
export function likenessOf(then, now) {
  if (skyOf(then) === skyOf(now)) return 'like';
  return !then.place !== !now.place && !skyOf(then) ? 'elsewhere' : 'unlike';
}

/** People seldom take a lift the same way twice. */
function isKeptUp(...steps) {
  const paces = steps.map((step) => (step ? paceHpa(step) : 0));
  return Math.min(...paces) >= PACE_HPA.jump || Math.max(...paces) <= -PACE_HPA.jump;
}

/** Weather seldom jumps there and back, except at the bottom of a long fall. */
function isLiftRide(there, i, steps) {
  const leftHpa = Math.abs(there.changeHpa + steps[i + 1]?.changeHpa);
  const isUndone = (step) => isSudden(step) && leftHpa < Math.abs(step.changeHpa) / 2;
  return steps.slice(i, i + 2).some(isUndone) && !isKeptUp(steps[i - 1], there);
}

/** Nobody has a usual floor in a new place: the first look in a hotel is in its lobby. */
const isJump = (step, i) => isSudden(step) || (i === 0 && isSevereFall(step));

/** The look with what the user has said, and what the steps from visit to visit here say. */
export function withClues(now, { looks, answer, movedMs }) {
  const isHere = (then) =>
    then.timeMs < now.timeMs && skyOf(then) === skyOf(now) && placesOf(then, now) === 'near';
  const stepsOf = (some) => pairs([...some.filter(isHere), now], readingBetween);
  const steps = stepsOf(
    looks.filter((one, i) => one.arrivalTimeMs !== looks[i + 1]?.arrivalTimeMs),
  );
  const holds = answer?.isSame && Math.abs(now.levelHpa - answer.levelHpa) < ANSWER_HOLDS_HPA;
  return {
    ...now,
    hasFloors: steps.some(isLiftRide),
    isKeptUp: isKeptUp(steps.at(-2), steps.at(-1)),
    lastJumpMs: stepsOf(looks).findLast(isJump)?.toMs ?? 0,
    confirmedMs: holds && answer.fromMs,
    movedMs,
  };
}

/** Whether the phone is as high as it was: 'yes', 'no' or 'maybe'. */
export function isSameHeight(then, now) {
  const [places, reading] = [placesOf(then, now), readingBetween(then, now)];
  const isTooFast = Math.abs(paceHpa(reading)) > PACE_HPA.fastest;
  if (places === 'apart' || isTooFast || hasClimbed(then, now)) return 'no';
  if (now.confirmedMs === then.timeMs) return 'yes';
  // Small steps from visit to visit are weather, whatever they add up to.
  const isStepwise = then.timeMs >= now.lastJumpMs && then.arrivalTimeMs !== now.arrivalTimeMs;
  const isSmooth = isStepwise || !isJump(reading, 0);
  const isSmall = now.hasFloors ? Math.abs(reading.changeHpa) < PACE_HPA.jump : isSmooth;
  const isOneFloor = isSmall || (now.isKeptUp && !now.hasFloors) || (skyOf(now) && now.gps);
  if (places === 'near' && skyOf(then) === skyOf(now) && isOneFloor) return 'yes';
  return then.timeMs < now.movedMs && now.movedMs <= now.timeMs ? 'no' : 'maybe';
}
