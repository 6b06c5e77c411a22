import { Mutex } from 'async-mutex';

/**
 * Something that runs only while it is wanted. `start` resolves to a function that stops it.
 * Changes take turns, so a slow start is never overtaken by its stop. A start that fails leaves
 * it off, and the next `want(true)` tries again.
 */
export function createSwitchable(start) {
  const turns = new Mutex();
  let stop = null;

  async function turnOff() {
    const running = stop;
    stop = null;
    await running?.();
  }

  async function turnOn() {
    stop ??= await start();
  }

  const inTurn = (job) => turns.runExclusive(job).catch(() => {});
  return {
    want: (isWanted) => inTurn(isWanted ? turnOn : turnOff),
    renew: () => inTurn(() => stop && turnOff().then(turnOn)),
  };
}
