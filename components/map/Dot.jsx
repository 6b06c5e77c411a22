import { Circle, G, Text } from 'react-native-svg';
import { colors, fonts } from '../index.js';

const FONT = { fontFamily: fonts.semibold, fontSize: 14 };
const SIDES = {
  above: { dx: 0, dy: -14, textAnchor: 'middle' },
  below: { dx: 0, dy: 24, textAnchor: 'middle' },
  left: { dx: -13, dy: 5, textAnchor: 'end' },
  right: { dx: 13, dy: 5, textAnchor: 'start' },
};

/** A place on a map. Its label has a halo, to be read over lines. */
export function Dot({ x, y, color, label, side = 'above' }) {
  const { dx, dy, textAnchor } = SIDES[side];
  const halo = { stroke: colors.card, strokeWidth: 5, strokeLinejoin: 'round' };
  return (
    <>
      <Circle cx={x} cy={y} r={8} fill={colors[color]} stroke={colors.card} strokeWidth={3} />
      {label && (
        <G transform={`translate(${x + dx} ${y + dy})`} textAnchor={textAnchor} {...FONT}>
          <Text {...halo}>{label}</Text>
          <Text fill={colors.heading}>{label}</Text>
        </G>
      )}
    </>
  );
}
