import { median } from 'd3-array';
import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { standardAltitudeM } from '../sensing/atmosphere.js';
import { screenGpsHeightM, screenPressureHpa } from '../sensing/screening.js';
import { byTime, since } from './timeSeries.js';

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

export const createReadings = () => ({ pressures: [], fixes: [], suspect: null });

const isFix = ({ lat, lon }) =>
  Number.isFinite(lat) && Number.isFinite(lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

function keepRecent(items, item) {
  items.splice(byTime.right(items, item.timeMs), 0, item);
  while (items[0].timeMs < items.at(-1).timeMs - KEPT_MS) items.shift();
}

export const riseM = (from, to) =>
  standardAltitudeM(to.pressureHpa) - standardAltitudeM(from.pressureHpa);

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
  const nearest = readings.fixes[byTime.center(readings.fixes, timeMs)];
  if (!isFix({ lat, lon }) || Math.abs(timeMs - nearest?.timeMs) < MIN_SPACING_MS) return;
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
