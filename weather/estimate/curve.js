import { max } from 'd3-array';
import { LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { assign } from '../../sensing/kalman.js';
import { MINUTE_MS } from '../../utils/time.js';
import { SHORTEST_SPAN_MS, TENDENCY_SPAN_MS, createChange } from '../change.js';
import { quantilesOf, rangeOf } from './mixture.js';
import { DATUMS, HEIGHT, PAST, WEATHER, sumOf } from './model.js';
import { locate, since } from '../timeSeries.js';

// The weather of the last hours, which later readings may still change. At each knot it is a state
// of every hypothesis, counted from the first knot, whose value is `baseHpa`. The `minutes` give the
// detail between knots: their `sketchHpa` adds up each minute's weather as it seemed at the time.

const KNOT_SPACING_MS = 20 * MINUTE_MS;
// The range between two knots is noise up to here, and noise does not add up over a day.
const KNOT_NOISE_HPA = 0.4;
// The chance of a storm that is worth a question. Between looks, one lift ride reaches the usual.
const FEARED_CHANCE = { usual: 0.07, unseen: 0.2 };
/** On a lower climb, not even arctic air adds up to a storm's fall. */
export const LONG_CLIMB_HPA = 200 * LEVEL_HPA_PER_M;

export const createCurve = ({ startMs: timeMs, levelHpa }, baseHpa) => ({
  baseHpa,
  // What all that is final adds to a range.
  doubtHpa: [0, 0, 0],
  knots: [{ timeMs, sketchHpa: 0, levelHpa }],
  minutes: [{ timeMs, sketchHpa: 0 }],
});

/** Makes the newest minute a knot, if the step to `nextMs` would leave the last too far behind. */
export function keepKnot({ curve, hypotheses }, levelHpa, nextMs) {
  const [knot, minute] = [curve.knots.at(-1), curve.minutes.at(-1)];
  if (minute.timeMs === knot.timeMs || nextMs - knot.timeMs <= KNOT_SPACING_MS) return;
  curve.knots = [...curve.knots, { ...minute, levelHpa }];
  for (const { filter } of hypotheses) {
    for (const row of [filter.means, ...filter.covariance]) row.push(row[WEATHER]);
    filter.covariance.push(filter.covariance[WEATHER].slice());
  }
}

export function addMinute(curve, timeMs, stepHpa) {
  const sketchHpa = curve.minutes.at(-1).sketchHpa + stepHpa;
  curve.minutes = [...curve.minutes, { timeMs, sketchHpa }];
}

/** How far the phone now is above the lowest place that it had on the curve. */
export const climbedHpa = ({ knots }, { levelHpa }) =>
  max(knots, (knot) => knot.levelHpa) - levelHpa;

/** The weather's change from a time to the newest minute, as a sum of states and a constant. */
function changeTerms({ knots, minutes }, fromMs) {
  const { index, share, value } = locate([...knots, minutes.at(-1)], fromMs, 'sketchHpa');
  const stateAt = (i) => (i < knots.length ? PAST + Math.max(0, i) : WEATHER);
  const terms = [...sumOf(WEATHER), [stateAt(index - 1), share - 1], [stateAt(index), -share]];
  return [terms, value - locate(minutes, fromMs, 'sketchHpa').value];
}

/** Drops the first knot's state, and counts the weather from the second's. */
function moveZero(filter) {
  for (const row of [filter.means, ...filter.covariance, filter.covariance]) row.splice(PAST, 1);
  for (const state of [HEIGHT, ...Object.values(DATUMS)]) assign(filter, state, sumOf(state, PAST));
  const subtract = (state) => assign(filter, state, [...sumOf(state), [PAST, -1]]);
  subtract(WEATHER);
  for (let state = filter.means.length - 1; state >= PAST; state--) subtract(state);
}

/** Makes the curve final up to its second knot. */
export function dropKnot({ curve, hypotheses }) {
  const step = rangeOf(hypotheses, sumOf(PAST + 1));
  const beyondNoise = (hpa) => Math.sign(hpa) * Math.max(0, Math.abs(hpa) - KNOT_NOISE_HPA);
  curve.baseHpa += step[1];
  curve.doubtHpa = curve.doubtHpa.map((hpa, i) => hpa + beyondNoise(step[i] - step[1]));
  curve.knots = curve.knots.slice(1);
  curve.minutes = since(curve.minutes, curve.knots[0].timeMs);
  for (const { filter } of hypotheses) moveZero(filter);
}

/** Where the tendency starts, and its `kind`, which is null while the span is too short to show. */
function spanOf({ minutes }, toMs) {
  const startMs = toMs - TENDENCY_SPAN_MS;
  const fromMs = minutes[0].timeMs;
  if (fromMs <= startMs) return { kind: 'threeHours', fromMs: startMs };
  return { kind: toMs - fromMs >= SHORTEST_SPAN_MS ? 'provisional' : null, fromMs };
}

/** The filter's `own` change over the last 3 hours or less, with the worst to be feared. */
export function tendencyOf({ hypotheses, curve, minute, spot, blindTimeMs }, toMs, lastGap) {
  const { kind, fromMs } = spanOf(curve, toMs);
  // The estimate ends a minute or so before the last reading, and its 3 hours start that much earlier.
  const terms = changeTerms(curve, fromMs - (kind === 'threeHours' ? toMs - minute.startMs : 0));
  const change = createChange(rangeOf(hypotheses, ...terms), spot, fromMs, toMs);
  const readHpa = minute.levelHpa - locate(curve.knots, fromMs, 'levelHpa').value;
  // What leaves room for doubt.
  const isClimb = minute.gps && climbedHpa(curve, minute) > LONG_CLIMB_HPA;
  const cause = isClimb ? 'climb' : blindTimeMs > fromMs ? 'noGps' : 'moving';
  const chance = FEARED_CHANCE[cause === 'noGps' && lastGap?.toMs > fromMs ? 'unseen' : 'usual'];
  return { ...change, kind, cause, readHpa, fearedHpa: quantilesOf(hypotheses, ...terms)(chance) };
}
