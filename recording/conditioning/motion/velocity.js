import { averager, randomWalkSmoother } from './randomWalk.js';
import { byAxis, speedsOf, squareOf, squaresBetween } from './series.js';

// A first, light smoothing shows where the velocity really changes.
const ROUGH_MEMORY_S = 2;
// Smoothing understates a change, so the next pass allows for more than was seen.
const SEEN_CHANGE_WEIGHT = 2;
// A reading's variance is at least this share of its squared residual, which disarms outliers.
const RESIDUAL_SHARE = 0.15;

/** One pass of reweighted smoothing: hard where the last estimate is steady, light where it turns. */
function refine(velocity, measured) {
  const { eastMps, northMps } = velocity;
  const change = eastMps.map((east, at) =>
    at ? SEEN_CHANGE_WEIGHT * squareOf(east - eastMps[at - 1], northMps[at] - northMps[at - 1]) : 0,
  );
  const noise = squaresBetween(velocity, measured).map((square, index) =>
    Math.max(measured.variances[index], RESIDUAL_SHARE * square),
  );
  return byAxis(measured, randomWalkSmoother(noise, change));
}

/** The true velocity over each step. The second reweighting sharpens the turns that the first found. */
export function smoothVelocity(measured, { intervalsS }) {
  const rough = byAxis(measured, averager(intervalsS, ROUGH_MEMORY_S));
  const velocity = refine(refine(rough, measured), measured);
  return { ...velocity, speedsMps: speedsOf(velocity) };
}
