import { cross } from 'd3-array';
import { createRandom } from '../../simulation/random.js';

export const ACTIVITIES = ['recording', 'saving', 'rollingOver', 'resuming', 'deleting'];
// Half of the kills come at a random time. The others come straight after an activity's first,
// second or third write, where a missing transaction shows, and which chance alone seldom hits.
const AFTER_WRITES = [null, null, null, 1, 2, 3];
// The random time lies in a window that widens after a hit and narrows after a miss, so that on any
// machine it settles a little beyond the activity's end.
const WINDOW = { firstMs: 20, afterHit: 1.15, afterMiss: 0.7 };
// How long the app stays dead: a moment, or long enough for the task to begin a new segment.
const DOWNTIMES_S = [1, 5, 30, 1200];

/** Chooses when each kill comes. Kinds are drawn like cards, so 30 kills hold every kind. */
export function createAim(seed) {
  const random = createRandom(`faults ${seed}`);
  const pick = (list) => list[Math.floor(random.between(0, list.length))];
  const windowsMs = Object.fromEntries(ACTIVITIES.map((name) => [name, WINDOW.firstMs]));
  let deck = [];

  return {
    next({ canDelete }) {
      const playable = () => deck.filter(({ target }) => canDelete || target !== 'deleting');
      if (playable().length === 0) {
        deck = cross(ACTIVITIES, AFTER_WRITES, (target, afterWrites) => ({ target, afterWrites }));
      }
      const card = pick(playable());
      deck = deck.filter((other) => other !== card);
      const delayMs = random.between(0, windowsMs[card.target]);
      return { ...card, delayMs, downtimeS: pick(DOWNTIMES_S) };
    },

    learn({ target, afterWrites }, activity) {
      if (afterWrites) return;
      windowsMs[target] *= activity === target ? WINDOW.afterHit : WINDOW.afterMiss;
    },
  };
}
