import { HOUR_MS } from '../../utils/time.js';
import { TENDENCY_SPAN_MS } from '../change.js';
import { GAP_MS, HISTORY_MS, since } from '../timeSeries.js';

/** The fall within 3 hours, tide apart, that raises an alert at each sensitivity. */
export const STORM_FALL_HPA = { low: 5.5, normal: 4, high: 3 };
// An alert also needs the pressure itself to have surely fallen by this share of the threshold,
// and an episode lasts until the fall is less.
const EASED_SHARE = 0.6;
// With a narrower range there is nothing to ask: the alert comes if the fall goes on.
const NARROW_HPA = 2;
// An alert outlasts its fall, or the readings, by this long, so that its notification leads to it.
const ALERT_KEPT_MS = HOUR_MS;
// After this long, an episode that has not been seen is over, and one twice as bad alerts again.
const EPISODE_MS = 6 * HOUR_MS;

/** The week's `alerts`, and the fall under way: `{ fallTimeMs, hasAlert, isDismissed, question }`. */
export const NO_WARNINGS = { alerts: [], episode: null };

/** What a change says of a storm. Each share is of the alert's threshold. */
function signsOf(change, fallHpa) {
  const { changeHpa, lowHpa, highHpa, tideHpa, fearedHpa = changeHpa, kind, cause } = change;
  const spans = Math.max(1, (change.toMs - change.fromMs) / TENDENCY_SPAN_MS);
  const shareOf = (hpa) => -hpa / Math.sqrt(spans) / fallHpa;
  const isSure = kind !== 'ifLevel' && shareOf(highHpa) >= EASED_SHARE;
  const isWatched = 'fearedHpa' in change;
  const share = shareOf(changeHpa - (isWatched ? tideHpa : Math.min(0, tideHpa)));
  return {
    change,
    stormShare: isSure ? share : 0,
    fearedShare: shareOf(fearedHpa - Math.min(0, tideHpa)),
    isFalling: kind !== 'ifLevel' && shareOf(changeHpa - Math.max(0, tideHpa)) >= EASED_SHARE,
    isOver: shareOf(lowHpa) < 1 && shareOf(fearedHpa - Math.max(0, tideHpa)) < EASED_SHARE,
    isInDoubt: isWatched ? cause !== 'moving' && highHpa - lowHpa > NARROW_HPA : !isSure,
  };
}

/** A yes or no settles a fall only if it is the plain reading since a look. Any other is a caution. */
function questionOf(change, sinceLook) {
  const { cause, fromMs, changeHpa, fearedHpa = changeHpa, readHpa = changeHpa } = change;
  const isPlain = Math.abs(readHpa - fearedHpa) < NARROW_HPA && sinceLook?.changeHpa < readHpa / 2;
  if (isPlain && sinceLook.kind === 'ifLevel') return { ...sinceLook, kind: 'goneUp' };
  return { kind: cause, fromMs, changeHpa: fearedHpa };
}

/** The alert with its worst fall. One that begins after that has ended is another fall. */
function deepened(alert, { changeHpa, fromMs, toMs }) {
  const isOwn = fromMs < alert.toMs + GAP_MS && toMs - alert.timeMs < EPISODE_MS;
  return isOwn && changeHpa < alert.changeHpa ? { ...alert, changeHpa, fromMs, toMs } : alert;
}

/** The warnings after a view (see viewOf), and the alert or question that it has `raised`. */
export function followStorm(warnings, { own, change: shown, look, sinceLook }, sensitivity) {
  // The filter knows the odds of a fall that it has seen from its start.
  const isBeyond =
    shown?.kind === 'here' || (shown?.fromMs < look.arrivalTimeMs && shown.kind !== 'earlier');
  const watched = signsOf(own, STORM_FALL_HPA[sensitivity]);
  const { change, stormShare, fearedShare, isFalling, isOver, isInDoubt } =
    isBeyond && watched.stormShare < 1 ? signsOf(shown, STORM_FALL_HPA[sensitivity]) : watched;
  const { changeHpa, fromMs, toMs: timeMs } = change;
  const { alerts } = warnings;
  const quietMs = Math.abs(timeMs - warnings.episode?.fallTimeMs);
  const hasEased = change.kind === 'threeHours' && isOver;
  if (hasEased && quietMs > ALERT_KEPT_MS) return { alerts, episode: null };
  const episode = quietMs <= EPISODE_MS ? warnings.episode : null;
  const goOn = (state) => ({ ...state, fallTimeMs: timeMs });

  const isWorse = stormShare >= 2 && timeMs - alerts.at(-1)?.timeMs >= EPISODE_MS;
  if (stormShare >= 1 && (!episode?.hasAlert || isWorse)) {
    const alert = { timeMs, changeHpa, fromMs, toMs: timeMs };
    const ofWeek = since([...alerts, alert], timeMs - HISTORY_MS);
    return { alerts: ofWeek, episode: goOn({ hasAlert: true }), raised: ['alert', alert] };
  }
  if (episode?.hasAlert && isFalling) {
    const deepest = alerts.map((one) => (one === alerts.at(-1) ? deepened(one, change) : one));
    return { alerts: deepest, episode: goOn(episode) };
  }
  if (episode?.hasAlert) return warnings;
  const question = fearedShare >= EASED_SHARE && { timeMs, ...questionOf(change, sinceLook) };
  // An answer covers its own fall, and not one that begins after it.
  if (!episode || (episode.isDismissed && fromMs > episode.askedMs - GAP_MS)) {
    if (fearedShare < 1 || !isInDoubt) return warnings;
    return { alerts, episode: goOn({ question, askedMs: timeMs }), raised: ['question', question] };
  }
  const asked = { ...episode, question: question || episode.question };
  return isOver ? dismiss(warnings) : { alerts, episode: goOn(asked) };
}

/** Hides the episode's alert or question. */
export const dismiss = ({ alerts, episode }) => ({
  alerts,
  episode: episode && { ...episode, isDismissed: true },
});

/** The warnings as the screens show them at `nowMs`. */
export function shownWarnings({ alerts, episode }, nowMs) {
  const quietMs = Math.abs(nowMs - episode?.fallTimeMs);
  const isStormy = Boolean(episode?.hasAlert) && quietMs <= ALERT_KEPT_MS;
  return {
    isStormy,
    alert: isStormy && !episode.isDismissed ? alerts.at(-1) : null,
    alerts: alerts.filter(({ timeMs }) => Math.abs(nowMs - timeMs) <= HISTORY_MS),
    question: (quietMs <= EPISODE_MS && !episode.isDismissed && episode.question) || null,
  };
}
