import { SECOND_MS } from '../utils/time.js';
import { toGpsFix } from './gpsFix.js';

// A live fix reaches the app within this time of being taken.
const PROMPT_MS = 4 * SECOND_MS;
// A cached fix grows older each time it is repeated; this many equally "old" ones are a clock.
const STEADY_FIXES = 3;
// Fixes that queued behind a busy app come each a second less late.
const STEADY_WITHIN_MS = SECOND_MS / 2;

/**
 * Turns raw locations into GpsFixes on the app's clock. It drops the cached fixes that a source
 * may open with, and allows for a phone whose clock is set differently from GPS time, where every
 * fix would otherwise look stale. `onOffset` is told each new offset between the two.
 */
export function createFixStream({ os, now, onOffset }) {
  const openedMs = { watch: null, task: null };
  let offsetMs = 0;
  let steady = { count: 0 };

  function learnOffset(timestamp) {
    const lagMs = now() - timestamp;
    const continues =
      timestamp > steady.timestamp && Math.abs(lagMs - steady.lagMs) <= STEADY_WITHIN_MS;
    steady = { lagMs, timestamp, count: continues ? steady.count + 1 : 1 };
    if (steady.count >= STEADY_FIXES && Math.abs(lagMs - offsetMs) > PROMPT_MS) {
      offsetMs = Math.abs(lagMs) > PROMPT_MS ? lagMs : 0;
      onOffset?.(offsetMs);
    }
  }

  function isCached(timeMs, source) {
    if (openedMs[source] === null) return false;
    if (timeMs < Math.min(openedMs[source], now()) - PROMPT_MS) return true;
    openedMs[source] = null;
    return false;
  }

  return {
    restoreOffset(learntMs) {
      offsetMs = learntMs;
    },

    open(source) {
      openedMs[source] = now();
    },

    /** Oldest first. */
    read(locations, source) {
      // The task may deliver late, which would pass for a clock that is off. A watch never does.
      if (source === 'watch') learnOffset(locations[0].timestamp);
      return locations
        .map(({ coords, timestamp }) => ({ coords, timestamp: timestamp + offsetMs }))
        .filter(({ timestamp }) => Number.isFinite(timestamp))
        .sort((a, b) => a.timestamp - b.timestamp)
        .filter(({ timestamp }) => !isCached(timestamp, source))
        .map((location) => toGpsFix(location, { os, source }))
        .filter(Boolean);
    },
  };
}
