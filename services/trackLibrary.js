import { createStore } from 'zustand/vanilla';
import { overviewFromRows } from '../recording/overviewFromRows.js';
import { indexTrack, rowsOfPart } from '../recording/trim.js';

/** Saved tracks, as the screens use them. `state.revision` goes up whenever one changes. */
export function createTrackLibrary({ tracks, places }) {
  const state = createStore(() => ({ revision: 0 }));
  const announceChange = () => state.setState(({ revision }) => ({ revision: revision + 1 }));

  function announced(result) {
    announceChange();
    return result;
  }

  /** Looks up a missing place name. A failure leaves it for the next time the track is opened. */
  async function namePlace(id) {
    const track = await tracks.find(id).catch(() => null);
    if (!track || track.placeName !== null) return;
    const name = await places.nameTrack(track.startLat, track.startLon);
    if (name) await tracks.setPlaceName(track.key, name).then(announceChange, () => {});
  }

  return {
    state,
    announceChange,
    list: tracks.list,
    find: tracks.find,
    pagesOf: tracks.pagesOf,
    namePlace,

    /** With its `overview` if that is stored, and otherwise null in its place. */
    async findWithOverview(id) {
      const track = await tracks.find(id);
      return track && { ...track, overview: await tracks.overviewOf(track) };
    },

    /** The thinned lines for a track's map and chart. */
    async overview(track) {
      const stored = await tracks.overviewOf(track);
      if (stored) return stored;
      const built = await overviewFromRows(track, tracks.placePagesOf(track));
      // On a full disk they are worked out again the next time.
      tracks.keepOverview(track, built).catch(() => {});
      return built;
    },

    /** What Trim previews a whole track's parts from. */
    index: (whole) => indexTrack(whole, tracks.placePagesOf(whole)),

    /** A finer overview of only a part, in the whole track's time. */
    closeUp: (index, part) =>
      overviewFromRows(
        index.whole,
        tracks.placePagesOf({ ...index.whole, ...rowsOfPart(index, part) }),
      ),

    trim: (track, part, index) => tracks.trim(track, part, index).then(announced),
    recalculate: (track, onProgress) => tracks.recalculate(track, onProgress).then(announced),
    rename: (track, name) => tracks.rename(track.key, name).then(announceChange),
    remove: (track) => tracks.remove(track.key).then(announceChange),
  };
}
