import { Mutex } from 'async-mutex';
import { SECOND_MS } from '../utils/time.js';

// Any namer may be plugged in, so it is neither flooded nor waited on for long.
const LOOKUP_INTERVAL_MS = SECOND_MS;
const LOOKUP_TIMEOUT_MS = 5 * SECOND_MS;

/** Asks `namer` one question at a time. Each call resolves to a name or null, and never rejects. */
export function createPlaceCaller(namer) {
  const turns = new Mutex();
  let waitingPin = null;

  async function nameOf(place) {
    const endTurn = await turns.acquire();
    if (place === waitingPin) waitingPin = null;
    const interval = new Promise((resolve) => setTimeout(resolve, LOOKUP_INTERVAL_MS));
    let timer;
    const name = await new Promise((resolve, reject) => {
      timer = setTimeout(reject, LOOKUP_TIMEOUT_MS);
      namer.lookup(place.lat, place.lon).then(resolve, reject);
    }).catch(() => null);
    clearTimeout(timer);
    interval.then(endTurn);
    return name;
  }

  return {
    nameTrack: (lat, lon) => nameOf({ lat, lon }),

    /** Calls that are still waiting share one lookup, of the newest position. */
    namePin(lat, lon) {
      waitingPin = Object.assign(waitingPin ?? {}, { lat, lon });
      return (waitingPin.name ??= nameOf(waitingPin));
    },
  };
}
