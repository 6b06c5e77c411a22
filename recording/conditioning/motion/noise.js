import { averager } from './randomWalk.js';
import { squareOf } from './series.js';

// The geometric mean of a squared second difference, over two axes, as a multiple of the variance.
const ROUGHNESS_PER_VARIANCE = 6.7;
// No receiver's velocities are steadier than 3 cm/s.
const LEAST_VARIANCE = 1e-3;
// Reception changes with the scenery, so it is judged over this long either side.
const MEMORY_S = 45;
// Reported accuracy often sits at a floor that flatters it, or is missing.
const BEST_ACCURACY_M = 5;

export const errorBoundM = ({ accuracyM }) => Math.max(BEST_ACCURACY_M, accuracyM);

/** The local geometric mean of squared errors, which a few wild ones hardly move. */
export const typicalSquares = (average, squares) =>
  average(squares.map((square) => Math.log((square || 0) + LEAST_VARIANCE))).map(Math.exp);

/** How far each velocity lies from between its neighbours, as a variance. NaN if one is missing. */
export function roughnessOf({ eastMps, northMps }) {
  const last = eastMps.length - 2;
  return eastMps.map((_, index) => {
    const at = index < 2 ? 2 : index > last ? last : index;
    const east = eastMps[at - 1] - 2 * eastMps[at] + eastMps[at + 1];
    const north = northMps[at - 1] - 2 * northMps[at] + northMps[at + 1];
    return squareOf(east, north) / ROUGHNESS_PER_VARIANCE;
  });
}

/** The variance of each step's velocity, judged from the data: reported accuracy says little. */
export const stepVariances = (fixes, steps) =>
  typicalSquares(averager(steps.intervalsS, MEMORY_S), roughnessOf(steps)).map(
    (variance, index) => {
      // Between sparse fixes the path is rough in itself, while the errors stay within bounds.
      const mostMps = errorBoundM(fixes[index]) / steps.intervalsS[index];
      return Math.min(variance, mostMps * mostMps);
    },
  );
