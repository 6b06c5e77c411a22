import { useMemo, useState } from 'react';
import { linesOfPart } from '../../recording/overviewPart.js';
import { IconButton } from '../index.js';
import { MapSurface } from '../map/MapSurface';

// The closest that the map opens.
const LEAST_SPAN_M = 330;

/**
 * A track's path. The map moves to the `fitted` part or else to the whole, and again by its button.
 * That part stands out from the rest, unless a trim's `keptLines` do.
 */
export function TrackMap({ overview, fitted, keptLines, ...places }) {
  const [fitCount, setFitCount] = useState(0);
  const partLines = useMemo(() => fitted && linesOfPart(overview, fitted), [overview, fitted]);
  const region = useMemo(
    () => ({ places: (partLines ?? overview.lines).flat(), leastSpanM: LEAST_SPAN_M, fitCount }),
    [overview, partLines, fitCount],
  );
  const strokes = [
    { lines: overview.lines, color: fitted ? 'outline' : 'track', widthPx: fitted ? 2 : 3 },
    { lines: keptLines ?? partLines ?? [], color: 'track', widthPx: keptLines ? 3 : 6 },
  ];
  const path = keptLines ?? overview.lines;
  const drawn = { strokes, start: path[0][0], end: path.at(-1).at(-1), ...places };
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
