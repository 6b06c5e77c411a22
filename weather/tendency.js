import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { changeVariance } from './kalman.js';
import { WEATHER } from './model.js';
import { byTime, since } from './readings.js';

export const TENDENCY_SPAN_MS = 3 * HOUR_MS;
// The start of the 3 hours may fall in a gap, if a reading lies this near to it.
const NEAREST_READING_MS = 45 * MINUTE_MS;
// Knowing nothing, the change is uncertain by about 1.7 hPa; near that, a figure is only a guess.
const WORST_ERROR_HPA = 1.3;

// The Met Office's terms, by the 3-hour change to a tenth of a hPa.
const STEADY = {
  direction: 'steady',
  words: 'Steady',
  meaning: 'The weather is likely to stay as it is.',
};
const PACES = [
  {
    upToHpa: 1.5,
    pace: ' slowly',
    rising: 'Little change, or slowly turning fairer.',
    falling: 'Little change soon; cloud may build later.',
  },
  {
    upToHpa: 3.5,
    pace: '',
    rising: 'Drier, clearer weather is usually on the way.',
    falling: 'Cloud, wind or rain is often on the way.',
  },
  {
    upToHpa: 6,
    pace: ' quickly',
    rising: 'Clearing, often with strong, gusty wind.',
    falling: 'Strong wind and rain are likely within hours.',
  },
  {
    upToHpa: Infinity,
    pace: ' very rapidly',
    rising: 'Gales and squalls are likely as it clears.',
    falling: 'A storm with gales is likely very soon.',
  },
];

/** A 3-hour change, to the tenth that is shown, with its words. */
export function describeChange(exactHpa) {
  const changeHpa = Math.round(exactHpa * 10) / 10 + 0;
  if (changeHpa === 0) return { changeHpa, ...STEADY };
  const band = PACES.find(({ upToHpa }) => Math.abs(changeHpa) <= upToHpa);
  const [direction, verb] = changeHpa > 0 ? ['rising', 'Rising'] : ['falling', 'Falling'];
  return { changeHpa, direction, words: verb + band.pace, meaning: band[direction] };
}

const toPoint = ({ timeMs, mean }) => ({ timeMs, weatherHpa: mean });

/** The newest 3 hours of the weather curve, which later readings may still improve. */
export const liveCurve = ({ filter }) => filter.marks.map(toPoint);

/** Takes the points that the tendency no longer needs out of an estimate. They are now final. */
export function retireCurve({ filter: { marks }, minute }) {
  const needed = byTime.right(marks, minute.startMs - TENDENCY_SPAN_MS) - 1;
  return marks.splice(0, Math.max(0, needed)).map(toPoint);
}

/** A curve's `key` at a time, or null outside the curve or farther than `reachMs` from its points. */
export function valueAt(curve, key, timeMs, reachMs) {
  const index = byTime.right(curve, timeMs);
  const [before, after] = [curve[index - 1], curve[index]];
  if (before?.timeMs === timeMs) return before[key];
  if (!before || !after || Math.min(timeMs - before.timeMs, after.timeMs - timeMs) > reachMs)
    return null;
  const share = (timeMs - before.timeMs) / (after.timeMs - before.timeMs);
  return before[key] + share * (after[key] - before[key]);
}

/** The weather's change over as much of the last 3 hours as is known, and the time still missing. */
export function recentChange({ filter, hereSinceMs }) {
  const curve = since(filter.marks, hereSinceMs).map((mark) => ({
    timeMs: mark.timeMs,
    changeHpa: filter.means[WEATHER] - mark.mean,
    variance: changeVariance(filter, WEATHER, mark),
  }));
  const toMs = curve.at(-1).timeMs;
  const startMs = toMs - TENDENCY_SPAN_MS;
  const [changeHpa, variance] = ['changeHpa', 'variance'].map((key) =>
    valueAt(curve, key, startMs, NEAREST_READING_MS),
  );
  const from = [{ timeMs: startMs, changeHpa, variance }, ...since(curve, startMs)].find(
    (point) => point.changeHpa !== null && point.variance <= WORST_ERROR_HPA ** 2,
  );
  return {
    fromMs: from.timeMs,
    toMs,
    changeHpa: from.changeHpa,
    errorHpa: Math.sqrt(from.variance),
    missingS: Math.ceil((from.timeMs - startMs) / SECOND_MS),
  };
}
