import { mean, pairs } from 'd3-array';
import { standardAltitudeM } from '../../sensing/atmosphere.js';
import { SECOND_MS } from '../../utils/time.js';
import { NEIGHBOUR_MS, since } from '../timeSeries.js';

// A lift shows within seconds, and a walk within a minute. Slower rates are the sensor's noise.
const FAST = { windowMs: 18 * SECOND_MS, leastMps: 0.2 };
const SLOW = { windowMs: 90 * SECOND_MS, leastMps: 0.025, isAveraged: true };

/** The rate over a window's thirds if both steps keep it up, which a gust or a stop does not; or 0. */
function sustainedRateMps(pressures, { windowMs, leastMps, isAveraged }) {
  const size = Math.floor(since(pressures, pressures.at(-1).timeMs - windowMs).length / 3) || 1;
  const thirds = [2, 1, 0].map((back) => {
    const end = pressures.length - back * size;
    const third = pressures.slice(end - (isAveraged ? size : 1), end);
    const timeMs = (third[0].timeMs + third.at(-1).timeMs) / 2;
    return { timeMs, altM: standardAltitudeM(mean(third, ({ pressureHpa }) => pressureHpa)) };
  });
  const rates = pairs(thirds, (a, b) => ((b.altM - a.altM) * SECOND_MS) / (b.timeMs - a.timeMs));
  // In a window that is not yet full, noise alone makes higher rates.
  const noiseMps = leastMps * Math.max(1, (0.6 * windowMs) / (thirds[2].timeMs - thirds[0].timeMs));
  return Math.min(...rates) > noiseMps || Math.max(...rates) < -noiseMps ? mean(rates) : 0;
}

/** The climb rate at the last of the pressures, or null when too little comes shortly before it. */
export function climbRateMps(pressures) {
  if (!(pressures.at(-1).timeMs - pressures.at(-3)?.timeMs <= 2 * NEIGHBOUR_MS)) return null;
  const slowMps = sustainedRateMps(pressures, SLOW);
  // A high rate that only the long window shows is a lift that has just stopped.
  return sustainedRateMps(pressures, FAST) || (Math.abs(slowMps) < 2 * FAST.leastMps ? slowMps : 0);
}
