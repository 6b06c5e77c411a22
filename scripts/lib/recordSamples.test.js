import { altered } from '../../simulation/outingLegs.js';
import { WALK, WALK_STATS, expectStats } from '../../testing/trackChecks.js';
import { DAY_MS, MINUTE_MS } from '../../utils/time.js';
import { openTrackServices } from './nodeServices.js';
import { recordSamples } from './recordSamples.js';

const PRESSURE = { lat: null, lon: null, pressureHpa: 920 };

test.each([
  ['a cached first fix', 0, -5 * MINUTE_MS, { lat: WALK[0].lat + 0.004 }],
  ['a first fix from 1970', 0, -WALK[0].timeMs, {}],
  ['a first fix 45 s ahead', 0, 45_000, {}],
  ['a first fix a day ahead', 0, DAY_MS, {}],
  ['a last fix a day behind', 500, -DAY_MS, {}],
  ['a last fix a day ahead', 500, DAY_MS, {}],
  ['a last pressure a day ahead', 500, DAY_MS, PRESSURE],
])('a replay is not misled by %s', async (_, at, byMs, change) => {
  const samples = altered(WALK, ({ timeMs }) => ({ ...change, timeMs: timeMs + byMs }), at, at + 1);
  const clock = {};
  const services = openTrackServices({ now: () => clock.nowMs });
  expectStats(await recordSamples(samples, services, clock), WALK_STATS);
  await services.connection.closeAsync();
});
