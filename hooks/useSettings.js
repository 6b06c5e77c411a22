import { useStore } from 'zustand';
import { services } from '../services/index.js';
import { formatMeasure } from '../utils/format.js';

export const useSettings = () => useStore(services.settings.state);

/** A function that words a value in the user's unit: `show('altitude', 100)` is "328 ft". */
export function useShow() {
  const settings = useSettings();
  return (measure, value) => formatMeasure(measure, value, settings);
}
