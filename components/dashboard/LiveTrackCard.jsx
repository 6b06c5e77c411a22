import { View } from 'react-native';
import { useRecorder, useSettings } from '../../hooks/index.js';
import { formatDuration, formatMeasure } from '../../utils/format.js';
import { FigureRow } from '../Figure.jsx';
import { Sparkline } from './Sparkline.jsx';

export function LiveTrackCard() {
  const { elapsedS, distanceM, altitudes } = useRecorder();
  const settings = useSettings();
  return (
    <View className="gap-1 rounded-lg bg-brand-tint px-4 py-3">
      <FigureRow
        variant="figure"
        figures={{
          Time: formatDuration(elapsedS),
          Distance: formatMeasure('distance', distanceM, settings),
        }}
      />
      <Sparkline altitudes={altitudes} />
    </View>
  );
}
