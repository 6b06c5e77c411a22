import { median } from 'simple-statistics';
import { clamp } from '../../utils/clamp.js';

// The median size of a normally distributed error, in standard deviations.
const MEDIAN_PER_SPREAD = 0.6745;
// A variance so large that it stands for "unknown", and still safe to add and divide.
export const UNKNOWN = 1e12;

// Math.hypot guards against overflow, and is several times slower without a JIT.
export const lengthOf = (east, north) => Math.sqrt(east * east + north * north);

/** The standard deviation of errors around 0, unmoved by a minority of wild ones. */
export const spreadOf = (errors) =>
  errors.length ? median(errors.map(Math.abs)) / MEDIAN_PER_SPREAD : 0;

/** The stretches of neighbours that belong together, as `{ from, to }` with `to` left out. */
export function runsOf(count, startsRun) {
  const runs = [];
  let from = 0;
  for (let index = 1; index <= count; index++) {
    if (index < count && !startsRun(index)) continue;
    runs.push({ from, to: index });
    from = index;
  }
  return runs;
}

/** The stretches in which every flag is set. */
export const runsWhere = (flags) =>
  runsOf(flags.length, (index) => flags[index] !== flags[index - 1]).filter(
    ({ from }) => flags[from],
  );

/** Cuts `count` items into even blocks of about `size`. */
export function blocksOf(count, size) {
  const blockCount = count && clamp(Math.round(count / size), 1, count);
  const edge = (block) => Math.round((block * count) / blockCount);
  return Array.from({ length: blockCount }, (_, block) => ({
    from: edge(block),
    to: edge(block + 1),
  }));
}

/**
 * A Kalman filter and its backward pass, for quantities that wander at random. `noise[i]` is the
 * variance of reading i, and `change[i]` that of the true change since the reading before.
 * Returns a function that smooths any series of such readings.
 */
export function createSmoother(noise, change) {
  const count = noise.length;
  const forward = new Float64Array(count);
  const backward = new Float64Array(count);
  let variance = UNKNOWN;
  for (let index = 0; index < count; index++) {
    const expected = variance + change[index];
    backward[index] = variance / expected;
    forward[index] = expected / (expected + noise[index]);
    variance = forward[index] * noise[index];
  }
  return (readings) => {
    const smooth = new Float64Array(count);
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
export const createAverager = (intervalsS, memoryS, weights) =>
  createSmoother(
    intervalsS.map((intervalS, index) =>
      weights[index] > 0
        ? 1 / (weights[index] * (intervalS < memoryS ? intervalS : memoryS))
        : UNKNOWN,
    ),
    intervalsS.map((intervalS) => intervalS / (memoryS * memoryS)),
  );

function insertSorted(sorted, value) {
  let place = sorted.length;
  for (; place > 0 && sorted[place - 1] > value; place--) sorted[place] = sorted[place - 1];
  sorted[place] = value;
}

const isWithin = (timesS, index, reach, earliestS, latestS) =>
  !(timesS[index - reach] < earliestS || timesS[index + reach] > latestS);

/**
 * The median of the values within `reachS(index)` of each. The window is always centred, so a
 * steady rise or fall passes unchanged; at the two ends it keeps its size and leans inwards.
 */
export function runningMedian(timesS, values, reachS) {
  const count = values.length;
  const medians = [];
  const sorted = [];
  let from = 0;
  let to = 0;
  let reach = 0;
  for (let index = 0; index < count; index++) {
    const limitS = reachS(index);
    const earliestS = timesS[index] - limitS;
    const latestS = timesS[index] + limitS;
    // The reach changes little from one value to the next, so the search starts from the last.
    while (2 * reach + 3 <= count && isWithin(timesS, index, reach + 1, earliestS, latestS))
      reach++;
    while (reach > 0 && !isWithin(timesS, index, reach, earliestS, latestS)) reach--;

    const first = clamp(index - reach, 0, count - 2 * reach - 1);
    const end = first + 2 * reach + 1;
    while (to < end) insertSorted(sorted, values[to++]);
    while (from > first) insertSorted(sorted, values[--from]);
    while (to > end) sorted.splice(sorted.indexOf(values[--to]), 1);
    while (from < first) sorted.splice(sorted.indexOf(values[from++]), 1);
    medians.push(sorted[reach]);
  }
  return medians;
}

/** The line through the points (`xs` rising), read at each of `ats` (rising); level past its ends. */
export function interpolate(xs, ys, ats) {
  const values = [];
  let place = 0;
  for (let next = 0; next < xs.length; next++) {
    const x = xs[next];
    const y = ys[next];
    const slope = next && (y - ys[next - 1]) / (x - xs[next - 1]);
    for (; ats[place] < x; place++) values.push(y + slope * (ats[place] - x));
  }
  for (; place < ats.length; place++) values.push(ys[ys.length - 1]);
  return values;
}
