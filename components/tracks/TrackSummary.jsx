import { View } from 'react-native';
import { useSettings } from '../../hooks/index.js';
import { formatDuration, formatMeasure } from '../../utils/format.js';
import { FigureRow } from '../Figure.jsx';

/** The strip of figures over a track's map. A forgotten Stop shows in the top speed. */
export function TrackSummary({ track, showsMaxSpeed }) {
  const settings = useSettings();
  return (
    <View className="border-b border-line px-4 py-2">
      <FigureRow
        figures={{
          Distance: formatMeasure('distance', track.distanceM, settings),
          Duration: formatDuration(track.durationS),
          Ascent: formatMeasure('altitude', track.ascentM, settings),
          ...(showsMaxSpeed
            ? { 'Max speed': formatMeasure('speed', track.maxSpeedMs, settings) }
            : { Descent: formatMeasure('altitude', track.descentM, settings) }),
        }}
      />
    </View>
  );
}
