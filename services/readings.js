import { createStore } from 'zustand/vanilla';
import { qualityOf, signalAt } from '../recording/signal.js';
import { SECOND_MS } from '../utils/time.js';

const FRESH_MS = 5 * SECOND_MS;

/** Whether a GpsFix or SensorReading is current. */
export const isFresh = (reading, nowMs) =>
  Boolean(reading) && Math.abs(nowMs - Date.parse(reading.at)) <= FRESH_MS;

/** The newest fix and the newest reading of each kind, and the time to judge them by. */
export function createReadings(now) {
  const lastSeenMs = {};
  const state = createStore(() => ({
    nowMs: now(),
    signal: 'none',
    fix: null,
    pressure: null,
    temperature: null,
    humidity: null,
    light: null,
    battery: null,
  }));

  function update(change) {
    const nowMs = now();
    state.setState({ ...change, nowMs, signal: signalAt(lastSeenMs, nowMs) });
  }

  return {
    state,
    tick: () => update(),
    addReading: (reading) => update({ [reading.kind]: reading }),

    addFix(fix) {
      const shown = state.getState().fix;
      const isLate = isFresh(shown, now()) && fix.at < shown.at;
      if (isLate) return;
      lastSeenMs[qualityOf(fix)] = Date.parse(fix.at);
      update({ fix });
    },
  };
}
