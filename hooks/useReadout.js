import { changeSettings } from '../commands/index.js';
import { UNKNOWN, formatNumber } from '../utils/format.js';
import { MEASURES, otherUnit, unitOf } from '../utils/units.js';
import { useIsFresh, useReading } from './useReadings.js';
import { useSettings } from './useSettings.js';

/**
 * A reading as the Dashboard shows it, which renders again only when a digit changes. `control`
 * holds the props of a Tappable that reads it out and, if it has two units, switches them.
 */
export function useReadout({ title, note, measure, kind = measure, field = 'value', offset = 0 }) {
  const settings = useSettings();
  const unit = unitOf(measure, settings);
  const number = useReading(kind, (reading) =>
    formatNumber((reading?.[field] ?? NaN) + offset, unit),
  );
  const isFresh = useIsFresh(kind) && number !== UNKNOWN;
  const label = [`${title}: ${number} ${unit.symbol}`, note, isFresh ? 'live' : 'not live'];
  const switching = MEASURES[measure].setting && {
    role: 'button',
    accessibilityHint: 'Switches the unit',
    onPress: () => changeSettings(otherUnit(measure, settings)),
  };
  const control = { role: 'group', 'aria-label': label.filter(Boolean).join(', '), ...switching };
  return { number, symbol: unit.symbol, isFresh, control };
}
