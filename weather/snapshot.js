import { strFromU8, strToU8 } from 'fflate';
import { createFilter } from '../sensing/kalman.js';
import { currentEstimate } from './barometer.js';
import { viewOf } from './readOut.js';
import { byTime } from './readings.js';
import { fromVersion1 } from './snapshotVersion1.js';

const VERSION = 2;
// Besides the open minute, the climb rate needs this many readings under the weather watch.
const EARLIER_READINGS = 2;

// As text, the filters' numbers would be four times the size.
const pack = (numbers) => btoa(strFromU8(new Uint8Array(new Float32Array(numbers).buffer), true));
const unpack = (text) => Array.from(new Float32Array(strToU8(atob(text), true).buffer));

function packFilter({ means, covariance }) {
  const lowerHalf = covariance.map((row, i) => row.slice(0, i + 1));
  return { means: pack(means), covariance: pack([].concat(...lowerHalf)) };
}

function unpackFilter(packed) {
  const [means, half] = [unpack(packed.means), unpack(packed.covariance)];
  const at = (i, j) => half[(i * (i + 1)) / 2 + j];
  const covariance = means.map((_, i) => means.map((_, j) => (j <= i ? at(i, j) : at(j, i))));
  return { ...createFilter([]), means, covariance };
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

/** The barometer as text of a bounded size. */
export function toSnapshot(barometer) {
  const { readings, open, settled } = barometer;
  const first = Math.max(0, byTime.left(readings.pressures, open.startMs) - EARLIER_READINGS);
  return JSON.stringify({
    version: VERSION,
    barometer: {
      ...barometer,
      readings: { ...readings, pressures: readings.pressures.slice(first) },
      settled: convert(settled, packFilter, packMinutes),
    },
  });
}

/** The barometer in a snapshot, or null if there is none or it doesn't work. */
export function fromSnapshot(text) {
  try {
    const { version, barometer: stored } = JSON.parse(text);
    const barometer =
      version === 1
        ? fromVersion1(stored)
        : { ...stored, settled: convert(stored.settled, unpackFilter, unpackMinutes) };
    const { altimeter } = viewOf(currentEstimate(barometer), barometer.calibration);
    return version <= VERSION && Number.isFinite(altimeter.seaLevelHpa) ? barometer : null;
  } catch {
    return null;
  }
}
