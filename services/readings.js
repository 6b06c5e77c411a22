import { createStore } from 'zustand/vanilla';
import { qualityOf, signalAt } from '../recording/signal.js';
import { SECOND_MS } from '../utils/time.js';

const FRESH_MS = 5 * SECOND_MS;

/** Whether a GpsFix or SensorReading is current. */
export const isFresh = (reading, nowMs) =>
  Boolean(reading) && Math.abs(nowMs - Date.parse(reading.at)) <= FRESH_MS;

/**
 * The newest fix and the newest reading of each kind, and the time to judge them by. Off screen
 * they wait for the next `tick`, so that nothing is drawn in a pocket.
 */
export function createReadings({ now, isOnScreen }) {
  const lastSeenMs = {};
  const newest = {};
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

  function tick() {
    const nowMs = now();
    state.setState({ ...newest, nowMs, signal: signalAt(lastSeenMs, nowMs) });
  }

  function update(name, reading) {
    newest[name] = reading;
    if (isOnScreen()) tick();
  }

  return {
    state,
    tick,
    hasFresh: (name) => isFresh(newest[name], now()),
    addReading: (reading) => update(reading.kind, reading),

    addFix(fix) {
      const isLate = isFresh(newest.fix, now()) && fix.at < newest.fix.at;
      if (isLate) return;
      lastSeenMs[qualityOf(fix)] = Date.parse(fix.at);
      update('fix', fix);
    },
  };
}
