import { View } from 'react-native';
import { Typography } from './Typography.jsx';

/** A value under its label, read out as one. Its unit is set small. */
export function Figure({ label, value, note, variant = 'value', className = '' }) {
  const [, number = value, unit] = /^(.*\d)( \D+)$/.exec(value) ?? [];
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, note].filter(Boolean).join('. ')}
      className={`max-w-full ${className}`}
    >
      <Typography variant="note">{label}</Typography>
      <Typography variant={variant}>
        {number}
        {unit && <Typography variant="caption">{unit}</Typography>}
      </Typography>
      {note && <Typography variant="note">{note}</Typography>}
    </View>
  );
}

/** Figures side by side, wrapping when the text is large. */
export function FigureRow({ figures, variant, inColumns }) {
  const width = inColumns ? 'min-w-[48%]' : 'grow';
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(figures).map(([label, value]) => (
        <Figure key={label} label={label} value={value} variant={variant} className={width} />
      ))}
    </View>
  );
}
