import { sum } from 'd3-array';
import { LEVEL_HPA_PER_M } from '../sensing/atmosphere.js';
import { copyFilter, disturb } from '../sensing/kalman.js';
import { clamp } from '../utils/clamp.js';
import { HOUR_MS, MINUTE_MS } from '../utils/time.js';
import { branchesOf } from './branches.js';
import { followCabin, hasTravelled } from './cabin.js';
import { addMinute, climbedHpa, createCurve, keepKnot } from './curve.js';
import { NO_GPS, takeGpsHeight } from './gpsHeight.js';
import { condense, normalise } from './mixture.js';
import { DATUMS, createModel, excessKept, passTime, sumOf } from './model.js';
import { compareWithSpot } from './movement.js';
import { GAP_MS } from './timeSeries.js';
import { isAtRest, storminessOf } from './regimes.js';
import { tideChangeHpa } from './tide.js';

// A Gaussian-sum filter. Each minute every hypothesis branches into what the weather and the phone
// may have done, the readings weigh the branches, and those that have come to agree are merged.

// Near a front the air ripples many times as much as when calm. Roughness follows what is seen.
const ROUGHNESS = { most: 40, learningMs: 15 * MINUTE_MS, fadingMs: 12 * HOUR_MS };
// No single reading, such as the first after a gap, may teach it too much.
const MAX_GAIN = 0.2;
// Below 1, because rough air has rare large jumps that its ordinary minutes don't show.
const USUAL_SQUARED_DEVIATIONS = 0.55;
// How far the sea-level pressure differs at the other end of a journey.
const ELSEWHERE_HPA = 100 * LEVEL_HPA_PER_M;

/** An estimate that knows nothing yet, and whose weather curve starts at `weatherHpa`. */
export const createEstimate = (minute, weatherHpa) => ({
  hypotheses: [{ weight: 1, trend: 'calm', run: 'still', filter: createModel(minute.levelHpa) }],
  curve: createCurve(minute, weatherHpa),
  minute,
  spot: null,
  cabin: null,
  roughness: 1,
  gps: NO_GPS,
  // Weather from before this belongs to another place, and is no part of any change.
  arrivalTimeMs: minute.startMs,
  // The end of the last stretch that had no GPS height.
  blindTimeMs: null,
  // What a calibration adds to the sea-level figure: for good, and for the air of that day.
  shiftHpa: 0,
  airShiftHpa: 0,
});

const copyEstimate = (estimate) => ({
  ...estimate,
  curve: { ...estimate.curve },
  hypotheses: estimate.hypotheses.map((one) => ({ ...one, filter: copyFilter(one.filter) })),
});

function stepBetween(earlier, minute, cabin) {
  const { minute: last, spot, curve, roughness } = earlier;
  const elapsedMs = minute.timeMs - last.timeMs;
  return {
    elapsedMs,
    hours: elapsedMs / HOUR_MS,
    isGap: elapsedMs > GAP_MS,
    maskedWeight: sum(earlier.hypotheses, ({ trend, weight }) => (trend === 'masked' ? weight : 0)),
    storminess: storminessOf(earlier.hypotheses),
    unrest: Math.sqrt(roughness),
    levelHpa: minute.levelHpa,
    climbedHpa: climbedHpa(curve, minute),
    stepHpa: minute.levelHpa - last.levelHpa,
    tideHpa: tideChangeHpa(spot, last.timeMs, minute.timeMs),
    ...compareWithSpot(spot, minute.place, elapsedMs),
    ...(cabin && { hasMoved: true }),
  };
}

function nextRoughness(roughness, branches, { elapsedMs }) {
  const excess = sum(branches, ({ weight, run, fit }) => {
    const squared = fit.innovation ** 2 / fit.variance;
    return run === 'moving' ? 0 : weight * (squared - USUAL_SQUARED_DEVIATIONS);
  });
  const gain = Math.min(MAX_GAIN, elapsedMs / ROUGHNESS.learningMs);
  const learnt = clamp(roughness * (1 + gain * excess), 1, ROUGHNESS.most);
  return learnt ** Math.exp(-elapsedMs / ROUGHNESS.fadingMs);
}

/** The estimate one minute (see summariseMinute) later. The earlier one is left as it was. */
export function advance(earlier, minute) {
  const cabin = followCabin(earlier.cabin, minute);
  const step = stepBetween(earlier, minute, cabin);
  const estimate = { ...copyEstimate(earlier), minute, cabin };
  const { hypotheses, roughness } = estimate;
  keepKnot(estimate, earlier.minute.levelHpa, minute.startMs);
  for (const { filter } of hypotheses) passTime(filter, step);
  if (!cabin && (earlier.cabin || hasTravelled(earlier.spot, minute.place))) {
    for (const { filter } of hypotheses) disturb(filter, sumOf(...DATUMS), ELSEWHERE_HPA ** 2);
    estimate.arrivalTimeMs = minute.startMs;
  }

  const branches = normalise(hypotheses.flatMap((one) => branchesOf(one, step)));
  if (minute.gps && !cabin) estimate.gps = takeGpsHeight(branches, minute, earlier.gps);
  const hadGps = earlier.minute.gps && minute.gps;
  if (!hadGps && minute.timeMs - earlier.gps.timeMs > GAP_MS) estimate.blindTimeMs = minute.startMs;
  const restChance = sum(branches, ({ weight, run }) => (isAtRest(run) ? weight : 0));
  if (step.elapsedMs && !cabin)
    addMinute(estimate.curve, minute.startMs, restChance * step.stepHpa);
  if (step.hasMoved || !earlier.spot) estimate.spot = minute.place ?? earlier.spot;
  estimate.roughness = nextRoughness(roughness, branches, step);
  estimate.airShiftHpa *= excessKept(step.elapsedMs);
  estimate.hypotheses = condense(branches);
  return estimate;
}
