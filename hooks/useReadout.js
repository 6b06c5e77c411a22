import { changeSettings } from '../commands/index.js';
import { NOT_AVAILABLE, UNKNOWN, formatNumber } from '../utils/format.js';
import { MEASURES, otherUnit, unitOf } from '../utils/units.js';
import { useIsFresh, useIsMissing, useReading } from './useReadings.js';
import { useSettings } from './useSettings.js';

/** A Dashboard reading. A Tappable with its `control` props reads it out, and switches its unit. */
export function useReadout({ title, note, measure, kind = measure, field = 'value' }) {
  const settings = useSettings();
  const unit = unitOf(measure, settings);
  const digits = useReading(kind, (reading) => formatNumber(reading?.[field], unit));
  const isFresh = useIsFresh(kind) && digits !== UNKNOWN;
  const isMissing = useIsMissing(kind);
  const spoken = [`${digits} ${unit.symbol}`, note, isFresh ? 'live' : 'not live'].filter(Boolean);
  const label = `${title}: ${isMissing ? NOT_AVAILABLE : spoken.join(', ')}`;
  const onPress = () => changeSettings(otherUnit(measure, settings));
  const control =
    MEASURES[measure].setting && !isMissing
      ? { role: 'button', 'aria-label': label, accessibilityHint: 'Switches the unit', onPress }
      : { role: 'group', 'aria-label': label };
  return { digits, symbol: unit.symbol, isFresh, isMissing, control };
}
