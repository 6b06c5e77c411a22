import { max } from 'd3-array';
import { assign } from '../sensing/kalman.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time.js';
import { distributionOf } from './mixture.js';
import { DATUMS, HEIGHT, PAST, WEATHER, sumOf } from './model.js';
import { locate, since } from './timeSeries.js';

// The weather of the last hours, which later readings may still change. At each knot it is a state
// of every hypothesis, counted from the first knot, whose value is `baseHpa`. The `minutes` give the
// detail between knots: their `sketchHpa` adds up each minute's weather as it seemed at the time.
// What is older is final, and `hours` keeps enough of it for the changes over a day.

const KNOT_SPACING_MS = 20 * MINUTE_MS;
// Knots that an open question keeps are let go beyond this many, which bounds the work.
const MAX_KNOTS = 14;
const CHART_SPACING_MS = 5 * MINUTE_MS;
const HOURS_KEPT_MS = 2 * DAY_MS;
// The range between two knots is noise up to here, and noise does not add up over a day.
const KNOT_NOISE_HPA = 0.4;

export const createCurve = ({ startMs: timeMs, levelHpa }, baseHpa) => ({
  baseHpa,
  // How far all that is final may have been lower or higher, added up.
  belowHpa: 0,
  aboveHpa: 0,
  hours: [],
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

/** The weather at a time within the curve, as a sum of states and a constant. */
function weatherAt({ knots, minutes }, timeMs) {
  const { index, share, value } = locate([...knots, minutes.at(-1)], timeMs, 'sketchHpa');
  const terms = [
    [PAST + index - 1, 1 - share],
    [index < knots.length ? PAST + index : WEATHER, share],
  ];
  return [terms, locate(minutes, timeMs, 'sketchHpa').value - value];
}

/** The weather's change from a time to the newest minute, in the same form. */
export function changeTerms(curve, fromMs) {
  const [terms, plus] = weatherAt(curve, Math.max(fromMs, curve.knots[0].timeMs));
  return [[...sumOf(WEATHER), ...terms.map(([state, weight]) => [state, -weight])], -plus];
}

const chartSlot = (minute) => Math.floor(minute?.timeMs / CHART_SPACING_MS);

/** The curve's likeliest values before `untilMs`, one every few minutes, and the newest. */
export const chartPoints = ({ curve, hypotheses }, untilMs = Infinity) =>
  curve.minutes
    .filter((minute, i, all) => chartSlot(minute) !== chartSlot(all[i - 1]) || !all[i + 1])
    .filter(({ timeMs }) => timeMs < untilMs)
    .map(({ timeMs }) => ({
      timeMs,
      weatherHpa:
        curve.baseHpa + distributionOf(hypotheses, ...weatherAt(curve, timeMs)).quantile(0.5),
    }));

/** Drops the first knot's state, and counts the weather from the second's. */
function moveZero(filter) {
  for (const row of [filter.means, ...filter.covariance, filter.covariance]) row.splice(PAST, 1);
  for (const state of [HEIGHT, ...DATUMS]) assign(filter, state, sumOf(state, PAST));
  const subtract = (state) => assign(filter, state, [...sumOf(state), [PAST, -1]]);
  subtract(WEATHER);
  for (let state = filter.means.length - 1; state >= PAST; state--) subtract(state);
}

/** Makes the curve final up to `untilMs`, but from `heldMs` only if it must. Returns those points. */
export function settleCurve(estimate, untilMs, heldMs) {
  const { curve, hypotheses } = estimate;
  const points = [];
  const limitMs = () =>
    heldMs && curve.knots.length <= MAX_KNOTS ? Math.min(untilMs, heldMs) : untilMs;
  while (curve.knots[1]?.timeMs <= limitMs()) {
    const [{ timeMs }, next] = curve.knots;
    points.push(...chartPoints(estimate, next.timeMs));
    const { baseHpa, belowHpa, aboveHpa, hours } = curve;
    if (!(next.timeMs - hours.at(-1)?.timeMs <= HOUR_MS)) {
      curve.hours = [
        ...since(hours, timeMs - HOURS_KEPT_MS),
        { timeMs, baseHpa, belowHpa, aboveHpa },
      ];
    }
    const [lowHpa, stepHpa, highHpa] = distributionOf(hypotheses, sumOf(PAST + 1)).range();
    curve.baseHpa += stepHpa;
    curve.belowHpa += Math.max(0, stepHpa - lowHpa - KNOT_NOISE_HPA);
    curve.aboveHpa += Math.max(0, highHpa - stepHpa - KNOT_NOISE_HPA);
    curve.knots = curve.knots.slice(1);
    curve.minutes = since(curve.minutes, next.timeMs);
    for (const { filter } of hypotheses) moveZero(filter);
  }
  return points;
}
