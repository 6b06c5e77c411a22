import { median } from 'd3-array';
import { clamp } from '../../../utils/clamp.js';
import { RADIANS_PER_DEGREE } from '../../../utils/geo.js';
import { averager, lengthOf } from './series.js';

// Reception changes with the scenery, so its noise is judged over this long either side.
const NOISE_MEMORY_S = 30;
// No receiver is steadier than this.
const LEAST_NOISE_MPS = 0.1;
const NOISE_PER_ACCURACY = 0.03;
const SCALE_MEMORY_S = 120;
const COURSE_MEMORY_S = 5;
const SCALES = { low: 0.7, high: 1.6 };
const SCALE_PRIOR_MPS = 0.15;
const DOPPLER_ERROR_SHARE = 0.05;

/** The geometric mean of squares is unmoved by a few wild ones. */
const typical = (average, squares) =>
  average(squares.map((square) => Math.log(square + 1e-3))).map(Math.exp);

function roughness(east, north) {
  return east.map((_, index) => {
    const at = clamp(index, 2, east.length - 2);
    const eastMps = east[at - 1] - 2 * east[at] + east[at + 1];
    const northMps = north[at - 1] - 2 * north[at] + north[at + 1];
    return (eastMps * eastMps + northMps * northMps) / 6.7 || 0;
  });
}

export function measureVelocity(fixes, steps) {
  const { intervalsS } = steps;
  const usualM = median(fixes, ({ accuracyM }) => accuracyM);
  const worsening = fixes.map(({ accuracyM }) =>
    accuracyM > usualM ? (accuracyM / usualM) ** 2 : 1,
  );
  const stepMps = steps.eastMps.map((eastMps, index) => lengthOf(eastMps, steps.northMps[index]));
  const judged = typical(
    averager(intervalsS, NOISE_MEMORY_S),
    roughness(steps.eastMps, steps.northMps),
  );
  const density = fixes.map(({ accuracyM }, index) =>
    Math.max(
      Math.min(judged[index] * intervalsS[index], 9),
      Math.max(LEAST_NOISE_MPS, NOISE_PER_ACCURACY * accuracyM) ** 2,
    ),
  );

  const reportedMps = fixes.map(({ reportedMps }, index) => {
    const seenMps = Math.max(stepMps[index], stepMps[index + 1] ?? 0);
    return reportedMps > 2 * seenMps + 1 + 2 * Math.sqrt(density[index]) ? null : reportedMps;
  });
  const along = (turn) =>
    fixes.map(({ headingDeg }, index) =>
      reportedMps[index] && headingDeg
        ? reportedMps[index] * turn(headingDeg * RADIANS_PER_DEGREE)
        : NaN,
    );
  const [east, north] = [along(Math.sin), along(Math.cos)];
  const overStep = (values) =>
    values.map((value, index) => (value + values[index ? index - 1 : 1]) / 2);
  const [dEast, dNorth] = [overStep(east), overStep(north)];
  const weights = dEast.map((value, index) =>
    Number.isNaN(value) ? 0 : 1 / worsening[index] / Math.max(1, intervalsS[index]),
  );
  const eastMps = steps.eastMps.slice();
  const northMps = steps.northMps.slice();
  const variance = density.map((value, index) => value / intervalsS[index]);
  const share = density.map(() => 0);
  const result = {
    eastMps,
    northMps,
    variance,
    density,
    share,
    worsening,
    reportedMps,
    scale: density.map(() => 1),
  };
  if (!weights.some(Boolean)) return result;

  const course = averager(intervalsS, COURSE_MEMORY_S, weights);
  const cEast = course(dEast.map((value) => value || 0));
  const cNorth = course(dNorth.map((value) => value || 0));
  const sEast = course(cEast);
  const sNorth = course(cNorth);
  const long = averager(
    intervalsS,
    SCALE_MEMORY_S,
    weights.map((w, i) => w / (density[i] + 0.01 * (cEast[i] ** 2 + cNorth[i] ** 2))),
  );
  const excess = long(
    weights.map((weight, i) => {
      if (!weight) return 0;
      const square = sEast[i] * sEast[i] + sNorth[i] * sNorth[i];
      const limit = 0.4 * square + 3 * Math.sqrt(variance[i] * square);
      return clamp(
        (eastMps[i] - dEast[i]) * sEast[i] + (northMps[i] - dNorth[i]) * sNorth[i],
        -limit,
        limit,
      );
    }),
  );
  const claimed = long(cEast.map((value, i) => value * value + cNorth[i] * cNorth[i]));
  const scale = excess.map((value, i) =>
    clamp(1 + value / (claimed[i] + SCALE_PRIOR_MPS ** 2), SCALES.low, SCALES.high),
  );

  const near = averager(intervalsS, 60, weights);
  const rough = typical(near, roughness(east, north));
  const residual = typical(
    near,
    weights.map(
      (weight, i) =>
        weight &&
        (eastMps[i] - scale[i] * dEast[i]) ** 2 + (northMps[i] - scale[i] * dNorth[i]) ** 2,
    ),
  );
  weights.forEach((weight, i) => {
    if (!weight) return;
    const gapEast = scale[i] * dEast[i] - eastMps[i];
    const gapNorth = scale[i] * dNorth[i] - northMps[i];
    const dopplerVariance =
      5 * rough[i] +
      Math.max(0, residual[i] - 4 * variance[i]) +
      (DOPPLER_ERROR_SHARE * intervalsS[i]) ** 2 * (dEast[i] ** 2 + dNorth[i] ** 2) +
      1e-4;
    const missSquare = gapEast * gapEast + gapNorth * gapNorth;
    const positionVariance = Math.max(
      variance[i] * worsening[i],
      (0.25 * missSquare ** 2) / (missSquare + 10 * (variance[i] + dopplerVariance)),
    );
    share[i] = positionVariance / (positionVariance + dopplerVariance);
    eastMps[i] += share[i] * gapEast;
    northMps[i] += share[i] * gapNorth;
    variance[i] = share[i] * dopplerVariance;
    density[i] *= 1 - 0.6 * share[i];
  });
  return { ...result, scale };
}
