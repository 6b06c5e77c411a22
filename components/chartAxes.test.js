import { spacedLabels, valueDomain } from './chartAxes.js';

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
