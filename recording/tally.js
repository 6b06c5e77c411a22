import { haversineM } from '../utils/geo.js';
import { thinRun } from '../utils/thinRun.js';
import { SECOND_MS } from '../utils/time.js';
import { slide } from './conditioning/window.js';
import { MAX_SPEED_MPS } from './limits.js';
import { POINTS, createPointWindow } from './pointChoice.js';
import { addHeight, addPoint, createTrackStats, trackStatsOf } from './trackStats.js';

// Adds up a track from its segments' conditioned rows, keeping only the part that a trim leaves.

// A shorter loss of signal, or one that ends nearer to where it began, changes no figure much.
const GAP = { shortestS: 60, shortestM: 50 };
// A sensor that gave a smaller share of the heights is not named as their source.
const LEAST_SOURCE_SHARE = 0.05;
// More slices would be finer than the line that draws them.
const SPARKLINE_SLICES = 64;

export const createTally = ({ fromS = 0, toS = null }) => ({
  trim: {
    fromMs: Math.round(fromS * SECOND_MS),
    toMs: toS === null ? null : Math.round(toS * SECOND_MS),
  },
  recordedMs: 0,
  clockMs: null,
  segmentCount: 0,
  segment: null,
  segmentStarts: [],
  endedAtMs: null,
  durationS: 0,
  gapS: 0,
  gapM: 0,
  heightCounts: { barometer: 0, gps: 0 },
  hasDiscardedSpeeds: false,
  isTooShort: true,
  stats: null,
  sparkline: [],
});

function openSegment({ trim, recordedMs, clockMs, segmentCount }, startMs) {
  // The clock may have been set back while the app was closed.
  const shiftMs = clockMs === null ? 0 : Math.max(0, clockMs + 1 - startMs);
  const skippedMs = Math.max(0, trim.fromMs - recordedMs);
  return {
    index: segmentCount,
    shiftMs,
    fromMs: startMs + shiftMs + skippedMs,
    toMs: trim.toMs === null ? Number.MAX_SAFE_INTEGER : startMs + shiftMs + trim.toMs - recordedMs,
    recordedS: (recordedMs + skippedMs) / SECOND_MS,
    isEmpty: true,
    lastFix: null,
    pointCount: 0,
    points: createPointWindow(segmentCount),
  };
}

/** Counts the time since the last fix if it was a gap. At Start and Stop there is no `fix`. */
function countGap(tally, timeMs, fix) {
  const { lastFix, fromMs } = tally.segment;
  const gapS = (timeMs - (lastFix?.timeMs ?? fromMs)) / SECOND_MS;
  if (gapS < GAP.shortestS) return;
  const gapM = lastFix && fix ? haversineM(lastFix, fix) : null;
  if (gapM !== null && gapM < GAP.shortestM) return;
  tally.gapS += gapS;
  tally.gapM += gapM ?? 0;
}

function countRows(tally, rows) {
  const { segment, heightCounts, sparkline } = tally;
  let x = heightCounts.barometer + heightCounts.gps;
  for (const row of rows) {
    if (row.source) {
      heightCounts[row.source]++;
      sparkline.push({ x: x++, y: row.altM });
    }
    if (!row.isFix) continue;
    countGap(tally, row.timeMs, row);
    if (row.speedMps > MAX_SPEED_MPS) tally.hasDiscardedSpeeds = true;
    segment.lastFix = row;
  }
  // The span doubles, so that each new slice is made of whole old ones.
  tally.sparkline = thinRun(sparkline, 2 ** Math.ceil(Math.log2(x)), SPARKLINE_SLICES);
}

/**
 * Takes in the next rows of the segment that began at `startMs`, and with `endMs` closes it. The
 * points and heights that become final are added to `settled`.
 */
export function addRows(tally, { startMs, rows, endMs }, settled) {
  const segment = (tally.segment ??= openSegment(tally, startMs));
  const { index, fromMs, toMs, shiftMs, recordedS } = segment;
  const shifted = shiftMs ? rows.map((row) => ({ ...row, timeMs: row.timeMs + shiftMs })) : rows;
  const kept = shifted.filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs);
  // The track starts with the first segment that the trim leaves anything of.
  if (segment.isEmpty && !tally.segmentStarts.length) tally.stats = createTrackStats(fromMs);
  segment.isEmpty &&= !kept.length;
  countRows(tally, kept);

  for (const place of slide(segment.points, POINTS, kept, endMs !== null)) {
    const isPoint = 'lat' in place;
    (isPoint ? addPoint : addHeight)(tally.stats, place);
    (isPoint ? settled.points : settled.heights).push(place);
    if (isPoint && ++segment.pointCount > 1) tally.isTooShort = false;
  }
  if (endMs === null) return;

  const untilMs = Math.min(endMs + shiftMs, toMs);
  if (!segment.isEmpty || untilMs > fromMs) {
    tally.segmentStarts.push({ segment: index, timeMs: fromMs, recordedS });
    countGap(tally, untilMs, null);
    tally.durationS += (untilMs - fromMs) / SECOND_MS;
    tally.endedAtMs = untilMs;
  }
  tally.recordedMs += endMs - startMs;
  tally.clockMs = endMs + shiftMs;
  tally.segmentCount++;
  tally.segment = null;
}

function heightSourceOf({ barometer, gps }) {
  if (!barometer && !gps) return null;
  if (Math.min(barometer, gps) >= LEAST_SOURCE_SHARE * (barometer + gps)) return 'both';
  return barometer > gps ? 'barometer' : 'gps';
}

/** The figures of a tally whose segments are all closed. */
export function statsOf(tally) {
  const { segmentStarts, endedAtMs, durationS, gapS, gapM, hasDiscardedSpeeds } = tally;
  const stats = trackStatsOf(tally.stats, durationS);
  const movingS = Math.min(stats.movingS, durationS);
  // A mean is reached at some moment, even if it was one without a point.
  const movingMps = stats.distanceM / movingS;
  return {
    ...stats,
    minSpeedMs: stats.minSpeedMs && Math.min(stats.minSpeedMs, stats.avgSpeedMs),
    maxSpeedMs:
      movingMps <= MAX_SPEED_MPS ? Math.max(stats.maxSpeedMs, movingMps) : stats.maxSpeedMs,
    startedAtMs: segmentStarts[0].timeMs,
    endedAtMs,
    durationS,
    movingS,
    gapS,
    gapM,
    heightSource: heightSourceOf(tally.heightCounts),
    hasDiscardedSpeeds,
    segmentStarts,
  };
}
