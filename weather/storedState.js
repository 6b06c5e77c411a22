import { strFromU8, strToU8 } from 'fflate';
import { reduceLevelHpa, toLevelHpa } from '../sensing/atmosphere.js';
import { TENDENCY_SPAN_MS } from './change.js';
import { atKnownHeight } from './edits.js';
import { NEW_STATION, addSample } from './station.js';
import { viewOf } from './view.js';

const VERSION = 4;
// Besides the open minute, the climb rate needs this many readings under the weather watch.
const EARLIER_READINGS = 2;
const ROUGH_FIX = { accuracyM: 50, altAccuracyM: 6, speedMs: null };

// As text, a covariance would be four times the size. With fewer bits, it would not stay positive.
function pack(covariance) {
  const lowerHalf = new Float64Array([].concat(...covariance.map((row, i) => row.slice(0, i + 1))));
  return btoa(strFromU8(new Uint8Array(lowerHalf.buffer), true));
}

function unpack(text, means) {
  const half = new Float64Array(strToU8(atob(text), true).buffer);
  const at = (i, j) => (j <= i ? half[(i * (i + 1)) / 2 + j] : at(j, i));
  return means.map((_, i) => means.map((__, j) => at(i, j)));
}

function convertFilters({ settled, answer, ...station }, convert) {
  const convertAll = (estimate) => ({
    ...estimate,
    hypotheses: estimate.hypotheses.map(({ filter: { means, covariance }, ...one }) => ({
      ...one,
      filter: { means, covariance: convert(covariance, means) },
    })),
  });
  return {
    ...station,
    settled: settled && convertAll(settled),
    answer: answer && { ...answer, before: convertFilters(answer.before, convert) },
  };
}

/** The station as text of a bounded size. Its looks are stored with the history. */
export function toStoredState({ looks, readings, ...station }) {
  const pressures = readings.pressures.filter(
    (_, i, all) => !(all[i + EARLIER_READINGS]?.timeMs < station.open.startMs),
  );
  const barometer = convertFilters({ ...station, readings: { ...readings, pressures } }, pack);
  return JSON.stringify({ version: VERSION, barometer });
}

/** The warnings in a state of any version. Up to version 3, there was only the last alert. */
function warningsIn({ warnings, episode, lastAlert = episode?.alert }) {
  if (!lastAlert) return warnings ?? NEW_STATION.warnings;
  const { timeMs } = lastAlert;
  const {
    alert,
    fallingMs,
    fallTimeMs = fallingMs,
    dismissed,
    isDismissed = dismissed,
  } = episode ?? {};
  return {
    alerts: [{ fromMs: timeMs - TENDENCY_SPAN_MS, toMs: timeMs, ...lastAlert }],
    episode: alert ? { hasAlert: true, fallTimeMs, isDismissed } : null,
  };
}

/** A station from the last rows of the history, with the calibration and alerts of `stored`. */
function rebuild(stored, rows, looks) {
  const { calibration = null, lastGap = null, settled } = stored;
  const heightOf = (row) => row.knownAltM ?? row.altM;
  const placed = rows.filter((row) => heightOf(row) !== null);
  const [charted, last] = [placed.findLast((row) => row.weatherHpa !== null), placed.at(-1)];
  const seaHpa = charted && reduceLevelHpa(toLevelHpa(charted.pressureHpa), heightOf(charted));
  let station = { ...NEW_STATION, looks, zeroHpa: charted ? seaHpa - charted.weatherHpa : null };
  // The rows have heights and no positions: they were somewhere within reach of the last one.
  const region = { ...(settled?.spot ?? looks.at(-1)?.place), ...ROUGH_FIX };
  for (const row of rows) ({ station } = addSample(station, { ...region, ...row }));
  return {
    ...station,
    calibration,
    lastGap,
    warnings: warningsIn(stored),
    ...(calibration &&
      last && { open: atKnownHeight(station.open, last.pressureHpa, heightOf(last)) }),
  };
}

/** The stored station. If it is of another version or doesn't work, it is rebuilt from `lastRows()`. */
export async function fromStoredState(text, looks, lastRows) {
  let stored = {};
  try {
    const { version, barometer } = JSON.parse(text);
    stored = { ...barometer };
    const station = version === VERSION && { ...convertFilters(stored, unpack), looks };
    if (station && Number.isFinite(viewOf(station).look.curveHpa)) return station;
  } catch {
    // The history holds all that the filter needs.
  }
  return rebuild(stored, await lastRows(), looks);
}
