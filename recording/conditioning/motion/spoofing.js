import { haversineM } from '../../../utils/geo.js';
import { SECOND_MS } from '../../../utils/time.js';
import { jumpRow } from '../window.js';

// Unseen, a traveller may get this much faster than they were, and in time board an airliner.
const REACH = { slackM: 200, perPace: 1.5, gainMps: 60, gainMps2: 0.15, fastestMps: 350 };
// A nearer jump may be the receiver finding itself again. A spoofer sends it to another town.
const FAR_M = 5000;
// The far place is believed once the fixes there have got further than those at home ever did, since
// a spoofer holds them on one spot or circle. It was then home that was false. The margin is for wander.
const RANGE = { marginM: 30, marginMps: 1, enoughM: 1000 };

/** Whether nothing could travel so far in this time, from this pace. */
export function isOutOfReach(distanceM, elapsedMs, paceMps) {
  const elapsedS = elapsedMs / SECOND_MS;
  const mostMps = REACH.perPace * paceMps + REACH.gainMps + REACH.gainMps2 * elapsedS;
  return distanceM > REACH.slackM + elapsedS * Math.min(REACH.fastestMps, mostMps);
}

const stayAt = (fix) => ({
  first: fix,
  last: fix,
  rangeM: 0,
  paceMps: fix.reportedMps ?? REACH.fastestMps,
});

function extended({ first, last, rangeM, paceMps }, fix, stepM) {
  return {
    first,
    last: fix,
    rangeM: rangeM > RANGE.enoughM ? rangeM : Math.max(rangeM, haversineM(first, fix)),
    // A frozen position says nothing of the pace.
    paceMps: fix.reportedMps || (stepM * SECOND_MS) / (fix.timeMs - last.timeMs) || paceMps,
  };
}

function follow({ home, away }, fix) {
  if (!home) return { home: stayAt(fix), away: null };
  const homeM = haversineM(home.last, fix);
  const awayM = away ? haversineM(away.last, fix) : Infinity;
  const [stay, stepM] = homeM < awayM ? [home, homeM] : [away, awayM];
  if (stepM > FAR_M && isOutOfReach(stepM, fix.timeMs - stay.last.timeMs, stay.paceMps))
    return { home, away: stayAt(fix) };
  const next = extended(stay, fix, stepM);
  if (stay === home) return { home: next, away: null };
  const marginM = Math.min(
    RANGE.marginM,
    (RANGE.marginMps * (home.last.timeMs - home.first.timeMs)) / SECOND_MS,
  );
  const isBelieved = next.rangeM > Math.min(RANGE.enoughM, home.rangeM + marginM);
  return isBelieved ? { home: next, away: null } : { home, away: next };
}

const withoutFix = (row) => ({ ...row, isFix: false, gpsAltM: null });

function settle(rows, { to, state }) {
  let stays = state ?? { home: null, away: null };
  const judged = rows.map((row) => (stays = row.isFix ? follow(stays, row) : stays));
  const believed = new Set(judged.map(({ home }) => home?.first.timeMs));
  const settled = rows.slice(0, to).flatMap((row, at) => {
    const { home, away } = judged[at];
    if (away && !believed.has(away.first.timeMs)) return withoutFix(row);
    const hasArrived = (away ?? home)?.first === row && (judged[at - 1] ?? state)?.home;
    return hasArrived ? [jumpRow(row.timeMs), row] : row;
  });
  return { settled, state: judged[to - 1] };
}

/** Drops the fixes of a receiver that has been sent far away. A minute's walk shows a true place. */
export const SPOOFING = { behind: 0, step: 60, ahead: 60, settle };
