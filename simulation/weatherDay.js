import { EMPTY_SAMPLE } from '../recording/sample.js';
import { RADIANS_PER_DEGREE, displace } from '../utils/geo.js';
import { HOUR_MS, SECOND_MS } from '../utils/time.js';
import { SEA_LEVEL_K, standardPressureHpa, SEA_LEVEL_HPA } from '../sensing/atmosphere.js';
import { createRandom } from './random.js';

const ERROR_MEMORY_S = 80;
const ERROR_STEP_S = 5;
// An inland tide at the equator, every two hours from solar midnight. It is on purpose not the
// app's formula: it is stronger, later and lopsided.
const TIDE_HPA = [0.8, 0.1, -0.2, 0.7, 1.7, 1.9, 0.6, -1.3, -2.4, -1.8, -0.4, 0.6];

function tideAtHpa({ lat, lon }, timeMs) {
  const step = (timeMs / HOUR_MS + lon / 15) / 2;
  const [before, after] = [0, 1].map((next) => TIDE_HPA[(Math.floor(step) + next) % 12]);
  return (before + (step % 1) * (after - before)) * Math.cos(lat * RADIANS_PER_DEGREE) ** 2;
}

/**
 * What a phone reports through a day made of legs. A leg lasts `minutes`, and may have:
 * `climbM` and `speedMs`; `weatherHpa`, the weather's change over it; `fix`, which is 'good',
 * 'wifi', 'coarse' or 'none'; `everyS`; `closed`, for the app not running; and
 * `fault(sample, moment)`, which returns the fields to replace.
 * `moment` is `{ legS, altM, altAgoM(seconds) }`, the truth.
 */
export function weatherDay(legs, options = {}) {
  const {
    seed = 1,
    startMs = Date.UTC(2026, 5, 1, 6),
    home = { lat: 60, lon: 8, altM: 400 },
    seaLevelHpa = 1015,
    warmerK = 0,
    sensorOffsetHpa = 0,
    tideScale = 0,
  } = options;
  const random = createRandom(seed);
  // East, north and up.
  const wanderers = [2, 2, 4].map((spreadM) =>
    random.wander(spreadM, ERROR_MEMORY_S / ERROR_STEP_S),
  );
  const heightsM = [home.altM];
  const altAgoM = (seconds) => heightsM[Math.max(0, heightsM.length - 1 - seconds)];
  const samples = [];
  let errorsM = wanderers.map((next) => next());
  let [timeMs, eastM, weatherHpa] = [startMs, 0, seaLevelHpa];

  function sampleNow({ fix = 'good', speedMs = 0 }, altM) {
    const tideHpa = tideScale * (tideAtHpa(home, timeMs) - tideAtHpa(home, startMs));
    const share =
      standardPressureHpa((altM * SEA_LEVEL_K) / (SEA_LEVEL_K + warmerK)) / SEA_LEVEL_HPA;
    const place = displace(home, eastM + errorsM[0], errorsM[1]);
    const fixes = {
      none: {},
      wifi: { ...place, accuracyM: 20 },
      coarse: { ...place, accuracyM: 100 },
      good: {
        ...place,
        altM: altM + errorsM[2],
        speedMs: Math.abs(speedMs + random.normal(0.1)),
        accuracyM: 5,
        altAccuracyM: 6,
      },
    };
    const pressureHpa = (weatherHpa + tideHpa) * share + sensorOffsetHpa + random.normal(0.025);
    return { ...EMPTY_SAMPLE, timeMs, ...fixes[fix], pressureHpa };
  }

  for (const leg of legs) {
    const { minutes, climbM = 0, speedMs = 0, everyS = 10, closed, fault } = leg;
    const seconds = Math.round(minutes * 60);
    for (let legS = 1; legS <= seconds; legS++) {
      const altM = heightsM.at(-1) + climbM / seconds;
      heightsM.push(altM);
      timeMs += SECOND_MS;
      eastM += speedMs;
      weatherHpa += (leg.weatherHpa ?? 0) / seconds;
      if (heightsM.length % ERROR_STEP_S === 0) errorsM = wanderers.map((next) => next());
      if (closed || legS % everyS) continue;
      const sample = sampleNow(leg, altM);
      samples.push({ ...sample, ...fault?.(sample, { legS, altM, altAgoM }) });
    }
  }
  return samples;
}
