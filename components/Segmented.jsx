import { View } from 'react-native';
import { Tappable } from './Tappable.jsx';
import { Typography } from './Typography.jsx';

/** One choice among a few. `options` maps each value to its label. */
export function Segmented({ label, options, value, onChange, className = '' }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap rounded-3xl bg-brand-tint ${className}`}
    >
      {Object.entries(options).map(([option, text]) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={`min-h-12 min-w-12 grow items-center justify-center rounded-3xl px-2 py-1.5 active:opacity-60 ${option === value ? 'bg-brand' : ''}`}
        >
          <Typography
            variant="label"
            tone={option === value ? 'on-dark' : 'heading'}
            className="text-center"
          >
            {text}
          </Typography>
        </Tappable>
      ))}
    </View>
  );
}
