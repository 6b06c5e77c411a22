import { clamp } from '../../../utils/clamp.js';

// A variance so large that it stands for "unknown", and is still safe to add and divide.
export const UNKNOWN = 1e12;

// Math.hypot guards against overflow, and is several times slower without a JIT.
export const lengthOf = (east, north) => Math.sqrt(east * east + north * north);

/**
 * The Kalman smoother of a random walk, written out for one state because it runs some twenty times
 * for each fix. `noise[i]` is the variance of reading i, and `change[i]` that of the true change
 * since the reading before. Returns a function that smooths any series of such readings.
 */
export function randomWalkSmoother(noise, change) {
  const count = noise.length;
  const forward = noise.slice();
  const backward = noise.slice();
  for (let index = 0, variance = UNKNOWN; index < count; index++) {
    const expected = variance + change[index];
    const gain = expected / (expected + noise[index]);
    backward[index] = variance / expected;
    forward[index] = gain;
    variance = gain * noise[index];
  }
  return (readings) => {
    const smooth = readings.slice();
    let value = 0;
    for (let index = 0; index < count; index++) {
      smooth[index] = value += forward[index] * (readings[index] - value);
    }
    for (let index = count - 1; index > 0; index--) {
      const filtered = smooth[index - 1];
      smooth[index - 1] = value = filtered + backward[index] * (value - filtered);
    }
    return smooth;
  };
}

/** A smoother that averages over about `memoryS` either side, trusting each value by its weight. */
export const averager = (intervalsS, memoryS, weights) =>
  randomWalkSmoother(
    intervalsS.map((intervalS, index) => {
      const weight = weights ? weights[index] : 1;
      return weight > 0 ? 1 / (weight * (intervalS < memoryS ? intervalS : memoryS)) : UNKNOWN;
    }),
    intervalsS.map((intervalS) => intervalS / (memoryS * memoryS)),
  );

/** The median of the values within `reach` of one. At the ends the window leans inwards. */
export function medianAround(values, index, reach) {
  const first = Math.max(0, clamp(index - reach, 0, values.length - 2 * reach - 1));
  const end = Math.min(values.length, first + 2 * reach + 1);
  const sorted = [];
  for (let next = first; next < end; next++) {
    const value = values[next];
    let place = next - first;
    for (; place > 0 && sorted[place - 1] > value; place--) sorted[place] = sorted[place - 1];
    sorted[place] = value;
  }
  return sorted[(sorted.length - 1) >> 1];
}
