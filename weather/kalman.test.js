import { addMark, assign, changeVariance, copyFilter, createFilter, observe } from './kalman.js';

const FIRST = [[0, 1]];

test('two equally good observations are averaged', () => {
  const filter = createFilter([1000]);
  for (const value of [10, 14]) observe(filter, FIRST, value, 4);
  expect(filter.means[0]).toBeCloseTo(12, 3);
  expect(filter.covariance[0][0]).toBeCloseTo(2, 3);
});

test('a mark half way along a random walk learns half of where it ends', () => {
  const filter = createFilter([0]);
  assign(filter, 0, FIRST, { variance: 1 });
  addMark(filter, 0, 0);
  assign(filter, 0, FIRST, { variance: 1 });
  const before = copyFilter(filter);
  observe(filter, FIRST, 6, 0);
  expect(filter.marks[0].mean).toBeCloseTo(3);
  expect(changeVariance(filter, 0, filter.marks[0])).toBeCloseTo(0.5);
  expect(before.marks[0]).toMatchObject({ mean: 0, variance: 1, links: [1] });
});
