import { median, medianIndex, sort } from 'd3-array';
import { LEVEL_HPA_PER_M, reduceLevelHpa, toLevelHpa } from '../../sensing/atmosphere.js';
import { FASTEST_WEATHER_MPS, followRepeats } from '../../sensing/stuckSensor.js';
import { MINUTE_MS, SECOND_MS } from '../../utils/time.js';
import { locate, since } from '../timeSeries.js';

// A fix that states none is taken for a fair one. A coarse fix's height is a mast's or a map's.
const ACCURACY_M = { usual: 10, coarse: 50 };
// GPS height is worse than GPS position by about this much, and seldom better than the least.
const HEIGHT_ERROR = { perAccuracy: 1.5, leastM: 4 };
// Readings that differ by more than this are not the sensor's noise.
const GUST_HPA = 0.15;

/** The minute's median. A tie that a gust splits goes to the side of the minute before. */
function typicalLevelHpa(pressures, previousHpa) {
  const sorted = sort(pressures.map(({ pressureHpa }) => pressureHpa));
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  const middleHpa = toLevelHpa((low + high) / 2);
  return high - low < GUST_HPA ? middleHpa : toLevelHpa(previousHpa > middleHpa ? high : low);
}

const accuracyOf = (fix) => fix.accuracyM ?? ACCURACY_M.usual;

const placeOf = (fixes) => ({
  lat: median(fixes, (fix) => fix.lat),
  // One fix's own, since longitudes either side of 180° can't be averaged.
  lon: fixes[medianIndex(fixes, (fix) => fix.lon)].lon,
  accuracyM: median(fixes, accuracyOf),
  speedMs: median(fixes, (fix) => fix.speedMs) ?? null,
});

const hasHeight = ({ altM, accuracyM, altAccuracyM }) =>
  altM !== null && Math.max(accuracyM, altAccuracyM) <= ACCURACY_M.coarse;

const heightErrorM = (fix) =>
  Math.max(HEIGHT_ERROR.leastM, fix.altAccuracyM ?? HEIGHT_ERROR.perAccuracy * accuracyOf(fix));

/** What the fixes' heights say of the pressure reduced to sea level. */
function compareHeights(fixes, pressures, repeat) {
  const reducedHpa = median(fixes, ({ timeMs, altM }) => {
    const levelHpa = toLevelHpa(locate(pressures, timeMs, 'pressureHpa').value);
    const both = { altM, otherM: -levelHpa / LEVEL_HPA_PER_M, timeS: timeMs / SECOND_MS };
    repeat = followRepeats(repeat, both, FASTEST_WEATHER_MPS);
    return repeat.isStuck ? null : reduceLevelHpa(levelHpa, altM);
  });
  const gps = reducedHpa === undefined ? null : { reducedHpa, errorM: median(fixes, heightErrorM) };
  return { gps, repeat };
}

/** The minute from `startMs`, after the `previous` one, as one pressure, place and GPS height. */
export function summariseMinute({ pressures, fixes }, startMs, untilMs, previous) {
  const own = since(pressures, startMs);
  // A fix far in time from any pressure is a cached one, perhaps from another place.
  const isNear = (timeMs) => locate(pressures, timeMs).nearestMs <= MINUTE_MS;
  const usable = fixes.filter(({ timeMs }) => timeMs < untilMs && isNear(timeMs));
  return {
    startMs,
    timeMs: Math.round((own[0].timeMs + own.at(-1).timeMs) / 2),
    levelHpa: typicalLevelHpa(own, previous?.levelHpa),
    place: usable.length ? placeOf(usable) : null,
    ...compareHeights(usable.filter(hasHeight), pressures, previous?.repeat ?? null),
  };
}
