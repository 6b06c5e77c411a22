import { haversineM } from '../utils/geo.js';
import { POINT_ACCURACY_M, POINT_SPACING_M } from './limits.js';

export function createLiveTrack() {
  let last = null;
  let totalM = 0;
  let count = 0;
  let heights = [];
  let stride = 1;
  return {
    startSegment() {
      last = null;
    },
    add(sample) {
      if (sample.lat == null || sample.accuracyM > POINT_ACCURACY_M) return;
      const stepM = last ? haversineM(last, sample) : 0;
      if (last && stepM < POINT_SPACING_M) return;
      totalM += stepM;
      last = sample;
      if (count++ % stride === 0 && sample.altM != null) heights.push(sample.altM);
      if (heights.length < 120) return;
      heights = heights.filter((_, index) => index % 2 === 0);
      stride *= 2;
    },
    distanceM: () => totalM,
    pointCount: () => count,
    altitudes: () => [...heights],
  };
}
