import { View } from 'react-native';
import { Tappable, Typography } from '../index.js';

const LINE = 'min-h-12 flex-row items-center border-b border-line';

/** A name, and its `cells` in columns of one width. With `onPress` it is a button. */
export function TableRow({ name, cells, variant, ...props }) {
  const [Row, look] = props.onPress ? [Tappable, `${LINE} active:bg-brand-tint`] : [View, LINE];
  return (
    <Row accessible className={look} {...props}>
      <Typography variant={props.onPress ? 'label' : 'note'} className="min-w-20 flex-1">
        {name}
      </Typography>
      {cells.map((text, index) => (
        <Typography key={index} variant={variant} className="flex-1 text-right">
          {text}
        </Typography>
      ))}
    </Row>
  );
}
