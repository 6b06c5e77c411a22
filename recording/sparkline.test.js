import { extent, range } from 'd3-array';
import { addToSparkline, createSparkline } from './sparkline.js';

test.each([1, 61, 1000, 28_800])('%i heights keep their lowest and highest', (count) => {
  const heights = range(count).map((second) => 2000 + second / 50 + 300 * Math.sin(second / 90));
  const sparkline = createSparkline();
  for (const altM of [null, ...heights]) addToSparkline(sparkline, altM);
  expect(extent(sparkline.extremes)).toEqual(extent(heights));
  expect(sparkline.extremes.length).toBeLessThanOrEqual(120);
});
