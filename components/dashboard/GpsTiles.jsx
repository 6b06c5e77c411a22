import { View } from 'react-native';
import { useLocationProblem, useReading, useRecorder, useSettings } from '../../hooks/index.js';
import { formatMeasure } from '../../utils/format.js';
import { BlockedTile } from './BlockedTile.jsx';
import { Tile } from './Tile.jsx';

const ALTITUDE = { title: 'Altitude', measure: 'altitude', field: 'altM', icon: 'mountain' };
const SPEED = { title: 'Speed', measure: 'speed', field: 'speedMs', icon: 'navigation' };

function AltitudeTile({ isSmall }) {
  const settings = useSettings();
  const note = useReading('fix', (fix) =>
    fix?.altAccuracyM ? `GPS ±${formatMeasure('altitude', fix.altAccuracyM, settings)}` : 'GPS',
  );
  return <Tile kind="fix" {...ALTITUDE} note={note} isSmall={isSmall} />;
}

/** Side by side while there is a track, which needs the room. */
export function GpsTiles() {
  const problem = useLocationProblem();
  const isSmall = useRecorder(({ phase }) => phase !== 'idle' && phase !== 'closed');
  if (problem) {
    return [ALTITUDE, SPEED].map(({ title }) => (
      <BlockedTile key={title} title={title} {...problem} />
    ));
  }
  return (
    <View className={isSmall ? 'flex-row gap-3' : 'gap-3'}>
      <AltitudeTile isSmall={isSmall} />
      <Tile kind="fix" {...SPEED} isSmall={isSmall} />
    </View>
  );
}
