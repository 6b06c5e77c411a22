import { useStore } from 'zustand';
import { services } from '../services/index.js';
import { isFresh } from '../services/readings.js';

const { state } = services.readings;

/** The newest 'fix', or SensorReading of a kind; null before the first. */
export const useReading = (name) => useStore(state, (readings) => readings[name]);

export const useIsFresh = (name) =>
  useStore(state, (readings) => isFresh(readings[name], readings.nowMs));

/** Whether the phone has no such sensor. One that the user refused is not missing. */
export const useIsMissing = (kind) =>
  useStore(state, ({ [kind]: reading }) => reading?.available === false && !reading.isRefused);

/** 'good', 'weak' or 'none'. */
export const useSignal = () => useStore(state, ({ signal }) => signal);

export const useIsMotionRefused = () => useStore(state, ({ pressure }) => pressure?.isRefused);
