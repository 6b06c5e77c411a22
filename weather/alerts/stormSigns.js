import { paceHpa, toTenths } from '../change.js';

// What a change says of a storm: `isStorm` for sure, still `isFalling`, or `hasEased`; its `share`
// of the alert's threshold; and an `askShare`, which from 1 is worth the question that `ask` gives.

/** The fall within 3 hours, tide apart, that raises an alert at each sensitivity. */
export const STORM_FALL_HPA = { low: 5.5, normal: 4, high: 3 };
// An alert also needs the pressure itself to have surely fallen by this share of the threshold,
// and an episode lasts until the fall is likely to be less.
const EASED_SHARE = 0.6;
const CHANCE = { sure: 0.94, unlikely: 0.16 };
// The chance of a storm that is worth a question. Between looks, one lift ride reaches that.
const ASKING_CHANCE = { usual: 0.07, goneUpUnseen: 0.2 };
/** A question is withdrawn at this share of that chance. */
export const WITHDRAWN_SHARE = 1 / 3;
// With a narrower range there is nothing to ask: the alert comes if the fall goes on.
const NARROW_HPA = 2;

/** From the filter's tendency (see tendencyOf). */
export function tendencySigns({ distribution, change, reading }, lastGap, fallHpa) {
  const { fromMs, tideHpa, cause, kind } = change;
  const { shareBelow, quantile } = distribution;
  const chance = shareBelow(Math.min(0, tideHpa) - fallHpa);
  const isUnseen = cause === 'noGps' && lastGap?.toMs > fromMs;
  const enough = isUnseen ? ASKING_CHANCE.goneUpUnseen : ASKING_CHANCE.usual;
  const askShare = cause === 'moving' ? 0 : chance / enough;
  const fallChance = shareBelow(Math.max(0, tideHpa) - EASED_SHARE * fallHpa);
  function ask() {
    const changeHpa = toTenths(quantile(chance / 2));
    // Where the barometer shows a change of height as well, a yes or no would settle nothing.
    const isPlain = cause === 'noGps' && Math.abs(reading.changeHpa - changeHpa) < NARROW_HPA;
    return isPlain ? { kind: 'goneUp', ...reading } : { kind: cause, ...reading, changeHpa };
  }
  return {
    change,
    share: (tideHpa - change.changeHpa) / fallHpa,
    isStorm:
      shareBelow(-EASED_SHARE * fallHpa) >= CHANCE.sure && shareBelow(tideHpa - fallHpa) >= 0.5,
    isFalling: fallChance >= 0.5,
    hasEased: kind === 'threeHours' && fallChance < CHANCE.unlikely && askShare < WITHDRAWN_SHARE,
    askShare:
      change.highHpa - change.lowHpa > NARROW_HPA ? askShare : Math.min(askShare, WITHDRAWN_SHARE),
    ask,
  };
}

/** From the change since an earlier look (see changeSinceLook). */
export function lookSigns(change, fallHpa) {
  const { changeHpa, highHpa, fromMs, kind, cause = 'goneUp' } = change;
  // Over less than 3 hours, the fall itself has to reach the threshold, not only its pace.
  const shareOf = (hpa) => -Math.max(hpa, paceHpa(change, hpa)) / fallHpa;
  const share = shareOf(changeHpa);
  const isFalling = kind !== 'ifLevel' && shareOf(highHpa) >= EASED_SHARE;
  const askShare = share >= EASED_SHARE && !isFalling ? share : 0;
  const ask = () => ({ kind: cause, fromMs, changeHpa });
  return { change, share, isStorm: isFalling && share >= 1, isFalling, askShare, ask };
}
