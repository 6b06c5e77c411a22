import { memo, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { wrapLongitude } from '../../utils/geo.js';
import { colors } from '../theme.js';
import { useSize } from '../useSize.js';
import { fitView, toCamera } from './mapView.js';
import { toCoordinate } from './region.js';

// The native side rebuilds every point of a line that it is given again.
const Lines = memo(function Lines({ lines = [], color, zIndex }) {
  return lines.map((points, index) => (
    <Polyline
      key={index}
      coordinates={points.map(toCoordinate)}
      strokeColor={colors[color]}
      strokeWidth={4}
      zIndex={zIndex}
    />
  ));
});

const Pin = ({ title, color, place }) =>
  place && <Marker title={title} pinColor={color} coordinate={toCoordinate(place)} />;

export function NativeMap({ label, region, lines, fadedLines, spot, position, onMove }) {
  const map = useRef(null);
  const [size, onLayout] = useSize();
  // The map reports the moves that it is asked for too, and Apple's does not tell them apart.
  const isTouched = useRef(false);
  const touch = () => (isTouched.current = true);
  // Not the map's own region calls: on Android they crash while it has no size.
  const camera = toCamera(fitView(region, size), size);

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
      <Lines lines={fadedLines} color="outline" zIndex={0} />
      <Lines lines={lines} color="track" zIndex={1} />
      <Pin title="Start" color="green" place={lines?.[0]?.[0]} />
      <Pin title="End" color="red" place={lines?.at(-1)?.at(-1)} />
      <Pin title="On the chart" color="blue" place={spot} />
    </MapView>
  );
}
