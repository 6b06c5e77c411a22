import { Fragment, memo, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import Svg from 'react-native-svg';
import { wrapLongitude } from '../../utils/geo.js';
import { colors } from '../index.js';
import { useSize } from '../useSize.js';
import { Dot } from './Dot.jsx';
import { fitView, toCamera } from './mapView.js';

const CENTRE = { x: 0.5, y: 0.5 };
const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

// The native side rebuilds every point of a line that it is given again.
const Lines = memo(function Lines({ lines, color, widthPx, zIndex }) {
  return lines.map((points, index) => (
    <Polyline
      key={index}
      coordinates={points.map(toCoordinate)}
      strokeColor={colors[color]}
      strokeWidth={widthPx}
      zIndex={zIndex}
    />
  ));
});

const Pin = ({ place, ...props }) =>
  place && <Marker coordinate={toCoordinate(place)} {...props} />;

export function NativeMap({ label, region, strokes = [], position, onMove, ...places }) {
  const { start, end, topSpeed, spot } = places;
  const map = useRef(null);
  const [size, onLayout] = useSize();
  // The map reports the moves that it is asked for too, and Apple's does not tell them apart.
  const isTouched = useRef(false);
  const touch = () => (isTouched.current = true);
  // Not the map's own region calls: on Android they crash while it has no size.
  const camera = toCamera(fitView(region, size), size);
  // Android loses a child when another is put before it, so all are mounted anew when one comes.
  const childrenKey = [strokes.map(({ lines }) => lines.length), !topSpeed, !spot].join();

  function moveToRegion() {
    isTouched.current = false;
    map.current.setCamera(camera);
  }
  const onNewRegion = useEffectEvent(moveToRegion);
  useEffect(() => onNewRegion(), [region]);

  function report({ latitude, longitude }, { isGesture }) {
    if (isGesture || isTouched.current) onMove?.({ lat: latitude, lon: wrapLongitude(longitude) });
  }

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      userInterfaceStyle="light"
      style={StyleSheet.absoluteFill}
      initialCamera={camera}
      onLayout={onLayout}
      // A move asked for before the map is ready is ignored.
      onMapReady={moveToRegion}
      onTouchStart={touch}
      onTouchMove={touch}
      onRegionChange={report}
      onRegionChangeComplete={report}
      showsUserLocation={Boolean(position)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      <Fragment key={childrenKey}>
        {strokes.map((stroke, index) => (
          <Lines key={index} {...stroke} zIndex={index} />
        ))}
        <Pin title="Start" pinColor="green" place={start} />
        <Pin title="End" pinColor="red" place={end} />
        <Pin title="Top speed" description={topSpeed?.label} anchor={CENTRE} place={topSpeed}>
          {/* A stock pin shows its text only when tapped. */}
          <Svg width={160} height={64}>
            <Dot x={80} y={32} color="danger" label={topSpeed?.label} />
          </Svg>
        </Pin>
        <Pin title="On the chart" pinColor="blue" place={spot} />
      </Fragment>
    </MapView>
  );
}
