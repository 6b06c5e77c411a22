import { useStore } from 'zustand';
import { openSettings } from '../commands/index.js';
import { services } from '../services/index.js';
import { isFresh } from '../services/latestReadings.js';
import { useLocationProblem } from './usePermissions.js';

const { state } = services.readings;

/**
 * The newest 'fix', 'signal', 'startSignal', or SensorReading of a kind. With `select`, only that
 * part of it, so that a new reading renders nothing unless the part has changed.
 */
export const useReading = (name, select = (reading) => reading) =>
  useStore(state, (readings) => select(readings[name]));

export const useIsFresh = (name) =>
  useStore(state, (readings) => isFresh(readings[name], readings.nowMs));

/** Whether the phone has no such sensor. One that the user refused is not missing. */
export const useIsMissing = (kind) =>
  useReading(kind, (reading) => reading?.available === false && !reading.isRefused);

/** Why there is no current position; null if there is one. */
export function useWhyNoFix() {
  const problem = useLocationProblem();
  const silence = useReading('hadSignal') ? 'GPS signal lost' : 'Waiting for GPS';
  return useIsFresh('fix') ? null : (problem?.message ?? silence);
}

const MOTION_PROBLEM = {
  message: 'Motion & Fitness permission needed',
  action: 'Open Settings',
  fix: openSettings,
};

/** On iOS the barometer is behind a permission. Undefined unless that was refused. */
export const useMotionProblem = () =>
  useReading('pressure', (reading) => (reading?.isRefused ? MOTION_PROBLEM : undefined));
