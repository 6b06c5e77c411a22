import { clamp } from '../../utils/clamp.js';
import { UNKNOWN, createAverager, createSmoother, lengthOf } from './series.js';

// A course may bend by this many radians in a second, and the slowest pace change by this much.
const TURN_RAD = 0.15;
const PACE_CHANGE_MS = 0.02;
// A first, light smoothing shows where the velocity really changes. It understates the change.
const ROUGH_MEMORY_S = 2;
const SEEN_CHANGE_WEIGHT = 2;
// A receiver's speed bias changes only with the kind of travel.
const BIAS_MEMORY_S = 300;
// A larger shortfall in one step is the position's fault.
const SHORTFALL_PER_NOISE = 2;
// No receiver's speeds are further off than this.
const LARGEST_BIAS_SHARE = 0.2;
// A step shows only its Doppler share of the bias. Scaling up a smaller one would scale up noise.
const LEAST_DOPPLER_SHARE = 0.5;
// A speed with no heading gives no path, but positions that outrun it by this much are sliding.
const OUTRUN = { factor: 1.2, perNoise: 2 };

/** Smooths hard where travel is slow and steady, and hardly at all through fast turns. */
function smoothVelocity({ measured, steps: { intervalsS }, isMoving, isBridge }) {
  const average = createAverager(
    intervalsS,
    ROUGH_MEMORY_S,
    isBridge.map((bridge) => (bridge ? 0 : 1)),
  );
  const roughEastMs = average(measured.eastMs);
  const roughNorthMs = average(measured.northMs);
  const change = intervalsS.map((intervalS, index) => {
    if (!isMoving[index] || !isMoving[index - 1] || isBridge[index] || isBridge[index - 1])
      return UNKNOWN;
    const eastMs = roughEastMs[index];
    const northMs = roughNorthMs[index];
    const eastChangeMs = eastMs - roughEastMs[index - 1];
    const northChangeMs = northMs - roughNorthMs[index - 1];
    const possible =
      TURN_RAD * TURN_RAD * (eastMs * eastMs + northMs * northMs) + PACE_CHANGE_MS * PACE_CHANGE_MS;
    const seen = eastChangeMs * eastChangeMs + northChangeMs * northChangeMs;
    return possible * intervalS + SEEN_CHANGE_WEIGHT * seen;
  });
  const smooth = createSmoother(measured.variance, change);
  return {
    eastMs: smooth(measured.eastMs),
    northMs: smooth(measured.northMs),
    // What such a smoother leaves, once it has settled.
    variance: measured.variance.map(
      (noise, index) => Math.sqrt(noise * Math.min(noise, change[index])) / 2,
    ),
  };
}

/**
 * Reported speeds run short, by some 4% on foot, and the positions show by how much. Their noise
 * lengthens a path, but cancels out along a direction that was measured without them.
 */
function speedBiasMs(smoothed, speedsMs, { measured, steps, positionNoiseMs, doubt }) {
  const weights = speedsMs.map(
    (speedMs, index) => speedMs && measured.dopplerShare[index] / doubt[index] ** 2,
  );
  const shortfallsMs = speedsMs.map((speedMs, index) => {
    if (!weights[index]) return 0;
    const alongMs =
      (steps.eastMs[index] * smoothed.eastMs[index] +
        steps.northMs[index] * smoothed.northMs[index]) /
      speedMs;
    // The direction is a little off, and that shortens whatever is measured along it.
    const askewMs = Math.min(
      smoothed.variance[index] / (2 * speedMs),
      LARGEST_BIAS_SHARE * speedMs,
    );
    const noiseMs = positionNoiseMs[index] / Math.sqrt(steps.intervalsS[index]);
    const limitMs = SHORTFALL_PER_NOISE * noiseMs + LARGEST_BIAS_SHARE * speedMs;
    return (
      clamp(alongMs + askewMs - speedMs, -limitMs, limitMs) /
      Math.max(LEAST_DOPPLER_SHARE, measured.dopplerShare[index])
    );
  });
  return createAverager(steps.intervalsS, BIAS_MEMORY_S, weights)(shortfallsMs);
}

function correctedSpeedMs(speedMs, biasMs, { measured, reportedMs, dopplerNoiseMs, steps }, index) {
  const share = measured.dopplerShare[index];
  if (share) {
    const limitMs = LARGEST_BIAS_SHARE * speedMs;
    return speedMs + share * clamp(biasMs, -limitMs, limitMs);
  }
  const isReported =
    reportedMs[index] && reportedMs[index - 1] && steps.intervalsS[index] <= ROUGH_MEMORY_S;
  if (!isReported) return speedMs;
  const fastestMs = Math.max(reportedMs[index], reportedMs[index - 1]);
  return Math.min(speedMs, OUTRUN.factor * fastestMs + OUTRUN.perNoise * dopplerNoiseMs[index]);
}

/** The true velocity over each step, the bias of reported speeds, and the distance up to each fix. */
export function* estimateVelocity(motion) {
  const { steps, isMoving, isBridge } = motion;
  const smoothed = smoothVelocity(motion);
  yield;
  const { eastMs, northMs } = smoothed;
  const speedsMs = isMoving.map((moving, index) =>
    moving ? lengthOf(eastMs[index], northMs[index]) : 0,
  );
  const biasMs = speedBiasMs(smoothed, speedsMs, motion);
  let sumM = 0;
  const alongM = speedsMs.map((speedMs, index) => {
    const trueMs = isBridge[index]
      ? speedMs
      : correctedSpeedMs(speedMs, biasMs[index], motion, index);
    const scale = speedMs && trueMs / speedMs;
    eastMs[index] *= scale;
    northMs[index] *= scale;
    return (sumM += index && trueMs * steps.intervalsS[index]);
  });
  return { velocity: { eastMs, northMs }, biasMs, alongM };
}
