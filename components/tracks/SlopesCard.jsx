import { View } from 'react-native';
import { useShow } from '../../hooks/index.js';
import { slopeTotals } from '../../recording/slopes.js';
import { formatDuration } from '../../utils/format.js';
import { Card } from '../index.js';
import { TableRow } from './TableRow.jsx';

const figuresOf = ({ count, distanceM, movingS, verticalM }, show) => ({
  Count: count,
  Vertical: show('altitude', verticalM),
  Distance: show('distance', distanceM),
  'Moving time': formatDuration(movingS),
  Speed: show('speed', distanceM / movingS),
  'Vertical rate': show('verticalRate', verticalM / movingS),
});

/** The climbs and the runs side by side. */
export function SlopesCard({ slopes }) {
  const show = useShow();
  const [up, down] = ['up', 'down'].map((way) => figuresOf(slopeTotals(slopes, way), show));
  const rows = Object.keys(up).map((name) => {
    const cells = [up[name], down[name]];
    const spoken = `${name} up and down: ${cells.join(', ')}`;
    return <TableRow key={name} name={name} cells={cells} role="group" aria-label={spoken} />;
  });
  return (
    <Card>
      <View>
        <TableRow variant="heading" cells={['Uphill', 'Downhill']} />
        {rows}
      </View>
    </Card>
  );
}
