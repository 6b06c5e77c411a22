import { Mutex } from 'async-mutex';

/**
 * Something that runs only while it is wanted, in the mode that `want` was last given. `start(mode)`
 * resolves to a function that stops it. Changes take turns, so a slow start is never overtaken by
 * its stop. A start that fails leaves it off, and the next `want` tries again.
 */
export function createSwitchable(start) {
  const turns = new Mutex();
  let running = null;

  async function restart(mode) {
    const stop = running?.stop;
    running = null;
    await stop?.();
    if (mode) running = { mode, stop: await start(mode) };
  }

  const isChange = (mode) => (mode || null) !== (running?.mode ?? null);
  const inTurn = (job) => turns.runExclusive(job).catch(() => {});
  return {
    isOn: () => running !== null,
    // Every fix asks, and nearly always for what is so already.
    want: (mode) =>
      (turns.isLocked() || isChange(mode)) && inTurn(() => isChange(mode) && restart(mode)),
    renew: () => inTurn(() => restart(running?.mode)),
  };
}
