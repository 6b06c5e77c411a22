import { Circle, G, Text } from 'react-native-svg';
import { colors, fonts } from '../theme.js';

const SIDES = {
  above: { dx: 0, dy: -14, textAnchor: 'middle' },
  below: { dx: 0, dy: 24, textAnchor: 'middle' },
  left: { dx: -13, dy: 5, textAnchor: 'end' },
  right: { dx: 13, dy: 5, textAnchor: 'start' },
};

/** A place on a map. Its label has a halo, to be read over lines. */
export function Dot({ x, y, color, label, side = 'above' }) {
  const { dx, dy, textAnchor } = SIDES[side];
  const text = { x: x + dx, y: y + dy, textAnchor, fontFamily: fonts.semibold, fontSize: 14 };
  return (
    <G>
      <Circle cx={x} cy={y} r={8} fill={colors[color]} stroke={colors.card} strokeWidth={3} />
      {label && (
        <>
          <Text {...text} stroke={colors.card} strokeWidth={5} strokeLinejoin="round">
            {label}
          </Text>
          <Text {...text} fill={colors.heading}>
            {label}
          </Text>
        </>
      )}
    </G>
  );
}
