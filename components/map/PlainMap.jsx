import { range, tickStep } from 'd3-array';
import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSettings } from '../../hooks/index.js';
import { unitOf } from '../../utils/units.js';
import { IconButton } from '../IconButton.jsx';
import { Typography } from '../Typography.jsx';
import { svgPath } from '../svgPath.js';
import { colors } from '../theme.js';
import { useSize } from '../useSize.js';
import { Dot } from './Dot.jsx';
import { dragView, fitView, projection, zoomView } from './mapView.js';
import { strokesOf } from './strokes.js';

const GRID_PX = 70;
// Keeps a fitted track out from under the buttons, and its labels inside a low map.
const ROOM_PX = { buttons: 96, labels: 32 };

const Lines = memo(function Lines({ lines = [], size, color, widthPx, ...view }) {
  const { x, y } = projection(view, size);
  return (
    <Path
      d={lines.map((places) => svgPath(places, x, y)).join('')}
      fill="none"
      stroke={colors[color]}
      strokeWidth={widthPx}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

function gridPath(origin, stepPx, { width, height }) {
  const upright = range(origin.x % stepPx, width, stepPx).map((x) => `M${x},0V${height}`);
  const level = range(origin.y % stepPx, height, stepPx).map((y) => `M0,${y}H${width}`);
  return [...upright, ...level].join('');
}

/** A grid with the track and the user's dot on it, for where there is no map. */
export function PlainMap({ label, region, topSpeed, spot, position, onMove, ...path }) {
  const [size, onLayout] = useSize();
  const [moved, setMoved] = useState(null);
  const lastTouch = useRef(null);
  const unit = unitOf('distance', useSettings());
  const fitted = fitView(region, {
    width: size.width - ROOM_PX.buttons,
    height: size.height - ROOM_PX.labels,
  });
  // A map that follows the user keeps the scale that they chose.
  const { metresPerPx } = moved?.hadPosition ? moved.view : fitted;
  const view = moved?.region === region ? moved.view : { ...fitted, metresPerPx };
  const { x, y } = projection(view, size);
  const toScreen = (place) => ({ x: x(place), y: y(place) });
  const dot = (place, look) => place && <Dot {...toScreen(place)} {...look} />;
  const roomierSide = topSpeed && x(topSpeed) > size.width / 2 ? 'left' : 'right';
  const gridStep = tickStep(0, unit.fromCanonical(GRID_PX * view.metresPerPx), 1);
  const gridPx = unit.toCanonical(gridStep) / view.metresPerPx;
  const moveTo = (next) => setMoved({ region, view: next, hadPosition: Boolean(position) });
  const zoom = (factor) => () => moveTo(zoomView(view, factor));

  function grab({ nativeEvent: { pageX, pageY } }) {
    lastTouch.current = { pageX, pageY, view };
    // Keeps Android's scroll view from taking the drag over.
    return true;
  }

  function drag({ nativeEvent: { pageX, pageY } }) {
    const from = lastTouch.current;
    const next = dragView(from.view, pageX - from.pageX, pageY - from.pageY);
    moveTo(next);
    onMove?.(next);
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
          <Path d={gridPath(toScreen(region), gridPx, size)} stroke={colors['on-dark-muted']} />
          {strokesOf(path).map((stroke, index) => (
            <Lines key={index} {...stroke} {...view} size={size} />
          ))}
          {dot(path.lines?.[0]?.[0], { color: 'brand', label: 'Start', side: 'below' })}
          {dot(path.lines?.at(-1)?.at(-1), { color: 'ink', label: 'End' })}
          {dot(topSpeed, { color: 'danger', label: topSpeed?.label, side: roomierSide })}
          {dot(spot ?? position, { color: 'position' })}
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
        <IconButton label="Zoom in" icon="plus" className="bg-card" repeats onPress={zoom(2)} />
        <IconButton label="Zoom out" icon="minus" className="bg-card" repeats onPress={zoom(0.5)} />
      </View>
    </View>
  );
}
