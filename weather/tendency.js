import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { TENDENCY_SPAN_MS } from './estimate.js';
import { byTime } from './readings.js';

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

/** The curve's value of `key` at a time between two of its points. */
export function interpolate(before, after, timeMs, key) {
  const share = (timeMs - before.timeMs) / (after.timeMs - before.timeMs);
  return before[key] + share * (after[key] - before[key]);
}

function pointAt(curve, timeMs) {
  const index = byTime.right(curve, timeMs);
  const [before, after] = [curve[index - 1], curve[index]];
  if (!before || Math.min(timeMs - before.timeMs, after.timeMs - timeMs) > NEAREST_READING_MS) {
    return null;
  }
  return {
    timeMs,
    weatherHpa: interpolate(before, after, timeMs, 'weatherHpa'),
    changeErrorHpa: interpolate(before, after, timeMs, 'changeErrorHpa'),
  };
}

/** The weather's change over as much of the curve's last 3 hours as is known. */
export function recentChange(curve) {
  const { timeMs: toMs, weatherHpa } = curve.at(-1);
  const startMs = toMs - TENDENCY_SPAN_MS;
  const isKnown = (point) => point?.timeMs >= startMs && point.changeErrorHpa <= WORST_ERROR_HPA;
  const from = [pointAt(curve, startMs), ...curve].find(isKnown);
  return {
    fromMs: from.timeMs,
    toMs,
    changeHpa: weatherHpa - from.weatherHpa,
    errorHpa: from.changeErrorHpa,
    missingS: Math.ceil((from.timeMs - startMs) / SECOND_MS),
  };
}
