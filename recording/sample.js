/** A sample is a `timeMs` and these: a fix, a pressure, or both, with null for what is unknown. */
export const EMPTY_SAMPLE = {
  lat: null,
  lon: null,
  altM: null,
  speedMs: null,
  accuracyM: null,
  altAccuracyM: null,
  headingDeg: null,
  pressureHpa: null,
};
