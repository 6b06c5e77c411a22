import { haversineM } from '../../../utils/geo.js';
import { SECOND_MS } from '../../../utils/time.js';
import { SILENCE_MS } from '../../limits.js';
import { SIGNAL_LOST_MS } from '../../signal.js';
import { jumpRow } from '../window.js';
import { measureVelocity } from './measurement.js';
import { tracePath } from './path.js';
import { stepsOf } from './series.js';
import { heldSpeedsMps } from './speeds.js';
import { isOutOfReach } from './spoofing.js';
import { findMoving } from './standing.js';
import { withoutStrays } from './strays.js';
import { smoothVelocity } from './velocity.js';

// A phone at rest seems to move this far, or this many times its accuracy if that is more.
// A farther move across a gap, or too slow to see, was real.
const DRIFT = { leastM: 15, perAccuracy: 2 };
// An unseen move took at most as long as it would at this share of the recent pace. The rest was a rest.
const UNSEEN = { paceShare: 0.5, slowestMps: 0.15, memoryS: 120 };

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
  if (fixes.length < LEAST_FIXES) return wanted.map((fix) => ({ fix, place: fix, speedMps: null }));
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

/** A move that was not seen to be travelled: across a gap, from a frozen position, or very slowly. */
function unseenMove(last, fix, { stepM, driftM, speedMps }) {
  const { timeMs } = fix;
  const seenMs = timeMs - last.timeMs > SIGNAL_LOST_MS ? last.timeMs : last.fresh.timeMs;
  // A move that only just outgrew the drift has built up since the last one.
  const stepMs = timeMs - (stepM > 2 * driftM ? seenMs : last.placedMs);
  if (isOutOfReach(stepM, stepMs, Math.max(last.paceMps, speedMps ?? Infinity))) return null;
  const meanMps = (stepM * SECOND_MS) / stepMs;
  // Part of the move may have been made, and taken for drift, before the signal was lost.
  const seenMps = (haversineM(last.fresh, fix) * SECOND_MS) / (timeMs - seenMs);
  return {
    speedMps:
      stepMs > SIGNAL_LOST_MS ? Math.min(meanMps, seenMps || meanMps) : (speedMps ?? meanMps),
    movingS: stepM / Math.max(meanMps, UNSEEN.slowestMps, UNSEEN.paceShare * last.paceMps),
  };
}

/**
 * The traveller's progress at the next fix, or null if they cannot have got there. At rest they stay
 * exactly where they were. `fresh` is the last fix that did not repeat the one before.
 */
function advance(last, { fix, place, speedMps, isMoving }) {
  const { timeMs } = fix;
  const fresh = fix.lat === last.fresh.lat && fix.lon === last.fresh.lon ? last.fresh : fix;
  const stepM = haversineM(last.place, place);
  const alongM = last.alongM + stepM;
  if (isMoving) {
    const movingS = (timeMs - last.timeMs) / SECOND_MS;
    const pacedS = Math.min(UNSEEN.memoryS, last.pacedS + movingS);
    const paceMps = last.paceMps + (stepM - last.paceMps * movingS) / pacedS;
    return { timeMs, fresh, placedMs: timeMs, place, alongM, speedMps, movingS, paceMps, pacedS };
  }
  const driftM = Math.max(DRIFT.leastM, DRIFT.perAccuracy * fix.accuracyM);
  if (stepM <= driftM) return { ...last, timeMs, fresh, speedMps: speedMps ?? 0, movingS: 0 };
  const move = unseenMove(last, fix, { stepM, driftM, speedMps });
  return move && { ...last, timeMs, fresh, placedMs: timeMs, place, alongM, ...move };
}

function setOff({ fix, place, speedMps }) {
  const none = { alongM: 0, movingS: 0, paceMps: 0, pacedS: 0 };
  return {
    ...none,
    timeMs: fix.timeMs,
    fresh: fix,
    placedMs: fix.timeMs,
    place,
    speedMps: speedMps ?? 0,
  };
}

function settle(rows, { from, to, state }) {
  const estimates = cutAtGaps(rows.filter(({ isFix }) => isFix))
    .flatMap(withoutStrays)
    .flatMap((fixes) => estimateRun(fixes, rows[from].timeMs, rows[to - 1].timeMs));
  let progress = state;
  let next = 0;
  const settled = rows.slice(from, to).flatMap((row) => {
    const isFix = estimates[next]?.fix === row;
    let hasJumped = false;
    if (isFix) {
      const advanced = progress && advance(progress, estimates[next]);
      hasJumped = progress && !advanced;
      progress = advanced ?? setOff(estimates[next]);
      next++;
    }
    const cleaned = {
      timeMs: row.timeMs,
      isFix,
      lat: isFix ? progress.place.lat : null,
      lon: isFix ? progress.place.lon : null,
      speedMps: isFix ? progress.speedMps : null,
      alongM: progress?.alongM ?? 0,
      movingS: isFix ? progress.movingS : 0,
      gpsAltM: isFix || !row.isFix ? row.gpsAltM : null,
      altAccuracyM: row.altAccuracyM,
      accuracyM: row.accuracyM,
      barometerAltM: row.barometerAltM,
    };
    return hasJumped ? [jumpRow(row.timeMs), cleaned] : cleaned;
  });
  return { settled, state: progress };
}

// The smoothing reaches about a minute back, and a stray must be seen to end within two.
export const MOTION = { behind: 60, step: 240, ahead: 120, settle };
