import { BAND_DEG, bandAt, bandReader, fromSteps } from '../utils/latitudeBands.js';
import geoid from './geoidGrid.json' with { type: 'json' };

const rowAt = bandReader(geoid.rows, (steps) => fromSteps(steps, geoid.stepM));

function interpolate(position, valueAt) {
  const [below, above] = [valueAt(Math.floor(position)), valueAt(Math.ceil(position))];
  return below + (above - below) * (position % 1);
}

/** How far sea level lies above the WGS 84 ellipsoid, by EGM96. */
export const geoidHeightM = (lat, lon) =>
  interpolate(bandAt(lat), (row) =>
    interpolate((lon + 180) / BAND_DEG, (column) => rowAt(row)[column]),
  );
