import { createStore } from 'zustand/vanilla';
import { altitudeProfile, mapLines } from '../recording/overview.js';
import { yieldToUi } from '../utils/yieldToUi.js';

/** Saved tracks, as the screens use them. `state.revision` goes up whenever one changes. */
export function createTrackLibrary({ tracks, places }) {
  const state = createStore(() => ({ revision: 0 }));
  const announceChange = () => state.setState(({ revision }) => ({ revision: revision + 1 }));

  return {
    state,
    announceChange,
    list: tracks.list,
    find: tracks.find,
    pagesOf: tracks.pagesOf,

    /** The thinned lines for a track's map and chart. */
    async overview(track) {
      const pages = [];
      for await (const page of tracks.pagesOf(track)) pages.push(page);
      const points = pages.flat();
      const lines = mapLines(points);
      await yieldToUi();
      return { lines, profile: altitudeProfile(points, Date.parse(track.startedAt)) };
    },

    rename: (track, name) => tracks.rename(track.key, name).then(announceChange),
    remove: (track) => tracks.remove(track.key).then(announceChange),

    /** Looks up a missing place name. A failure leaves it for the next time the track is opened. */
    async namePlace(id) {
      const track = await tracks.find(id).catch(() => null);
      if (!track || track.placeName !== null) return;
      const name = await places.nameTrack(track.startLat, track.startLon);
      if (name) await tracks.setPlaceName(track.key, name).then(announceChange, () => {});
    },
  };
}
