import { HOUR_MS, SECOND_MS } from '../../utils/time.js';
import { compareSensors } from './agreement.js';
import { LEAST_HEIGHT_ERROR_M } from './heightNoise.js';
import { coldSurprisesM, knotAverager } from './heightReadings.js';
import { interpolate, spreadOf } from './series.js';
import { fitTrend, likelyScale, lingeringErrors, lingeringSlopes, misfitsOf } from './trendFit.js';

const HOUR_S = HOUR_MS / SECOND_MS;
// GPS errors last longer than this, so finer knots would tell no more.
const KNOT_S = 30;
// GPS and the barometer are compared over minutes, where the slowest GPS errors are what count.
const ERROR_MEMORY_S = 120;
// With that memory, the bend over three knots a minute apart is this many times the error.
const BEND_PER_ERROR = 1.4;
// Air 10 °C warmer or colder than standard stretches or shrinks every climb by 3.5%.
const SCALE_SPREAD = 0.04;
// Weather moves the pressure height by about 4 m an hour (0.5 hPa), and a front by 4 times that.
const WEATHER_RATES_MS = [1, 2, 4, 8, 16].map((metresPerHour) => metresPerHour / HOUR_S);
const ANY_WEATHER = { usual: 4 / HOUR_S, within: 2 };
const WEATHER_MEMORY_S = 6 * HOUR_S;

function gpsErrorM(excessesM) {
  const bendsM = excessesM
    .slice(4)
    .map((excessM, at) => excessM - 2 * excessesM[at + 2] + excessesM[at]);
  return Math.max(LEAST_HEIGHT_ERROR_M, spreadOf(bendsM) / BEND_PER_ERROR);
}

/** Splits GPS height less pressure height into a share of the height, and a slow drift. */
function fitAtmosphere(knots) {
  const timesS = knots.map(({ timeS }) => timeS);
  const pressuresM = knots.map(({ pressureM }) => pressureM);
  const errors = lingeringErrors(knots, ERROR_MEMORY_S);
  const slopes = lingeringSlopes(timesS, WEATHER_MEMORY_S);
  const leftAfter = (scale) => knots.map(({ excessM, pressureM }) => excessM - scale * pressureM);

  function scaleAt(rateMs) {
    // Only the part of the climbing that no drift could mimic tells the scale.
    const trendM = fitTrend(pressuresM, errors, slopes, rateMs);
    const telling = errors.weigh(pressuresM.map((pressureM, at) => pressureM - trendM[at]));
    const along = (valuesM) =>
      telling.reduce((sum, weight, at) => sum + weight * (valuesM[at] - valuesM[0]), 0);
    return along(leftAfter(0)) / (along(pressuresM) + 1 / SCALE_SPREAD ** 2);
  }

  const misfits = misfitsOf(
    leftAfter(scaleAt(ANY_WEATHER.usual)),
    errors,
    slopes,
    WEATHER_RATES_MS,
  );
  const rateMs = likelyScale(WEATHER_RATES_MS, misfits, ANY_WEATHER);
  const scale = scaleAt(rateMs);
  return { scale, driftsM: fitTrend(leftAfter(scale), errors, slopes, rateMs) };
}

/**
 * Pressure heights made true by GPS, which gives their level, the day's scale error and the
 * weather's drift. Null at each fix where the barometer has nothing believable to say.
 */
export function calibrate(pressuresM, readings, { fixes, doubt }) {
  const paired = readings.filter(({ index }) => pressuresM[index] !== null);
  const meansOf = knotAverager(paired, (first, next) => next.timeS - first.timeS >= KNOT_S);
  const excessesM = meansOf(({ index, altM }) => altM - pressuresM[index]);
  const levelsM = meansOf(({ index }) => pressuresM[index]);
  const doubts = meansOf(({ index }) => doubt[index]);
  const errorM = gpsErrorM(excessesM);
  const timesS = meansOf(({ timeS }) => timeS);
  const surprisesM = coldSurprisesM(timesS, excessesM, readings[0].timeS);
  const knots = timesS.map((timeS, at) => ({
    timeS,
    excessM: excessesM[at],
    pressureM: levelsM[at],
    spreadM: doubts[at] * errorM,
    surpriseM: surprisesM[at],
  }));
  const { believed, stretches } = compareSensors(knots, errorM);

  const heightsM = fixes.map(() => null);
  const fixTimesS = fixes.map(({ timeS }) => timeS);
  let first = 0;
  for (const { from, to } of stretches) {
    const fromS = from > 0 ? timesS[from] : -Infinity;
    const toS = to < knots.length ? timesS[to - 1] : Infinity;
    while (fixTimesS[first] < fromS) first++;
    let end = first;
    while (fixTimesS[end] <= toS) end++;
    const { scale, driftsM } = fitAtmosphere(believed.slice(from, to));
    interpolate(timesS.slice(from, to), driftsM, fixTimesS.slice(first, end)).forEach(
      (driftM, offset) => {
        const pressureM = pressuresM[first + offset];
        if (pressureM !== null) heightsM[first + offset] = (1 + scale) * pressureM + driftM;
      },
    );
  }
  return heightsM;
}
