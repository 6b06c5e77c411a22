import * as fc from 'fast-check';
import { createEstimator } from '../recording/estimator.js';
import { asSegment, outingAlong } from '../simulation/outingLegs.js';

/** `{ points, heights, stats }` from segments of `{ startMs, endMs, samples }`; null if too short. */
export function trackOf(segments) {
  const estimator = createEstimator();
  for (const { startMs, endMs, samples } of segments) {
    estimator.beginSegment(startMs);
    for (const sample of samples) estimator.add(sample);
    estimator.endSegment(endMs);
  }
  const stats = estimator.stats();
  return stats && { ...estimator.takeSettled(), stats };
}

export const statsOf = (samples) => trackOf([asSegment(samples)])?.stats;

/** Each wanted value is exact, or `[value, tolerance]`. A failure shows every stat that is off. */
export function expectStats(stats, wanted) {
  const shown = Object.entries(wanted).map(([name, want]) => {
    const isNear =
      Array.isArray(want) && stats[name] !== null && Math.abs(stats[name] - want[0]) <= want[1];
    return [name, isNear ? want : stats[name]];
  });
  expect(Object.fromEntries(shown)).toEqual(wanted);
}

/** Holds a property over inputs that are the same on every run. */
export const forAll = (arbitraries, check, numRuns = 40) =>
  fc.assert(
    fc.asyncProperty(...arbitraries, async (...values) => check(...values)),
    { seed: 3, numRuns },
  );

/** The samples, less those from index `from` up to `to`. */
export const without = (samples, from, to) => [...samples.slice(0, from), ...samples.slice(to)];

export const NO_DOPPLER = () => ({ speedMs: null, headingDeg: null });

export const WALK = outingAlong([{ durationS: 500, speedMs: 1.6 }]);
export const WALK_STATS = {
  distanceM: [800, 7],
  durationS: [500, 2],
  maxSpeedMs: [1.6, 0.05],
  ascentM: 0,
  descentM: 0,
  maxAltM: [800, 1],
  minAltM: [800, 1],
};
