import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useRecorder, useShow } from '../../hooks/index.js';
import { Typography, colors } from '../index.js';
import { valueDomain } from '../chartAxes.js';
import { svgPath } from '../svgPath.js';

const [WIDTH, HEIGHT, MARGIN] = [120, 40, 2];
const VIEW_BOX = `0 0 ${WIDTH} ${HEIGHT}`;
// A level walk's metre or two must not be drawn as a mountain.
const LEAST_RANGE_M = 20;

export function Sparkline() {
  const altitudes = useRecorder((state) => state.altitudes);
  const show = useShow();
  const [lowest, highest] = extent(altitudes).map((altM) => show('altitude', altM));
  const y = scaleLinear(valueDomain(altitudes, LEAST_RANGE_M), [HEIGHT - MARGIN, MARGIN]);
  const x = scaleLinear([0, altitudes.length - 1], [0, WIDTH]);
  const path = altitudes.length > 0 && svgPath(altitudes, (_, index) => x(index), y);
  return (
    <View
      accessible
      role="img"
      aria-label={`Altitude so far: lowest ${lowest}, highest ${highest}`}
      className="min-w-32 flex-1 flex-row items-center gap-2"
    >
      <View className="items-end">
        <Typography variant="caption">{highest}</Typography>
        <Typography variant="caption">{lowest}</Typography>
      </View>
      <View className="flex-1 border-l border-brand-soft">
        <Svg height={HEIGHT} width="100%" viewBox={VIEW_BOX} preserveAspectRatio="none">
          {path && <Path d={path} fill="none" stroke={colors.track} strokeWidth={2} />}
        </Svg>
      </View>
    </View>
  );
}
