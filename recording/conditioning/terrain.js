import { judgeHeightNoise } from './heightNoise.js';
import { coldSurprisesM, knotAverager } from './heightReadings.js';
import { blocksOf, interpolate } from './series.js';
import { fitTrend, likelyScale, lingeringErrors, lingeringSlopes, misfitsOf } from './trendFit.js';

// Heights are averaged over this long, which outlasts the receiver's own smoothing.
const KNOT_S = 8;
// And over this far, so that a rest is one knot and not many in the same place.
const KNOT_M = 3;
// Standing counts as very slow travel, so that a long climb up a wall still shows.
const STANDING_MS = 0.01;
// A slope keeps its grade for a few hundred metres.
const GRADE_MEMORY_M = 250;
// The typical grades that are tried, from a quay (0.25%) to a cliff path (64%).
const GRADES = Array.from({ length: 13 }, (_, step) => 0.0025 * 2 ** (step / 1.5));
// What is believed of the land before the data speak: gently rolling, but anything is possible.
const ANY_LAND = { usual: 0.03, within: 4.5 };
// The land is judged for every half hour of travel, which tends to be like the rest of the outing.
const STRETCH_KNOTS = 225;
const STRETCH_WITHIN = 3;
// The likeliest profile is flatter than the land, since it leaves out each hill it is unsure of.
// Allowing steeper grades puts that climb back, but only as far as the data show hills at all.
const RELIEF = { unproven: 0.6, proven: 3, halfProofMisfit: 10 };

function reliefFor(misfits) {
  const proof = misfits[0] - Math.min(...misfits);
  const certainty = proof / (proof + RELIEF.halfProofMisfit);
  return RELIEF.unproven * (RELIEF.proven / RELIEF.unproven) ** certainty;
}

function allowedGrades(knots, heightsM, alongM, memoryS) {
  const stretches = blocksOf(knots.length, STRETCH_KNOTS);
  const misfits = stretches.map(({ from, to }) =>
    misfitsOf(
      heightsM.slice(from, to),
      lingeringErrors(knots.slice(from, to), memoryS),
      lingeringSlopes(alongM.slice(from, to), GRADE_MEMORY_M),
      GRADES,
    ),
  );
  const totals = GRADES.map((_, step) => misfits.reduce((sum, each) => sum + each[step], 0));
  const usual = likelyScale(GRADES, totals, ANY_LAND);
  const relief = reliefFor(totals);
  return stretches.flatMap(({ from, to }, index) => {
    const grade =
      stretches.length > 1
        ? likelyScale(GRADES, misfits[index], { usual, within: STRETCH_WITHIN })
        : usual;
    return Array(to - from).fill(relief * grade);
  });
}

/**
 * The height at each fix by GPS alone. The land changes with distance and the errors with time,
 * which is how the two are told apart.
 */
export function* traceTerrain(readings, motion) {
  const progressM = motion.fixes.map(
    ({ timeS }, index) => motion.alongM[index] + STANDING_MS * timeS,
  );
  const meansOf = knotAverager(
    readings,
    (first, next) =>
      next.timeS - first.timeS >= KNOT_S &&
      progressM[next.index] - progressM[first.index] >= KNOT_M,
  );
  const timesS = meansOf(({ timeS }) => timeS);
  const heightsM = meansOf(({ altM }) => altM);
  const alongM = meansOf(({ index }) => progressM[index]);
  const isMoving = meansOf(({ index }) => motion.isMoving[index]).map((share) => share >= 0.5);
  const { errorM, memoryS } = judgeHeightNoise(readings, { timesS, heightsM, isMoving }, motion);
  yield;
  const surprisesM = coldSurprisesM(timesS, heightsM, readings[0].timeS);
  const knots = meansOf(({ index }) => motion.doubt[index]).map((doubt, at) => ({
    timeS: timesS[at],
    spreadM: doubt * errorM,
    surpriseM: surprisesM[at],
  }));
  const grades = allowedGrades(knots, heightsM, alongM, memoryS);
  const slopes = lingeringSlopes(alongM, GRADE_MEMORY_M, (at) => grades[at]);
  const trendM = fitTrend(heightsM, lingeringErrors(knots, memoryS), slopes);
  return interpolate(alongM, trendM, progressM);
}
