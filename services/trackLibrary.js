import { range } from 'd3-array';
import { createStore } from 'zustand/vanilla';
import { buildOverview } from '../recording/overview.js';

// A longer track takes over a tenth of a second to thin, so a few of its points stand in meanwhile.
const SKETCH = { abovePoints: 3000, points: 100 };

/** Saved tracks, as the screens use them. `state.revision` goes up whenever one changes. */
export function createTrackLibrary({ tracks, places }) {
  const state = createStore(() => ({ revision: 0 }));
  const announceChange = () => state.setState(({ revision }) => ({ revision: revision + 1 }));

  /** Looks up a missing place name. A failure leaves it for the next time the track is opened. */
  async function namePlace(id) {
    const track = await tracks.find(id).catch(() => null);
    if (!track || track.placeName !== null) return;
    const name = await places.nameTrack(track.startLat, track.startLon);
    if (name) await tracks.setPlaceName(track.key, name).then(announceChange, () => {});
  }

  async function sketchOf(track) {
    const positions = range(SKETCH.points).map((index) =>
      Math.round((index * (track.pointCount - 1)) / (SKETCH.points - 1)),
    );
    const { lines, altitude, speed } = await buildOverview(
      track,
      [await tracks.pointsAt(track, positions)],
      [],
    );
    return { lines, altitude, speed };
  }

  return {
    state,
    announceChange,
    list: tracks.list,
    find: tracks.find,
    pagesOf: tracks.pagesOf,
    namePlace,

    /** The thinned lines for a track's map and chart. They are worked out once, and then stored. */
    async overview(track, onSketch) {
      const stored = await tracks.overviewOf(track);
      if (stored) return stored;
      if (onSketch && track.pointCount > SKETCH.abovePoints) onSketch(await sketchOf(track));
      const built = await buildOverview(track, tracks.pagesOf(track), tracks.heightPagesOf(track));
      // On a full disk they are worked out again the next time.
      tracks.keepOverview(track, built).catch(() => {});
      return built;
    },

    async trim(track, part, onProgress) {
      const isDone = await tracks.trim(track, part, onProgress);
      announceChange();
      return isDone;
    },

    rename: (track, name) => tracks.rename(track.key, name).then(announceChange),
    remove: (track) => tracks.remove(track.key).then(announceChange),
  };
}
