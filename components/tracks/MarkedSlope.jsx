import { View } from 'react-native';
import { IconButton, Typography } from '../index.js';
import { slopeName } from './slopeWords.js';

/** Stands in for the track's title while one of its slopes is marked. */
export function MarkedSlope({ slopes, index, onMark }) {
  const step = (by) => onMark((index + by + slopes.length) % slopes.length);
  return (
    <View aria-live="polite" className="flex-row items-center bg-card py-2 pl-4 pr-1">
      <Typography variant="title" role="heading" className="flex-1">
        {slopeName(slopes, index)}
      </Typography>
      <IconButton label="Previous slope" icon="chevron-left" repeats onPress={() => step(-1)} />
      <IconButton label="Next slope" icon="chevron-right" repeats onPress={() => step(1)} />
      <IconButton label="Show the whole track" icon="x" onPress={() => onMark(null)} />
    </View>
  );
}
