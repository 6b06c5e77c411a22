import { clamp } from '../../utils/clamp.js';
import { SECOND_MS } from '../../utils/time.js';
import { createAverager, lengthOf } from './series.js';

// Long enough for noise to cancel, and short enough to follow a zigzag path.
const COURSE_MEMORY_S = 8;
// Sparse fixes need longer, or each would set its own course.
const COURSE_MEMORY_FIXES = 2;
// Slower than the slowest scramble, and faster than a phone drifts under open sky.
export const SLOWEST_TRAVEL_MS = 0.15;
// Noise alone seems to gain ground at about this share of its size.
const DRIFT_PER_NOISE = 0.45;
// Amid faster travel a crawl is a stop too, as at a red light.
const CRAWL = { shareOfPace: 0.3, fastestMs: 0.5, paceMemoryS: 60 };
// What setting off or stopping costs, in seconds of noise: a rare run of noise gains no more.
const SWITCH_PRICE_S = 10;
// A few steps must still make a track, so a very short one pays only for setting off.
const SHORTEST_FULL_PRICE_FIXES = 30;
// Positions alone also hop by some metres at once, which Doppler never shows.
const HOP_M = 5;
// A reported speed below this is noise.
const DENYING_MS = 0.25;
// Across a gap, a smaller move than this is the receiver's error.
const SHORTEST_BRIDGE_M = 15;

/** Metres gained along the course in each step, beyond what drift alone would give. */
function gainsM({ measured, steps: { intervalsS }, reportedMs, isBridge, timeline }, noisesMs) {
  const { eastMs, northMs, dopplerShare } = measured;
  const weights = isBridge.map((bridge) => (bridge ? 0 : 1));
  const average = createAverager(
    intervalsS,
    Math.max(COURSE_MEMORY_S, (COURSE_MEMORY_FIXES * timeline.intervalMs) / SECOND_MS),
    weights,
  );
  const courseEastMs = average(eastMs);
  const courseNorthMs = average(northMs);
  const coursesMs = courseEastMs.map((valueMs, index) => lengthOf(valueMs, courseNorthMs[index]));
  const pacesMs = createAverager(intervalsS, CRAWL.paceMemoryS, weights)(coursesMs);

  return intervalsS.map((intervalS, index) => {
    if (isBridge[index])
      return lengthOf(eastMs[index], northMs[index]) * intervalS - SHORTEST_BRIDGE_M;
    const courseMs = coursesMs[index];
    let alongMs =
      courseMs &&
      (eastMs[index] * courseEastMs[index] + northMs[index] * courseNorthMs[index]) / courseMs;
    // A speed with no heading cannot give the path, but it can still deny that there was one.
    const fastestMs = Math.max(reportedMs[index] ?? Infinity, reportedMs[index - 1] ?? Infinity);
    if (!dopplerShare[index] && fastestMs < DENYING_MS) alongMs = fastestMs / 2;
    const crawlMs = clamp(CRAWL.shareOfPace * pacesMs[index], SLOWEST_TRAVEL_MS, CRAWL.fastestMs);
    return (alongMs - Math.max(crawlMs, DRIFT_PER_NOISE * noisesMs[index])) * intervalS;
  });
}

/**
 * Whether each step was travelled or stood through. Setting off and stopping each have a price in
 * metres, and the Viterbi algorithm finds the stretches of travel that gain the most in all.
 */
export function findMoving(motion) {
  const { measured, steps } = motion;
  const noisesMs = steps.intervalsS.map((intervalS, index) =>
    Math.sqrt(measured.variance[index] * intervalS),
  );
  const priceM = (index) =>
    Math.max(SWITCH_PRICE_S * noisesMs[index], measured.dopplerShare[index] ? 0 : HOP_M);
  // How far the best story that ends moving is ahead of the best that ends standing.
  let leadM = -priceM(0);
  const leadsM = gainsM(motion, noisesMs).map((gainM, index) => {
    if (index > 0) leadM = clamp(leadM, -priceM(index), priceM(index)) + gainM;
    return leadM;
  });
  // The end is no free place to stop, or noise would pass more easily there.
  const endPriceM = leadsM.length > SHORTEST_FULL_PRICE_FIXES ? priceM(leadsM.length - 1) : 0;
  const isMoving = leadsM.map(() => leadM > endPriceM);
  for (let index = leadsM.length - 2; index >= 0; index--) {
    const isSettled = index > 0 && Math.abs(leadsM[index]) > priceM(index + 1);
    isMoving[index] = isSettled ? leadsM[index] > 0 : isMoving[index + 1];
  }
  return isMoving;
}
