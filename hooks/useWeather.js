import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { services } from '../services/index.js';
import { MINUTE_MS } from '../utils/time.js';
import { verdictOf } from '../weather/wording/verdict.js';
import { createWording } from '../weather/wording/wording.js';
import { useLoaded } from './useLoaded.js';
import { useSettings } from './useSettings.js';

const { weather, readings } = services;

/** One field of the weather log's state, or all of it. */
export const useWeather = (name) =>
  useStore(weather.state, (state) => (name ? state[name] : state));

export const useVerdict = () => useStore(weather.state, useShallow(verdictOf));

/** The time to the minute, which is all that the barometer's words need. */
export const useMinuteMs = () =>
  useStore(readings.state, ({ nowMs }) => nowMs - (nowMs % MINUTE_MS));

export const useWording = () => createWording(useSettings(), useMinuteMs());

/** The chart's unbroken runs, read again whenever they may have changed. */
export function usePressureHistory(spanMs, kind) {
  const load = useCallback(async () => {
    const toMs = readings.state.getState().nowMs;
    return { runs: await weather.chart(spanMs, kind), fromMs: toMs - spanMs, toMs };
  }, [spanMs, kind]);
  return useLoaded(load, useWeather('revision'));
}
