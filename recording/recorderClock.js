import { least } from 'd3-array';
import { MINUTE_MS, SECOND_MS } from '../utils/time.js';

// After a smaller step, a late batch of fixes could not be told from one stamped before the step.
const SMALLEST_STEP_BACK_MS = 30 * SECOND_MS;
// The steady clock stands still while the phone sleeps, which looks like a step forward. A phone
// can sleep through a tunnel, but with GPS switched on, not this long with so little time awake.
const SMALLEST_STEP_FORWARD_MS = 10 * MINUTE_MS;
const LEAST_AWAKE_SHARE = 1 / 300;

const isClockSet = (stepMs, awakeMs) =>
  stepMs <= -SMALLEST_STEP_BACK_MS ||
  (stepMs >= SMALLEST_STEP_FORWARD_MS && awakeMs < LEAST_AWAKE_SHARE * stepMs);

/** A segment's clock. It starts as the phone's, and runs on evenly when that one is set. */
export function createSegmentClock({ now, steadyNow }) {
  const shiftsMs = [0];
  let last = { wallMs: now(), steadyMs: steadyNow() };

  function read() {
    const current = { wallMs: now(), steadyMs: steadyNow() };
    const awakeMs = current.steadyMs - last.steadyMs;
    const stepMs = Math.round(current.wallMs - last.wallMs - awakeMs);
    if (isClockSet(stepMs, awakeMs)) shiftsMs.push(shiftsMs.at(-1) - stepMs);
    last = current;
    return current.wallMs + shiftsMs.at(-1);
  }

  return {
    now: read,

    /** A new sample's time on this clock. A receiver may go on stamping by an earlier setting. */
    timeOf({ timeMs }) {
      const nowMs = read();
      return timeMs + (least(shiftsMs, (shiftMs) => Math.abs(timeMs + shiftMs - nowMs)) ?? 0);
    },
  };
}
