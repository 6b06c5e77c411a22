import { View } from 'react-native';
import { useShow } from '../../hooks/index.js';
import { slopeTotals } from '../../recording/slopes.js';
import { Card } from '../index.js';
import { TableRow } from './TableRow.jsx';
import { figuresOf } from './figures.js';

const ROWS = ['Count', 'Vertical', 'Distance', 'Moving time', 'Moving speed', 'Vertical rate'];

/** The climbs and the runs side by side. */
export function SlopesCard({ slopes }) {
  const show = useShow();
  const [up, down] = ['up', 'down'].map((way) => figuresOf(slopeTotals(slopes, way), ROWS, show));
  const rows = ROWS.map((name) => {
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
