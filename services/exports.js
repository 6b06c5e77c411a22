import {
  allTracksCsv,
  pressureHistoryCsv,
  snapshotText,
  trackCsv,
  trackGpx,
} from '../export/index.js';
import { isFresh } from './readings.js';

const SENSORS = ['pressure', 'temperature', 'humidity', 'light', 'battery'];

/** Everything that the user can share. Each resolves to false if the user backed out. */
export function createExports({ share, now, settings, readings, library, places, weather }) {
  const shareFile = (document) => share.shareFile(document).then(() => true);

  return {
    async snapshot() {
      const timeMs = now();
      const latest = readings.state.getState();
      const current = (name) => (isFresh(latest[name], timeMs) ? latest[name] : null);
      const fix = current('fix');
      const snapshot = {
        timeMs,
        fix,
        readings: Object.fromEntries(SENSORS.map((kind) => [kind, current(kind)?.value ?? null])),
        placeName: fix && (await places.nameTrack(fix.lat, fix.lon)),
      };
      return share.shareText(snapshotText(snapshot, settings.state.getState()));
    },
    trackGpx: (track) => shareFile(trackGpx(track, library.pagesOf)),
    trackCsv: (track) => shareFile(trackCsv(track, library.pagesOf)),
    allTracks: async () => shareFile(allTracksCsv(await library.list(), library.pagesOf)),
    pressureHistory: async () => shareFile(pressureHistoryCsv(await weather.history())),
  };
}
