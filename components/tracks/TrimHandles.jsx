import { View } from 'react-native';
import { Draggable, Icon } from '../index.js';

// Each 48 px knob lies on the kept side of its line. They stand at different heights, so that both
// can be reached when they meet.
const KNOBS = [
  { end: 'fromS', name: 'Start', leftPx: -8, top: 26 },
  { end: 'toS', name: 'End', leftPx: -40, top: 78 },
];
const VEIL = 'pointer-events-none absolute bottom-6 top-4 border-heading bg-card/75';

/** Lies over a chart whose scale is `x`, and veils what is cut off. */
export function TrimHandles({ x, part, onMove, onRelease }) {
  const [left, right] = x.range();
  const [fromPx, toPx] = [x(part.fromS), x(part.toS)];
  const timeAt = x.copy().clamp(true).invert;
  return (
    <>
      <View className={`${VEIL} border-r-2`} style={{ left: left - 1, width: fromPx - left + 2 }} />
      <View className={`${VEIL} border-l-2`} style={{ left: toPx - 1, width: right - toPx + 2 }} />
      {KNOBS.map(({ end, name, leftPx, top }) => (
        <Draggable
          key={end}
          testID={`${name} handle`}
          className="absolute h-12 w-12 items-center justify-center"
          style={{ left: x(part[end]) + leftPx, top }}
          onDrag={(rightPx) => onMove(end, timeAt(x(part[end]) + rightPx))}
          onResponderRelease={() => onRelease(part)}
        >
          <View className="h-11 w-8 items-center justify-center rounded-full bg-heading">
            <Icon name="code" size={18} color="on-dark" />
          </View>
        </Draggable>
      ))}
    </>
  );
}
