import KDBush from 'kdbush';

// Larger than the default: the index is built sooner, and a search still takes under a millisecond.
const PLACES_PER_LEAF = 256;

/** A spatial index for geokdbush, whose searches answer with positions in these arrays. */
export function indexPlaces({ lats, lons }) {
  const index = new KDBush(lats.length, PLACES_PER_LEAF);
  lats.forEach((lat, at) => index.add(lons[at], lat));
  return index.finish();
}
