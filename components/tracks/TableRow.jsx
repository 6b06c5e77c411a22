import { View } from 'react-native';
import { Tappable, Typography } from '../index.js';

const COLUMNS_PERCENT = 70;
const LINE =
  'min-h-12 flex-row flex-wrap content-center items-center justify-end border-b border-line';

/** A name, and its `cells` in columns that widen for a long number. With `onPress` it is a button. */
export function TableRow({ name, cells, variant, ...props }) {
  const [Row, look] = props.onPress ? [Tappable, `${LINE} active:bg-brand-tint`] : [View, LINE];
  const font = variant ? { variant } : { variant: 'note', tone: 'ink' };
  const column = { minWidth: `${COLUMNS_PERCENT / cells.length}%` };
  return (
    <Row accessible className={look} {...props}>
      <Typography variant={props.onPress ? 'label' : 'note'} className="min-w-16 flex-1">
        {name}
      </Typography>
      {cells.map((text, index) => (
        <Typography key={index} {...font} style={column} className="pl-1.5 text-right">
          {text}
        </Typography>
      ))}
    </Row>
  );
}
