import { useCallback } from 'react';
import { useStore } from 'zustand';
import { services } from '../services/index.js';
import { useLoaded } from './useLoaded.js';

const { weather } = services;

export const { calibrate, resetCalibration, dismissAlert } = weather;
export { stormWarning } from '../services/stormWarning.js';

/** One field of the weather log's state, or all of it. */
export const useWeather = (name) =>
  useStore(weather.state, (state) => (name ? state[name] : state));

/** The chart's unbroken runs, read again whenever a row is logged or the calibration changes. */
export function usePressureHistory(spanMs, kind) {
  const revision = `${useWeather('lastLoggedMs')} ${useWeather('calibration')?.timeMs}`;
  const load = useCallback(async () => {
    const toMs = services.readings.state.getState().nowMs;
    return { runs: await weather.chart(spanMs, kind), fromMs: toMs - spanMs, toMs };
  }, [spanMs, kind]);
  return useLoaded(load, revision);
}
