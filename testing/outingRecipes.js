import { standardAltitudeM, standardPressureHpa } from '../sensing/atmosphere.js';
import { altered, outingAlong } from '../simulation/outingLegs.js';
import { createRandom } from '../simulation/random.js';
import { clamp } from '../utils/clamp.js';
import { expectStats, statsOf } from './trackChecks.js';

// A recipe is an outing's legs, the phone that is carried, and any changes to what that reports.

export const at =
  (speedMs) =>
  (durationS, riseM = 0) => ({ durationS, speedMs, riseM });
export const [standing, walking, riding, driving] = [0, 1.2, 7, 20].map(at);
export const rolling = (count, leg, durationS, riseM) =>
  Array.from({ length: count }, (_, index) => leg(durationS, index % 2 ? -riseM : riseM));

export const HILL = [
  walking(200),
  walking(800, 150),
  walking(200),
  walking(500, -80),
  walking(200),
];
export const FLAT = [walking(1200)];
export const NOISY = { noise: 1 };
export const BAROMETER = { barometer: true };
export const BOTH = { ...NOISY, ...BAROMETER };
export const NO_FIX = { lat: null, lon: null, altM: null, speedMs: null, headingDeg: null };

export const climbs = (ascentM, descentM, withinM) => ({
  ascentM: [ascentM, withinM],
  descentM: [descentM, withinM],
});
export const ramp = (second, fromS, lengthS) => clamp((second - fromS) / lengthS, 0, 1);
export const during = (fromS, toS, change) => (sample, second) =>
  second >= fromS && second < toS ? change : {};
export const gpsOff =
  (offM) =>
  ({ altM }, second) => ({ altM: altM + offM(second) });
export const barometerShows =
  (heightM) =>
  ({ pressureHpa }, second) => ({
    pressureHpa: standardPressureHpa(heightM(standardAltitudeM(pressureHpa), second)),
  });
export const barometerOff = (offM) => barometerShows((altM, second) => altM + offM(second));
export const leap = (sizeM, riseS, fadeS, fromS = 400) =>
  gpsOff((second) => sizeM * (ramp(second, fromS, riseS) - ramp(second, fromS + riseS, fadeS)));
export const smoothedOver = (seconds) => {
  let shownM;
  return ({ altM }) => ({
    altM: (shownM = (shownM ?? altM) + (altM - (shownM ?? altM)) / seconds),
  });
};
export const scatter = (spreadM, seed = 1) => {
  const random = createRandom(seed);
  return () => random.normal(spreadM);
};

export const outing = (legs, phone, ...changes) =>
  changes.reduce((samples, change) => altered(samples, change), outingAlong(legs, phone));
export const check = (_, wanted, ...recipe) => expectStats(statsOf(outing(...recipe)), wanted);
