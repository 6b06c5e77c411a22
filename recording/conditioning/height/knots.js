import { SECOND_MS } from '../../../utils/time.js';
import { medianOf } from '../median.js';

// Heights are estimated about every 5 s, and run straight in between. No hill is shorter.
const KNOT_MS = 4.5 * SECOND_MS;
// A gust, a pocket or a slammed door is over within this long, so a median either side drops it.
const GUST_MS = 7.5 * SECOND_MS;
// White noise has a median second difference of 1.65 deviations, and leaves 1.25 / √n in a median.
const NOISE_PER_BEND = 1.25 / 1.65;
// A fix too weak to be a point has errors that last, so its accuracy counts this many times over.
const WEAK_BIAS_PER_M = 10;

/** The white noise that a median of `count` of these heights has. */
function noiseOf(heightsM, count) {
  const bendsM = [];
  for (let at = 2; at < heightsM.length; at++)
    bendsM.push(Math.abs(heightsM[at] - 2 * heightsM[at - 1] + heightsM[at - 2]));
  return bendsM.length ? (NOISE_PER_BEND * medianOf(bendsM)) / Math.sqrt(count) : 0;
}

function gpsOf(rows, first, end) {
  const heightsM = [];
  let [biasM, worstM] = [0, 0];
  for (let at = first; at < end; at++) {
    const { gpsAltM, isFix, accuracyM, altAccuracyM } = rows[at];
    if (gpsAltM === null) continue;
    heightsM.push(gpsAltM);
    if (altAccuracyM > worstM) worstM = altAccuracyM;
    if (!isFix) biasM = WEAK_BIAS_PER_M * accuracyM;
  }
  if (!heightsM.length) return null;
  const altM = medianOf(heightsM);
  return { altM, noiseM: noiseOf(heightsM, heightsM.length), biasM, accuracyM: worstM };
}

function barometerOf(rows, first, end, timeMs) {
  const count = end - first;
  // As many rows on either side, or the median of a climb would belong to another time.
  while (timeMs - rows[first - 1]?.timeMs < GUST_MS && rows[end]?.timeMs - timeMs < GUST_MS) {
    first--;
    end++;
  }
  const heightsM = [];
  for (let at = first; at < end; at++)
    if (rows[at].barometerAltM !== null) heightsM.push(rows[at].barometerAltM);
  return heightsM.length ? { altM: medianOf(heightsM), noiseM: noiseOf(heightsM, count) } : null;
}

/** What the track needs of a row, besides its height. Knots may wait in checkpoints for long. */
function placeOf({ timeMs, isFix, lat, lon, accuracyM, speedMps, movingS }) {
  return isFix ? [timeMs, lat, lon, accuracyM, speedMps, movingS] : [timeMs];
}

function settle(rows, { from, to }) {
  const knots = [];
  for (let first = from, end = from; first < to; first = end) {
    while (end < to && rows[end].timeMs - rows[first].timeMs < KNOT_MS) end++;
    // A last row or two would be a median of too few.
    if (rows[to - 1].timeMs - rows[first].timeMs < 2 * KNOT_MS) end = to;
    const timeMs = (rows[first].timeMs + rows[end - 1].timeMs) / 2;
    // The distance across a gap arrives all at once, with the fix that ends it.
    const earliest = rows[first].isFix ? rows[first] : rows[end - 1];
    const gps = gpsOf(rows, first, end);
    knots.push({
      rows: rows.slice(first, end).map(placeOf),
      timeS: timeMs / SECOND_MS,
      alongM: (earliest.alongM + rows[end - 1].alongM) / 2,
      speedMps: rows[end - 1].speedMps,
      gps,
      hasGpsHeight: gps !== null,
      barometer: barometerOf(rows, first, end, timeMs),
    });
  }
  return { settled: [knots], state: null };
}

/**
 * Settles into one batch of knots, each the `rows` of a few seconds. A knot has a `gps` and a
 * `barometer` height, or null, and a null `speedMps` if it ends without a fix. Ten rows hold a gust.
 */
export const KNOTS = { behind: 10, ahead: 10, settle };

export const withoutRows = (batch) => batch.map(({ rows, ...knot }) => knot);
