import { standardAltitudeM } from '../sensing/atmosphere.js';
import { haversineM } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { SILENCE_S } from './limits.js';

// The live figures are those of the track if it were stopped now. Such a preview costs too much for
// every fix, so in between the distance follows the fixes, no faster than the known speed.

// A preview lasts for this share of the samples so far, within these times.
const LASTS = { share: 0.15, longestMs: 60 * SECOND_MS };
// It ends sooner, though not at once, when the traveller outpaces it or has changed height.
const OUTPACED = { afterMs: 4 * SECOND_MS, byM: 12, perAccuracy: 2, riseM: 7, riseShare: 0.025 };
// The fixes are followed in chords this long, in which their jitter adds little.
const CHORD_MS = 4 * SECOND_MS;
// The first fixes after Start or a silence are often wrong, and a distance once shown cannot be taken back.
const FIXES_TO_JUDGE = 6;

const noSamples = () => ({ firstMs: null, nowMs: null, fix: null, pressureHpa: null, altM: null });

/** By the barometer if there is one. Only its changes matter. */
const roughHeightM = ({ pressureHpa, altM }) =>
  pressureHpa ? standardAltitudeM(pressureHpa) : altM;

/** `preview()` gives the figures if Stop were tapped now, and the pace at the last fix. */
export function createLiveFigures(preview) {
  const shown = { distanceM: null, ascentM: null, descentM: null };
  let latest = noSamples();
  let known = null;
  let fixesInRun = 0;
  let isUnjudged = false;

  /** The distance since the preview. */
  function follow() {
    const { chordFrom, paceMps } = known;
    const { fix } = latest;
    if (!chordFrom) return 0;
    const chordMs = Math.abs(fix.timeMs - chordFrom.timeMs);
    const speedMps = Math.min(fix.reportedMps || paceMps, chordFrom.reportedMps || paceMps);
    const reachM = (Math.max(paceMps, speedMps) * chordMs) / SECOND_MS;
    const followedM = known.followedM + Math.min(reachM, haversineM(chordFrom, fix));
    if (chordMs >= CHORD_MS) Object.assign(known, { chordFrom: fix, followedM });
    return followedM;
  }

  function isStale(followedM) {
    const { previewed, ascentM, descentM } = known;
    const { fix, nowMs } = latest;
    const sinceMs = Math.abs(nowMs - previewed.nowMs);
    if (sinceMs > Math.min(LASTS.longestMs, LASTS.share * (previewed.nowMs - previewed.firstMs)))
      return true;
    if (sinceMs < OUTPACED.afterMs) return false;
    const riseM = Math.abs(roughHeightM(latest) - roughHeightM(previewed));
    if (riseM > Math.max(OUTPACED.riseM, OUTPACED.riseShare * Math.max(ascentM, descentM)))
      return true;
    if (!previewed.fix) return fix !== null;
    const slackM = Math.max(OUTPACED.byM, OUTPACED.perAccuracy * (fix.accuracyM ?? 0));
    return haversineM(previewed.fix, fix) > followedM + slackM;
  }

  return {
    /** For the start or end of a segment. */
    reset() {
      [latest, known, fixesInRun, isUnjudged] = [noSamples(), null, 0, false];
    },

    add(entry) {
      const { timeMs } = entry;
      latest.nowMs = timeMs;
      latest.firstMs ??= timeMs;
      latest.pressureHpa = entry.pressureHpa ?? latest.pressureHpa;
      if (!entry.isFix) return;
      latest.altM = entry.gpsAltM ?? latest.altM;
      const endsSilence = !(timeMs - latest.fix?.timeMs <= SILENCE_S * SECOND_MS);
      // Where every fix ends a silence, there is nothing to wait for.
      if (endsSilence) isUnjudged = fixesInRun !== 1;
      fixesInRun = endsSilence ? 1 : fixesInRun + 1;
      if (isUnjudged && fixesInRun === FIXES_TO_JUDGE) [isUnjudged, known] = [false, null];
      latest.fix = entry;
    },

    /** The distance, ascent and descent never go back. */
    read() {
      if (!known || isStale(follow())) {
        known = { ...preview(), previewed: { ...latest }, chordFrom: latest.fix, followedM: 0 };
      }
      const { distanceM, ascentM, descentM, altitudes, isTooShort, durationS } = known;
      if (!isUnjudged) shown.distanceM = Math.max(shown.distanceM, distanceM + follow());
      shown.distanceM ??= distanceM;
      if (ascentM !== null) shown.ascentM = Math.max(shown.ascentM, ascentM);
      if (descentM !== null) shown.descentM = Math.max(shown.descentM, descentM);
      return { ...shown, altitudes, isTooShort, durationS };
    },
  };
}
