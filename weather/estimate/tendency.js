import { LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { SHORTEST_SPAN_MS, TENDENCY_SPAN_MS, createChange } from '../change.js';
import { locate, since } from '../timeSeries.js';
import { changeTerms, climbedHpa, readingSince } from './curve.js';
import { distributionOf } from './mixture.js';

// The start of the 3 hours may fall in a gap, if a reading lies this near to it.
const NEAREST_READING_MS = TENDENCY_SPAN_MS / 4;
/** On a lower climb, not even arctic air adds up to a storm's fall. */
export const LONG_CLIMB_HPA = 200 * LEVEL_HPA_PER_M;

/** Where the tendency starts, and its `kind`, which is null while the span is too short to show. */
function spanOf({ curve, arrivalTimeMs }, toMs) {
  const minutes = since(curve.minutes, arrivalTimeMs);
  const startMs = toMs - TENDENCY_SPAN_MS;
  const { index, nearestMs } = locate(minutes, startMs);
  if (index > 0 && nearestMs <= NEAREST_READING_MS) return { kind: 'threeHours', fromMs: startMs };
  const fromMs = minutes[index].timeMs;
  return { kind: toMs - fromMs >= SHORTEST_SPAN_MS ? 'provisional' : null, fromMs };
}

/** What leaves room for doubt about the weather since `fromMs`. */
function causeOf({ curve, minute, blindTimeMs }, fromMs) {
  if (minute.gps && climbedHpa(curve, minute) > LONG_CLIMB_HPA) return 'climb';
  return blindTimeMs > fromMs ? 'noGps' : 'moving';
}

/** The `change` over the last 3 hours or less, its `distribution`, and the plain `reading` of it. */
export function tendencyOf(estimate, toMs) {
  const { kind, fromMs } = spanOf(estimate, toMs);
  // The estimate ends a minute or so before the last reading, and its 3 hours start that much earlier.
  const lagMs = kind === 'threeHours' ? toMs - estimate.minute.startMs : 0;
  const terms = changeTerms(estimate.curve, fromMs - lagMs);
  const distribution = distributionOf(estimate.hypotheses, ...terms);
  const reading = readingSince(estimate, fromMs);
  const change = createChange(distribution.range(), estimate.spot, fromMs, toMs);
  const cause = causeOf(estimate, fromMs);
  return { distribution, reading, change: { ...change, kind, cause, readHpa: reading.changeHpa } };
}
