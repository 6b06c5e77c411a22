import { range, tickStep } from 'd3-array';
import { memo, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { useSettings } from '../../hooks/index.js';
import { unitOf } from '../../utils/units.js';
import { IconButton } from '../IconButton.jsx';
import { Typography } from '../Typography.jsx';
import { svgPath } from '../svgPath.js';
import { colors, fonts } from '../theme.js';
import { useSize } from '../useSize.js';
import { dragView, fitView, projection, zoomView } from './mapView.js';

const GRID_PX = 70;
const ZOOM_STEP = 2;
// Keeps a fitted track out from under the buttons, and its labels inside a low map.
const ROOM_PX = { buttons: 96, labels: 32 };

function Dot({ at: [cx, cy], color, label, labelOffset }) {
  const text = {
    x: cx,
    y: cy + labelOffset,
    textAnchor: 'middle',
    fontFamily: fonts.semibold,
    fontSize: 14,
  };
  return (
    <G>
      <Circle cx={cx} cy={cy} r={8} fill={colors[color]} stroke={colors.card} strokeWidth={3} />
      {label && (
        <Text {...text} stroke={colors['brand-tint']} strokeWidth={5}>
          {label}
        </Text>
      )}
      {label && (
        <Text {...text} fill={colors.heading}>
          {label}
        </Text>
      )}
    </G>
  );
}

const Lines = memo(function Lines({ lines = [], view, size, color }) {
  const { x, y } = projection(view, size);
  return (
    <Path
      d={lines.map((places) => svgPath(places, x, y)).join('')}
      fill="none"
      stroke={colors[color]}
      strokeWidth={3}
      strokeLinejoin="round"
    />
  );
});

function gridPath([originX, originY], stepPx, { width, height }) {
  const upright = range(originX % stepPx, width, stepPx).map((x) => `M${x},0V${height}`);
  const level = range(originY % stepPx, height, stepPx).map((y) => `M0,${y}H${width}`);
  return [...upright, ...level].join('');
}

/** A grid with the track and the user's dot on it, for where there is no map. */
export function PlainMap({ label, region, lines, fadedLines, spot, position, onMove }) {
  const [size, onLayout] = useSize();
  const [moved, setMoved] = useState(null);
  const lastTouch = useRef(null);
  const unit = unitOf('distance', useSettings());
  const fitted = useMemo(
    () =>
      fitView(region, {
        width: size.width - ROOM_PX.buttons,
        height: size.height - ROOM_PX.labels,
      }),
    [region, size],
  );
  const view = moved?.region === region ? moved.view : fitted;
  const { x, y } = projection(view, size);
  const toScreen = (place) => [x(place), y(place)];
  const gridStep = tickStep(0, unit.fromCanonical(GRID_PX * view.metresPerPx), 1);

  function moveTo(next) {
    setMoved({ region, view: next });
    onMove?.({ lat: next.latitude, lon: next.longitude });
  }

  function grab({ nativeEvent: { pageX, pageY } }) {
    lastTouch.current = { pageX, pageY, view };
    // Keeps Android's scroll view from taking the drag over.
    return true;
  }

  function drag({ nativeEvent: { pageX, pageY } }) {
    const from = lastTouch.current;
    moveTo(dragView(from.view, pageX - from.pageX, pageY - from.pageY));
  }

  return (
    <View className="absolute inset-0 bg-brand-tint">
      <View
        accessible
        role="img"
        aria-label={label}
        className="flex-1 touch-none select-none"
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={drag}
      >
        <Svg width="100%" height="100%">
          <Path
            d={gridPath(
              toScreen({ lat: region.latitude, lon: region.longitude }),
              unit.toCanonical(gridStep) / view.metresPerPx,
              size,
            )}
            stroke={colors['on-dark-muted']}
          />
          <Lines lines={fadedLines} view={view} size={size} color="outline" />
          <Lines lines={lines} view={view} size={size} color="track" />
          {lines?.length > 0 && (
            <G>
              <Dot at={toScreen(lines[0][0])} color="brand" label="Start" labelOffset={24} />
              <Dot at={toScreen(lines.at(-1).at(-1))} color="ink" label="End" labelOffset={-14} />
            </G>
          )}
          {spot && <Dot at={toScreen(spot)} color="position" />}
          {position && <Dot at={toScreen(position)} color="position" />}
        </Svg>
      </View>
      <Typography
        variant="caption"
        tone="heading"
        className="pointer-events-none absolute bottom-2 left-3"
      >
        Grid {gridStep} {unit.symbol}
      </Typography>
      <View className="absolute right-2 top-2 gap-2">
        <IconButton
          label="Zoom in"
          icon="plus"
          className="bg-card"
          repeats
          onPress={() => moveTo(zoomView(view, ZOOM_STEP))}
        />
        <IconButton
          label="Zoom out"
          icon="minus"
          className="bg-card"
          repeats
          onPress={() => moveTo(zoomView(view, 1 / ZOOM_STEP))}
        />
      </View>
    </View>
  );
}
