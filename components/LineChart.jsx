import { extent, least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { Typography } from './Typography.jsx';
import { colors, fonts } from './theme.js';

const HEIGHT = 180;
const MARGIN = { top: 10, right: 8, bottom: 24, left: 48 };
const Y_TICKS = 4;
// Room for one label on the time axis.
const X_TICK_WIDTH = 64;
const TICK_TEXT = { fill: colors.muted, fontFamily: fonts.regular, fontSize: 14 };

/** A domain at least `minRange` tall, so that noise on a level line stays small. */
function heightDomain(points, minRange) {
  const [low, high] = extent(points, (point) => point.y);
  const padding = Math.max(0, minRange - (high - low)) / 2;
  return [low - padding, high + padding];
}

/**
 * Unbroken `runs` of `{ x, y }`, with gaps between them. `xAxis` has a title, a domain, a label
 * function and `ticks(count)`. `describe` words the point under the finger.
 */
export function LineChart({ label, runs, xAxis, yTitle, minYRange, color, describe }) {
  const [width, setWidth] = useState(280);
  const [touchX, setTouchX] = useState(null);
  const points = runs.flat();
  const [right, bottom] = [width - MARGIN.right, HEIGHT - MARGIN.bottom];
  const x = scaleLinear(xAxis.domain, [MARGIN.left, right]);
  const y = scaleLinear(heightDomain(points, minYRange), [bottom, MARGIN.top]).nice(Y_TICKS);
  const yLabel = y.tickFormat(Y_TICKS, 'f');
  const toPath = line(
    (point) => x(point.x),
    (point) => y(point.y),
  ).digits(1);
  const touched = touchX !== null && least(points, (point) => Math.abs(x(point.x) - touchX));
  const follow = ({ nativeEvent }) => setTouchX(nativeEvent.locationX);

  return (
    <View>
      <Typography variant="note" tone={touched ? 'ink' : 'muted'}>
        {touched ? describe(touched) : yTitle}
      </Typography>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width && setWidth(nativeEvent.layout.width)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        onResponderRelease={() => setTouchX(null)}
        onResponderTerminate={() => setTouchX(null)}
        className="select-none"
      >
        <View className="pointer-events-none">
          <Svg width="100%" height={HEIGHT}>
            {y.ticks(Y_TICKS).map((tick) => (
              <G key={tick}>
                <Line x1={MARGIN.left} x2={right} y1={y(tick)} y2={y(tick)} stroke={colors.line} />
                <Text {...TICK_TEXT} x={MARGIN.left - 6} y={y(tick) + 5} textAnchor="end">
                  {yLabel(tick)}
                </Text>
              </G>
            ))}
            {xAxis.ticks((right - MARGIN.left) / X_TICK_WIDTH).map((tick) => (
              <G key={tick}>
                <Line
                  x1={x(tick)}
                  x2={x(tick)}
                  y1={bottom}
                  y2={bottom + 4}
                  stroke={colors.outline}
                />
                <Text
                  {...TICK_TEXT}
                  x={Math.min(x(tick), width - 20)}
                  y={HEIGHT - 4}
                  textAnchor="middle"
                >
                  {xAxis.label(tick)}
                </Text>
              </G>
            ))}
            <Path
              d={runs.map(toPath).join('')}
              fill="none"
              stroke={colors[color]}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            {touched && (
              <G>
                <Line
                  x1={x(touched.x)}
                  x2={x(touched.x)}
                  y1={MARGIN.top}
                  y2={bottom}
                  stroke={colors.outline}
                />
                <Circle cx={x(touched.x)} cy={y(touched.y)} r={5} fill={colors.heading} />
              </G>
            )}
          </Svg>
        </View>
      </View>
      <Typography variant="note" className="text-center">
        {xAxis.title}
      </Typography>
    </View>
  );
}
