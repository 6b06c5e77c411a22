import { measureVelocity } from './measuredVelocity.js';
import { judgeNoise } from './noise.js';
import { tracePath } from './path.js';
import { readFixes } from './readings.js';
import { credibleSpeedsMs } from './reportedSpeeds.js';
import { findMoving } from './standing.js';
import { stepsOf } from './steps.js';
import { dropStrayFixes } from './strayFixes.js';
import { placeInTime } from './timeline.js';
import { estimateVelocity } from './velocity.js';
import { dropWildTimes } from './wildTimes.js';

/**
 * From a segment's samples to where each usable fix really was. Each step adds its columns, with
 * one value a fix, to `motion`. Every `yield` is a chance for the interface to draw.
 */
export function* conditionMotion(segment) {
  const timeline = placeInTime(dropWildTimes(segment));
  yield;
  const usable = readFixes(timeline);
  yield;
  const fixes = dropStrayFixes(usable, timeline);
  yield;
  const motion = { timeline, fixes, steps: stepsOf(fixes) };
  Object.assign(motion, judgeNoise(motion));
  yield;
  motion.reportedMs = credibleSpeedsMs(motion);
  Object.assign(motion, measureVelocity(motion));
  yield;
  motion.isMoving = findMoving(motion);
  yield;
  Object.assign(motion, yield* estimateVelocity(motion));
  yield;
  motion.places = tracePath(motion);
  return motion;
}
