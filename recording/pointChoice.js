import { haversineM } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { MAX_SPEED_MS, POINT_SPACING_M } from './limits.js';

// About a centimetre. Rounding first means that storage and export change no statistic.
const DEGREE_STEPS = 1e7;
// A later place is taken instead of the first one 3 m on if that keeps this much more of the path.
const TIP_GAIN_M = 0.1;
// Heights without a position are kept this often, once no fix has come for twice as long.
const HEIGHT_INTERVAL_MS = 5 * SECOND_MS;

// Adding 0 turns −0 into the 0 that comes back from storage.
const rounded = (value, steps) => (value === null ? null : Math.round(value * steps) / steps + 0);

const placeOf = ({ timeMs, lat, lon, altM, speedMps }) => ({
  timeMs,
  lat: rounded(lat, DEGREE_STEPS),
  lon: rounded(lon, DEGREE_STEPS),
  altM: rounded(altM, 100),
  speedMps,
});

function spacingM(from, to) {
  const riseM = from.altM === null || to.altM === null ? 0 : Math.abs(to.altM - from.altM);
  const sidewaysM = from.lat === to.lat && from.lon === to.lon ? 0 : haversineM(from, to);
  return riseM > sidewaysM ? riseM : sidewaysM;
}

/** The index of the first place after `index` that lies `spanM` from it, or the count of places. */
function reach(places, index, spanM) {
  let next = index + 1;
  while (next < places.length && spacingM(places[index], places[next]) < spanM) next++;
  return next;
}

/** Of the places within 3 m of `first`, the one that keeps most of a turn, a stop or an end. */
function tipOf(places, last, first) {
  const end = reach(places, first, POINT_SPACING_M);
  if (end === first + 1) return first;
  const beyond = places[reach(places, end - 1, POINT_SPACING_M)];
  const lengthVia = (place) => spacingM(last, place) + (beyond ? spacingM(place, beyond) : 0);
  let [tip, longestM] = [first, lengthVia(places[first]) + TIP_GAIN_M];
  for (let index = first + 1; index < end; index++) {
    const place = places[index];
    if (spacingM(last, place) < POINT_SPACING_M) continue;
    if (place.speedMps === 0 && places[index - 1].speedMps > 0) return index;
    const lengthM = lengthVia(place);
    if (lengthM > longestM) [tip, longestM] = [index, lengthM];
  }
  return tip;
}

function settle(rows, { to, state }) {
  let { last, fixMs, heightMs } = state ?? { last: null, fixMs: null, heightMs: null };
  const fixes = rows.filter(({ isFix }) => isFix);
  const places = fixes.map(placeOf);
  const settled = [];
  let index = -1;
  for (const { isFix, timeMs, altM } of rows.slice(0, to)) {
    if (!isFix) {
      const isDue = (thenMs, spanMs) => thenMs === null || timeMs - thenMs >= spanMs;
      if (altM === null || timeMs <= last?.timeMs) continue;
      if (!isDue(fixMs, 2 * HEIGHT_INTERVAL_MS) || !isDue(heightMs, HEIGHT_INTERVAL_MS)) continue;
      heightMs = timeMs;
      settled.push({ timeMs, altM: rounded(altM, 100) });
      continue;
    }
    index++;
    fixMs = timeMs;
    if (last && (timeMs <= last.timeMs || spacingM(last, places[index]) < POINT_SPACING_M))
      continue;
    const tip = last ? tipOf(places, last, index) : index;
    last = places[tip];
    const untilNext = places.slice(tip, reach(places, tip, POINT_SPACING_M));
    const beginsRest = untilNext.some(({ speedMps }) => speedMps === 0);
    const { speedMps, ...place } = last;
    settled.push({
      ...place,
      speedMs: speedMps > MAX_SPEED_MS ? null : beginsRest ? 0 : rounded(speedMps, 100),
      accuracyM: rounded(fixes[tip].accuracyM, 10),
    });
  }
  return { settled, state: { last, fixMs, heightMs } };
}

/** Settles into points and, where there are no fixes, heights with no `lat`. */
export const POINTS = { behind: 0, step: 120, ahead: 40, settle };
