import { haversineM } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { conditionMotion } from './conditioning/motion.js';
import { isUsableFix, readAltitudeM } from './conditioning/readings.js';
import { spacedPlaces } from './points.js';
import { createSparkline } from './sparkline.js';

// The saved track's own conditioning runs on a window of recent fixes. Its middle is settled for
// good once it has enough fixes behind and ahead of it to come out as it will when saved.
const BEHIND_FIXES = 90;
const SETTLED_FIXES = 300;
const AHEAD_FIXES = 60;
// The window is worked through again when it has grown by this share.
const REFRESH_SHARE = 0.06;
// Or after this long, when fixes are few and far between.
const REFRESH_MS = 30 * SECOND_MS;
// Until then the distance follows the fixes, but no faster than this many times the known pace.
const PACE_SLACK = 1.2;

function finish(work) {
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
  }
}

/** The distance and the points that the samples from `from` up to `to` bring, and the last pace. */
function measure(samples, { from, to = Infinity, previous }) {
  const segment = { startMs: samples[0].timeMs, endMs: null, samples };
  const { fixes, places, velocity } = finish(conditionMotion(segment));
  const points = spacedPlaces(places, previous);
  const part = { distanceM: 0, pointCount: 0, lastPoint: points.at(-1) };
  points.forEach((point, index) => {
    const { arrival } = fixes[point.index];
    if (arrival < from || arrival >= to) return;
    part.pointCount++;
    if (index > 0) part.distanceM += haversineM(points[index - 1], point);
  });
  return { ...part, paceMs: Math.hypot(velocity.eastMs.at(-1) ?? 0, velocity.northMs.at(-1) ?? 0) };
}

/** The running figures of a recording, at a constant cost in time and memory for each sample. */
export function createLiveTrack() {
  const sparkline = createSparkline();
  const settled = { distanceM: 0, pointCount: 0 };
  let window = [];
  let start = { from: 0, previous: undefined };
  let open = null;
  let shownM = 0;

  function settle(to) {
    const part = measure(window, { ...start, to });
    settled.distanceM += part.distanceM;
    settled.pointCount += part.pointCount;
    open = null;
    return part;
  }

  /** The figures for the fixes not yet settled. They are only worked out when asked for. */
  function openPart() {
    if (!window.length) return { distanceM: 0, pointCount: 0 };
    const latest = window.at(-1);
    const sinceMs = Math.abs(latest.timeMs - open?.fix.timeMs);
    if (!(sinceMs < REFRESH_MS && window.length < open.fixCount * (1 + REFRESH_SHARE))) {
      open = { ...measure(window, start), fix: latest, fixCount: window.length };
      return open;
    }
    const reachM = (PACE_SLACK * open.paceMs * sinceMs) / SECOND_MS;
    return { ...open, distanceM: open.distanceM + Math.min(reachM, haversineM(open.fix, latest)) };
  }

  return {
    startSegment() {
      if (!window.length) return;
      start = { from: 0, previous: settle().lastPoint ?? start.previous };
      window = [];
    },

    add(sample) {
      if (!isUsableFix(sample) || !Number.isFinite(sample.timeMs)) return;
      sparkline.add(readAltitudeM(sample));
      window.push(sample);
      if (window.length < start.from + SETTLED_FIXES + AHEAD_FIXES) return;
      settle(start.from + SETTLED_FIXES);
      window = window.slice(-(BEHIND_FIXES + AHEAD_FIXES));
      start = { from: BEHIND_FIXES, previous: undefined };
    },

    /** Never goes backwards. */
    distanceM: () => (shownM = Math.max(shownM, settled.distanceM + openPart().distanceM)),
    pointCount: () => settled.pointCount + openPart().pointCount,
    altitudes: sparkline.values,
  };
}
