import { MINUTE_MS } from '../utils/time.js';
import { disturb } from './kalman.js';
import { HEIGHT, RATE, WEATHER } from './model.js';
import { since } from './readings.js';

// A gentle slope passes for weather minute by minute, and shows only by keeping on.

// Weather very seldom changes by more than this in 10 minutes, or twice this in half an hour.
const STEEPEST_HPA = 2;
const STEEPEST_MS = 10 * MINUTE_MS;
const GROWTH = 0.6;
const LOOK_BACK_MS = 30 * MINUTE_MS;
// Half of that is enough when GPS height leans against a good share of the change.
const WITH_GPS_SHARE = 0.5;
const GPS_LEAN_SHARE = 0.4;

function isSlope(changeHpa, spanMs, gpsLeanHpa) {
  const limitHpa = STEEPEST_HPA * Math.max(1, spanMs / STEEPEST_MS) ** GROWTH;
  if (gpsLeanHpa === null) return Math.abs(changeHpa) > limitHpa;
  return (
    Math.abs(changeHpa) > WITH_GPS_SHARE * limitHpa && -gpsLeanHpa / changeHpa > GPS_LEAN_SHARE
  );
}

/**
 * Hands a run of "weather" that was a slope back to the height, and says whether there was one.
 * `gpsLeanHpa` is how far GPS has lately put the weather above the estimate, or null without GPS.
 */
export function takeBackSlope(filter, timeMs, gpsLeanHpa) {
  const { marks, means } = filter;
  const foot = since(marks, timeMs - LOOK_BACK_MS).find((mark) =>
    isSlope(means[WEATHER] - mark.mean, timeMs - mark.timeMs, gpsLeanHpa),
  );
  if (!foot) return false;

  const changeHpa = means[WEATHER] - foot.mean;
  for (const mark of since(marks, foot.timeMs)) mark.mean = foot.mean;
  means[WEATHER] = foot.mean;
  means[HEIGHT] += changeHpa;
  means[RATE] = 0;
  // GPS may yet give some of it back.
  if (gpsLeanHpa !== null) disturb(filter, WEATHER, (changeHpa / 2) ** 2);
  return true;
}
