import { View } from 'react-native';
import { useShow } from '../../hooks/index.js';
import { FigureRow } from '../index.js';
import { figuresOf } from './figures.js';

/** The strip of figures over a track's map. */
export function TrackSummary({ of, labels }) {
  return (
    <View className="border-b border-line px-4 py-2">
      <FigureRow figures={figuresOf(of, labels, useShow())} />
    </View>
  );
}
