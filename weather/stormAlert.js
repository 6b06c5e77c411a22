import { HOUR_MS } from '../utils/time.js';
import { TENDENCY_SPAN_MS } from './tendency.js';

/** The fall within 3 hours, tide apart, that raises an alert at each sensitivity. */
export const STORM_FALL_HPA = { low: 5.5, normal: 4, high: 3 };
// An alert also needs the pressure itself to have surely fallen by this share of the threshold,
// and an episode lasts until the fall is likely to be less.
const EASED_SHARE = 0.6;
const SURE = 0.94;
const UNLIKELY = 0.16;
/** An alert outlasts its fall, or the readings, by this long, so that its notification leads to it. */
export const ALERT_KEPT_MS = HOUR_MS;
// An episode also ends when nothing has been seen of it for this long.
export const FORGOTTEN_MS = 6 * HOUR_MS;
const QUESTION_KINDS = { noGps: 'goneUp', climb: 'coldAir' };
// The chance of a storm that is worth a question. Between looks, one lift ride reaches that.
const ASKING_CHANCE = { usual: 0.07, goneUpUnseen: 0.2 };
// With a narrower range there is nothing to ask: the alert comes if the fall goes on.
const NARROW_HPA = 2;
// A question is withdrawn at this share of that chance.
const WITHDRAWN_SHARE = 1 / 3;

/** The change's chances of being a storm's and of being a fall at all, and the question it poses. */
function judge({ distribution, tendency }, lastGap, sensitivity) {
  const { fromMs, toMs, tideHpa, cause } = tendency;
  // Across a long gap, the fall counts as spread evenly.
  const fallHpa = STORM_FALL_HPA[sensitivity] * Math.max(1, (toMs - fromMs) / TENDENCY_SPAN_MS);
  const { shareBelow, quantile } = distribution;
  const chance = shareBelow(Math.min(0, tideHpa) - fallHpa);
  const kind = QUESTION_KINDS[cause];
  const isUnseen = cause === 'noGps' && lastGap?.toMs > fromMs;
  const enough = isUnseen ? ASKING_CHANCE.goneUpUnseen : ASKING_CHANCE.usual;
  const isSureFall = shareBelow(-EASED_SHARE * fallHpa) >= SURE;
  return {
    isStorm: isSureFall && shareBelow(tideHpa - fallHpa) >= 0.5,
    fallChance: shareBelow(Math.max(0, tideHpa) - EASED_SHARE * fallHpa),
    askShare: kind ? chance / enough : 0,
    // Its figure is the fall as it would be if it were a storm's.
    ask: () => ({ kind, fromMs, changeHpa: Math.round(10 * quantile(chance / 2)) / 10 }),
  };
}

/**
 * The storm episode after a new `change` (see recentChange), or null outside one. It is
 * `{ fallTimeMs, alert, question, isDismissed }`, and has each warning once at most.
 */
export function followStorm({ episode: earlier, lastGap }, change, sensitivity) {
  const { changeHpa, lowHpa, highHpa, fromMs, toMs, kind } = change.tendency;
  const { isStorm, fallChance, askShare, ask } = judge(change, lastGap, sensitivity);
  const hasEased = kind === 'threeHours' && fallChance < UNLIKELY && askShare < WITHDRAWN_SHARE;
  const isOver = toMs - earlier?.fallTimeMs > (hasEased ? ALERT_KEPT_MS : FORGOTTEN_MS);
  const episode = isOver ? null : earlier;
  const begun = { fallTimeMs: toMs, alert: null, question: null, isDismissed: false };

  if (episode?.alert) {
    if (fallChance < 0.5) return episode;
    return { ...episode, fallTimeMs: toMs, alert: { ...episode.alert, changeHpa, fromMs, toMs } };
  }
  if (isStorm) return { ...begun, alert: { timeMs: toMs, changeHpa, fromMs, toMs } };
  if (!episode) {
    return askShare >= 1 && highHpa - lowHpa > NARROW_HPA
      ? { ...begun, question: { ...ask(), timeMs: toMs } }
      : null;
  }
  if (askShare < WITHDRAWN_SHARE) return { ...episode, question: null };
  return {
    ...episode,
    fallTimeMs: toMs,
    question: episode.question && { ...episode.question, ...ask() },
  };
}
