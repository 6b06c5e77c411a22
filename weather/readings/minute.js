import { median, medianIndex, sort } from 'd3-array';
import { MINUTE_MS, SECOND_MS } from '../../utils/time.js';
import { LEVEL_HPA_PER_M, reduceLevelHpa, toLevelHpa } from '../../sensing/atmosphere.js';
import { FASTEST_WEATHER_MPS, followRepeats } from '../../sensing/stuckSensor.js';
import { locate, since } from '../timeSeries.js';

// A fix that states no accuracy is taken for a fair one.
const USUAL_ACCURACY_M = 10;
// GPS height is worse than GPS position by about this much, and seldom better than the floor.
const HEIGHT_TO_POSITION_ERROR = 1.5;
const HEIGHT_ERROR_FLOOR_M = 4;
// A height from a coarser fix comes from a mast or a map, not from satellites.
const WORST_ACCURACY_M = 50;
// From below the lowest land to above any airliner.
const HEIGHT_RANGE_M = [-500, 20000];
// Readings that differ by more than this are not the sensor's noise.
const GUST_HPA = 0.15;

/** The minute's median. A tie that a gust splits goes to the side of the minute before. */
function typicalPressureHpa(pressures, previousHpa) {
  const sorted = sort(pressures.map(({ pressureHpa }) => pressureHpa));
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  if (high - low < GUST_HPA) return (low + high) / 2;
  return previousHpa > (low + high) / 2 ? high : low;
}

const accuracyOf = (fix) => fix.accuracyM ?? USUAL_ACCURACY_M;

const placeOf = (fixes) => ({
  lat: median(fixes, (fix) => fix.lat),
  // One fix's own, since longitudes either side of 180° can't be averaged.
  lon: fixes[medianIndex(fixes, (fix) => fix.lon)].lon,
  accuracyM: median(fixes, accuracyOf),
  speedMs: median(fixes, (fix) => fix.speedMs) ?? null,
});

const hasHeight = ({ altM, accuracyM, altAccuracyM }) =>
  altM !== null &&
  altM > HEIGHT_RANGE_M[0] &&
  altM < HEIGHT_RANGE_M[1] &&
  Math.max(accuracyM, altAccuracyM) <= WORST_ACCURACY_M;

/** What the fixes' heights say of the pressure reduced to sea level. */
function compareHeights(fixes, pressures, repeat) {
  const heights = [];
  for (const fix of fixes.filter(hasHeight)) {
    const levelHpa = toLevelHpa(locate(pressures, fix.timeMs, 'pressureHpa').value);
    const errorM = fix.altAccuracyM ?? HEIGHT_TO_POSITION_ERROR * accuracyOf(fix);
    const both = { altM: fix.altM, otherM: -levelHpa / LEVEL_HPA_PER_M };
    repeat = followRepeats(repeat, { ...both, timeS: fix.timeMs / SECOND_MS }, FASTEST_WEATHER_MPS);
    if (!repeat.isStuck) heights.push({ errorM, reducedHpa: reduceLevelHpa(levelHpa, fix.altM) });
  }
  const reducedHpa = median(heights, (height) => height.reducedHpa);
  const errorM = Math.max(
    HEIGHT_ERROR_FLOOR_M,
    median(heights, (height) => height.errorM),
  );
  return { gps: heights.length ? { reducedHpa, errorM } : null, repeat };
}

/**
 * Boils the minute from `startMs` down to one pressure, one place and one GPS height. Fixes that
 * came too late for their own minute count in this one. `previous` is the last summary, or null.
 */
export function summariseMinute({ pressures, fixes }, startMs, previous) {
  const own = since(pressures, startMs);
  const pressureHpa = typicalPressureHpa(own, previous?.pressureHpa);
  // A fix far in time from any pressure is a cached one, perhaps from another place.
  const usable = fixes.filter(({ timeMs }) => locate(pressures, timeMs).nearestMs <= MINUTE_MS);
  return {
    startMs,
    timeMs: Math.round((own[0].timeMs + own.at(-1).timeMs) / 2),
    pressureHpa,
    levelHpa: toLevelHpa(pressureHpa),
    place: usable.length ? placeOf(usable) : null,
    ...compareHeights(usable, pressures, previous?.repeat ?? null),
  };
}
