import { pointNear, spacedLabels, valueDomain } from './chartAxes.js';

test.each([
  [[1500, 2600], 20, [1500, 2600]],
  [[1012, 1013], 3, [1011, 1014]],
  [[0, 2], 10, [0, 10]],
  [[-5, -3], 20, [-14, 6]],
])('%j, at least %d tall, is drawn on %j', (values, minRange, domain) => {
  expect(valueDomain(values, minRange)).toEqual(domain);
});

test('labels that would touch are thinned evenly, and none is cut off at the edge', () => {
  const texts = (stepPx, widthPx) =>
    spacedLabels(
      [0, 1, 2, 3, 4].map((hour) => ({ px: 40 + hour * stepPx, text: `${hour}:00` })),
      widthPx,
    ).map(({ text }) => text);
  expect(texts(50, 300)).toHaveLength(5);
  expect(texts(40, 300)).toEqual(['0:00', '2:00', '4:00']);
  expect(texts(50, 245)).toEqual(['0:00', '1:00', '2:00', '3:00']);
});

test.each([
  ['near a peak reads the peak', 4, 2.5, 81],
  ['between two peaks reads the higher', 5, 4, 81],
  ['far from any reads the nearest point', 4.1, 1, 0],
])('a touch %s', (_, x, reach, y) => {
  const points = [0, 43, 81, 68, 0, 10, 20, 30, 5].map((value, at) => ({ x: at, y: value }));
  expect(pointNear(points, x, reach).y).toBe(y);
});
