import { range, sum } from 'd3-array';
import * as fc from 'fast-check';
import { createFilter } from '../../sensing/kalman.js';
import { condense, normalise, rangeOf } from './mixture.js';
import { PAST, WEATHER, sumOf } from './model.js';

function hypothesis(weight, weatherHpa, deviationHpa, run = 'still') {
  const filter = createFilter(Array(PAST).fill(deviationHpa));
  filter.means[WEATHER] = weatherHpa;
  return { weight, trend: 'calm', run, filter };
}
const weatherOf = (hypotheses) => rangeOf(hypotheses, sumOf(WEATHER));

test('the range of one hypothesis is its middle 90%', () => {
  const [low, middle, high] = weatherOf([hypothesis(1, 2, 1)]);
  expect([low, middle, high]).toEqual([0.355, 2, 3.645].map((hpa) => expect.closeTo(hpa, 2)));
});

test('of two stories, the figure is the likelier one and the range holds both', () => {
  const stories = condense([hypothesis(0.2, -7, 0.01), hypothesis(0.8, 0, 0.01)]);
  expect(weatherOf(stories)).toEqual([-7, 0, 0].map((hpa) => expect.closeTo(hpa, 1)));
});

test('hypotheses that agree become one, and a negligible one is dropped', () => {
  const all = [hypothesis(0.5, 0, 0.01), hypothesis(0.5, 0.1, 0.01), hypothesis(1e-9, 9, 1)];
  expect(condense(all)).toMatchObject([{ weight: 1 }]);
});

test('a sure story and an unsure one stay apart, though they agree', () => {
  expect(condense([hypothesis(0.5, 0, 0.01), hypothesis(0.5, 0, 5)])).toHaveLength(2);
});

test('however many there are, few are kept', () => {
  const many = range(60).map((i) => hypothesis(1, 5 * i, 0.1, ['still', 'slope', 'moving'][i % 3]));
  expect(condense(normalise(many))).toHaveLength(8);
});

test('merging keeps the mean and the spread', () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const moments = (all) => [
    sum(all, ({ weight, filter }) => weight * filter.means[WEATHER]),
    sum(
      all,
      ({ weight, filter: { means, covariance } }) =>
        weight * (means[WEATHER] ** 2 + covariance[WEATHER][WEATHER]),
    ),
  ];
  fc.assert(
    fc.property(
      fc.array(fc.tuple(number(0.01, 1), number(-9, 9), number(0.01, 3)), { minLength: 4 }),
      (bells) => {
        const all = normalise(bells.map((bell) => hypothesis(...bell)));
        const before = moments(all).map((moment) => expect.closeTo(moment, 6));
        expect(moments(condense(all))).toEqual(before);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
