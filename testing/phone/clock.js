import { SECOND_MS } from '../../utils/time.js';

const realSetImmediate = setImmediate;
const drainPromises = () => new Promise((resolve) => realSetImmediate(resolve));

/**
 * A fake clock whose JavaScript timers can freeze: one that falls due while `areTimersRunning`
 * says no waits until it says yes. Native timers never freeze.
 */
export function installClock(startMs, areTimersRunning) {
  jest.useFakeTimers({ now: startMs, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const { setTimeout, setInterval, clearTimeout, clearInterval } = globalThis;
  const due = new Map();
  let isLeaping = false;

  const freezable =
    (schedule) =>
    (callback, delayMs, ...args) => {
      const run = () => callback(...args);
      const id = schedule(
        () => (areTimersRunning() && !isLeaping ? run() : due.set(id, run)),
        delayMs,
      );
      if (!delayMs && schedule === setTimeout) {
        clearTimeout(id);
        due.set(id, run);
      }
      return id;
    };
  const forgetting = (clear) => (id) => {
    due.delete(id);
    clear(id);
  };

  // Unmarked as fakes, or the testing library would swap in a clock of its own as it loads.
  Object.assign(globalThis, {
    setTimeout: freezable(setTimeout),
    setInterval: freezable(setInterval),
    clearTimeout: forgetting(clearTimeout),
    clearInterval: forgetting(clearInterval),
  });

  return {
    setNativeTimeout: setTimeout,

    /** In a leap of more than a second, a repeating timer runs only once. */
    advance(ms) {
      isLeaping = ms > SECOND_MS;
      jest.advanceTimersByTime(ms);
    },

    /** Resolves once all has happened that can happen without time passing. */
    async settle() {
      await drainPromises();
      for (const [id, run] of due) {
        if (!areTimersRunning()) return;
        due.delete(id);
        run();
        await drainPromises();
      }
    },

    uninstall() {
      Object.assign(globalThis, { setTimeout, setInterval, clearTimeout, clearInterval });
      jest.useRealTimers();
    },

    dropTimers() {
      const nowMs = Date.now();
      due.clear();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
    },
  };
}
