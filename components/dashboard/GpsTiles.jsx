import { View } from 'react-native';
import { useLocationProblem, useReading, useRecorder, useShow } from '../../hooks/index.js';
import { BlockedTile } from './BlockedTile.jsx';
import { Tile } from './Tile.jsx';

const ALTITUDE = { title: 'Altitude', measure: 'altitude', field: 'altM', icon: 'mountain' };
const SPEED = { title: 'Speed', measure: 'speed', field: 'speedMs', icon: 'navigation' };

/** Side by side while there is a track, which needs the room. */
export function GpsTiles() {
  const problem = useLocationProblem();
  const isSmall = useRecorder(({ phase }) => phase !== 'idle' && phase !== 'closed');
  const show = useShow();
  const error = useReading('fix', (fix) => fix?.altAccuracyM && show('altitude', fix.altAccuracyM));
  if (problem) {
    return [ALTITUDE, SPEED].map(({ title }) => (
      <BlockedTile key={title} title={title} {...problem} />
    ));
  }
  return (
    <View className={isSmall ? 'flex-row gap-3' : 'gap-3'}>
      <Tile kind="fix" {...ALTITUDE} note={error ? `GPS ±${error}` : 'GPS'} isSmall={isSmall} />
      <Tile kind="fix" {...SPEED} isSmall={isSmall} />
    </View>
  );
}
