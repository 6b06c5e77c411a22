import { cross } from 'd3-array';
import { createRandom } from '../../simulation/random.js';

// Each activity, and about how many statements it writes with.
const WRITES = {
  recording: 4,
  checkpointing: 26,
  saving: 10,
  rollingOver: 9,
  resuming: 3,
  deleting: 11,
  trimming: 2,
  onFullDisk: 12,
  recalculating: 12,
  copying: 30,
  copyingOnFullDisk: 40,
};
export const ACTIVITIES = Object.keys(WRITES);
const NEED_A_TRACK = ['deleting', 'trimming', 'recalculating', 'copying', 'copyingOnFullDisk'];
// Half of the kills come at a random time. The others come straight after one of the activity's
// writes, where a missing transaction shows, and which chance alone seldom hits.
const IS_TIMED = [true, false];
// The random time lies in a window that widens after a hit and narrows after a miss, so that on any
// machine it settles a little beyond the activity's end.
const WINDOW = { firstMs: 20, afterHit: 1.15, afterMiss: 0.7 };
// How long the app stays dead: a moment, or long enough for the task to begin a new segment.
const DOWNTIMES_S = [1, 5, 30, 1200];

/** Chooses when each kill comes. Kinds are drawn like cards, so 22 kills hold every kind. */
export function createAim(seed) {
  const random = createRandom(`faults ${seed}`);
  const pick = (list) => list[Math.floor(random.between(0, list.length))];
  const windowsMs = Object.fromEntries(ACTIVITIES.map((name) => [name, WINDOW.firstMs]));
  let deck = [];

  return {
    next({ hasTrack }) {
      const playable = () => deck.filter(([target]) => hasTrack || !NEED_A_TRACK.includes(target));
      if (playable().length === 0) deck = cross(ACTIVITIES, IS_TIMED);
      const card = pick(playable());
      deck = deck.filter((other) => other !== card);
      const [target, isTimed] = card;
      const afterWrites = isTimed ? null : Math.ceil(random.between(0, WRITES[target]));
      const delayMs = random.between(0, windowsMs[target]);
      return { target, afterWrites, delayMs, downtimeS: pick(DOWNTIMES_S) };
    },

    pick,

    learn({ target, afterWrites }, activity) {
      if (afterWrites) return;
      windowsMs[target] *= activity === target ? WINDOW.afterHit : WINDOW.afterMiss;
    },
  };
}
