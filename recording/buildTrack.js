import { SECOND_MS } from '../utils/time.js';
import { conditionHeights } from './conditioning/heights.js';
import { conditionMotion } from './conditioning/motion.js';
import { conditionSpeeds } from './conditioning/speeds.js';
import { SLOWEST_TRAVEL_MS } from './conditioning/standing.js';
import { rounded, spacedPlaces } from './points.js';
import { trackStats } from './trackStats.js';

// A shorter loss of signal is not worth telling of.
const SHORTEST_GAP_S = 60;

function timeSpent({ timeline, fixes, alongM }) {
  const { startMs, endMs } = timeline;
  const durationS = endMs === null ? (fixes.at(-1)?.timeS ?? 0) : (endMs - startMs) / SECOND_MS;
  let movingS = 0;
  let gapS = 0;
  for (let index = 0; index <= fixes.length; index++) {
    const intervalS = (fixes[index]?.timeS ?? durationS) - (fixes[index - 1]?.timeS ?? 0);
    if (intervalS >= SHORTEST_GAP_S) gapS += intervalS;
    if (alongM[index] - alongM[index - 1] >= SLOWEST_TRAVEL_MS * intervalS) movingS += intervalS;
  }
  return { durationS, movingS: Math.min(movingS, durationS), gapS: Math.min(gapS, durationS) };
}

function* assemble(segments) {
  const points = [];
  const times = { startedAtMs: null, endedAtMs: null, durationS: 0, movingS: 0, gapS: 0 };
  for (const [segment, recorded] of segments.entries()) {
    const motion = yield* conditionMotion(recorded);
    const { timeline, fixes } = motion;
    if (timeline.endMs === null && !fixes.length) continue;
    yield;
    const speedsMs = yield* conditionSpeeds(motion);
    yield;
    const heightsM = yield* conditionHeights(motion);
    yield;

    // The clock may have been set back while the app was closed.
    const startMs = Math.max(timeline.startMs, (times.endedAtMs ?? -Infinity) + 1);
    const clockMs = (timeS) => startMs + Math.round(timeS * SECOND_MS);
    for (const { index, lat, lon } of spacedPlaces(motion.places, points.at(-1))) {
      points.push({
        timeMs: clockMs(fixes[index].timeS),
        lat,
        lon,
        altM: rounded(heightsM[index], 100),
        speedMs: rounded(speedsMs[index], 100),
        accuracyM: rounded(fixes[index].accuracyM, 10),
        segment,
      });
    }
    const spent = timeSpent(motion);
    for (const key of Object.keys(spent)) times[key] += spent[key];
    times.startedAtMs ??= startMs;
    times.endedAtMs = clockMs(spent.durationS);
    yield;
  }
  return points.length < 2 ? null : { points, stats: { ...times, ...trackStats(points, times) } };
}

/**
 * The saved track, `{ points, stats }`, from each segment's `{ startMs, endMs, samples }`; null if
 * it is too short. `yieldToUi` is awaited between steps, to let the interface draw.
 */
export async function buildTrack(segments, { yieldToUi } = {}) {
  const work = assemble(segments);
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
    await yieldToUi?.();
  }
}
