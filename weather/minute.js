import { mean, median, sort } from 'd3-array';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { reduceLevelHpa, toLevelHpa } from '../sensing/atmosphere.js';
import { byTime, climbRateMps, since } from './readings.js';

// A fix that states no accuracy is taken for a fair one.
const USUAL_ACCURACY_M = 10;
// GPS height is worse than GPS position by about this much, and seldom better than the floor.
const HEIGHT_TO_POSITION_ERROR = 1.5;
const HEIGHT_ERROR_FLOOR_M = 4;
// A height from a coarser fix comes from a mast or a map, not from satellites.
const WORST_ACCURACY_M = 50;
// From below the lowest land to above any airliner.
const HEIGHT_RANGE_M = [-500, 20000];
// A fix and a pressure belong together if the phone can't have climbed much between them.
const SAME_MOMENT_MS = 2 * SECOND_MS;
const PAIRING_ERROR_M = 2;
// Readings that differ by more than this are not the sensor's noise.
const GUST_HPA = 0.15;
// A height that repeats is stuck once the pressure has moved further than weather moves it.
const STUCK_SLACK_HPA = 0.3;
const STUCK_HPA_PER_MS = 3 / HOUR_MS;

const middleBy = (items, valueOf) =>
  items.slice().sort((a, b) => valueOf(a) - valueOf(b))[items.length >> 1];

/** The minute's median. A tie that a gust splits goes to the side of the minute before. */
function typicalPressureHpa(pressures, previousHpa) {
  const sorted = sort(pressures.map(({ pressureHpa }) => pressureHpa));
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  if (high - low < GUST_HPA) return (low + high) / 2;
  return previousHpa > (low + high) / 2 ? high : low;
}

function placeOf(fixes) {
  const speedsMps = fixes.map((fix) => fix.speedMs).filter((speedMs) => speedMs !== null);
  // Medians by fix, since longitudes either side of 180° can't be averaged.
  return {
    lat: middleBy(fixes, (fix) => fix.lat).lat,
    lon: middleBy(fixes, (fix) => fix.lon).lon,
    accuracyM: median(fixes.map((fix) => fix.accuracyM ?? USUAL_ACCURACY_M)),
    speedMs: speedsMps.length ? median(speedsMps) : null,
  };
}

const hasHeight = ({ altM, accuracyM, altAccuracyM }) =>
  altM !== null &&
  altM > HEIGHT_RANGE_M[0] &&
  altM < HEIGHT_RANGE_M[1] &&
  Math.max(accuracyM, altAccuracyM) <= WORST_ACCURACY_M;

function followRepeats(repeat, { altM, timeMs }, levelHpa) {
  if (repeat?.altM !== altM) return { altM, timeMs, levelHpa, stuck: false };
  const allowedHpa = STUCK_SLACK_HPA + STUCK_HPA_PER_MS * Math.abs(timeMs - repeat.timeMs);
  return Math.abs(levelHpa - repeat.levelHpa) > allowedHpa ? { ...repeat, stuck: true } : repeat;
}

/** What the fixes' heights say of the pressure reduced to sea level. */
function compareHeights(fixes, pressures, lastRepeat) {
  const pairs = [];
  let repeat = lastRepeat;
  for (const fix of fixes.filter(hasHeight)) {
    const index = byTime.center(pressures, fix.timeMs);
    const levelHpa = toLevelHpa(pressures[index].pressureHpa);
    repeat = followRepeats(repeat, fix, levelHpa);
    if (!repeat.stuck) pairs.push({ fix, index, levelHpa });
  }
  if (!pairs.length) return { gps: null, repeat };

  const { fix, index } = pairs[pairs.length >> 1];
  const climbMps = climbRateMps(pressures, pairs.at(-1).index) ?? 0;
  const apartMs = Math.abs(fix.timeMs - pressures[index].timeMs);
  if (apartMs > SAME_MOMENT_MS && Math.abs(climbMps * apartMs) / SECOND_MS > PAIRING_ERROR_M) {
    return { gps: null, repeat };
  }
  const claimedM = ({ fix: { altAccuracyM, accuracyM } }) =>
    altAccuracyM ?? HEIGHT_TO_POSITION_ERROR * (accuracyM ?? USUAL_ACCURACY_M);
  const gps = {
    reducedHpa: median(pairs.map((pair) => reduceLevelHpa(pair.levelHpa, pair.fix.altM))),
    levelHpa: mean(pairs.map((pair) => pair.levelHpa)),
    errorM: Math.max(HEIGHT_ERROR_FLOOR_M, median(pairs.map(claimedM))),
    climbMps,
  };
  return { gps, repeat };
}

/**
 * Boils the minute from `startMs` down to one pressure, one place and one GPS height. Fixes that
 * came too late for their own minute count in this one. `previous` is the last summary, or null.
 */
export function summariseMinute({ pressures, fixes }, startMs, previous) {
  const own = since(pressures, startMs);
  const pressureHpa = typicalPressureHpa(own, previous?.pressureHpa);
  // A fix far in time from any pressure is a cached one, perhaps from another place.
  const usable = fixes.filter(
    ({ timeMs }) =>
      Math.abs(pressures[byTime.center(pressures, timeMs)].timeMs - timeMs) <= MINUTE_MS,
  );
  return {
    startMs,
    timeMs: Math.round((own[0].timeMs + own.at(-1).timeMs) / 2),
    pressureHpa,
    levelHpa: toLevelHpa(pressureHpa),
    place: usable.length ? placeOf(usable) : null,
    ...compareHeights(usable, pressures, previous?.repeat ?? null),
  };
}
