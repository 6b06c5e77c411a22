import { least, max } from 'd3-array';
import { LEVEL_HPA_PER_M } from '../sensing/atmosphere.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time.js';
import { changeTerms, climbedHpa } from './curve.js';
import { distributionOf } from './mixture.js';
import { WEATHER, sumOf } from './model.js';
import { locate, since } from './timeSeries.js';
import { tideChangeHpa } from './tide.js';

export const TENDENCY_SPAN_MS = 3 * HOUR_MS;
export const PROVISIONAL_SPAN_MS = HOUR_MS;
// The start of the 3 hours may fall in a gap, if a reading lies this near to it.
const NEAREST_READING_MS = 45 * MINUTE_MS;
// A 12- or 24-hour change may start this share of its span early or late.
const SPAN_SLACK = 0.25;
// On a lower climb, not even arctic air adds up to a storm's fall.
const LONG_CLIMB_HPA = 200 * LEVEL_HPA_PER_M;

/** Where the tendency starts, and its `kind`, which is null while the span is too short to show. */
function spanOf({ curve, arrivalTimeMs }, toMs) {
  const minutes = since(curve.minutes, arrivalTimeMs);
  const startMs = toMs - TENDENCY_SPAN_MS;
  const { index, nearestMs } = locate(minutes, startMs);
  const [before, after] = [minutes[index - 1], minutes[index]];
  if (before && nearestMs <= NEAREST_READING_MS) return { kind: 'threeHours', fromMs: startMs };
  if (toMs - after.timeMs >= PROVISIONAL_SPAN_MS) {
    return { kind: 'provisional', fromMs: after.timeMs };
  }
  return toMs - before?.timeMs <= DAY_MS
    ? { kind: 'sinceLastLook', fromMs: before.timeMs }
    : { kind: null, fromMs: after.timeMs };
}

/** What leaves room for doubt about the weather since `fromMs`. */
function causeOf({ curve, minute, blindTimeMs }, fromMs) {
  if (minute.gps && climbedHpa(curve, minute) > LONG_CLIMB_HPA) return 'climb';
  return blindTimeMs > fromMs ? 'noGps' : 'moving';
}

/** The weather's change over the last 3 hours, or what there is in their place. */
export function recentChange(estimate, toMs) {
  const { kind, fromMs } = spanOf(estimate, toMs);
  // The estimate ends a minute or so before the last reading, and its 3 hours start that much earlier.
  const lagMs = kind === 'threeHours' ? toMs - estimate.minute.startMs : 0;
  const terms = changeTerms(estimate.curve, fromMs - lagMs);
  const distribution = distributionOf(estimate.hypotheses, ...terms);
  const shown = toShown(distribution.range(), estimate.spot, fromMs, toMs);
  return { distribution, tendency: { ...shown, kind, cause: causeOf(estimate, fromMs) } };
}

const toTenths = (hpa, round = Math.round) => round(hpa * 10) / 10 + 0;

const toShown = ([lowHpa, changeHpa, highHpa], place, fromMs, toMs) => ({
  changeHpa: toTenths(changeHpa),
  lowHpa: toTenths(lowHpa, Math.floor),
  highHpa: toTenths(highHpa, Math.ceil),
  tideHpa: toTenths(tideChangeHpa(place, fromMs, toMs)),
  fromMs,
  toMs,
});

/** The changes over 12 and 24 hours, and how far the pressure is below its high of two days. */
export function longChanges({ curve, hypotheses, minute, spot, arrivalTimeMs }) {
  const hours = since([...curve.hours, { ...curve, ...curve.knots[0] }], arrivalTimeMs);
  const now = distributionOf(hypotheses, sumOf(WEATHER), curve.baseHpa);
  const [lowHpa, nowHpa, highHpa] = now.range();

  function over(spanMs) {
    const offMs = ({ timeMs }) => Math.abs(minute.startMs - spanMs - timeMs);
    const from = least(hours, offMs);
    if (!from || offMs(from) > SPAN_SLACK * spanMs) return null;
    const range = [
      lowHpa - (curve.belowHpa - from.belowHpa),
      nowHpa,
      highHpa + (curve.aboveHpa - from.aboveHpa),
    ].map((hpa) => hpa - from.baseHpa);
    return toShown(range, spot, from.timeMs, minute.startMs);
  }

  const highestHpa = max(hours, ({ baseHpa }) => baseHpa);
  return {
    change12h: over(DAY_MS / 2),
    change24h: over(DAY_MS),
    belowHighHpa: hours.length ? toTenths(Math.max(0, highestHpa - nowHpa)) : null,
  };
}
