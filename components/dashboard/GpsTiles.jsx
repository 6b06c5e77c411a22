import { useIsFresh, useLocationProblem, useReading, useSettings } from '../../hooks/index.js';
import { formatMeasure } from '../../utils/format.js';
import { BlockedTile } from './BlockedTile.jsx';
import { Tile } from './Tile.jsx';

function GpsTile(tile) {
  const problem = useLocationProblem();
  const isFresh = useIsFresh('fix');
  return problem ? (
    <BlockedTile title={tile.title} {...problem} />
  ) : (
    <Tile {...tile} isFresh={isFresh} />
  );
}

export function AltitudeTile() {
  const { altM, altAccuracyM } = useReading('fix') ?? {};
  const settings = useSettings();
  const note = altAccuracyM ? `±${formatMeasure('altitude', altAccuracyM, settings)}` : null;
  return <GpsTile title="Altitude" measure="altitude" icon="triangle" value={altM} note={note} />;
}

export function SpeedTile() {
  const { speedMs } = useReading('fix') ?? {};
  return <GpsTile title="Speed" measure="speed" icon="navigation" value={speedMs} />;
}
