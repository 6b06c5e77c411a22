import { averager, lengthOf, randomWalkSmoother, squareOf } from './series.js';

// A first, light smoothing shows where the velocity really changes.
const ROUGH_MEMORY_S = 2;
// Smoothing understates a change, so the next pass allows for more than was seen.
const SEEN_CHANGE_WEIGHT = 2;
// A reading's variance is at least this share of its squared residual, which disarms outliers.
const RESIDUAL_SHARE = 0.15;

/** One pass of reweighted smoothing: hard where the last estimate is steady, light where it turns. */
function refine({ eastMps, northMps }, measured) {
  const change = eastMps.map(
    (east, index) =>
      index &&
      SEEN_CHANGE_WEIGHT *
        squareOf(east - eastMps[index - 1], northMps[index] - northMps[index - 1]),
  );
  const noise = measured.variances.map((variance, index) => {
    const east = measured.eastMps[index] - eastMps[index];
    const north = measured.northMps[index] - northMps[index];
    return Math.max(variance, RESIDUAL_SHARE * squareOf(east, north));
  });
  return smoothed(measured, randomWalkSmoother(noise, change));
}

const smoothed = ({ eastMps, northMps }, smooth) => ({
  eastMps: smooth(eastMps),
  northMps: smooth(northMps),
});

/** The true velocity over each step. The second reweighting sharpens the turns that the first found. */
export function smoothVelocity(measured, { intervalsS }) {
  const rough = smoothed(measured, averager(intervalsS, ROUGH_MEMORY_S));
  const { eastMps, northMps } = refine(refine(rough, measured), measured);
  const speedsMps = eastMps.map((east, index) => lengthOf(east, northMps[index]));
  return { eastMps, northMps, speedsMps };
}
