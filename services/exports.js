import * as documents from '../export/index.js';
import { SENSORS, isFresh } from './latestReadings.js';

/**
 * Everything that the user can share. Each takes `{ track, onPrepared }`, calls the latter just
 * before the share dialog opens, and resolves to false if the user is known to have backed out.
 */
export function createExports({ share, now, settings, readings, library, places, weather }) {
  const file =
    (toDocument) =>
    async ({ track, onPrepared } = {}) => {
      await share.shareFile(await toDocument(track), onPrepared);
      return true;
    };

  return {
    async snapshot({ whyNoFix, onPrepared }) {
      const timeMs = now();
      const latest = readings.state.getState();
      const current = (name) => (isFresh(latest[name], timeMs) ? latest[name] : null);
      const kinds = SENSORS.filter((kind) => latest[kind]?.available || latest[kind]?.isRefused);
      const values = Object.fromEntries(kinds.map((kind) => [kind, current(kind)?.value]));
      const fix = current('fix');
      const placeName = fix && (await places.nameTrack(fix.lat, fix.lon));
      const snapshot = { timeMs, fix, whyNoFix, values, placeName };
      onPrepared();
      return share.shareText(documents.snapshotText(snapshot, settings.state.getState()));
    },
    trackGpx: file((track) => documents.trackGpx(track, library.pagesOf)),
    trackCsv: file((track) => documents.trackCsv(track, library.pagesOf)),
    allTracks: file(async () => documents.allTracksCsv(await library.list(), library.pagesOf)),
    pressureHistory: file(async () => documents.pressureHistoryCsv(await weather.history())),
  };
}
