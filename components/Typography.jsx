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

const TONES = {
  ink: 'text-ink',
  heading: 'text-heading',
  muted: 'text-muted',
  danger: 'text-danger',
  onDark: 'text-on-dark',
  onDarkMuted: 'text-on-dark-muted',
};

// Readings are large already, and would not fit a small phone at twice the size.
const MAX_SCALE = { reading: 1.3, figure: 1.5 };

export const Typography = memo(function Typography({
  variant = 'body',
  tone,
  className = '',
  ...props
}) {
  const [font, usualTone] = VARIANTS[variant];
  return (
    <Text
      className={`${font} ${TONES[tone ?? usualTone]} ${className}`}
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      {...props}
    />
  );
});
