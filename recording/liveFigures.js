import { haversineM } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { SILENCE_S } from './limits.js';
import { isUsableFix } from './sample.js';

// The live figures are those of the track if it were stopped now. Working them out for every fix
// would cost too much, so in between the distance follows the fixes at the known pace.

// They are worked out again after this share of the segment's time so far, or this long at most.
const REFRESH = { share: 0.1, longestMs: 20 * SECOND_MS };
// Or once the traveller has set off or sped up.
const OUTPACED = { byM: 12, afterMs: 4 * SECOND_MS };
// The first fixes after a silence are often wrong, and a distance once shown cannot be taken back.
const FIXES_TO_JUDGE = 6;

/** `preview()` gives the figures if Stop were tapped now, and the pace at the last fix. */
export function createLiveFigures(preview) {
  const shown = { distanceM: 0, ascentM: null, descentM: null };
  let known = null;
  let [firstMs, nowMs, fix] = [null, null, null];
  let fixesInRun = 0;
  let isUnjudged = false;

  function distanceSinceM() {
    if (!known) return null;
    if (isUnjudged) return 0;
    const sinceMs = Math.abs(nowMs - known.nowMs);
    const straightM = known.fix && fix ? haversineM(known.fix, fix) : 0;
    const reachM = (known.paceMps * sinceMs) / SECOND_MS;
    const isStale =
      sinceMs > Math.min(REFRESH.longestMs, REFRESH.share * Math.abs(known.nowMs - firstMs)) ||
      (straightM > reachM + OUTPACED.byM && sinceMs >= OUTPACED.afterMs);
    return isStale ? null : Math.min(reachM, straightM);
  }

  return {
    /** For the start or end of a segment. */
    reset() {
      [known, firstMs, fix, fixesInRun, isUnjudged] = [null, null, null, 0, false];
    },

    add(sample) {
      nowMs = sample.timeMs;
      firstMs ??= nowMs;
      if (!isUsableFix(sample)) return;
      const endsSilence = fix !== null && nowMs - fix.timeMs > SILENCE_S * SECOND_MS;
      if (endsSilence) isUnjudged = fixesInRun > 1;
      fixesInRun = endsSilence ? 1 : fixesInRun + 1;
      if (fixesInRun >= FIXES_TO_JUDGE) isUnjudged = false;
      fix = sample;
    },

    /** The distance, ascent and descent never go back. */
    read() {
      const sinceM = distanceSinceM();
      if (sinceM === null) known = { ...preview(), nowMs, fix };
      const { distanceM, ascentM, descentM, altitudes, isTooShort, durationS } = known;
      shown.distanceM = Math.max(shown.distanceM, distanceM + (sinceM ?? 0));
      if (ascentM !== null) shown.ascentM = Math.max(shown.ascentM, ascentM);
      if (descentM !== null) shown.descentM = Math.max(shown.descentM, descentM);
      return { ...shown, altitudes, isTooShort, durationS };
    },
  };
}
