import { View } from 'react-native';
import { useRecorder, useShow } from '../../hooks/index.js';
import { formatDuration } from '../../utils/format.js';
import { Figure } from '../index.js';
import { Sparkline } from './Sparkline.jsx';

/** Renders again only when its text changes. With no `measure`, it is a duration. */
function LiveFigure({ label, field, measure, className = 'min-w-[48%]' }) {
  const show = useShow();
  const value = useRecorder((state) =>
    measure ? show(measure, state[field]) : formatDuration(state[field]),
  );
  return <Figure label={label} value={value} variant="figure" className={className} />;
}

export function LiveTrackCard() {
  return (
    <View className="gap-1 rounded-lg bg-brand-tint px-4 py-3">
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">
        <LiveFigure label="Time" field="elapsedS" />
        <LiveFigure label="Distance" field="distanceM" measure="distance" />
        <LiveFigure label="Ascent" field="ascentM" measure="altitude" />
        <LiveFigure label="Descent" field="descentM" measure="altitude" />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <LiveFigure label="Top speed" field="maxSpeedMs" measure="speed" className="min-w-[38%]" />
        <Sparkline />
      </View>
    </View>
  );
}
