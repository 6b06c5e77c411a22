// A variance so large that it stands for "unknown", and is still safe to add and divide.
const UNKNOWN = 1e12;

/**
 * The Kalman smoother of a random walk, written out for one state because every fix passes through
 * it twenty times. `noise[i]` is the variance of reading i, and `change[i]` that of the true change
 * since the reading before. Returns a function that smooths any series of such readings.
 */
export function randomWalkSmoother(noise, change) {
  const count = noise.length;
  const forward = noise.slice();
  const backward = noise.slice();
  for (let index = 0, variance = UNKNOWN; index < count; index++) {
    const expected = variance + change[index];
    backward[index] = variance / expected;
    variance = (forward[index] = expected / (expected + noise[index])) * noise[index];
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
      const weight = (weights ? weights[index] : 1) * (intervalS < memoryS ? intervalS : memoryS);
      return weight > 0 ? 1 / weight : UNKNOWN;
    }),
    intervalsS.map((intervalS) => intervalS / (memoryS * memoryS)),
  );
