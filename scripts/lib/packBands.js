// Writes what utils/latitudeBands.js reads.
import { deflateSync, strFromU8, strToU8 } from 'fflate';

export const packBand = (value) =>
  btoa(strFromU8(deflateSync(strToU8(JSON.stringify(value)), { level: 9 }), true));

/** Neighbouring values as differences in whole steps, which compress far better. */
export function toSteps(values, step) {
  const counts = values.map((value) => Math.round(value / step));
  return counts.map((count, index) => count - (counts[index - 1] ?? 0));
}
