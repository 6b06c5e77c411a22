import { standardAltitudeM } from '../../../sensing/atmosphere.js';
import { screenGpsHeightM, screenPressureHpa } from '../../../sensing/screening.js';
import { SECOND_MS } from '../../../utils/time.js';

// Heights are estimated this far apart, and are straight in between. No hill is shorter.
const KNOT_MS = 5 * SECOND_MS;
// A gust, a pocket or a slammed door is over within this long, so a median either side drops it.
const GUST_MS = 7 * SECOND_MS;
// For white noise, the median second difference is 1.65 deviations, and the median of n readings
// has 1.25 / √n of their deviation.
const NOISE_PER_BEND = 1.25 / 1.65;

/** Many times faster than d3's on a handful of values, and this runs four times a knot. */
export function middleOf(values) {
  const sorted = Float64Array.from(values).sort();
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** The median of one sensor's heights and the white noise left in it, for a knot of `count` rows. */
function readingOf(heightsM, count) {
  if (!heightsM.length) return null;
  const bendsM = [];
  for (let at = 2; at < heightsM.length; at++)
    bendsM.push(Math.abs(heightsM[at] - 2 * heightsM[at - 1] + heightsM[at - 2]));
  const noiseM = bendsM.length ? (NOISE_PER_BEND * middleOf(bendsM)) / Math.sqrt(count) : 0;
  return { altM: middleOf(heightsM), noiseM };
}

function knotOf(rows, first, end) {
  const [low, high] = [(first + end - 1) >> 1, (first + end) >> 1];
  const timeMs = (rows[low].timeMs + rows[high].timeMs) / 2;
  const gpsM = [];
  let hasFix = false;
  for (let at = first; at < end; at++) {
    const altM = screenGpsHeightM({ altM: rows[at].gpsAltM, altAccuracyM: rows[at].altAccuracyM });
    if (altM !== null) gpsM.push(altM);
    hasFix ||= rows[at].isFix;
  }
  // As many rows on either side, or the median of a climb would belong to another time.
  while (timeMs - rows[first - 1]?.timeMs <= GUST_MS && rows[end]?.timeMs - timeMs <= GUST_MS)
    [first, end] = [first - 1, end + 1];
  const pressuresM = [];
  for (let at = first; at < end; at++)
    if (screenPressureHpa(rows[at]) !== null)
      pressuresM.push(standardAltitudeM(rows[at].pressureHpa));
  return {
    timeS: timeMs / SECOND_MS,
    alongM: (rows[low].alongM + rows[high].alongM) / 2,
    accuracyM: rows[low].accuracyM ?? 0,
    hasFix,
    gpsM,
    pressuresM,
  };
}

/** Rows `from` up to `to` in groups of a few seconds, each with a `gps` and a `barometer` reading. */
export function knotsOf(rows, from, to) {
  const knots = [];
  for (let first = from, end = from; first < to; first = end) {
    while (end < to && rows[end].timeMs - rows[first].timeMs < KNOT_MS - 100) end++;
    const { gpsM, pressuresM, ...knot } = knotOf(rows, first, end);
    knot.gps = readingOf(gpsM, gpsM.length);
    knot.barometer = readingOf(pressuresM, end - first);
    knots.push(knot);
  }
  return knots;
}
