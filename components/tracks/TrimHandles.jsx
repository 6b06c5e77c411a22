import { useRef } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon.jsx';

const KNOB_PX = 48;
// Each knob lies on the kept side of its line, clear of the axis's labels.
const INWARD_PX = 16;

function Handle({ name, px, inwardPx, top, onMove, onRelease }) {
  const grabOffsetPx = useRef(0);
  function grab({ nativeEvent }) {
    grabOffsetPx.current = px - nativeEvent.pageX;
    // Keeps Android's scroll view from taking the drag over.
    return true;
  }
  return (
    <View
      testID={`${name} handle`}
      className="absolute touch-none select-none items-center justify-center"
      style={{ left: px + inwardPx - KNOB_PX / 2, top, width: KNOB_PX, height: KNOB_PX }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderRelease={onRelease}
      onResponderMove={({ nativeEvent }) => onMove(nativeEvent.pageX + grabOffsetPx.current)}
    >
      <View className="h-11 w-8 items-center justify-center rounded-full bg-heading">
        <Icon name="code" size={18} color="on-dark" />
      </View>
    </View>
  );
}

/**
 * Lies over a chart whose scale is `x`, and veils what is cut off. The handles stand at different
 * heights, so that each can be reached when they meet.
 */
export function TrimHandles({ x, part, onStart, onEnd, onRelease }) {
  const [left, right] = x.range();
  const [fromPx, toPx] = [x(part.fromS), x(part.toS)];
  const timeAt = x.copy().clamp(true).invert;
  const veil = 'pointer-events-none absolute bottom-6 top-4 border-heading bg-card/75';
  return (
    <>
      <View className={`${veil} border-r-2`} style={{ left: left - 1, width: fromPx - left + 2 }} />
      <View className={`${veil} border-l-2`} style={{ left: toPx - 1, width: right - toPx + 2 }} />
      <Handle
        name="Start"
        px={fromPx}
        inwardPx={INWARD_PX}
        top={26}
        onMove={(px) => onStart(timeAt(px))}
        onRelease={onRelease}
      />
      <Handle
        name="End"
        px={toPx}
        inwardPx={-INWARD_PX}
        top={78}
        onMove={(px) => onEnd(timeAt(px))}
        onRelease={onRelease}
      />
    </>
  );
}
