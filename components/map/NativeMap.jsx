import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { colors } from '../theme.js';
import { toCoordinate } from './region.js';

export function NativeMap({ label, region, lines = [], position, onRegionChange }) {
  const map = useRef(null);
  // A move asked for before the map is ready is ignored, so it is asked for again then.
  const moveToRegion = () => void map.current.animateToRegion(region);
  useEffect(moveToRegion, [region]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      userInterfaceStyle="light"
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      onMapReady={moveToRegion}
      onRegionChange={onRegionChange}
      onRegionChangeComplete={onRegionChange}
      showsUserLocation={Boolean(position)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {lines.map((points, index) => (
        <Polyline
          key={index}
          coordinates={points.map(toCoordinate)}
          strokeColor={colors.track}
          strokeWidth={4}
        />
      ))}
      {lines.length > 0 && (
        <Marker title="Start" pinColor="green" coordinate={toCoordinate(lines[0][0])} />
      )}
      {lines.length > 0 && (
        <Marker title="End" pinColor="red" coordinate={toCoordinate(lines.at(-1).at(-1))} />
      )}
    </MapView>
  );
}
