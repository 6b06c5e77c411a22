import { extent, range } from 'd3-array';
import * as fc from 'fast-check';
import { thinRun } from './thinRun.js';

test('a run with room to spare is kept whole', () => {
  const points = range(200).map((x) => ({ x, y: x % 7 }));
  expect(thinRun(points, 200)).toEqual(points);
  expect(thinRun([], 200)).toEqual([]);
});

test('a long run keeps its ends and extremes in about 600 points, whole or in pieces', () => {
  const heights = fc.array(fc.integer(), { minLength: 2000, maxLength: 4000 });
  fc.assert(
    fc.property(heights, fc.integer({ min: 1, max: 1999 }), (ys, cut) => {
      const points = ys.map((y, x) => ({ x, y }));
      const thin = (some) => thinRun(some, points.length);
      const kept = thin(points);
      expect(kept.length).toBeLessThanOrEqual(602);
      expect(extent(kept, ({ y }) => y)).toEqual(extent(ys));
      expect([kept[0], kept.at(-1)]).toEqual([points[0], points.at(-1)]);
      expect(thin([...thin(points.slice(0, cut)), ...thin(points.slice(cut))])).toEqual(kept);
    }),
    { seed: 1, numRuns: 10 },
  );
});
