import { pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { Typography } from './Typography.jsx';
import { labelWidthPx, pointNear, spacedLabels, valueDomain } from './chartAxes.js';
import { LINE, svgPath } from './svgPath.js';
import { colors, fonts } from './theme.js';
import { useSize } from './useSize.js';

const [TOP, BOTTOM, HEIGHT] = [18, 136, 160];
const USUAL_INSET_PX = 32;
const RIGHT_MARGIN = 18;
// Keeps a handle at the chart's start clear of iOS's back swipe.
const MIN_LEFT_MARGIN = 32;
const Y_TICKS = 4;
// The usual room for a label on the time axis.
const X_TICK_PX = 56;
// A run shorter than this would be a speck, so it is drawn as a dot.
const DOT_PX = 7;
const TEXT = { fill: colors.muted, fontFamily: fonts.regular, fontSize: 14 };
const INK = { ...LINE, stroke: colors.brand };
const BAND = { fill: colors.track, fillOpacity: 0.2, stroke: colors.track };

function eventLook(x, width) {
  return { x, y: TOP - 5, fill: colors.danger, textAnchor: x > width / 2 ? 'end' : 'start' };
}

/** The scales, and the lines as SVG paths. */
function layOut(runs, xDomain, minYRange, width) {
  const values = runs.flat().map((point) => point.y);
  const y = scaleLinear(valueDomain(values, minYRange), [BOTTOM, TOP]);
  const yLabel = y.tickFormat(Y_TICKS, 'f');
  const left = Math.max(MIN_LEFT_MARGIN, labelWidthPx(y.ticks(Y_TICKS).map(yLabel)) + 8);
  const x = scaleLinear(xDomain, [left, width - RIGHT_MARGIN]);
  const [toX, toY] = [(point) => x(point.x), (point) => y(point.y)];
  const toPath = (points) => svgPath(points, toX, toY);
  const paths = runs.map(toPath);
  const specks = runs.filter((run) => x(run.at(-1).x) - x(run[0].x) < DOT_PX);
  return {
    x,
    y,
    yLabel,
    shade: runs.map((run, index) => `${paths[index]}V${BOTTOM}H${toX(run[0])}Z`).join(''),
    solid: paths.join(''),
    dots: specks.map((run) => `${toPath([run[0]])}h0.1`).join(''),
    dashes: pairs(runs, (before, after) => toPath([before.at(-1), after[0]])).join(''),
  };
}

/**
 * Unbroken `runs` of `{ x, y }`, with dashes across the gaps. `xAxis` has a `domain`,
 * `ticks(count)` and `label(x)`, `events` are `{ x, label }`, and `band` is a range of x to mark. A
 * touch picks a point, which `describe` words and `onPick` hears of. `overlay(x)` may lay views over
 * the chart.
 */
export function LineChart({
  label,
  runs,
  xAxis,
  yTitle,
  minYRange,
  events = [],
  band,
  peakReachPx = 0,
  describe,
  onPick,
  overlay,
}) {
  const [{ width }, onLayout] = useSize(USUAL_INSET_PX);
  const [pickedX, setPickedX] = useState(null);
  const [fromX, toX] = xAxis.domain;
  const { x, y, yLabel, shade, solid, dots, dashes } = useMemo(
    () => layOut(runs, [fromX, toX], minYRange, width),
    [runs, fromX, toX, minYRange, width],
  );
  const [left, right] = x.range();
  const picked =
    pickedX !== null && pickedX >= fromX && pickedX <= toX && pointNear(runs.flat(), pickedX, 0);
  const xLabels = spacedLabels(
    xAxis.ticks((right - left) / X_TICK_PX).map((at) => ({ px: x(at), text: xAxis.label(at) })),
    width,
  );
  const upright = (atX) => `M${x(atX)},${TOP}V${BOTTOM}`;
  const yTicks = y.ticks(Y_TICKS);
  const labels = [
    ...yTicks.map((tick) => [yLabel(tick), { x: left - 6, y: y(tick) + 5, textAnchor: 'end' }]),
    ...xLabels.map(({ px, text }) => [text, { x: px, y: HEIGHT - 4, textAnchor: 'middle' }]),
    ...events.map((event) => [event.label, eventLook(x(event.x), width)]),
  ];
  const rules = [BOTTOM, ...yTicks.map(y)].map((px) => `M${left},${px}H${right}`).join('');
  const notches = xLabels.map(({ px }) => `M${px},${BOTTOM}v5`).join('');

  function pick({ nativeEvent }) {
    const reach = x.invert(peakReachPx) - x.invert(0);
    const point = pointNear(runs.flat(), x.invert(nativeEvent.locationX), reach);
    setPickedX(point.x);
    onPick?.(point);
  }

  return (
    <View>
      <Typography variant="note" tone={picked ? 'ink' : 'muted'}>
        {picked ? describe(picked) : yTitle}
      </Typography>
      <View>
        <View
          accessible
          role="img"
          aria-label={label}
          onLayout={onLayout}
          onStartShouldSetResponder={() => Boolean(describe)}
          onResponderGrant={pick}
          onResponderMove={pick}
          className="select-none"
        >
          <View className="pointer-events-none">
            <Svg width="100%" height={HEIGHT}>
              {band && <Path d={`${upright(band[0])}H${x(band[1])}V${TOP}Z`} {...BAND} />}
              <Path d={rules + notches} stroke={colors.line} />
              <Path d={events.map((event) => upright(event.x)).join('')} stroke={colors.danger} />
              {labels.map(([text, look], index) => (
                <Text key={index} {...TEXT} {...look}>
                  {text}
                </Text>
              ))}
              <Path d={shade} fill={colors.brand} opacity={0.1} />
              <Path d={dashes} {...INK} strokeWidth={1.5} strokeDasharray="3 5" />
              <Path d={solid} {...INK} strokeWidth={2} />
              <Path d={dots} {...INK} strokeWidth={DOT_PX} />
              {picked && <Path d={upright(picked.x)} stroke={colors.outline} />}
              {picked && <Circle cx={x(picked.x)} cy={y(picked.y)} r={6} fill={colors.position} />}
            </Svg>
          </View>
        </View>
        {overlay?.(x)}
      </View>
    </View>
  );
}
