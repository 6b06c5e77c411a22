import * as fc from 'fast-check';
import {
  assign,
  changeVariance,
  copyFilter,
  createFilter,
  createSmoother,
  devianceOf,
  disturb,
  estimate,
  innovationOf,
  keepPastState,
  observe,
  smooth,
} from './kalman.js';

const PLACE = [[0, 1]];
const SPEED = [[1, 1]];

test('two observations give their weighted mean', () => {
  const filter = createFilter([2], [10]);
  const expected = innovationOf(filter, PLACE, 15, 1);
  expect(expected).toEqual({ innovation: 5, variance: 5 });
  expect(devianceOf(expected)).toBeCloseTo(5 + Math.log(5));
  expect(observe(filter, PLACE, 15, 1)).toMatchObject(expected);
  expect(filter.means[0]).toBeCloseTo(14);
  expect(filter.covariance[0][0]).toBeCloseTo(0.8);
});

test('a copy survives JSON, and leaves the original alone', () => {
  const filter = createFilter([1, 1]);
  keepPastState(filter, 0, 0);
  const stored = JSON.stringify(filter);
  const copy = copyFilter(filter);
  expect(copy).toEqual(JSON.parse(stored));
  observe(copy, PLACE, 3, 1);
  expect(JSON.stringify(filter)).toBe(stored);
});

test('a random walk changes by the variance put into it', () => {
  const filter = createFilter([5]);
  keepPastState(filter, 0, 0);
  assign(filter, 0, PLACE, 2, 7);
  disturb(filter, [[0, 2]], 1);
  expect(filter.means).toEqual([7]);
  expect(changeVariance(filter, 0, filter.pastStates[0])).toBeCloseTo(6);
});

test('smoothing backwards agrees with improving each past state on the way', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -50, max: 50 }), { minLength: 1 }), (values) => {
      const smoother = createSmoother(createFilter([100, 10]));
      const steps = values.map((value, timeMs) => {
        assign(smoother, 0, [...PLACE, ...SPEED]);
        disturb(smoother, [[0, 0.5], ...SPEED], 0.3);
        keepPastState(smoother, 0, timeMs);
        return [estimate(smoother, PLACE), observe(smoother, PLACE, value, 4)];
      });
      smooth(smoother);
      steps.forEach(([{ mean }, { residual }], at) => {
        expect(mean).toBeCloseTo(smoother.pastStates[at].mean, 6);
        expect(residual).toBeCloseTo(values[at] - mean, 6);
      });
    }),
    { seed: 1, numRuns: 30 },
  );
});
