import { FASTEST_WEATHER_MPS, followRepeats } from './stuckSensor.js';

// Readings are ten minutes apart, in which the fastest weather moves a barometer by 5 m.
test.each([
  ['repeats while the other moves', [400, 400, 400], [400, 402, 404], 0, true],
  ['repeats while the other rests', [400, 400, 400], [400, 402, 398], 0, false],
  ['repeats through a front', [400, 400, 400], [400, 405, 412], FASTEST_WEATHER_MPS, false],
  ['repeats through a climb', [400, 400, 400], [400, 405, 414], FASTEST_WEATHER_MPS, true],
  ['still repeats when the other is back', [400, 400, 400], [400, 410, 400], 0, true],
  ['moves again', [400, 400, 401], [400, 410, 420], 0, false],
  ['repeats from before the other began', [400, 400, 400], [null, 410, 420], 0, true],
  ['repeats with nothing to compare', [400, 400, 400], [400, null, null], 0, false],
])('a sensor that %s', (_, heightsM, othersM, driftMps, isStuck) => {
  const follow = (before, altM, i) =>
    followRepeats(before, { altM, otherM: othersM[i], timeS: 600 * i }, driftMps);
  expect(heightsM.reduce(follow, null).isStuck).toBe(isStuck);
});
