import { atKnownHeight } from './altimeter/calibration.js';
import { TENDENCY_SPAN_MS } from './change.js';
import { lookOf } from './looks/look.js';
import { NEW_STATION, addSample } from './station.js';
import { withOpenMinute } from './view.js';

export const VERSION = 4;
// The rows have heights and no positions: they were somewhere within reach of the last one.
const ROUGH_FIX = { accuracyM: 50, altAccuracyM: 6, speedMs: null };

/** The warnings in a state of any version. Up to version 3, there was only the last alert. */
function warningsIn({ warnings = NEW_STATION.warnings, episode, lastAlert = episode?.alert }) {
  if (!lastAlert) return warnings;
  const { timeMs } = lastAlert;
  const inVersion1 = { fallTimeMs: episode?.fallingMs, isDismissed: episode?.dismissed };
  return {
    alerts: [{ fromMs: timeMs - TENDENCY_SPAN_MS, toMs: timeMs, ...lastAlert }],
    episode: episode?.alert ? { ...inVersion1, ...episode, hasAlert: true, question: null } : null,
  };
}

const curveHpaOf = (station) => lookOf(withOpenMinute(station)).curveHpa;

/** A station from the last rows of the history, with the calibration and alerts of `stored`. */
function rebuild(stored, rows, looks) {
  const { calibration = null, lastGap = null } = stored;
  const region = { ...(stored.settled?.spot ?? looks.at(-1)?.spot), ...ROUGH_FIX };
  let station = NEW_STATION;
  const curveHpa = rows.map((row) => {
    station = addSample(station, { ...region, ...row });
    return curveHpaOf(station);
  });
  // The new curve goes on from the stored one, whose last hours earlier formats held back.
  const joint = rows.findLastIndex(({ weatherHpa }) => weatherHpa !== null);
  const liftHpa = joint < 0 ? 0 : rows[joint].weatherHpa - curveHpa[joint];
  if (station.settled) station.settled.curve.baseHpa += liftHpa;
  const filled = rows.map((row, i) => ({ ...row, weatherHpa: curveHpa[i] + liftHpa }));
  const unsaved = { rows: filled.slice(joint + 1), edits: [] };

  const last = calibration && rows.findLast((row) => (row.knownAltM ?? row.altM) !== null);
  const known = last && atKnownHeight(last.pressureHpa, last.knownAltM ?? last.altM, calibration);
  const open = station.open && { ...station.open, known };
  return { ...station, open, looks, unsaved, calibration, lastGap, warnings: warningsIn(stored) };
}

/** The stored station. If it is of another version or doesn't work, it is rebuilt from `lastRows()`. */
export async function fromStoredState({ version, barometer = {} }, looks, lastRows) {
  const station = { ...NEW_STATION, ...barometer, looks };
  try {
    if (version === VERSION && Number.isFinite(curveHpaOf(station))) return station;
  } catch {
    // The history holds all that the filter needs.
  }
  return rebuild(barometer, await lastRows(), looks);
}
