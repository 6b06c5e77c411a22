import { SECOND_MS } from '../utils/time.js';

export const now = () => Date.now();

/** Unmoved by setting the clock. It may stand still while the phone sleeps. */
export const steadyNow = () => performance.now();

/** Returns a function that stops the calls. Android freezes them under a locked screen. */
export function everySecond(onTick) {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}
