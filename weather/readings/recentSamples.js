import { median } from 'd3-array';
import { MINUTE_MS, SECOND_MS } from '../../utils/time.js';
import { standardAltitudeM } from '../../sensing/atmosphere.js';
import { screenGpsHeightM, screenPressureHpa } from '../../sensing/screening.js';
import { NEIGHBOUR_MS, byTime, since } from '../timeSeries.js';

// The last few minutes of samples, screened and in time order.

// A jump beyond a gust plus a fast lift is held back until the next reading bears it out.
const GUST_M = 10;
const FASTEST_LIFT_MPS = 10;
// Android can report at 5 Hz, which adds cost and no knowledge.
const MIN_SPACING_MS = 0.8 * SECOND_MS;
// How late a batch of fixes may come and still find the pressures that belong to it.
const KEPT_MS = 5 * MINUTE_MS;
// Long enough to outvote a gust, short enough to follow a lift.
const CURRENT_PRESSURE_MS = 2.5 * SECOND_MS;
// A clock that has been behind the log for this long has been set back for good.
const SET_BACK_MS = 10 * SECOND_MS;

export const NO_READINGS = { pressures: [], fixes: [], suspect: null };

export const lastReadingMs = ({ pressures }) => pressures.at(-1)?.timeMs ?? null;

const isFix = ({ lat, lon }) =>
  Number.isFinite(lat) && Number.isFinite(lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

/** The items within minutes of a new one, and that one. A wild time thus goes with the next item. */
function withRecent(items, item) {
  const indexAt = (ms) => byTime.right(items, item.timeMs + ms);
  const [from, at, to] = [-KEPT_MS - 1, 0, KEPT_MS].map(indexAt);
  return items.slice(from, at).concat(item, items.slice(at, to));
}

export const riseM = (from, to) =>
  standardAltitudeM(to.pressureHpa) - standardAltitudeM(from.pressureHpa);

/** Whether a reading `isTaken`. A jump in pressure, or back in time, is first held as a `suspect`. */
export function screenPressure({ pressures, suspect }, reading) {
  const last = pressures.at(-1);
  const elapsedMs = reading.timeMs - last?.timeMs;
  const isBehind = elapsedMs < -NEIGHBOUR_MS;
  if (screenPressureHpa(reading) === null) return { isTaken: false, suspect };
  if (isBehind && suspect?.timeMs <= reading.timeMs) {
    const isTaken = reading.timeMs - suspect.timeMs >= SET_BACK_MS;
    return { isTaken, suspect: isTaken ? null : suspect };
  }
  if (elapsedMs < MIN_SPACING_MS) return { isTaken: false, suspect: isBehind ? reading : suspect };
  const jumpM = last ? Math.abs(riseM(last, reading)) : 0;
  const isWild = jumpM > GUST_M + (FASTEST_LIFT_MPS * elapsedMs) / SECOND_MS;
  const isTaken = !isWild || Boolean(suspect && Math.abs(riseM(suspect, reading)) < jumpM);
  return { isTaken, suspect: isTaken ? null : reading };
}

export const addPressure = (readings, reading) => ({
  ...readings,
  pressures: withRecent(readings.pressures, reading),
});

export function addFix(readings, { timeMs, lat, lon, altM, speedMs, accuracyM, altAccuracyM }) {
  const nearest = readings.fixes[byTime.center(readings.fixes, timeMs)];
  const isOld = lastReadingMs(readings) - timeMs > KEPT_MS;
  if (!isFix({ lat, lon }) || isOld || Math.abs(timeMs - nearest?.timeMs) < MIN_SPACING_MS)
    return readings;
  const positive = (value) => (Number.isFinite(value) && value > 0 ? value : null);
  const fix = {
    timeMs,
    lat,
    lon,
    altM: screenGpsHeightM({ altM, altAccuracyM }),
    speedMs: Number.isFinite(speedMs) && speedMs >= 0 ? speedMs : null,
    accuracyM: positive(accuracyM),
    altAccuracyM: positive(altAccuracyM),
  };
  return { ...readings, fixes: withRecent(readings.fixes, fix) };
}

export function currentPressureHpa({ pressures }) {
  const latest = since(pressures, pressures.at(-1).timeMs - CURRENT_PRESSURE_MS);
  return latest.length < 3
    ? latest.at(-1).pressureHpa
    : median(latest.map((reading) => reading.pressureHpa));
}
