import { haversineM } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { SILENCE_MS } from './limits.js';

// The live figures are those of the track if it were stopped now. Such a preview costs too much for
// every fix, so in between the distance follows the fixes, no faster than the known speed.

// A preview lasts for this share of the segment so far, and no longer than this.
const LASTS = { share: 0.25, longestMs: 240 * SECOND_MS };
// It ends sooner once the height has changed this much, or the fixes have left it this far behind.
const RISE = { leastM: 8, share: 0.025, smoothing: 0.6 };
const LAG = { leastM: 12, perAccuracy: 2 };
// Fixes that run ahead may be strays, and a distance once shown cannot be taken back.
const JUDGED_AFTER_MS = 5 * SECOND_MS;
// The fixes are followed in chords this long, in which their jitter adds little.
const CHORD_MS = 4 * SECOND_MS;
// Below this speed or this share of the pace, a chord may be only jitter. Setting off needs more.
const RESTING = { mps: 0.4, share: 0.5, settingOffMps: 0.8 };

const isSilence = (from, to) => to.timeMs - from?.timeMs > SILENCE_MS;

function chordM(from, to, paceMps) {
  const lengthM = haversineM(from, to);
  const chordS = (to.timeMs - from.timeMs) / SECOND_MS;
  const reportedMps = Math.min(from.reportedMps, to.reportedMps);
  const speedMps = reportedMps || lengthM / chordS;
  const leastMps = paceMps ? Math.max(RESTING.mps, RESTING.share * paceMps) : RESTING.settingOffMps;
  if (chordS <= 0 || speedMps < leastMps || isSilence(from, to)) return 0;
  return Math.min(lengthM, Math.max(paceMps, reportedMps) * chordS);
}

/** `preview()` gives the figures if Stop were tapped now, and the last pace. */
export function createLiveFigures(preview) {
  const shown = { distanceM: 0, ascentM: null, descentM: null };
  let latest = {};
  let known = null;

  function follow(fix) {
    const { previewed, chordFrom = previewed.fix ?? fix, paceMps } = known;
    known.followedM = known.chordsM + chordM(chordFrom, fix, paceMps);
    if (Math.abs(fix.timeMs - chordFrom.timeMs) >= CHORD_MS)
      Object.assign(known, { chordFrom: fix, chordsM: known.followedM });
    const slackM = Math.max(LAG.leastM, LAG.perAccuracy * fix.accuracyM);
    if (!previewed.fix || haversineM(previewed.fix, fix) > known.followedM + slackM)
      known.outpacedAtMs ??= fix.timeMs;
  }

  /** By the barometer if there is one. A hill that has been crossed shows only in the range. */
  function followHeight({ barometerAltM, gpsAltM }) {
    latest.hasBarometer ||= barometerAltM !== null;
    const altM = latest.hasBarometer ? barometerAltM : gpsAltM;
    if (altM === null) return;
    latest.altM = altM + RISE.smoothing * ((latest.altM ?? altM) - altM);
    latest.lowM = Math.min(latest.lowM ?? altM, latest.altM);
    latest.highM = Math.max(latest.highM ?? altM, latest.altM);
  }

  function isStale() {
    const { previewed, outpacedAtMs, ascentM, descentM } = known;
    const sinceMs = Math.abs(latest.timeMs - (outpacedAtMs ?? previewed.timeMs));
    // Where every fix ends a silence, there is nothing to wait for.
    if (outpacedAtMs) return sinceMs >= JUDGED_AFTER_MS || latest.silences > 1;
    const lastsMs = Math.min(LASTS.longestMs, LASTS.share * (previewed.timeMs - previewed.firstMs));
    const mostRiseM = Math.max(RISE.leastM, RISE.share * Math.max(ascentM, descentM));
    // The two add up, so that the last metres to a summit are not long in showing.
    const riseShare = sinceMs < JUDGED_AFTER_MS ? 0 : (latest.highM - latest.lowM) / mostRiseM;
    return !(sinceMs <= lastsMs * (1 - (riseShare || 0)));
  }

  return {
    /** For the start or end of a segment. */
    reset() {
      [latest, known] = [{}, null];
    },

    add(entry) {
      latest.timeMs = entry.timeMs;
      latest.firstMs ??= entry.timeMs;
      followHeight(entry);
      if (!entry.isFix) return;
      latest.silences = isSilence(latest.fix, entry) ? latest.silences + 1 : 0;
      latest.fix = entry;
      if (known) follow(entry);
    },

    /** The distance, ascent and descent never go back. */
    read() {
      if (!known || isStale()) {
        known = { ...preview(), previewed: { ...latest }, chordsM: 0, followedM: 0 };
        latest.lowM = latest.highM = latest.altM;
      }
      const { distanceM, followedM, ascentM, descentM, altitudes, isTooShort, durationS } = known;
      shown.distanceM = Math.max(shown.distanceM, distanceM + followedM);
      if (ascentM !== null) shown.ascentM = Math.max(shown.ascentM, ascentM);
      if (descentM !== null) shown.descentM = Math.max(shown.descentM, descentM);
      return { ...shown, altitudes, isTooShort, durationS };
    },
  };
}
