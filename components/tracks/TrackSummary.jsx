import { View } from 'react-native';
import { useShow } from '../../hooks/index.js';
import { formatDuration } from '../../utils/format.js';
import { FigureRow } from '../index.js';

/** The strip of figures over a track's map. A forgotten Stop shows in the top speed. */
export function TrackSummary({ track, showsMaxSpeed }) {
  const show = useShow();
  return (
    <View className="border-b border-line px-4 py-2">
      <FigureRow
        figures={{
          Distance: show('distance', track.distanceM),
          Duration: formatDuration(track.durationS),
          Ascent: show('altitude', track.ascentM),
          ...(showsMaxSpeed
            ? { 'Max speed': show('speed', track.maxSpeedMs) }
            : { Descent: show('altitude', track.descentM) }),
        }}
      />
    </View>
  );
}
