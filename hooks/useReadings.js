import { useStore } from 'zustand';
import { openSettings } from '../commands/index.js';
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

const MOTION_PROBLEM = {
  message: 'Motion & Fitness permission needed',
  action: 'Open Settings',
  fix: openSettings,
};

/** On iOS the barometer is behind a permission. Undefined unless that was refused. */
export const useMotionProblem = () => (useIsMotionRefused() ? MOTION_PROBLEM : undefined);
