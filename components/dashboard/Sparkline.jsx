import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme.js';
import { MIN_RANGE_M } from '../tracks/AltitudeChart.jsx';

const [WIDTH, HEIGHT, MARGIN] = [300, 32, 2];

export function Sparkline({ altitudes }) {
  const [lowM = 0, highM = 0] = extent(altitudes);
  const y = scaleLinear([lowM, Math.max(highM, lowM + MIN_RANGE_M)], [HEIGHT - MARGIN, MARGIN]);
  const x = scaleLinear([0, altitudes.length - 1], [0, WIDTH]);
  const path = line((_, index) => x(index), y)(altitudes);
  return (
    <View accessible role="img" aria-label="Altitude so far">
      <Svg
        height={HEIGHT}
        width="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {path && <Path d={path} fill="none" stroke={colors.track} strokeWidth={2} />}
      </Svg>
    </View>
  );
}
