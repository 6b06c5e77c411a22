import { haversineM } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { POINT_ACCURACY_M, POINT_SPACING_M } from './limits.js';
import { trackStats } from './trackStats.js';

const round = (value, decimals) => (value == null ? null : Number(value.toFixed(decimals)));

export async function buildTrack(segments, { breathe } = {}) {
  const points = [];
  let durationS = 0;
  let endedAtMs = null;
  for (const [segment, { startMs, endMs, samples }] of segments.entries()) {
    for (const sample of samples) {
      if (sample.lat == null || sample.accuracyM > POINT_ACCURACY_M) continue;
      const point = {
        timeMs: Math.round(sample.timeMs),
        lat: round(sample.lat, 7),
        lon: round(sample.lon, 7),
        altM: round(sample.altM, 2),
        speedMs: round(sample.speedMs, 2),
        accuracyM: round(sample.accuracyM, 1),
        segment,
      };
      const last = points[points.length - 1];
      if (last && (point.timeMs <= last.timeMs || haversineM(last, point) < POINT_SPACING_M))
        continue;
      points.push(point);
    }
    endedAtMs = Math.max(startMs, endMs ?? points[points.length - 1]?.timeMs ?? startMs);
    durationS += (endedAtMs - startMs) / SECOND_MS;
    await breathe?.();
  }
  if (points.length < 2) return null;
  const times = { startedAtMs: segments[0].startMs, endedAtMs, durationS };
  return { points, stats: { ...times, movingS: durationS, gapS: 0, ...trackStats(points, times) } };
}
