import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../theme.js';

/** The drawing is twice the pin's height, which puts its tip on the centre of the map. */
export function CentrePin() {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <Svg width={32} height={88} viewBox="-16 -44 32 88">
        <Path
          d="M0 0L-12 -21A14 14 0 1 1 12 -21Z"
          fill={colors.track}
          stroke={colors.card}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cy={-28} r={5} fill={colors.card} />
      </Svg>
    </View>
  );
}
