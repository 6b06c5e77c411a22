import { max } from 'd3-array';
import { assign } from '../../sensing/kalman.js';
import { MINUTE_MS } from '../../utils/time.js';
import { toTenths } from '../change.js';
import { distributionOf } from './mixture.js';
import { DATUMS, HEIGHT, PAST, WEATHER, sumOf } from './model.js';
import { byTime, locate, since } from '../timeSeries.js';

// The weather of the last hours, which later readings may still change. At each knot it is a state
// of every hypothesis, counted from the first knot, whose value is `baseHpa`. The `minutes` give the
// detail between knots: their `sketchHpa` adds up each minute's weather as it seemed at the time.

const KNOT_SPACING_MS = 20 * MINUTE_MS;
const CHART_SPACING_MS = 5 * MINUTE_MS;
// A point that may yet move farther than this is not drawn.
const DRAWN_REACH_HPA = 1;
// The range between two knots is noise up to here, and noise does not add up over a day.
const KNOT_NOISE_HPA = 0.4;

export const createCurve = ({ startMs: timeMs, levelHpa }, baseHpa) => ({
  baseHpa,
  // How far all that is final may have been lower or higher, added up.
  doubtHpa: [0, 0],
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

/** The barometer's own change since the knot nearest to a time, which is a real reading's. */
export function readingSince({ curve: { knots }, minute }, timeMs) {
  const knot = knots[byTime.center(knots, timeMs)];
  return { fromMs: knot.timeMs, changeHpa: toTenths(minute.levelHpa - knot.levelHpa) };
}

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
export const chartPoints = ({ curve, hypotheses }, untilMs) =>
  curve.minutes
    .slice(0, byTime.left(curve.minutes, untilMs))
    .filter((one, i, all) => chartSlot(one) !== chartSlot(all[i - 1]) || !curve.minutes[i + 1])
    .map(({ timeMs }) => {
      const weather = distributionOf(hypotheses, ...weatherAt(curve, timeMs));
      const [lowHpa, changeHpa, highHpa] = weather.range();
      const isInDoubt = Math.max(changeHpa - lowHpa, highHpa - changeHpa) > DRAWN_REACH_HPA;
      return { timeMs, weatherHpa: curve.baseHpa + changeHpa, isInDoubt };
    });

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
  const [lowHpa, stepHpa, highHpa] = distributionOf(hypotheses, sumOf(PAST + 1)).range();
  curve.baseHpa += stepHpa;
  curve.doubtHpa = [stepHpa - lowHpa, highHpa - stepHpa].map(
    (reachHpa, i) => curve.doubtHpa[i] + Math.max(0, reachHpa - KNOT_NOISE_HPA),
  );
  curve.knots = curve.knots.slice(1);
  curve.minutes = since(curve.minutes, curve.knots[0].timeMs);
  for (const { filter } of hypotheses) moveZero(filter);
}
