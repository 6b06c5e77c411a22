import { haversineM } from '../../../utils/geo.js';
import { SECOND_MS } from '../../../utils/time.js';
import { SILENCE_MS } from '../../limits.js';
import { SIGNAL_LOST_MS } from '../../signal.js';
import { measureVelocity } from './measurement.js';
import { tracePath } from './path.js';
import { stepsOf } from './series.js';
import { heldSpeedsMps } from './speeds.js';
import { findMoving } from './standing.js';
import { withoutStrays } from './strays.js';
import { smoothVelocity } from './velocity.js';

// A phone at rest seems to move this far, or this many times its accuracy if that is more.
// A farther move across a gap, or too slow to see, was real.
const DRIFT = { leastM: 15, perAccuracy: 2 };

// A lost signal is a gap sooner where fixes had been coming this many times as often.
const GAP_INTERVALS = 3;
// Fewer fixes than this show nothing of their noise, and are taken as they come.
const LEAST_FIXES = 4;

function cutAtGaps(fixes) {
  const starts = [0];
  for (let index = 1, beforeMs = 0; index < fixes.length; index++) {
    const intervalMs = fixes[index].timeMs - fixes[index - 1].timeMs;
    const isLost = intervalMs > SIGNAL_LOST_MS && beforeMs && intervalMs > GAP_INTERVALS * beforeMs;
    if (isLost || intervalMs > SILENCE_MS) starts.push(index);
    beforeMs = intervalMs;
  }
  return starts.map((start, index) => fixes.slice(start, starts[index + 1]));
}

/** For a run's fixes between two times: the true place, the speed, and if it was travelled to. */
function estimateRun(fixes, fromMs, toMs) {
  const isWanted = ({ timeMs }) => timeMs >= fromMs && timeMs <= toMs;
  const wanted = fixes.filter(isWanted);
  if (fixes.length < LEAST_FIXES) return wanted.map((fix) => ({ fix, place: fix, speedMps: 0 }));
  const steps = stepsOf(fixes);
  const measured = measureVelocity(fixes, steps);
  const velocity = smoothVelocity(measured, steps);
  const isMoving = findMoving(fixes, steps, measured, velocity);
  const speedsMps = heldSpeedsMps(steps, measured, velocity);
  const placeAt = tracePath(fixes, steps, { velocity, isMoving, trust: measured.trust });
  const first = fixes.indexOf(wanted[0]);
  return wanted.map((fix, offset) => {
    const index = first + offset;
    const speedMps = (isMoving[index + 1] ?? isMoving[index]) ? speedsMps[index] : 0;
    return { fix, place: placeAt(index), speedMps, isMoving: index > 0 && isMoving[index] };
  });
}

/** The traveller's progress at the next fix. At rest they stay exactly where they were. */
function advance(last, { fix: { timeMs, accuracyM }, place, speedMps, isMoving }) {
  if (!last) return { timeMs, placedMs: timeMs, place, speedMps, alongM: 0 };
  const stepM = haversineM(last.place, place);
  const driftM = Math.max(DRIFT.leastM, DRIFT.perAccuracy * accuracyM);
  if (!isMoving && stepM <= driftM) return { ...last, timeMs, speedMps };
  // A move that only just outgrew the drift has built up since the last one.
  const stepMs = timeMs - (stepM > 2 * driftM ? last.timeMs : last.placedMs);
  if (!isMoving && stepMs > SIGNAL_LOST_MS) speedMps = (stepM * SECOND_MS) / stepMs;
  return { timeMs, placedMs: timeMs, place, speedMps, alongM: last.alongM + stepM };
}

function settle(rows, { from, to, state }) {
  const estimates = cutAtGaps(rows.filter(({ isFix }) => isFix))
    .flatMap(withoutStrays)
    .flatMap((fixes) => estimateRun(fixes, rows[from].timeMs, rows[to - 1].timeMs));
  let progress = state;
  let next = 0;
  const settled = rows.slice(from, to).map((row) => {
    const isFix = estimates[next]?.fix === row;
    const before = progress;
    if (isFix) progress = advance(progress, estimates[next++]);
    return {
      timeMs: row.timeMs,
      isFix,
      lat: isFix ? progress.place.lat : null,
      lon: isFix ? progress.place.lon : null,
      speedMps: isFix ? progress.speedMps : null,
      alongM: progress?.alongM ?? 0,
      movingS: progress?.alongM > before?.alongM ? (row.timeMs - before.timeMs) / SECOND_MS : 0,
      gpsAltM: row.gpsAltM,
      accuracyM: row.accuracyM,
      barometerAltM: row.barometerAltM,
    };
  });
  return { settled, state: progress };
}

// The smoothing reaches about a minute back, and a stray must be seen to end within two.
export const MOTION = { behind: 60, step: 240, ahead: 120, settle };
