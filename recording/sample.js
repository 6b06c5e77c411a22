import { POINT_ACCURACY_M } from './limits.js';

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

/** A receiver with no position reports 0°, 0°. */
export const hasPosition = ({ lat, lon }) =>
  lat !== null &&
  lon !== null &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 360 &&
  (lat !== 0 || lon !== 0);

/** iOS voids a position with a negative accuracy. */
export const isUsableFix = (sample) =>
  hasPosition(sample) && !(sample.accuracyM > POINT_ACCURACY_M || sample.accuracyM < 0);
