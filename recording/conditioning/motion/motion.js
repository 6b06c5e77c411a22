import { haversineM } from '../../../utils/geo.js';
import { SECOND_MS } from '../../../utils/time.js';
import { SILENCE_S } from '../../limits.js';
import { measureVelocity } from './measurement.js';
import { tracePath } from './path.js';
import { heldSpeedsMps } from './speeds.js';
import { SLOWEST_TRAVEL_MPS, findMoving } from './standing.js';
import { stepsOf } from './steps.js';
import { withoutStrays } from './strays.js';
import { smoothVelocity } from './velocity.js';

// A phone at rest seems to move this far, or this many times its accuracy if that is more.
const DRIFT = { leastM: 15, perAccuracy: 2 };

function cutAtSilences(fixes) {
  const runs = [];
  fixes.forEach((fix, index) => {
    if (fix.timeMs - fixes[index - 1]?.timeMs <= SILENCE_S * SECOND_MS) runs.at(-1).push(fix);
    else runs.push([fix]);
  });
  return runs;
}

/** Where each fix of an unbroken run really was, its speed, and whether it was travelled to. */
function estimateRun(fixes) {
  if (fixes.length < 2) return [{ fix: fixes[0], place: fixes[0], speedMps: 0, isMoving: false }];
  const steps = stepsOf(fixes);
  const measured = measureVelocity(fixes, steps);
  const velocity = smoothVelocity(measured, steps);
  const isMoving = findMoving(measured, velocity, steps, fixes);
  const speedsMps = heldSpeedsMps(measured, velocity, isMoving, steps);
  return tracePath(fixes, steps, measured, velocity, isMoving).map((place, index) => ({
    fix: fixes[index],
    place,
    speedMps: (isMoving[index + 1] ?? isMoving[index]) ? speedsMps[index] : 0,
    isMoving: index > 0 && isMoving[index],
    isFirst: index === 0,
  }));
}

function settle(rows, { from, to, state }) {
  const estimates = cutAtSilences(rows.filter(({ isFix }) => isFix))
    .flatMap(withoutStrays)
    .flatMap(cutAtSilences)
    .flatMap(estimateRun)
    .filter(({ fix }) => fix.timeMs >= rows[from].timeMs);
  let last = state;
  let next = 0;
  const settled = rows.slice(from, to).map((row) => {
    const { timeMs, gpsAltM, accuracyM, altAccuracyM, pressureHpa } = row;
    const isFix = estimates[next]?.fix === row;
    const made = {
      timeMs,
      isFix,
      lat: null,
      lon: null,
      gpsAltM,
      accuracyM,
      altAccuracyM,
      pressureHpa,
      alongM: last?.alongM ?? 0,
      speedMps: null,
      movingS: 0,
    };
    if (!isFix) return made;
    const { place, speedMps, isMoving } = estimates[next++];
    const stepM = last ? haversineM(last, place) : 0;
    const stepS = last ? (timeMs - last.timeMs) / SECOND_MS : 0;
    const driftM = Math.max(DRIFT.leastM, DRIFT.perAccuracy * accuracyM);
    const hasMoved = !last || isMoving || stepM > driftM;
    made.lat = (hasMoved ? place : last).lat;
    made.lon = (hasMoved ? place : last).lon;
    made.speedMps = stepS > SILENCE_S && hasMoved ? stepM / stepS : speedMps;
    if (hasMoved) {
      made.alongM += stepM;
      made.movingS = isMoving ? stepS : Math.min(stepS, stepM / SLOWEST_TRAVEL_MPS);
    }
    return (last = made);
  });
  return { settled, state: last };
}

export const MOTION = { behind: 120, step: 240, ahead: 120, settle };
