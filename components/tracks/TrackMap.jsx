import { useState } from 'react';
import { IconButton } from '../IconButton.jsx';
import { MapSurface } from '../map/MapSurface';
import { regionAround } from '../map/region.js';

/** A track's path. It is fitted when mounted, and again by its button. */
export function TrackMap({ lines, fadedLines, spot }) {
  const fitted = () => regionAround((fadedLines ?? lines).flat());
  const [region, setRegion] = useState(fitted);
  return (
    <>
      <MapSurface
        label="Path of the track"
        region={region}
        lines={lines}
        fadedLines={fadedLines}
        spot={spot}
      />
      <IconButton
        label="Show the whole path"
        icon="maximize"
        className="absolute left-2 top-2 bg-card"
        onPress={() => setRegion(fitted())}
      />
    </>
  );
}
