import { View } from 'react-native';
import { useRecorder, useSettings } from '../../hooks/index.js';
import { formatDuration, formatMeasure } from '../../utils/format.js';
import { Figure } from '../Figure.jsx';
import { Sparkline } from './Sparkline.jsx';

/** Renders again only when its text changes. With no `measure`, it is a duration. */
function LiveFigure({ field, measure, ...figure }) {
  const settings = useSettings();
  const value = useRecorder((state) =>
    measure ? formatMeasure(measure, state[field], settings) : formatDuration(state[field]),
  );
  return <Figure {...figure} value={value} className="min-w-[50%] pr-2" />;
}

export function LiveTrackCard() {
  return (
    <View className="gap-2 rounded-lg bg-brand-tint px-4 py-3">
      <View className="flex-row flex-wrap gap-y-1">
        <LiveFigure label="Time" field="elapsedS" variant="figure" />
        <LiveFigure label="Distance" field="distanceM" measure="distance" variant="figure" />
        <LiveFigure label="Ascent" field="ascentM" measure="altitude" variant="figure" />
        <LiveFigure label="Descent" field="descentM" measure="altitude" variant="figure" />
      </View>
      <Sparkline />
    </View>
  );
}
