import { range, tickStep } from 'd3-array';
import { memo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSettings } from '../../hooks/index.js';
import { unitOf } from '../../utils/units.js';
import { Draggable, IconButton, Typography, colors } from '../index.js';
import { LINE, svgPath } from '../svgPath.js';
import { useSize } from '../useSize.js';
import { Dot } from './Dot.jsx';
import { dragView, fitView, projection, zoomView } from './mapView.js';

const GRID_PX = 70;
// Keeps a fitted track out from under the buttons, and its labels inside a low map.
const ROOM_PX = { buttons: 96, labels: 32 };

const Lines = memo(function Lines({ lines, size, color, widthPx, ...view }) {
  const { x, y } = projection(view, size);
  const path = lines.map((places) => svgPath(places, x, y)).join('');
  return <Path d={path} {...LINE} stroke={colors[color]} strokeWidth={widthPx} />;
});

function gridPath(origin, stepPx, { width, height }) {
  const upright = range(origin.x % stepPx, width, stepPx).map((x) => `M${x},0V${height}`);
  const level = range(origin.y % stepPx, height, stepPx).map((y) => `M0,${y}H${width}`);
  return [...upright, ...level].join('');
}

/** A grid with the track and the user's dot on it, for where there is no map. */
export function PlainMap({ label, region, strokes = [], topSpeed, position, onMove, ...places }) {
  const [size, onLayout] = useSize();
  const [moved, setMoved] = useState(null);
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

  function drag(rightPx, downPx) {
    const next = dragView(view, rightPx, downPx);
    moveTo(next);
    onMove?.(next);
  }

  return (
    <View className="absolute inset-0 bg-brand-tint" onLayout={onLayout}>
      <Draggable accessible role="img" aria-label={label} className="flex-1" onDrag={drag}>
        <Svg width="100%" height="100%">
          <Path d={gridPath(toScreen(fitted), gridPx, size)} stroke={colors['on-dark-muted']} />
          {strokes.map((stroke, index) => (
            <Lines key={index} {...stroke} {...view} size={size} />
          ))}
          {dot(topSpeed, { color: 'danger', label: topSpeed?.label, side: roomierSide })}
          {dot(places.start, { color: 'brand', label: 'Start', side: 'below' })}
          {dot(places.end, { color: 'ink', label: 'End' })}
          {dot(places.spot ?? position, { color: 'position' })}
        </Svg>
      </Draggable>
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
