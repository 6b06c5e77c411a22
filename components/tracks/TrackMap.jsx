import { useMemo } from 'react';
import { MapSurface } from '../map/MapSurface';
import { regionAround } from '../map/region.js';

export function TrackMap({ lines }) {
  const region = useMemo(() => regionAround(lines.flat()), [lines]);
  return <MapSurface label="Path of the track" region={region} lines={lines} />;
}
