import { createStore } from 'zustand/vanilla';
import { SIGNAL_LOST_MS, START_HOLD_MS, qualityOf, signalAt } from '../recording/signal.js';
import { createSpeedometer } from '../recording/speedometer.js';
import { SECOND_MS } from '../utils/time.js';

export const SENSORS = ['pressure', 'temperature', 'humidity', 'light', 'battery'];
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
  const speedOf = createSpeedometer();
  const state = createStore(() => ({
    nowMs: now(),
    signal: 'none',
    startSignal: 'none',
    fix: null,
    // Whether GPS has given a fix since it was last switched on. Only then can its signal be lost.
    hadSignal: false,
    ...Object.fromEntries(SENSORS.map((kind) => [kind, null])),
  }));

  function tick() {
    const nowMs = now();
    const signal = signalAt(lastSeenMs, nowMs, SIGNAL_LOST_MS);
    const startSignal = isFresh(newest.fix, nowMs)
      ? signalAt(lastSeenMs, Date.parse(newest.fix.at), START_HOLD_MS)
      : 'none';
    state.setState({ ...newest, nowMs, signal, startSignal });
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
    noteGpsOff: () => (newest.hadSignal = false),

    addFix(fix) {
      const isLate = isFresh(newest.fix, now()) && fix.at < newest.fix.at;
      if (isLate) return;
      lastSeenMs[qualityOf(fix)] = Date.parse(fix.at);
      newest.hadSignal = true;
      update('fix', { ...fix, speedMs: speedOf(fix) });
    },
  };
}
