import { haversineM } from '../utils/geo.js';
import { thinRun } from '../utils/thinRun.js';
import { SECOND_MS } from '../utils/time.js';
import { slide } from './conditioning/window.js';
import { MAX_SPEED_MPS } from './limits.js';
import { POINTS, createPointWindow } from './pointChoice.js';
import { addPlace, createTrackStats, isPoint, trackStatsOf, withMeanSpeeds } from './trackStats.js';

// Adds up a track from its segments' conditioned rows.

// A shorter loss of signal, or one that ends nearer to where it began, changes no figure much.
const GAP = { shortestS: 60, shortestM: 50 };
// A spoofed receiver stands within this reach. So many places hold some 450 m of climbing.
const NOWHERE = { withinM: 50, mostPlaces: 150 };
// A sensor that gave a smaller share of the heights is not named as their source.
const LEAST_SOURCE_SHARE = 0.05;
// More slices would be finer than the line that draws them.
const SPARKLINE_SLICES = 64;

export const createTally = () => ({
  durationS: 0,
  clockMs: null,
  lineCount: 0,
  segment: null,
  segmentStarts: [],
  movingS: 0,
  gapS: 0,
  gapM: 0,
  heightCounts: { barometer: 0, gps: 0 },
  hasDiscardedSpeeds: false,
  isTooShort: true,
  stats: null,
  sparkline: [],
});

/** A line is the points that share a `segment`: Start, Resume and a jump each begin one. */
const openLine = (tally, isAfterJump) => ({
  isAfterJump,
  window: createPointWindow(tally.lineCount++, tally.movingS),
  // Its places wait here until it has gone somewhere.
  held: [],
  pointCount: 0,
});

function openSegment(tally, startMs) {
  const { durationS, clockMs, lineCount } = tally;
  // The clock may have been set back while the app was closed.
  const shiftMs = clockMs === null ? 0 : Math.max(0, clockMs + 1 - startMs);
  const fromMs = startMs + shiftMs;
  tally.segmentStarts.push({ segment: lineCount, timeMs: fromMs, recordedS: durationS });
  tally.stats ??= createTrackStats(fromMs);
  return { shiftMs, fromMs, lastFix: null, line: openLine(tally, false) };
}

/** `gapM` is null where no line bridges it. */
export const isGap = (gapS, gapM) => gapS >= GAP.shortestS && (gapM ?? Infinity) >= GAP.shortestM;

/** Counts the time since the last fix if it was a gap. At Stop and a jump there is no `fix`. */
function countGap(tally, timeMs, fix) {
  const { lastFix, fromMs } = tally.segment;
  const gapS = (timeMs - (lastFix?.timeMs ?? fromMs)) / SECOND_MS;
  const gapM = lastFix && fix ? haversineM(lastFix, fix) : null;
  if (!isGap(gapS, gapM)) return;
  tally.gapS += gapS;
  tally.gapM += gapM ?? 0;
}

function countRows(tally, rows) {
  const { segment, heightCounts, sparkline } = tally;
  let x = heightCounts.barometer + heightCounts.gps;
  for (const row of rows) {
    tally.movingS += row.movingS;
    if (row.source) {
      heightCounts[row.source]++;
      sparkline.push({ x: x++, y: row.altM });
    }
    if (!row.isFix) continue;
    countGap(tally, row.timeMs, row.isAfterJump ? null : row);
    if (row.speedMps > MAX_SPEED_MPS) tally.hasDiscardedSpeeds = true;
    segment.lastFix = row;
  }
  // The span doubles, so that each new slice is made of whole old ones.
  tally.sparkline = thinRun(sparkline, 2 ** Math.ceil(Math.log2(x)), SPARKLINE_SLICES);
}

function hasGoneNowhere(places) {
  const points = places.filter(isPoint);
  const isNear = (point) => haversineM(points[0], point) < NOWHERE.withinM;
  return places.length <= NOWHERE.mostPlaces && points.every(isNear);
}

/**
 * A line that goes nowhere beside a jump is not where the user was. The barometer's heights along
 * it still count, once the track has a true level for them.
 */
function withoutPositions({ stats, heightCounts }, places) {
  if (!stats.pointCount || heightCounts.barometer <= heightCounts.gps) return [];
  return places
    .filter(({ altM }) => altM !== null)
    .map(({ timeMs, altM, movingS, segment }) => ({ timeMs, altM, movingS, segment }));
}

/** `ending` is 'jump' or 'stop' for a line's last rows. */
function addToLine(tally, rows, ending, settled) {
  const { line } = tally.segment;
  countRows(tally, rows);
  let places = slide(line.window, POINTS, rows, ending !== null);
  if (line.held) {
    places = line.held = line.held.concat(places);
    if (hasGoneNowhere(places)) {
      if (!ending) return;
      if (ending === 'jump' || (line.isAfterJump && !tally.isTooShort))
        places = withoutPositions(tally, places);
    }
    line.held = null;
  }
  for (const place of places) {
    addPlace(tally.stats, place);
    (isPoint(place) ? settled.points : settled.heights).push(place);
    if (isPoint(place) && ++line.pointCount > 1) tally.isTooShort = false;
  }
}

/**
 * Takes in the next rows of the segment that began at `startMs`, and with `endMs` closes it. The
 * points and heights that become final are added to `settled`.
 */
export function addRows(tally, { startMs, rows, endMs }, settled) {
  const segment = (tally.segment ??= openSegment(tally, startMs));
  const { shiftMs } = segment;
  const shifted = shiftMs ? rows.map((row) => ({ ...row, timeMs: row.timeMs + shiftMs })) : rows;
  let from = 0;
  shifted.forEach(({ isAfterJump }, at) => {
    if (!isAfterJump) return;
    addToLine(tally, shifted.slice(from, at), 'jump', settled);
    segment.line = openLine(tally, true);
    from = at;
  });
  addToLine(tally, shifted.slice(from), endMs === null ? null : 'stop', settled);
  if (endMs === null) return;

  countGap(tally, endMs + shiftMs, null);
  tally.durationS += (endMs - startMs) / SECOND_MS;
  tally.clockMs = endMs + shiftMs;
  tally.segment = null;
}

function heightSourceOf({ barometer, gps }) {
  if (!barometer && !gps) return null;
  if (Math.min(barometer, gps) >= LEAST_SOURCE_SHARE * (barometer + gps)) return 'both';
  return barometer > gps ? 'barometer' : 'gps';
}

/** The figures of a tally whose segments are all closed. */
export function statsOf(tally) {
  const { segmentStarts, clockMs, durationS, movingS, gapS, gapM, hasDiscardedSpeeds } = tally;
  return withMeanSpeeds({
    ...trackStatsOf(tally.stats),
    startedAtMs: segmentStarts[0].timeMs,
    endedAtMs: clockMs,
    durationS,
    movingS,
    gapS,
    gapM,
    heightSource: heightSourceOf(tally.heightCounts),
    hasDiscardedSpeeds,
    segmentStarts,
  });
}
