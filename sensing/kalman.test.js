import * as fc from 'fast-check';
import {
  assign,
  copyFilter,
  createFilter,
  createSmoother,
  devianceOf,
  disturb,
  estimate,
  fade,
  innovationOf,
  observe,
  smooth,
  varianceOf,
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
  const stored = JSON.stringify(filter);
  const copy = copyFilter(filter);
  expect(copy).toEqual(JSON.parse(stored));
  observe(copy, PLACE, 3, 1);
  expect(JSON.stringify(filter)).toBe(stored);
});

test('a random walk gains the variance put into it', () => {
  const filter = createFilter([5]);
  assign(filter, 0, PLACE, 2, 7);
  disturb(filter, [[0, 2]], 1);
  expect(filter.means).toEqual([7]);
  expect(varianceOf(filter, PLACE)).toBeCloseTo(25 + 2 + 4);
});

test('a state that fades tends to its lasting deviation', () => {
  const filter = createFilter([5], [8]);
  fade(filter, 0, 0.5, 2);
  expect(filter).toMatchObject({ means: [4], covariance: [[25 / 4 + 3]] });
});

test('smoothing backwards agrees with carrying each past value along as a state', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -50, max: 50 }), { minLength: 1 }), (values) => {
      const smoother = createSmoother(createFilter([100, 10, ...values.map(() => 0)]));
      const steps = values.map((value, at) => {
        assign(smoother, 0, [...PLACE, ...SPEED]);
        disturb(smoother, [[0, 0.5], ...SPEED], 0.3);
        fade(smoother, 1, 0.9, 2);
        assign(smoother, 2 + at, PLACE);
        const place = estimate(smoother, PLACE);
        observe(smoother, PLACE, value, 4);
        return place;
      });
      smooth(smoother);
      steps.forEach(({ mean }, at) => {
        expect(mean).toBeCloseTo(smoother.means[2 + at], 6);
      });
    }),
    { seed: 1, numRuns: 30 },
  );
});
