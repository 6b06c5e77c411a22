// Worldwide data ships as one compressed text per band of latitude, from south to north. So it
// takes little room in the bundle, and a look-up unpacks only the few bands around it.
import { cumsum } from 'd3-array';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

// The spacing of the geoid's own grid.
export const BAND_DEG = 0.25;

/** The band's number, with the way through it as a fraction. */
export const bandAt = (lat) => (lat + 90) / BAND_DEG;

export const packBand = (value) =>
  btoa(strFromU8(deflateSync(strToU8(JSON.stringify(value)), { level: 9 }), true));

/** A function that gives `decode` of a band's value, worked out on first use. */
export function bandReader(packedBands, decode) {
  const bands = [];
  const unpack = (text) => JSON.parse(strFromU8(inflateSync(strToU8(atob(text), true))));
  return (band) => (bands[band] ??= decode(unpack(packedBands[band])));
}

/** Neighbouring values as differences in whole steps, which compress far better. */
export function toSteps(values, step) {
  const counts = values.map((value) => Math.round(value / step));
  return counts.map((count, index) => count - (counts[index - 1] ?? 0));
}

export const fromSteps = (steps, step) => cumsum(steps).map((count) => count * step);
