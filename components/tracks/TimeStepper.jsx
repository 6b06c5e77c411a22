import { View } from 'react-native';
import { formatDuration } from '../../utils/format.js';
import { Figure, IconButton } from '../index.js';

/** `onStep` gets −1 for earlier and 1 for later. */
export function TimeStepper({ label, timeS, onStep }) {
  const [earlier, later, time] = [`${label} earlier`, `${label} later`, formatDuration(timeS)];
  return (
    <View className="grow flex-row items-center rounded-full bg-brand-tint">
      <IconButton label={earlier} icon="chevron-left" repeats onPress={() => onStep(-1)} />
      <Figure label={label} value={time} variant="label" className="min-w-16 grow items-center" />
      <IconButton label={later} icon="chevron-right" repeats onPress={() => onStep(1)} />
    </View>
  );
}
