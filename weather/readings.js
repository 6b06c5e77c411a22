import { bisector } from 'd3-array';
import { median } from 'simple-statistics';
import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { isPossiblePressure, standardAltitudeM } from '../sensing/atmosphere.js';

// The last few minutes of samples, screened and in time order.

/** A longer silence than this is a gap in the log. */
export const GAP_MS = 10 * MINUTE_MS;
// A jump beyond a gust plus a fast lift is held back until the next reading bears it out.
const GUST_M = 10;
const FAST_CLIMB_MS = 10;
// Android can report at 5 Hz, which adds cost and no knowledge.
const MIN_SPACING_MS = 0.8 * SECOND_MS;
// How late a batch of fixes may come and still find the pressures that belong to it.
const KEPT_MS = 5 * MINUTE_MS;
// Long enough to outvote a gust, short enough to follow a lift.
const CURRENT_PRESSURE_MS = 2.5 * SECOND_MS;
const CLIMB_RATE_MS = 15 * SECOND_MS;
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
  if (!isPossiblePressure(reading.pressureHpa) || isCrowded(readings.pressures, reading))
    return false;
  const [last, { suspect }] = [readings.pressures.at(-1), readings];
  readings.suspect = null;
  if (!last) return true;
  const jumpM = Math.abs(riseM(last, reading));
  const elapsedS = Math.abs(reading.timeMs - last.timeMs) / SECOND_MS;
  if (jumpM <= GUST_M + FAST_CLIMB_MS * elapsedS) return true;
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
    altM: Number.isFinite(altM) ? altM : null,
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

/** The climb rate up to one of the pressures, or null when nothing comes shortly before it. */
export function climbRateMs(pressures, index) {
  const { timeMs } = pressures[index];
  const first = Math.min(byTime.left(pressures, timeMs - CLIMB_RATE_MS), index - 1);
  if (first < 0 || timeMs - pressures[first].timeMs > NEIGHBOUR_MS) return null;
  // The median of slopes across half the stretch shrugs off a gust.
  const stride = Math.ceil((index - first + 1) / 2);
  const slopes = [];
  for (let i = first; i + stride <= index; i++) {
    const [from, to] = [pressures[i], pressures[i + stride]];
    slopes.push((riseM(from, to) * SECOND_MS) / (to.timeMs - from.timeMs));
  }
  return median(slopes);
}
