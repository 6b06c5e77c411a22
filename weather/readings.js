import { bisector, median } from 'd3-array';
import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { standardAltitudeM } from '../sensing/atmosphere.js';
import { screenGpsHeightM, screenPressureHpa } from '../sensing/screening.js';

// The last few minutes of samples, screened and in time order.

/** A longer silence than this is a gap in the log. */
export const GAP_MS = 10 * MINUTE_MS;
// A jump beyond a gust plus a fast lift is held back until the next reading bears it out.
const GUST_M = 10;
const FASTEST_LIFT_MPS = 10;
// Android can report at 5 Hz, which adds cost and no knowledge.
const MIN_SPACING_MS = 0.8 * SECOND_MS;
// How late a batch of fixes may come and still find the pressures that belong to it.
const KEPT_MS = 5 * MINUTE_MS;
// Long enough to outvote a gust, short enough to follow a lift.
const CURRENT_PRESSURE_MS = 2.5 * SECOND_MS;
// A lift shows within seconds, and a walk within a minute. Slower rates are the sensor's noise.
const FAST_CLIMB = { windowMs: 18 * SECOND_MS, leastMps: 0.2 };
const SLOW_CLIMB = { windowMs: 90 * SECOND_MS, leastMps: 0.025, isAveraged: true };
// The weather watch reads once a minute, give or take.
export const NEIGHBOUR_MS = 2.5 * MINUTE_MS;

export const byTime = bisector((item) => item.timeMs);

export const createReadings = () => ({ pressures: [], fixes: [], suspect: null });

const isFix = ({ lat, lon }) =>
  Number.isFinite(lat) && Number.isFinite(lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

export const since = (items, timeMs) => items.slice(byTime.left(items, timeMs));

function isCrowded(items, { timeMs }) {
  const nearest = items[byTime.center(items, timeMs)];
  return Math.abs(timeMs - nearest?.timeMs) < MIN_SPACING_MS;
}

function keepRecent(items, item) {
  items.splice(byTime.right(items, item.timeMs), 0, item);
  while (items[0].timeMs < items.at(-1).timeMs - KEPT_MS) items.shift();
}

const riseM = (from, to) => standardAltitudeM(to.pressureHpa) - standardAltitudeM(from.pressureHpa);

/** Whether a reading is new and believable. A wild one is remembered as a suspect. */
export function screenPressure(readings, reading) {
  const [last, { suspect }] = [readings.pressures.at(-1), readings];
  const isNew = !last || reading.timeMs - last.timeMs >= MIN_SPACING_MS;
  if (screenPressureHpa(reading) === null || !isNew) return false;
  readings.suspect = null;
  if (!last) return true;
  const jumpM = Math.abs(riseM(last, reading));
  const elapsedS = (reading.timeMs - last.timeMs) / SECOND_MS;
  if (jumpM <= GUST_M + FASTEST_LIFT_MPS * elapsedS) return true;
  if (suspect && Math.abs(riseM(suspect, reading)) < jumpM) return true;
  readings.suspect = reading;
  return false;
}

export const addPressure = (readings, reading) => keepRecent(readings.pressures, reading);

export function addFix(readings, { timeMs, lat, lon, altM, speedMs, accuracyM, altAccuracyM }) {
  if (!isFix({ lat, lon }) || isCrowded(readings.fixes, { timeMs })) return;
  const positive = (value) => (Number.isFinite(value) && value > 0 ? value : null);
  keepRecent(readings.fixes, {
    timeMs,
    lat,
    lon,
    altM: screenGpsHeightM({ altM, altAccuracyM }),
    speedMs: Number.isFinite(speedMs) && speedMs >= 0 ? speedMs : null,
    accuracyM: positive(accuracyM),
    altAccuracyM: positive(altAccuracyM),
  });
}

export function currentPressureHpa({ pressures }) {
  const latest = since(pressures, pressures.at(-1).timeMs - CURRENT_PRESSURE_MS);
  return latest.length < 3
    ? latest.at(-1).pressureHpa
    : median(latest.map((reading) => reading.pressureHpa));
}

function centreOf(pressures, from, to) {
  let [timeMs, pressureHpa] = [0, 0];
  for (let i = from; i < to; i++) {
    timeMs += pressures[i].timeMs;
    pressureHpa += pressures[i].pressureHpa;
  }
  return { timeMs: timeMs / (to - from), pressureHpa: pressureHpa / (to - from) };
}

/** The rate over a window's thirds if both steps keep it up, which a gust or a stop does not; or 0. */
function sustainedRateMps(pressures, index, { windowMs, leastMps, isAveraged }) {
  const count = index + 1 - byTime.left(pressures, pressures[index].timeMs - windowMs);
  const size = Math.max(1, Math.floor(count / 3));
  const [first, middle, last] = [2, 1, 0].map((back) => {
    const end = index + 1 - back * size;
    return centreOf(pressures, end - (isAveraged ? size : 1), end);
  });
  const rateMps = (from, to) => (riseM(from, to) * SECOND_MS) / (to.timeMs - from.timeMs);
  const [earlier, later] = [rateMps(first, middle), rateMps(middle, last)];
  const isKeptUp = Math.min(earlier, later) > leastMps || Math.max(earlier, later) < -leastMps;
  return isKeptUp ? (earlier + later) / 2 : 0;
}

/** The climb rate up to one of the pressures, or null when too little comes shortly before it. */
export function climbRateMps(pressures, index) {
  if (!(pressures[index].timeMs - pressures[index - 2]?.timeMs <= 2 * NEIGHBOUR_MS)) return null;
  const fastMps = sustainedRateMps(pressures, index, FAST_CLIMB);
  if (fastMps) return fastMps;
  const slowMps = sustainedRateMps(pressures, index, SLOW_CLIMB);
  // Anything faster is a lift that has just stopped.
  return Math.abs(slowMps) < 2 * FAST_CLIMB.leastMps ? slowMps : 0;
}
