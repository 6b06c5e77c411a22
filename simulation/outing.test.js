import { haversineM } from '../utils/geo.js';
import { standardAltitudeM } from '../sensing/atmosphere.js';
import { mountainOuting } from './outing.js';

test('a seed always gives the same outing, and another seed a different one', () => {
  const outing = (seed) => [...mountainOuting({ seed, durationS: 20 })];
  expect(outing(4)).toHaveLength(21);
  expect(outing(4)).toEqual(outing(4));
  expect(outing(4)).not.toEqual(outing(5));
});

test('the hike climbs, rests and comes home, with pressures that match its heights', () => {
  const samples = [...mountainOuting({ durationS: 6000, noise: 0 })];
  const summit = samples.reduce((high, sample) => (sample.altM > high.altM ? sample : high));
  const lastRest = samples.findLast(({ speedMs }) => speedMs === 0);
  expect(summit.altM).toBeCloseTo(2040, -1);
  expect(standardAltitudeM(summit.pressureHpa)).toBeCloseTo(summit.altM);
  expect(haversineM(samples[0], lastRest)).toBeLessThan(20);
});
