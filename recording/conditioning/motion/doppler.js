import { RADIANS_PER_DEGREE } from '../../../utils/geo.js';
import { roughnessOf, typicalSquares } from './noise.js';
import { averager } from './randomWalk.js';
import { blend, byAxis, speedsOf, squareOf, squaresBetween } from './series.js';

// A receiver's speed bias and noise change only with the kind of travel.
const MEMORY_S = 120;
// Long enough for most noise to cancel, and short enough to follow a winding path.
const COURSE_MEMORY_S = 3;
// This share of the positions' variance outlasts that, and would lengthen the path. Under open sky
// it does so no more than chords of 3 m shorten it, so only the variance beyond is taken off.
const SURVIVING_NOISE = { share: 0.11, openSkyVariance: 0.15 };
// No phone's speeds run lower than this allows. Beyond it the positions are wandering.
const LARGEST_SCALE = 1.6;
// A step that differs from its Doppler by more than any scale error and noise is the position's fault.
const RESIDUAL = { share: 0.4, deviations: 3 };
// Doppler errors last a few seconds, so their variance is larger than their roughness shows.
const VARIANCE_PER_ROUGHNESS = 3;
// A lasting residual of this many step variances is the Doppler's fault, as with a stuck heading.
const EXPLAINED_RESIDUAL = 4;

/**
 * What the reported speeds must be multiplied by to match the positions, since some phones' run a
 * quarter low: the ratio of the two courses' speeds. Smoothing takes out most of the noise, and
 * shortens both alike in a turn.
 */
function scalesOf(doppler, steps, { weights, variances, average }) {
  const speedsMps = speedsOf(doppler);
  const shares = squaresBetween(doppler, steps).map((square, at) => {
    const mostMps = RESIDUAL.share * speedsMps[at] + RESIDUAL.deviations * Math.sqrt(variances[at]);
    return Math.min(1, mostMps / Math.sqrt(square));
  });
  const smooth = averager(steps.intervalsS, COURSE_MEMORY_S, weights);
  const [claimed, stepped] = [doppler, blend(doppler, steps, shares)].map((velocity) => {
    const { eastMps, northMps } = byAxis(velocity, smooth);
    return average(eastMps.map((east, index) => squareOf(east, northMps[index])));
  });
  return stepped.map((square, index) => {
    const excess = Math.max(0, variances[index] - SURVIVING_NOISE.openSkyVariance);
    const seen = Math.max(0, square - SURVIVING_NOISE.share * excess);
    return claimed[index] ? Math.min(LARGEST_SCALE, Math.sqrt(seen / claimed[index])) : 1;
  });
}

/** The mean over each step of a parabola through three values, which unlike a line follows a turn. */
const overSteps = (values) =>
  values.map((value, index) => {
    const before = values[index ? index - 1 : 1];
    const after = values[index + 1] ?? 2 * value - before;
    return (5 * before + 8 * value - after) / 12 || 0;
  });

/**
 * The velocity over each step by reported speed and heading, brought to the positions' scale, and
 * its variance, which is Infinity where they are missing.
 */
export function dopplerOf(fixes, steps, { reportedMps, variances, trust }) {
  const along = (axis) =>
    fixes.map(({ headingDeg }, index) => {
      const speedMps = headingDeg && reportedMps[index];
      return speedMps ? speedMps * axis(headingDeg * RADIANS_PER_DEGREE) : NaN;
    });
  const atFixes = { eastMps: along(Math.sin), northMps: along(Math.cos) };
  const roughness = roughnessOf(atFixes);
  const raw = byAxis(atFixes, overSteps);
  const weights = roughness.map((square, index) =>
    square >= 0 && (raw.eastMps[index] || raw.northMps[index]) ? trust[index] : 0,
  );

  const average = averager(steps.intervalsS, MEMORY_S, weights);
  const scales = scalesOf(raw, steps, { weights, variances, average });
  const scaled = byAxis(raw, (series) => series.map((value, index) => value * scales[index]));
  const residuals = typicalSquares(average, squaresBetween(scaled, steps));
  const ownVariances = typicalSquares(average, roughness).map((square, index) => {
    const unexplained = Math.max(0, residuals[index] - EXPLAINED_RESIDUAL * variances[index]);
    return weights[index] ? VARIANCE_PER_ROUGHNESS * (square + unexplained) : Infinity;
  });
  return { ...scaled, variances: ownVariances, scales };
}
