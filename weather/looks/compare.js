import { least, max, pairs } from 'd3-array';
import { AIR_SCALE_DEVIATION, LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { DAY_MS, HOUR_MS } from '../../utils/time.js';
import { HEIGHT_ERROR_M } from '../altimeter/altimeter.js';
import {
  PACE_HPA,
  TENDENCY_SPAN_MS,
  createChange,
  isBlank,
  isSevereFall,
  isWide,
  paceHpa,
} from '../change.js';
import { LONG_CLIMB_HPA } from '../estimate/curve.js';
import { RANGE_DEVIATIONS } from '../estimate/mixture.js';
import { hasTravelled } from '../estimate/movement.js';
import { since } from '../timeSeries.js';
import { isSameHeight, likenessOf, readingBetween, withClues } from './sameHeight.js';

// The weather's change from earlier looks to this one. Its `kind` says what it rests on: 'here',
// 'ifLevel' (only if the phone is as high as it was), 'byHeight', or 'earlier', at the last place.

// From a little under an hour to a little over a day, for those who look at about the same times.
const SPAN_MS = { least: 0.92 * HOUR_MS, most: 25.9 * HOUR_MS };
// Looks are ranked by the log of how far their age is from 3 hours, plus these.
const RANK_COSTS = { unlike: 1.5, weak: 3 };
// A 12- or 24-hour change may start this share of its span early or late.
const SPAN_SLACK = 0.25;

const ageMs = ({ fromMs, toMs }) => toMs - fromMs;
const isRecent = (change) => ageMs(change) >= SPAN_MS.least && ageMs(change) <= SPAN_MS.most;
// A height that no GPS has borne out only supposes that the weather has stayed.
const isMeasured = (look) =>
  look.gpsFit.agreedMs > 0 && look.settings.gps.errorM <= HEIGHT_ERROR_M.sure;

function changeByHeight(then, now) {
  const [from, to] = [then.settings.gps, now.settings.gps];
  const heightHpa = now.levelHpa - to.reducedHpa - (then.levelHpa - from.reducedHpa);
  const hpa = to.reducedHpa - from.reducedHpa - now.air * heightHpa;
  const airHpa = RANGE_DEVIATIONS * AIR_SCALE_DEVIATION * heightHpa;
  const reachHpa = Math.hypot(LEVEL_HPA_PER_M * Math.hypot(from.errorM, to.errorM), airHpa);
  // A look's first GPS height can be far off, so only the barometer can rule calm weather out.
  const leastHpa = Math.abs(heightHpa) < reachHpa ? hpa : 0;
  const range = [Math.min(hpa - reachHpa, leastHpa), hpa, Math.max(hpa + reachHpa, leastHpa)];
  const cause = Math.abs(heightHpa) > LONG_CLIMB_HPA ? 'climb' : 'moving';
  return { ...createChange(range, now.spot, then.timeMs, now.timeMs), kind: 'byHeight', cause };
}

function changeBetween(then, now) {
  const kind = { yes: 'here', maybe: 'ifLevel' }[isSameHeight(then, now)];
  if (kind) return { ...readingBetween(then, now), kind };
  if (!then.place || !now.place || hasTravelled(then.place, now.place)) return null;
  return [then, now].every(isMeasured) ? changeByHeight(then, now) : null;
}

/** The change along the curve, where that is unbroken. */
function changeOverDay(then, now) {
  if (then.arrivalTimeMs !== now.arrivalTimeMs)
    return likenessOf(then, now) === 'elsewhere' ? null : changeBetween(then, now);
  const range = now.rangeHpa.map((hpa, i) => hpa - then.curveHpa - then.doubtHpa[i]);
  return createChange(range, now.spot, then.timeMs, now.timeMs);
}

/** The comparison with the look that is most like this one and nearest to 3 hours old. */
function bestComparison(looks, now) {
  const all = looks.flatMap((then, i) => {
    // A position that was lost soon after a look, and is back, was lost on the way: in a tunnel, say.
    const wasPlaced = looks[i - 1]?.place && then.timeMs - looks[i - 1].timeMs <= TENDENCY_SPAN_MS;
    if (wasPlaced && !then.place && now.place) return [];
    const change = isRecent({ fromMs: then.timeMs, toMs: now.timeMs }) && changeBetween(then, now);
    if (!change || isBlank(change)) return [];
    const hasLeft = [then, looks.at(-1)].some((look) => likenessOf(look, now) === 'elsewhere');
    const isWeak =
      isWide(change) || (change.kind === 'ifLevel' && !(then.place && now.place) && hasLeft);
    const isLike =
      change.kind === 'here' || (likenessOf(then, now) === 'like' && !isWeak && !now.hasFloors);
    const cost = isWeak ? RANK_COSTS.weak : isLike ? 0 : RANK_COSTS.unlike;
    const offAge = Math.abs(Math.log(ageMs(change) / TENDENCY_SPAN_MS));
    return { change, isLike, isWeak, rank: offAge + cost + change.highHpa - change.lowHpa };
  });
  const best = least(all, ({ rank }) => rank);
  // A calm start must not water down a fall that has only just begun.
  const later = all.slice(all.indexOf(best));
  const falls = later.filter(({ isLike, change }) => isLike && isSevereFall(change));
  return least(falls, ({ change }) => Math.max(change.changeHpa, paceHpa(change))) ?? best;
}

/** The change since an earlier look, or null. In a new place, it may be the last look's own. */
export function changeSinceLook(looks, now) {
  const { change = null, isWeak = true } = bestComparison(looks, now) ?? {};
  const last = looks.findLast(({ place }) => place && !hasTravelled(place, now.place));
  const isFresh = now.timeMs > last?.timeMs && now.timeMs - last.timeMs <= TENDENCY_SPAN_MS;
  if (!isWeak || !isFresh || (change && isSevereFall(change))) return change;
  const before = looks.slice(0, looks.indexOf(last));
  const earlier = bestComparison(before, withClues(last, { looks: before }))?.change;
  return earlier?.kind === 'here' ? { ...earlier, kind: 'earlier' } : change;
}

/** The changes over 12 and 24 hours, the depth below two days' high, and any fall still in doubt. */
export function dayChanges(looks, now) {
  const changes = looks
    .filter(({ timeMs }) => timeMs < now.timeMs && now.timeMs - timeMs <= 2 * DAY_MS)
    .map((then) => changeOverDay(then, now))
    .filter((change) => change && !isBlank(change));
  const known = changes.filter((change) => change.kind !== 'ifLevel' && change.cause !== 'climb');
  function over(spanMs) {
    const offShare = (change) => Math.abs(ageMs(change) / spanMs - 1);
    const near = known.filter((change) => offShare(change) <= SPAN_SLACK);
    return least(near, (change) => isWide(change) + offShare(change)) ?? null;
  }
  const isOpenFall = (fall) =>
    paceHpa(fall) <= -PACE_HPA.jump &&
    !known.some(({ fromMs, lowHpa }) => fromMs <= fall.fromMs && lowHpa > fall.changeHpa / 2);
  // A fall at the last place may be going on here too.
  const away = since(looks, now.timeMs - DAY_MS / 2).filter((then) => !changeOverDay(then, now));
  const steps = pairs(away, (from, to) => from.place && to.place && changeBetween(from, to));
  const doubts = [...changes.filter((one) => !known.includes(one) || isWide(one)), ...steps];
  return {
    change12h: over(DAY_MS / 2),
    change24h: over(DAY_MS),
    belowHighHpa: max([0, ...known.map(({ highHpa }) => -highHpa)]),
    mayHaveFallen: doubts.some((one) => one && isRecent(one) && isOpenFall(one)),
  };
}
