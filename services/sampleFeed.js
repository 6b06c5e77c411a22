import { EMPTY_SAMPLE } from '../recording/sample.js';

const toSample = ({ at, ...values }) => ({ ...EMPTY_SAMPLE, ...values, timeMs: Date.parse(at) });

/** A function that hands fixes, or pressures as `{ at, pressureHpa }`, to all who take samples. */
export const createSampleFeed = (takers) => (readings) =>
  Promise.all(takers.map((taker) => taker.add(readings.map(toSample))));
