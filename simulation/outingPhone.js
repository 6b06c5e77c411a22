import { RADIANS_PER_DEGREE, displace } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { standardPressureHpa } from '../sensing/atmosphere.js';
import { createRandom } from './random.js';

const DEFAULT_START_MS = Date.UTC(2026, 6, 4, 7);

// Errors of phones under open sky, as measured on public logs with surveyed references.
const POSITION_DRIFT = { spreadM: 1.8, memoryS: 70 };
const POSITION_JITTER_M = 0.15;
const HEIGHT_DRIFT = { spreadM: 3, memoryS: 80 };
const HEIGHT_JITTER_M = 0.3;
const VELOCITY_NOISE_MS = 0.1;
const PRESSURE_NOISE_HPA = 0.03;
const PRESSURE_BIAS_HPA = 1;
// Phones report a floor, whatever the real error is.
const ACCURACY_FLOOR_M = 4;
const ALT_ACCURACY_FLOOR_M = 6;

/**
 * What a phone reports, once a second, on a route of `{ lat, lon, altM, speedMs, headingDeg }`.
 * `noise` scales every error: 0 is a perfect phone, 1 open sky and 3 a city street.
 */
export function* carryPhone(
  route,
  { seed = 1, startMs = DEFAULT_START_MS, noise = 1, barometer = true } = {},
) {
  const random = createRandom(`phone ${seed}`);
  const drifting = ({ spreadM, memoryS }, jitterM) => {
    const drift = random.wander(spreadM, memoryS);
    return () => noise * (drift() + random.normal(jitterM));
  };
  const eastErrorM = drifting(POSITION_DRIFT, POSITION_JITTER_M);
  const northErrorM = drifting(POSITION_DRIFT, POSITION_JITTER_M);
  const heightErrorM = drifting(HEIGHT_DRIFT, HEIGHT_JITTER_M);
  const biasHpa = noise * random.normal(PRESSURE_BIAS_HPA);
  let timeMs = startMs;

  for (const truth of route) {
    const heading = truth.headingDeg * RADIANS_PER_DEGREE;
    const eastMps = truth.speedMs * Math.sin(heading) + noise * random.normal(VELOCITY_NOISE_MS);
    const northMps = truth.speedMs * Math.cos(heading) + noise * random.normal(VELOCITY_NOISE_MS);
    const pressureErrorHpa = biasHpa + noise * random.normal(PRESSURE_NOISE_HPA);
    yield {
      timeMs,
      ...displace(truth, eastErrorM(), northErrorM()),
      altM: truth.altM + heightErrorM(),
      speedMs: Math.hypot(eastMps, northMps),
      accuracyM: ACCURACY_FLOOR_M * Math.max(1, noise),
      altAccuracyM: ALT_ACCURACY_FLOOR_M * Math.max(1, noise),
      headingDeg: (Math.atan2(eastMps, northMps) / RADIANS_PER_DEGREE + 360) % 360,
      pressureHpa: barometer ? standardPressureHpa(truth.altM) + pressureErrorHpa : null,
    };
    timeMs += SECOND_MS;
  }
}
