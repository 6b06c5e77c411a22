import { around } from 'geokdbush';
import loadPlaceList from './loadPlaceList.cjs';
import { unpackPlaces } from './packedPlaces.js';
import { indexPlaces } from './placeIndex.js';

// Further away, a name would mislead more than "Unknown place" does.
const MAX_DISTANCE_KM = 50;

let gazetteer;

function loadGazetteer() {
  const places = unpackPlaces(loadPlaceList());
  return { names: places.names, index: indexPlaces(places) };
}

/** Offline place names. The list is loaded and indexed by the first lookup, not at launch. */
export const placeNamer = {
  async lookup(lat, lon) {
    if (!Number.isFinite(lat) || !Number.isFinite(lon)) return null;
    gazetteer ??= loadGazetteer();
    const [nearest] = around(gazetteer.index, lon, lat, 1, MAX_DISTANCE_KM);
    return gazetteer.names[nearest] ?? null;
  },
};
