import { displace } from '../utils/geo.js';
import { createSpeedometer } from './speedometer.js';

/** The speed shown after fixes at these distances east, `stepS` apart. */
function shownAfter(eastM, { stepS = 1, speeds = [], ...fields } = {}) {
  const speedOf = createSpeedometer();
  const fixes = eastM.map((distanceM, index) => ({
    ...displace({ lat: 46, lon: 7 }, distanceM, 0),
    at: new Date(index * stepS * 1000).toISOString(),
    accuracyM: 5,
    speedMs: speeds[index] ?? null,
    ...fields,
  }));
  const speedMps = fixes.map(speedOf).at(-1);
  return speedMps && Number(speedMps.toFixed(1));
}

test.each([
  ['its own speed', [0, 9], { speedMs: 4 }, 4],
  ['nothing from a single position', [0], {}, null],
  ['distance ÷ Δt', [0, 3], {}, 3],
  ['the same from sparse fixes', [0, 16], { stepS: 8 }, 2],
  ['nothing across a lost signal', [0, 60], { stepS: 30 }, null],
  ['nothing from coarse positions', [0, 90], { accuracyM: 200 }, null],
  ['nothing from a repeated time', [0, 3], { stepS: 0 }, null],
  ['nothing over 150 m/s', [0, 200], { speedMs: 200 }, null],
  ['little from scatter', [0, 2, -1, 1, -2, 0.5], {}, 0.1],
  ['no speed from one jump', [0, 0, 0, 30, 30, 30], {}, 0],
  ['only the last seconds', [0, 9, 18, 27, 36, 45, 54, 55, 56, 57, 58, 59], {}, 1],
  ['the movement behind a speed of 0', [0, 2, 4, 6], { speedMs: 0 }, 2],
  ['0 for a drift within the accuracy', [0, 1, 2, 3], { speedMs: 0 }, 0],
  ['0 at once after a stop', [0, 9, 18, 20], { speeds: [9, 9, 9, 0] }, 0],
])('shows %s', (_, eastM, options, speedMps) => {
  expect(shownAfter(eastM, options)).toBe(speedMps);
});
