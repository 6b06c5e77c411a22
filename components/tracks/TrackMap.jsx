import { useMemo, useState } from 'react';
import { IconButton } from '../IconButton.jsx';
import { MapSurface } from '../map/MapSurface';
import { regionAround } from '../map/region.js';

/** A track's path. It moves to its `fittedLines` when they change, and again by its button. */
export function TrackMap({ fittedLines, ...drawn }) {
  const [fitCount, setFitCount] = useState(0);
  const region = useMemo(
    () => ({ ...regionAround(fittedLines.flat()), fitCount }),
    [fittedLines, fitCount],
  );
  return (
    <>
      <MapSurface label="Path of the track" region={region} {...drawn} />
      <IconButton
        label="Show the whole path"
        icon="maximize"
        className="absolute left-2 top-2 bg-card"
        onPress={() => setFitCount(fitCount + 1)}
      />
    </>
  );
}
