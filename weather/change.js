import { clamp } from '../utils/clamp.js';
import { HOUR_MS } from '../utils/time.js';
import { tideChangeHpa } from './tide.js';

// A change of the weather between two times, at sea-level scale, with the range that holds it 9
// times in 10 and the daily tide's share of it.

export const TENDENCY_SPAN_MS = 3 * HOUR_MS;
export const SHORTEST_SPAN_MS = HOUR_MS;
/** Paces (see paceHpa): the most of calm weather, a few floors', a gale's, and the most of any. */
export const PACE_HPA = { steady: 1, jump: 2.5, severe: 3.6, fastest: 15 };
// With an end of its range farther off than this, a figure could be a whole pace wrong.
const WIDE_REACH_HPA = 1.5;

export const toTenths = (hpa, round = Math.round) => round(hpa * 10) / 10 + 0;

export const createChange = ([lowHpa, changeHpa, highHpa], place, fromMs, toMs) => ({
  changeHpa: toTenths(changeHpa),
  lowHpa: toTenths(lowHpa, Math.floor),
  highHpa: toTenths(highHpa, Math.ceil),
  tideHpa: toTenths(tideChangeHpa(place, fromMs, toMs)),
  fromMs,
  toMs,
});

/** What the change, or `hpa` over its span, comes to in 3 hours, tide apart. */
export function paceHpa({ changeHpa, tideHpa, fromMs, toMs }, hpa = changeHpa) {
  // A tide can explain a change, but one that fails to come does not make a change.
  const beyondTideHpa = hpa - clamp(tideHpa, Math.min(hpa, 0), Math.max(hpa, 0));
  // Weather wanders, so its changes grow about as the square root of their span.
  const spanMs = Math.max(SHORTEST_SPAN_MS, Math.abs(toMs - fromMs));
  return toTenths(beyondTideHpa * Math.sqrt(TENDENCY_SPAN_MS / spanMs));
}

export const isSevereFall = (change) => paceHpa(change) <= -PACE_HPA.severe;

/** Whether a change needs both ends of its range, and not one figure. */
export const isWide = ({ changeHpa, lowHpa, highHpa }) =>
  Math.max(changeHpa - lowHpa, highHpa - changeHpa) > WIDE_REACH_HPA;

/** Whether its range holds a gale's pace either way, and so says nothing. */
export const isBlank = (change) =>
  isWide(change) &&
  Math.min(-paceHpa(change, change.lowHpa), paceHpa(change, change.highHpa)) >= PACE_HPA.severe;
