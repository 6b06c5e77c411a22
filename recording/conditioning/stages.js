import { HEIGHTS } from './height/heights.js';
import { KNOTS } from './height/knots.js';
import { MOTION } from './motion/motion.js';

/** What rows pass through, in this order, once their times are right. */
export const CLEANING = { motion: MOTION, knots: KNOTS, heights: HEIGHTS };
