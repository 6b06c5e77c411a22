import { haversineM } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { NEVER_MS, createWindow } from './conditioning/window.js';
import { MAX_SPEED_MPS, POINT_SPACING_M } from './limits.js';
import { SIGNAL_LOST_MS } from './signal.js';

// About a centimetre. Rounding first means that storage and export change no statistic.
const DEGREE_STEPS = 1e7;
// Places closer together than this are as good as each other, which bounds the search.
const ALIKE = { sidewaysM: 0.5, heightM: 0.2 };
// The start of a rest and the end of a gap are worth this much length, for the speeds they carry.
const LANDMARK_M = 1;
// Heights without a position are kept this often while the signal is lost.
const HEIGHT_INTERVAL_MS = 5 * SECOND_MS;

// Adding 0 turns −0 into the 0 that comes back from storage.
const rounded = (value, steps) => (value === null ? null : Math.round(value * steps) / steps + 0);

const riseM = (from, to) =>
  from.altM === null || to.altM === null ? 0 : Math.abs(to.altM - from.altM);
const sidewaysM = (from, to) =>
  from.lat === to.lat && from.lon === to.lon ? 0 : haversineM(from, to);
const isAlike = (one, other) =>
  riseM(one, other) < ALIKE.heightM && sidewaysM(one, other) < ALIKE.sidewaysM;

/** The places that could follow the point `last`, after that point itself. */
function candidatesOf(fixes, { last, segment }) {
  const candidates = last ? [{ point: last, bonusM: 0 }] : [];
  fixes.forEach((fix, index) => {
    const point = {
      timeMs: fix.timeMs,
      lat: rounded(fix.lat, DEGREE_STEPS),
      lon: rounded(fix.lon, DEGREE_STEPS),
      altM: rounded(fix.altM, 100),
      speedMs: fix.speedMps > MAX_SPEED_MPS ? null : rounded(fix.speedMps, 100),
      accuracyM: rounded(fix.accuracyM, 10),
      movingS: null,
      segment,
    };
    const before = fixes[index - 1] ?? fix;
    const isLandmark = fix.speedMps ? fix.timeMs - before.timeMs > SIGNAL_LOST_MS : before.speedMps;
    const previous = candidates[candidates.length - 1];
    if (isLandmark || !previous || !isAlike(previous.point, point)) {
      candidates.push({ point, bonusM: isLandmark ? LANDMARK_M : 0 });
    }
  });
  return candidates;
}

/**
 * The longest chain of candidates 3 m or more apart, from the first one on. Taking each place that
 * is 3 m from the one before would cut the tip off every turn. No chain is longer than the path.
 */
function longestChain(candidates) {
  const lengthsM = [0];
  const links = [-1];
  let best = 0;
  for (let index = 1; index < candidates.length; index++) {
    const { point, bonusM } = candidates[index];
    lengthsM[index] = -Infinity;
    for (let before = index - 1; before >= 0; before--) {
      if (lengthsM[before] < 0) continue;
      const from = candidates[before].point;
      const legM = Math.max(riseM(from, point), sidewaysM(from, point));
      if (legM >= POINT_SPACING_M && lengthsM[before] + legM + bonusM > lengthsM[index]) {
        lengthsM[index] = lengthsM[before] + legM + bonusM;
        links[index] = before;
      }
      // A longer leg has room for a point between its ends.
      if (legM >= 2 * POINT_SPACING_M) break;
    }
    if (lengthsM[index] > lengthsM[best]) best = index;
  }
  const chain = [];
  for (let index = best; index >= 0; index = links[index]) chain.push(candidates[index].point);
  return chain.reverse();
}

function settle(rows, { to, state }) {
  const { segment } = state;
  let { last, fixMs, heightMs, movingS } = state;
  const fixes = rows.filter(({ isFix }) => isFix);
  const candidates = candidatesOf(fixes, state);
  const chain = candidates.length ? longestChain(candidates).slice(last ? 1 : 0) : [];

  const settled = [];
  let next = 0;
  for (const { isFix, timeMs, altM, movingS: addedS } of rows.slice(0, to)) {
    movingS += addedS;
    if (isFix) fixMs = timeMs;
    if (isFix && timeMs === chain[next]?.timeMs) {
      last = chain[next++];
      last.movingS = rounded(movingS, 10);
      settled.push(last);
    }
    const isDue = timeMs - fixMs > SIGNAL_LOST_MS && timeMs - heightMs >= HEIGHT_INTERVAL_MS;
    if (!isDue || altM === null) continue;
    heightMs = timeMs;
    settled.push({ timeMs, altM: rounded(altM, 100), movingS: rounded(movingS, 10), segment });
  }
  return { settled, state: { segment, last, fixMs, heightMs, movingS } };
}

/** `movingS` is the track's so far. Each point and height holds it as it then stands. */
export const createPointWindow = (segment, movingS) =>
  createWindow({ segment, last: null, fixMs: NEVER_MS, heightMs: NEVER_MS, movingS });

/** Settles into points and, where there are no fixes, heights with no `lat`. */
export const POINTS = { behind: 0, ahead: 30, settle };
