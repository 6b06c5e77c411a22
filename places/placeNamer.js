import { least, range } from 'd3-array';
import { METRES_PER_DEGREE, haversineM } from '../utils/geo.js';
import { bandAt, bandReader, fromSteps } from '../utils/latitudeBands.js';
import { yieldToUi } from '../utils/yieldToUi.js';
import placeList from './placeList.json' with { type: 'json' };

// Further away, a name would mislead more than "Unknown place" does.
const MAX_DISTANCE_M = 50_000;
const REACH_DEG = MAX_DISTANCE_M / METRES_PER_DEGREE;

/** The `{ name, lat, lon }` entries in a band of latitude. */
export const placesIn = bandReader(placeList.bands, ([names, ...steps]) => {
  const [lats, lons] = steps.map((each) => fromSteps(each, placeList.stepDeg));
  return names.map((name, index) => ({ name, lat: lats[index], lon: lons[index] }));
});

/** Offline place names. */
export const placeNamer = {
  async lookup(lat, lon) {
    if (!Number.isFinite(lat) || !Number.isFinite(lon)) return null;
    const distanceM = (place) => haversineM({ lat, lon }, place);
    const [south, north] = [lat - REACH_DEG, lat + REACH_DEG].map(bandAt);
    const candidates = [];
    for (const band of range(Math.max(0, Math.floor(south)), Math.min(north, bandAt(90)))) {
      candidates.push(least(placesIn(band), distanceM));
      await yieldToUi();
    }
    const nearest = least(candidates.filter(Boolean), distanceM);
    return nearest && distanceM(nearest) <= MAX_DISTANCE_M ? nearest.name : null;
  },
};
