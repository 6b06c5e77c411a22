import { extent } from 'd3-array';
import * as fc from 'fast-check';
import { createRandom } from '../simulation/random.js';
import { MINUTE_MS } from '../utils/time.js';
import { chartRuns } from './history.js';

test('few points are all kept, and split at gaps of over 10 minutes', () => {
  const points = [0, 1, 11, 22, 60, 61].map((minute) => ({
    timeMs: minute * MINUTE_MS,
    pressureHpa: 1000,
  }));
  expect(chartRuns(points).map((run) => run.length)).toEqual([3, 1, 2]);
  expect(chartRuns([])).toEqual([]);
});

test('many points are thinned, keep the extremes and the ends, and never bridge a gap', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 590, max: 10080 }),
      fc.constantFrom(0, 0.001, 0.02, 0.3, 1),
      (count, gapChance) => {
        const random = createRandom(count);
        let [timeMs, run] = [0, 0];
        const runAt = new Map();
        const points = Array.from({ length: count }, () => {
          const isGap = random.next() < gapChance;
          timeMs += (isGap ? 11 : 1) * MINUTE_MS;
          if (isGap) run++;
          runAt.set(timeMs, run);
          return { timeMs, pressureHpa: 1000 + random.normal(5) };
        });
        const runs = chartRuns(points);
        const kept = runs.flat();
        const range = (some) => extent(some, (point) => point.pressureHpa);
        expect(kept.length).toBeLessThanOrEqual(602 + 4 * runs.length);
        expect(range(kept)).toEqual(range(points));
        expect([kept[0], kept.at(-1)]).toEqual([points[0], points.at(-1)]);
        expect(
          runs.every((some) => runAt.get(some[0].timeMs) === runAt.get(some.at(-1).timeMs)),
        ).toBe(true);
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});
