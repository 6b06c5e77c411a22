import { Mutex } from 'async-mutex';
import { SECOND_MS } from '../utils/time.js';

// Any namer may be plugged in, so it is neither flooded nor waited on for long.
const LOOKUP_INTERVAL_MS = SECOND_MS;
const LOOKUP_TIMEOUT_MS = 5 * SECOND_MS;

/** Asks `namer` one question at a time. Each call resolves to a name or null, and never rejects. */
export function createPlaceCaller(namer) {
  const turns = new Mutex();
  let lastLookupMs = -Infinity;
  let waitingPin = null;

  async function waitOutInterval() {
    // A clock that was set back must not lengthen the wait.
    const waitMs = LOOKUP_INTERVAL_MS - Math.max(0, Date.now() - lastLookupMs);
    if (waitMs > 0) await new Promise((resolve) => setTimeout(resolve, waitMs));
    lastLookupMs = Date.now();
  }

  async function lookUp({ lat, lon }) {
    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, LOOKUP_TIMEOUT_MS);
    });
    try {
      return (await Promise.race([namer.lookup(lat, lon), timeout])) ?? null;
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
    }
  }

  const inTurn = (takePosition) =>
    turns.runExclusive(async () => {
      await waitOutInterval();
      return lookUp(takePosition());
    });

  function takePinPosition() {
    const { position } = waitingPin;
    waitingPin = null;
    return position;
  }

  return {
    nameTrack: (lat, lon) => inTurn(() => ({ lat, lon })),

    /** Calls that are still waiting share one lookup, of the newest position. */
    namePin(lat, lon) {
      waitingPin ??= { name: inTurn(takePinPosition) };
      waitingPin.position = { lat, lon };
      return waitingPin.name;
    },
  };
}
