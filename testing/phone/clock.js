const realSetImmediate = setImmediate;

/** Resolves once every promise that can settle without time passing has settled. */
export const drainPromises = () => new Promise((resolve) => realSetImmediate(resolve));

/**
 * A fake clock whose JavaScript timers can freeze. A timer that falls due while `areTimersRunning`
 * says no waits for `runOverdueTimers`. Native timers never freeze.
 */
export function installClock(startMs, areTimersRunning) {
  jest.useFakeTimers({ now: startMs, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const { setTimeout, setInterval, clearTimeout, clearInterval } = globalThis;
  const overdue = new Map();

  const freezable = (schedule) =>
    Object.assign((callback, delayMs, ...args) => {
      const run = () => callback(...args);
      const id = schedule(() => (areTimersRunning() ? run() : overdue.set(id, run)), delayMs);
      return id;
    }, schedule);
  const forgetting = (clear) =>
    Object.assign((id) => {
      overdue.delete(id);
      clear(id);
    }, clear);

  Object.assign(globalThis, {
    setTimeout: freezable(setTimeout),
    setInterval: freezable(setInterval),
    clearTimeout: forgetting(clearTimeout),
    clearInterval: forgetting(clearInterval),
  });

  return {
    setNativeTimeout: setTimeout,
    advance: (ms) => jest.advanceTimersByTime(ms),
    runOverdueTimers() {
      if (!areTimersRunning()) return;
      for (const [id, run] of overdue) {
        overdue.delete(id);
        run();
      }
    },
    dropTimers() {
      const nowMs = Date.now();
      overdue.clear();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
    },
  };
}
