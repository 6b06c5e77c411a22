import { strFromU8, strToU8 } from 'fflate';
import { viewOf } from './readOut.js';
import { fromVersion1 } from './storedStateVersion1.js';
import { byTime } from './timeSeries.js';

const VERSION = 3;
// Version 2's filters had two more states, for the drift and the lag of GPS height.
const DROPPED_STATES = { 2: [8, 9], 3: [] };
// Besides the open minute, the climb rate needs this many readings under the weather watch.
const EARLIER_READINGS = 2;

// As text, the filters' numbers would be four times the size.
const pack = (numbers) => btoa(strFromU8(new Uint8Array(new Float32Array(numbers).buffer), true));
const unpack = (text) => Array.from(new Float32Array(strToU8(atob(text), true).buffer));

function packFilter({ means, covariance }) {
  const lowerHalf = covariance.map((row, i) => row.slice(0, i + 1));
  return { means: pack(means), covariance: pack([].concat(...lowerHalf)) };
}

function unpackFilter(packed, version) {
  const [means, half] = [unpack(packed.means), unpack(packed.covariance)];
  const states = [...means.keys()].filter((state) => !DROPPED_STATES[version].includes(state));
  const at = (i, j) => (j <= i ? half[(i * (i + 1)) / 2 + j] : at(j, i));
  const covariance = states.map((i) => states.map((j) => at(i, j)));
  return { means: states.map((i) => means[i]), covariance };
}

// Each minute is kept as its time after the first, and its value.
const packMinutes = (minutes) => ({
  firstMs: minutes[0].timeMs,
  afterMs: minutes.map(({ timeMs }) => timeMs - minutes[0].timeMs),
  sketchHpa: pack(minutes.map(({ sketchHpa }) => sketchHpa)),
});

const unpackMinutes = ({ firstMs, afterMs, sketchHpa }) =>
  unpack(sketchHpa).map((hpa, i) => ({ timeMs: firstMs + afterMs[i], sketchHpa: hpa }));

const convert = (settled, convertFilter, convertMinutes) =>
  settled && {
    ...settled,
    hypotheses: settled.hypotheses.map((one) => ({ ...one, filter: convertFilter(one.filter) })),
    curve: { ...settled.curve, minutes: convertMinutes(settled.curve.minutes) },
  };

/** The station as text of a bounded size. */
export function toStoredState(station) {
  const { readings, open } = station;
  const first = Math.max(0, byTime.left(readings.pressures, open.startMs) - EARLIER_READINGS);
  const recent = { ...readings, pressures: readings.pressures.slice(first) };
  const settled = convert(station.settled, packFilter, packMinutes);
  return JSON.stringify({ version: VERSION, barometer: { ...station, readings: recent, settled } });
}

/** The station in a stored state of any version, or null if there is none or it doesn't work. */
export function fromStoredState(text) {
  try {
    const { version, barometer: stored } = JSON.parse(text);
    const unpackSettled = () =>
      convert(stored.settled, (packed) => unpackFilter(packed, version), unpackMinutes);
    const station = version === 1 ? fromVersion1(stored) : { ...stored, settled: unpackSettled() };
    const { seaLevelHpa } = viewOf(station).altimeter;
    return version <= VERSION && Number.isFinite(seaLevelHpa) ? station : null;
  } catch {
    return null;
  }
}
