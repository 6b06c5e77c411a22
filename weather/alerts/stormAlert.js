import { HOUR_MS } from '../../utils/time.js';
import { GAP_MS, HISTORY_MS } from '../timeSeries.js';
import { WITHDRAWN_SHARE } from './stormSigns.js';

// An alert outlasts its fall, or the readings, by this long, so that its notification leads to it.
const ALERT_KEPT_MS = HOUR_MS;
// An episode also ends when nothing has been seen of it for this long.
const FORGOTTEN_MS = 6 * HOUR_MS;
// One fall gets another alert only when it is this much worse, this much later.
const AGAIN = { share: 2, afterMs: 6 * HOUR_MS };

/** The week's `alerts`, and the fall under way: `{ fallTimeMs, hasAlert, isDismissed, question }`. */
export const NO_WARNINGS = { alerts: [], episode: null };

/** The alert with its worst fall. One that begins after that has ended is another fall. */
function deepened(alert, { changeHpa, fromMs, toMs }) {
  const isWorse = changeHpa < alert.changeHpa && fromMs < alert.toMs;
  const isOwn = toMs - alert.timeMs < AGAIN.afterMs;
  return isWorse && isOwn ? { ...alert, changeHpa, fromMs, toMs } : alert;
}

/** The warnings after new signs (see stormSigns.js), and the `alert` or `question` that they raise. */
export function followStorm(warnings, { change, share, askShare, ask, ...signs }) {
  const { changeHpa, fromMs, toMs: timeMs } = change;
  const { alerts } = warnings;
  const quietMs = Math.abs(timeMs - warnings.episode?.fallTimeMs);
  if (signs.hasEased && quietMs > ALERT_KEPT_MS) return { warnings: { alerts, episode: null } };
  const episode = quietMs <= FORGOTTEN_MS ? warnings.episode : null;
  const goOn = (state, list = alerts) => ({
    alerts: list,
    episode: { ...state, fallTimeMs: timeMs },
  });

  const isWorse = share >= AGAIN.share && timeMs - alerts.at(-1)?.timeMs >= AGAIN.afterMs;
  if (signs.isStorm && (!episode?.hasAlert || isWorse)) {
    const alert = { timeMs, changeHpa, fromMs, toMs: timeMs };
    const ofWeek = alerts.filter((earlier) => timeMs - earlier.timeMs <= HISTORY_MS);
    return { warnings: goOn({ hasAlert: true }, [...ofWeek, alert]), alert };
  }
  if (episode?.hasAlert) {
    if (!signs.isFalling) return { warnings };
    return { warnings: goOn(episode, [...alerts.slice(0, -1), deepened(alerts.at(-1), change)]) };
  }
  // An answer covers its own fall, and not one that begins after it.
  if (!episode || (episode.isDismissed && fromMs > episode.question.timeMs - GAP_MS)) {
    const question = askShare >= 1 && { ...ask(), timeMs };
    return question ? { warnings: goOn({ question }), question } : { warnings };
  }
  if (askShare < WITHDRAWN_SHARE) return { warnings: dismiss(warnings) };
  return { warnings: goOn({ ...episode, question: { ...episode.question, ...ask() } }) };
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
    alerts: alerts.filter(({ timeMs }) => nowMs - timeMs <= HISTORY_MS),
    question: (quietMs <= FORGOTTEN_MS && !episode.isDismissed && episode.question) || null,
  };
}
