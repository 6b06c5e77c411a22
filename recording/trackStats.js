import { clamp } from '../utils/clamp.js';
import { haversineM } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';

// The spec's rules.
const SMOOTHING_POINTS = 5;
const SMALLEST_CLIMB_M = 3;
const WARM_UP_MS = 10 * SECOND_MS;

function summarise(values) {
  if (!values.length) return { min: null, max: null, mean: null };
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  for (const value of values) {
    if (value < min) min = value;
    if (value > max) max = value;
    sum += value;
  }
  // Rounding in a long sum can push the mean of equal values just past them.
  return { min, max, mean: clamp(sum / values.length, min, max) };
}

/** Centred, and narrower towards the ends, so that a climb keeps its first and last metres. */
function movingAverage(values) {
  return values.map((_, index) => {
    const reach = Math.min((SMOOTHING_POINTS - 1) / 2, index, values.length - 1 - index);
    let sum = 0;
    for (let near = index - reach; near <= index + reach; near++) sum += values[near];
    return sum / (2 * reach + 1);
  });
}

/** The sum of whole climbs between turning points more than 3 m apart. */
function sumClimbsM(heightsM) {
  let totalM = 0;
  let footM = Infinity;
  let topM = null;
  for (const heightM of heightsM) {
    if (topM === null) {
      if (heightM < footM) footM = heightM;
      else if (heightM - footM > SMALLEST_CLIMB_M) topM = heightM;
    } else if (heightM > topM) {
      topM = heightM;
    } else if (topM - heightM > SMALLEST_CLIMB_M) {
      totalM += topM - footM;
      footM = heightM;
      topM = null;
    }
  }
  return topM === null ? totalM : totalM + topM - footM;
}

/** The spec's formulas over the stored points. Nothing counts between segments. */
export function trackStats(points, { startedAtMs, durationS }) {
  const speedsMs = [];
  const warmSpeedsMs = [];
  const heightsBySegment = [];
  let distanceM = 0;
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (previous?.segment === point.segment) distanceM += haversineM(previous, point);
    else heightsBySegment.push([]);
    if (point.altM !== null) heightsBySegment[heightsBySegment.length - 1].push(point.altM);
    if (point.speedMs === null) return;
    speedsMs.push(point.speedMs);
    if (point.timeMs - startedAtMs >= WARM_UP_MS) warmSpeedsMs.push(point.speedMs);
  });

  const altitude = summarise(heightsBySegment.flat());
  const profiles = heightsBySegment.map(movingAverage);
  const totalM = (sign) =>
    altitude.mean === null
      ? null
      : profiles.reduce((sum, profile) => sum + sumClimbsM(profile.map((altM) => sign * altM)), 0);

  return {
    distanceM,
    maxSpeedMs: summarise(speedsMs).max,
    minSpeedMs: summarise(warmSpeedsMs).min,
    avgSpeedMs: durationS > 0 ? distanceM / durationS : null,
    maxAltM: altitude.max,
    minAltM: altitude.min,
    avgAltM: altitude.mean,
    ascentM: totalM(1),
    descentM: totalM(-1),
    startLat: points[0].lat,
    startLon: points[0].lon,
    pointCount: points.length,
  };
}
