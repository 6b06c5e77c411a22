import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from './theme.js';

// Feather has no mountain, and its triangle reads as a warning.
const MOUNTAIN = 'M1.5 20 9 5l5 9.5 3-4.5 5.5 10zM6 11l3 2 2.5-3';

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 24, color = 'icon' }) {
  return name === 'mountain' ? (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={MOUNTAIN}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  ) : (
    <Feather name={name} size={size} color={colors[color]} aria-hidden />
  );
});
