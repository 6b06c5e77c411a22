import { useState } from 'react';
import { View } from 'react-native';
import { useSettings, useShow } from '../../hooks/index.js';
import { unitOf } from '../../utils/units.js';
import { Card, PillButton, Typography } from '../index.js';
import { TableRow } from './TableRow.jsx';
import { figuresOf } from './figures.js';
import { SLOPE_FIGURES, slopeName } from './slopeWords.js';

const FOLDED_COUNT = 6;
const withoutUnit = (text) => text.split(' ')[0];

/** Each climb and run in order. A tap gives `onMark` its index. */
export function SlopeList({ slopes, onMark }) {
  const [show, settings] = [useShow(), useSettings()];
  const [showsAll, setShowsAll] = useState(false);
  const [height, distance, speed] = ['altitude', 'distance', 'speed'].map(
    (measure) => unitOf(measure, settings).symbol,
  );
  const titles = [`Vertical\n${height}`, `Dist.\n${distance}`, 'Moving\ntime', `Max\n${speed}`];
  return (
    <Card title="Climbs and runs">
      <View>
        <TableRow variant="caption" cells={titles} />
        {slopes.slice(0, showsAll ? undefined : FOLDED_COUNT).map((slope, index) => (
          <TableRow
            key={index}
            name={slopeName(slopes, index)}
            cells={Object.values(figuresOf(slope, SLOPE_FIGURES, show)).map(withoutUnit)}
            accessibilityHint={titles.join(', ')}
            onPress={() => onMark(index)}
          />
        ))}
      </View>
      <Typography variant="note">Tap one to see it on the path and the chart.</Typography>
      {slopes.length > FOLDED_COUNT && (
        <PillButton
          label={showsAll ? 'Show fewer' : `Show all ${slopes.length}`}
          icon={showsAll ? 'chevron-up' : 'chevron-down'}
          look="quiet"
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Card>
  );
}
