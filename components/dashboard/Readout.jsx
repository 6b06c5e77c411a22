import { useReading } from '../../hooks/index.js';
import { Tappable } from '../Tappable.jsx';

// The only parts of a reading that render again each second. `readout` is from `useReadout`.

export const Digits = ({ readout }) => useReading(readout.kind, readout.format);

/** Reads its reading out, and switches the unit if there is another. */
export function Readout({ readout: { kind, format, describe, switchUnit }, ...props }) {
  return (
    <Tappable
      role={switchUnit ? 'button' : 'group'}
      aria-label={describe(useReading(kind, format))}
      accessibilityHint={switchUnit && 'Switches the unit'}
      onPress={switchUnit}
      {...props}
    />
  );
}
