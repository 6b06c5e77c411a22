import { median } from 'simple-statistics';
import { haversineM } from '../../utils/geo.js';
import { SECOND_MS } from '../../utils/time.js';
import { LATE_WINDOW_MS, collides, placeAmong } from './lateFixes.js';
import { hasPosition } from './readings.js';

// Thousands of years from now, and still far from the last moment that a Date can hold.
const FARTHEST_TIME_MS = 1e14;
// A first sample this far ahead of the next two has a wrong time.
const AHEAD_MS = 5 * SECOND_MS;
// A first or last sample is alone when this many usual intervals part it from the rest.
const ALONE_INTERVALS = 20;
// A lone last fix this far on has crossed a real gap.
const TRAVELLED_M = 100;
// Enough intervals to tell the phone's beat.
const BEAT_SAMPLES = 200;
// A receiver that has just woken replays its cache for no longer than this many fixes.
const MOST_CACHED_FIXES = 60;

const isTime = (timeMs) => timeMs !== null && Math.abs(timeMs) < FARTHEST_TIME_MS;

function entriesOf(samples) {
  const entries = [];
  samples.forEach((sample, arrival) => {
    if (!isTime(sample.timeMs)) return;
    entries.push({
      sample,
      arrival,
      timeMs: Math.round(sample.timeMs),
      isFix: hasPosition(sample),
    });
  });
  return entries;
}

/** Overlapping batches deliver the same fix again. Only one that is not the newest can be such. */
function withoutRepeats(entries) {
  const newest = { timesMs: [], samples: [] };
  const olderAt = new Map();
  return entries.filter(({ sample, timeMs, isFix }) => {
    if (!isFix) return true;
    if (!(timeMs <= newest.timesMs[newest.timesMs.length - 1])) {
      newest.timesMs.push(timeMs);
      newest.samples.push(sample);
      return true;
    }
    const place = placeAmong(newest.timesMs, timeMs) - 1;
    const twins = [newest.timesMs[place] === timeMs && newest.samples[place], olderAt.get(timeMs)];
    olderAt.set(timeMs, sample);
    return !twins.some((twin) => twin?.lat === sample.lat && twin.lon === sample.lon);
  });
}

function usualIntervalMs(fixes) {
  const intervalsMs = fixes
    .slice(1, BEAT_SAMPLES)
    .map((fix, index) => Math.abs(fix.timeMs - fixes[index].timeMs))
    .filter((intervalMs) => intervalMs > 0);
  return intervalsMs.length > 2 ? median(intervalsMs) : SECOND_MS;
}

/** Single fixes out of order with both neighbours, unless they are only late or early. */
function outOfLine(fixes, intervalMs) {
  const suspects = new Set(
    fixes.filter(({ timeMs }, index) => {
      const beforeMs = fixes[index - 1]?.timeMs;
      const afterMs = fixes[index + 1]?.timeMs;
      return beforeMs < afterMs && (timeMs > afterMs || timeMs < beforeMs);
    }),
  );
  if (!suspects.size) return [];
  const othersMs = Float64Array.from(
    fixes.filter((fix) => !suspects.has(fix)),
    ({ timeMs }) => timeMs,
  ).sort();
  return [...suspects].filter(({ timeMs }) => {
    const place = placeAmong(othersMs, timeMs);
    const isInside = othersMs[place] - othersMs[place - 1] <= LATE_WINDOW_MS;
    return !isInside || collides(othersMs, timeMs, intervalMs);
  });
}

function cachedBeforeStart(fixes, startMs) {
  const leading = fixes.slice(0, MOST_CACHED_FIXES);
  const freshAt = leading.findIndex(({ timeMs }) => timeMs >= startMs);
  return leading.slice(0, Math.max(0, freshAt));
}

function isWildFirst([first, ...next], intervalMs) {
  const isApart = ({ timeMs }) =>
    first.timeMs - timeMs > AHEAD_MS || timeMs - first.timeMs > ALONE_INTERVALS * intervalMs;
  return next.length === 2 && next.every(isApart);
}

function isWildLast([earlier, before, last], intervalMs) {
  if (!last) return false;
  const hasTravelled =
    last.isFix && before.isFix && haversineM(before.sample, last.sample) > TRAVELLED_M;
  const silenceMs = last.timeMs - Math.max(earlier.timeMs, before.timeMs);
  return silenceMs > ALONE_INTERVALS * intervalMs && !hasTravelled;
}

/**
 * Leaves out repeats, cached fixes and single samples with a wild time. A Start or Stop that was
 * read off the same wild clock moves to where that sample should have been.
 */
export function dropWildTimes(segment) {
  let entries = withoutRepeats(entriesOf(segment.samples));
  let startMs = Math.round(isTime(segment.startMs) ? segment.startMs : (entries[0]?.timeMs ?? 0));
  let endMs = isTime(segment.endMs) ? Math.round(segment.endMs) : null;
  const intervalMs = Math.round(usualIntervalMs(entries.filter(({ isFix }) => isFix)));

  if (entries[0]?.timeMs === startMs && isWildFirst(entries.slice(0, 3), intervalMs)) {
    entries = entries.slice(1);
    startMs = entries[0].timeMs - intervalMs;
  }
  if (entries.at(-1)?.timeMs === endMs && isWildLast(entries.slice(-3), intervalMs)) {
    entries = entries.slice(0, -1);
    endMs = entries.at(-1).timeMs + intervalMs;
  }
  const fixes = entries.filter(({ isFix }) => isFix);
  const dropped = new Set([...cachedBeforeStart(fixes, startMs), ...outOfLine(fixes, intervalMs)]);
  if (dropped.size) entries = entries.filter((entry) => !dropped.has(entry));
  return { startMs, endMs, intervalMs, entries };
}
