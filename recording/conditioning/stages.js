import { CLIMBING } from './height/climbing.js';
import { GPS_BLUNDERS } from './height/gpsBlunders.js';
import { HEIGHTS } from './height/heights.js';
import { KNOTS } from './height/knots.js';
import { PRESSURE_STEPS } from './height/pressureSteps.js';
import { MOTION } from './motion/motion.js';
import { SPOOFING } from './motion/spoofing.js';

const restarting = (stage) => ({ ...stage, restartsAtJumps: true });

/** What rows pass through, in this order, once their times are right. */
export const CLEANING = {
  spoofing: SPOOFING,
  motion: restarting(MOTION),
  pressureSteps: restarting(PRESSURE_STEPS),
  knots: restarting(KNOTS),
  gpsBlunders: restarting(GPS_BLUNDERS),
  heights: restarting(HEIGHTS),
  climbing: restarting(CLIMBING),
};
