import { HOUR_MS, MINUTE_MS } from '../utils/time.js';

// Near a front the pressure ripples several times as much as in calm air. Roughness scales the
// ripples that are expected, and follows those that are seen.
const MAX_SCALE = 20;
const LEARNING_MS = 10 * MINUTE_MS;
const FADING_MS = 12 * HOUR_MS;
// No single reading, such as a lift or the first after a gap, may teach too much.
const MAX_GAIN = 0.2;
const MAX_DEVIATIONS = 3;
// Below 1, because rough air has rare large jumps that its ordinary minutes don't show.
const USUAL_SQUARED_DEVIATIONS = 0.6;

/** `pending` is the last minute's lesson, which counts only if that minute began no climb. */
export const CALM = { scale: 1, pending: 1 };

export function followRoughness(
  { scale, pending },
  { squaredDeviations, elapsedMs, wasAtRest, isClimbing },
) {
  const learnt = Math.min(MAX_SCALE, Math.max(1, isClimbing ? scale : scale * pending));
  const gain = wasAtRest ? Math.min(MAX_GAIN, elapsedMs / LEARNING_MS) : 0;
  return {
    scale: learnt ** Math.exp(-elapsedMs / FADING_MS),
    pending:
      1 + gain * (Math.min(MAX_DEVIATIONS ** 2, squaredDeviations) - USUAL_SQUARED_DEVIATIONS),
  };
}
