import { changeSettings } from '../commands/index.js';
import { NOT_AVAILABLE, formatNumber } from '../utils/format.js';
import { MEASURES, otherUnit, unitOf } from '../utils/units.js';
import { useIsFresh, useIsMissing, useReading } from './useReadings.js';
import { useSettings } from './useSettings.js';

/**
 * All about a Dashboard reading but its digits, which change too often to render a whole tile for.
 * `format` gives those from a reading of its `kind`. `switchUnit` is there if it has two units.
 */
export function useReadout({ title, note, measure, kind = measure, field = 'value' }) {
  const settings = useSettings();
  const unit = unitOf(measure, settings);
  const isKnown = useReading(kind, (reading) => Number.isFinite(reading?.[field]));
  const isFresh = useIsFresh(kind) && isKnown;
  const remarks = [note, isFresh ? 'live' : 'not live'].filter(Boolean).join(', ');
  if (useIsMissing(kind)) return { kind, describe: () => `${title}: ${NOT_AVAILABLE}` };
  return {
    kind,
    isFresh,
    symbol: unit.symbol,
    format: (reading) => formatNumber(reading?.[field], unit),
    describe: (digits) => `${title}: ${digits} ${unit.symbol}, ${remarks}`,
    switchUnit: MEASURES[measure].setting && (() => changeSettings(otherUnit(measure, settings))),
  };
}
