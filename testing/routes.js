import { displace } from '../utils/geo.js';
import { standardPressureHpa } from '../sensing/atmosphere.js';

// In Zermatt the ellipsoid lies some 52 m below sea level, so a wrong datum shows.
export const VALLEY = { lat: 46.02, lon: 7.75, altM: 1620 };
export const FAR_FROM_TOWNS = { lat: 72.5, lon: -38.5, altM: 3200 };

const WALK_MS = 1.5;

const sampleAt = (place) => ({
  speedMs: 0,
  headingDeg: null,
  accuracyM: 5,
  altAccuracyM: 4,
  pressureHpa: standardPressureHpa(place.altM),
  ...place,
});

/** What a perfect phone senses at rest. `place` may override any field of the sample. */
export const standingAt = (place) => [sampleAt(place)];

export const withoutFix = (place) => standingAt({ ...place, lat: null, lon: null });

/** An endless straight walk to the east, a sample a second. */
export function* walkFrom(place, { climbMps = 0, ...overrides } = {}) {
  for (let second = 0; ; second++) {
    yield sampleAt({
      ...displace(place, WALK_MS * second, 0),
      altM: place.altM + climbMps * second,
      speedMs: WALK_MS,
      headingDeg: 90,
      ...overrides,
    });
  }
}

/** Lying still while the weather changes the pressure steadily, a sample every `stepS`. */
export function* weatherAt(place, { hpaPer3Hours, stepS }) {
  for (let elapsedS = 0; ; elapsedS += stepS) {
    const changeHpa = (hpaPer3Hours * elapsedS) / (3 * 3600);
    yield sampleAt({ ...place, pressureHpa: standardPressureHpa(place.altM) + changeHpa });
  }
}
