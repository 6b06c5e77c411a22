// Worldwide data ships as one compressed text per band of latitude, from south to north. So it
// takes little room in the bundle, and a look-up unpacks only the few bands around it.
import { cumsum } from 'd3-array';
import { inflateSync, strFromU8, strToU8 } from 'fflate';

// The spacing of the geoid's own grid.
export const BAND_DEG = 0.25;

/** The band's number, with the way through it as a fraction. */
export const bandAt = (lat) => (lat + 90) / BAND_DEG;

/** A function that gives `decode` of a band's value, worked out on first use. */
export function bandReader(packedBands, decode) {
  const bands = [];
  const unpack = (text) => JSON.parse(strFromU8(inflateSync(strToU8(atob(text), true))));
  return (band) => (bands[band] ??= decode(unpack(packedBands[band])));
}

/** Values are stored as differences in whole steps. */
export const fromSteps = (steps, step) => cumsum(steps).map((count) => count * step);
