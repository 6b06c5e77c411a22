import { sum } from 'd3-array';
import { LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { assign, copyFilter } from '../../sensing/kalman.js';
import { clamp } from '../../utils/clamp.js';
import { HOUR_MS, MINUTE_MS } from '../../utils/time.js';
import { TENDENCY_SPAN_MS } from '../change.js';
import { tideChangeHpa } from '../tide.js';
import { GAP_MS } from '../timeSeries.js';
import { branchesOf } from './branches.js';
import * as curves from './curve.js';
import { NO_GPS, takeGpsHeight } from './gpsHeight.js';
import { RANGE_DEVIATIONS, condense, normalise } from './mixture.js';
import { AIR, AIR_EXCESS, DATUMS, WEATHER, createModel, passTime } from './model.js';
import { compareWithSpot, followCabin, isUnderWay } from './movement.js';
import { isAtRest, storminessOf } from './regimes.js';

// A Gaussian-sum filter. Each minute every hypothesis branches into what the weather and the phone
// may have done, the readings weigh the branches, and those that have come to agree are merged.

// Near a front the air ripples many times as much as when calm. Roughness follows what is seen,
// but no one reading teaches it much.
const ROUGHNESS = { most: 40, mostGain: 0.2, learningMs: 15 * MINUTE_MS, fadingMs: 12 * HOUR_MS };
// Below 1, because rough air has rare large jumps that its ordinary minutes don't show.
const USUAL_SQUARED_DEVIATIONS = 0.55;
// Across a longer gap the filter could only guess. It spans looks that are about an hour apart.
const LONGEST_STEP_MS = 70 * MINUTE_MS;

/** An estimate whose curve starts at `weatherHpa`, and that knows at most where an earlier one was. */
export const createEstimate = (minute, weatherHpa = 0, { spot = null, cabin = null } = {}) => ({
  hypotheses: [{ weight: 1, trend: 'calm', run: 'still', filter: createModel(minute.levelHpa) }],
  curve: curves.createCurve(minute, weatherHpa),
  minute,
  // Where the phone is, if that is known, and where it last came to rest.
  place: minute.place,
  spot,
  cabin,
  roughness: 1,
  gpsFit: NO_GPS,
  calibratedMs: null,
  arrivalTimeMs: minute.startMs,
  // The end of the last stretch that had no GPS height.
  blindTimeMs: null,
});

const copyHypotheses = ({ hypotheses }) =>
  hypotheses.map((one) => ({ ...one, filter: copyFilter(one.filter) }));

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
    climbedHpa: curves.climbedHpa(curve, minute),
    stepHpa: minute.levelHpa - last.levelHpa,
    tideHpa: tideChangeHpa(spot, last.timeMs, minute.timeMs),
    ...compareWithSpot(spot, minute, elapsedMs),
    ...(cabin && { hasMoved: true }),
  };
}

function nextRoughness(roughness, branches, { elapsedMs }) {
  const surprise = ({ fit }) => fit.innovation ** 2 / fit.variance - USUAL_SQUARED_DEVIATIONS;
  const excess = sum(branches, (one) => (one.run === 'moving' ? 0 : one.weight * surprise(one)));
  const gain = Math.min(ROUGHNESS.mostGain, elapsedMs / ROUGHNESS.learningMs);
  const learnt = clamp(roughness * (1 + gain * excess), 1, ROUGHNESS.most);
  return learnt ** Math.exp(-elapsedMs / ROUGHNESS.fadingMs);
}

export const canGoOn = ({ minute }, nextMs) =>
  nextMs >= minute.startMs && nextMs - minute.startMs <= LONGEST_STEP_MS;

/** The estimate one minute (see summariseMinute) later. The earlier one is left as it was. */
export function advance(earlier, minute) {
  const cabin = followCabin(earlier.cabin, minute);
  const step = stepBetween(earlier, minute, cabin);
  const { gpsFit } = earlier;
  const [hypotheses, curve] = [copyHypotheses(earlier), { ...earlier.curve }];
  const estimate = { ...earlier, hypotheses, curve, minute, cabin };
  curves.keepKnot(estimate, earlier.minute.levelHpa, minute.startMs);
  for (const { filter } of hypotheses) passTime(filter, step);

  const branches = normalise(hypotheses.flatMap((one) => branchesOf(one, step)));
  if (minute.gps && !cabin) estimate.gpsFit = takeGpsHeight(branches, minute, gpsFit);
  const hadGps = earlier.minute.gps && minute.gps;
  if (!hadGps && minute.timeMs - gpsFit.timeMs > GAP_MS) estimate.blindTimeMs = minute.startMs;
  const restChance = sum(branches, ({ weight, run }) => (isAtRest(run) ? weight : 0));
  if (step.elapsedMs && !cabin) curves.addMinute(curve, minute.startMs, restChance * step.stepHpa);
  if (step.hasMoved || !earlier.spot) estimate.spot = minute.place ?? earlier.spot;
  estimate.roughness = nextRoughness(earlier.roughness, branches, step);
  const hasStayed = !step.isGap && restChance > 0.5 && !isUnderWay(earlier.place);
  estimate.place = minute.place ?? (hasStayed ? earlier.place : null);
  estimate.hypotheses = condense(branches);
  while (curve.knots[1]?.timeMs <= minute.startMs - TENDENCY_SPAN_MS) curves.dropKnot(estimate);
  return estimate;
}

/** The estimate with these altimeter settings (see lookOf). The weather is not touched. */
export function takeSettings(earlier, { settings, air, excessHpa, gpsFit, calibratedMs }) {
  const hypotheses = copyHypotheses(earlier);
  for (const { filter } of hypotheses) {
    if (air !== undefined) [filter.means[AIR], filter.means[AIR_EXCESS]] = [air, excessHpa];
    for (const [name, setting] of Object.entries(settings).filter(([, one]) => one)) {
      const climb = [AIR, earlier.minute.levelHpa - setting.levelHpa];
      const variance = ((setting.errorM * LEVEL_HPA_PER_M) / RANGE_DEVIATIONS) ** 2;
      const terms = [[WEATHER, -1], [AIR_EXCESS, -1], climb];
      assign(filter, DATUMS[name], terms, variance, setting.reducedHpa);
    }
  }
  return { ...earlier, hypotheses, gpsFit: gpsFit ?? earlier.gpsFit, calibratedMs };
}
