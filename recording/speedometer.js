import { median, pairs } from 'd3-array';
import { haversineM } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { MAX_SPEED_MPS } from './limits.js';
import { SIGNAL_LOST_MS, qualityOf } from './signal.js';

// Over a single second, a walker's step is smaller than the scatter of the positions.
const WINDOW_MS = 5 * SECOND_MS;

const apartMs = (from, to) => Date.parse(to.at) - Date.parse(from.at);
const speedBetween = (from, to) => (haversineM(from, to) / apartMs(from, to)) * SECOND_MS;

/** Gives a function from each new GpsFix to the speed to show: its own, or distance ÷ Δt. */
export function createSpeedometer() {
  let window = [];

  return (fix) => {
    const own = fix.speedMs > MAX_SPEED_MPS ? null : fix.speedMs;
    if (qualityOf(fix) === 'none') return own;
    const earlier = window.filter((old, index) => {
      const ageMs = apartMs(old, fix);
      return ageMs > 0 && ageMs <= (index === window.length - 1 ? SIGNAL_LOST_MS : WINDOW_MS);
    });
    window = own > 0 ? [fix] : [...earlier, fix];
    const [first] = window;
    // Android reports an unknown speed as 0, so a 0 stands only while the position bears it out.
    if (first === fix || (own === 0 && haversineM(first, fix) <= fix.accuracyM)) return own;
    // Scatter raises the steps but not the whole, and a single jump the whole but not the steps.
    const speedMps = Math.min(speedBetween(first, fix), median(pairs(window, speedBetween)));
    return speedMps > MAX_SPEED_MPS ? own : speedMps;
  };
}
