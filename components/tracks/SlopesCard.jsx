import { View } from 'react-native';
import { useSettings } from '../../hooks/index.js';
import { slopeTotals } from '../../recording/slopes.js';
import { formatDuration, formatMeasure } from '../../utils/format.js';
import { Card } from '../Card.jsx';
import { Typography } from '../Typography.jsx';

const figuresOf = ({ count, distanceM, movingS, verticalM }, settings) => ({
  Count: count,
  Vertical: formatMeasure('altitude', verticalM, settings),
  Distance: formatMeasure('distance', distanceM, settings),
  'Moving time': formatDuration(movingS),
  Speed: formatMeasure('speed', distanceM / movingS, settings),
  'Vertical rate': formatMeasure('verticalRate', verticalM / movingS, settings),
});

/** The climbs and the runs side by side. */
export function SlopesCard({ slopes }) {
  const settings = useSettings();
  const [up, down] = ['up', 'down'].map((way) => figuresOf(slopeTotals(slopes, way), settings));
  return (
    <Card>
      <View className="flex-row gap-2">
        <View className="flex-1" />
        {['Uphill', 'Downhill'].map((title) => (
          <Typography key={title} variant="heading" className="flex-1 text-right">
            {title}
          </Typography>
        ))}
      </View>
      {Object.keys(up).map((label) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} up and down: ${up[label]}, ${down[label]}`}
          className="flex-row items-center gap-2 border-t border-line pt-3"
        >
          <Typography variant="note" className="flex-1">
            {label}
          </Typography>
          {[up, down].map((figures, index) => (
            <Typography key={index} className="flex-1 text-right">
              {figures[label]}
            </Typography>
          ))}
        </View>
      ))}
    </Card>
  );
}
