import { median } from 'd3-array';
import { MINUTE_MS, SECOND_MS } from '../../utils/time.js';
import { standardAltitudeM } from '../../sensing/atmosphere.js';
import { screenFix } from '../../sensing/screenFix.js';
import { screenPressureHpa } from '../../sensing/screening.js';
import { NEIGHBOUR_MS, since } from '../timeSeries.js';

// A jump beyond a gust plus a fast lift is held back until the next reading bears it out.
const JUMP = { gustM: 10, liftMps: 10 };
// Android can report at 5 Hz, which adds cost and no knowledge.
const SPACING_MS = 0.8 * SECOND_MS;
// How late a batch of fixes may come and still find the pressures that belong to it.
const KEPT_MS = 5 * MINUTE_MS;
// Long enough to outvote a gust, short enough to follow a lift.
const CURRENT_PRESSURE_MS = 2.5 * SECOND_MS;
// A clock that has been behind the log for this long has been set back for good.
const SET_BACK_MS = 10 * SECOND_MS;

export const lastReadingMs = ({ pressures }) => pressures.at(-1)?.timeMs ?? null;

/** The `pressures` with the sample's. A jump in pressure, or back in time, is first held as a `suspect`. */
export function addPressure({ pressures, suspect }, { timeMs, pressureHpa }) {
  const [reading, last] = [{ timeMs, pressureHpa }, pressures.at(-1)];
  const elapsedMs = timeMs - last?.timeMs;
  const isBehind = elapsedMs < -NEIGHBOUR_MS;
  const heldMs = timeMs - suspect?.timeMs;
  const isSpare = isBehind ? heldMs >= 0 && heldMs < SET_BACK_MS : elapsedMs < SPACING_MS;
  if (isSpare || screenPressureHpa(reading) === null) return { pressures, suspect };
  const altM = standardAltitudeM(pressureHpa);
  const jumpM = (from) => Math.abs(altM - standardAltitudeM(from?.pressureHpa));
  const isWild = isBehind || jumpM(last) > JUMP.gustM + (JUMP.liftMps * elapsedMs) / SECOND_MS;
  const isBorneOut = heldMs >= 0 && (isBehind || jumpM(suspect) < jumpM(last));
  if (isWild && !isBorneOut) return { pressures, suspect: reading };
  const earlier = isBehind ? [] : since(pressures, timeMs - KEPT_MS);
  return { pressures: [...earlier, reading], suspect: null };
}

export function addFix(fixes, sample) {
  const fix = screenFix(sample);
  const isSpare = !fix || fixes.some(({ timeMs }) => Math.abs(timeMs - fix.timeMs) < SPACING_MS);
  return isSpare ? fixes : [...fixes.slice(-KEPT_MS / SECOND_MS), fix];
}

export function currentPressureHpa({ pressures }) {
  const latest = since(pressures, pressures.at(-1).timeMs - CURRENT_PRESSURE_MS);
  return median(latest.length < 3 ? latest.slice(-1) : latest, (reading) => reading.pressureHpa);
}
