import { useMemo } from 'react';
import { MapSurface } from '../map/MapSurface';
import { regionAround } from '../map/region.js';

export function TrackMap({ lines }) {
  const drawn = useMemo(() => lines.filter((points) => points.length), [lines]);
  const region = useMemo(() => regionAround(drawn.flat()), [drawn]);
  return <MapSurface label="Path of the track" region={region} lines={drawn} />;
}
