import { memo } from 'react';
import { Text } from 'react-native';

const VARIANTS = {
  reading: ['font-semibold text-reading', 'ink'],
  figure: ['font-semibold text-figure', 'ink'],
  title: ['font-bold text-xl', 'heading'],
  heading: ['font-semibold text-lg', 'heading'],
  value: ['font-medium text-lg', 'ink'],
  label: ['font-semibold text-base', 'heading'],
  body: ['font-regular text-base', 'ink'],
  note: ['font-regular text-sm', 'muted'],
  caption: ['font-regular text-xs', 'muted'],
};

// Readings are large already, and would not fit a small phone at twice the size.
const MAX_SCALE = { reading: 1.3, figure: 1.5 };

/** `tone` names a colour of the theme. */
export const Typography = memo(function Typography({ variant, tone, className = '', ...props }) {
  const [font, usualTone] = VARIANTS[variant ?? 'body'];
  return (
    <Text
      className={`${font} text-${tone ?? usualTone} ${className}`}
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      {...props}
    />
  );
});
