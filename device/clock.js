import { SECOND_MS } from '../utils/time.js';

export const now = () => Date.now();

/** Returns a function that stops the calls. Android freezes them under a locked screen. */
export function everySecond(onTick) {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}
