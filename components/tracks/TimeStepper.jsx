import { View } from 'react-native';
import { formatDuration } from '../../utils/format.js';
import { Figure } from '../Figure.jsx';
import { IconButton } from '../IconButton.jsx';

export function TimeStepper({ label, timeS, stepS, onChange }) {
  const button = (way, icon, byS) => (
    <IconButton
      label={`${label} ${way}`}
      icon={icon}
      className="bg-brand-tint"
      repeats
      onPress={() => onChange(timeS + byS)}
    />
  );
  return (
    <View className="grow flex-row items-center">
      {button('earlier', 'chevron-left', -stepS)}
      <Figure
        label={label}
        value={formatDuration(timeS)}
        variant="label"
        className="min-w-16 grow items-center"
      />
      {button('later', 'chevron-right', stepS)}
    </View>
  );
}
